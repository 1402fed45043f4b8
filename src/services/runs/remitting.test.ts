import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  GALLON,
  key,
  OTHER_DRIVER,
  OWNER,
  refusal,
  testStation,
  withStops,
  type TestStation,
} from '../../../test/support/station';
import { PAGE_SIZE } from '../paging';
import { saveProfile } from '../people/profiles';
import { driverRuns, driverTotals } from './driverRecord';
import { addRoadStop, deliverRest, deliverStop, failStop, removeRoadStop, undoStop } from './driving';
import { addStops, confirmPlan, dropStop, editRun, waitingOrders } from './planning';
import { confirmRemittance, enterRemittance } from './remitting';
import { openRuns, runDetail } from './sheets';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer();
});

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

/** A run of one stop, delivered and paid in cash at ₱25 a refill. */
async function doneRun(qty: number, driverId: number = DRIVER, date = '2027-01-15') {
  const orderIds = [(await station.order(customerId, qty)).id];
  const { id: runId } = await station.call(confirmPlan, withStops({ key: key(), driverId, date, orderIds }));
  await station.call(deliverRest, { runId });
  return runId;
}
const handing = (runId: number, cashCentavos: number, spentCentavos = 0) => ({
  runId,
  cashCentavos,
  spentCentavos,
});
const confirm = (...entry: Parameters<typeof handing>) => station.call(confirmRemittance, handing(...entry));
const sheet = (runId: number) => station.call(runDetail, runId);
const openIds = async () => (await station.call(openRuns, undefined)).map(({ run }) => run.id);

describe('remitting', () => {
  it('only marks money that was counted at the stop', async () => {
    const runId = await doneRun(3);
    expect(await station.figures()).toMatchObject({
      netProfit: 7500,
      cashToday: 7500,
      cashWithDrivers: 7500,
    });
    const { id } = await confirm(runId, 7500);
    expect(await station.figures()).toMatchObject({ netProfit: 7500, cashToday: 7500, cashWithDrivers: 0 });
    expect(await station.connection.query('SELECT amountCentavos, remittanceId FROM payments')).toEqual([
      { amountCentavos: 7500, remittanceId: id },
    ]);
  });

  it.each([
    [48000, -2000],
    [52000, 2000],
  ])('puts the difference on the driver alone when %i is handed over', async (received, diffCentavos) => {
    const runId = await doneRun(20);
    expect(await confirm(runId, received)).toMatchObject({
      expectedCentavos: 50000,
      receivedCentavos: received,
      diffCentavos,
    });
    expect(await station.figures()).toMatchObject({ netProfit: 50000, receivables: 0 });
    expect((await station.customer(customerId)).balanceCentavos).toBe(0);
  });

  it('counts money spent on the road as received, and as one expense', async () => {
    const runId = await doneRun(20);
    await station.call(enterRemittance, handing(runId, 40000, 10000));
    expect(await confirm(runId, 40000, 10000)).toMatchObject({ receivedCentavos: 50000, diffCentavos: 0 });
    expect(await station.connection.query('SELECT category, amountCentavos FROM expenses')).toEqual([
      { category: 'Fuel', amountCentavos: 10000 },
    ]);
    expect(await station.figures()).toMatchObject({ netProfit: 40000 });
  });

  it('takes a run that collected nothing', async () => {
    const order = await station.order(customerId, 1);
    const runId = await station.plan([order]);
    await station.call(failStop, { runId, orderId: order.id, reason: 'Closed' });
    expect(await confirm(runId, 0)).toMatchObject({ expectedCentavos: 0, diffCentavos: 0 });
    expect((await sheet(runId)).run.status).toBe('remitted');
  });

  it('remits each of a day’s runs alone, and keeps the others open past midnight', async () => {
    const [morning, afternoon] = [await doneRun(2), await doneRun(4)];
    expect(await confirm(morning, 5000)).toMatchObject({ expectedCentavos: 5000 });
    station.setClock('2027-01-16T00:30');
    expect(await openIds()).toEqual([afternoon]);
    expect(await confirm(afternoon, 10000)).toMatchObject({ expectedCentavos: 10000 });
    expect(await openIds()).toEqual([]);
  });

  it('keeps an order on one run at most', async () => {
    const order = await station.order(customerId, 1);
    await station.plan([order]);
    await expect(station.plan([order], OTHER_DRIVER)).rejects.toMatchObject(refusal('orderNotWaiting'));
  });

  it('waits for every stop to be marked', async () => {
    const runId = await station.plan([await station.order(customerId, 1)]);
    await expect(confirm(runId, 0)).rejects.toMatchObject(refusal('runNotDone'));
  });

  it.each([NaN, -500, 12.5, 100_000_001])('saves nothing for an amount of %d centavos', async (amount) => {
    const runId = await doneRun(1);
    await expect(confirm(runId, amount)).rejects.toMatchObject(refusal('invalidAmount'));
    await expect(confirm(runId, 0, amount)).rejects.toMatchObject(refusal('invalidAmount'));
    expect((await sheet(runId)).run.status).toBe('done');
  });

  it('shows the full containers that did not come back', async () => {
    const [taken, refused] = [await station.order(customerId, 3), await station.order(customerId, 4)];
    const runId = await station.plan([taken, refused]);
    await station.call(failStop, { runId, orderId: refused.id, reason: 'Closed' });
    await station.call(deliverRest, { runId });
    await station.call(confirmRemittance, { ...handing(runId, 7500), broughtBack: { gallon: 3, slim: 0 } });
    expect((await sheet(runId)).containers.missing).toEqual({ gallon: 1, slim: 0 });
  });

  it('locks the run against every change, and against a second remittance', async () => {
    const runId = await doneRun(2);
    const stop = { runId, orderId: (await sheet(runId)).stops[0]!.orderId };
    const waiting = await station.order(customerId, 1);
    await confirm(runId, 4000, 1000);
    const changes = [
      () => confirm(runId, 4000, 1000),
      () => station.call(enterRemittance, handing(runId, 1)),
      () => station.call(undoStop, stop),
      () => station.call(deliverStop, stop),
      () => station.call(failStop, { ...stop, reason: 'Closed' }),
      () => station.call(dropStop, stop),
      () => station.call(addStops, { runId, orderIds: [waiting.id] }),
      () => station.call(addRoadStop, { key: key(), runId, customerId, items: [] }),
      () => station.call(editRun, { runId, driverId: OTHER_DRIVER }),
    ];
    const before = await sheet(runId);
    for (const change of changes) await expect(change()).rejects.toMatchObject(refusal('runRemitted'));
    expect(await sheet(runId)).toEqual(before);
    expect(await station.figures()).toMatchObject({ netProfit: 4000 });
  });
});

