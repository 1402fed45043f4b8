import type { Page } from '@playwright/test';

import { QUIET_MS } from '../src/services/backup/ledgerFile/schedule';
import { unpack } from '../test/support/bundles';
import { byId } from './support/app';
import { pickBackup, startFromBundle } from './support/bundle';
import {
  contentsOf,
  exportFile,
  holdWriting,
  NEW_CUSTOMER,
  stationBackup,
  storedSizes,
  writeIntoLedger,
} from './support/storedLedger';
import { expect, test } from './support/test';

test('a deleted customer comes back with a restore, and the counts match the preview', async ({ page }) => {
  await startFromBundle(page, await stationBackup());
  const file = await exportFile(page);
  await expect(page.getByTestId('backup-age')).toContainText('made today');
  const { data } = await unpack(file);

  await page.goto(`/customers/${data.customers!.find(({ name }) => name === NEW_CUSTOMER)!.id}`);
  await page.getByTestId('customer-delete').click();
  await page.getByTestId('dialog-action').click();
  await expect(page.getByTestId('dialog-action')).toBeHidden();
  const named = async () =>
    (await unpack(await exportFile(page))).data.customers!.filter(
      ({ name, deleted }) => name === NEW_CUSTOMER && !deleted,
    );
  expect(await named()).toHaveLength(0);

  await pickBackup(page, file, 'renamed by a chat app.bin');
  for (const kind of ['customers', 'orders', 'payments', 'runs', 'receipts']) {
    await expect(page.getByTestId(`restore-count-${kind}`)).toHaveText(String(data[kind]!.length));
  }
  await page.getByTestId('restore-confirm').click();
  await expect(page).toHaveURL('/dashboard');
  expect(await contentsOf(await exportFile(page))).toEqual(await contentsOf(file));
  await expect(page.getByTestId('before-restore')).toHaveCount(1);
});

test('a text file or half a backup shows an error and changes nothing', async ({ page }) => {
  const backup = await stationBackup();
  await startFromBundle(page, backup);
  await page.goto('/backup');
  await pickBackup(page, Buffer.from('Bili ng bigas'), 'notes.txt');
  await expect(page.getByTestId('restore-error')).toContainText('not a Water Station Ledger backup');
  await pickBackup(page, backup.subarray(0, backup.length >> 1));
  await expect(page.getByTestId('restore-error')).toContainText('its end is missing');
  await expect(page.getByTestId('restore-confirm')).toBeHidden();
  expect(await contentsOf(await exportFile(page))).toEqual(await contentsOf(backup));
});

test('leaving a restore by the browser’s Back stops it, and says so', async ({ page }) => {
  const backup = await stationBackup();
  await startFromBundle(page, backup);
  await byId(page, 'backup-age').click();
  await pickBackup(page, await stationBackup({ seed: 2 }));
  await expect(byId(page, 'restore-confirm')).toBeVisible();
  const release = await holdWriting(page);
  await byId(page, 'restore-confirm').click();
  await page.goBack();
  await release();
  await expect(byId(page, 'toast')).toContainText('stopped. Your records have not changed');
  expect(await contentsOf(await exportFile(page))).toEqual(await contentsOf(backup));
});

test('a restore on a fresh install can set a new owner PIN', async ({ page }) => {
  await page.goto('/');
  await pickBackup(page, await stationBackup({ pin: '1111' }));
  await page.getByTestId('restore-set-pin').click();
  await expect(page.getByTestId('restore-confirm')).toBeDisabled();
  await page.getByTestId('restore-pin-0').focus();
  await page.keyboard.type('2468', { delay: 50 });
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByText(/^[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}$/)).toBeVisible();
});

test('a tab killed during a restore leaves the old ledger or the new one, whole', async ({
  context,
  page,
}) => {
  test.slow();
  const backups = [await stationBackup({ days: 90 }), await stationBackup({ seed: 2, days: 90 })];
  await startFromBundle(page, backups[0]!);
  let [tab, held] = [page, 0];
  for (const moment of [/Backing up/, /Restoring the records[1-4]\d%/, /Restoring the records[5-9]\d%/]) {
    await tab.goto('/backup');
    await pickBackup(tab, backups[1 - held]!);
    const devtools = await context.newCDPSession(tab);
    await tab.getByTestId('restore-confirm').click();
    // A fast machine may be on the Dashboard before it has drawn that moment.
    await tab.waitForFunction((source) => {
      const progress = document.querySelector('[data-testid="backup-progress"]')?.textContent ?? '';
      return new RegExp(source).test(progress) || location.pathname === '/dashboard';
    }, moment.source);
    void devtools.send('Page.crash').catch(() => undefined);
    await tab.waitForEvent('crash');
    await tab.close();

    tab = await context.newPage();
    const found = await contentsOf(await exportFile(tab));
    const wanted = await Promise.all(backups.map(contentsOf));
    held = wanted.findIndex((each) => JSON.stringify(each) === JSON.stringify(found));
    expect(held).not.toBe(-1);
  }
});

test('a second tab is told that the ledger is open elsewhere, and takes over once the first closes', async ({
  context,
  page,
}) => {
  await page.goto('/');
  await expect(page.getByTestId('station-name')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The ledger is open in another tab')).toBeVisible();
  await page.close();
  await second.getByTestId('recovery-retry').click();
  await expect(second.getByTestId('station-name')).toBeVisible();
});

async function zeroLedger(page: Page, length: number) {
  await writeIntoLedger(page, 0, new Uint8Array(length));
  await expect(page.getByText('The ledger is damaged')).toBeVisible();
}

test('a damaged ledger is set aside whole, and a daily copy takes its place', async ({ page }) => {
  const backup = await stationBackup();
  await page.clock.install();
  await startFromBundle(page, backup);
  await page.clock.fastForward(QUIET_MS);
  await expect.poll(() => storedSizes(page, 'copies')).toHaveLength(1);

  await zeroLedger(page, 4096);
  await page.getByText('Open it anyway').click();
  await expect(page.getByTestId('profile-pill')).toBeVisible();

  await zeroLedger(page, 8192);
  await expect(page.getByTestId('recovery-copy')).toContainText('Linaw');
  await page.getByTestId('recovery-copy').click();
  await page.getByTestId('dialog-action').click();
  await expect(page.getByTestId('profile-pill')).toBeVisible();
  expect(await contentsOf(await exportFile(page))).toEqual(await contentsOf(backup));
  await expect(page.getByTestId('set-aside')).toHaveCount(1);
  expect((await storedSizes(page, 'set-aside'))[0]).toBeGreaterThan(100_000);
});

test('a restore that runs out of space works once there is some, and says where the way back is', async ({
  context,
  page,
  baseURL,
}) => {
  const [small, large] = [await stationBackup(), await stationBackup({ seed: 2, days: 60 })];
  // The app asks for the free space first, so the disk must fill after it has answered.
  await page.addInitScript(() => (navigator.storage.estimate = async () => ({})));
  await startFromBundle(page, small);
  await page.goto('/backup');
  const devtools = await context.newCDPSession(page);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin: baseURL! });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: usage + 1_500_000 });
  await pickBackup(page, large);
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-error')).toContainText('free space');

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await pickBackup(page, large);
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-done').filter({ visible: true })).toContainText(
    'Made before a restore',
  );
  expect((await contentsOf(await exportFile(page))).data.orders).toEqual(
    (await contentsOf(large)).data.orders,
  );
  await expect(page.getByTestId('before-restore')).toHaveCount(1);
});
