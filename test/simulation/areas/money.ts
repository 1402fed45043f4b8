import { entries } from '../books';
import { OWNER, STAFF, type Picker, type Work } from '../picker';

type Seen = { orderId: number; amountCentavos: number; method: string; at: string };

export function work({ maybe, one, key, customer, amount, method, on, dice }: Picker): Work {
  return {
    takePayment: [
      5,
      async () => {
        const debt = dice.chance(0.5)
          ? { orderId: (await one('orders'))?.id }
          : { customerId: await customer() };
        return [STAFF, { ...debt, key: key(), amountCentavos: amount(), method: method() }];
      },
    ],
    voidPayment: [
      3,
      () =>
        on('payments', async (seen) => [
          OWNER,
          { paymentId: seen.id, seen, reason: 'Mistake', customerId: maybe(0.5, await customer()) },
        ]),
    ],
  };
}

export const audit = entries({
  takePayment(form: { orderId?: number; customerId?: number; amountCentavos: number; method: string }) {
    const bills = form.orderId ? [this.bill(form.orderId)] : this.debtsOf(form.customerId);
    return this.pay(bills, form.amountCentavos, form.method);
  },

  voidPayment({ seen, customerId }: { seen: Seen; customerId?: number }) {
    const bill = this.bill(seen.orderId);
    const struck = this.money.find(
      (money) =>
        money.bill === bill &&
        money.at === seen.at &&
        money.method === seen.method &&
        money.amount === seen.amountCentavos,
    );
    this.money = this.money.filter((money) => money !== struck);
    bill.customerId ??= customerId;
    if (bill.customerId === undefined) this.cancelOrder(bill.id);
  },
});
