import { beforeEach, describe, expect, it } from 'vitest';

import { GALLON, key, refusal, SLIM, testStation, type TestStation } from '../../../test/support/station';
import { watchedConnection } from '../../../test/support/watchedConnection';
import { shownStatusOf, type OrderFilter } from '../../domain/orders/orderFilter';
import { ORDER_STATUSES } from '../../domain/records';
import { saveProduct } from '../inventory/products';
import { takePayment } from '../money/payments';
import { PAGE_SIZE } from '../paging';
import { deliverStop, failStop } from '../runs/driving';
import { confirmRemittance } from '../runs/remitting';
import { cancelOrder, editOrder, listOrders, orderDetail, orderTotals } from './orders';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer('Ana');
});

const found = async (filter: OrderFilter) => (await station.call(listOrders, filter)).items;
const numbers = async (filter: OrderFilter) => (await found(filter)).map((order) => order.number);
const edit = (orderId: number, qty: number, more = {}) =>
  station.call(editOrder, { orderId, items: [{ productId: GALLON, qty }], ...more });
const held = async () => (await station.customer(customerId)).containersHeld.gallon;

async function delivered(qty: number, cashCentavos: number) {
  const { id: orderId } = await station.order(customerId, qty);
  const runId = await station.plan([{ id: orderId }]);
  await station.call(deliverStop, { runId, orderId, tendered: { cashCentavos, ewalletCentavos: 0 } });
  return { runId, orderId };
}

describe('the list of orders', () => {
  it('narrows by days, customer, status and unpaid, newest day first', async () => {
    await station.sell(1);
    await station.sell(1, { customerId, day: '2027-01-10' });
    await station.sell(1, { customerId, day: '2027-01-12', tenderedCentavos: 0 });
    await station.call(cancelOrder, (await station.order(customerId, 1)).id);
    await station.order(await station.addCustomer('Ben'), 1);
    expect(await numbers({})).toEqual([5, 4, 1, 3, 2]);
    expect(await numbers({ from: '2027-01-10', to: '2027-01-12' })).toEqual([3, 2]);
    expect(await numbers({ customerId })).toEqual([4, 3, 2]);
    expect(await numbers({ status: 'completed' })).toEqual([1, 2]);
    expect(await numbers({ unpaidOnly: true })).toEqual([5, 3]);
    expect(await numbers({ unpaidOnly: true, customerId, status: 'open' })).toEqual([3]);
    expect(
      (await found({ status: 'open' })).map((order) => [order.customerName, shownStatusOf(order)]),
    ).toEqual([
      ['Ben', 'unassigned'],
      ['Ana', 'unpaid'],
    ]);
  });

  it('finds orders by number or by customer, and adds up what is listed', async () => {
    await station.sell(1);
    await station.sell(2, { customerId, tenderedCentavos: 1000 });
    await station.call(cancelOrder, (await station.order(customerId, 3)).id);
    await station.order(await station.addCustomer('Peña', { addressNote: 'Blk 1', openingCentavos: 500 }), 4);
    expect(await numbers({ text: 'ana' })).toEqual([3, 2]);
    expect(await numbers({ text: 'pena', status: 'open', unpaidOnly: true })).toEqual([5, 4]);
    expect([await numbers({ text: '#1' }), await numbers({ text: '1' })]).toEqual([[1], [5, 4, 1]]);
    expect(await station.call(orderTotals, {})).toEqual({
      orders: 5,
      salesCentavos: 17500,
      unpaidCentavos: 14500,
    });
    expect(await station.call(orderTotals, { text: 'ana' })).toEqual({
      orders: 2,
      salesCentavos: 5000,
      unpaidCentavos: 4000,
    });
  });

  it('finds a failed delivery until it goes on another run', async () => {
    const order = await station.order(customerId, 2);
    await station.order(customerId, 1);
    await station.call(failStop, { runId: await station.plan([order]), orderId: order.id, reason: 'closed' });
    const failed = await found({ status: 'failed' });
    expect(failed).toMatchObject([{ id: order.id, status: 'open', failReason: 'closed' }]);
    expect(failed.map(shownStatusOf)).toEqual(['failed']);
    await station.plan([order]);
    expect(await found({ status: 'failed' })).toEqual([]);
  });

  it('pages through every order once, also within one day', async () => {
    for (let sale = 0; sale < PAGE_SIZE + 5; sale++) await station.sell(1, { day: `2027-01-1${sale % 2}` });
    const first = await station.call(listOrders, {});
    const second = await station.call(listOrders, { after: first.next });
    expect([first.items.length, second.items.length, second.next]).toEqual([PAGE_SIZE, 5, undefined]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 5);
  });

  it('never sorts orders that pile up with history, whatever the filter', async () => {
    const { real, connection, statementsOf } = watchedConnection();
    const { call } = await testStation(connection);
    const filters = [undefined, ...ORDER_STATUSES].flatMap((status) =>
      [undefined, 1].flatMap((customer) =>
        [false, true].map((unpaidOnly) => ({ status, customerId: customer, unpaidOnly })),
      ),
    );
    for (const filter of filters) {
      const statements = await statementsOf(() => call(listOrders, filter));
      const { sql, params } = statements.find((statement) => statement.sql.includes('FROM orders'))!;
      const plan = JSON.stringify(await real.query(`EXPLAIN QUERY PLAN ${sql}`, params));
      if (filter.unpaidOnly) expect(plan).toContain('INDEX orders_unpaid');
      else if (filter.status === 'failed') expect(plan).toContain('orders_status (status=?');
      else expect(plan, sql).not.toMatch(/SCAN orders|TEMP B-TREE/);
    }
  });
});

