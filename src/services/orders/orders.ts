import type { ListTotals, OrderCursor } from '../../data/queries/orders';
import { RELATED_COLLECTIONS, type RelatedCollection } from '../../data/queries/related';
import { Book } from '../../domain/book';
import * as cancelling from '../../domain/orders/cancelling';
import * as editing from '../../domain/orders/editing';
import type { OrderFilter } from '../../domain/orders/orderFilter';
import { isHandedOver } from '../../domain/orders/orderState';
import type { Customer, Order, OrderChange, Payment, Product, Records, Run, Sum } from '../../domain/records';
import { PAGE_SIZE, pageOf } from '../paging';
import { command, read } from '../useCase';

export type { ListTotals, OrderEntry } from '../../data/queries/orders';

export const listOrders = read(
  'counter',
  async ({ store }, { after, ...filter }: OrderFilter & { after?: OrderCursor }) => {
    const entries = await store.orders.page(filter, PAGE_SIZE, after);
    return pageOf(entries, ({ day, id }): OrderCursor => ({ day, id }));
  },
);

/** Two months at 150 orders a day. Adding up all of history would grow slower every year. */
export const MAX_TOTALLED_ORDERS = 10_000;

/** Null when the filter lets through more orders than are added up. */
export const orderTotals = read(
  'counter',
  async ({ store }, filter: OrderFilter): Promise<ListTotals | null> => {
    const totals = await store.orders.totals(filter, MAX_TOTALLED_ORDERS + 1);
    return totals.orders > MAX_TOTALLED_ORDERS ? null : totals;
  },
);

export interface PaymentEntry extends Payment {
  /** The whole sum that it is a part of. */
  sum: Sum;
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
  /** Money handed back when it was lowered. */
  refunds: Sum[];
  changes: (OrderChange & { name: string })[];
  run?: Pick<Run, 'id' | 'date' | 'status'> & { driverName: string };
  /** Delivered on a run that is now remitted, so its lines cannot change. */
  locked: boolean;
  /** Whether it could be undone within its five minutes. */
  undoable: boolean;
}

/** Null for an order that does not exist. */
export const orderDetail = read(
  'counter',
  async ({ store, today }, id: number): Promise<OrderDetail | null> => {
    const wanted = ['orders', 'customers', 'profiles', 'products', 'payments', 'sums', 'runs'] as const;
    const related = await store.related.of({ orderIds: [id] }, wanted);
    const book = Book.scratch({ at: '', day: today, by: 0 }, related);
    const order = book.find('orders', id);
    if (!order) return null;
    const nameOf = (profileId: number): string => book.get('profiles', profileId).name;
    const run = book.find('runs', order.runId);
    const parts = book.where('payments', (part) => part.orderId === id).sort((a, b) => a.id - b.id);
    return {
      order,
      customer: book.find('customers', order.customerId),
      authorName: nameOf(order.createdBy),
      products: related.products,
      payments: parts.map((part) => ({
        ...part,
        sum: book.get('sums', part.sumId),
        receiverName: nameOf(part.receivedBy),
        remitted: part.remittanceId !== undefined || book.find('runs', part.runId)?.status === 'remitted',
      })),
      refunds: book.where('sums', (sum) => sum.kind === 'refund' && sum.orderId === id),
      changes: (await store.orders.changes(id)).map((change) => ({ ...change, name: nameOf(change.by) })),
      run: run && { id: run.id, date: run.date, status: run.status, driverName: nameOf(run.driverId) },
      locked: run?.status === 'remitted' && isHandedOver(order),
      undoable: cancelling.isUndoable(book, order),
    };
  },
);

export type EditRecords = { [C in RelatedCollection]: Records[C][] };

/** All that an edit can touch, for the editor to try the rule on. PIN hashes stay behind. */
export const recordsForEdit = read(
  'counter',
  async (
    { store },
    { orderId, customerId }: Pick<editing.OrderEdit, 'orderId' | 'customerId'>,
  ): Promise<EditRecords> => {
    const related = await store.related.of(
      { orderIds: [orderId], customerIds: [customerId] },
      RELATED_COLLECTIONS,
    );
    return {
      ...related,
      profiles: related.profiles.map(({ id, name, role, active }) => ({ id, name, role, active })),
    };
  },
);

export const editOrder = command(
  'counter',
  async ({ book, load }, edit: editing.OrderEdit) => {
    await load({ orderIds: [edit.orderId], customerIds: [edit.customerId] });
    return editing.editOrder(book, edit);
  },
  {
    keyIn: 'orderChanges',
    repeat: async ({ orderId }, _, store) => (await store.records.find('orders', orderId)) as Order,
  },
);

export const cancelOrder = command('counter', async ({ book, load }, orderId: number) => {
  await load({ orderIds: [orderId] });
  return cancelling.cancelOrder(book, orderId);
});
