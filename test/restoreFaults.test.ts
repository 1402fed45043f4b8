import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it } from 'vitest';

import type { Connection } from '../src/data/connection';
import { openLedger } from '../src/services/backup/ledgerFile/opening';
import { previewRestore, restoreBackup } from '../src/services/backup/restoring';
import { settleRestore } from '../src/services/backup/settling';
import { listStoredBackups } from '../src/services/backup/storedBackups';
import type { FileStore } from '../src/services/devices';
import { Gate } from '../src/services/gate';
import { addReceipt, altered, contents, contentsOf, exported, restore } from './support/bundles';
import { busyStation, photo } from './support/busyStation';
import { nodeStorage } from './support/nodeDatabases';
import { bytesSource } from './support/nodeFiles';
import { scratchFolder } from './support/scratchFolder';
import { freshInstall } from './support/station';

/** A station whose images clash by name with another's. Its bundle needs every step that derives fields. */
async function stationBundle(seed: number, photos: number) {
  const app = await busyStation();
  for (let at = 0; at < photos; at++) await addReceipt(app, `${at + seed}.jpg`, photo(seed, 20_000));
  await app.sell(seed);
  const bytes = await altered(await exported(app.gate), ({ data }) => delete data.containerMoves);
  const restored = await freshInstall();
  await restore(restored.gate, bytes);
  return { bytes, contents: await contents(restored) };
}

/** Counts every statement and every change to a file, and fails those that `fails` picks by number. */
function injectFaults(
  connection: Connection,
  files: FileStore,
  fails: (step: number) => boolean,
): () => void {
  const originals = [{ ...connection }, { ...files }] as const;
  let step = 0;
  const faulty =
    <Args extends unknown[], T>(work: (...args: Args) => Promise<T>) =>
    async (...args: Args) => {
      if (fails(step++)) throw new Error('database or disk is full');
      return work(...args);
    };
  const { execute, query } = connection;
  const { create, move, remove } = files;
  connection.query = faulty(query) as Connection['query'];
  // SQLite rolls back by itself when the process dies.
  connection.execute = (sql) => (sql === 'ROLLBACK' ? execute : faulty(execute))(sql);
  files.move = faulty(move);
  files.remove = faulty(remove);
  files.create = faulty(async (path) => {
    const sink = await create(path);
    return { write: faulty(sink.write), close: faulty(sink.close) };
  });
  return () => void [Object.assign(connection, originals[0]), Object.assign(files, originals[1])];
}

describe('a restore', () => {
  it.each([
    ['that one step', (step: number, at: number) => step === at],
    ['every step from there on', (step: number, at: number) => step >= at],
  ])('is all or nothing, and says which, wherever a fault hits %s', async (_what, fails) => {
    const [old, next] = [await stationBundle(1, 2), await stationBundle(2, 2)];
    const outcomes = { failed: 0, restored: 0 };
    for (let at = 0, hit = true; hit; at++) {
      const app = await freshInstall();
      const { files } = app.devices;
      await restore(app.gate, old.bytes);
      const { bundle } = await app.call(previewRestore, { source: bytesSource(next.bytes) });
      hit = false;
      const mend = injectFaults(app.connection, files, (step) => fails(step, at) && (hit = true));
      const outcome = await app.call(restoreBackup, { bundle }).then(
        () => 'restored' as const,
        () => 'failed' as const,
      );
      mend();
      outcomes[outcome]++;
      // As the next launch does.
      await settleRestore(app.repository, files);
      expect(await contents(app), `step ${at}`).toEqual((outcome === 'restored' ? next : old).contents);
      expect(await files.list('incoming')).toEqual([]);
      expect((await listStoredBackups(files)).beforeRestore).toHaveLength(outcome === 'restored' ? 1 : 0);
    }
    expect(outcomes.failed).toBeGreaterThan(80);
    expect(outcomes.restored).toBeGreaterThan(5);
  });

  it(
    'leaves one whole ledger with its own images whenever the process is killed',
    { timeout: 600_000 },
    async () => {
      const folder = scratchFolder();
      const stations = [await stationBundle(1, 40), await stationBundle(2, 40)];
      const paths = stations.map(({ bytes }, at) => {
        const path = join(folder, `${at}.akback`);
        writeFileSync(path, bytes);
        return path;
      });
      const storage = nodeStorage(folder);
      const first = await openLedger(storage);
      await restore(new Gate(first.repository, storage.devices), stations[0]!.bytes);
      await first.repository.close();

      let held = 0;
      for (let kill = 0; kill < 100; kill++) {
        const order = [paths[1 - held]!, paths[held]!];
        const child = spawn(process.execPath, ['--import', 'tsx', 'test/restoreChild.ts', folder, ...order]);
        const closed = once(child, 'close');
        let printed = '';
        child.stdout.on('data', (text) => (printed += text));
        await Promise.race([once(child.stdout, 'data'), closed]);
        await new Promise((resolve) => setTimeout(resolve, (kill * 137) % 400));
        child.kill('SIGKILL');
        expect(await closed).toEqual([null, 'SIGKILL']);

        const { connection, repository } = await openLedger(storage);
        const found = await contentsOf(connection, storage.devices.files);
        expect(await connection.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
        await repository.close();
        held = stations.findIndex((station) => isDeepStrictEqual(station.contents, found));
        expect(held, `kill ${kill}`).not.toBe(-1);
        const last = printed.trim().split('\n').at(-1)!;
        // The next restore starts only after its line is printed, so one that said "done" must be what is there.
        if (last.startsWith('done')) expect(last).toBe(`done ${paths[held]}`);
      }
    },
  );
});
