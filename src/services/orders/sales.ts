import * as corrections from '../../domain/orders/corrections';
import { sell, type Sale, type Ticket } from '../../domain/orders/orders';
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
    repeat: (order, ticket) => ({
      order,
      changeCentavos: Math.max(0, ticket.tenderedCentavos - order.totalCentavos),
    }),
  },
);

export const isTicketSaved = read('counter', async ({ store }, key: string) => {
  return (await store.records.withKey('orders', key)) !== undefined;
});

export const undoSale = command('counter', async ({ book, load }, orderId: number) => {
  await load({ orderIds: [orderId] });
  return corrections.undoSale(book, orderId);
});
