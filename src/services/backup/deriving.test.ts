import { describe, expect, it } from 'vitest';

import {
  altered,
  contents,
  exported,
  restore,
  type Loose,
  type Unpacked,
} from '../../../test/support/bundles';
import { busyStation } from '../../../test/support/busyStation';
import { freshInstall } from '../../../test/support/station';
import { STATION_DEFAULTS } from '../../domain/people/profiles';
import type { Customer } from '../../domain/records';
import { overview } from '../insights/dashboard';
import { undoStop } from '../runs/driving';
import { movesLeadingTo } from './containerHistory';

const OWN_FIELDS: Record<string, string[]> = {
  stations: ['expenseCategories', 'defaultReorderLevel'],
  orders: ['day', 'paidCentavos', 'runId', 'failReason'],
  payments: ['day', 'runId', 'stopOrderId'],
  stockMoves: ['day'],
  runs: ['loaded'],
};

/** Takes out what the app adds to the plain format, and puts children before their parents. */
function toPlain(bundle: Unpacked): void {
  const { data } = bundle;
  delete data.containerMoves;
  delete data.routes;
  for (const [name, fields] of Object.entries(OWN_FIELDS)) {
    for (const record of data[name]!) for (const field of fields) Reflect.deleteProperty(record, field);
  }
  for (const run of data.runs!) for (const stop of run.stops as Loose[]) delete stop.delivered;
  bundle.data = Object.fromEntries(Object.entries(data).reverse());
}

async function restoredPlain() {
  const [app, other] = [await busyStation(), await freshInstall()];
  await restore(other.gate, await altered(await exported(app.gate), toPlain));
  return { app, other };
}

describe('a bundle without the app’s own fields', () => {
  it('gets the same days, paid totals and links to runs that the app had recorded', async () => {
    const { app, other } = await restoredPlain();
    const [{ rows }, { rows: derived }] = [await contents(app), await contents(other)];
    expect(derived.orders).toEqual(rows.orders);
    expect(derived.payments).toEqual(rows.payments);
    expect((await other.get('runs', app.runId)).stops).toEqual((await app.get('runs', app.runId)).stops);
    expect(await other.call(overview, undefined)).toEqual(await app.call(overview, undefined));
    expect(await other.repository.read((store) => store.records.station())).toMatchObject(STATION_DEFAULTS);
  });

  it('lets a stop on an open run be undone, with its money and containers', async () => {
    const { app, other } = await restoredPlain();
    for (const each of [app, other]) {
      await each.call(undoStop, { runId: app.runId, orderId: app.orders.cash.id });
      await each.call(undoStop, { runId: app.runId, orderId: app.orders.gcash.id });
    }
    const [{ rows }, { rows: derived }] = [await contents(app), await contents(other)];
    expect(derived.customers).toEqual(rows.customers);
    expect(derived.orders).toEqual(rows.orders);
  });

  it('gets container moves that add up to what each customer holds', async () => {
    const { app, other } = await restoredPlain();
    const held = await other.connection.query(
      'SELECT sum(change) AS n FROM containerMoves GROUP BY customerId',
    );
    const customers = [await app.customer(app.ana), await app.customer(app.ben)];
    expect(held).toEqual(customers.map(({ containersHeld }) => ({ n: containersHeld.gallon })));
  });

  it('is worked out without a statement that walks a whole table', async () => {
    const [app, other] = [await busyStation(), await freshInstall()];
    const { query } = other.connection;
    const steps: string[] = [];
    other.connection.query = async (sql, params) => {
      if (sql.includes('BETWEEN')) {
        const plan = await query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
        steps.push(...plan.map(({ detail }) => detail));
      }
      return query(sql, params);
    };
    await restore(other.gate, await altered(await exported(app.gate), toPlain));
    expect(steps.length).toBeGreaterThan(20);
    expect(steps.filter((step) => /^SCAN (orders|payments|runs|remittances|own|old)\b/.test(step))).toEqual(
      [],
    );
  });

  it('ends with a recount when its stops cannot lead to the number held', () => {
    const at = '2027-01-15T01:00:00.000Z';
    const customer = { id: 1, createdAt: at, containersHeld: { gallon: 1, slim: 2 } } as Customer;
    const swap = { runId: 1, orderId: 1, at, given: { gallon: 3, slim: 0 }, taken: { gallon: 0, slim: 0 } };
    expect(
      movesLeadingTo(customer, [swap], at).map(({ type, reason, change }) => [type, reason, change]),
    ).toEqual([
      ['gallon', 'stop', 3],
      ['gallon', 'recount', -2],
      ['slim', 'opening', 2],
    ]);
  });

  it('may have fields and collections that the app does not know', async () => {
    const [app, other] = [await busyStation(), await freshInstall()];
    const bytes = await altered(await exported(app.gate), ({ data }) => {
      data.promos = [{ id: 1 }];
      Object.assign(data.customers![1]!, { birthday: 'June', phone: null });
    });
    await restore(other.gate, bytes);
    expect(await contents(other)).toEqual(await contents(app));
  });
});
