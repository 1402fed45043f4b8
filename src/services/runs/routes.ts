import type { RouteCustomer } from '../../data/queries/runs/routes';
import { daysLate } from '../../domain/customers/habits';
import { isForLater } from '../../domain/orders/deliveryTerms';
import type { Route } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { isDueAfter } from '../../domain/runs/planCandidates';
import * as rules from '../../domain/runs/routes';
import { command, read } from '../useCase';

export type { RouteCustomer };

export interface RouteEntry extends Route {
  customers: number;
}

export const listRoutes = read('counter', async ({ store }): Promise<RouteEntry[]> => {
  const sizes = await store.routes.sizes();
  return (await store.records.all('routes')).map((route) => ({
    ...route,
    customers: sizes.get(route.id) ?? 0,
  }));
});

export interface RouteToday extends Route {
  waiting: number;
  due: number;
}

/** The routes that go out on today's weekday, with how many on each are waiting or due. */
export const todaysRoutes = read('counter', async ({ store, today }): Promise<RouteToday[]> => {
  const routes = (await store.records.all('routes')).filter((route) => rules.runsOn(route, today));
  if (routes.length === 0) return [];
  const awaiting = new Set(await store.runs.awaitingCustomers());
  const free = new Set(routes.flatMap((route) => route.customerIds).filter((id) => !awaiting.has(id)));
  const paces = await store.routes.paces([...free]);
  const due = new Set(paces.filter((pace) => isDueAfter(daysLate(pace, today))).map(({ id }) => id));
  const waiting = (await store.runs.waitingOrders()).filter((order) => !isForLater(order, today));
  return routes.map((route) => {
    const members = new Set<number | undefined>(route.customerIds);
    return {
      ...route,
      waiting: waiting.filter((order) => members.has(order.customerId)).length,
      due: route.customerIds.filter((id) => due.has(id)).length,
    };
  });
});

export interface RouteChoices {
  route?: Route;
  customers: RouteCustomer[];
}

/** What the route form starts from. Without an id, it is for a new route. */
export const routeChoices = read(
  'counter',
  async ({ store }, id: number | undefined): Promise<RouteChoices> => {
    const route = await store.records.find('routes', id);
    demand(route || id === undefined, 'notFound');
    return { route, customers: await store.routes.choices(route?.customerIds ?? []) };
  },
);

export const saveRoute = command('counter', async ({ store, book }, form: rules.RouteForm) => {
  book.load('profiles', await store.records.all('profiles'));
  book.load('routes', await store.records.all('routes'));
  book.load('customers', await store.records.findMany('customers', form.customerIds));
  return rules.saveRoute(book, form);
});

export const deleteRoute = command('counter', async ({ store, book }, routeId: number) => {
  book.load('routes', await store.records.all('routes'));
  rules.deleteRoute(book, routeId);
});
