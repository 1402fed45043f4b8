import type { Book, Stamp } from '../book';
import { isDriversPhone } from '../phone/driversPhone';
import type { Order } from '../records';
import { demand } from '../refusal';
import { isHandedOver } from './orderState';

/** How long after Save its author may correct or undo an order without the owner. */
export const UNDO_WINDOW_MS = 5 * 60_000;

export function isFresh(order: Pick<Order, 'createdAt'>, at: Stamp['at']): boolean {
  return Math.abs(Date.parse(at) - Date.parse(order.createdAt)) <= UNDO_WINDOW_MS;
}

export function isOwner(book: Book): boolean {
  return book.get('profiles', book.stamp.by).role === 'owner';
}

/** A screen answers this refusal by asking for the owner's PIN, and trying again as the owner. */
export function demandOwner(book: Book): void {
  // A driver's phone has no owner to ask. The tablet asks, when it is handed the run.
  demand(isOwner(book) || isDriversPhone(book.where('profiles')), 'ownerNeeded');
}

/** Whether lowering, cancelling, moving or renaming this order is for the owner alone. */
export function isGuarded(book: Book, order: Order): boolean {
  const ownAndFresh = order.createdBy === book.stamp.by && isFresh(order, book.stamp.at);
  return order.opening === true || ((isHandedOver(order) || order.paidCentavos > 0) && !ownAndFresh);
}
