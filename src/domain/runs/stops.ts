import type { Book } from '../book';
import {
  checkContainers,
  containersIn,
  moveContainers,
  NO_CONTAINERS,
  reverseContainers,
  sumContainers,
  usualReturn,
  usualReturns,
} from '../containers/containers';
import { bringBack } from '../customers/deletedCustomer';
import { checkPastDay, type Day } from '../days';
import { deductSupplies, returnSupplies } from '../inventory/stock';
import { livePayments, settle, strikePayment } from '../money/payments';
import { rejoinRemainder, splitRemainder } from '../money/remainder';
import { keepDebtor } from '../orders/corrections';
import { checkedTotal, priceItems, type Item } from '../orders/lines';
import { openDelivery } from '../orders/orders';
import { balanceOf, isVisit, oldDebts, reviseOrder } from '../orders/orderState';
import { checkAmount } from '../pesos';
import type { Containers, Order, Run, Stop } from '../records';
import { demand } from '../refusal';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { assignOrders, containersFor, reorderStops } from './runPlan';
import { isPending, pendingStop, removeStop, replaceStop, stopOf, unlockedRun } from './runState';

export interface StopAddress {
  runId: number;
  orderId: number;
}

/** What happened at the door. Whatever is left out went as planned. */
export interface Delivery extends StopAddress {
  items?: Item[];
  /** Left out: the order's balance, in cash. Money beyond the order settles older debts. */
  tendered?: { cashCentavos: number; ewalletCentavos: number };
  returned?: Containers;
  /** For a paper list entered on a later day. */
  day?: Day;
}

export interface Failure extends StopAddress {
  reason: string;
  returned?: Containers;
}

function pendingIds(run: Run): number[] {
  return run.stops.filter(isPending).map((stop) => stop.orderId);
}

/** Checks that the stop can be marked. The first one marked fixes what the run left the station with. */
function arrive(book: Book, { runId, orderId }: StopAddress): Stop {
  const run = unlockedRun(book, runId);
  const stop = stopOf(run, orderId);
  demand(isPending(stop), 'stopAlreadyMarked');
  if (run.status === 'planned') {
    // A sale on the road comes out of the spares, so it adds nothing to the load.
    const ordered = pendingIds(run).filter((id) => !stopOf(run, id).onRoad);
    book.update('runs', runId, { loaded: sumContainers([containersFor(book, ordered), run.spares]) });
  }
  return stop;
}

function swapContainers(book: Book, runId: number, order: Order, given: Containers, taken: Containers): void {
  if (order.customerId === undefined) return;
  moveContainers(
    book,
    { customerId: order.customerId, reason: 'stop', orderId: order.id, runId },
    given,
    taken,
  );
}

function changeItems(book: Book, order: Order, items: readonly Item[]): Partial<Stop> {
  demand(items.length > 0 || isVisit(order), 'nothingDelivered');
  const lines = priceItems(
    items,
    book.where('products'),
    book.find('customers', order.customerId),
    order.lines,
  );
  const totalCentavos = checkedTotal(lines);
  const remainderOrderId = splitRemainder(book, order, lines);
  reviseOrder(book, order.id, { lines, totalCentavos });
  return { plannedLines: order.lines, remainderOrderId };
}

/** Returns the change to give. */
export function deliverStop(book: Book, delivery: Delivery): number {
  const { runId, orderId } = delivery;
  const day = checkPastDay(delivery.day, book.stamp.day);
  const stop = arrive(book, delivery);
  const changed = delivery.items && changeItems(book, book.get('orders', orderId), delivery.items);
  const order = reviseOrder(book, orderId, { status: 'delivered' });

  const tendered = delivery.tendered ?? { cashCentavos: balanceOf(order), ewalletCentavos: 0 };
  const debts = [order, ...oldDebts(book.where('orders'), order)];
  const source = { day, runId, stopOrderId: orderId };
  // E-wallet goes first because only cash can be handed back as change.
  const ewallet = settle(book, debts, checkAmount(tendered.ewalletCentavos), {
    ...source,
    method: 'ewallet',
  });
  const cash = settle(book, debts, checkAmount(tendered.cashCentavos), { ...source, method: 'cash' });

  const delivered = containersIn(order.lines, book.where('products'));
  const held = book.find('customers', order.customerId)?.containersHeld ?? NO_CONTAINERS;
  const returned = checkContainers(delivery.returned ?? usualReturn(delivered, held));
  swapContainers(book, runId, order, delivered, returned);
  deductSupplies(book, order, day);

  const outcome = { outcome: 'delivered', at: book.stamp.at, collectedCentavos: cash.paidCentavos } as const;
  replaceStop(book, runId, { ...stop, ...changed, ...outcome, delivered, returned });
  return ewallet.changeCentavos + cash.changeCentavos;
}

