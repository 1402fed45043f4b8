import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  freshInstall,
  OWNER,
  refusal,
  STAFF,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import { Gate } from '../gate';
import { overview } from '../insights/dashboard';
import { readSettings, saveSettings } from '../station/settings';
import { setUpStation, stationAndProfiles } from '../station/station';
import { recoverOwner, saveProfile } from './profiles';

let station: TestStation;
beforeEach(async () => void (station = await testStation()));

const setOwnerPin = (pin: string | null) =>
  station.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', pin });

describe('the offer of an owner PIN', () => {
  it('is saved with the new profile, or not at all', async () => {
    const helper = { name: 'Helper', role: 'staff' } as const;
    await expect(station.call(saveProfile, { ...helper, ownerPin: '12' })).rejects.toMatchObject(
      refusal('invalidPin'),
    );
    const { id, recoveryCode } = await station.call(saveProfile, {
      ...helper,
      pin: '2222',
      ownerPin: '1111',
    });
    await station.signIn(id, '2222');
    await expect(station.signIn(OWNER, '2222')).rejects.toMatchObject(refusal('wrongPin'));
    await station.signIn(OWNER, '1111');
    await station.call(recoverOwner, { profileId: OWNER, code: recoveryCode!, pin: '3333' });
  });
});

describe('a recovery code', () => {
  it('stops working when its profile is no longer an owner', async () => {
    const { id, recoveryCode } = await station.call(saveProfile, {
      name: 'Partner',
      role: 'owner',
      pin: '1111',
    });
    await station.call(saveProfile, { id, name: 'Partner', role: 'staff' });
    await expect(
      station.call(recoverOwner, { profileId: id, code: recoveryCode!, pin: '2222' }),
    ).rejects.toMatchObject(refusal('wrongRecoveryCode'));
  });
});

describe('first launch', () => {
  it('makes the station once, and signs its owner in', async () => {
    const app = await freshInstall();
    await expect(app.call(setUpStation, { name: '  ' })).rejects.toMatchObject(refusal('textRequired'));
    await expect(app.call(setUpStation, { name: 'A', pin: '12' })).rejects.toMatchObject(
      refusal('invalidPin'),
    );
    await app.call(setUpStation, { name: ' Agos  Station ' });
    expect(await app.call(stationAndProfiles, undefined)).toEqual({
      station: { name: 'Agos Station', sample: false },
      profiles: [{ id: 1, name: 'Owner', role: 'owner', active: true, hasPin: false }],
    });
    expect(app.gate.profileId).toBe(OWNER);
    await expect(app.call(setUpStation, { name: 'B' })).rejects.toMatchObject(refusal('alreadySetUp'));
  });
});

describe('a PIN', () => {
  it('is stored only as a salted hash', async () => {
    await setOwnerPin('1234');
    await station.call(saveProfile, { id: STAFF, name: 'Counter', role: 'staff', pin: '1234' });
    const [owner, staff] = [await station.get('profiles', OWNER), await station.get('profiles', STAFF)];
    expect(owner.pinHash).toMatch(/^[0-9a-f]{32}:[0-9a-f]{64}$/);
    expect(owner.pinHash).not.toBe(staff.pinHash);
  });

  it('is needed to sign in, until it is taken away', async () => {
    await setOwnerPin('1234');
    await station.signIn(STAFF);
    await expect(station.signIn(OWNER)).rejects.toMatchObject(refusal('invalidPin'));
    await expect(station.signIn(OWNER, '4321')).rejects.toMatchObject(refusal('wrongPin'));
    await expect(station.call(overview, undefined)).rejects.toMatchObject(refusal('notAllowed'));
    await station.signIn(OWNER, '1234');
    await setOwnerPin(null);
    await expect(station.signIn(OWNER)).resolves.toBeUndefined();
  });

  it('starts a growing delay after five wrong tries, which survives a restart', async () => {
    await setOwnerPin('1234');
    for (let tries = 0; tries < 5; tries++)
      await expect(station.signIn(OWNER, '0000')).rejects.toMatchObject(refusal('wrongPin'));
    const restarted = new Gate(station.repository, station.devices);
    const signIn = (pin: string) => restarted.signIn({ profileId: OWNER, pin });
    await expect(signIn('1234')).rejects.toMatchObject({ reason: 'pinDelay', details: { seconds: 30 } });
    station.setClock('2027-01-15T09:00:30');
    await expect(signIn('0000')).rejects.toMatchObject(refusal('wrongPin'));
    await expect(signIn('1234')).rejects.toMatchObject({ reason: 'pinDelay', details: { seconds: 60 } });
    station.setClock('2027-01-15T09:01:30');
    await signIn('1234');
    expect((await station.get('profiles', OWNER)).wrongPins).toBeUndefined();
  });

  it("can be reset once with the owner's recovery code, however it is typed", async () => {
    const { recoveryCode } = await setOwnerPin('1234');
    station.gate.signOut();
    const recover = (code: string) => station.call(recoverOwner, { profileId: OWNER, code, pin: '9999' });
    await expect(recover('AAAA-AAAA-AAAA')).rejects.toMatchObject(refusal('wrongRecoveryCode'));
    const renewed = await recover(` ${recoveryCode!.toLowerCase().replaceAll('-', ' ')} `);
    expect(station.gate.profileId).toBe(OWNER);
    expect(renewed.recoveryCode).toMatch(/^\w{4}-\w{4}-\w{4}$/);
    await expect(recover(recoveryCode!)).rejects.toMatchObject(refusal('wrongRecoveryCode'));
    await expect(station.signIn(OWNER, '9999')).resolves.toBeUndefined();
  });
});

describe('profiles', () => {
  it.each([{ role: 'staff' }, { role: 'owner', active: false }] as const)(
    'always include an active owner (%o)',
    async (change) => {
      await expect(station.call(saveProfile, { id: OWNER, name: 'Owner', ...change })).rejects.toMatchObject(
        refusal('lastOwner'),
      );
    },
  );

  it('keep a driver active while their run is not remitted', async () => {
    await station.plan([await station.order(await station.addCustomer(), 1)]);
    const retire = station.call(saveProfile, { id: DRIVER, name: 'Driver A', role: 'driver', active: false });
    await expect(retire).rejects.toMatchObject(refusal('driverHasRuns'));
  });

  it('cannot sign in once deactivated', async () => {
    await station.call(saveProfile, { id: STAFF, name: 'Counter', role: 'staff', active: false });
    await expect(station.signIn(STAFF)).rejects.toMatchObject(refusal('notAllowed'));
  });
});

describe('settings', () => {
  it('change one at a time, and refuse a category that is already there', async () => {
    await station.call(saveSettings, { defaultReorderLevel: 250 });
    await station.call(saveSettings, { expenseCategories: ['Fuel', ' Permits '] });
    await expect(station.call(saveSettings, { expenseCategories: ['Fuel', 'fuel'] })).rejects.toMatchObject(
      refusal('nameTaken'),
    );
    expect(await station.call(readSettings, undefined)).toEqual({
      name: 'Test Station',
      expenseCategories: ['Fuel', 'Permits'],
      defaultReorderLevel: 250,
    });
  });
});
