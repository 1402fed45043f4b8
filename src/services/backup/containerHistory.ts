import { dayOf } from '../../domain/days';
import { sumOf } from '../../domain/quantity';
import { CONTAINER_TYPES, type ContainerMove, type Containers, type Customer } from '../../domain/records';

/** A stop at which containers changed hands. */
export interface Swap {
  runId: number;
  orderId: number;
  at: string;
  given: Containers;
  taken: Containers;
}

/**
 * Moves that add up to what a customer holds, for a bundle that has only that count: an opening count, the given
 * stops, and a recount if those cannot lead to it.
 */
export function movesLeadingTo(
  customer: Customer,
  swaps: readonly Swap[],
  now: string,
): Omit<ContainerMove, 'id'>[] {
  const moves: Omit<ContainerMove, 'id'>[] = [];
  for (const type of CONTAINER_TYPES) {
    let held = 0;
    const move = (
      cause: Pick<ContainerMove, 'reason' | 'at' | 'runId' | 'orderId'>,
      given: number,
      taken: number,
    ): void => {
      if (given <= 0 && taken <= 0) return;
      const change = Math.max(-held, given - taken);
      held += change;
      moves.push({
        ...cause,
        customerId: customer.id,
        type,
        given,
        taken,
        change,
        day: dayOf(new Date(cause.at)),
      });
    };
    const target = customer.containersHeld[type];
    const net = sumOf(swaps, ({ given, taken }) => given[type] - taken[type]);
    move({ reason: 'opening', at: customer.createdAt }, target - net, 0);
    for (const { given, taken, ...stop } of swaps)
      move({ ...stop, reason: 'stop' }, given[type], taken[type]);
    move({ reason: 'recount', at: now }, Math.max(0, target - held), Math.max(0, held - target));
  }
  return moves;
}
