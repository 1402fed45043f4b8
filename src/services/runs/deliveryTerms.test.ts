import { beforeEach, describe, expect, it } from 'vitest';

import { GALLON, key, refusal, STAFF, testStation, type TestStation } from '../../../test/support/station';
import type { Ticket } from '../../domain/orders/selling';
import { takePayment } from '../money/payments';
import { cancelOrder, editOrder } from '../orders/orders';
import { undoSale } from '../orders/sales';
import { checkIn, deliverRest } from './driving';
import { changeTerms, planningBoard, waitingOrders } from './planning';
import { confirmRemittance } from './remitting';
import { runDetail } from './sheets';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer('Ana', { openingContainers: { gallon: 2, slim: 0 } });
});

const deliver = (qty: number, ticket: Partial<Ticket> = {}) =>
  station.sell(qty, { type: 'delivery', customerId, tenderedCentavos: 0, ...ticket });
const held = async () => (await station.get('customers', customerId)).containersHeld.gallon;

describe('a delivery for a later day', () => {
  it('is a sale today, and is offered for planning from its day on', async () => {
    const { id: orderId, driverNote } = await deliver(2, {
      deliverOn: '2027-01-17',
      driverNote: ' Before 11 ',
    });
    const offered = async (date: string) => (await station.call(planningBoard, { date })).candidates.length;
    expect(driverNote).toBe('Before 11');
    expect(await station.figures()).toMatchObject({ salesToday: 5000 });
    expect([await offered('2027-01-16'), await offered('2027-01-17'), await offered('2027-01-18')]).toEqual([
      0, 1, 1,
    ]);
    await station.call(changeTerms, { orderId });
    expect(await offered('2027-01-15')).toBe(1);
  });

  it('leaves a walk-in without a day or a note', async () => {
    const order = await station.sell(1, { deliverOn: '2027-01-17', driverNote: 'Gate', onCredit: true });
    expect([order.deliverOn, order.driverNote, order.onCredit]).toEqual([undefined, undefined, undefined]);
    await expect(station.call(changeTerms, { orderId: order.id })).rejects.toMatchObject(
      refusal('alreadyDelivered'),
    );
  });
});

it('collects nothing on credit, and the remitted run keeps what was owed', async () => {
  const office = await station.addCustomer('Office', { paysLater: true });
  const orders = [
    await deliver(4, { onCredit: true }),
    await deliver(10, { customerId: office }),
    await deliver(1),
  ];
  const runId = await station.plan(orders);
  expect((await station.call(runDetail, runId)).toCollectCentavos).toBe(2500);
  await station.call(deliverRest, { runId });
  expect(
    await station.call(confirmRemittance, { runId, cashCentavos: 2500, spentCentavos: 0 }),
  ).toMatchObject({ diffCentavos: 0 });
  await station.call(takePayment, { key: key(), customerId: office, amountCentavos: 25000, method: 'cash' });
  expect((await station.call(runDetail, runId)).stops.map((stop) => stop.owedCentavos)).toEqual([
    10000, 25000, 0,
  ]);
});

describe('a delivery saved as already delivered', () => {
  const delivered = { returned: { gallon: 2, slim: 0 } };

  it('moves stock and containers without a run, through an edit, a move and a cancellation', async () => {
    const { id: orderId, status } = await deliver(5, { delivered, day: '2027-01-14' });
    const standing = async () => [await station.caps(), await held()];
    expect([status, await station.call(waitingOrders, undefined)]).toEqual(['delivered', []]);
    expect(await standing()).toEqual([995, 5]);
    await station.call(editOrder, { orderId, items: [{ productId: GALLON, qty: 3 }], day: '2027-01-13' });
    expect(await standing()).toEqual([997, 3]);
    for (const table of ['stockMoves', 'containerMoves'])
      expect(
        await station.connection.query(`SELECT DISTINCT day FROM ${table} WHERE orderId = ?1`, [orderId]),
      ).toEqual([{ day: '2027-01-13' }]);
    await station.call(cancelOrder, orderId);
    expect(await standing()).toEqual([1000, 2]);
  });

  it('is undone whole, with its money', async () => {
    const order = await deliver(5, { delivered, tenderedCentavos: 12500 });
    expect(order.status).toBe('completed');
    await station.call(undoSale, order.id);
    expect([await station.caps(), await held()]).toEqual([1000, 2]);
    expect(await station.figures()).toMatchObject({ salesToday: 0, cashToday: 0 });
  });
});

it('checks in a paper list whole or not at all, and only once', async () => {
  const [a, b] = [await deliver(2), await deliver(3)];
  const runId = await station.plan([a, b]);
  const listed = (qty: number) => ({
    runId,
    stops: [
      { orderId: a.id, failReason: 'Closed' },
      { orderId: b.id, items: [{ productId: GALLON, qty }] },
    ],
  });
  const progress = async () => (await station.call(runDetail, runId)).progress;
  await station.signIn(STAFF);
  await expect(station.call(checkIn, listed(6))).rejects.toMatchObject(refusal('moreThanOnBoard'));
  expect(await progress()).toMatchObject({ pending: 2 });
  await station.call(checkIn, listed(5));
  await expect(station.call(checkIn, listed(5))).rejects.toMatchObject(refusal('stopsChanged'));
  expect(await progress()).toMatchObject({ delivered: 1, failed: 1, cashCentavos: 12500 });
});
