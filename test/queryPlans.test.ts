import { describe, expect, it } from 'vitest';

import type { Connection } from '../src/data/connection';
import { saveProduct } from '../src/services/inventory/products';
import { saveSale } from '../src/services/orders/sales';
import { deliverStop } from '../src/services/runs/driving';
import { confirmPlan } from '../src/services/runs/planning';
import { catalogue } from './catalogue';
import { smallStage } from './catalogue/stage';
import { key, withStops } from './support/station';
import { watchedConnection, type Statement } from './support/watchedConnection';

/** The tables that grow with every day of trade. */
const HISTORY =
  'orders|orderChanges|sums|writeOffs|payments|stockMoves|containerMoves|runs|remittances|expenses|drawerMoves|closes';
/** Partial indexes that hold only what is still open, or flagged. */
const BOUNDED = /INDEX (orders_unpaid|orders_flagged|orders_writtenOff|sums_unspent|runs_unremitted)\b/;
/** These go through the whole ledger by design, and only when the owner asks. */
const WHOLE_LEDGER = [
  'previewDateMove',
  'moveToRightDay',
  'checkMyData',
  'removeProduct',
  'exportBackup',
  'previewRestore',
  'restoreBackup',
];

async function wholeScans(connection: Connection, { sql, params }: Statement): Promise<string[]> {
  if (!/^\s*(SELECT|WITH|INSERT|UPDATE|DELETE)/i.test(sql)) return [];
  // A plan names a table by its alias, if it has one.
  const aliases = [...sql.matchAll(new RegExp(`\\b(?:${HISTORY}) AS (\\w+)`, 'g'))].map(([, alias]) => alias);
  const names = [HISTORY, ...aliases].join('|');
  const scan = new RegExp(
    `^(SCAN (${names})\\b|SEARCH (${names}) USING AUTOMATIC|BLOOM FILTER ON (${names})\\b)`,
  );
  const steps = await connection.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);
  return steps.map(({ detail }) => detail).filter((step) => scan.test(step) && !BOUNDED.test(step));
}

const { entries } = await catalogue();

describe('query plans', () => {
  it.each(entries.filter(({ name, effect }) => !effect && !WHOLE_LEDGER.includes(name)))(
    '$name reads no table of history from end to end',
    async (entry) => {
      const { real, connection, statementsOf } = watchedConnection();
      const stage = await smallStage(connection);
      const input = await entry.prepare(stage);
      const statements = await statementsOf(() => stage.call(entry.useCase, input));
      // With these on, the plan of a write also lists checks that run only while a reference is broken.
      await real.execute('PRAGMA foreign_keys = OFF');
      for (const statement of statements)
        expect(await wholeScans(real, statement), statement.sql).toEqual([]);
    },
  );

  it.each([
    'SELECT sum(totalCentavos - paidCentavos) FROM orders WHERE totalCentavos - paidCentavos > 0',
    "SELECT count(*) FROM payments AS taken WHERE taken.method = 'cash'",
    'SELECT supplyId, sum(delta) FROM stockMoves GROUP BY supplyId',
  ])('would catch %s', async (sql) => {
    expect(await wholeScans((await smallStage()).connection, { sql })).toHaveLength(1);
  });
});

describe('the number of statements', () => {
  /** For a paid walk-in, then for a stop, when each line uses a supply of its own. */
  async function statementsWith(lines: number): Promise<number[]> {
    const { connection, statementsOf } = watchedConnection();
    const { call, latest, plan, repository, ticket } = await smallStage(connection);
    const items = [];
    for (let line = 0; line < lines; line++) {
      const product = await call(saveProduct, {
        name: key(),
        containerType: 'slim',
        kind: 'refill',
        priceCentavos: 100,
      });
      const item = { productId: product.id, qty: 1 };
      const supply = {
        id: (await latest('supplies')) + 1,
        name: key(),
        unit: 'pcs',
        onHand: 0,
        reorderLevel: 0,
      };
      await repository.write(({ records }) =>
        records.save('supplies', [{ ...supply, perUnitOfProduct: [item] }]),
      );
      items.push(item);
    }
    const walkIn = { ...ticket(), items, type: 'walkin', tenderedCentavos: 10000 } as const;
    const { order } = await call(saveSale, { ...ticket(), items });
    const run = await call(confirmPlan, withStops({ ...(await plan()), orderIds: [order.id] }));
    const sale = await statementsOf(() => call(saveSale, walkIn));
    const stop = await statementsOf(() => call(deliverStop, { runId: run.id, orderId: order.id }));
    return [sale.length, stop.length];
  }

  it.each([1, 25])('is 11 for a sale and 13 for a stop, with %i lines and supplies', async (lines) => {
    expect(await statementsWith(lines)).toEqual([11, 13]);
  });
});
