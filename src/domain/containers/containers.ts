import type { Book } from '../book';
import { bringBack } from '../customers/deletedCustomer';
import type { Item } from '../orders/lines';
import { checkCount, sumOf } from '../quantity';
import {
  CONTAINER_TYPES,
  type ContainerMove,
  type Containers,
  type ContainerType,
  type Customer,
  type Product,
} from '../records';
import { demand } from '../refusal';
import { optionalText } from '../text';

export const NO_CONTAINERS: Containers = { gallon: 0, slim: 0 };

export function byType(countOf: (type: ContainerType) => number): Containers {
  return { gallon: countOf('gallon'), slim: countOf('slim') };
}

export function sumContainers(counts: readonly (Containers | undefined)[]): Containers {
  return byType((type) => sumOf(counts, (each) => each?.[type] ?? 0));
}

/** For each type, how many `counts` has beyond `others`. */
export function excessOf(counts: Containers, others: Containers): Containers {
  return byType((type) => Math.max(0, counts[type] - others[type]));
}

export function leastOf(...counts: Containers[]): Containers {
  return byType((type) => Math.min(...counts.map((each) => each[type])));
}

export function hasAny(counts: Containers): boolean {
  return counts.gallon + counts.slim > 0;
}

export function checkContainers(counts: Containers): Containers {
  return byType((type) => checkCount(counts[type]));
}

/** The station's own containers that go out with these items. */
export function containersIn(items: readonly Item[], products: readonly Product[]): Containers {
  return byType((type) =>
    sumOf(items, (item) => {
      const product = products.find((candidate) => candidate.id === item.productId);
      const lent = product?.kind === 'refill' || (product?.kind === 'new' && !product.soldNotLent);
      return lent && product.containerType === type ? item.qty : 0;
    }),
  );
}

/** The usual swap: an empty for each full one, as far as the customer has them. */
export function usualReturn(delivered: Containers, held: Containers): Containers {
  return leastOf(delivered, held);
}

/** The usual swap at several stops marked at once. Full ones left at a customer's first stop are not empties at their second. */
export function usualReturns(stops: readonly { full: Containers; customer?: Customer }[]): Containers[] {
  const left = new Map<number | undefined, Containers>();
  return stops.map(({ full, customer }) => {
    const held = left.get(customer?.id) ?? customer?.containersHeld ?? NO_CONTAINERS;
    const returned = usualReturn(full, held);
    left.set(
      customer?.id,
      byType((type) => held[type] - returned[type]),
    );
    return returned;
  });
}

/** Empties that came back beyond what the customer was known to hold. */
export function extraEmpties(move: Pick<ContainerMove, 'given' | 'taken' | 'change'>): number {
  return move.change - (move.given - move.taken);
}

type Cause = Pick<ContainerMove, 'customerId' | 'reason' | 'orderId' | 'runId' | 'note' | 'key'>;

/** Adds the given, subtracts the taken, then floors at zero, recording the counts and the change applied. */
export function moveContainers(book: Book, cause: Cause, given: Containers, taken: Containers): void {
  const before = book.get('customers', cause.customerId).containersHeld;
  const after = byType((type) => Math.max(0, before[type] + given[type] - taken[type]));
  const moved = CONTAINER_TYPES.filter((type) => given[type] > 0 || taken[type] > 0);
  for (const type of moved) {
    const counts = { given: given[type], taken: taken[type], change: after[type] - before[type] };
    book.add('containerMoves', { ...cause, ...counts, type, at: book.stamp.at, day: book.stamp.day });
  }
  if (moved.length > 0) book.update('customers', cause.customerId, { containersHeld: after });
  if (CONTAINER_TYPES.some((type) => after[type] > before[type])) bringBack(book, cause.customerId);
}

/** Moves by a difference, which may be negative for either type. */
export function shiftContainers(book: Book, cause: Cause, difference: Containers): void {
  const given = byType((type) => Math.max(0, difference[type]));
  const taken = byType((type) => Math.max(0, -difference[type]));
  moveContainers(book, cause, given, taken);
}

/** A stop can be marked and undone many times. A reversal that floored at zero still closes what came before it. */
function sinceLastReversal(moves: readonly ContainerMove[]): ContainerMove[] {
  return moves.slice(moves.map((move) => move.reason).lastIndexOf('reversal') + 1);
}

/** Takes back, from whoever had the order then, the change that it applied at one stop or, with no run, at the counter. */
export function reverseContainers(book: Book, runId: number | undefined, orderId: number): Containers {
  const ofStop = book.where('containerMoves', (move) => move.runId === runId && move.orderId === orderId);
  const moves = sinceLastReversal(ofStop.sort((a, b) => a.id - b.id));
  const customerId = moves.at(-1)?.customerId;
  const applied = byType((type) => sumOf(moves, (move) => (move.type === type ? move.change : 0)));
  if (customerId === undefined) return applied;
  const cause = { customerId, reason: 'reversal', runId, orderId } as const;
  shiftContainers(
    book,
    cause,
    byType((type) => -applied[type]),
  );
  // An even swap changed no count, but the log must still say that it was undone.
  const { at, day } = book.stamp;
  for (const type of new Set(moves.map((move) => move.type)))
    if (applied[type] === 0)
      book.add('containerMoves', { ...cause, type, given: 0, taken: 0, change: 0, at, day });
  return applied;
}

export const COUNTER_REASONS = ['return', 'loan', 'loss', 'recount'] as const;

export interface CounterMove {
  customerId: number;
  reason: (typeof COUNTER_REASONS)[number] | 'opening';
  /** For a recount, the number now held. Otherwise the number that moved. */
  counts: Containers;
  note?: string;
  key?: string;
}

export function moveAtCounter(book: Book, { counts, ...move }: CounterMove): void {
  const cause = { ...move, note: optionalText(move.note) };
  const held = book.get('customers', move.customerId).containersHeld;
  const out = move.reason === 'loan' || move.reason === 'opening';
  const checked = checkContainers(counts);
  const difference = byType((type) => {
    if (move.reason === 'recount') return checked[type] - held[type];
    return out ? checked[type] : -checked[type];
  });
  demand(difference.gallon !== 0 || difference.slim !== 0, 'nothingToRecord');
  shiftContainers(book, cause, difference);
}
