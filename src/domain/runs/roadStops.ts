import type { Book } from '../book';
import { cancel } from '../orders/cancelling';
import type { Item } from '../orders/lines';
import { openDelivery } from '../orders/orders';
import type { Order } from '../records';
import { demand } from '../refusal';
import { assignOrders, reorderStops } from './runPlan';
import { isPending, pendingStop, replaceStop, stopOf, unlockedRun } from './runState';
import { deliverStop, pendingIds, type DoorEntry, type Marking, type StopAddress } from './stops';

export interface RoadStop extends Marking {
  key: string;
  runId: number;
  customerId: number;
  /** None for a stop that only collects money or empties. */
  items: Item[];
  /** Marks it delivered in the same step, so that no order exists without its outcome. */
  door?: DoorEntry;
}

/** Makes an order on the road and puts it first among the pending stops. */
export function addRoadStop(
  book: Book,
  { key, runId, customerId, items, door, ...marking }: RoadStop,
): Order {
  const waiting = pendingIds(unlockedRun(book, runId));
  const { id } = book.backdated(marking.day, () => openDelivery(book, customerId, items, key));
  assignOrders(book, runId, [id]);
  replaceStop(book, runId, { ...pendingStop(id), onRoad: true });
  reorderStops(book, runId, [id, ...waiting]);
  if (door) deliverStop(book, { ...door, ...marking, runId, orderId: id });
  return book.get('orders', id);
}

/** Takes back a stop that the driver added by mistake. */
export function removeRoadStop(book: Book, { runId, orderId }: StopAddress): void {
  const stop = stopOf(unlockedRun(book, runId), orderId);
  demand(stop.onRoad, 'notAllowed');
  demand(isPending(stop), 'stopAlreadyMarked');
  cancel(book, orderId, 'cancel');
}
