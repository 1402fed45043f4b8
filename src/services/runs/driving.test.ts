import { beforeEach, describe, expect, it } from 'vitest';

import {
  GALLON,
  key,
  OTHER_DRIVER,
  refusal,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import { extraEmpties } from '../../domain/containers/containers';
import { addRoadStop, deliverRest, deliverStop, endRunEarly, failStop, undoStop } from './driving';
import { waitingOrders } from './planning';
import { runDetail } from './sheets';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer();
});

async function oneStop(qty: number, paidAhead = 0) {
  const order = await station.order(customerId, qty, paidAhead);
  return { runId: await station.plan([order]), orderId: order.id };
}
const cash = (cashCentavos: number, ewalletCentavos = 0) => ({ cashCentavos, ewalletCentavos });
const gallons = (gallon: number) => ({ gallon, slim: 0 });
const take = (qty: number) => [{ productId: GALLON, qty }];
const sheet = (runId: number) => station.call(runDetail, runId);
const held = async () => (await station.customer(customerId)).containersHeld.gallon;
const balance = async () => (await station.customer(customerId)).balanceCentavos;

describe('a delivered stop', () => {
  it('collects what is left of the order in cash, without older debts', async () => {
    await station.sell(2, { customerId, tenderedCentavos: 0 });
    const stop = await oneStop(4, 4000);
    expect((await sheet(stop.runId)).stops[0]).toMatchObject({
      toCollectCentavos: 6000,
      oldBalanceCentavos: 5000,
    });
    await station.call(deliverStop, stop);
    expect(await sheet(stop.runId)).toMatchObject({
      run: { status: 'done' },
      progress: { cashCentavos: 6000 },
    });
    expect((await station.get('orders', stop.orderId)).status).toBe('completed');
    expect(await balance()).toBe(5000);
    expect(await station.figures()).toMatchObject({ cashToday: 10000, cashWithDrivers: 6000 });
  });

  it('is recorded once', async () => {
    const stop = await oneStop(3);
    await station.call(deliverStop, stop);
    await expect(station.call(deliverStop, stop)).rejects.toMatchObject(refusal('stopAlreadyMarked'));
    expect(await station.caps()).toBe(997);
  });

  it('keeps e-wallet money apart from the cash expected', async () => {
    const stop = await oneStop(20);
    await station.call(deliverStop, { ...stop, tendered: cash(40000, 10000) });
    expect(await sheet(stop.runId)).toMatchObject({
      progress: { cashCentavos: 40000 },
      ewalletCentavos: 10000,
    });
  });

  it('settles older debts with the money beyond the order, all on this run', async () => {
    await station.sell(4, { customerId, tenderedCentavos: 0 });
    const stop = await oneStop(2);
    await station.call(deliverStop, { ...stop, tendered: cash(12000) });
    expect(await balance()).toBe(3000);
    expect((await sheet(stop.runId)).progress.cashCentavos).toBe(12000);
  });

  it('gives change for what no debt needs', async () => {
    const stop = await oneStop(3);
    expect(await station.call(deliverStop, { ...stop, tendered: cash(10000) })).toEqual({
      changeCentavos: 2500,
    });
    expect((await sheet(stop.runId)).progress.cashCentavos).toBe(7500);
  });

  it('takes another quantity at the copied price', async () => {
    const stop = await oneStop(5);
    await station.call(deliverStop, { ...stop, items: take(3) });
    expect(await station.get('orders', stop.orderId)).toMatchObject({
      totalCentavos: 7500,
      status: 'completed',
    });
    expect([await station.caps(), await held()]).toEqual([997, 3]);
    expect(await station.call(waitingOrders, undefined)).toEqual([]);
  });

  it('keeps what was paid ahead and not taken as an advance, and Undo puts it back', async () => {
    const stop = await oneStop(5, 12500);
    await station.call(deliverStop, { ...stop, items: take(3) });
    expect(await station.call(waitingOrders, undefined)).toEqual([]);
    expect((await station.customer(customerId)).advanceCentavos).toBe(5000);
    expect(await station.figures()).toMatchObject({ salesToday: 7500, cashToday: 12500, receivables: 0 });

    await station.call(undoStop, stop);
    expect((await station.customer(customerId)).advanceCentavos).toBeUndefined();
    expect(await station.get('orders', stop.orderId)).toMatchObject({
      totalCentavos: 12500,
      paidCentavos: 12500,
    });
    expect(await station.get('payments', 1)).toMatchObject({ amountCentavos: 12500 });
  });
});

