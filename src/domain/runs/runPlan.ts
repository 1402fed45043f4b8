import type { Book } from '../book';
import { checkContainers, containersIn, sumContainers } from '../containers/containers';
import { checkDay, type Day } from '../days';
import { cancelOrder } from '../orders/cancelling';
import { isVisit, isWaiting, reviseOrder } from '../orders/orderState';
import type { Containers, Run } from '../records';
import { demand } from '../refusal';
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

function release(book: Book, runId: number, orderId: number): void {
  demand(isPending(stopOf(unlockedRun(book, runId), orderId)), 'stopAlreadyMarked');
  removeStop(book, runId, orderId);
  reviseOrder(book, orderId, { status: 'open', runId: undefined });
}

/** The order goes back to Unassigned. A visit has nothing to wait for, so it is cancelled. */
export function dropStop(book: Book, runId: number, orderId: number): Run {
  release(book, runId, orderId);
  if (isVisit(book.get('orders', orderId))) cancelOrder(book, orderId);
  return book.get('runs', runId);
}

/** Changes what a run that has already left is known to carry. */
function reload(book: Book, runId: number, change: Containers, sign: 1 | -1): void {
  const { loaded } = book.get('runs', runId);
  if (!loaded) return;
  const moved = (type: keyof Containers): number => Math.max(0, loaded[type] + sign * change[type]);
  book.update('runs', runId, { loaded: { gallon: moved('gallon'), slim: moved('slim') } });
}

export function containersFor(book: Book, orderIds: readonly number[]): Containers {
  const products = book.where('products');
  return sumContainers(orderIds.map((id) => containersIn(book.get('orders', id).lines, products)));
}

/** Orders added at the counter take their containers with them, even if the run has started. */
export function addStops(book: Book, runId: number, orderIds: readonly number[]): Run {
  demand(orderIds.length > 0, 'noStops');
  assignOrders(book, runId, orderIds);
  reload(book, runId, containersFor(book, orderIds), 1);
  return book.get('runs', runId);
}

/** Passes pending stops, and the full containers for them, to another run. */
export function passStops(book: Book, fromRunId: number, toRunId: number, orderIds: readonly number[]): Run {
  for (const orderId of orderIds) release(book, fromRunId, orderId);
  reload(book, fromRunId, containersFor(book, orderIds), -1);
  return addStops(book, toRunId, orderIds);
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
  if (date !== undefined) book.update('runs', runId, { date: checkDay(date) });
  if (spares) {
    reload(book, runId, checkContainers(spares), 1);
    if (run.spares) reload(book, runId, run.spares, -1);
    book.update('runs', runId, { spares });
  }
  return book.get('runs', runId);
}

export function deleteRun(book: Book, runId: number): void {
  const run = unlockedRun(book, runId);
  demand(run.status === 'planned', 'runStarted');
  for (const stop of run.stops) dropStop(book, runId, stop.orderId);
  // Stops that were marked and undone left void sums and reversed moves. They outlive the run.
  for (const collection of ['sums', 'payments', 'containerMoves'] as const) {
    for (const { id } of book.where(collection, (record) => record.runId === runId)) {
      book.update(collection, id, { runId: undefined });
    }
  }
  book.remove('runs', runId);
}
