import { randomUUID } from 'node:crypto';

import type { Connection } from '../../src/data/connection';
import { openRepository } from '../../src/data/repository';
import type { Ticket } from '../../src/domain/orders/selling';
import type { Collection, IdOf } from '../../src/domain/records';
import { customerCard, saveCustomer } from '../../src/services/customers/customers';
import { Gate } from '../../src/services/gate';
import { overview } from '../../src/services/insights/dashboard';
import { saveProduct } from '../../src/services/inventory/products';
import { saveSale } from '../../src/services/orders/sales';
import { saveProfile } from '../../src/services/people/profiles';
import { confirmPlan } from '../../src/services/runs/planning';
import { setUpStation } from '../../src/services/station/station';
import type { UseCase } from '../../src/services/useCase';
import { nodeConnection } from './nodeConnection';
import { nodeDevices } from './nodeDevices';

export const [OWNER, STAFF, DRIVER, OTHER_DRIVER] = [1, 2, 3, 4] as const;
export const [GALLON, SLIM] = [1, 2] as const;
export const CAPS = 1;

/** A plan, as confirmPlan takes it, for orders that are already waiting. */
export const withStops = <Plan extends { orderIds: number[] }>({ orderIds, ...plan }: Plan) => ({
  ...plan,
  stops: orderIds.map((orderId) => ({ orderId })),
});

export const key = () => randomUUID();

/** Matches the rejection of a use case that a rule refused. */
export const refusal = (reason: string) => ({ name: 'Refusal', reason });

/** The real services over real SQLite, before first launch, with a clock that the test sets. */
export async function freshInstall(connection: Connection = nodeConnection()) {
  let now = new Date('2027-01-15T09:00:00+08:00');
  const repository = await openRepository(connection);
  const devices = nodeDevices(() => now);
  const gate = new Gate(repository, devices);
  const call = <Input, Output>(useCase: UseCase<Input, Output>, ...[input]: [Input]) =>
    gate.call(useCase, input);
  return {
    connection,
    repository,
    devices,
    gate,
    call,
    /** Takes a Manila time, such as "2027-02-01T06:30". */
    setClock: (time: string) => void (now = new Date(`${time}+08:00`)),
    signIn: (profileId: number, pin?: string) => gate.signIn({ profileId, pin }),
    get: async <C extends Collection>(collection: C, id: IdOf<C>) =>
      (await repository.read((store) => store.records.find(collection, id)))!,
  };
}

/**
 * A station with the owner signed in, a counter hand, two drivers, a ₱25 gallon refill, a ₱30 slim
 * refill, and 1,000 caps of which each gallon uses one. It is 9:00 on 15 January 2027.
 */
export async function testStation(connection?: Connection) {
  const app = await freshInstall(connection);
  const { call, repository } = app;
  await call(setUpStation, { name: 'Test Station' });
  await call(saveProfile, { name: 'Counter', role: 'staff' });
  await call(saveProfile, { name: 'Driver A', role: 'driver' });
  await call(saveProfile, { name: 'Driver B', role: 'driver' });
  await call(saveProduct, {
    name: 'Gallon refill',
    containerType: 'gallon',
    kind: 'refill',
    priceCentavos: 2500,
  });
  await call(saveProduct, {
    name: 'Slim refill',
    containerType: 'slim',
    kind: 'refill',
    priceCentavos: 3000,
  });
  const caps = { id: CAPS, name: 'Caps', unit: 'pcs', onHand: 1000, reorderLevel: 20 };
  const counted = { at: '2026-12-01T00:00:00.000Z', day: '2026-12-01' };
  await repository.write(async ({ records }) => {
    await records.save('supplies', [{ ...caps, perUnitOfProduct: [{ productId: GALLON, qty: 1 }] }]);
    await records.save('stockMoves', [{ id: 1, supplyId: CAPS, delta: 1000, reason: 'adjust', ...counted }]);
  });

  /** Sells gallon refills over the counter, paid in full in cash unless the ticket says otherwise. */
  const sell = async (qty: number, ticket: Partial<Ticket> = {}) => {
    const items = [{ productId: GALLON, qty }];
    const usual = {
      key: key(),
      type: 'walkin',
      items,
      tenderedCentavos: qty * 2500,
      method: 'cash',
    } as const;
    return (await call(saveSale, { ...usual, ...ticket })).order;
  };

  return {
    ...app,
    sell,
    addCustomer: async (name = 'Customer', form = {}) => (await call(saveCustomer, { name, ...form })).id,
    /** Takes a delivery order for gallon refills. */
    order: (customerId: number, qty: number, tenderedCentavos = 0) =>
      sell(qty, { type: 'delivery', customerId, tenderedCentavos }),
    plan: async (orders: { id: number }[], driverId: number = DRIVER) =>
      (
        await call(
          confirmPlan,
          withStops({
            key: key(),
            driverId,
            date: '2027-01-15',
            orderIds: orders.map(({ id }) => id),
          }),
        )
      ).id,
    customer: async (id: number) => (await call(customerCard, id))!,
    caps: async () => (await app.get('supplies', CAPS)).onHand,
    /** The Dashboard's figures in centavos. */
    figures: async () => {
      const figures = Object.entries(await call(overview, undefined));
      return Object.fromEntries(figures.map(([name, figure]) => [name, figure?.centavos]));
    },
  };
}

export type TestStation = Awaited<ReturnType<typeof testStation>>;
