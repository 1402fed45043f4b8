import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  GALLON,
  key,
  OWNER,
  refusal,
  SLIM,
  STAFF,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import { deleteCustomer } from '../customers/customers';
import { cancelOrder, editOrder, orderDetail } from '../orders/orders';
import { saveSale, undoSale } from '../orders/sales';
import { addRoadStop, deliverStop, failStop, undoStop } from '../runs/driving';
import { confirmRemittance } from '../runs/remitting';
import { runDetail } from '../runs/sheets';
import { checkMyData } from '../station/checkData';
import {
  moveDeposit,
  openAccount,
  refundAdvance,
  takeBackWriteOff,
  takePayment,
  voidSum,
  writeOffDebt,
} from './payments';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer('Rosa');
  return async () => {
    await station.signIn(OWNER);
    expect((await station.call(checkMyData, undefined)).failed).toEqual([]);
  };
});

const cash = (amountCentavos: number) =>
  ({ key: key(), customerId, amountCentavos, method: 'cash' }) as const;
const account = () => station.call(openAccount, customerId);
const owe = async (centavos: number) =>
  void (customerId = await station.addCustomer('Debtor', { openingCentavos: centavos }));
const keep = (centavos: number) => station.call(takePayment, { ...cash(centavos), extra: 'keep' });
const strike = (sumId: number) => station.call(voidSum, { sumId, reason: 'Mistake' });
const refills = (qty: number) => [{ productId: GALLON, qty }];
const edit = (orderId: number, qty: number, more = {}) =>
  station.call(editOrder, { orderId, items: refills(qty), ...more });
const ticket = (qty: number, tenderedCentavos: number, more = {}) =>
  station.call(saveSale, {
    key: key(),
    type: 'walkin',
    method: 'cash',
    items: refills(qty),
    customerId,
    tenderedCentavos,
    ...more,
  });
async function stopFor(qty: number, paidAhead = 0) {
  const order = await station.order(customerId, qty, paidAhead);
  return { runId: await station.plan([order]), orderId: order.id };
}

describe('a sum', () => {
  it('is one record however many orders it settles, and is voided as one', async () => {
    for (const qty of [3, 2, 4]) await ticket(qty, 0);
    await station.call(takePayment, cash(15000));
    expect(await station.connection.query('SELECT amountCentavos FROM sums')).toEqual([
      { amountCentavos: 15000 },
    ]);
    await strike(1);
    expect([(await account()).balanceCentavos, (await station.figures()).cashToday]).toEqual([22500, 0]);
  });

  it('can always pay a sale that was dated ahead by a wrong clock', async () => {
    await ticket(2, 0);
    await station.connection.execute("UPDATE orders SET day = '2028-01-15'");
    expect(await station.call(takePayment, cash(5000))).toMatchObject({ paidCentavos: 5000 });
    await station.connection.execute("UPDATE orders SET day = '2027-01-15'");
  });
});

describe('a ticket for someone who owes', () => {
  it.each([
    ['exactly both', 12000, 14500, undefined, 0, 0],
    ['more than both', 12000, 20000, undefined, 17500, 12000],
    ['exactly both, as one banknote', 7500, 10000, undefined, 7500, 7500],
    ['that banknote, for the old debt too', 7500, 10000, 'oldDebts', 0, 0],
    ['more than both, for the old debt too', 12000, 20000, 'oldDebts', 5500, 0],
  ])('paid with %s', async (_, old, tendered, extra, changeCentavos, balanceCentavos) => {
    await owe(old);
    expect(await ticket(1, tendered, { extra })).toMatchObject({
      changeCentavos,
      order: { status: 'completed' },
    });
    expect([(await account()).balanceCentavos, (await station.figures()).cashToday]).toEqual([
      balanceCentavos,
      tendered - changeCentavos,
    ]);
  });

  it('is undone whole, old debt and loan included, also after another sale', async () => {
    await owe(12000);
    const { order } = await ticket(1, 14500, { lent: { gallon: 2, slim: 0 } });
    expect((await station.customer(customerId)).containersHeld.gallon).toBe(2);
    await station.sell(1);
    await station.call(undoSale, order.id);
    expect(await station.customer(customerId)).toMatchObject({
      balanceCentavos: 12000,
      containersHeld: { gallon: 0 },
    });
    expect(await station.figures()).toMatchObject({ cashToday: 2500 });
  });
});

