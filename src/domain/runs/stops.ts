import type { Book } from '../book';
import {
  checkContainers,
  containersIn,
  hasAny,
  moveContainers,
  NO_CONTAINERS,
  usualReturn,
} from '../containers/containers';
import type { Day } from '../days';
import { deductSupplies } from '../inventory/stock';
import { freeParts, spendAdvance } from '../money/parts';
import { receive } from '../money/sums';
import { cancel } from '../orders/cancelling';
import { isOnCredit } from '../orders/deliveryTerms';
import { checkedTotal, priceItems, type Item } from '../orders/lines';
import { balanceOf, isVisit, oldDebts, reviseOrder } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Containers, Line, Order, Run, Stop } from '../records';
import { demand } from '../refusal';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { handingOver, loadNow, setOff } from './load';
import { dropStop, isUnordered } from './runPlan';
import { isPending, replaceStop, stopOf, unlockedRun } from './runState';
import { dueAtDoor, quoteDoor, type AtDoor, type DoorQuote, type DoorTender } from './stopMoney';

export interface StopAddress {
  runId: number;
  orderId: number;
}

/** What happened at the door. Whatever is left out went as planned. */
export interface DoorEntry {
  items?: Item[];
  /** In place of `items`, for what was already priced at the door. */
  lines?: Line[];
  /** Left out: the order's balance in cash, or nothing on credit. Money beyond the order settles older debts. */
  tendered?: DoorTender;
  returned?: Containers;
}

/** What holds for all the stops that one action marks. */
export interface Marking {
  /** For a paper list entered on a later day. */
  day?: Day;
  /** The answer yes to the refusal `moreThanOnBoard`. */
  beyondLoad?: boolean;
}

export interface Delivery extends StopAddress, DoorEntry, Marking {}

export interface Failure extends StopAddress {
  reason: string;
  returned?: Containers;
  day?: Day;
}

export function pendingIds(run: Run): number[] {
  return run.stops.filter(isPending).map((stop) => stop.orderId);
}

/** Checks that the stop can be marked. The first one marked starts the run. */
function arrive(book: Book, { runId, orderId }: StopAddress): Stop {
  const run = unlockedRun(book, runId);
  const stop = stopOf(run, orderId);
  demand(isPending(stop), 'stopAlreadyMarked');
  if (run.status === 'planned') setOff(book, runId);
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

/** Undefined if the order was taken as it stands. */
function linesTaken(book: Book, order: Order, { items, lines }: DoorEntry): Line[] | undefined {
  const customer = book.find('customers', order.customerId);
  const taken = lines ?? (items && priceItems(items, book.where('products'), customer, order.lines));
  demand(taken?.length !== 0 || isVisit(order), 'nothingDelivered');
  return taken;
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
  const { runId, orderId } = delivery;
  return book.backdated(delivery.day, () => {
    const stop = arrive(book, delivery);
    const planned = book.get('orders', orderId);
    const customer = book.find('customers', planned.customerId);
    const changed = linesTaken(book, planned, delivery);
    const lines = changed ?? planned.lines;
    const delivered = containersIn(lines, book.where('products'));
    const handed = handingOver(stop, delivered, loadNow(book, runId).onBoard);
    demand(!handed.beyondLoad || delivery.beyondLoad, 'moreThanOnBoard');
    const door = {
      order: planned,
      totalCentavos: changed ? checkedTotal(lines) : planned.totalCentavos,
      advanceCentavos: customer?.advanceCentavos ?? 0,
      oldCentavos: sumOf(oldDebts(book.where('orders'), planned), balanceOf),
    };
    const askedCentavos = isOnCredit(planned, customer) ? 0 : dueAtDoor(door).dueCentavos;
    const tender = delivery.tendered ?? { cashCentavos: askedCentavos, ewalletCentavos: 0 };
    const { cashCentavos, changeCentavos, freedTo } = settleAtDoor(book, runId, door, tender);
    const order = reviseOrder(book, orderId, { lines });

    const returned = checkContainers(
      delivery.returned ?? usualReturn(delivered, customer?.containersHeld ?? NO_CONTAINERS),
    );
    swapContainers(book, runId, order, delivered, returned);
    deductSupplies(book, order, book.stamp.day);

    const outcome = { outcome: 'delivered', at: book.stamp.at, collectedCentavos: cashCentavos } as const;
    replaceStop(book, runId, {
      ...handed,
      ...outcome,
      plannedLines: changed && planned.lines,
      freedTo,
      returned,
    });
    return changeCentavos;
  });
}

/** A road sale or a visit that fails with no empties was never recorded, and leaves nothing behind. */
export function failStop(book: Book, failure: Failure): void {
  const { runId, orderId } = failure;
  const stop = book.backdated(failure.day, () => arrive(book, failure));
  const failReason = requiredText(failure.reason, MAX_NOTE_LENGTH);
  const returned = checkContainers(failure.returned ?? NO_CONTAINERS);
  const unordered = isUnordered(book, stop);
  if (unordered && !hasAny(returned)) return void dropStop(book, runId, orderId);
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
  if (unordered) cancel(book, orderId, 'cancel');
}

export function endRunEarly(book: Book, runId: number, reason: string): void {
  for (const orderId of pendingIds(unlockedRun(book, runId))) failStop(book, { runId, orderId, reason });
}
