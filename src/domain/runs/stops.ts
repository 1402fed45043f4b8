import type { Book } from '../book';
import {
  checkContainers,
  containersIn,
  moveContainers,
  NO_CONTAINERS,
  sumContainers,
  usualReturn,
  usualReturns,
} from '../containers/containers';
import type { Day } from '../days';
import { deductSupplies } from '../inventory/stock';
import { freeParts, spendAdvance } from '../money/parts';
import { receive } from '../money/sums';
import { checkedTotal, priceItems, type Item } from '../orders/lines';
import { openDelivery } from '../orders/orders';
import { balanceOf, isVisit, oldDebts, reviseOrder } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Containers, Line, Order, Run, Stop } from '../records';
import { demand } from '../refusal';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { assignOrders, containersFor, reorderStops } from './runPlan';
import { isPending, pendingStop, replaceStop, stopOf, unlockedRun } from './runState';
import { dueAtDoor, quoteDoor, type AtDoor, type DoorQuote, type DoorTender } from './stopMoney';

export interface StopAddress {
  runId: number;
  orderId: number;
}

/** What happened at the door. Whatever is left out went as planned. */
export interface Delivery extends StopAddress {
  items?: Item[];
  /** Left out: the order's balance, in cash. Money beyond the order settles older debts. */
  tendered?: DoorTender;
  returned?: Containers;
  /** For a paper list entered on a later day. */
  day?: Day;
}

export interface Failure extends StopAddress {
  reason: string;
  returned?: Containers;
  day?: Day;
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

function linesTaken(book: Book, order: Order, items: readonly Item[]): Line[] {
  demand(items.length > 0 || isVisit(order), 'nothingDelivered');
  return priceItems(items, book.where('products'), book.find('customers', order.customerId), order.lines);
}

/** Gives the order its total, and takes the money. Returns what the stop must remember of that. */
function settleAtDoor(
  book: Book,
  runId: number,
  door: AtDoor,
  tender: DoorTender,
): DoorQuote & Pick<Stop, 'freedTo'> {
  const { id: orderId, customerId, paidCentavos } = door.order;
  const quote = quoteDoor(door, tender);
  freeParts(book, orderId, paidCentavos - door.totalCentavos);
  const order = reviseOrder(book, orderId, { status: 'delivered', totalCentavos: door.totalCentavos });
  const freedTo = spendAdvance(book, customerId, orderId).filter((portion) => portion.orderId !== orderId);
  const old = oldDebts(book.where('orders'), order);
  for (const split of quote.splits)
    receive(book, { customerId, orderId, runId, reference: tender.reference }, split, [order], old);
  spendAdvance(book, customerId);
  return { ...quote, freedTo: freedTo.length > 0 ? freedTo : undefined };
}

/** Returns the change to give. */
export function deliverStop(book: Book, delivery: Delivery): number {
  const { runId, orderId, items } = delivery;
  return book.backdated(delivery.day, () => {
    const stop = arrive(book, delivery);
    const planned = book.get('orders', orderId);
    const customer = book.find('customers', planned.customerId);
    const lines = items ? linesTaken(book, planned, items) : planned.lines;
    const door = {
      order: planned,
      totalCentavos: items ? checkedTotal(lines) : planned.totalCentavos,
      advanceCentavos: customer?.advanceCentavos ?? 0,
      oldCentavos: sumOf(oldDebts(book.where('orders'), planned), balanceOf),
    };
    const tender = delivery.tendered ?? { cashCentavos: dueAtDoor(door).dueCentavos, ewalletCentavos: 0 };
    const { cashCentavos, changeCentavos, freedTo } = settleAtDoor(book, runId, door, tender);
    const order = reviseOrder(book, orderId, { lines });

    const delivered = containersIn(lines, book.where('products'));
    const returned = checkContainers(
      delivery.returned ?? usualReturn(delivered, customer?.containersHeld ?? NO_CONTAINERS),
    );
    swapContainers(book, runId, order, delivered, returned);
    deductSupplies(book, order, book.stamp.day);

    const outcome = { outcome: 'delivered', at: book.stamp.at, collectedCentavos: cashCentavos } as const;
    replaceStop(book, runId, {
      ...stop,
      ...outcome,
      plannedLines: items && planned.lines,
      freedTo,
      delivered,
      returned,
    });
    return changeCentavos;
  });
}

export function failStop(book: Book, failure: Failure): void {
  const { runId, orderId } = failure;
  const stop = arrive(book, failure);
  const failReason = requiredText(failure.reason, MAX_NOTE_LENGTH);
  const returned = checkContainers(failure.returned ?? NO_CONTAINERS);
  const { lines, customerId, failReason: earlierReason } = book.get('orders', orderId);
  const order = reviseOrder(book, orderId, { status: 'open', failReason });
  book.backdated(failure.day, () => swapContainers(book, runId, order, NO_CONTAINERS, returned));
  const failedOrder = { lines, customerId, earlierReason };
  replaceStop(book, runId, {
    ...stop,
    outcome: 'failed',
    failReason,
    failedOrder,
    returned,
    at: book.stamp.at,
  });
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
  day?: Day;
}

/** Makes an order on the road and puts it first among the pending stops. */
export function addRoadStop(book: Book, { key, runId, customerId, items, day }: RoadStop): Order {
  const waiting = pendingIds(unlockedRun(book, runId));
  const { id } = book.backdated(day, () => openDelivery(book, customerId, items, key));
  assignOrders(book, runId, [id]);
  replaceStop(book, runId, { ...pendingStop(id), onRoad: true });
  reorderStops(book, runId, [id, ...waiting]);
  return book.get('orders', id);
}