describe('who remits', () => {
  it('keeps what the driver entered waiting until the owner confirms by PIN', async () => {
    const runId = await doneRun(20);
    await station.call(saveProfile, { id: OWNER, name: 'Owner', role: 'owner', pin: '2580' });
    await station.signIn(DRIVER);
    const entry = { ...handing(runId, 48000), note: 'Gave the wrong change' };
    await station.call(enterRemittance, entry);
    await expect(station.call(confirmRemittance, entry)).rejects.toMatchObject(refusal('notAllowed'));
    const asOwner = (pin: string) => station.gate.call(confirmRemittance, entry, { profileId: OWNER, pin });
    await expect(asOwner('0000')).rejects.toMatchObject(refusal('wrongPin'));
    expect((await sheet(runId)).run).toMatchObject({ status: 'done', handIn: { cashCentavos: 48000 } });

    expect(await asOwner('2580')).toMatchObject({
      confirmedBy: OWNER,
      diffCentavos: -2000,
      note: entry.note,
    });
    expect(station.gate.profileId).toBe(DRIVER);
  });

  it('refuses another driver', async () => {
    const entry = handing(await doneRun(1), 2500);
    await station.signIn(OTHER_DRIVER);
    await expect(station.call(enterRemittance, entry)).rejects.toMatchObject(refusal('notAllowed'));
    await expect(station.call(confirmRemittance, entry)).rejects.toMatchObject(refusal('notAllowed'));
  });
});

describe('a driver’s record', () => {
  it('adds up the started runs in the range, with shortages and overages apart', async () => {
    await confirm(await doneRun(20, DRIVER, '2027-01-01'), 48000);
    await confirm(await doneRun(4), 10500);
    await confirm(await doneRun(7, DRIVER, '2026-12-31'), 0);
    await confirm(await doneRun(1, OTHER_DRIVER), 2500);
    await doneRun(2);
    await station.plan([await station.order(customerId, 9)]);
    const totals = await station.call(driverTotals, JANUARY);
    expect(totals.map(({ driverId }) => driverId)).toEqual([DRIVER, OTHER_DRIVER]);
    expect(totals[0]).toEqual({
      driverId: DRIVER,
      runs: 3,
      unremitted: 1,
      deliveredStops: 3,
      failedStops: 0,
      delivered: { gallon: 26, slim: 0 },
      expectedCentavos: 60000,
      shortCentavos: -2000,
      overCentavos: 500,
      flagged: false,
    });
    const { items } = await station.call(driverRuns, { ...JANUARY, driverId: DRIVER });
    expect(items.map(({ remittance }) => remittance?.diffCentavos)).toEqual([undefined, 500, -2000]);
  });

  it('pages through runs of the same day without losing or repeating one', async () => {
    const runIds = [await doneRun(1, DRIVER, '2027-01-14')];
    for (let made = 0; made <= PAGE_SIZE; made++) runIds.unshift(await doneRun(1));
    const first = await station.call(driverRuns, { ...JANUARY, driverId: DRIVER });
    const second = await station.call(driverRuns, { ...JANUARY, driverId: DRIVER, after: first.next });
    expect([...first.items, ...second.items].map(({ run }) => run.id)).toEqual(runIds);
  });

  it('is closed to another driver', async () => {
    await station.signIn(OTHER_DRIVER);
    await expect(station.call(driverRuns, { ...JANUARY, driverId: DRIVER })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});

describe('a stop added by mistake', () => {
  it('is taken back with its order, which a planned stop cannot be', async () => {
    const planned = await station.order(customerId, 1);
    const runId = await station.plan([planned]);
    await station.signIn(DRIVER);
    const items = [{ productId: GALLON, qty: 2 }];
    const added = await station.call(addRoadStop, { key: key(), runId, customerId, items });
    await station.call(removeRoadStop, { runId, orderId: added.id });
    await expect(station.call(removeRoadStop, { runId, orderId: planned.id })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
    await station.signIn(OWNER);
    expect((await sheet(runId)).progress.total).toBe(1);
    expect(await station.call(waitingOrders, undefined)).toEqual([]);
    expect(await station.figures()).toMatchObject({ salesToday: 2500 });
  });
});
