import { entries, keptOf, sum, usualExtra, type Bill } from '../books';
import { OWNER, STAFF, type Picker, type Work } from '../picker';
import * as drawer from './drawer';

type Form = { customerId: number; amountCentavos: number; method: string };

export function work(picker: Picker): Work {
  const { maybe, one, key, customer, amount, method, extra, on, dice } = picker;
  const form = (customerId?: number) => ({
    key: key(),
    customerId,
    amountCentavos: dice.pick([500, 2500, amount()]),
    method: method(),
  });
  return {
    ...drawer.work(picker),
    takePayment: [
      6,
      async () => {
        const debt = dice.chance(0.5)
          ? { orderId: (await one('orders'))?.id }
          : { customerId: await customer() };
        return [
          STAFF,
          {
            ...debt,
            key: key(),
            amountCentavos: amount(),
            method: method(),
            extra: extra(),
            paysWrittenOff: maybe(0.3, true),
          },
        ];
      },
    ],
    voidSum: [
      4,
      () =>
        on('sums', async ({ id }) => [
          OWNER,
          { sumId: id, reason: 'Mistake', customerId: maybe(0.5, await customer()) },
        ]),
    ],
    refundAdvance: [3, () => on('customers WHERE advanceCentavos', ({ id }) => [OWNER, form(id)])],
    moveDeposit: [
      4,
      async () => {
        const holder = maybe(0.7, await one('customers WHERE depositCentavos'));
        const kind = holder ? dice.pick(['depositRefund', 'depositKept', 'depositUsed']) : 'deposit';
        return [OWNER, { ...form(holder?.id ?? (await customer())), kind }];
      },
    ],
    writeOffDebt: [3, async () => [OWNER, { ...form(await customer()), reason: 'Moved away' }]],
    takeBackWriteOff: [
      1,
      () =>
        on('(SELECT customerId AS id FROM orders WHERE writtenOffCentavos)', ({ id }) => [OWNER, form(id)]),
    ],
  };
}

const age = (bill: Bill) => (bill.opening ? 0 : Date.parse(bill.day));
const writtenOff = (bills: Bill[], customerId?: number) =>
  bills
    .filter((bill) => bill.customerId === customerId && bill.writtenOff > 0)
    .sort((a, b) => age(a) - age(b));

function reinstate(bills: Bill[], amount: number) {
  const revived = new Map<Bill, number>();
  for (const bill of bills) {
    const part = Math.max(0, Math.min(amount, bill.writtenOff));
    bill.writtenOff -= part;
    amount -= part;
    revived.set(bill, part);
  }
  return revived;
}

export const audit = entries({
  ...drawer.audit,

  takePayment(form: Form & { orderId?: number; extra?: string; paysWrittenOff?: boolean }) {
    const bill = form.orderId ? this.bill(form.orderId) : undefined;
    const customerId = bill ? bill.customerId : form.customerId;
    const own = (bills: Bill[]) => bills.filter((each) => !bill || each === bill);
    const debts = own(this.debtsOf(customerId));
    const forgiven =
      (form.paysWrittenOff ?? debts.length === 0) ? own(writtenOff(this.bills, customerId)) : [];
    const older = bill ? this.debtsOf(customerId).filter((each) => each !== bill && this.isOut(each)) : [];
    const [due, old] = [
      sum(debts, this.owed) + sum(forgiven, (each) => each.writtenOff),
      sum(older, this.owed),
    ];
    const { amountCentavos: amount, method } = form;
    const kept = keptOf(amount, due, old, form.extra ?? usualExtra(amount, method, due, old));
    const revived = reinstate(forgiven, Math.min(amount, due) - sum(debts, this.owed));
    this.receive({ customerId, bill }, method, amount, kept, [...debts, ...forgiven, ...older]);
    this.takes.at(-1)!.revived = revived;
    this.spend(customerId);
    return amount - kept;
  },

  voidSum({ sumId, customerId }: { sumId: number; customerId?: number }) {
    const take = this.takes.find(({ id }) => id === sumId)!;
    if (take.customerId === undefined && customerId === undefined) {
      this.strike(({ bill }) => bill === take.bill);
      return void this.cancelOrder(take.bill!.id);
    }
    if (take.customerId === undefined) this.rename(take.bill, customerId);
    this.strike((each) => each === take);
    for (const bill of this.debtsOf(take.customerId).filter(this.isOut))
      bill.writtenOff += Math.min(take.revived?.get(bill) ?? 0, this.owed(bill));
    this.spend(take.customerId);
  },

  refundAdvance({ customerId, amountCentavos, method }: Form) {
    let left = amountCentavos;
    const from = this.takesOf(customerId).map((take) => {
      const amount = Math.min(left, this.unspent(take));
      left -= amount;
      return { take, amount };
    });
    this.record({
      kind: 'refund',
      customerId,
      cash: 0,
      ewallet: 0,
      [method]: -amountCentavos,
      worth: amountCentavos,
      from,
    });
  },

  moveDeposit({ kind, customerId, amountCentavos: worth, method }: Form & { kind: string }) {
    const moved = { deposit: worth, depositRefund: -worth }[kind] ?? 0;
    const take = this.record({ kind, customerId, cash: 0, ewallet: 0, [method]: moved, worth });
    this.pay(take, this.debtsOf(customerId));
  },

  writeOffDebt({ customerId, amountCentavos }: Form) {
    for (const bill of this.debtsOf(customerId).filter(this.isOut)) {
      const part = Math.min(amountCentavos, this.owed(bill));
      bill.writtenOff += part;
      amountCentavos -= part;
    }
  },

  takeBackWriteOff({ customerId, amountCentavos }: Form) {
    reinstate(writtenOff(this.bills, customerId).reverse(), amountCentavos);
    this.spend(customerId);
  },
});