describe('editing an order', () => {
  it('completes a delivered ₱100 order with ₱75 paid when it becomes ₱75', async () => {
    const { orderId } = await delivered(4, 7500);
    expect(await edit(orderId, 3)).toMatchObject({ totalCentavos: 7500, status: 'completed' });
    expect([await station.caps(), await held()]).toEqual([997, 3]);
  });

  it("keeps the old lines' prices, and prices a new line as of today", async () => {
    const { id } = await station.sell(2, { customerId });
    for (const productId of [GALLON, SLIM])
      await station.call(saveProduct, { ...(await station.get('products', productId)), priceCentavos: 4000 });
    const items = [
      { productId: GALLON, qty: 3 },
      { productId: SLIM, qty: 1 },
    ];
    expect(await station.call(editOrder, { orderId: id, items })).toMatchObject({
      totalCentavos: 11500,
      status: 'open',
    });
  });

  it('refuses to leave an advance or a debt with no customer', async () => {
    const { id } = await station.sell(3);
    await expect(edit(id, 2)).rejects.toMatchObject(refusal('customerRequired'));
    await expect(edit(id, 4)).rejects.toMatchObject(refusal('customerRequired'));
    expect(await station.caps()).toBe(997);
    expect(await edit(id, 4, { customerId })).toMatchObject({ status: 'open', customerId });
  });

  it('can move it to an earlier day, never a later one', async () => {
    const { id } = await station.order(customerId, 1);
    await expect(edit(id, 1, { day: '2027-01-16' })).rejects.toMatchObject(refusal('futureDay'));
    expect(await edit(id, 1, { day: '2027-01-14' })).toMatchObject({ day: '2027-01-14' });
  });

  it('works on a pending stop, and moves no stock yet', async () => {
    const order = await station.order(customerId, 2);
    await station.plan([order]);
    expect(await edit(order.id, 5)).toMatchObject({ status: 'assigned', totalCentavos: 12500 });
    expect([await station.caps(), await held()]).toEqual([1000, 0]);
  });
});

describe('cancelling an order', () => {
  it('removes its pending stop, so that 2/4 becomes 2/3', async () => {
    const orders = [];
    for (let stop = 0; stop < 4; stop++) orders.push(await station.order(customerId, 1));
    const runId = await station.plan(orders);
    for (const { id } of orders.slice(0, 2)) await station.call(deliverStop, { runId, orderId: id });
    await station.call(cancelOrder, orders[3]!.id);
    const { stops } = await station.get('runs', runId);
    expect(stops.map((stop) => stop.outcome)).toEqual(['delivered', 'delivered', 'pending']);
  });

  it('reverses the supplies, containers and sale of an unpaid delivery', async () => {
    const { orderId } = await delivered(3, 0);
    await station.call(cancelOrder, orderId);
    expect([await station.caps(), await held()]).toEqual([1000, 0]);
    expect(await station.figures()).toMatchObject({ salesToday: 0 });
    await expect(station.call(cancelOrder, orderId)).rejects.toMatchObject(refusal('orderCancelled'));
  });
});

describe('an order on a remitted run', () => {
  async function remitted() {
    const stop = await delivered(3, 0);
    await station.call(confirmRemittance, { runId: stop.runId, cashCentavos: 0, spentCentavos: 0 });
    return { ...stop, recorded: await station.get('runs', stop.runId) };
  }

  it('keeps its lines', async () => {
    const { orderId } = await remitted();
    expect(await station.call(orderDetail, orderId)).toMatchObject({
      locked: true,
      run: { driverName: 'Driver A' },
    });
    await expect(edit(orderId, 2)).rejects.toMatchObject(refusal('runRemitted'));
  });

  it('can be paid later without changing the run', async () => {
    const { orderId, runId, recorded } = await remitted();
    await station.call(takePayment, { key: key(), orderId, amountCentavos: 7500, method: 'cash' });
    expect(await station.get('orders', orderId)).toMatchObject({ status: 'completed' });
    expect(await station.get('runs', runId)).toEqual(recorded);
  });

  it('can be cancelled without changing the run', async () => {
    const { orderId, runId, recorded } = await remitted();
    await station.call(cancelOrder, orderId);
    expect([await station.get('runs', runId), await held()]).toEqual([recorded, 0]);
  });
});
