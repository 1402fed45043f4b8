import { describe, expect, it } from 'vitest';

import {
  DRIVER,
  freshInstall,
  key,
  OWNER,
  refusal,
  testStation,
  withStops,
  type TestStation,
} from '../../../test/support/station';
import { fingerprint } from '../../../test/support/watchedConnection';
import { addDays } from '../../domain/days';
import { refuse } from '../../domain/refusal';
import { isDoubtful } from '../../domain/station/clock';
import { COLLECTIONS } from '../../domain/records';
import { saveExpense } from '../expenses/expenses';
import { saveMaintenanceItem, saveService } from '../maintenance/maintenance';
import { recoverOwner, saveProfile } from '../people/profiles';
import { deliverStop } from '../runs/driving';
import { confirmPlan } from '../runs/planning';
import { confirmRemittance } from '../runs/remitting';
import { checkMyData } from './checkData';
import { openSample } from './sample';
import { moveToRightDay, previewDateMove } from './wrongDates';

const TODAY = '2027-01-15';

async function planFor(station: TestStation, date: string) {
  const { id } = await station.order(await station.addCustomer(), 2);
  const run = await station.call(
    confirmPlan,
    withStops({ key: key(), driverId: DRIVER, date, orderIds: [id] }),
  );
  return { runId: run.id, orderId: id };
}

/** A day's work while the clock shows `day`, after which the clock is right. 00:30 is the day before in UTC. */
async function workedOn(day: string) {
  const station = await testStation();
  const { call } = station;
  const start = { day: '2026-12-01' };
  const item = await call(saveMaintenanceItem, { name: 'Filter', kind: 'filter', intervalDays: 30, start });
  const service = { itemId: item.id, costCentavos: 35000, asExpense: true };
  await call(saveService, { ...service, key: key(), date: '2027-01-02' });
  station.setClock(`${day}T00:30`);
  await station.sell(3);
  station.setClock(`${day}T23:00`);
  const stop = await planFor(station, day);
  await call(deliverStop, stop);
  await call(confirmRemittance, { runId: stop.runId, cashCentavos: 5000, spentCentavos: 0 });
  await call(saveExpense, { key: key(), date: day, category: 'Fuel', amountCentavos: 20000 });
  await call(saveService, { ...service, key: key(), date: day });
  await station.addCustomer('Late');
  station.setClock(`${TODAY}T23:30`);
  return station;
}

/** Every row, without the random ids and keys. */
async function rowsOf({ connection }: TestStation) {
  const tables = COLLECTIONS.filter((name) => name !== 'stations');
  const rows = await Promise.all(tables.map((name) => connection.query<object>(`SELECT * FROM ${name}`)));
  return rows.map((table) => table.map((row) => ({ ...row, key: null })));
}

describe('the doubt about the date', () => {
  it.each([
    [TODAY, undefined, false],
    [TODAY, TODAY, false],
    ['2027-01-29', TODAY, false],
    ['2027-01-30', TODAY, true],
    ['2027-01-14', TODAY, true],
  ])('on %s, after %s, is %s', (today, latest, expected) => expect(isDoubtful(today, latest)).toBe(expected));

  it('stops a save, but no read, sign-in or PIN recovery', async () => {
    const station = await testStation();
    const owner = { id: OWNER, name: 'Owner', role: 'owner', pin: '1111' } as const;
    const { recoveryCode } = await station.call(saveProfile, owner);
    station.gate.beforeSaving(async () => refuse('dateNotConfirmed'));
    await expect(station.sell(1)).rejects.toMatchObject(refusal('dateNotConfirmed'));
    await station.call(recoverOwner, { profileId: OWNER, code: recoveryCode!, pin: '2222' });
    await station.signIn(OWNER, '2222');
    expect(await station.caps()).toBe(1000);
  });
});

describe('records under a wrong date', () => {
  it.each(['2000-01-01', '1970-01-02', '2028-01-15', '2027-01-16'])(
    'of %s are found, and once moved are just as if the clock had been right',
    async (wrongDay) => {
      const station = await workedOn(wrongDay);
      const move = { wrongDay, rightDay: TODAY };
      const preview = await station.call(previewDateMove, move);
      expect(preview.orders).toBe(2);
      expect((await station.call(checkMyData, undefined)).wrongDays).toEqual([
        { day: wrongDay, records: preview.records },
      ]);

      await station.call(moveToRightDay, move);
      expect(await rowsOf(station)).toEqual(await rowsOf(await workedOn(TODAY)));
      expect(await station.call(checkMyData, undefined)).toMatchObject({ failed: [], wrongDays: [] });
      await expect(station.call(moveToRightDay, move)).rejects.toMatchObject(refusal('nothingOnDay'));
    },
  );

  it('leave a run that was rightly planned for tomorrow', async () => {
    const station = await testStation();
    const { runId } = await planFor(station, '2027-01-16');
    expect((await station.call(checkMyData, undefined)).wrongDays).toEqual([]);
    station.setClock('2027-01-16T15:00');
    const sale = await station.sell(1);
    station.setClock(`${TODAY}T10:00`);
    await station.call(moveToRightDay, { wrongDay: '2027-01-16', rightDay: TODAY });
    expect((await station.get('runs', runId)).date).toBe('2027-01-16');
    // 15:00 has not come yet.
    expect(await station.get('orders', sale.id)).toMatchObject({
      day: TODAY,
      createdAt: station.devices.now().toISOString(),
    });
  });

  it.each(['2000-01-01', '2028-01-15'])(
    'take along a run planned on %s for the next day',
    async (wrongDay) => {
      const station = await testStation();
      station.setClock(`${wrongDay}T09:00`);
      const { runId } = await planFor(station, addDays(wrongDay, 1));
      station.setClock(`${TODAY}T10:00`);
      await station.call(moveToRightDay, { wrongDay, rightDay: TODAY });
      expect((await station.get('runs', runId)).date).toBe('2027-01-16');
    },
  );

  it.each([
    ['2000-01-01', '2027-01-16', 'futureDay'],
    ['2000-01-01', '2000-01-02', 'dayTooOld'],
    [TODAY, TODAY, 'sameDay'],
    ['2027-02-30', TODAY, 'invalidDay'],
  ])('are not moved from %s to %s', async (wrongDay, rightDay, reason) => {
    const { call, connection } = await workedOn('2000-01-01');
    const before = await fingerprint(connection);
    await expect(call(moveToRightDay, { wrongDay, rightDay })).rejects.toMatchObject(refusal(reason));
    expect(await fingerprint(connection)).toBe(before);
  });

  it('are not found in the sample', async () => {
    const { call } = await freshInstall();
    await call(openSample, undefined);
    expect((await call(checkMyData, undefined)).wrongDays).toEqual([]);
  });
});
