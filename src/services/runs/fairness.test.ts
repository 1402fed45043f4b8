import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  GALLON,
  key,
  OWNER,
  refusal,
  STAFF,
  testStation,
  withStops,
  type TestStation,
} from '../../../test/support/station';
import { cashHandedOver } from '../../domain/runs/remittance';
import { overview } from '../insights/dashboard';
import { drawerNow } from '../money/drawer/closing';
import { voidSum } from '../money/payments';
import { cancelOrder, editOrder } from '../orders/orders';
import {
  addRoadStop,
  deliverRest,
  deliverStop,
  endRunEarly,
  failStop,
  leaveStation,
  stayAtStation,
  undoStop,
} from './driving';
import { addStops, confirmPlan, deleteRun, dropStop, waitingOrders } from './planning';
import { confirmRemittance, enterRemittance } from './remitting';
import { roadStopDraft, runDetail } from './sheets';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer('Ana');
});

const gallons = (gallon: number) => ({ gallon, slim: 0 });
const refills = (qty: number) => [{ productId: GALLON, qty }];
const sheet = (runId: number) => station.call(runDetail, runId);
const handing = (runId: number, cashCentavos: number, spentCentavos = 0) => ({
  runId,
  cashCentavos,
  spentCentavos,
});

async function runOf(...quantities: number[]) {
  const orders = [];
  for (const qty of quantities) orders.push(await station.order(customerId, qty));
  const runId = await station.plan(orders);
  return { runId, at: (index: number) => ({ runId, orderId: orders[index]!.id }) };
}

/** Loaded, added, delivered, passed on and on board. */
async function load(runId: number) {
  const { loaded, added, delivered, passedOn, onBoard } = (await sheet(runId)).containers;
  return [loaded, added, delivered, passedOn, onBoard].map(({ gallon }) => gallon);
}

describe('a run’s load', () => {
  it('is not loaded twice for a stop that is taken off and put back', async () => {
    const { runId, at } = await runOf(4, 2, 3);
    await station.call(deliverStop, at(0));
    await station.call(dropStop, at(2));
    await station.call(addStops, { runId, orderIds: [at(2).orderId] });
    expect(await load(runId)).toEqual([9, 0, 4, 0, 5]);
  });

  it('asks before more is delivered than is on board, and forgets that when it is corrected or undone', async () => {
    const { runId, at } = await runOf(4);
    const thirty = { ...at(0), items: refills(30), tendered: { cashCentavos: 0, ewalletCentavos: 0 } };
    await station.call(leaveStation, runId);
    await expect(station.call(deliverStop, thirty)).rejects.toMatchObject(refusal('moreThanOnBoard'));
    await station.call(deliverStop, { ...thirty, beyondLoad: true });
    expect(await load(runId)).toEqual([4, 26, 30, 0, 0]);
    await station.call(editOrder, { orderId: at(0).orderId, items: refills(3) });
    expect(await load(runId)).toEqual([4, 0, 3, 0, 1]);
    await station.call(undoStop, at(0));
    expect(await load(runId)).toEqual([4, 0, 0, 0, 4]);
  });

  it('is fixed by leaving, which keeps the run planned and can be taken back', async () => {
    const { runId, at } = await runOf(4, 2);
    await station.call(leaveStation, runId);
    station.setClock('2027-01-15T10:00');
    await station.call(leaveStation, runId);
    await station.call(dropStop, at(1));
    expect((await sheet(runId)).run).toMatchObject({ status: 'planned', leftAt: '2027-01-15T01:00:00.000Z' });
    expect(await load(runId)).toEqual([6, 0, 0, 0, 6]);
    await station.call(stayAtStation, runId);
    expect(await load(runId)).toEqual([4, 0, 0, 0, 4]);
  });
});

it.each([
  ['2027-01-16', '2027-01-15'],
  ['2027-01-14', '2027-01-14'],
])('gives a run planned for %s, and driven on the 15th, the date %s', async (date, driven) => {
  const orderIds = [(await station.order(customerId, 1)).id];
  const { id: runId } = await station.call(
    confirmPlan,
    withStops({ key: key(), driverId: DRIVER, date, orderIds }),
  );
  await station.call(deliverRest, { runId });
  expect((await sheet(runId)).run.date).toBe(driven);
});

it('logs the undoing of an even swap, which changes no count', async () => {
  const customerId = await station.addCustomer('Even', { openingContainers: { gallon: 4, slim: 0 } });
  const order = await station.order(customerId, 4);
  const stop = { runId: await station.plan([order]), orderId: order.id };
  await station.call(deliverStop, stop);
  await station.call(undoStop, stop);
  expect(await station.connection.query('SELECT reason, change FROM containerMoves WHERE runId')).toEqual([
    { reason: 'stop', change: 0 },
    { reason: 'reversal', change: 0 },
  ]);
});

