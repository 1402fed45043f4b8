import Database from 'better-sqlite3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import type { Connection } from '../src/data/connection';
import { storedVersion } from '../src/data/migrations';
import { SCHEMA_VERSION } from '../src/domain/records';
import { databaseOf, listCopies, withDatabase } from '../src/services/backup/ledgerFile/dailyCopies';
import { LEDGER } from '../src/services/backup/ledgerFile/databases';
import { openLedger } from '../src/services/backup/ledgerFile/opening';
import { Recovery } from '../src/services/backup/ledgerFile/recovery';
import { backupsOnDevice } from '../src/services/backup/status';
import { readWhole } from '../src/services/files';
import { Gate } from '../src/services/gate';
import { contentsOf, restore } from './support/bundles';
import { nodeStorage } from './support/nodeDatabases';
import { scratchFolder } from './support/scratchFolder';
import { OWNER, refusal } from './support/station';
import { fingerprint } from './support/watchedConnection';

const fixture = (ending: string) => readFileSync(join(__dirname, `fixtures/v1.${ending}`));

/** A device as release 1.0 left it: a ledger, two daily copies and a backup from before a restore. */
async function versionOneDevice() {
  const folder = scratchFolder();
  const put = (path: string, bytes: Uint8Array | string) => {
    mkdirSync(join(folder, path, '..'), { recursive: true });
    writeFileSync(join(folder, path), bytes);
  };
  for (const name of [LEDGER, 'copy-1.db', 'copy-2.db']) put(name, gunzipSync(fixture('db.gz')));
  for (const number of [1, 2]) put(`copies/${number}-${Date.UTC(2027, 0, number)}`, '');
  put('before-restore/before-restore-1.akback', fixture('akback'));
  const storage = nodeStorage(folder);
  const inside = <T>(work: (connection: Connection) => Promise<T>, name = LEDGER) =>
    withDatabase(storage.databases, name, work);
  const state = (name?: string) =>
    inside(async (connection) => [await storedVersion(connection), await fingerprint(connection)], name);
  const launch = async () => (await openLedger(storage)).repository.close();
  return { folder, put, storage, inside, state, launch, before: await state() };
}

async function upgradedState() {
  const device = await versionOneDevice();
  await device.launch();
  return device.state();
}

