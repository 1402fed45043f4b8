import type { Book } from '../book';
import { NO_CONTAINERS, reverseContainers } from '../containers/containers';
import { returnSupplies } from '../inventory/stock';
import { freeParts, livePayments, spendAdvance } from '../money/parts';
import { strikeSums } from '../money/sums';
import { reinstate } from '../money/writeOffs';
import type { Order, OrderChange } from '../records';
import { demand } from '../refusal';
import { handingOver, takeOff } from '../runs/load';
import { replaceStop, stopOf } from '../runs/runState';
import { demandOwner, isFresh, isGuarded, isOwner } from './authority';
import { isHandedOver, isVisit, reviseOrder } from './orderState';

export function liveOrder(book: Book, orderId: number): Order {
  const order = book.get('orders', orderId);
  demand(order.status !== 'cancelled', 'orderCancelled');
  return order;
}

/** Takes the order off its pending stop, or reverses the containers that it moved. Returns the run that it stays on. */
function leaveRun(book: Book, order: Order): number | undefined {
  const run = book.find('runs', order.runId);
  if (run && order.status === 'assigned') return void takeOff(book, run.id, order.id);
  if (isHandedOver(order)) reverseContainers(book, run?.id, order.id);
  if (run && isHandedOver(order) && run.status !== 'remitted') {
    replaceStop(book, run.id, {
      ...handingOver(stopOf(run, order.id), NO_CONTAINERS, NO_CONTAINERS),
      returned: NO_CONTAINERS,
    });
  }
  return order.runId;
}

/** Cancels, whoever asks. */
export function cancel(book: Book, orderId: number, kind: OrderChange['kind']): Order {
  const order = liveOrder(book, orderId);
  reinstate(book, [order]);
  freeParts(book, orderId, order.paidCentavos, (part) => part.fromAdvance);
  demand(book.get('orders', orderId).paidCentavos === 0, 'orderHasPayments');
  returnSupplies(book, orderId);
  const cancelled = reviseOrder(book, orderId, { status: 'cancelled', runId: leaveRun(book, order) });
  if (!isVisit(order))
    book.add('orderChanges', {
      ...book.stamp,
      orderId,
      kind,
      fromCentavos: order.totalCentavos,
      toCentavos: 0,
    });
  spendAdvance(book, order.customerId);
  return cancelled;
}

/** Only for an order with no payments. What an advance paid for it goes back to the advance. */
export function cancelOrder(book: Book, orderId: number): Order {
  if (isGuarded(book, liveOrder(book, orderId))) demandOwner(book);
  return cancel(book, orderId, 'cancel');
}

/** Whether nothing has happened to a sale that undoing it would not take back, but for the time and who asks. */
export function isUndoable(book: Book, order: Order): boolean {
  const paidApart = livePayments(book, (part) => part.orderId === order.id && !part.fromAdvance).some(
    (part) => {
      const sum = book.get('sums', part.sumId);
      return !sum.withSale || sum.orderId !== order.id;
    },
  );
  const deliveredOnRun = order.runId !== undefined && isHandedOver(order);
  return order.status !== 'cancelled' && !order.opening && !paidApart && !deliveredOnRun;
}

/** Takes back a sale just saved, with all that was saved with it. It stays on record, cancelled, with its money void. */
export function undoSale(book: Book, orderId: number): Order {
  const order = liveOrder(book, orderId);
  demand(order.createdBy === book.stamp.by || isOwner(book), 'notAllowed');
  demand(isFresh(order, book.stamp.at) && isUndoable(book, order), 'undoTooLate');
  strikeSums(book, (sum) => sum.withSale && sum.orderId === orderId, 'saleUndone');
  return cancel(book, orderId, 'undo');
}
