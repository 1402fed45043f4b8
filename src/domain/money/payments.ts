import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { balanceOf, oldestFirst, reviseOrder } from '../orders/orderState';
import { checkPositiveAmount } from '../pesos';
import { sumOf } from '../quantity';
import type { Order, Payment, PaymentMethod } from '../records';
import { demand } from '../refusal';
import { replaceStop, stopOf, unlockedRun } from '../runs/runState';

type Source = Pick<Payment, 'method' | 'day' | 'runId' | 'stopOrderId' | 'key'>;

export interface Settled {
  paidCentavos: number;
  changeCentavos: number;
}

/** Spreads money over orders in the order given. Only what settles a debt is stored; the rest is change. */
export function settle(
  book: Book,
  orders: readonly Order[],
  tenderedCentavos: number,
  source: Source,
): Settled {
  let left = tenderedCentavos;
  for (const { id } of orders) {
    const order = book.get('orders', id);
    const amountCentavos = Math.min(left, balanceOf(order));
    if (amountCentavos === 0) continue;
    book.add('payments', {
      ...source,
      orderId: id,
      amountCentavos,
      receivedBy: book.stamp.by,
      at: book.stamp.at,
    });
    reviseOrder(book, id, { paidCentavos: order.paidCentavos + amountCentavos });
    left -= amountCentavos;
  }
  return { paidCentavos: tenderedCentavos - left, changeCentavos: left };
}

export interface Tender {
  amountCentavos: number;
  method: PaymentMethod;
  day?: Day;
  key?: string;
}

/** Money handed over at the counter for one order, or as a lump sum for all of a customer's. */
export function takeMoney(book: Book, orders: readonly Order[], tender: Tender): Settled {
  const day = checkPastDay(tender.day, book.stamp.day);
  const unpaid = oldestFirst(orders);
  const amount = checkPositiveAmount(tender.amountCentavos);
  demand(unpaid.length > 0, 'nothingOwed');
  // Money dated before an order cannot have been for it, and must not be handed back as change either.
  const owedThen = unpaid.filter((order) => order.opening || order.day <= day);
  demand(owedThen.length === unpaid.length || amount <= sumOf(owedThen, balanceOf), 'paidBeforeOrder');
  return settle(book, owedThen, amount, { method: tender.method, day, key: tender.key });
}

export function livePayments(book: Book, test: (payment: Payment) => boolean): Payment[] {
  return book.where('payments', (payment) => !payment.voided && test(payment)).sort((a, b) => a.id - b.id);
}

/** The payment stays visible and counts nowhere. Cash taken at a stop also leaves that stop. */
export function strikePayment(book: Book, paymentId: number, reason: string): void {
  const payment = book.get('payments', paymentId);
  demand(!payment.voided, 'paymentVoided');
  demand(payment.remittanceId === undefined, 'runRemitted');
  if (payment.runId !== undefined) {
    const stop = stopOf(unlockedRun(book, payment.runId), payment.stopOrderId);
    const cash = payment.method === 'cash' ? payment.amountCentavos : 0;
    replaceStop(book, payment.runId, {
      ...stop,
      collectedCentavos: Math.max(0, stop.collectedCentavos - cash),
    });
  }
  book.update('payments', paymentId, { voided: { reason, by: book.stamp.by, at: book.stamp.at } });
  const { paidCentavos } = book.get('orders', payment.orderId);
  reviseOrder(book, payment.orderId, { paidCentavos: paidCentavos - payment.amountCentavos });
}
