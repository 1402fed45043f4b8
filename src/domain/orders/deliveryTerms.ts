import type { Book } from '../book';
import { checkDay, type Day } from '../days';
import type { Customer, Order } from '../records';
import { demand } from '../refusal';
import { optionalText } from '../text';
import { balanceOf, isWaiting, reviseOrder } from './orderState';

/** When a delivery goes out, what its driver is told, and whether they collect for it. */
export type DeliveryTerms = Pick<Order, 'deliverOn' | 'driverNote' | 'onCredit'>;

export function checkTerms({ deliverOn, driverNote, onCredit }: DeliveryTerms): DeliveryTerms {
  return {
    deliverOn: deliverOn === undefined ? undefined : checkDay(deliverOn),
    driverNote: optionalText(driverNote),
    onCredit: onCredit || undefined,
  };
}

export function isToDeliver(order: Order): boolean {
  return isWaiting(order) || order.status === 'assigned';
}

export function changeTerms(book: Book, orderId: number, terms: DeliveryTerms): Order {
  const order = book.get('orders', orderId);
  demand(isToDeliver(order), 'alreadyDelivered', { number: order.number });
  return reviseOrder(book, orderId, checkTerms(terms));
}

/** Whether it stays out of the planning for `day`. */
export function isForLater({ deliverOn }: DeliveryTerms, day: Day): boolean {
  return deliverOn !== undefined && deliverOn > day;
}

/** A delivery that is merely not paid yet is cash on delivery. */
export function isOnCredit(
  order: DeliveryTerms | undefined,
  customer: Pick<Customer, 'paysLater'> | undefined,
): boolean {
  return Boolean(order?.onCredit || customer?.paysLater);
}

export function toCollectFor(order: Order, customer: Customer | undefined): number {
  return isOnCredit(order, customer) ? 0 : balanceOf(order);
}
