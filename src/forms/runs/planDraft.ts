import { containersIn, sumContainers } from '../../domain/containers/containers';
import { isOnCredit, toCollectFor } from '../../domain/orders/deliveryTerms';
import { priceItems, totalOf, type Item } from '../../domain/orders/lines';
import { MAX_COUNT, sumOf } from '../../domain/quantity';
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

/** Ticks a suggestion or, once it is ticked, adds one to its first line. */
export function withOneMore(
  draft: PlanDraft,
  candidate: Candidate,
  current: readonly Candidate[],
): PlanDraft {
  if (!current.some(({ id }) => id === candidate.id)) return tick(draft, [candidate], true, current);
  const items = candidate.lines.map(({ productId, qty }, index) => ({
    productId,
    qty: index === 0 ? Math.min(MAX_COUNT, qty + 1) : qty,
  }));
  return { ...draft, items: { ...draft.items, [candidate.id]: items } };
}

export function toCollect({ order, customer, lines }: Candidate): number {
  if (order) return toCollectFor(order, customer);
  return isOnCredit(undefined, customer) ? 0 : totalOf(lines);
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
