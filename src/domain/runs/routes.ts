import type { Book } from '../book';
import { weekdayOf, type Day } from '../days';
import { liveCustomer } from '../orders/orders';
import type { Route } from '../records';
import { demand } from '../refusal';
import { rearranged } from '../sorting';
import { fold, requiredText } from '../text';
import { checkDriver } from './runPlan';
import { MAX_STOPS } from './runState';

/** Monday first, as a station's week runs. Sunday is 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export interface RouteForm extends Omit<Route, 'id'> {
  /** Left out for a new route. */
  id?: number;
}

export function runsOn(route: Route, day: Day): boolean {
  return route.weekdays.includes(weekdayOf(day));
}

export function checkRouteCustomers(customerIds: readonly number[]): number[] {
  const unique = [...new Set(customerIds)];
  demand(unique.length > 0, 'noStops');
  demand(unique.length <= MAX_STOPS, 'tooManyStops', { max: MAX_STOPS });
  return unique;
}

export function saveRoute(book: Book, form: RouteForm): Route {
  const name = requiredText(form.name);
  const namesakes = book.where('routes', (other) => other.id !== form.id && fold(other.name) === fold(name));
  demand(namesakes.length === 0, 'nameTaken', { name });
  const weekdays = WEEKDAYS.filter((weekday) => form.weekdays.includes(weekday)).sort();
  demand(weekdays.length === new Set(form.weekdays).size, 'invalidDay');
  const fields = {
    name,
    weekdays,
    driverId: form.driverId === undefined ? undefined : checkDriver(book, form.driverId),
    customerIds: checkRouteCustomers(form.customerIds).map((id) => liveCustomer(book, id).id),
  };
  return form.id === undefined ? book.add('routes', fields) : book.update('routes', form.id, fields);
}

/** Its runs stay. */
export function deleteRoute(book: Book, routeId: number): void {
  book.remove('routes', book.get('routes', routeId).id);
}

/** Gives a run's route the run's driving order. Customers who are not on this run keep their places. */
export function keepRunOrder(book: Book, runId: number): Route {
  const run = book.get('runs', runId);
  const route = book.get('routes', run.routeId);
  const driven = run.stops.flatMap((stop) => book.get('orders', stop.orderId).customerId ?? []);
  return book.update('routes', route.id, { customerIds: rearranged(route.customerIds, driven) });
}
