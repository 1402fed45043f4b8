// Draws the app's mark, a water drop ruled like a ledger page, into assets/.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { chromiumOptions } from './lib/chromium';
import { ROOT } from './lib/run.mjs';

const DROP = 'M0-50C10-33 36-9 36 14A36 36 0 0 1-36 14C-36-9-10-33 0-50Z';
const RULED_LINES = 'M-17 1H17M-17 15H17M-17 29H3';

/** The lines are cut out of the drop, so that Android can tint it as a themed icon. */
const mark = (scale: number): string => `
  <mask id="lines">
    <rect x="-50" y="-50" width="100" height="100" fill="white" />
    <path d="${RULED_LINES}" stroke="black" stroke-width="6.5" stroke-linecap="round" />
  </mask>
  <g transform="scale(${scale})"><path d="${DROP}" fill="white" mask="url(#lines)" /></g>`;

const water = (cornerRadius: number): string => `
  <linearGradient id="water" x2="0" y2="1">
    <stop stop-color="#1479B3" /><stop offset="1" stop-color="#0B5C8A" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#water)" />`;

const ICONS = [
  { file: 'icon.png', size: 1024, drawing: water(0) + mark(0.66) },
  // Launchers crop an adaptive icon to a shape of their own, and keep only the middle 61%.
  { file: 'adaptive-icon.png', size: 1024, drawing: mark(0.46) },
  { file: 'splash-icon.png', size: 512, drawing: mark(0.9) },
  { file: 'favicon.png', size: 96, drawing: water(22) + mark(0.8) },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { file, size, drawing } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${drawing}</svg>`);
    await page.screenshot({ path: join(ROOT, 'assets', file), omitBackground: true });
  }
  await browser.close();
}

void draw();
