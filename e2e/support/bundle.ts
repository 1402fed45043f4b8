import { expect, type Page } from '@playwright/test';

import { byId } from './app';

export async function pickBackup(page: Page, bytes: Uint8Array, name = 'station.akback') {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('restore-pick').click();
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Starts a fresh install from a backup file made in the test. */
export async function startFromBundle(page: Page, bytes: Uint8Array) {
  await page.goto('/');
  await pickBackup(page, bytes);
  await byId(page, 'restore-confirm').click();
  await expect(page).toHaveURL('/dashboard');
  await expect(byId(page, 'sales-today')).toBeVisible();
}
