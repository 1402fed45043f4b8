import { entries, keptOf, none, sum, usualExtra, worth, type Bill, type Pair, type Wanted } from '../books';
import { OWNER, STAFF, type Picker, type Work } from '../picker';

export function work({
  maybe,
  key,
  customer,
  amount,
  method,
  extra,
  counts,
  pastDay,
  items,
  on,
  dice,
}: Picker): Work {
  const staffOrOwner = () => dice.pick([STAFF, OWNER]);
  return {
    saveSale: [
      18,
      async () => {
        const ticket = {
          key: key(),
          type: dice.pick(['walkin', 'delivery', 'delivery']),
          items: items(),
          method: method(),
        };
        const customerId = maybe(ticket.type === 'walkin' ? 0.5 : 0.98, await customer());
        const choices = { extra: extra(), lent: maybe(0.1, counts()), day: maybe(0.1, pastDay()) };
        const terms = { onCredit: maybe(0.2, true), delivered: maybe(0.15, { returned: counts() }) };
        return [STAFF, { ...ticket, ...choices, ...terms, customerId, tenderedCentavos: amount() }];
      },
    ],
    undoSale: [3, () => on('orders', ({ id }) => [staffOrOwner(), id], 2)],
    editOrder: [
      7,
      () =>
        on('orders', async ({ id }) => [
          staffOrOwner(),
          {
            orderId: id,
            items: items(),
            customerId: maybe(0.3, await customer()),
            day: maybe(0.2, pastDay()),
            settleBy: maybe(0.5, method()),
          },
        ]),
    ],
    cancelOrder: [
      3,
      () => on(dice.pick(['orders', 'orders WHERE paidCentavos = 0']), ({ id }) => [staffOrOwner(), id]),
    ],
  };
}

interface Ticket {
  type: string;
  items: Wanted[];
  customerId?: number;
  tenderedCentavos: number;
  method: string;
  extra?: string;
  lent?: Pair;
  onCredit?: boolean;
  delivered?: { returned: Pair };
  day?: string;
}

export const audit = entries({
  saveSale(sale: Ticket) {
    const { customerId, day, tenderedCentavos: amount, method } = sale;
    const lines = this.price(sale.items, customerId);
    const older = customerId === undefined ? [] : this.debtsOf(customerId).filter(this.isOut);
    const place = sale.type === 'walkin' ? 'counter' : sale.delivered ? 'delivered' : 'waiting';
    const bill = this.open({ customerId, day, lines, place, onCredit: sale.onCredit });
    if (place === 'delivered') {
      // A delivery from paper has a door, on no run.
      bill.door = { run: { doors: [], spares: none() }, bill, outcome: 'delivered', applied: none() };
      this.shift(customerId!, this.lent(lines), sale.delivered!.returned, bill.door);
    }
    if (this.isOut(bill)) this.use(bill, [], lines, bill.day);
    if (place === 'counter' && sale.lent) this.shift(customerId!, (bill.lent = sale.lent), none());
    const [due, old] = [this.owed(bill), sum(older, this.owed)];
    const extra =
      customerId === undefined ? 'giveBack' : (sale.extra ?? usualExtra(amount, method, due, old));
    const kept = keptOf(amount, due, old, extra);
    this.receive({ customerId, bill, day, withSale: true }, method, amount, kept, [bill, ...older]);
    this.spend(customerId);
    return amount - kept;
  },

  undoSale(orderId: number) {
    this.strike((take) => take.withSale && take.bill?.id === orderId);
    this.cancelOrder(orderId);
  },

  cancelOrder(orderId: number) {
    const bill = this.bill(orderId);
    this.free(bill, Infinity, (money) => money.ahead);
    this.restock(bill);
    if (bill.place === 'onRun') this.leave(bill.door!);
    if (bill.place === 'delivered') this.unshift(bill.door!);
    if (bill.place === 'delivered') this.handOver(bill.door!, none());
    if (bill.lent) this.shift(bill.customerId!, none(), bill.lent);
    Object.assign(bill, { place: 'cancelled', writtenOff: 0 });
    this.spend(bill.customerId);
  },

  /** Money that was for this bill alone goes with it. */
  rename(bill: Bill, customerId: number) {
    const former = bill.customerId;
    const own = this.takes.filter((take) => take.bill === bill && !take.door);
    const alone =
      own.every(
        (take) => this.unspent(take) === 0 && (take.from ?? []).every((part) => own.includes(part.take)),
      ) &&
      this.money.every((money) => !own.includes(money.take) || money.bill === bill) &&
      this.takes.every(
        (take) => own.includes(take) || !take.from?.some((part) => part.amount && own.includes(part.take)),
      );
    this.free(bill, Infinity, (money) => !alone || !own.includes(money.take));
    for (const take of own) Object.assign(take, alone ? { customerId } : { withSale: false });
    if (bill.lent) this.shift(former!, none(), bill.lent);
    if (bill.lent) this.shift(customerId, bill.lent, none());
    Object.assign(bill, { customerId, writtenOff: 0 });
    this.spend(former);
  },

  editOrder(edit: {
    orderId: number;
    items: Wanted[];
    customerId?: number;
    day?: string;
    settleBy?: string;
  }) {
    const bill = this.bill(edit.orderId);
    if (edit.customerId !== undefined && edit.customerId !== bill.customerId)
      this.rename(bill, edit.customerId);
    const { customerId } = bill;
    const lines = this.price(edit.items, customerId, bill.lines);
    if (this.isOut(bill)) this.use(bill, bill.lines, lines);
    if (bill.place === 'delivered')
      this.shift(customerId!, this.lent(lines), this.lent(bill.lines), bill.door);
    if (bill.place === 'delivered') this.handOver(bill.door!, this.lent(lines));
    if (edit.day && edit.day !== bill.day) {
      for (const take of this.takes) if (take.withSale && take.bill === bill) take.day = edit.day;
      if (this.isOut(bill) && !bill.door?.run.doors.length) this.redateUse(bill, edit.day);
      bill.day = edit.day;
    }

    const added = worth(lines) - worth(bill.lines);
    bill.lines = lines;
    bill.writtenOff = Math.max(0, Math.min(bill.writtenOff, worth(lines) - this.paid(bill)));
    const from = this.free(bill, -this.owed(bill)).filter(({ ahead }) => !ahead);
    if (from.length === 0) this.spend(customerId, bill);
    if (edit.settleBy) {
      const withSale = Date.parse(this.now.at) - Date.parse(bill.at) <= 300_000;
      const what = { customerId, bill, withSale, day: withSale ? bill.day : undefined };
      const [back, more] = [sum(from, ({ amount }) => amount), Math.max(0, Math.min(added, this.owed(bill)))];
      if (back)
        this.record({
          ...what,
          kind: 'refund',
          cash: 0,
          ewallet: 0,
          [edit.settleBy]: -back,
          worth: back,
          from,
        });
      this.receive(what, edit.settleBy, more, more, [bill]);
    }
    this.spend(customerId);
  },
});
