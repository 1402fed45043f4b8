import { readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { addReceipt, exported, restore } from '../../../../test/support/bundles';
import { nodeStorage } from '../../../../test/support/nodeDatabases';
import { bytesSource } from '../../../../test/support/nodeFiles';
import { scratchFolder } from '../../../../test/support/scratchFolder';
import { OWNER, refusal, testStation } from '../../../../test/support/station';
import { saveCustomer } from '../../customers/customers';
import { writeWhole } from '../../files';
import { Gate } from '../../gate';
import { saveProfile } from '../../people/profiles';
import { openSample } from '../../station/sample';
import { setUpStation } from '../../station/station';
import { exportBackup } from '../exporting';
import { backupsOnDevice, backupStatus } from '../status';
import { databaseOf, keepDailyCopy, listCopies } from './dailyCopies';
import { LEDGER } from './databases';
import { clearLeftovers } from './leftovers';
import { openLedger } from './opening';
import { Recovery } from './recovery';
import { QUIET_MS, scheduleDailyCopies } from './schedule';

/** A station on disk that gains one customer a day, and keeps a copy after each, from 1 January. */
async function deviceAfter(days: number) {
  const folder = scratchFolder();
  let day = 0;
  const storage = nodeStorage(folder, () => new Date(2027, 0, day, 9));
  const launch = async () => {
    const ledger = await openLedger(storage);
    const gate = new Gate(ledger.repository, storage.devices);
    if (await ledger.repository.read((store) => store.records.station()))
      await gate.signIn({ profileId: OWNER });
    else await gate.call(setUpStation, { name: 'Agos' });
    const copy = () => keepDailyCopy(storage, ledger.repository, ledger.connection);
    return { ...ledger, gate, copy, close: ledger.repository.close };
  };
  const app = await launch();
  while (day < days) {
    await app.gate.call(saveCustomer, { name: `Customer ${++day}` });
    await app.copy();
  }
  const backup = await exported(app.gate);
  const [index] = await app.connection.query<{ rootpage: number }>(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'stockMoves_supply'",
  );
  await app.close();
  const path = join(folder, LEDGER);
  return {
    folder,
    path,
    storage,
    backup,
    launch,
    recovery: new Recovery(storage),
    nextDay: (days = 1) => (day += days),
    copyDays: async () =>
      (await listCopies(storage.devices.files)).map(({ madeAt }) => new Date(madeAt).getDate()),
    /** Spoils a page that launch does not read. */
    spoilIndex: () =>
      writeFileSync(path, readFileSync(path).fill(255, (index!.rootpage - 1) * 4096, index!.rootpage * 4096)),
    async customers() {
      const { repository, close } = await launch();
      return repository.read(async (store) => (await store.records.counters()).customers).finally(close);
    },
  };
}

describe('daily copies', () => {
  it('are made once a day, and the last two are kept', async () => {
    const device = await deviceAfter(5);
    const app = await device.launch();
    await app.copy();
    await app.close();
    expect(await device.copyDays()).toEqual([5, 4]);
    const stored = await device.storage.devices.files.list('.');
    expect(stored.filter((name) => name.startsWith('copy-'))).toHaveLength(2);
  });

  it('belong to a station, and one of another station or of a later day does not stand for today', async () => {
    const device = await deviceAfter(2);
    const app = await device.launch();
    const listed = async () => (await app.gate.call(backupsOnDevice, undefined)).dailyCopies;
    await restore(app.gate, await exported((await testStation()).gate));
    expect(await listed()).toEqual([]);
    device.nextDay();
    await app.copy();
    device.nextDay(-1);
    expect(await listed()).toEqual([]);
    await app.copy();
    expect(await listed()).toMatchObject([{ number: 4, station: { name: 'Test Station' } }]);
    await app.close();
  });

  it('are never made of the sample', async () => {
    const storage = nodeStorage(scratchFolder());
    const { repository, connection } = await openLedger(storage);
    await new Gate(repository, storage.devices).call(openSample, undefined);
    await keepDailyCopy(storage, repository, connection);
    await repository.close();
    expect(await listCopies(storage.devices.files)).toEqual([]);
  });

  it('wait for a lull, which a long write is not', async () => {
    const device = await deviceAfter(1);
    const app = await device.launch();
    const copy = vi.spyOn(device.storage.databases, 'copy');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    device.nextDay();
    scheduleDailyCopies(device.storage, app);
    await vi.advanceTimersByTimeAsync(QUIET_MS - 1);
    await app.gate.call(saveCustomer, { name: 'Busy' });
    await app.repository.write(() => vi.advanceTimersByTimeAsync(2 * QUIET_MS));
    await vi.advanceTimersByTimeAsync(QUIET_MS - 1);
    expect(copy).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await vi.waitFor(async () => expect(await device.copyDays()).toEqual([2, 1]), 30_000);
    await app.close();
  });

  it('are made on a new day in an app that is left open, with nothing saved', async () => {
    const device = await deviceAfter(1);
    const app = await device.launch();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    scheduleDailyCopies(device.storage, app);
    await vi.advanceTimersByTimeAsync(QUIET_MS);
    await vi.waitFor(() => expect(vi.getTimerCount()).toBe(1));
    device.nextDay();
    await vi.advanceTimersByTimeAsync(60 * 60_000);
    await vi.waitFor(async () => expect(await device.copyDays()).toEqual([2, 1]), 30_000);
    await app.close();
  });

  it('are not replaced by a damaged ledger, which is reported instead', async () => {
    const device = await deviceAfter(2);
    device.spoilIndex();
    device.nextDay();
    const app = await device.launch();
    await expect(app.copy()).rejects.toThrow();
    expect((await app.gate.call(backupStatus, undefined)).damaged).toBe(true);
    await app.close();
    expect(await device.copyDays()).toEqual([2, 1]);

    await expect(device.launch()).rejects.toMatchObject(refusal('databaseDamaged'));
    expect((await device.recovery.choices()).mayOpen).toBe(true);
    await device.recovery.openAnyway();
    expect(await device.customers()).toBe(2);
  });
});

describe('a ledger that will not open', () => {
  it.each<[string, (path: string) => void]>([
    ['overwritten at its start', (path) => writeFileSync(path, readFileSync(path).fill(7, 0, 200))],
    ['cut short', (path) => truncateSync(path, statSync(path).size / 2)],
    ['emptied', (path) => truncateSync(path, 0)],
  ])('is left as it is when %s, and a copy brings it back', async (_how, spoil) => {
    const device = await deviceAfter(3);
    spoil(device.path);
    const spoiled = readFileSync(device.path);
    await expect(device.launch()).rejects.toMatchObject(refusal('databaseDamaged'));
    expect(readFileSync(device.path).equals(spoiled)).toBe(true);

    const { copies, backups } = await device.recovery.choices();
    expect([copies.length, backups.length]).toEqual([2, 1]);
    await device.recovery.goBackTo(copies[1]!);
    expect(await device.customers()).toBe(2);
    expect(readFileSync(join(device.folder, 'set-aside/ledger-1.db')).equals(spoiled)).toBe(true);
  });

  it('is refused when it is newer, and a backup file or an empty ledger can take its place', async () => {
    const device = await deviceAfter(3);
    const app = await device.launch();
    await app.connection.execute('PRAGMA user_version = 99');
    device.nextDay();
    await app.copy();
    await app.close();
    await expect(device.launch()).rejects.toMatchObject(refusal('databaseNewer'));
    expect((await device.recovery.choices()).copies.map(({ number }) => number)).toEqual([3]);

    await device.recovery.restore({ bundle: await device.recovery.check(bytesSource(device.backup), {}) });
    expect(await device.customers()).toBe(3);
    await device.recovery.startEmpty();
    expect(await device.customers()).toBe(0);
  });

  it.each(['copy', 'backup'])("keeps today's PIN through a %s, while that can be read", async (way) => {
    const { launch, storage, recovery, backup, spoilIndex } = await deviceAfter(1);
    const app = await launch();
    await app.gate.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', pin: '5555' });
    await addReceipt({ ...app, ...storage }, 'later.jpg', new Uint8Array(9));
    await app.close();
    spoilIndex();
    const { copies, keepsPins } = await recovery.choices();
    expect(keepsPins).toBe(true);
    if (way === 'copy') await recovery.goBackTo(copies[0]!);
    else await recovery.restore({ bundle: await recovery.check(bytesSource(backup), {}) });
    const { repository } = await openLedger(storage);
    const gate = new Gate(repository, storage.devices);
    await expect(gate.signIn({ profileId: OWNER })).rejects.toMatchObject(refusal('invalidPin'));
    await gate.signIn({ profileId: OWNER, pin: '5555' });
    await repository.close();
    expect(await storage.devices.files.list(way === 'copy' ? 'receipts' : 'set-aside-receipts')).toEqual([
      'later.jpg',
    ]);
  });

  it('stays refused when a recovery stops half way', async () => {
    const device = await deviceAfter(1);
    rmSync(device.path);
    const bundle = await device.recovery.check(bytesSource(device.backup), {});
    await expect(device.recovery.restore({ bundle, signal: { aborted: true } })).rejects.toThrow();
    await expect(device.launch()).rejects.toMatchObject(refusal('databaseDamaged'));
    expect((await device.recovery.choices()).mayOpen).toBe(false);
  });

  it('is not replaced by a copy that is damaged too', async () => {
    const device = await deviceAfter(1);
    const [copy] = await listCopies(device.storage.devices.files);
    truncateSync(join(device.folder, databaseOf(copy!)), 8192);
    await expect(device.recovery.goBackTo(copy!)).rejects.toMatchObject(refusal('copyDamaged'));
    expect(await device.customers()).toBe(1);
  });

  it('is not called damaged while the device is full, as SQLite may then fail to read it', async () => {
    const device = await deviceAfter(1);
    truncateSync(device.path, 8192);
    device.storage.devices.files.freeBytes = async () => 0;
    await expect(device.launch()).rejects.toMatchObject(refusal('noSpace'));
  });

  it('is not called damaged when the fault lies elsewhere', async () => {
    const { storage } = await deviceAfter(1);
    const connection = await storage.databases.open(LEDGER);
    const execute = () => Promise.reject(new Error('disk full'));
    storage.databases.open = async () => ({ ...connection, execute });
    await expect(openLedger(storage)).rejects.toThrow('disk full');
  });
});

it('clears what a kill has left half made', async () => {
  const { storage } = await deviceAfter(2);
  const parts = [
    'snapshot/a',
    'unfinished/bundle.crswap',
    'picked/1',
    'incoming/a.jpg',
    'replaced/backup',
    'copy-0.db',
  ];
  for (const path of parts) await writeWhole(storage.devices.files, path, new Uint8Array(9));
  const { repository } = await openLedger(storage);
  await clearLeftovers(storage, repository);
  await repository.close();
  for (const path of parts) expect(await storage.devices.files.open(path), path).toBeUndefined();
  expect(await listCopies(storage.devices.files)).toHaveLength(2);
});

it('names damage that an export runs into', async () => {
  const device = await deviceAfter(1);
  device.spoilIndex();
  const app = await device.launch();
  await expect(app.gate.call(exportBackup, {})).rejects.toMatchObject(refusal('damageFound'));
  await app.close();
});
