import type { Page } from '@playwright/test';

import { QUIET_MS } from '../src/services/backup/ledgerFile/schedule';
import { button, byId } from './support/app';
import { startFromBundle } from './support/bundle';
import { holdWriting, stationBackup, storedSizes } from './support/storedLedger';
import { expect, test } from './support/test';

/** A folder of the browser's own stands in for the one that the owner would pick. */
async function chooseFolder(page: Page, name: string) {
  await page.evaluate((folder) => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
  }, name);
  await byId(page, 'second-copy-choose').click();
  await expect(byId(page, 'second-copy')).toContainText(`“${name}”`);
}

const pullCard = (page: Page) =>
  page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('Card', { recursive: true }),
  );

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await startFromBundle(page, await stationBackup());
  await page.goto('/backup');
  await chooseFolder(page, 'Card');
  await expect(byId(page, 'second-copy')).toContainText('Last copied and checked');
});

test('a chosen folder gets a backup each day, and the Dashboard says when it is gone', async ({ page }) => {
  const nextDay = async () => {
    await page.clock.fastForward('24:00:00');
    await page.goto('/dashboard');
    await expect(byId(page, 'backup-age')).toBeVisible();
    await page.clock.fastForward(QUIET_MS);
  };
  await nextDay();
  await expect(byId(page, 'backup-age')).toContainText('made today');
  await expect(byId(page, 'work-sign')).toHaveCount(0);
  expect(await storedSizes(page, 'Card')).toHaveLength(2);

  await pullCard(page);
  await nextDay();
  await expect(byId(page, 'backup-age')).toContainText('“Card” is missing');
  await expect(byId(page, 'backup-age')).toBeInViewport({ ratio: 1 });
});

test('another folder starts with no copy, and the first is known again', async ({ page }) => {
  const release = await holdWriting(page);
  await chooseFolder(page, 'Stick');
  await byId(page, 'backup-cancel').click();
  await release();
  await expect(byId(page, 'second-copy')).toContainText('None yet');

  await page.clock.fastForward(QUIET_MS);
  await expect(byId(page, 'second-copy')).toContainText('Last copied and checked');
  expect(await storedSizes(page, 'Stick')).toHaveLength(1);

  await holdWriting(page);
  await chooseFolder(page, 'Card');
  await expect(byId(page, 'second-copy')).toContainText('Last copied and checked');
});

test('closing the day says when its copy has failed, and tries again', async ({ page }) => {
  await pullCard(page);
  await page.goto('/close');
  await byId(page, 'close-counted').fill('1000');
  await byId(page, 'close-save').click();
  await expect(byId(page, 'second-copy-error')).toContainText('Put the card or stick back in');

  expect(await storedSizes(page, 'Card')).toEqual([]);
  await button(page, 'Try again').click();
  await expect.poll(() => storedSizes(page, 'Card')).toEqual([expect.any(Number)]);
  await expect(byId(page, 'second-copy-error')).toHaveCount(0);
});
