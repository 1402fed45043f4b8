import type { Book } from '../book';
import {
  byType,
  containersIn,
  NO_CONTAINERS,
  reverseContainers,
  shiftContainers,
} from '../containers/containers';
import { bringBack } from '../customers/deletedCustomer';
import { checkPastDay, type Day } from '../days';
import { adjustSupplies, returnSupplies } from '../inventory/stock';
import { livePayments, strikePayment } from '../money/payments';
import type { Line, Order } from '../records';
import { demand } from '../refusal';
import { removeStop, replaceStop, stopOf, unlockedRun } from '../runs/runState';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { checkedTotal, priceItems, type Item } from './lines';
import { liveCustomer } from './orders';
import { balanceOf, isHandedOver, isVisit, reviseOrder } from './orderState';

/** How long after Save its author may undo an order, payment and all, without the owner. */
export const UNDO_WINDOW_MS = 5 * 60_000;

function liveOrder(book: Book, orderId: number): Order {
  const order = book.get('orders', orderId);
  demand(order.status !== 'cancelled', 'orderCancelled');
  return order;
}

/** A debt needs someone who can be asked for it. */
export function keepDebtor(book: Book, orderId: number): void {
  const order = book.get('orders', orderId);
  if (balanceOf(order) === 0) return;
  demand(order.customerId !== undefined, 'customerRequired');
  bringBack(book, order.customerId);
}

function redeliver(book: Book, order: Order, lines: Line[]): void {
  const products = book.where('products');
  const after = containersIn(lines, products);
  let before = containersIn(order.lines, products);
  if (order.runId !== undefined) {
    const stop = stopOf(unlockedRun(book, order.runId), order.id);
    before = stop.delivered ?? before;
    replaceStop(book, order.runId, { ...stop, delivered: after });
  }
  if (order.customerId === undefined) return;
  const cause = {
    customerId: order.customerId,
    reason: 'edit',
    orderId: order.id,
    runId: order.runId,
  } as const;
  shiftContainers(
    book,
    cause,
    byType((type) => after[type] - before[type]),
  );
}

export interface OrderEdit {
  orderId: number;
  items: Item[];
  /** Left out, the customer and the day stay as they are. */
  customerId?: number;
  day?: Day;
}

export function editOrder(book: Book, edit: OrderEdit): Order {
  const order = liveOrder(book, edit.orderId);
  demand(!order.opening, 'openingHasNoLines');
  demand(edit.items.length > 0 || isVisit(order), 'noLines');
  const customerId = edit.customerId ?? order.customerId;
  const delivered = order.type === 'delivery' && isHandedOver(order);
  if (customerId !== order.customerId) {
    liveCustomer(book, customerId);
    demand(!delivered, 'customerFixed');
  }
  const lines = priceItems(
    edit.items,
    book.where('products'),
    book.find('customers', customerId),
    order.lines,
  );
  const totalCentavos = checkedTotal(lines);
  demand(totalCentavos >= order.paidCentavos, 'totalBelowPaid', { paidCentavos: order.paidCentavos });
  if (delivered) redeliver(book, order, lines);
  if (isHandedOver(order)) adjustSupplies(book, order, lines);
  const day = checkPastDay(edit.day ?? order.day, order.day > book.stamp.day ? order.day : book.stamp.day);
  const edited = reviseOrder(book, order.id, { lines, totalCentavos, customerId, day });
  keepDebtor(book, order.id);
  return edited;
}

export function cancelOrder(book: Book, orderId: number): Order {
  const order = liveOrder(book, orderId);
  demand(order.paidCentavos === 0, 'orderHasPayments');
  returnSupplies(book, orderId);
  const run = book.find('runs', order.runId);
  if (run && order.status === 'assigned') {
    removeStop(book, run.id, orderId);
    return reviseOrder(book, orderId, { status: 'cancelled', runId: undefined });
  }
  if (run && isHandedOver(order)) {
    reverseContainers(book, run.id, orderId);
    if (run.status !== 'remitted') {
      replaceStop(book, run.id, {
        ...stopOf(run, orderId),
        delivered: NO_CONTAINERS,
        returned: NO_CONTAINERS,
      });
    }
  }
  return reviseOrder(book, orderId, { status: 'cancelled' });
}

export interface PaymentVoid {
  paymentId: number;
  reason: string;
  /** Who owes the amount, for an order that has no customer. Without one, that order is cancelled. */
  customerId?: number;
}

export function voidPayment(book: Book, { paymentId, reason, customerId }: PaymentVoid): Order {
  const { orderId } = book.get('payments', paymentId);
  strikePayment(book, paymentId, requiredText(reason, MAX_NOTE_LENGTH));
  const order = book.get('orders', orderId);
  if (order.customerId === undefined) {
    if (customerId === undefined && order.paidCentavos === 0) return cancelOrder(book, orderId);
    reviseOrder(book, orderId, { customerId: liveCustomer(book, customerId).id });
  }
  keepDebtor(book, orderId);
  return book.get('orders', orderId);
}

/** Takes back a sale just saved. It stays on record, cancelled, with its payment void. */
export function undoSale(book: Book, orderId: number): Order {
  const order = liveOrder(book, orderId);
  const payments = livePayments(book, (payment) => payment.orderId === orderId);
  demand(order.createdBy === book.stamp.by, 'notAllowed');
  const fresh = Date.parse(book.stamp.at) - Date.parse(order.createdAt) <= UNDO_WINDOW_MS;
  const untouched = order.type === 'walkin' || !isHandedOver(order);
  demand(fresh && untouched && payments.every((payment) => payment.at === order.createdAt), 'undoTooLate');
  for (const payment of payments) strikePayment(book, payment.id, 'Sale undone');
  return cancelOrder(book, orderId);
}
