import type { Customer, Order } from '../../domain/records';
import * as rules from '../../domain/runPlan';
import { command, read } from '../useCase';
import { loadOwnRun } from './access';

export interface WaitingOrder {
  order: Order;
  customer?: Customer;
}

/** Unassigned: the deliveries that are on no run. */
export const waitingOrders = read('counter', async ({ store }): Promise<WaitingOrder[]> => {
  const orders = await store.runs.waitingOrders();
  const customers = await store.records.findMany(
    'customers',
    orders.flatMap((order) => order.customerId ?? []),
  );
  const byId = new Map<number | undefined, Customer>(customers.map((customer) => [customer.id, customer]));
  return orders.map((order) => ({ order, customer: byId.get(order.customerId) }));
});

export const planRun = command('counter', async ({ store, book, load }, plan: rules.RunPlan) => {
  const [saved] = await store.records.withKey('runs', plan.key);
  if (saved) return saved;
  await load({ orderIds: plan.orderIds });
  return rules.planRun(book, plan);
});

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

export const reorderStops = command('signedIn', async (context, { runId, orderIds }: RunStops) => {
  await loadOwnRun(context, runId);
  return rules.reorderStops(context.book, runId, orderIds);
});

export const editRun = command('counter', async ({ book, load }, edit: rules.RunEdit) => {
  await load({ runIds: [edit.runId] });
  return rules.editRun(book, edit);
});

export const deleteRun = command('counter', async ({ book, load }, runId: number) => {
  await load({ runIds: [runId] });
  rules.deleteRun(book, runId);
});