describe('a hand-in', () => {
  const drawer = async () =>
    (
      await station.connection.query<{ centavos: number }>(
        "SELECT centavos FROM drawerMoves WHERE kind = 'runCash'",
      )
    ).map(({ centavos }) => centavos);

  it('goes out of date with its counts when a stop is undone, and the stop is listed', async () => {
    const { runId, at } = await runOf(3, 1);
    await station.call(deliverRest, { runId });
    await station.call(enterRemittance, {
      ...handing(runId, 10000),
      broughtBack: gallons(0),
      emptiesBack: gallons(0),
    });
    await station.call(undoStop, at(1));
    await station.call(failStop, { ...at(1), reason: 'Closed' });
    const { run, undone, containers } = await sheet(runId);
    expect([run.handIn, run.broughtBack, run.emptiesBack, containers.missing]).toEqual(
      Array(4).fill(undefined),
    );
    expect(run.outdatedHandIn).toMatchObject({ cashCentavos: 10000 });
    expect(undone).toMatchObject([{ name: 'Ana', outcome: 'delivered', cashCentavos: 2500 }]);
  });

  it('goes out of date when money taken at a stop is voided', async () => {
    const { runId } = await runOf(3);
    await station.call(deliverRest, { runId });
    await station.call(enterRemittance, handing(runId, 7500));
    await station.call(voidSum, { sumId: 1, reason: 'Not paid' });
    expect((await sheet(runId)).run.handIn).toBeUndefined();
  });

  it('moves the drawer by the difference alone, and not on the driver’s word', async () => {
    const { runId, at } = await runOf(4);
    await station.call(deliverRest, { runId });
    await station.signIn(DRIVER);
    await station.call(enterRemittance, handing(runId, 10000));
    expect(await drawer()).toEqual([]);
    await station.signIn(STAFF);
    await station.call(enterRemittance, handing(runId, 8000));
    await station.call(undoStop, at(0));
    await station.call(deliverStop, at(0));
    await station.signIn(OWNER);
    await station.call(confirmRemittance, handing(runId, 10000));
    expect(await drawer()).toEqual([8000, 2000]);
  });

  it('leaves the drawer again if its run is deleted', async () => {
    const { runId, at } = await runOf(4);
    await station.call(deliverRest, { runId });
    await station.call(enterRemittance, handing(runId, 10000));
    await station.call(undoStop, at(0));
    await station.signIn(STAFF);
    await expect(station.call(deleteRun, runId)).rejects.toMatchObject({ reason: 'ownerNeeded' });
    await station.signIn(OWNER);
    await station.call(deleteRun, runId);
    expect(await drawer()).toEqual([10000, -10000]);
  });

  it('is no longer with the driver once it is received, nor is what was spent', async () => {
    const { runId } = await runOf(4);
    await station.call(deliverRest, { runId });
    const withDrivers = async () => [
      (await station.call(overview, undefined)).cashWithDrivers.centavos,
      (await station.call(drawerNow, undefined)).withDrivers.length,
    ];
    expect(await withDrivers()).toEqual([10000, 1]);
    await station.call(enterRemittance, { ...handing(runId, 7000), spentCentavos: 3000 });
    expect(await withDrivers()).toEqual([0, 0]);
  });

  it.each([
    ['nothing collected', { cashCentavos: 0, ewalletCentavos: 0 }, 50000, 0, 50000],
    ['₱75 collected', { cashCentavos: 7500, ewalletCentavos: 0 }, 50000, 7500, 42500],
    [
      'change given for e-wallet',
      { cashCentavos: 0, ewalletCentavos: 10000, extra: 'giveBack' as const },
      0,
      -2500,
      2500,
    ],
  ])(
    'owes the driver their own money, and is not over: %s',
    async (_, tendered, spent, expectedCentavos, owed) => {
      const { runId, at } = await runOf(3);
      await station.call(deliverStop, { ...at(0), tendered });
      const remittance = await station.call(confirmRemittance, handing(runId, 0, spent));
      expect(remittance).toMatchObject({ expectedCentavos, diffCentavos: 0, owedToDriverCentavos: owed });
      expect(cashHandedOver(remittance)).toBe(0);
      expect(await station.connection.query('SELECT total(amountCentavos) AS spent FROM expenses')).toEqual([
        { spent },
      ]);
    },
  );
});

describe('a stop that nobody ordered', () => {
  it('is shown with its price and the old debt without being saved', async () => {
    const debtor = await station.addCustomer('Ben', { openingCentavos: 10000 });
    const { runId } = await runOf(2);
    const before = await station.figures();
    expect(await station.call(roadStopDraft, { runId, customerId: debtor, items: refills(2) })).toMatchObject(
      {
        toCollectCentavos: 5000,
        oldBalanceCentavos: 10000,
      },
    );
    expect(await station.figures()).toEqual(before);
  });

  it('leaves no order, debt or failed stop when it is undone and the run is ended', async () => {
    const { runId, at } = await runOf(2);
    await station.signIn(DRIVER);
    for (const items of [refills(1), []]) {
      const { id } = await station.call(addRoadStop, { key: key(), runId, customerId, items, door: {} });
      await station.call(undoStop, { runId, orderId: id });
    }
    await station.call(endRunEarly, { runId, reason: 'Rain' });
    await station.signIn(OWNER);
    expect((await sheet(runId)).progress).toMatchObject({ total: 1, failed: 1 });
    expect(await station.call(waitingOrders, undefined)).toMatchObject([{ order: { id: at(0).orderId } }]);
    expect(await station.figures()).toMatchObject({ salesToday: 5000, receivables: 5000 });
  });
});

it('puts a delivered order that is cancelled back on board, owing nothing', async () => {
  const { runId, at } = await runOf(3);
  await station.call(deliverStop, { ...at(0), tendered: { cashCentavos: 0, ewalletCentavos: 0 } });
  await station.call(cancelOrder, at(0).orderId);
  expect((await sheet(runId)).stops).toMatchObject([{ order: { status: 'cancelled' }, owedCentavos: 0 }]);
  expect(await load(runId)).toEqual([3, 0, 0, 0, 3]);
});
