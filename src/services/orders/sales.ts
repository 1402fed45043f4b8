import * as corrections from '../../domain/orders/corrections';
import { sell, type Sale, type Ticket } from '../../domain/orders/orders';
import { command, read } from '../useCase';

/** Saving the same ticket again, after a double tap or a crash, gives back the first order. */
export const saveSale = command('counter', async ({ store, book, load }, ticket: Ticket): Promise<Sale> => {
  const [order] = await store.records.withKey('orders', ticket.key);
  if (order) return { order, changeCentavos: Math.max(0, ticket.tenderedCentavos - order.totalCentavos) };
  await load({ customerIds: [ticket.customerId] });
  return sell(book, ticket);
});

export const isTicketSaved = read('counter', async ({ store }, key: string) => {
  return (await store.records.withKey('orders', key)).length > 0;
});

export const undoSale = command('counter', async ({ book, load }, orderId: number) => {
  await load({ orderIds: [orderId] });
  return corrections.undoSale(book, orderId);
});
