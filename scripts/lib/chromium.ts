import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// Without these, Chromium calls its maker's servers at every start.
const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

const HOW_TO_GET_ONE = `The browser tests need Chromium or Chrome, and none was found.
  Debian:  sudo apt-get install chromium
  Others:  install Chrome, and set CHROMIUM_PATH to its program file`;

/** How to start this computer's own Chromium, for tests, timings and drawing the icons. */
export function chromiumOptions(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const executablePath = candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error(HOW_TO_GET_ONE);
  return { executablePath, args: QUIET };
}
