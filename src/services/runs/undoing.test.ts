import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { GALLON, key, SLIM, testStation, type TestStation } from '../../../test/support/station';
import { moveAtCounter, type CounterMove } from '../../domain/containers/containers';
import { takePayment } from '../money/payments';
import { editOrder } from '../orders/orders';
import { command } from '../useCase';
import { deliverStop, failStop, undoStop } from './driving';
import { dropStop } from './planning';

/** Everything that a stop can change, read from the tables. What Undo leaves on record counts nowhere. */
async function standing({ connection, figures }: TestStation) {
  const tables = [
    'SELECT id, containersHeld, advanceCentavos FROM customers',
    'SELECT id, onHand FROM supplies',
    'SELECT * FROM runs',
    "SELECT * FROM orders WHERE status <> 'cancelled'",
    'SELECT id, amountCentavos, cashCentavos, ewalletCentavos, day FROM sums WHERE voided IS NULL',
    'SELECT orderId, sum(amountCentavos) FROM payments WHERE voided IS NULL GROUP BY 1',
    'SELECT supplyId, day, sum(delta) AS net FROM stockMoves GROUP BY 1, 2 HAVING net <> 0',
    'SELECT customerId, type, sum(change) AS net FROM containerMoves GROUP BY 1, 2 HAVING net <> 0',
  ];
  // A run keeps a list of what was undone, which is the one thing that Undo leaves.
  const rows = async (sql: string) =>
    (await connection.query<object>(sql)).map((row) => ({ ...row, undone: null }));
  return { tables: await Promise.all(tables.map(rows)), figures: await figures() };
}

const upTo = (max: number) => fc.integer({ min: 0, max });
const containers = fc.record({ gallon: upTo(6), slim: upTo(6) });
const money = fc.oneof(
  fc.constant(0),
  upTo(16).map((refills) => refills * 2500),
  upTo(60_000),
);
const items = fc.uniqueArray(
  fc.record({ productId: fc.constantFrom(GALLON, SLIM), qty: fc.integer({ min: 1, max: 6 }) }),
  { minLength: 1, selector: (item) => item.productId },
);
const outcome = fc.oneof(
  {
    weight: 1,
    arbitrary: fc.record(
      { reason: fc.constant('Closed'), returned: containers },
      { requiredKeys: ['reason'] },
    ),
  },
  {
    weight: 4,
    arbitrary: fc.record(
      { items, returned: containers, tendered: fc.record({ cashCentavos: money, ewalletCentavos: money }) },
      { requiredKeys: [] },
    ),
  },
);
const situation = fc.record({
  openingCentavos: money,
  openingContainers: containers,
  oldDebts: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 3 }),
  orders: fc.array(fc.record({ items, tenderedCentavos: money }), { minLength: 2, maxLength: 3 }),
  earlierStop: fc.option(outcome, { nil: undefined }),
  tries: fc.array(outcome, { minLength: 1, maxLength: 3 }),
});

describe('any stop followed by Undo', () => {
  it('restores every balance, stock level and container count', async () => {
    const property = fc.asyncProperty(situation, async (given) => {
      const station = await testStation();
      const { openingCentavos, openingContainers } = given;
      const customerId = await station.addCustomer('Customer', { openingCentavos, openingContainers });
      for (const qty of given.oldDebts) await station.sell(qty, { customerId, tenderedCentavos: 0 });
      const orders = [];
      for (const order of given.orders)
        orders.push(await station.sell(1, { ...order, customerId, type: 'delivery' }));
      const runId = await station.plan(orders);
      const mark = (orderId: number, what: (typeof given.tries)[number]) =>
        'reason' in what
          ? station.call(failStop, { ...what, runId, orderId })
          : station.call(deliverStop, { ...what, runId, orderId, beyondLoad: true });
      if (given.earlierStop) await mark(orders[0]!.id, given.earlierStop);

      const before = await standing(station);
      const orderId = orders[1]!.id;
      for (const attempt of given.tries) {
        await mark(orderId, attempt);
        expect(await standing(station)).not.toEqual(before);
        await station.call(undoStop, { runId, orderId });
        expect(await standing(station)).toEqual(before);
      }
      await station.repository.close();
    });
    await fc.assert(property, { seed: 20270106, numRuns: 150 });
  });
});

