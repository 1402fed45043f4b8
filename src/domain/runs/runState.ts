import type { Book } from '../book';
import { NO_CONTAINERS } from '../containers/containers';
import { sumOf } from '../quantity';
import type { Run, Stop } from '../records';
import { demand } from '../refusal';

export const MAX_STOPS = 500;

export function pendingStop(orderId: number): Stop {
  return { orderId, seq: 0, outcome: 'pending', returned: NO_CONTAINERS, collectedCentavos: 0 };
}

export function isPending(stop: Pick<Stop, 'outcome'>): boolean {
  return stop.outcome === 'pending';
}

export function expectedCash(run: Pick<Run, 'stops'>): number {
  return sumOf(run.stops, (stop) => stop.collectedCentavos);
}

/** The run, if it may still change. Every change to a run starts here. */
export function unlockedRun(book: Book, runId: number | undefined): Run {
  const run = book.get('runs', runId);
  demand(run.status !== 'remitted', 'runRemitted');
  return run;
}

export function stopOf(run: Run, orderId: number | undefined): Stop {
  const stop = run.stops.find((candidate) => candidate.orderId === orderId);
  demand(stop, 'notFound');
  return stop;
}

function statusOf(stops: readonly Stop[]): Run['status'] {
  if (stops.every(isPending)) return 'planned';
  return stops.some(isPending) ? 'active' : 'done';
}

/** The fields of a run whose load still follows its stops. */
export const NOT_LEFT = {
  leftAt: undefined,
  loaded: undefined,
  added: undefined,
  passedOn: undefined,
  takenOff: undefined,
} as const;

/** What was handed in and counted no longer describes the run. The cash already received stays received. */
export function outdateHandIn(book: Book, runId: number): void {
  const { handIn } = book.get('runs', runId);
  if (!handIn) return;
  book.update('runs', runId, {
    handIn: undefined,
    outdatedHandIn: handIn,
    broughtBack: undefined,
    emptiesBack: undefined,
  });
}

/** Gives a run these stops, numbered in this order, and the status that follows from them. */
export function setStops(book: Book, runId: number, stops: readonly Stop[]): Run {
  demand(stops.length <= MAX_STOPS, 'tooManyStops', { max: MAX_STOPS });
  const { leftAt } = unlockedRun(book, runId);
  const status = statusOf(stops);
  outdateHandIn(book, runId);
  return book.update('runs', runId, {
    status,
    stops: stops.map((stop, index) => ({ ...stop, seq: index + 1 })),
    ...(status === 'planned' && leftAt === undefined && NOT_LEFT),
  });
}

export function replaceStop(book: Book, runId: number, stop: Stop): Run {
  const stops = book.get('runs', runId).stops.map((old) => (old.orderId === stop.orderId ? stop : old));
  return setStops(book, runId, stops);
}

export function removeStop(book: Book, runId: number, orderId: number): Run {
  const stops = book.get('runs', runId).stops.filter((stop) => stop.orderId !== orderId);
  return setStops(book, runId, stops);
}
