import { containersIn, sumContainers } from '../../domain/containers/containers';
import { priceItems, totalOf, type Item } from '../../domain/orders/lines';
import { balanceOf } from '../../domain/orders/orderState';
import { sumOf } from '../../domain/quantity';
import type { Containers, Product } from '../../domain/records';
import type { Candidate, PlannedStop } from '../../domain/runs/planCandidates';
import { inSequence, ticked } from '../../domain/sorting';

/** What the planner has changed. It is laid over the candidates, which follow the ledger and the date. */
export interface PlanDraft {
  ticks: Record<string, boolean>;
  sequence: string[];
  /** Suggestions that were given other items. */
  items: Record<string, Item[]>;
}

export const UNTOUCHED: PlanDraft = { ticks: {}, sequence: [], items: {} };

/** A route's customer falls into their place on the route. Any other stop goes in the order of ticking. */
export function tick(
  draft: PlanDraft,
  candidates: readonly Candidate[],
  on: boolean,
  current: readonly Candidate[],
): PlanDraft {
  const ids = candidates.map(({ id }) => id);
  const followsRoute = draft.sequence.length === 0 && candidates.every(({ onRoute }) => onRoute);
  return {
    ...draft,
    ticks: { ...draft.ticks, ...Object.fromEntries(ids.map((id) => [id, on])) },
    sequence: followsRoute
      ? []
      : ticked(
          current.map(({ id }) => id),
          ids,
          on,
        ),
  };
}

export function withDraftItems(
  candidates: readonly Candidate[],
  draft: PlanDraft,
  products: readonly Product[],
): Candidate[] {
  return candidates.map((candidate) => {
    const items = draft.items[candidate.id];
    return items
      ? { ...candidate, lines: priceItems(items, products, candidate.customer, candidate.lines) }
      : candidate;
  });
}

/** The ticked candidates, in driving order. */
export function draftStops(candidates: readonly Candidate[], draft: PlanDraft): Candidate[] {
  const chosen = candidates.filter(({ id, preset }) => draft.ticks[id] ?? preset);
  return inSequence(chosen, draft.sequence, ({ id }) => id);
}

export function toCollect({ order, lines }: Candidate): number {
  return order ? balanceOf(order) : totalOf(lines);
}

export interface DraftLoad {
  containers: Containers;
  toCollectCentavos: number;
  newOrders: number;
}

export function draftLoad(
  stops: readonly Candidate[],
  products: readonly Product[],
  spares?: Containers,
): DraftLoad {
  return {
    containers: sumContainers([...stops.map((stop) => containersIn(stop.lines, products)), spares]),
    toCollectCentavos: sumOf(stops, toCollect),
    newOrders: stops.filter((stop) => !stop.order).length,
  };
}

export function plannedStop(candidate: Candidate): PlannedStop {
  return candidate.order
    ? { orderId: candidate.order.id }
    : { customerId: candidate.customer.id, items: candidate.lines };
}
