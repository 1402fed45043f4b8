import { describe, expect, it } from 'vitest';

import { contents, exported, restore, unpack } from '../../../test/support/bundles';
import { busyStation } from '../../../test/support/busyStation';
import {
  freshInstall,
  OWNER,
  refusal,
  STAFF,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import { plainRecoveryCode } from '../../domain/people/pins';
import { saveCustomer } from '../customers/customers';
import { readWhole } from '../files';
import { matches } from '../people/identity';
import { saveProfile } from '../people/profiles';
import { leaveSample, openSample } from '../station/sample';
import { setUpStation } from '../station/station';
import { listStoredBackups } from './storedBackups';
import { backupsOnDevice, backupStatus } from './status';

const setOwnerPin = (app: TestStation, pin: string) =>
  app.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', pin });

async function stationWithPin(pin?: string) {
  const app = await testStation();
  if (pin) await setOwnerPin(app, pin);
  return app;
}

describe('a restore over a station', () => {
  it.each([
    ['its own older backup', (own: Uint8Array) => own],
    ["another station's", async () => exported((await stationWithPin('1111')).gate)],
    ['one with no PIN', async () => exported((await stationWithPin()).gate)],
  ])("keeps the owner's PIN and recovery code through %s", async (_what, choose) => {
    const app = await stationWithPin('1111');
    const file = await choose(await exported(app.gate));
    const { recoveryCode } = await setOwnerPin(app, '5555');
    await app.sell(1);
    await restore(app.gate, file);
    await expect(app.signIn(OWNER, '1111')).rejects.toMatchObject(refusal('wrongPin'));
    await app.signIn(OWNER, '5555');
    const { recoveryHash } = await app.get('profiles', OWNER);
    expect(await matches(app.devices, plainRecoveryCode(recoveryCode!), recoveryHash)).toBe(true);
  });

  it('gives no PIN to an owner who has none', async () => {
    const app = await stationWithPin();
    await restore(app.gate, await exported((await stationWithPin('1111')).gate));
    await app.signIn(OWNER);
  });

  it("keeps the others' PINs in the same station only", async () => {
    const staffPin = (app: TestStation, pin: string) =>
      app.call(saveProfile, { id: STAFF, name: 'Counter', role: 'staff', pin });
    const [app, other] = [await testStation(), await testStation()];
    await staffPin(other, '3333');
    await staffPin(app, '1111');
    const own = await exported(app.gate);
    await staffPin(app, '2222');
    await restore(app.gate, own);
    await app.signIn(STAFF, '2222');
    await app.signIn(OWNER);
    await restore(app.gate, await exported(other.gate));
    await app.signIn(STAFF, '3333');
  });

  it('keeps an owner who came after the backup, and does not bring back one who has left', async () => {
    const app = await testStation();
    const file = await exported(app.gate);
    await app.call(saveProfile, { name: 'Buyer', role: 'owner', pin: '7777' });
    const buyer = 5;
    await app.signIn(buyer, '7777');
    await app.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', active: false });
    await restore(app.gate, file);
    expect(app.gate.profileId).toBe(buyer);
    await expect(app.signIn(OWNER)).rejects.toMatchObject(refusal('notAllowed'));
    await app.signIn(buyer, '7777');
  });

  it('lets in no second owner who has no PIN in the file', async () => {
    const [app, other] = [await stationWithPin('5555'), await testStation()];
    await other.call(saveProfile, { name: 'Partner', role: 'owner' });
    await restore(app.gate, await exported(other.gate));
    await expect(app.signIn(5)).rejects.toMatchObject(refusal('invalidPin'));
    await app.signIn(5, '5555');
  });

  it('sets aside, whole, a ledger that fails the check of its own backup', async () => {
    const app = await busyStation();
    const file = await exported((await testStation()).gate);
    await app.connection.execute("UPDATE runs SET date = 'someday'");
    await expect(exported(app.gate)).rejects.toMatchObject(refusal('backupUnverified'));
    expect((await restore(app.gate, file)).replaced).toBe('setAside');
    const { setAside, beforeRestore } = await app.call(backupsOnDevice, undefined);
    const { data, images } = await unpack((await readWhole(app.devices.files, setAside[0]!.path))!);
    expect([data.orders!.length, data.runs![0]!.date, Object.keys(images).length]).toEqual([7, 'someday', 2]);
    expect(beforeRestore).toEqual([]);
  });

  it('is refused when the storage spoils the backup of what is there', async () => {
    const app = await busyStation();
    const file = await exported((await testStation()).gate);
    const before = await contents(app);
    const { create } = app.devices.files;
    app.devices.files.create = async (path) => {
      const sink = await create(path);
      return { ...sink, write: (bytes) => sink.write(bytes.map((byte, at) => (at === 900 ? ~byte : byte))) };
    };
    await expect(restore(app.gate, file)).rejects.toMatchObject(refusal('backupUnverified'));
    expect(await contents(app)).toEqual(before);
  });
});

describe('the backups made before a restore', () => {
  const ordersKept = async (app: TestStation) =>
    (await app.call(backupsOnDevice, undefined)).beforeRestore.map(({ orders }) => orders);

  it('keep the original through any number of restores with nothing entered between', async () => {
    const app = await stationWithPin('1111');
    const file = await exported(app.gate);
    await app.sell(1);
    for (let tries = 0; tries < 6; tries++) {
      await restore(app.gate, file);
      await app.signIn(OWNER, '1111');
      await exported(app.gate);
    }
    expect(await ordersKept(app)).toEqual([0, 0, 1]);
  });

  it('count an edit as work', async () => {
    const app = await busyStation();
    const file = await exported(app.gate);
    await restore(app.gate, file);
    await app.call(saveCustomer, { id: app.ben, name: 'Benjamin' });
    const edited = await contents(app);
    for (let tries = 0; tries < 4; tries++) await restore(app.gate, file);
    const { beforeRestore } = await app.call(backupsOnDevice, undefined);
    await restore(app.gate, (await readWhole(app.devices.files, beforeRestore[1]!.path))!);
    expect(await contents(app)).toEqual(edited);
  });

  it("keep a station's fullest, however many small changes follow", async () => {
    const app = await testStation();
    const file = await exported(app.gate);
    for (const sales of [5, 1, 1, 1, 1]) {
      for (let sale = 0; sale < sales; sale++) await app.sell(1);
      await restore(app.gate, file);
    }
    expect(await ordersKept(app)).toEqual([1, 1, 1, 5]);
  });
});

describe('the last backup file', () => {
  it('is not offered to the station that has replaced its own', async () => {
    const app = await testStation();
    await exported(app.gate);
    expect((await app.call(backupsOnDevice, undefined)).exported).toMatchObject([
      { stationName: 'Test Station' },
    ]);
    await restore(app.gate, await exported((await testStation()).gate));
    expect((await app.call(backupsOnDevice, undefined)).exported).toEqual([]);
  });

  it("of the sample is not offered after it, and takes no real one's place", async () => {
    const app = await freshInstall();
    const real = await testStation();
    app.devices.files = real.devices.files;
    await exported(real.gate);
    await app.call(openSample, undefined);
    await exported(app.gate);
    await app.call(leaveSample, undefined);
    await app.call(setUpStation, { name: 'Mine' });
    expect((await app.call(backupsOnDevice, undefined)).exported).toEqual([]);
    expect((await listStoredBackups(app.devices.files)).exported).toHaveLength(2);
  });

  it('counts as none when it is dated in the future', async () => {
    const app = await testStation();
    const file = await exported(app.gate);
    app.setClock('2028-01-15T09:00');
    await exported(app.gate);
    app.setClock('2027-01-25T09:00');
    expect(await app.call(backupStatus, undefined)).toMatchObject({ lastBackupAt: undefined, overdue: true });
    await restore(app.gate, file);
    expect((await app.call(backupStatus, undefined)).days).toBe(10);
  });
});
