import { takeMoney, type Settled, type Tender } from '../../domain/money/payments';
import * as corrections from '../../domain/orders/corrections';
import { sumOf } from '../../domain/quantity';
import { command } from '../useCase';

/** For one order, or as a lump sum for all that a customer owes. */
export type CounterPayment = Tender & { key: string; orderId?: number; customerId?: number };

export const takePayment = command(
  'counter',
  async ({ store, book, load }, { orderId, customerId, ...tender }: CounterPayment): Promise<Settled> => {
    const earlier = await store.records.withKey('payments', tender.key);
    if (earlier.length > 0) {
      const paidCentavos = sumOf(earlier, (payment) => payment.amountCentavos);
      return { paidCentavos, changeCentavos: Math.max(0, tender.amountCentavos - paidCentavos) };
    }
    await load({ orderIds: [orderId], customerIds: [customerId] });
    const orders =
      orderId === undefined
        ? book.where('orders', (order) => order.customerId === customerId)
        : [book.get('orders', orderId)];
    return takeMoney(book, orders, tender);
  },
);

export const voidPayment = command('manage', async ({ store, book, load }, form: corrections.PaymentVoid) => {
  const payment = await store.records.find('payments', form.paymentId);
  await load({ orderIds: [payment?.orderId], customerIds: [form.customerId] });
  return corrections.voidPayment(book, form);
});
