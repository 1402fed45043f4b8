import type { Book } from '../book';
import { reverseContainers } from '../containers/containers';
import { bringBack } from '../customers/deletedCustomer';
import { returnSupplies } from '../inventory/stock';
import { freeParts, spendAdvance } from '../money/parts';
import { liveSums, strikeSums } from '../money/sums';
import { reinstate } from '../money/writeOffs';
import { cancelOrder } from '../orders/cancelling';
import { checkedTotal } from '../orders/lines';
import { isWaiting, reviseOrder } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Order, Stop, Sum } from '../records';
import { demand } from '../refusal';
import { pendingStop, removeStop, replaceStop, stopOf, unlockedRun } from './runState';
import type { StopAddress } from './stops';

/** Takes what was paid ahead and not taken back from the orders that it went on to pay. */
function reclaimFreed(book: Book, stop: Stop, order: Order): void {
  for (const { orderId, centavos } of stop.freedTo ?? []) {
    if (book.get('orders', orderId).customerId === order.customerId) freeParts(book, orderId, centavos);
  }
  const remainder = book.find('orders', stop.remainderOrderId);
  if (!remainder || remainder.status === 'cancelled') return;
  const untouched = isWaiting(remainder) && remainder.runId === undefined;
  demand(untouched && remainder.customerId === order.customerId, 'remainderMovedOn', {
    number: remainder.number,
  });
  freeParts(book, remainder.id, remainder.paidCentavos);
  cancelOrder(book, remainder.id);
}

/** Puts the order back on its stop, as it was planned. */
function restoreOrder(book: Book, runId: number, stop: Stop, order: Order): void {
  const lines = stop.plannedLines ?? order.lines;
  const totalCentavos = stop.plannedLines ? checkedTotal(lines) : order.totalCentavos;
  const failReason = stop.outcome === 'failed' ? stop.failedOrder?.earlierReason : order.failReason;
  returnSupplies(book, order.id);
  reinstate(book, [order]);
  freeParts(book, order.id, order.paidCentavos - totalCentavos);
  reviseOrder(book, order.id, { status: 'assigned', runId, lines, totalCentavos, failReason });
  reclaimFreed(book, stop, order);
  bringBack(book, order.customerId);
  replaceStop(book, runId, { ...pendingStop(order.id), onRoad: stop.onRoad });
}

/** Reverses a stop exactly: money, quantities, stock, containers and both statuses. */
export function undoStop(book: Book, { runId, orderId }: StopAddress): void {
  const stop = stopOf(unlockedRun(book, runId), orderId);
  const { status, number, customerId, runId: currentRunId = runId } = book.get('orders', orderId);
  const cancelled = status === 'cancelled';
  demand(stop.outcome !== 'pending', 'stopNotMarked');
  demand(cancelled || currentRunId === runId, 'orderMovedOn', { number });

  const takenHere = (sum: Sum): boolean => sum.runId === runId && sum.orderId === orderId;
  const mark = {
    customerId,
    outcome: stop.outcome,
    cashCentavos: stop.collectedCentavos,
    ewalletCentavos: sumOf(liveSums(book, takenHere), (sum) => sum.ewalletCentavos ?? 0),
    at: book.stamp.at,
  };
  book.update('runs', runId, { undone: [...(book.get('runs', runId).undone ?? []), mark] });
  strikeSums(book, takenHere, 'stopUndone');
  // Cancelling a delivered order has already reversed its stock and containers.
  if (!cancelled || stop.outcome === 'failed') reverseContainers(book, runId, orderId);
  if (cancelled) {
    if (currentRunId === runId) reviseOrder(book, orderId, { runId: undefined });
    removeStop(book, runId, orderId);
  } else {
    restoreOrder(book, runId, stop, book.get('orders', orderId));
  }
  spendAdvance(book, customerId, orderId);
}
