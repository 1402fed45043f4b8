import type { Collection, Records } from '../../domain/records';
import { UNPAID_ORDERS } from '../conditions';
import { Queries } from '../sql';
import { TABLES, toRecord } from '../tables';

/** What a use case is about. An id that is undefined is skipped. */
export interface Scope {
  orderIds?: readonly (number | undefined)[];
  runIds?: readonly (number | undefined)[];
  customerIds?: readonly (number | undefined)[];
  sumIds?: readonly number[];
}

const SCOPE = `WITH
  given_runs AS (SELECT value AS id FROM json_each(?2)),
  stops AS MATERIALIZED (SELECT stop.value FROM runs, json_each(runs.stops) AS stop WHERE runs.id IN given_runs),
  focus AS MATERIALIZED (
    SELECT value AS id FROM json_each(?1)
    UNION SELECT value ->> 'orderId' FROM stops
    UNION SELECT value ->> 'remainderOrderId' FROM stops
    UNION SELECT freed.value ->> 'orderId' FROM stops, json_each(stops.value, '$.freedTo') AS freed),
  own_sums AS MATERIALIZED (
    SELECT id, customerId, runId, refundOf FROM sums WHERE id IN (SELECT value FROM json_each(?4))
    UNION SELECT id, customerId, runId, refundOf FROM sums WHERE orderId IN focus
    UNION SELECT id, customerId, runId, refundOf FROM sums WHERE runId IN given_runs),
  parts AS MATERIALIZED (
    SELECT id, orderId, runId, sumId FROM payments WHERE orderId IN focus
    UNION SELECT id, orderId, runId, sumId FROM payments WHERE sumId IN (SELECT id FROM own_sums)),
  moves AS MATERIALIZED (
    SELECT id, customerId FROM containerMoves WHERE orderId IN focus
    UNION SELECT id, customerId FROM containerMoves WHERE runId IN given_runs),
  touched AS MATERIALIZED (SELECT id FROM focus UNION SELECT orderId FROM parts),
  people AS MATERIALIZED (
    SELECT value AS id FROM json_each(?3)
    UNION SELECT customerId FROM orders WHERE id IN touched
    UNION SELECT customerId FROM own_sums
    UNION SELECT value ->> '$.failedOrder.customerId' FROM stops
    UNION SELECT customerId FROM moves)`;

const RELATED = {
  profiles: 'true',
  products: 'true',
  supplies: 'true',
  customers: 'id IN people',
  orders: `id IN (SELECT id FROM touched UNION SELECT id FROM ${UNPAID_ORDERS} AND customerId IN people
    UNION SELECT id FROM orders INDEXED BY orders_writtenOff WHERE writtenOffCentavos IS NOT NULL AND customerId IN people)`,
  runs: `id IN (SELECT id FROM given_runs UNION SELECT runId FROM parts UNION SELECT runId FROM own_sums
    UNION SELECT runId FROM orders WHERE id IN focus)`,
  sums: `id IN (SELECT id FROM own_sums UNION SELECT sumId FROM parts
    UNION SELECT value ->> 'sumId' FROM own_sums, json_each(refundOf)
    UNION SELECT id FROM sums INDEXED BY sums_unspent WHERE unspentCentavos IS NOT NULL AND customerId IN people)`,
  payments: 'id IN (SELECT id FROM parts)',
  stockMoves: 'orderId IN focus',
  containerMoves: 'id IN (SELECT id FROM moves)',
} satisfies Partial<Record<Collection, string>>;

export type RelatedCollection = keyof typeof RELATED;
export const RELATED_COLLECTIONS = Object.keys(RELATED) as RelatedCollection[];

export class RelatedQueries extends Queries {
  /**
   * In one statement, every record that a rule about these orders, runs and customers can touch: the
   * orders with their money and moves, their customers with all that they owe or paid ahead, and the short lists.
   */
  async of<C extends RelatedCollection>(
    scope: Scope,
    collections: readonly C[],
  ): Promise<{ [K in C]: Records[K][] }> {
    const parts = collections.map(
      (name) =>
        `SELECT '${name}' AS name, json_group_array(json_array(${TABLES[name].columns})) AS records
         FROM ${name} WHERE ${RELATED[name]}`,
    );
    const params = [scope.orderIds, scope.runIds, scope.customerIds, scope.sumIds].map((ids) =>
      JSON.stringify(ids ?? []),
    );
    const sql = `${SCOPE} ${parts.join(' UNION ALL ')}`;
    const rows = await this.connection.query<{ name: C; records: string }>(sql, params);
    const entries = rows.map(({ name, records }) => [
      name,
      (JSON.parse(records) as unknown[][]).map((values) => toRecord(name, values)),
    ]);
    return Object.fromEntries(entries) as { [K in C]: Records[K][] };
  }
}
