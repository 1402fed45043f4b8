import type { Book } from '../book';
import {
  byType,
  containersIn,
  excessOf,
  hasAny,
  leastOf,
  NO_CONTAINERS,
  sumContainers,
} from '../containers/containers';
import type { Containers, Run, Stop } from '../records';
import { demand } from '../refusal';
import { NOT_LEFT, outdateHandIn, removeStop, stopOf, unlockedRun } from './runState';

/** A run's full containers. For each type, loaded + added = delivered + passed on + on board. */
export interface Load {
  loaded: Containers;
  added: Containers;
  delivered: Containers;
  passedOn: Containers;
  onBoard: Containers;
}

/** Whether its load is fixed. Its status stays planned until the first stop is marked. */
export function hasLeft(run: Pick<Run, 'status' | 'leftAt'>): boolean {
  return run.status !== 'planned' || run.leftAt !== undefined;
}

/** `fullFor` gives the containers of a stop's order. */
export function loadOf(run: Run, fullFor: (stop: Stop) => Containers): Load {
  const { stops, passedOn = NO_CONTAINERS } = run;
  const fullOf = (test: (stop: Stop) => boolean): Containers =>
    sumContainers(stops.filter(test).map((stop) => stop.delivered ?? fullFor(stop)));
  const delivered = fullOf((stop) => stop.outcome === 'delivered');
  const added = sumContainers([run.added, ...stops.map((stop) => stop.beyondLoad)]);
  // A sale on the road comes out of the spares, so it adds nothing to the load.
  const planned = run.loaded ?? sumContainers([fullOf((stop) => !stop.onRoad), run.spares]);
  // Version 1 recorded nothing when a driver delivered more than the load.
  const loaded = byType((type) => Math.max(planned[type], delivered[type] + passedOn[type] - added[type]));
  const onBoard = byType((type) => loaded[type] + added[type] - delivered[type] - passedOn[type]);
  return { loaded, added, delivered, passedOn, onBoard };
}

export function containersFor(book: Book, orderIds: readonly number[]): Containers {
  const products = book.where('products');
  return sumContainers(orderIds.map((id) => containersIn(book.get('orders', id).lines, products)));
}

export function loadNow(book: Book, runId: number): Load {
  return loadOf(book.get('runs', runId), (stop) => containersFor(book, [stop.orderId]));
}

/** Fixes the load, unless that is done, and brings the run's date forward to the day that it starts. */
export function setOff(book: Book, runId: number): Run {
  const run = unlockedRun(book, runId);
  const { day } = book.stamp;
  const date = run.status === 'planned' && day < run.date ? day : run.date;
  return book.update('runs', runId, { date, loaded: loadNow(book, runId).loaded });
}

/** Harmless on a run that has left. */
export function leaveStation(book: Book, runId: number): Run {
  const run = unlockedRun(book, runId);
  if (hasLeft(run)) return run;
  demand(run.stops.length > 0, 'noStops');
  setOff(book, runId);
  return book.update('runs', runId, { leftAt: book.stamp.at });
}

/** Takes back "Left the station", so that the load follows the stops again. */
export function stayAtStation(book: Book, runId: number): Run {
  demand(unlockedRun(book, runId).status === 'planned', 'runStarted');
  return book.update('runs', runId, NOT_LEFT);
}

/** Adds to one of the counts that a run keeps once it has left. */
export function tally(
  book: Book,
  runId: number,
  count: 'added' | 'passedOn' | 'takenOff',
  more: Containers,
): void {
  const run = book.get('runs', runId);
  if (hasLeft(run)) book.update('runs', runId, { [count]: sumContainers([run[count], more]) });
}

/** Removes a pending stop. If the run has left, its containers stay on board. */
export function takeOff(book: Book, runId: number, orderId: number): void {
  if (!stopOf(book.get('runs', runId), orderId).onRoad)
    tally(book, runId, 'takenOff', containersFor(book, [orderId]));
  removeStop(book, runId, orderId);
}

/** Loads what more stops need, beyond what is still on board for stops taken off. */
export function takeOn(book: Book, runId: number, needed: Containers): void {
  const { takenOff } = book.get('runs', runId);
  const reused = leastOf(needed, takenOff ?? NO_CONTAINERS, loadNow(book, runId).onBoard);
  book.update('runs', runId, { takenOff: takenOff && excessOf(takenOff, reused) });
  tally(book, runId, 'added', excessOf(needed, reused));
}

/** After leaving, other spares correct the load, as far as they have not been handed over. */
export function changeSpares(book: Book, runId: number, spares: Containers): void {
  const run = book.get('runs', runId);
  const before = run.spares ?? NO_CONTAINERS;
  if (spares.gallon === before.gallon && spares.slim === before.slim) return;
  const { loaded, onBoard } = loadNow(book, runId);
  const fewer = leastOf(excessOf(before, spares), onBoard);
  const corrected = excessOf(sumContainers([loaded, excessOf(spares, before)]), fewer);
  book.update('runs', runId, { spares, loaded: hasLeft(run) ? corrected : undefined });
  outdateHandIn(book, runId);
}

/** The stop with this many full containers handed over. What was not on board is kept with it, so Undo takes it back. */
export function handingOver(stop: Stop, delivered: Containers, onBoard: Containers): Stop {
  const before = stop.delivered ?? NO_CONTAINERS;
  const more = excessOf(excessOf(delivered, before), onBoard);
  const beyond = excessOf(sumContainers([stop.beyondLoad, more]), excessOf(before, delivered));
  return { ...stop, delivered, beyondLoad: hasAny(beyond) ? beyond : undefined };
}
