import type { Store } from '../../data/store';
import { habitOf } from '../../domain/customers/habits';
import { addDays, type Day } from '../../domain/days';
import * as terms from '../../domain/orders/deliveryTerms';
import { may } from '../../domain/people/permissions';
import type { Customer, Order, Product, Route } from '../../domain/records';
import { demand } from '../../domain/refusal';
import * as drafts from '../../domain/runs/planCandidates';
import { keepRunOrder } from '../../domain/runs/routes';
import * as rules from '../../domain/runs/runPlan';
import { inSequence } from '../../domain/sorting';
import { command, keyIn, read } from '../useCase';
import { loadOwnRun } from './access';

export type { RemittedRun } from '../../data/queries/runs';

export interface WaitingOrder {
  order: Order;
  customer?: Customer;
}

async function waitingIn(store: Store): Promise<WaitingOrder[]> {
  const orders = await store.runs.waitingOrders();
  const customers = await store.records.findMany(
    'customers',
    orders.flatMap((order) => order.customerId ?? []),
  );
  const byId = new Map<number | undefined, Customer>(customers.map((customer) => [customer.id, customer]));
  return orders.map((order) => ({ order, customer: byId.get(order.customerId) }));
}

/** Unassigned: the deliveries that are on no run. */
export const waitingOrders = read('counter', ({ store }) => waitingIn(store));

/** Every order that waits for this date, and a usual order for each of these customers who has nothing coming. Theirs are first. */
async function candidatesFor(
  store: Store,
  customerIds: readonly number[],
  products: readonly Product[],
  date: Day,
): Promise<drafts.Candidate[]> {
  const onRoute = new Set<number | undefined>(customerIds);
  const waiting = (await waitingIn(store))
    .filter(({ order }) => !terms.isForLater(order, date))
    .map(({ order, customer }) => drafts.waitingCandidate(order, customer, onRoute.has(order.customerId)));
  if (customerIds.length === 0) return waiting;
  const awaiting = new Set(await store.runs.awaitingCustomers());
  const free = customerIds.filter((id) => !awaiting.has(id));
  const sales = await store.customers.latestSales(free);
  const suggested = (await store.records.findMany('customers', free)).flatMap(
    (customer) => drafts.suggestion(customer, habitOf(sales.get(customer.id) ?? []), products, date) ?? [],
  );
  return inSequence([...waiting, ...suggested], customerIds, ({ customer }) => customer?.id);
}

export interface PlanningBoard {
  route?: Route;
  products: Product[];
  candidates: drafts.Candidate[];
}

/** All that a run on this date could be made from. It writes nothing. */
export const planningBoard = read(
  'counter',
  async ({ store }, { routeId, date }: { routeId?: number; date: Day }): Promise<PlanningBoard> => {
    const route = await store.records.find('routes', routeId);
    demand(route || routeId === undefined, 'notFound');
    const products = await store.records.all('products');
    return {
      route,
      products,
      candidates: await candidatesFor(store, route?.customerIds ?? [], products, date),
    };
  },
);

export const confirmPlan = command(
  'counter',
  async ({ store, book, load }, plan: drafts.ConfirmedPlan) => {
    await load({
      orderIds: plan.stops.flatMap((stop) => ('orderId' in stop ? stop.orderId : [])),
      customerIds: plan.stops.flatMap((stop) => ('customerId' in stop ? stop.customerId : [])),
    });
    book.load('routes', await store.records.all('routes'));
    return drafts.confirmPlan(book, plan, await store.runs.awaitingCustomers());
  },
  keyIn('runs'),
);

const RECENT = { days: 7, runs: 6 };

export const recentRuns = read('counter', ({ store, today }) =>
  store.runs.remittedSince(addDays(today, -RECENT.days), RECENT.runs),
);

interface RunStops {
  runId: number;
  orderIds: number[];
}

export const addStops = command('counter', async ({ book, load }, { runId, orderIds }: RunStops) => {
  await load({ runIds: [runId], orderIds });
  return rules.addStops(book, runId, orderIds);
});

export const dropStop = command(
  'counter',
  async ({ book, load }, stop: { runId: number; orderId: number }) => {
    await load({ runIds: [stop.runId] });
    return rules.dropStop(book, stop.runId, stop.orderId);
  },
);

export const passStops = command('counter', async ({ book, load }, pass: RunStops & { toRunId: number }) => {
  await load({ runIds: [pass.runId, pass.toRunId] });
  return rules.passStops(book, pass.runId, pass.toRunId, pass.orderIds);
});

export const reorderStops = command(
  'signedIn',
  async (context, { runId, orderIds, keepForRoute }: RunStops & { keepForRoute?: boolean }) => {
    const { actor, book, store } = context;
    await loadOwnRun(context, runId);
    const run = rules.reorderStops(book, runId, orderIds);
    if (keepForRoute) {
      demand(may(actor.role, 'counter'), 'notAllowed');
      book.load('routes', await store.records.all('routes'));
      keepRunOrder(book, runId);
    }
    return run;
  },
);

export const editRun = command('counter', async ({ book, load }, edit: rules.RunEdit) => {
  await load({ runIds: [edit.runId] });
  return rules.editRun(book, edit);
});

export const changeTerms = command(
  'counter',
  async ({ book, load }, { orderId, ...changed }: terms.DeliveryTerms & { orderId: number }) => {
    await load({ orderIds: [orderId] });
    return terms.changeTerms(book, orderId, changed);
  },
);

export const deleteRun = command('counter', async ({ book, load }, runId: number) => {
  await load({ runIds: [runId] });
  rules.deleteRun(book, runId);
});
