import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

import { byId } from './app';
import { goInPage } from './layout';

// The screen tables import React Native, which Node cannot load, so their paths are read from their text.
const PATTERNS = readdirSync('src/features', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('screens.ts'))
  .flatMap((file) => [...readFileSync(`src/features/${file}`, 'utf8').matchAll(/path: '([^']+)'/g)])
  .map(([, path]) => `/${path}`);

/** The path of every screen in the open sample station. Its first run is to remit, and its second is out. */
export async function samplePaths(page: Page) {
  const runPaths: string[] = [];
  for (const index of [0, 1]) {
    await goInPage(page, '/dashboard');
    await byId(page, 'run-progress').nth(index).click();
    await page.waitForURL(/\/runs\/\d+/);
    runPaths.push(/\/runs\/\d+/.exec(page.url())![0]);
  }
  return PATTERNS.map((pattern) =>
    pattern.replace('/runs/:id', runPaths[pattern.endsWith('remit') ? 0 : 1]).replace(':id', '1'),
  );
}

/** Opens a path other than the one that is showing, and waits for its screen. */
export async function showScreen(page: Page, path: string) {
  const before = await byId(page, 'profile-pill').elementHandle();
  await goInPage(page, path);
  await before!.waitForElementState('hidden');
  await byId(page, 'profile-pill').waitFor();
}
