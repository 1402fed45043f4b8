import type { Book } from '../book';
import { containersIn, sumContainers } from '../containers/containers';
import type { Habit } from '../customers/habits';
import { daysBetween, type Day } from '../days';
import { priceItems, totalOf, type Item } from '../orders/lines';
import { openDelivery } from '../orders/orders';
import { balanceOf } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Containers, Customer, Line, Order, Product, Run } from '../records';
import { demand } from '../refusal';
import { inSequence, ticked } from '../sorting';
import { keepRunOrder } from './routes';
import { planRun, type RunPlan } from './runPlan';

/** Someone this long past their expected day has probably stopped, so they are offered but not ticked. */
export const LAPSED_DAYS = 30;

interface Offered {
  id: string;
  lines: Line[];
  /** Starts ticked. */
  preset: boolean;
  onRoute: boolean;
}

/** What could become a stop: an order that waits, or a customer's usual order that does not exist yet. */
export type Candidate = Offered &
  ({ order: Order; customer?: Customer } | { order?: undefined; customer: Customer; nextDay?: Day });

export function waitingCandidate(order: Order, customer: Customer | undefined, onRoute = false): Candidate {
  return { id: `order-${order.id}`, order, customer, lines: order.lines, preset: onRoute, onRoute };
}

/** The customer's usual order at their own price, ticked if they are due by `date`. */
export function suggestion(
  customer: Customer,
  { usualItems, nextDay }: Habit,
  products: readonly Product[],
  date: Day,
): Candidate | undefined {
  const items = usualItems.filter((item) =>
    products.some(({ id, active }) => id === item.productId && active),
  );
  if (items.length === 0 || customer.archived || customer.deleted) return undefined;
  const preset = nextDay !== undefined && nextDay <= date && daysBetween(nextDay, date) <= LAPSED_DAYS;
  const lines = priceItems(items, products, customer);
  return { id: `usual-${customer.id}`, customer, lines, nextDay, preset, onRoute: true };
}

/** What the planner has changed. It is laid over the candidates, which follow the ledger and the date. */
export interface Draft {
  ticks: Record<string, boolean>;
  sequence: string[];
  /** Suggestions that were given other items. */
  items: Record<string, Item[]>;
}

export const UNTOUCHED: Draft = { ticks: {}, sequence: [], items: {} };

/** A route's customer falls into their place on the route. Any other stop goes in the order of ticking. */
export function tick(
  draft: Draft,
  candidates: readonly Candidate[],
  on: boolean,
  current: readonly Candidate[],
): Draft {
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
  draft: Draft,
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
export function draftStops(candidates: readonly Candidate[], draft: Draft): Candidate[] {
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

export type PlannedStop = { orderId: number } | { customerId: number; items: Item[] };

export function plannedStop(candidate: Candidate): PlannedStop {
  return candidate.order
    ? { orderId: candidate.order.id }
    : { customerId: candidate.customer.id, items: candidate.lines };
}

export interface ConfirmedPlan extends Omit<RunPlan, 'orderIds'> {
  /** In driving order. */
  stops: PlannedStop[];
  keepForRoute?: boolean;
}

/** Makes the suggested orders and the run together. `awaiting` holds the customers who already have a delivery coming. */
export function confirmPlan(
  book: Book,
  { stops, keepForRoute, ...plan }: ConfirmedPlan,
  awaiting: readonly number[],
): Run {
  const orderIds = stops.map((stop) => {
    if ('orderId' in stop) return stop.orderId;
    demand(!awaiting.includes(stop.customerId), 'stopsChanged');
    demand(stop.items.length > 0, 'noLines');
    return openDelivery(book, stop.customerId, stop.items).id;
  });
  const run = planRun(book, { ...plan, orderIds });
  if (keepForRoute) keepRunOrder(book, run.id);
  return run;
}
