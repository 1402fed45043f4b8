import type { OrderCursor } from '../../data/queries/orders';
import * as corrections from '../../domain/orders/corrections';
import type { OrderFilter } from '../../domain/orders/orderFilter';
import { isHandedOver } from '../../domain/orders/orderState';
import type { Customer, Order, Payment, Product, Run } from '../../domain/records';
import { PAGE_SIZE, pageOf } from '../paging';
import { command, read } from '../useCase';

export type { OrderEntry } from '../../data/queries/orders';

export const listOrders = read(
  'counter',
  async ({ store }, { after, ...filter }: OrderFilter & { after?: OrderCursor }) => {
    const entries = await store.orders.page(filter, PAGE_SIZE, after);
    return pageOf(entries, ({ day, id }): OrderCursor => ({ day, id }));
  },
);

export interface PaymentEntry extends Payment {
  receiverName: string;
  /** Taken on a run that is now remitted, so it cannot be voided. */
  remitted: boolean;
}

export interface OrderDetail {
  order: Order;
  customer?: Customer;
  authorName: string;
  /** Every product, so that a line keeps its name after its product is taken off sale. */
  products: Product[];
  /** Oldest first, void ones included. */
  payments: PaymentEntry[];
  run?: Pick<Run, 'id' | 'date' | 'status'> & { driverName: string };
  /** Delivered on a run that is now remitted, so its lines cannot change. */
  locked: boolean;
}

const AROUND_AN_ORDER = ['orders', 'customers', 'profiles', 'products', 'payments', 'runs'] as const;

/** Null for an order that does not exist. */
export const orderDetail = read('counter', async ({ store }, id: number): Promise<OrderDetail | null> => {
  const near = await store.related.of({ orderIds: [id] }, AROUND_AN_ORDER);
  const order = near.orders.find((candidate) => candidate.id === id);
  if (!order) return null;
  const nameOf = (profileId: number): string =>
    near.profiles.find((each) => each.id === profileId)?.name ?? '';
  const runOf = ({ runId }: Order | Payment): Run | undefined => near.runs.find((each) => each.id === runId);
  const run = runOf(order);
  return {
    order,
    customer: near.customers.find((customer) => customer.id === order.customerId),
    authorName: nameOf(order.createdBy),
    products: near.products,
    payments: near.payments
      .sort((a, b) => a.id - b.id)
      .map((payment) => ({
        ...payment,
        receiverName: nameOf(payment.receivedBy),
        remitted: payment.remittanceId !== undefined || runOf(payment)?.status === 'remitted',
      })),
    run: run && { id: run.id, date: run.date, status: run.status, driverName: nameOf(run.driverId) },
    locked: run?.status === 'remitted' && isHandedOver(order),
  };
});

export const editOrder = command('counter', async ({ book, load }, edit: corrections.OrderEdit) => {
  await load({ orderIds: [edit.orderId], customerIds: [edit.customerId] });
  return corrections.editOrder(book, edit);
});

export const cancelOrder = command('counter', async ({ book, load }, orderId: number) => {
  await load({ orderIds: [orderId] });
  return corrections.cancelOrder(book, orderId);
});
