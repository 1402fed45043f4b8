import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 as zlibCrc32 } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';

import { contents, exported, restore, unpack } from '../../../test/support/bundles';
import { busyStation, photo } from '../../../test/support/busyStation';
import { nodeConnection } from '../../../test/support/nodeConnection';
import { scratchFolder } from '../../../test/support/scratchFolder';
import { freshInstall, refusal, STAFF } from '../../../test/support/station';
import { readsThrough } from '../../data/soundness';
import { readWhole, receiptPath, writeWhole } from '../files';
import { exportBackup } from './exporting';
import type { Watch } from './pace';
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
