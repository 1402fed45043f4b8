import { takeMoney, type Settled, type Tender } from '../../domain/money/payments';
import * as corrections from '../../domain/orders/corrections';
import { command } from '../useCase';

/** For one order, or as a lump sum for all that a customer owes. */
export type CounterPayment = Tender & { key: string; orderId?: number; customerId?: number };

export const takePayment = command(
  'counter',
  async ({ book, load }, { orderId, customerId, ...tender }: CounterPayment): Promise<Settled> => {
    await load({ orderIds: [orderId], customerIds: [customerId] });
    const orders =
      orderId === undefined
        ? book.where('orders', (order) => order.customerId === customerId)
        : [book.get('orders', orderId)];
    return takeMoney(book, orders, tender);
  },
  {
    keyIn: 'payments',
    repeat: async (_, { key, amountCentavos }, store) => {
      const paidCentavos = await store.money.paidWithKey(key);
      return { paidCentavos, changeCentavos: Math.max(0, amountCentavos - paidCentavos) };
    },
  },
);

export const voidPayment = command('manage', async ({ store, book, load }, form: corrections.PaymentVoid) => {
  const payment = await store.records.find('payments', form.paymentId);
  await load({ orderIds: [payment?.orderId], customerIds: [form.customerId] });
  return corrections.voidPayment(book, form);
});
