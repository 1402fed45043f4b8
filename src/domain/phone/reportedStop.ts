import type { Book } from '../book';
import { totalOf } from '../orders/lines';
import { openOrder } from '../orders/orders';
import { isHandedOver, isWaiting, reviseOrder } from '../orders/orderState';
import type { Order, Stop } from '../records';
import { addStops, assignOrders, release } from '../runs/runPlan';
import { isPending, pendingStop, replaceStop } from '../runs/runState';
import { undoStop } from '../runs/undoStop';
import { addTakings, isBelow, markStop, moneyOf, outcomeOf, sameGoods, sameLines, sameOutcome } from './door';
import type { Finding, Outcome } from './findings';

/** One stop of a report, in the tablet's own ids. */
export interface ReportedStop {
  runId: number;
  outcome: Outcome;
  customerId: number | undefined;
  /** Without it, the sale was made on the road, or the tablet has lost its order. */
  order: Order | undefined;
  onRoad: boolean;
  /** The order's total when it was sent. */
  sentCentavos: number | undefined;
  /** The owner lets the phone lower what the tablet has. */
  takeLower: boolean;
  /** Runs work as the driver, at the time of the mark. Taking a mark back is done by whoever accepts the report. */
  atDoor<Output>(work: () => Output): Output;
  note(finding: Omit<Finding, 'name'>): void;
}

export function stopFor(book: Book, runId: number, orderId: number | undefined): Stop | undefined {
  return book.get('runs', runId).stops.find((stop) => stop.orderId === orderId);
}

/** Makes a new order on the run, for goods that left it or empties that came back. */
function recordApart(book: Book, { runId, customerId, atDoor }: ReportedStop, outcome: Outcome): number {
  return atDoor(() => {
    const orderId = openOrder(book, outcome.lines, { type: 'delivery', customerId }).id;
    assignOrders(book, runId, [orderId]);
    replaceStop(book, runId, { ...pendingStop(orderId), onRoad: true });
    markStop(book, { runId, orderId }, outcome);
    return orderId;
  });
}

/** Puts an order that nobody has delivered back on this run, to do. */
function reclaim(book: Book, runId: number, order: Order): void {
  if (order.status === 'assigned' && order.runId !== undefined) release(book, order.runId, order.id);
  reviseOrder(book, order.id, { status: 'open', runId });
  if (stopFor(book, runId, order.id)) undoStop(book, { runId, orderId: order.id });
  else addStops(book, runId, [order.id]);
}

/** The tablet has this stop as delivered too. It must end with the money once. */
function reconcile(book: Book, reported: ReportedStop, stop: Stop): void {
  const { runId, outcome: phone, takeLower, atDoor, note } = reported;
  const address = { runId, orderId: stop.orderId };
  const tablet = outcomeOf(book, runId, stop);
  if (sameOutcome(phone, tablet)) return;
  const below = isBelow(phone, tablet);
  note({ code: below ? 'lower' : 'raised', tablet, phone });

  const [moreCash, moreInAll] = [phone.cashCentavos - tablet.cashCentavos, moneyOf(phone) - moneyOf(tablet)];
  const onlyMoreMoney = sameGoods(phone, tablet) && moreCash >= 0 && moreCash <= moreInAll;
  if (onlyMoreMoney || (below && !takeLower)) {
    if (moreInAll <= 0) return;
    const cashCentavos = Math.min(Math.max(0, moreCash), moreInAll);
    const more = { cashCentavos, ewalletCentavos: moreInAll - cashCentavos, reference: phone.reference };
    return atDoor(() => addTakings(book, address, more));
  }
  undoStop(book, address);
  atDoor(() => markStop(book, address, phone));
}

function recordFailure(book: Book, reported: ReportedStop, order: Order | undefined): number | undefined {
  const { runId, outcome, atDoor } = reported;
  const stop = stopFor(book, runId, order?.id);
  if (order && stop) {
    const address = { runId, orderId: order.id };
    if (!isPending(stop) && sameGoods(outcome, outcomeOf(book, runId, stop))) return order.id;
    if (!isPending(stop) && isWaiting(order) && order.runId === runId) undoStop(book, address);
    if (book.get('orders', order.id).runId === runId && book.get('orders', order.id).status === 'assigned') {
      atDoor(() => markStop(book, address, outcome));
      return order.id;
    }
  }
  // The order has moved on, so only the empties are left to record.
  const { gallon, slim } = outcome.returned;
  if (gallon + slim === 0 || (stop && stop.returned.gallon + stop.returned.slim > 0)) return order?.id;
  return recordApart(book, reported, { ...outcome, failReason: undefined, lines: [] });
}

function whyApart({ order, customerId, onRoad }: ReportedStop): Finding['code'] | undefined {
  if (!order) return onRoad ? undefined : 'lost';
  if (order.status === 'cancelled') return 'cancelled';
  return order.customerId === customerId ? 'elsewhere' : 'otherCustomer';
}

/** What happened at the door wins. Returns the order that now holds it. */
export function recordReportedStop(book: Book, reported: ReportedStop): number | undefined {
  const { runId, outcome, order, customerId, sentCentavos, atDoor, note } = reported;
  const stop = stopFor(book, runId, order?.id);
  if (order && stop?.outcome === 'delivered') {
    if (order.status !== 'cancelled') return (reconcile(book, reported, stop), order.id);
    undoStop(book, { runId, orderId: order.id });
  }
  const theirs = order?.customerId === customerId ? order : undefined;
  if (outcome.failReason !== undefined) return recordFailure(book, reported, theirs);

  if (!theirs || theirs.status === 'cancelled' || isHandedOver(theirs)) {
    const code = whyApart(reported);
    if (code) note({ code, phone: outcome });
    return recordApart(book, reported, outcome);
  }
  if (!stop || !isPending(stop)) {
    note({ code: 'reclaimed' });
    reclaim(book, runId, theirs);
  }
  const edited = sentCentavos !== undefined && totalOf(theirs.lines) !== sentCentavos;
  if (edited && !sameLines(theirs.lines, outcome.lines)) note({ code: 'edited', phone: outcome });
  atDoor(() => markStop(book, { runId, orderId: theirs.id }, outcome));
  return theirs.id;
}