describe('the first launch after release 1.0', () => {
  it('copies the ledger, then upgrades it, and reports both', async () => {
    const { storage, state, before } = await versionOneDevice();
    const stages = new Set<string>();
    const { repository } = await openLedger(storage, { onProgress: ({ stage }) => stages.add(stage) });
    await repository.close();
    expect([...stages]).toEqual(['copying', 'upgrading']);
    const copies = await listCopies(storage.devices.files);
    expect(copies).toMatchObject([{ number: 3, beforeUpgrade: true }, { number: 2 }]);
    expect(await state(databaseOf(copies[0]!))).toEqual(before);
    expect((await state())[0]).toBe(SCHEMA_VERSION);
  });

  it('says how much space is missing, changes nothing, and works once there is enough', async () => {
    const { storage, state, before, launch } = await versionOneDevice();
    storage.devices.files.freeBytes = async () => 5 << 20;
    await expect(launch()).rejects.toMatchObject({
      ...refusal('noSpace'),
      details: { megabytes: expect.any(Number) },
    });
    expect(await state()).toEqual(before);
    storage.devices.files.freeBytes = async () => Infinity;
    await launch();
    expect(await state()).toEqual(await upgradedState());
  });

  it('leaves version 1 whole whichever statement fails, and pushes out one daily copy at most', async () => {
    const { storage, state, before, launch } = await versionOneDevice();
    const { open } = storage.databases;
    let [at, step] = [0, 0];
    storage.databases.open = async (name) => {
      const connection = await open(name);
      const { execute } = connection;
      connection.execute = (sql) =>
        step++ === at ? Promise.reject(new Error('disk I/O error')) : execute(sql);
      return connection;
    };
    for (; await launch().then(() => false, Boolean); at++, step = 0) {
      // The last statement of a launch comes after the upgrade's commit.
      if ((await state())[0] === SCHEMA_VERSION) break;
      expect(await state()).toEqual(before);
    }
    expect(at).toBeGreaterThan(4);
    expect(await state()).toEqual(await upgradedState());
    expect(await listCopies(storage.devices.files)).toMatchObject([{ beforeUpgrade: true }, { number: 2 }]);
  });

  it(
    'leaves one whole version wherever it is killed, and the next launch finishes',
    { timeout: 300_000 },
    async () => {
      const after = await upgradedState();
      const found = new Set<unknown>();
      for (let step = 0, killed = true; killed; step += 1 + (step >> 2)) {
        const { folder, storage, state, before, launch, inside } = await versionOneDevice();
        const child = spawn(process.execPath, [
          '--import',
          'tsx',
          'test/upgradeChild.ts',
          folder,
          String(step),
        ]);
        const [code, signal] = await once(child, 'close');
        killed = signal === 'SIGKILL';
        expect(killed || code === 0).toBe(true);
        const left = await state();
        expect([before, after]).toContainEqual(left);
        found.add(left[0]);
        await launch();
        expect(await state()).toEqual(after);
        expect(await inside((ledger) => ledger.query('PRAGMA integrity_check'))).toEqual([
          { integrity_check: 'ok' },
        ]);
        expect((await new Recovery(storage).choices()).copies).toHaveLength(2);
      }
      expect([...found]).toEqual([1, SCHEMA_VERSION]);
    },
  );

  it('rebuilds a table that others refer to when its CHECK has changed', async () => {
    const device = await versionOneDevice();
    const narrow = `UPDATE sqlite_schema SET sql = replace(sql, ' OR "status" = ''failed''', '') WHERE name = 'orders'`;
    const database = new Database(join(device.folder, LEDGER));
    database.unsafeMode().exec(`PRAGMA writable_schema = ON; ${narrow}`).close();
    const fail = (ledger: Connection) => ledger.execute("UPDATE orders SET status = 'failed' WHERE id = 1");
    await expect(device.inside(fail)).rejects.toThrow('CHECK');

    const plain = await versionOneDevice();
    const rows = (ledger: Connection) => contentsOf(ledger, plain.storage.devices.files);
    for (const each of [device, plain]) await each.launch();
    expect(await device.inside(rows)).toEqual(await plain.inside(rows));
    await device.inside(async (ledger) => {
      await fail(ledger);
      expect(await ledger.query('PRAGMA foreign_key_check')).toEqual([]);
      await ledger.execute('PRAGMA foreign_keys = ON');
      await expect(ledger.execute('DELETE FROM orders')).rejects.toThrow('FOREIGN KEY');
    });
  });
});

describe('what release 1.0 kept on the device', () => {
  it('comes up as a daily copy, which names its station', async () => {
    const { storage, put, state, launch } = await versionOneDevice();
    put(LEDGER, 'not a database any more');
    await expect(launch()).rejects.toMatchObject(refusal('databaseDamaged'));
    const recovery = new Recovery(storage);
    const { copies } = await recovery.choices();
    expect(copies.map(({ station }) => station?.name)).toEqual([expect.any(String), expect.any(String)]);
    await recovery.goBackTo(copies[1]!);
    await launch();
    expect(await state()).toEqual(await upgradedState());
  });

  it('comes up as a backup made before a restore', async () => {
    const { storage } = await versionOneDevice();
    const { repository, connection } = await openLedger(storage);
    const gate = new Gate(repository, storage.devices);
    await gate.signIn({ profileId: OWNER });
    const { rows } = await contentsOf(connection, storage.devices.files);
    const [backup] = (await gate.call(backupsOnDevice, undefined)).beforeRestore;
    await restore(gate, (await readWhole(storage.devices.files, backup!.path))!);
    expect((await contentsOf(connection, storage.devices.files)).rows.orders).toEqual(rows.orders);
    await repository.close();
  });

  it("is dropped if it is the sample's daily copy", async () => {
    const { storage, inside, launch } = await versionOneDevice();
    await inside((copy) => copy.execute('UPDATE stations SET sample = 1'), 'copy-2.db');
    expect((await new Recovery(storage).choices()).copies).toMatchObject([{ number: 1 }]);
    await launch();
    expect(await listCopies(storage.devices.files)).toMatchObject([{ beforeUpgrade: true }, { number: 1 }]);
  });
});