describe('an advance', () => {
  it('is collected once, pays later orders by itself, and comes back when one is cancelled', async () => {
    await owe(7500);
    await keep(50000);
    expect((await account()).advanceCentavos).toBe(42500);
    station.setClock('2027-01-16T09:00');
    const { runId, orderId } = await stopFor(4);
    expect((await station.call(runDetail, runId)).stops[0]).toMatchObject({
      toCollectCentavos: 0,
      fromAdvanceCentavos: 10000,
    });
    expect((await account()).advanceCentavos).toBe(32500);
    expect(await station.figures()).toMatchObject({ cashToday: 0, netProfit: 50000, receivables: 0 });
    await station.call(cancelOrder, orderId);
    expect((await account()).advanceCentavos).toBe(42500);
  });

  it("lowers the day's collected when refunded, and its refund must be voided before it is", async () => {
    await keep(50000);
    station.setClock('2027-01-16T09:00');
    await expect(station.call(refundAdvance, cash(50001))).rejects.toMatchObject(refusal('moreThanAdvance'));
    await station.call(refundAdvance, cash(20000));
    expect(await station.figures()).toMatchObject({ cashToday: -20000, netProfit: 30000 });
    await expect(strike(1)).rejects.toMatchObject(refusal('refundFirst'));
    await strike(2);
    await strike(1);
    expect([(await account()).advanceCentavos, (await station.figures()).netProfit]).toEqual([0, 0]);
  });

  it('when voided takes what is unspent first, and then unpays the newest orders', async () => {
    await keep(10000);
    const [older, newer] = [(await ticket(2, 0)).order, (await ticket(2, 0)).order];
    await keep(6000);
    await strike(1);
    const paid = async ({ id }: { id: number }) => (await station.get('orders', id)).paidCentavos;
    expect([await paid(older), await paid(newer), (await account()).advanceCentavos]).toEqual([
      5000, 1000, 0,
    ]);
  });

  it('taken at a stop and since used can be undone only by the owner', async () => {
    const stop = await stopFor(2);
    await station.call(deliverStop, {
      ...stop,
      tendered: { cashCentavos: 20000, ewalletCentavos: 0, extra: 'keep' },
    });
    station.setClock('2027-01-15T10:00');
    await ticket(1, 0);
    await station.signIn(DRIVER);
    await expect(station.call(undoStop, stop)).rejects.toMatchObject(refusal('ownerNeeded'));
    await station.gate.call(undoStop, stop, { profileId: OWNER });
    await station.signIn(OWNER);
    expect(await account()).toMatchObject({ advanceCentavos: 0, balanceCentavos: 7500 });
  });

  it('is what Collect only records for someone who owes nothing', async () => {
    const other = await station.order(await station.addCustomer('Ben'), 1);
    const runId = await station.plan([other]);
    const visit = await station.call(addRoadStop, { key: key(), runId, customerId, items: [] });
    await station.call(deliverStop, {
      runId,
      orderId: visit.id,
      tendered: { cashCentavos: 5000, ewalletCentavos: 0 },
    });
    expect([(await account()).advanceCentavos, (await station.figures()).cashWithDrivers]).toEqual([
      5000, 5000,
    ]);
  });

  it('covers products swapped on a stop that was paid ahead', async () => {
    const stop = await stopFor(5, 12500);
    await station.call(deliverStop, { ...stop, items: [{ productId: SLIM, qty: 2 }], beyondLoad: true });
    expect(await account()).toMatchObject({ balanceCentavos: 0, advanceCentavos: 6500 });
  });

  it('keeps its customer from being deleted', async () => {
    await keep(100);
    await expect(station.call(deleteCustomer, { id: customerId })).rejects.toMatchObject(
      refusal('customerHasMoney'),
    );
  });
});

