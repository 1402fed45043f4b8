import type { Book } from '../book';
import { checkContainers, leastOf } from '../containers/containers';
import { checkDay, checkPastDay, type Day } from '../days';
import { livePayments } from '../money/parts';
import { demandOwner } from '../orders/authority';
import { cancel } from '../orders/cancelling';
import { isVisit, isWaiting, reviseOrder } from '../orders/orderState';
import type { Containers, Run, Stop } from '../records';
import { demand } from '../refusal';
import { changeSpares, containersFor, hasLeft, loadNow, takeOff, takeOn, tally } from './load';
import { receiveCash } from './remittance';
import { isPending, pendingStop, removeStop, setStops, stopOf, unlockedRun } from './runState';

export function checkDriver(book: Book, driverId: number): number {
  const profile = book.get('profiles', driverId);
  // In a small station the owner drives too.
  demand(profile.active && profile.role !== 'staff', 'notADriver', { name: profile.name });
  return driverId;
}

/** Adds waiting orders to the end of a run. */
export function assignOrders(book: Book, runId: number, orderIds: readonly number[]): Run {
  const run = unlockedRun(book, runId);
  for (const orderId of orderIds) {
    const order = book.get('orders', orderId);
    demand(isWaiting(order), 'orderNotWaiting', { number: order.number });
    demand(!run.stops.some((stop) => stop.orderId === orderId), 'orderAlreadyOnRun', {
      number: order.number,
    });
    reviseOrder(book, orderId, { status: 'assigned', runId });
  }
  return setStops(book, runId, [...run.stops, ...orderIds.map(pendingStop)]);
}

export interface RunPlan {
  key: string;
  driverId: number;
  date: Day;
  /** In driving order. */
  orderIds: number[];
  routeId?: number;
  spares?: Containers;
}

export function planRun(book: Book, plan: RunPlan): Run {
  demand(plan.orderIds.length > 0, 'noStops');
  const { id } = book.add('runs', {
    driverId: checkDriver(book, plan.driverId),
    date: checkDay(plan.date),
    status: 'planned',
    stops: [],
    routeId: plan.routeId,
    spares: plan.spares && checkContainers(plan.spares),
    key: plan.key,
  });
  return assignOrders(book, id, plan.orderIds);
}

/** Takes a pending stop off its run, and sends its order back to Unassigned. */
export function release(book: Book, runId: number, orderId: number, remove: typeof takeOff = takeOff): void {
  demand(isPending(stopOf(unlockedRun(book, runId), orderId)), 'stopAlreadyMarked');
  remove(book, runId, orderId);
  reviseOrder(book, orderId, { status: 'open', runId: undefined });
}

/** Whether a stop has an order only so that the driver could record it. Unless it is delivered, nobody waits for it. */
export function isUnordered(book: Book, stop: Stop): boolean {
  const paid = livePayments(book, (part) => part.orderId === stop.orderId && !part.fromAdvance);
  return isVisit(book.get('orders', stop.orderId)) || (stop.onRoad === true && paid.length === 0);
}

/** The order goes back to Unassigned, or is cancelled if nobody ordered it. */
export function dropStop(book: Book, runId: number, orderId: number): Run {
  const unordered = isUnordered(book, stopOf(unlockedRun(book, runId), orderId));
  release(book, runId, orderId);
  if (unordered) cancel(book, orderId, 'cancel');
  return book.get('runs', runId);
}

/** Orders added at the counter take their containers with them, even if the run has left. */
export function addStops(book: Book, runId: number, orderIds: readonly number[]): Run {
  demand(orderIds.length > 0, 'noStops');
  assignOrders(book, runId, orderIds);
  takeOn(book, runId, containersFor(book, orderIds));
  return book.get('runs', runId);
}

/** Passes pending stops to another run, with as many of their full containers as are on board. */
export function passStops(book: Book, fromRunId: number, toRunId: number, orderIds: readonly number[]): Run {
  demand(orderIds.length > 0, 'noStops');
  for (const orderId of orderIds) release(book, fromRunId, orderId, removeStop);
  if (!hasLeft(book.get('runs', fromRunId))) return addStops(book, toRunId, orderIds);
  const passed = leastOf(containersFor(book, orderIds), loadNow(book, fromRunId).onBoard);
  tally(book, fromRunId, 'passedOn', passed);
  tally(book, toRunId, 'added', passed);
  return assignOrders(book, toRunId, orderIds);
}

/** Puts the pending stops in this order. Marked stops keep their places. */
export function reorderStops(book: Book, runId: number, orderIds: readonly number[]): Run {
  const run = unlockedRun(book, runId);
  const pending = run.stops.filter(isPending);
  const same = pending.length === orderIds.length && pending.every((stop) => orderIds.includes(stop.orderId));
  demand(same, 'stopsChanged');
  let next = 0;
  const stops = run.stops.map((stop) => (isPending(stop) ? stopOf(run, orderIds[next++]) : stop));
  return setStops(book, runId, stops);
}

export interface RunEdit {
  runId: number;
  driverId?: number;
  date?: Day;
  spares?: Containers;
}

export function editRun(book: Book, { runId, driverId, date, spares }: RunEdit): Run {
  const run = unlockedRun(book, runId);
  if (driverId !== undefined && driverId !== run.driverId) {
    demand(run.status === 'planned', 'runStarted');
    book.update('runs', runId, { driverId: checkDriver(book, driverId) });
  }
  if (date !== undefined && date !== run.date)
    book.update('runs', runId, { date: hasLeft(run) ? checkPastDay(date, book.today) : checkDay(date) });
  if (spares) changeSpares(book, runId, checkContainers(spares));
  return book.get('runs', runId);
}

export function deleteRun(book: Book, runId: number): void {
  const run = unlockedRun(book, runId);
  demand(run.status === 'planned', 'runStarted');
  if (run.receivedCashCentavos) demandOwner(book);
  for (const stop of run.stops) dropStop(book, runId, stop.orderId);
  receiveCash(book, runId, 0);
  // Stops that were marked and undone left void sums and reversed moves. They outlive the run.
  for (const collection of ['sums', 'payments', 'containerMoves'] as const) {
    for (const { id } of book.where(collection, (record) => record.runId === runId)) {
      book.update(collection, id, { runId: undefined });
    }
  }
  book.remove('runs', runId);
}
