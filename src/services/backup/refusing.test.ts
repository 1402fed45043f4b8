import { beforeAll, describe, expect, it } from 'vitest';

import {
  altered,
  contents,
  entriesOf,
  exported,
  restore,
  unpack,
  zipOf,
  type Unpacked,
} from '../../../test/support/bundles';
import { busyStation } from '../../../test/support/busyStation';
import { bytesSource } from '../../../test/support/nodeFiles';
import { freshInstall, refusal } from '../../../test/support/station';
import { Refusal } from '../../domain/refusal';
import { MAX_NOTE_LENGTH } from '../../domain/text';
import { overview } from '../insights/dashboard';
import { exportBackup } from './exporting';
import { previewRestore } from './restoring';

let app: Awaited<ReturnType<typeof busyStation>>;
let good: Uint8Array;

beforeAll(async () => {
  app = await busyStation();
  good = await exported(app.gate);
});

const changed = (change: (bundle: Unpacked) => unknown) => () => altered(good, change);
const withEntries = (change: (entries: Record<string, string | Uint8Array>) => unknown) => async () => {
  const entries = entriesOf(await unpack(good));
  change(entries);
  return zipOf(entries);
};
const withText = (name: string, change: (text: string) => string) =>
  withEntries((entries) => (entries[name] = change(entries[name] as string)));

/** Changes the size that the zip's directory states for data.json. */
const withStatedSize = (size: number) => async () => {
  const bytes = Buffer.from(good);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('data.json') - 22);
  return bytes;
};

const BAD: [what: string, reason: string, make: () => Promise<Uint8Array>][] = [
  ['an empty file', 'notABackup', async () => new Uint8Array()],
  ['a text file', 'notABackup', async () => Buffer.from('Bili ng bigas at sabon')],
  ['a spreadsheet', 'notABackup', () => zipOf({ 'xl/workbook.xml': '<workbook/>' })],
  ['another app’s zip', 'notABackup', changed(({ manifest }) => (manifest.app = 'other'))],
  ['a backup inside a zip', 'backupRepacked', () => zipOf({ 'station.akback': good })],
  ['half a file', 'backupCutShort', async () => good.subarray(0, good.length >> 1)],
  ['all but the last byte', 'backupCutShort', async () => good.subarray(0, -1)],
  ['a newer version', 'backupNewer', changed(({ manifest }) => (manifest.schemaVersion = 3))],
  ['no records', 'backupDamaged', withEntries((entries) => delete entries['data.json'])],
  ['a manifest that is not JSON', 'backupDamaged', withText('manifest.json', (text) => text.slice(1))],
  ['records that stop early', 'backupDamaged', withText('data.json', (text) => text.slice(0, -3))],
  ['nothing but blank lines', 'backupDamaged', withText('data.json', () => '\n'.repeat(1e6))],
  ['more bytes than it states', 'backupDamaged', withStatedSize(100)],
  [
    'two stations',
    'backupDamaged',
    changed(({ data }) => data.stations!.push({ ...data.stations![0], id: 'b' })),
  ],
  ['records past the limit', 'backupTooLarge', withStatedSize(3e9)],
  ['an endless line', 'backupTooLarge', withText('data.json', () => ' '.repeat(9e6))],
  [
    'an entry outside its folder',
    'backupUnsafeName',
    withEntries((entries) => (entries['receipts/../../x'] = 'x')),
  ],
  ['an absolute entry', 'backupUnsafeName', withEntries((entries) => (entries['/x'] = 'x'))],
  [
    'an image outside its folder',
    'backupUnsafeName',
    changed(({ data }) => (data.receipts![0]!.imageUri = '../SQLite/ledger.db')),
  ],
  [
    'too few orders',
    'backupCountsDiffer',
    withText('manifest.json', (text) => text.replace('"orders":7', '"orders":8')),
  ],
  [
    'too many orders',
    'backupCountsDiffer',
    withText('manifest.json', (text) => text.replace('"orders":7', '"orders":6')),
  ],
  [
    'a payment without its order',
    'backupBrokenLink',
    changed(({ data }) => (data.payments![0]!.orderId = 999)),
  ],
  [
    'a line without its product',
    'backupBrokenLink',
    changed(({ data }) => (data.products = data.products!.slice(1))),
  ],
  ['a stop without its order', 'backupBrokenLink', changed(({ data }) => data.orders!.pop())],
  ['an id used twice', 'backupBadRecord', changed(({ data }) => data.payments!.push(data.payments![0]!))],
  [
    'a run remitted twice',
    'backupBadRecord',
    changed(({ data }) => data.remittances!.push({ ...data.remittances![0], id: 2 })),
  ],
  ['an unknown status', 'backupBadRecord', changed(({ data }) => (data.orders![0]!.status = 'lost'))],
  ['a day that never was', 'backupBadRecord', changed(({ data }) => (data.runs![0]!.date = '2027-02-30'))],
  ['a lost image', 'backupLacksImage', changed(({ images }) => delete images['one.jpg'])],
  ['a file whose start is zeroed', 'backupDamaged', async () => new Uint8Array(good).fill(0, 0, 64)],
  ['a 7 MB name', 'backupBadRecord', changed(({ data }) => (data.customers![0]!.name = 'a'.repeat(7e6)))],
  [
    '100 million unknown records',
    'backupUnknownRecords',
    withText('manifest.json', (text) => text.replace('"orders":7', '"orders":7,"junk":100000000')),
  ],
  [
    'unknown records that it does not list',
    'backupCountsDiffer',
    withText('data.json', (text) => text.replace('{\n', '{\n"junk":[\n{}\n],\n')),
  ],
  [
    'a few huge unknown records',
    'backupUnknownRecords',
    changed(({ data }) => (data.junk = Array(3).fill({ text: 'a'.repeat(7e6) }))),
  ],
  ['no owner', 'backupNoOwner', changed(({ data }) => (data.profiles![0]!.active = false))],
];