describe('containers at a stop', () => {
  it('adds the delivered before it subtracts the returned', async () => {
    await station.call(deliverStop, { ...(await oneStop(3)), returned: gallons(3) });
    expect(await held()).toBe(0);
  });

  it('records extra empties, and Undo restores the count', async () => {
    customerId = await station.addCustomer('Holder', { openingContainers: gallons(1) });
    const stop = await oneStop(2);
    await station.call(deliverStop, { ...stop, returned: gallons(5) });
    expect([await held(), extraEmpties(await station.get('containerMoves', 2))]).toEqual([0, 2]);
    await station.call(undoStop, stop);
    expect(await held()).toBe(1);
  });

  it('starts Returned at the smaller of delivered and held', async () => {
    customerId = await station.addCustomer('Holder', { openingContainers: gallons(2) });
    const stop = await oneStop(5);
    expect((await sheet(stop.runId)).stops[0].usualReturn).toEqual(gallons(2));
    await station.call(deliverStop, stop);
    expect(await held()).toBe(5);
  });

  it('counts no empties beyond those held when one customer has two of the rest as planned', async () => {
    customerId = await station.addCustomer('Holder', { openingContainers: gallons(1) });
    const runId = await station.plan([
      await station.order(customerId, 3),
      await station.order(customerId, 2),
    ]);
    await station.call(deliverRest, { runId });
    expect([await held(), (await sheet(runId)).containers.empties]).toEqual([5, gallons(1)]);
  });

  it('leaves walk-ins out of the count', async () => {
    await station.sell(3, { customerId });
    expect(await held()).toBe(0);
  });
});

describe('a failed stop', () => {
  it('keeps its reason, and returns the order to Unassigned with stock untouched', async () => {
    const stop = await oneStop(3);
    await station.call(failStop, { ...stop, reason: 'closed' });
    expect((await sheet(stop.runId)).stops[0]).toMatchObject({ outcome: 'failed', failReason: 'closed' });
    expect(await station.call(waitingOrders, undefined)).toMatchObject([
      { order: { id: stop.orderId, status: 'open', failReason: 'closed' } },
    ]);
    expect(await station.caps()).toBe(1000);
  });

  it('cannot be undone once the order is on another run', async () => {
    const stop = await oneStop(3);
    await station.call(failStop, { ...stop, reason: 'closed' });
    await station.plan([{ id: stop.orderId }], OTHER_DRIVER);
    await expect(station.call(undoStop, stop)).rejects.toMatchObject(refusal('orderMovedOn'));
  });
});

describe('a run', () => {
  async function fourStops() {
    const orders = [];
    for (const qty of [1, 2, 3, 4]) orders.push(await station.order(customerId, qty));
    return { runId: await station.plan(orders), orders };
  }

  it('is active from its first stop, and done when none is pending', async () => {
    const { runId, orders } = await fourStops();
    await station.call(failStop, { runId, orderId: orders[2].id, reason: 'closed' });
    expect((await sheet(runId)).run.status).toBe('active');
    await station.call(deliverRest, { runId });
    expect(await sheet(runId)).toMatchObject({
      run: { status: 'done' },
      progress: { delivered: 3, total: 4, failed: 1, cashCentavos: 17500 },
      containers: { loaded: gallons(10), delivered: gallons(7), onBoard: gallons(3) },
    });
  });

  it('fails the rest when it is ended early', async () => {
    const { runId, orders } = await fourStops();
    await station.call(deliverStop, { runId, orderId: orders[0].id });
    await station.call(endRunEarly, { runId, reason: 'flat tyre' });
    expect((await sheet(runId)).progress).toMatchObject({ delivered: 1, failed: 3, pending: 0 });
  });

  it('counts a stop for money alone in its progress and in no sale', async () => {
    customerId = await station.addCustomer('Debtor', { openingCentavos: 35000 });
    const { runId } = await oneStop(1);
    const visit = await station.call(addRoadStop, { key: key(), runId, customerId, items: [] });
    await station.call(deliverStop, { runId, orderId: visit.id, tendered: cash(20000) });
    expect((await sheet(runId)).progress).toMatchObject({ delivered: 1, total: 2, cashCentavos: 20000 });
    expect(await station.figures()).toMatchObject({ salesToday: 2500, receivables: 17500 });
    expect((await station.customer(customerId)).habit.usualSize).toBe(1);
  });

  it('is closed to another driver', async () => {
    const stop = await oneStop(1);
    await station.signIn(OTHER_DRIVER);
    await expect(station.call(deliverStop, stop)).rejects.toMatchObject(refusal('notAllowed'));
    await expect(sheet(stop.runId)).rejects.toMatchObject(refusal('notAllowed'));
  });
});
