import { expect, type Page } from '@playwright/test';

import { byId } from './app';

/** Starts a fresh install from a backup file made in the test. */
export async function startFromBundle(page: Page, bytes: Uint8Array) {
  await page.goto('/');
  const chooser = page.waitForEvent('filechooser');
  await byId(page, 'restore-pick').click();
  await (
    await chooser
  ).setFiles({ name: 'test.akback', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
  await byId(page, 'restore-confirm').click();
  await expect(byId(page, 'sales-today')).toBeVisible();
}
