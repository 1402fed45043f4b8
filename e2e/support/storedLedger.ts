import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sampleHistory } from '../../src/domain/station/sample/history';
import { saveCustomer } from '../../src/services/customers/customers';
import { saveProfile } from '../../src/services/people/profiles';
import { addReceipt, exported, unpack } from '../../test/support/bundles';
import { freshInstall, OWNER } from '../../test/support/station';
import { expect } from './test';

export const NEW_CUSTOMER = 'Zenaida Peña';

/** A backup of an invented station, with a customer who owes nothing and one receipt photo. */
export async function stationBackup({ seed = 1, days = 3, pin = undefined as string | undefined } = {}) {
  const app = await freshInstall();
  const plan = { seed, days, ordersPerDay: 60, customers: 20 };
  await app.repository.write(async ({ records }) => {
    for (const day of sampleHistory(plan, app.devices.now(), await records.counters()))
      await records.apply(day);
  });
  await app.signIn(OWNER);
  await app.call(saveCustomer, { name: NEW_CUSTOMER });
  await app.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', pin });
  await addReceipt(app, 'receipt.jpg', randomBytes(50_000));
  return exported(app.gate);
}

export async function exportFile(page: Page): Promise<Uint8Array> {
  await page.goto('/backup');
  const downloading = page.waitForEvent('download');
  await page.getByTestId('backup-export').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/\.akback$/);
  return readFileSync(await download.path());
}

export async function contentsOf(bytes: Uint8Array) {
  const { data, images } = await unpack(bytes);
  return {
    data,
    images: Object.entries(images).map(([name, image]) => [name, Buffer.from(image).toString('hex')]),
  };
}

export const storedSizes = (page: Page, folder: string) =>
  page.evaluate(async (name) => {
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle(name, { create: true });
    const sizes: number[] = [];
    for await (const file of directory.values())
      if (file.kind === 'file') sizes.push((await file.getFile()).size);
    return sizes;
  }, folder);

/** Closes the app, writes into the ledger's file, and opens the app again. Its first 4096 bytes are wa-sqlite's own header. */
export async function writeIntoLedger(page: Page, position: number, bytes: Uint8Array) {
  await page.goto('/icon.png');
  await expect(() =>
    page.evaluate(
      async ([position, data]) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const file of pool.values()) {
          if (file.kind !== 'file') continue;
          if (!(await (await file.getFile()).slice(0, 11).text()).startsWith('/ledger.db\0')) continue;
          const stream = await file.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position, data });
          await stream.close();
        }
      },
      [position, bytes] as const,
    ),
  ).toPass();
  await page.goto('/dashboard');
}

/** Stops a backup at the file that it writes to, until the returned function is called. */
export async function holdWriting(page: Page) {
  await page.evaluate(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    const released = new Promise((resolve) => addEventListener('release', resolve));
    FileSystemFileHandle.prototype.createWritable = async function () {
      if (this.name === 'bundle') await released;
      return createWritable.call(this);
    };
  });
  return () => page.evaluate(() => dispatchEvent(new Event('release')));
}
