import type { Book } from '../book';
import { usualReturns } from '../containers/containers';
import { demand } from '../refusal';
import { containersFor } from './load';
import { unlockedRun } from './runState';
import { deliverStop, failStop, pendingIds, type DoorEntry, type Marking } from './stops';

/** One row of a paper list. With a reason it failed, and otherwise it was delivered. */
export interface ListedStop extends DoorEntry {
  orderId: number;
  failReason?: string;
}

export interface PaperList extends Marking {
  runId: number;
  stops: ListedStop[];
}

/** Marks every stop that is left, as the list has them. */
export function checkIn(book: Book, { runId, stops, ...marking }: PaperList): void {
  const pending = pendingIds(unlockedRun(book, runId));
  const listed = new Set(stops.map((stop) => stop.orderId));
  demand(stops.length === pending.length && pending.every((id) => listed.has(id)), 'stopsChanged');
  for (const { failReason, ...stop } of stops) {
    if (failReason === undefined) deliverStop(book, { ...stop, ...marking, runId });
    else failStop(book, { ...stop, ...marking, runId, reason: failReason });
  }
}

export function deliverRest(book: Book, list: Omit<PaperList, 'stops'>): void {
  const orderIds = pendingIds(unlockedRun(book, list.runId));
  const returns = usualReturns(
    orderIds.map((id) => ({
      full: containersFor(book, [id]),
      customer: book.find('customers', book.get('orders', id).customerId),
    })),
  );
  checkIn(book, {
    ...list,
    stops: orderIds.map((orderId, index) => ({ orderId, returned: returns[index] })),
  });
}
