import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 as zlibCrc32 } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';

import { contents, exported, restore, unpack } from '../../../test/support/bundles';
import { busyStation, photo } from '../../../test/support/busyStation';
import { nodeConnection } from '../../../test/support/nodeConnection';
import { scratchFolder } from '../../../test/support/scratchFolder';
import { freshInstall, refusal, STAFF, testStation } from '../../../test/support/station';
import { readsThrough } from '../../data/soundness';
import { readWhole, receiptPath, writeWhole } from '../files';
import { exportBackup } from './exporting';
import type { Watch } from './pace';
import { keepSecondCopy, makeSecondCopy, setSecondCopyFolder } from './secondCopy';
import { backupStatus } from './status';
import { crc32, joinCrc32 } from './zip/crc32';
import * as workers from './zip/workers';

/** Does something once, in the first rest of the stage in which the file is written. */
function whileWriting(action: () => Promise<unknown>): Watch {
  let state: 'before' | 'due' | 'done' = 'before';
  return {
    onProgress: ({ stage }) => void (stage === 'writing' && state === 'before' && (state = 'due')),
    async rest() {
      if (state !== 'due') return;
      state = 'done';
      await action();
    },
  };
}

describe('an export', () => {
  it('lets the counter sell and change profile meanwhile, and holds the ledger as it was at its start', async () => {
    const app = await busyStation(nodeConnection(join(scratchFolder(), 'ledger.db')));
    const before = await contents(app);
    const sold: number[] = [];
    const watch = whileWriting(async () => {
      await app.signIn(STAFF);
      sold.push((await app.sell(2)).id);
    });
    const { path } = await app.call(exportBackup, watch);
    expect(sold).toEqual([8]);
    const other = await freshInstall();
    await restore(other.gate, (await readWhole(app.devices.files, path))!);
    expect(await contents(other)).toEqual(before);
    expect((await contents(app)).rows.orders).toHaveLength(8);
    await app.repository.close();
  });

  it('lists a photo that is deleted meanwhile as missing', async () => {
    const app = await busyStation();
    const watch = whileWriting(() => app.devices.files.remove(receiptPath('two.jpg')));
    expect((await app.call(exportBackup, watch)).missingImages).toBe(1);
  });

  it('leaves nothing behind when it is cancelled', async () => {
    const app = await busyStation();
    const control = new AbortController();
    const watch = { ...whileWriting(async () => control.abort()), signal: control.signal };
    await expect(app.call(exportBackup, watch)).rejects.toMatchObject(refusal('cancelled'));
    expect([await app.devices.files.list('backups'), await app.devices.files.list('unfinished')]).toEqual([
      [],
      [],
    ]);
    expect((await app.call(backupStatus, undefined)).lastBackupAt).toBeUndefined();
  });

  it('packs again only what has changed, or what was spoiled on the device', async () => {
    const app = await busyStation();
    const { files } = app.devices;
    const first = await exported(app.gate);
    const deflate = vi.spyOn(workers, 'deflatePiece');
    expect(await exported(app.gate)).toEqual(first);
    expect(deflate).not.toHaveBeenCalled();
    for (const path of ['packed/pieces', 'packed/index']) {
      await writeWhole(
        files,
        path,
        (await readWhole(files, path))!.map((byte, at) => (at % 97 === 96 ? byte ^ 1 : byte)),
      );
      expect(await exported(app.gate)).toEqual(first);
    }
    await app.connection.execute("UPDATE customers SET name = 'Bea' WHERE name = 'Ben'");
    await writeWhole(files, receiptPath('one.jpg'), photo(7));
    deflate.mockClear();
    const { data, images } = await unpack(await exported(app.gate));
    expect([data.customers![1]!.name, images['one.jpg']]).toEqual(['Bea', photo(7)]);
    expect(deflate).toHaveBeenCalledTimes(1);
  });
});

it("gives zlib's checksum, whole or joined from two pieces", () => {
  const bytes = photo(3, 70_001);
  for (const cut of [0, 1, 2, 255, 256, 65_537, 70_001]) {
    const [first, second] = [bytes.subarray(0, cut), bytes.subarray(cut)];
    expect(crc32(second, crc32(first))).toBe(zlibCrc32(bytes));
    expect(joinCrc32(crc32(first), crc32(second), second.length)).toBe(zlibCrc32(bytes));
  }
});

it('finds a spoiled page of any table or index by reading in short steps', async () => {
  const path = join(scratchFolder(), 'ledger.db');
  const app = await busyStation(nodeConnection(path));
  const parts = await app.connection.query<{ name: string; rootpage: number }>(
    "SELECT name, rootpage FROM sqlite_schema WHERE sql NOT NULL AND name <> 'counters'",
  );
  await app.repository.close();
  const sound = readFileSync(path);
  const reads = async (bytes: Uint8Array) => {
    writeFileSync(path, bytes);
    const connection = nodeConnection(path);
    return readsThrough(connection, async () => undefined).finally(() => connection.close());
  };
  expect(await reads(sound)).toBe(true);
  for (const { name, rootpage } of parts)
    expect(await reads(Buffer.from(sound).fill(255, (rootpage - 1) * 4096, rootpage * 4096)), name).toBe(
      false,
    );
});

