import type { Book } from '../book';
import type { Habit } from '../customers/habits';
import { daysBetween, type Day } from '../days';
import { priceItems, type Item } from '../orders/lines';
import { openDelivery } from '../orders/orders';
import type { Customer, Line, Order, Product, Run } from '../records';
import { demand } from '../refusal';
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
  (
    | { order: Order; customer?: Customer }
    | { order?: undefined; customer: Customer; nextDay?: Day; noUsual: boolean }
  );

export function waitingCandidate(order: Order, customer: Customer | undefined, onRoute = false): Candidate {
  return { id: `order-${order.id}`, order, customer, lines: order.lines, preset: onRoute, onRoute };
}

/** Whether someone this many days past their expected day starts ticked. */
export function isDueAfter(daysLate: number | undefined): boolean {
  return daysLate !== undefined && daysLate >= 0 && daysLate <= LAPSED_DAYS;
}

/** The customer's usual order at their own price, ticked if they are due by `date`. With no usual order, one refill. */
export function suggestion(
  customer: Customer,
  { usualItems, nextDay }: Habit,
  products: readonly Product[],
  date: Day,
): Candidate | undefined {
  const onSale = products.filter(({ active }) => active);
  const first = onSale.find(({ kind }) => kind === 'refill') ?? onSale[0];
  if (!first || customer.archived || customer.deleted) return undefined;
  const usual = usualItems.filter((item) => onSale.some(({ id }) => id === item.productId));
  const noUsual = usual.length === 0;
  const lines = priceItems(noUsual ? [{ productId: first.id, qty: 1 }] : usual, products, customer);
  const preset = !noUsual && nextDay !== undefined && isDueAfter(daysBetween(nextDay, date));
  return { id: `usual-${customer.id}`, customer, lines, nextDay, noUsual, preset, onRoute: true };
}

export type PlannedStop = { orderId: number } | { customerId: number; items: Item[] };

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
