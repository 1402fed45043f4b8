import type { Book } from '../book';
import { cancelOrder } from '../orders/cancelling';
import { demand } from '../refusal';
import { isPending, stopOf, unlockedRun } from './runState';
import type { StopAddress } from './stops';

/** Takes back a stop that the driver added by mistake. Failing it would leave an order that nobody made. */
export function removeRoadStop(book: Book, { runId, orderId }: StopAddress): void {
  const stop = stopOf(unlockedRun(book, runId), orderId);
  demand(stop.onRoad, 'notAllowed');
  demand(isPending(stop), 'stopAlreadyMarked');
  cancelOrder(book, orderId);
}