describe('the second copy', () => {
  async function stationWithCard() {
    const app = await testStation();
    const card = join(scratchFolder(), 'card');
    mkdirSync(card);
    await app.call(setSecondCopyFolder, { place: card, name: 'Card' });
    const lull = (time: string) => (
      app.setClock(`2027-01-${time}`),
      keepSecondCopy(app, {}, { ifDue: true })
    );
    const onCard = () =>
      readdirSync(card)
        .map((name) => name.replace(/^test-station-2027-01-|00\.akback$/g, ''))
        .sort();
    const status = async () => (await app.call(backupStatus, undefined)).secondCopy;
    return { ...app, card, lull, onCard, status };
  }

  it('is not written before the owner has chosen a folder, nor after stopping', async () => {
    const app = await stationWithCard();
    await app.call(setSecondCopyFolder, undefined);
    await app.lull('15T09:00');
    await app.call(makeSecondCopy, {});
    expect([app.onCard(), await app.status()]).toEqual([[], undefined]);
  });

  it('is written once a day and again after closing, and the last three days are kept', async () => {
    const app = await stationWithCard();
    const strangers = ['photo.jpg', 'test-station-2020-01-01-090000.akback'];
    for (const name of strangers) writeFileSync(join(app.card, name), 'not ours');
    for (const time of ['15T09:00', '16T09:00', '17T09:00', '18T09:00', '18T12:00']) await app.lull(time);
    await app.sell(1);
    app.setClock('2027-01-18T19:00');
    await app.call(makeSecondCopy, {});
    expect(app.onCard()).toEqual([
      '16-0900',
      '17-0900',
      '18-1900',
      'photo.jpg',
      'test-station-2020-01-01-0900',
    ]);
    const other = await freshInstall();
    await restore(other.gate, readFileSync(join(app.card, 'test-station-2027-01-18-190000.akback')));
    expect(await contents(other)).toEqual(await contents(app));
    expect(await app.call(backupStatus, undefined)).toMatchObject({
      lastBackupAt: '2027-01-18T11:00:00.000Z',
    });
  });

  it("never removes another station's files, though it has the same name", async () => {
    const app = await stationWithCard();
    await app.lull('15T09:00');
    await restore(app.gate, await exported((await testStation()).gate));
    for (const day of [15, 16, 17, 18]) await app.lull(`${day}T10:00`);
    expect(app.onCard()).toEqual(['15-0900', '16-1000', '17-1000', '18-1000']);
  });

  it('says that the card is missing, until it is back', async () => {
    const app = await stationWithCard();
    renameSync(app.card, `${app.card}-out`);
    await expect(app.lull('15T09:00')).rejects.toMatchObject(refusal('folderMissing'));
    expect(await app.status()).toMatchObject({ trouble: 'missing' });
    renameSync(`${app.card}-out`, app.card);
    await app.lull('15T09:05');
    expect(await app.status()).toEqual({ folderName: 'Card', lastAt: '2027-01-15T01:05:00.000Z' });
  });

  it.each<[string, (bytes: Buffer) => Buffer]>([
    ['is cut short', (bytes) => bytes.subarray(0, 100)],
    ['has one wrong bit', (bytes) => bytes.fill(bytes[500]! ^ 1, 500, 501)],
  ])('keeps the older files and says so when the new one %s', async (_how, spoil) => {
    const app = await stationWithCard();
    for (const day of [15, 16, 17]) await app.lull(`${day}T09:00`);
    const folder = app.devices.outsideFolder({ place: app.card, name: '' });
    const copyIn = async (path: string) => {
      await folder.copyIn(path);
      const copy = join(app.card, path.split('/')[1]!);
      return void writeFileSync(copy, spoil(readFileSync(copy)));
    };
    app.devices.outsideFolder = () => ({ ...folder, copyIn });
    await expect(app.lull('18T09:00')).rejects.toMatchObject(refusal('folderCopyFailed'));
    expect(app.onCard()).toEqual(['15-0900', '16-0900', '17-0900']);
    expect(await app.call(backupStatus, undefined)).toMatchObject({
      days: 1,
      secondCopy: { trouble: 'full' },
    });
  });

  it('does not take one dated in the future for today’s', async () => {
    const app = await stationWithCard();
    await app.lull('30T09:00');
    await app.lull('15T09:00');
    expect(app.onCard()).toEqual(['15-0900', '30-0900']);
  });
});