describe('e-wallet money', () => {
  it('is recorded whole, and the rest settles old debts or is an advance', async () => {
    await owe(1000);
    await ticket(3, 10000, { method: 'ewallet', reference: ' 1234 567 ' });
    expect(await station.figures()).toMatchObject({ ewalletToday: 10000, cashToday: 0, receivables: 0 });
    expect([(await account()).advanceCentavos, (await station.get('sums', 1)).reference]).toEqual([
      1500,
      '1234 567',
    ]);
  });

  it('from a walk-in with no name has its change given in cash', async () => {
    expect(await ticket(3, 10000, { method: 'ewallet', customerId: undefined })).toMatchObject({
      changeCentavos: 2500,
    });
    expect(await station.figures()).toMatchObject({ ewalletToday: 10000, cashToday: -2500, netProfit: 7500 });
  });

  it('with cash given back at the door leaves the driver not short', async () => {
    const stop = await stopFor(2);
    await station.call(deliverStop, {
      ...stop,
      tendered: { cashCentavos: 0, ewalletCentavos: 10000, extra: 'giveBack' },
    });
    expect(
      await station.call(confirmRemittance, { runId: stop.runId, cashCentavos: 0, spentCentavos: 0 }),
    ).toMatchObject({ expectedCentavos: -5000 });
  });
});

describe('a deposit', () => {
  const move = (kind: 'deposit' | 'depositRefund' | 'depositKept' | 'depositUsed', centavos: number) =>
    station.call(moveDeposit, { ...cash(centavos), kind });

  it('is in no figure when taken and refunded', async () => {
    await move('deposit', 15000);
    expect([(await account()).depositCentavos, await station.figures()]).toMatchObject([
      15000,
      { cashToday: 0, netProfit: 0 },
    ]);
    await expect(move('depositRefund', 15001)).rejects.toMatchObject(refusal('moreThanDeposit'));
    await move('depositRefund', 15000);
    await expect(strike(1)).rejects.toMatchObject(refusal('moreThanDeposit'));
    expect([(await account()).depositCentavos, await station.figures()]).toMatchObject([
      0,
      { cashToday: 0, netProfit: 0 },
    ]);
  });

  it('is collected, but is no cash, when it is kept or put towards a debt', async () => {
    await owe(5000);
    await move('deposit', 15000);
    await move('depositKept', 10000);
    await move('depositUsed', 5000);
    expect(await station.figures()).toMatchObject({ cashToday: 0, netProfit: 15000, receivables: 0 });
    await strike(3);
    expect(await account()).toMatchObject({ depositCentavos: 5000, balanceCentavos: 5000 });
  });
});

describe('a write-off', () => {
  beforeEach(async () => {
    await ticket(8, 0);
    await station.call(writeOffDebt, { ...cash(20000), reason: 'Moved away' });
  });

  it('clears the balance, changes no other figure, and can be taken back', async () => {
    expect(await station.figures()).toMatchObject({ salesToday: 20000, netProfit: 0, receivables: 0 });
    await station.call(takeBackWriteOff, cash(20000));
    await expect(station.call(takeBackWriteOff, cash(20000))).rejects.toMatchObject(
      refusal('moreThanWrittenOff'),
    );
    expect(await account()).toMatchObject({ balanceCentavos: 20000, writtenOffCentavos: 0 });
  });

  it('is taken back by as much as is later paid on it', async () => {
    await station.call(takePayment, cash(5000));
    expect(await account()).toMatchObject({
      balanceCentavos: 0,
      advanceCentavos: 0,
      writtenOffCentavos: 15000,
    });
    expect(await station.figures()).toMatchObject({ netProfit: 5000 });
  });

  it('stands again when the money that was paid on it is void', async () => {
    await keep(30000);
    const [sum] = await station.connection.query<{ id: number }>('SELECT max(id) AS id FROM sums');
    await strike(sum!.id);
    expect(await account()).toMatchObject({
      balanceCentavos: 0,
      advanceCentavos: 0,
      writtenOffCentavos: 20000,
    });
  });
});

