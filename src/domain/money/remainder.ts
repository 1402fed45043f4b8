import type { Book } from '../book';
import { cancelOrder } from '../orders/corrections';
import { linesBeyond, totalOf } from '../orders/lines';
import { openOrder } from '../orders/orders';
import { isWaiting, reviseOrder } from '../orders/orderState';
import type { Line, Order } from '../records';
import { demand } from '../refusal';
import { livePayments } from './payments';

function shiftPaid(book: Book, fromId: number, toId: number, centavos: number): void {
  reviseOrder(book, fromId, { paidCentavos: book.get('orders', fromId).paidCentavos - centavos });
  reviseOrder(book, toId, { paidCentavos: book.get('orders', toId).paidCentavos + centavos });
}

/**
 * When a customer takes less than was paid ahead, the rest becomes a new waiting order that carries the
 * rest of the money. The money keeps its day, method and receiver, so no day's takings change.
 */
export function splitRemainder(book: Book, order: Order, taken: readonly Line[]): number | undefined {
  let excess = order.paidCentavos - totalOf(taken);
  if (excess <= 0) return undefined;
  const { customerId, type, day } = order;
  const remainder = openOrder(book, linesBeyond(order.lines, taken), { customerId, type, day });
  for (const payment of livePayments(book, (each) => each.orderId === order.id).reverse()) {
    const part = Math.min(excess, payment.amountCentavos);
    if (part === 0) continue;
    if (part === payment.amountCentavos) {
      book.update('payments', payment.id, { orderId: remainder.id });
    } else {
      book.update('payments', payment.id, { amountCentavos: payment.amountCentavos - part });
      book.add('payments', {
        ...payment,
        orderId: remainder.id,
        amountCentavos: part,
        splitFromId: payment.id,
      });
    }
    shiftPaid(book, order.id, remainder.id, part);
    excess -= part;
  }
  return remainder.id;
}

/** Gives the money back to the order that it was split from, and cancels the remainder. */
export function rejoinRemainder(book: Book, orderId: number, remainderId: number): void {
  const remainder = book.get('orders', remainderId);
  if (remainder.status === 'cancelled') return;
  const untouched = isWaiting(remainder) && remainder.runId === undefined;
  const sameCustomer = remainder.customerId === book.get('orders', orderId).customerId;
  demand(untouched && sameCustomer, 'remainderMovedOn', { number: remainder.number });
  for (const part of livePayments(book, (payment) => payment.orderId === remainderId)) {
    const whole = book.find('payments', part.splitFromId);
    if (whole && !whole.voided && whole.orderId === orderId) {
      book.update('payments', whole.id, { amountCentavos: whole.amountCentavos + part.amountCentavos });
      book.remove('payments', part.id);
    } else {
      book.update('payments', part.id, { orderId });
    }
    shiftPaid(book, remainderId, orderId, part.amountCentavos);
  }
  cancelOrder(book, remainderId);
}
