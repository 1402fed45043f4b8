import { beforeEach, describe, expect, it } from 'vitest';

import { key, refusal, STAFF, testStation, type TestStation } from '../../../test/support/station';
import type { CounterPayment } from '../../domain/money/payments';
import { balanceOf } from '../../domain/orders/orderState';
import { listDebtors } from '../customers/customers';
import { cancelOrder, orderDetail } from '../orders/orders';
import { deliverStop } from '../runs/driving';
import { confirmRemittance } from '../runs/remitting';
import { takePayment, voidSum } from './payments';

let station: TestStation;
let customerId: number;
beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer('Ana');
});

const pay = (amountCentavos: number, payment: Partial<CounterPayment> = {}) =>
  station.call(takePayment, { key: key(), customerId, amountCentavos, method: 'cash', ...payment });
const onCredit = (qty: number, day?: string) => station.sell(qty, { customerId, tenderedCentavos: 0, day });
const balances = (orders: { id: number }[]) =>
  Promise.all(orders.map(async ({ id }) => balanceOf(await station.get('orders', id))));
const strike = async (sumId: number, debtorId?: number) => {
  await station.call(voidSum, { sumId, reason: 'Typed twice', customerId: debtorId });
  return station.get('orders', (await station.get('sums', sumId)).orderId!);
};

describe('a payment at the counter', () => {
  it('splits a lump sum oldest order first', async () => {
    const orders = [await onCredit(3), await onCredit(2), await onCredit(4)];
    expect(await pay(15000)).toEqual({ paidCentavos: 15000, changeCentavos: 0 });
    expect(await balances(orders)).toEqual([0, 0, 7500]);
    expect(await station.call(listDebtors, undefined)).toMatchObject([
      { name: 'Ana', orders: 1, balanceCentavos: 7500 },
    ]);
  });

  it('counts a back-dated order as older than one entered before it', async () => {
    const orders = [await onCredit(2), await onCredit(2, '2027-01-10')];
    await pay(5000);
    expect(await balances(orders)).toEqual([5000, 0]);
  });

  it('settles only the order that it is for, and returns the rest as change', async () => {
    const [older, newer] = [await onCredit(2), await onCredit(3)];
    expect(await pay(10000, { orderId: newer.id })).toEqual({ paidCentavos: 7500, changeCentavos: 2500 });
    expect(await balances([older, newer])).toEqual([5000, 0]);
    expect(await station.get('orders', newer.id)).toMatchObject({ status: 'completed' });
  });

  it('happens once when saved twice', async () => {
    await onCredit(4);
    const same = { key: key() };
    await Promise.all([pay(3000, same), pay(3000, same)]);
    expect((await station.customer(customerId)).balanceCentavos).toBe(7000);
  });

  it('refuses zero, and money when nothing is owed', async () => {
    await expect(pay(100)).rejects.toMatchObject(refusal('nothingOwed'));
    await onCredit(1);
    await expect(pay(0)).rejects.toMatchObject(refusal('zeroAmount'));
  });

  it('counts as collected on its own day, while the sale stays on the day of the order', async () => {
    station.setClock('2027-01-31T10:00');
    await station.sell(4, { customerId, tenderedCentavos: 4000 });
    expect(await station.figures()).toMatchObject({ salesToday: 10000, cashToday: 4000, netProfit: 4000 });
    station.setClock('2027-02-02T10:00');
    await pay(6000);
    expect(await station.figures()).toMatchObject({ salesToday: 0, cashToday: 6000, netProfit: 6000 });
    station.setClock('2027-01-31T23:00');
    expect(await station.figures()).toMatchObject({ salesToday: 10000, netProfit: 4000 });
  });

  it('can be given an earlier day, but not a later one or one before its order', async () => {
    await onCredit(4, '2027-01-12');
    await expect(pay(1000, { day: '2027-01-16' })).rejects.toMatchObject(refusal('futureDay'));
    await expect(pay(1000, { day: '2027-01-11' })).rejects.toMatchObject(refusal('paidBeforeOrder'));
    await pay(1000, { day: '2027-01-13' });
    expect(await station.get('payments', 1)).toMatchObject({ day: '2027-01-13' });
    expect(await station.figures()).toMatchObject({ cashToday: 0, netProfit: 1000 });
  });
});

describe('an opening balance', () => {
  it('is owed and can be paid, but is no sale and no habit', async () => {
    customerId = await station.addCustomer('Ben', { openingCentavos: 35000 });
    await pay(20000);
    const { balanceCentavos, habit } = await station.customer(customerId);
    expect([balanceCentavos, habit.usualSize, await station.caps()]).toEqual([15000, undefined, 1000]);
    expect(await station.figures()).toMatchObject({ salesToday: 0, netProfit: 20000 });
    expect(await station.call(listDebtors, undefined)).toMatchObject([
      { name: 'Ben', balanceCentavos: 15000 },
    ]);
  });
});

describe('voiding a payment', () => {
  it('leaves it visible, counts it nowhere and lets the order be cancelled', async () => {
    const { id } = await station.sell(3, { customerId });
    await expect(station.call(cancelOrder, id)).rejects.toMatchObject(refusal('orderHasPayments'));
    await strike(1);
    expect(await station.call(orderDetail, id)).toMatchObject({
      order: { status: 'open', paidCentavos: 0 },
      payments: [{ amountCentavos: 7500, voided: { reason: 'Typed twice' } }],
    });
    expect(await station.figures()).toMatchObject({ cashToday: 0, netProfit: 0 });
    await expect(strike(1)).rejects.toMatchObject(refusal('paymentVoided'));
    expect(await station.call(cancelOrder, id)).toMatchObject({ status: 'cancelled' });
  });

  it('cancels an order that has no customer, unless it is given one', async () => {
    await station.sell(3);
    await station.sell(2);
    expect(await strike(1)).toMatchObject({ status: 'cancelled' });
    expect(await strike(2, customerId)).toMatchObject({ status: 'open', customerId });
    expect([(await station.customer(customerId)).balanceCentavos, await station.caps()]).toEqual([5000, 998]);
  });

  it('needs the owner and a reason', async () => {
    await station.sell(3);
    await expect(station.call(voidSum, { sumId: 1, reason: ' ' })).rejects.toMatchObject(
      refusal('textRequired'),
    );
    await station.signIn(STAFF);
    await expect(strike(1)).rejects.toMatchObject(refusal('notAllowed'));
  });

  it('is refused for money taken on a remitted run, but not for money paid ahead at the counter', async () => {
    const order = await station.order(customerId, 4, 4000);
    const runId = await station.plan([order]);
    await station.call(deliverStop, { runId, orderId: order.id });
    await station.call(confirmRemittance, { runId, cashCentavos: 6000, spentCentavos: 0 });
    expect(await station.call(orderDetail, order.id)).toMatchObject({
      payments: [{ remitted: false }, { remitted: true }],
    });
    await expect(strike(2)).rejects.toMatchObject(refusal('runRemitted'));
    expect(await strike(1)).toMatchObject({ status: 'delivered', paidCentavos: 6000 });
  });
});
