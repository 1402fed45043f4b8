import type { RouteCustomer } from '../../data/queries/runs/routes';
import type { Route } from '../../domain/records';
import { demand } from '../../domain/refusal';
import * as rules from '../../domain/runs/routes';
import { command, read } from '../useCase';
import { candidatesFor } from './planning';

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

/** The routes that go out on today's weekday, with what a run from each would start with. */
export const todaysRoutes = read('counter', async ({ store, today }): Promise<RouteToday[]> => {
  const routes = (await store.records.all('routes')).filter((route) => rules.runsOn(route, today));
  if (routes.length === 0) return [];
  const everyone = [...new Set(routes.flatMap((route) => route.customerIds))];
  const candidates = await candidatesFor(store, everyone, await store.records.all('products'), today);
  return routes.map((route) => {
    const members = new Set<number | undefined>(route.customerIds);
    const stops = candidates.filter(({ preset, customer }) => preset && members.has(customer?.id));
    const waiting = stops.filter(({ order }) => order).length;
    return { ...route, waiting, due: stops.length - waiting };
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
