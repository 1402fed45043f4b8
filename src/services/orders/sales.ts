import * as cancelling from '../../domain/orders/cancelling';
import { sell, type Sale, type Ticket } from '../../domain/orders/selling';
import { command, read } from '../useCase';

/** Saving the same ticket again, after a double tap or a crash, gives back the first order. */
export const saveSale = command(
  'counter',
  async ({ book, load }, ticket: Ticket): Promise<Sale> => {
    await load({ customerIds: [ticket.customerId] });
    return sell(book, ticket);
  },
  {
    keyIn: 'orders',
    repeat: async (order, ticket, store) => {
      const keptCentavos = (await store.money.sumOfSale(order.id))?.amountCentavos ?? 0;
      return { order, changeCentavos: Math.max(0, ticket.tenderedCentavos - keptCentavos) };
    },
  },
);

export const isTicketSaved = read('counter', async ({ store }, key: string) => {
  return (await store.records.withKey('orders', key)) !== undefined;
});

export const undoSale = command('counter', async ({ book, load }, orderId: number) => {
  await load({ orderIds: [orderId] });
  return cancelling.undoSale(book, orderId);
});