describe('correcting a paid sale', () => {
  it('takes or hands back the difference, once, and can still be undone whole', async () => {
    await station.signIn(STAFF);
    const { id } = await station.sell(3);
    const raise = { key: key(), settleBy: 'cash' };
    await Promise.all([edit(id, 4, raise), edit(id, 4, raise)]);
    expect(await edit(id, 2, { settleBy: 'cash' })).toMatchObject({
      status: 'completed',
      paidCentavos: 5000,
    });
    await station.signIn(OWNER);
    expect(await station.figures()).toMatchObject({ salesToday: 5000, cashToday: 5000 });
    await station.call(undoSale, id);
    expect([(await station.figures()).cashToday, await station.caps()]).toEqual([0, 1000]);
  });

  it("keeps the difference as a named customer's advance", async () => {
    await edit((await ticket(3, 7500)).order.id, 2);
    expect([(await account()).advanceCentavos, (await station.figures()).cashToday]).toEqual([2500, 7500]);
  });

  it('moves the money and the stock with the sale to another day', async () => {
    await edit((await station.sell(3)).id, 3, { day: '2027-01-14' });
    expect(await station.figures()).toMatchObject({ salesToday: 0, cashToday: 0, netProfit: 7500 });
    const days =
      "SELECT DISTINCT day FROM (SELECT day FROM payments UNION SELECT day FROM stockMoves WHERE reason = 'usage')";
    expect(await station.connection.query(days)).toEqual([{ day: '2027-01-14' }]);
  });

  it('takes its own money to another customer, and leaves a lump sum with whoever paid it', async () => {
    const other = await station.addCustomer('Ben');
    await edit((await ticket(3, 7500)).order.id, 3, { customerId: other });
    const { order } = await ticket(2, 0);
    await station.call(takePayment, cash(5000));
    await edit(order.id, 2, { customerId: other });
    expect([(await account()).advanceCentavos, (await station.customer(other)).balanceCentavos]).toEqual([
      5000, 5000,
    ]);
  });

  it('needs the owner after five minutes to lower, move, rename or cancel, and keeps who did it', async () => {
    await station.signIn(STAFF);
    const [{ id }, unpaid] = [await station.sell(3), (await ticket(1, 0)).order];
    station.setClock('2027-01-15T09:06');
    for (const attempt of [
      edit(id, 2, { settleBy: 'cash' }),
      edit(id, 3, { day: '2027-01-14' }),
      edit(id, 3, { customerId }),
      station.call(cancelOrder, unpaid.id),
    ]) {
      await expect(attempt).rejects.toMatchObject(refusal('ownerNeeded'));
    }
    await edit(id, 4, { settleBy: 'cash' });
    await station.gate.call(
      editOrder,
      { orderId: id, items: refills(2), settleBy: 'cash' },
      { profileId: OWNER },
    );
    expect((await station.call(orderDetail, id))!.changes).toMatchObject([
      { name: 'Counter', fromCentavos: 7500, toCentavos: 10000 },
      { name: 'Owner', fromCentavos: 10000, toCentavos: 5000 },
    ]);
  });

  it('leaves an opening balance for the owner to cancel', async () => {
    await station.signIn(STAFF);
    await owe(35000);
    await expect(station.call(cancelOrder, 1)).rejects.toMatchObject(refusal('ownerNeeded'));
  });
});

describe('a failed stop', () => {
  it('stays as it was on its run when the order is edited', async () => {
    const stop = await stopFor(3);
    await station.call(failStop, { ...stop, reason: 'Closed' });
    await station.call(confirmRemittance, { runId: stop.runId, cashCentavos: 0, spentCentavos: 0 });
    await edit(stop.orderId, 9, { customerId: await station.addCustomer('Ben') });
    expect((await station.call(runDetail, stop.runId)).stops).toMatchObject([
      { customer: { name: 'Rosa' }, order: { lines: [{ qty: 3 }] }, full: { gallon: 3 } },
    ]);
  });

  it('gives the order its earlier reason back when it is undone', async () => {
    const first = await stopFor(3);
    await station.call(failStop, { ...first, reason: 'Closed' });
    const second = { ...first, runId: await station.plan([{ id: first.orderId }]) };
    await station.call(failStop, { ...second, reason: 'Refused' });
    await station.call(undoStop, second);
    expect((await station.get('orders', first.orderId)).failReason).toBe('Closed');
  });
});

it('gives all that a road sale makes the earlier day that it is recorded on', async () => {
  const [{ runId }, day] = [await stopFor(1), '2027-01-14'];
  const { id: orderId } = await station.call(addRoadStop, {
    key: key(),
    runId,
    customerId,
    items: refills(2),
    day,
  });
  await station.call(deliverStop, { runId, orderId, day, beyondLoad: true });
  for (const table of ['sums', 'payments', 'stockMoves', 'containerMoves']) {
    expect(
      await station.connection.query(`SELECT DISTINCT day FROM ${table} WHERE orderId = ?1`, [orderId]),
    ).toEqual([{ day }]);
  }
  expect((await station.get('orders', orderId)).day).toBe(day);
});
