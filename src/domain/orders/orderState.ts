import type { Book } from '../book';
import type { Order } from '../records';

export function balanceOf(order: Order): number {
  if (order.status === 'cancelled') return 0;
  return Math.max(0, order.totalCentavos - order.paidCentavos - (order.writtenOffCentavos ?? 0));
}

/** Whether the goods have left the station. Handing over the counter is delivering. */
export function isHandedOver(order: Pick<Order, 'type' | 'status'>): boolean {
  if (order.status === 'cancelled') return false;
  return order.type === 'walkin' || order.status === 'delivered' || order.status === 'completed';
}

/** A delivery in Unassigned. The app stores a failed one as open, but a backup may say "failed". */
export function isWaiting(order: Order): boolean {
  return order.type === 'delivery' && (order.status === 'open' || order.status === 'failed');
}

/** An order that exists only so that a run can stop for money or empties. */
export function isVisit(order: Pick<Order, 'lines' | 'opening'>): boolean {
  return order.lines.length === 0 && !order.opening;
}

/** Changes an order, and keeps its status in step with what is paid. */
export function reviseOrder(book: Book, orderId: number, fields: Partial<Order>): Order {
  const order = { ...book.get('orders', orderId), ...fields };
  if (isHandedOver(order)) {
    const unpaid = order.type === 'walkin' ? 'open' : 'delivered';
    order.status = balanceOf(order) > 0 ? unpaid : 'completed';
  }
  return book.put('orders', order);
}

/** The opening balance first, then by day. */
export function byAge(orders: readonly Order[]): Order[] {
  const rank = (order: Order): string => (order.opening ? '' : order.day);
  return [...orders].sort((a, b) => (rank(a) === rank(b) ? a.id - b.id : rank(a) < rank(b) ? -1 : 1));
}

/** A customer's unpaid orders in the order that a lump sum settles them. */
export function unpaidOf(orders: readonly Order[], customerId: number | undefined): Order[] {
  if (customerId === undefined) return [];
  return byAge(orders.filter((order) => order.customerId === customerId && balanceOf(order) > 0));
}

/** What can be collected beside an order: opening balances, and other orders handed over and not paid for. */
export function oldDebts(orders: readonly Order[], beside: { id?: number; customerId?: number }): Order[] {
  return unpaidOf(orders, beside.customerId).filter((order) => order.id !== beside.id && isHandedOver(order));
}