describe('Undo after other work', () => {
  let station: TestStation;
  let customerId: number;
  let stop: { runId: number; orderId: number };
  beforeEach(async () => {
    station = await testStation();
    customerId = await station.addCustomer();
    const order = await station.order(customerId, 3);
    stop = { runId: await station.plan([order]), orderId: order.id };
  });

  const gallons = (gallon: number) => ({ gallon, slim: 0 });
  const held = async (id = customerId) => (await station.get('customers', id)).containersHeld.gallon;
  const atCounter = (reason: CounterMove['reason'], gallon: number) =>
    station.call(
      command('counter', async ({ book, load }) => {
        await load({ customerIds: [customerId] });
        moveAtCounter(book, { customerId, reason, counts: gallons(gallon), key: key() });
      }),
      undefined,
    );
  const giveTo = (orderId: number, id: number, qty: number) =>
    station.call(editOrder, { orderId, customerId: id, items: [{ productId: GALLON, qty }] });

  it('does not take back again what an earlier Undo could not', async () => {
    await station.call(deliverStop, stop);
    await atCounter('return', 3);
    await station.call(undoStop, stop);
    expect(await held()).toBe(0);
    await atCounter('loan', 5);
    await station.call(deliverStop, { ...stop, returned: gallons(0) });
    await station.call(undoStop, stop);
    expect(await held()).toBe(5);
  });

  it('takes containers back from whoever got them, when the order has changed hands', async () => {
    const neighbour = await station.addCustomer('Neighbour');
    await station.call(deliverStop, stop);
    await station.call(undoStop, stop);
    await giveTo(stop.orderId, neighbour, 3);
    await station.call(deliverStop, stop);
    await station.call(undoStop, stop);
    expect([await held(), await held(neighbour)]).toEqual([0, 0]);
  });

  it('gives empties back to whoever returned them at a failed stop', async () => {
    const neighbour = await station.addCustomer('Neighbour');
    await atCounter('loan', 2);
    await station.call(failStop, { ...stop, reason: 'Closed', returned: gallons(2) });
    await giveTo(stop.orderId, neighbour, 3);
    await station.call(undoStop, stop);
    expect([await held(), await held(neighbour)]).toEqual([2, 0]);
  });

  it('reopens an old debt that has since been given to another customer', async () => {
    const neighbour = await station.addCustomer('Neighbour');
    const debt = await station.sell(2, { customerId, tenderedCentavos: 0 });
    await station.call(deliverStop, { ...stop, tendered: { cashCentavos: 12500, ewalletCentavos: 0 } });
    await giveTo(debt.id, neighbour, 2);
    await station.call(undoStop, stop);
    expect((await station.customer(neighbour)).balanceCentavos).toBe(5000);
  });

  it('rejoins several payments made ahead, of which the latest had become an advance', async () => {
    for (const method of ['cash', 'ewallet', 'cash'] as const) {
      await station.call(takePayment, { key: key(), orderId: stop.orderId, amountCentavos: 2000, method });
    }
    const before = await standing(station);
    await station.call(deliverStop, { ...stop, items: [{ productId: GALLON, qty: 1 }] });
    expect((await station.customer(customerId)).advanceCentavos).toBe(3500);
    await station.call(undoStop, stop);
    expect(await standing(station)).toEqual(before);
  });

  it('brings back a deleted customer who then has an order to wait for', async () => {
    const prepaid = await station.order(customerId, 1, 2500);
    await station.call(dropStop, stop);
    const other = { runId: await station.plan([prepaid]), orderId: prepaid.id };
    await station.call(deliverStop, { ...other, returned: gallons(1) });
    await station.connection.execute('UPDATE customers SET deleted = 1');
    await station.call(undoStop, other);
    expect(await station.customer(customerId)).toMatchObject({ archived: true });
  });
});