export function failStop(book: Book, failure: Failure): void {
  const stop = arrive(book, failure);
  const failReason = requiredText(failure.reason, MAX_NOTE_LENGTH);
  const returned = checkContainers(failure.returned ?? NO_CONTAINERS);
  const order = reviseOrder(book, failure.orderId, { status: 'open', failReason });
  swapContainers(book, failure.runId, order, NO_CONTAINERS, returned);
  replaceStop(book, failure.runId, { ...stop, outcome: 'failed', failReason, returned, at: book.stamp.at });
}

/** For a driver back with a paper list, once the exceptions are entered. */
export function deliverRest(book: Book, runId: number, day?: Day): void {
  const orderIds = pendingIds(unlockedRun(book, runId));
  const returns = usualReturns(
    orderIds.map((id) => ({
      full: containersFor(book, [id]),
      customer: book.find('customers', book.get('orders', id).customerId),
    })),
  );
  orderIds.forEach((orderId, index) => deliverStop(book, { runId, orderId, day, returned: returns[index] }));
}

export function endRunEarly(book: Book, runId: number, reason: string): void {
  for (const orderId of pendingIds(unlockedRun(book, runId))) failStop(book, { runId, orderId, reason });
}

export interface RoadStop {
  key: string;
  runId: number;
  customerId: number;
  /** None for a stop that only collects money or empties. */
  items: Item[];
}

/** Makes an order on the road and puts it first among the pending stops. */
export function addRoadStop(book: Book, { key, runId, customerId, items }: RoadStop): Order {
  const waiting = pendingIds(unlockedRun(book, runId));
  const { id } = openDelivery(book, customerId, items, key);
  assignOrders(book, runId, [id]);
  replaceStop(book, runId, { ...pendingStop(id), onRoad: true });
  reorderStops(book, runId, [id, ...waiting]);
  return book.get('orders', id);
}

/** Reverses a stop exactly: payments, quantities, stock, containers and both statuses. */
export function undoStop(book: Book, { runId, orderId }: StopAddress): void {
  const stop = stopOf(unlockedRun(book, runId), orderId);
  const order = book.get('orders', orderId);
  const cancelled = order.status === 'cancelled';
  demand(!isPending(stop), 'stopNotMarked');
  demand(cancelled || (order.runId ?? runId) === runId, 'orderMovedOn', { number: order.number });

  for (const payment of livePayments(book, (each) => each.runId === runId && each.stopOrderId === orderId)) {
    strikePayment(book, payment.id, 'Stop undone');
    keepDebtor(book, payment.orderId);
  }
  // Cancelling a delivered order has already reversed its stock and containers.
  if (!cancelled || stop.outcome === 'failed') reverseContainers(book, runId, orderId);
  if (cancelled) {
    if (order.runId === runId) reviseOrder(book, orderId, { runId: undefined });
    removeStop(book, runId, orderId);
    return;
  }
  returnSupplies(book, orderId);

  const lines = stop.plannedLines ?? order.lines;
  const totalCentavos = stop.plannedLines ? checkedTotal(lines) : order.totalCentavos;
  const failReason = stop.outcome === 'failed' ? undefined : order.failReason;
  reviseOrder(book, orderId, { status: 'assigned', runId, lines, totalCentavos, failReason });
  if (stop.remainderOrderId !== undefined) rejoinRemainder(book, orderId, stop.remainderOrderId);
  const { paidCentavos } = book.get('orders', orderId);
  demand(paidCentavos <= totalCentavos, 'totalBelowPaid', { paidCentavos });
  bringBack(book, order.customerId);
  replaceStop(book, runId, { ...pendingStop(orderId), onRoad: stop.onRoad });
}
