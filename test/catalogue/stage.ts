import type { Connection } from '../../src/data/connection';
import { dayOf } from '../../src/domain/days';
import type { SamplePlan } from '../../src/domain/station/sample/history';
import { saveCustomer } from '../../src/services/customers/customers';
import { saveSale } from '../../src/services/orders/sales';
import { deliverStop } from '../../src/services/runs/driving';
import { confirmPlan } from '../../src/services/runs/planning';
import { writeSample } from '../../src/services/station/sample';
import { freshInstall, key, withStops } from '../support/station';

/** The sample station's profiles. */
export const PEOPLE = { owner: 1, staff: 2, driver: 3, otherDriver: 4 } as const;
export const TWO_LINES = [
  { productId: 1, qty: 3 },
  { productId: 2, qty: 1 },
];

const SMALL: SamplePlan = { seed: 1, days: 3, ordersPerDay: 8, customers: 24 };

/** Opens a ledger, with shortcuts that set up what a call needs. They act as whoever is signed in. */
export async function openStage(connection?: Connection, customers = SMALL.customers) {
  const app = await freshInstall(connection);
  const { call } = app;
  const today = () => dayOf(app.devices.now());
  // Customers take turns, so that repeated calls do not heap debts on one.
  let turn = 0;
  const ticket = (customerId = (turn++ % customers) + 1) =>
    ({
      key: key(),
      type: 'delivery',
      customerId,
      items: TWO_LINES,
      tenderedCentavos: 0,
      method: 'cash',
    }) as const;
  const delivery = async (customerId?: number) => (await call(saveSale, ticket(customerId))).order.id;
  const plan = async () => ({
    key: key(),
    driverId: PEOPLE.driver,
    date: today(),
    orderIds: [await delivery(), await delivery()],
  });
  /** The first of two pending stops, on a new run for the driver. */
  const pendingStop = async () => {
    const run = await call(confirmPlan, withStops(await plan()));
    return { runId: run.id, orderId: run.stops[0]!.orderId };
  };
  return {
    ...app,
    today,
    ticket,
    delivery,
    plan,
    pendingStop,
    customer: async () => (await call(saveCustomer, { name: `Customer ${key()}` })).id,
    doneRun: async () => {
      const run = await call(confirmPlan, withStops(await plan()));
      for (const { orderId } of run.stops) await call(deliverStop, { runId: run.id, orderId });
      return run.id;
    },
    /** The highest id in a table. */
    latest: async (table: string) =>
      (await app.connection.query<{ id: number }>(`SELECT max(id) AS id FROM ${table}`))[0]!.id,
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;

/** A few days of the sample station's trade, with the owner signed in. */
export async function smallStage(connection?: Connection): Promise<Stage> {
  const stage = await openStage(connection);
  await stage.repository.write((store) => writeSample(store, SMALL, stage.devices.now()));
  await stage.signIn(PEOPLE.owner);
  return stage;
}
