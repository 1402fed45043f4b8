import * as corrections from '../domain/corrections';
import { command } from './useCase';

export const editOrder = command('counter', async ({ book, load }, edit: corrections.OrderEdit) => {
  await load({ orderIds: [edit.orderId], customerIds: [edit.customerId] });
  return corrections.editOrder(book, edit);
});

export const cancelOrder = command('counter', async ({ book, load }, orderId: number) => {
  await load({ orderIds: [orderId] });
  return corrections.cancelOrder(book, orderId);
});