describe('a file that cannot be restored', () => {
  it.each(BAD)('%s is refused as %s, and nothing changes', async (_what, reason, make) => {
    const before = await contents(app);
    await expect(restore(app.gate, await make())).rejects.toMatchObject(refusal(reason));
    expect(await contents(app)).toEqual(before);
    expect(await app.devices.files.list('before-restore')).toEqual([]);
  });

  it('names a record that has no id by its place', async () => {
    const bytes = await altered(good, ({ data }) => delete data.stations![0]!.id);
    const details = { collection: 'stations', id: '#1', field: 'id' };
    await expect(restore(app.gate, bytes)).rejects.toMatchObject({ details });
  });

  it('is not one with the longest texts that the app can store, or with a few unknown records', async () => {
    const bytes = await altered(good, ({ data }) => {
      data.customers![0]!.addressNote = 'ñ'.repeat(MAX_NOTE_LENGTH);
      data.receipts![0]!.ocrText = 'TOTAL 1.00\n'.repeat(20_000);
      data.remarks = [{ id: 1 }];
    });
    expect((await restore((await freshInstall()).gate, bytes)).bundle.counts.receipts).toBe(2);
  });

  it('is refused past 4 GB without being read', async () => {
    const source = { ...bytesSource(good), size: 5e9 };
    await expect(app.call(previewRestore, { source })).rejects.toMatchObject(refusal('backupTooLarge'));
  });

  it('is refused by name, or restores unchanged, whichever bit has flipped', async () => {
    const expected = await contents(app);
    let refused = 0;
    for (let at = 0; at < good.length; at += 7) {
      const bytes = new Uint8Array(good);
      bytes[at]! ^= 1 << (at % 8);
      const error = await app.call(previewRestore, { source: bytesSource(bytes) }).then(
        () => undefined,
        (cause: unknown) => cause,
      );
      if (error) {
        expect(error).toBeInstanceOf(Refusal);
        refused++;
        continue;
      }
      const other = await freshInstall();
      await restore(other.gate, bytes);
      expect(await contents(other)).toEqual(expected);
    }
    expect(refused).toBeGreaterThan(good.length / 8);
  });
});

describe('a device that is short of space', () => {
  it('refuses to export or restore before it writes', async () => {
    const full = await busyStation();
    const before = await contents(full);
    full.devices.files.freeBytes = async () => 1e6;
    await expect(full.call(exportBackup, {})).rejects.toMatchObject(refusal('noSpace'));
    await expect(restore(full.gate, good)).rejects.toMatchObject(refusal('noSpace'));
    expect(await contents(full)).toEqual(before);
  });

  it('restores the same without the scratch file of the preview', async () => {
    const other = await freshInstall();
    const { files } = other.devices;
    const { create } = files;
    files.create = async (path) => {
      const sink = await create(path);
      return path.startsWith('picked/')
        ? { ...sink, write: () => Promise.reject(new Error('ENOSPC')) }
        : sink;
    };
    await restore(other.gate, good);
    expect([await contents(other), await files.list('picked')]).toEqual([await contents(app), []]);
  });

  it('is named when it fills up part of the way through', async () => {
    const full = await busyStation();
    const { files } = full.devices;
    files.move = async () => {
      files.freeBytes = async () => 0;
      throw new Error('ENOSPC');
    };
    await expect(full.call(exportBackup, {})).rejects.toMatchObject(refusal('noSpace'));
    expect(await files.list('unfinished')).toEqual([]);
  });
});

describe('an unreadable amount', () => {
  it.each([['abc'], [null], [undefined], [-5], [12.5], [100_000_001]])(
    '%j on a payment counts as ₱0.00, and flags the payment, its order and the totals',
    async (amount) => {
      const other = await freshInstall();
      const bytes = await altered(good, ({ data }) => (data.payments![0]!.amountCentavos = amount));
      expect((await restore(other.gate, bytes)).bundle.flagged).toBe(1);
      expect(await other.get('payments', 1)).toMatchObject({ amountCentavos: 0, flagged: true });
      expect(await other.get('orders', 1)).toMatchObject({ paidCentavos: 0, status: 'open', flagged: true });
      const cashToday = { centavos: (await app.figures()).cashToday! - 7500, flagged: true };
      expect(await other.call(overview, undefined)).toMatchObject({
        cashToday,
        receivables: { flagged: true },
      });
    },
  );

  it('inside a stop flags its run, and survives the next backup', async () => {
    const [other, third] = [await freshInstall(), await freshInstall()];
    const spoil = ({ data }: Unpacked) =>
      Object.assign((data.runs![1]!.stops as object[])[0]!, { collectedCentavos: 'NaN' });
    await restore(other.gate, await altered(good, spoil));
    await restore(third.gate, await exported(other.gate));
    const run = await third.get('runs', 2);
    expect([run.flagged, run.stops[0]!.collectedCentavos]).toEqual([true, 0]);
  });
});
