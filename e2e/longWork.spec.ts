import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { COUNTER_HAND } from '../src/domain/station/sample/names';
import { unpack } from '../test/support/bundles';
import { byId, openTab, switchProfile, takeOrder } from './support/app';
import { startFromBundle } from './support/bundle';
import { exportFile, holdWriting, stationBackup, storedSizes } from './support/storedLedger';
import { expect, test } from './support/test';

/** Starts an export, and stops its copy of the ledger half way, until the returned function is called. */
async function startHeldExport(page: Page) {
  await page.goto('/backup');
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const resumed = new Promise((resolve) => addEventListener('resume', resolve));
    earlySqliteWorker.worker.addEventListener('message', ({ data }) => {
      if (data.value > 0.5 && data.value < 1) window.halfCopied = true;
    });
    Worker.prototype.postMessage = function (message) {
      const post = () => postMessage.call(this, message);
      return message.path?.[0] === 'copySome' && window.halfCopied ? void resumed.then(post) : post();
    };
  });
  await byId(page, 'backup-export').click();
  await page.waitForFunction(() => window.halfCopied);
  return () => page.evaluate(() => dispatchEvent(new Event('resume')));
}

/** Refuses every write to a snapshot, and none to the ledger. */
function refuseSnapshotWrites(page: Page) {
  return page.workers()[0].evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    prototype.write = function (bytes, { at }) {
      const name = new Uint8Array(9);
      this.read(name, { at: 0 });
      if (new TextDecoder().decode(name) === '/snapshot')
        throw new DOMException('No room', 'QuotaExceededError');
      return write.call(this, bytes, { at });
    };
  });
}

async function sell(page: Page, number: number) {
  await openTab(page, 'quick-order');
  await byId(page, 'product-tile').first().click();
  await byId(page, 'order-save').click();
  await expect(byId(page, 'order-saved')).toContainText(`#${number}`);
}

test('an export goes on through a sale and a change of profile, and waits for the owner past a reload', async ({
  page,
}) => {
  await startFromBundle(page, await stationBackup());
  await page.goto('/backup');
  const release = await holdWriting(page);
  await byId(page, 'backup-export').click();
  await expect(byId(page, 'backup-progress')).toContainText('Writing');
  await switchProfile(page, COUNTER_HAND);
  await takeOrder(page, { product: 'refill', qty: 3 });
  await expect(byId(page, 'work-cancel')).toBeVisible();
  await release();
  await expect(byId(page, 'work-sign')).toHaveCount(0);
  await expect(byId(page, 'work-ready')).toHaveCount(0);

  await page.reload();
  await switchProfile(page, 'Owner');
  const downloading = page.waitForEvent('download');
  await byId(page, 'work-ready').click();
  const atStart = await unpack(readFileSync(await (await downloading).path()));
  await expect(byId(page, 'work-ready')).toHaveCount(0);
  await page.reload();
  await expect(byId(page, 'profile-pill')).toBeVisible();
  await expect(byId(page, 'work-ready')).toHaveCount(0);
  const { data } = await unpack(await exportFile(page));
  expect(data.orders).toHaveLength(atStart.data.orders!.length + 1);
});

test('sales go on while the ledger is copied, whatever becomes of the copy', async ({ page }) => {
  // Half of it is more than SQLite's cache holds, so a sale writes to the copy's file too.
  const backup = await stationBackup({ days: 70 });
  const orders = (await unpack(backup)).data.orders!.length;
  await startFromBundle(page, backup);

  await test.step('a copy that runs out of space fails by itself', async () => {
    const resume = await startHeldExport(page);
    await refuseSnapshotWrites(page);
    await sell(page, orders + 1);
    await resume();
    await byId(page, 'work-ready').click();
    await expect(page.getByRole('alert')).toContainText('free space');
    expect(await storedSizes(page, 'snapshot')).toEqual([]);
    await sell(page, orders + 2);
  });

  await test.step('one that a reload cuts short is no hindrance, and the next holds its sales whole', async () => {
    await startHeldExport(page);
    const resume = await startHeldExport(page);
    await sell(page, orders + 3);
    await sell(page, orders + 4);
    const [download] = await Promise.all([page.waitForEvent('download'), resume()]);
    const { data } = await unpack(readFileSync(await download.path()));
    expect(data.orders).toHaveLength(orders + 4);
    expect(isDeepStrictEqual((await unpack(await exportFile(page))).data, data)).toBe(true);
    expect(await storedSizes(page, 'snapshot')).toEqual([]);
  });
});
