import { entries, type Wanted } from '../books';
import { STAFF, type Picker, type Work } from '../picker';

export function work({ maybe, key, customer, amount, method, pastDay, items, on, dice }: Picker): Work {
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
        return [STAFF, { ...ticket, customerId, tenderedCentavos: amount(), day: maybe(0.1, pastDay()) }];
      },
    ],
    undoSale: [2, () => on('orders', ({ id }) => [STAFF, id], 1)],
    editOrder: [
      5,
      () =>
        on('orders', async ({ id }) => [
          STAFF,
          { orderId: id, items: items(), customerId: maybe(0.3, await customer()) },
        ]),
    ],
    cancelOrder: [
      3,
      () => on(dice.pick(['orders', 'orders WHERE paidCentavos = 0']), ({ id }) => [STAFF, id]),
    ],
  };
}

export const audit = entries({
  saveSale(sale: {
    type: string;
    items: Wanted[];
    customerId?: number;
    tenderedCentavos: number;
    method: string;
    day?: string;
  }) {
    const { customerId, day } = sale;
    const lines = this.price(sale.items, customerId);
    const bill = this.open({ customerId, day, lines, place: sale.type === 'walkin' ? 'counter' : 'waiting' });
    if (this.isOut(bill)) this.use(bill, [], lines);
    return this.pay([bill], sale.tenderedCentavos, sale.method, day);
  },

  undoSale(orderId: number) {
    this.money = this.money.filter((money) => money.bill.id !== orderId);
    this.cancelOrder(orderId);
  },

  cancelOrder(orderId: number) {
    const bill = this.bill(orderId);
    this.restock(bill);
    if (bill.place === 'onRun') this.leave(bill.door!);
    if (bill.place === 'delivered') this.unshift(bill.door!);
    bill.place = 'cancelled';
  },

  editOrder(edit: { orderId: number; items: Wanted[]; customerId?: number }) {
    const bill = this.bill(edit.orderId);
    bill.customerId = edit.customerId ?? bill.customerId;
    const lines = this.price(edit.items, bill.customerId, bill.lines);
    if (this.isOut(bill)) this.use(bill, bill.lines, lines);
    if (bill.place === 'delivered')
      this.shift(bill.customerId!, this.lent(lines), this.lent(bill.lines), bill.door);
    bill.lines = lines;
  },
});
