import type { Collection, Customer, Order, Run } from '../../../domain/records';
import { BALANCE } from '../../conditions';
import { Queries } from '../../sql';

/** The ids from the first to the second, both included. */
export type IdRange = readonly [number, number];

export type StopOrder = Pick<Order, 'id' | 'lines' | 'status' | 'paidCentavos'> & {
  customerId: number | null;
};

const STOPS = `SELECT runs.id AS runId, runs.status AS runStatus, driverId,
  (SELECT id FROM remittances WHERE runId = runs.id) AS remittanceId,
  value ->> 'orderId' AS orderId, value ->> 'outcome' AS outcome, value ->> 'failReason' AS failReason,
  value ->> 'at' AS at, value ->> 'collectedCentavos' AS cash
  FROM runs, json_each(runs.stops) WHERE runs.id BETWEEN ?1 AND ?2`;

/** Sets columns from a query over `stops`. Without the IN, SQLite may walk the whole table for each range. */
function fromStops(table: string, columns: readonly string[], found: string): string {
  return `WITH stops AS MATERIALIZED (${STOPS}), found AS MATERIALIZED (${found})
    UPDATE ${table} SET ${columns.map((column) => `${column} = found.${column}`).join(', ')}
    FROM found WHERE ${table}.id = found.id AND ${table}.id IN (SELECT id FROM found)`;
}

const LIVE_PAYMENTS = 'FROM payments WHERE orderId = orders.id AND voided IS NULL';
const PAID = `(SELECT coalesce(sum(amountCentavos), 0) ${LIVE_PAYMENTS})`;

/**
 * Works out, after a restore, what the app stores but a bundle need not hold. Each statement takes a range of
 * ids, so that SQLite's working memory stays small and the progress bar moves.
 */
export class RelinkingQueries extends Queries {
  async ranges(collection: Collection, size: number, beforeEach?: () => Promise<void>): Promise<IdRange[]> {
    const sql = `SELECT min(id) AS first, max(id) AS last
      FROM (SELECT id FROM ${collection} WHERE id > ?1 ORDER BY id LIMIT ${size})`;
    const ranges: IdRange[] = [];
    for (;;) {
      await beforeEach?.();
      const after = ranges.at(-1)?.[1] ?? Number.MIN_SAFE_INTEGER - 1;
      const [row] = await this.connection.query<{ first: number | null; last: number }>(sql, [after]);
      if (!row || row.first === null) return ranges;
      ranges.push([row.first, row.last]);
    }
  }

  async sumPayments(orders: IdRange): Promise<void> {
    await this.connection.query(
      `UPDATE orders SET paidCentavos = ${PAID} WHERE id BETWEEN ?1 AND ?2 AND paidCentavos <> ${PAID}`,
      orders,
    );
  }

  /** An order whose payment could not be read is flagged too, and is no longer complete. */
  async flagOrdersOf(payments: IdRange): Promise<void> {
    await this.connection.query(
      `UPDATE orders SET flagged = 1, status = iif(status = 'completed' AND ${BALANCE} > 0,
         iif(type = 'walkin', 'open', 'delivered'), status)
       WHERE id IN (SELECT orderId FROM payments WHERE id BETWEEN ?1 AND ?2 AND flagged AND voided IS NULL)`,
      payments,
    );
  }

  /** A sum is lowered by its part that could not be read, so that the part counts as ₱0 in every figure. */
  async flagSumsOf(payments: IdRange): Promise<void> {
    const lost = `max(0, amountCentavos - coalesce(unspentCentavos, 0) - coalesce(refundedCentavos, 0)
      - (SELECT coalesce(sum(amountCentavos), 0) FROM payments WHERE sumId = sums.id AND voided IS NULL))`;
    await this.connection.query(
      `UPDATE sums SET flagged = 1, amountCentavos = amountCentavos - ${lost},
         cashCentavos = cashCentavos - iif(method = 'cash', ${lost}, 0), ewalletCentavos = ewalletCentavos - ${lost}
       WHERE id IN (SELECT sumId FROM payments WHERE id BETWEEN ?1 AND ?2 AND flagged AND voided IS NULL)`,
      payments,
    );
  }

  /** Takes the ranges oldest first, so that an order ends on the last run that had it. */
  async linkOrders(runs: IdRange): Promise<void> {
    const found = `SELECT orderId AS id, max(stops.runId) AS runId,
        iif(outcome = 'failed', stops.failReason, NULL) AS failReason
      FROM stops CROSS JOIN orders ON orders.id = orderId
      WHERE outcome <> 'failed' OR status IN ('open', 'failed', 'cancelled') GROUP BY orderId`;
    await this.connection.query(fromStops('orders', ['runId', 'failReason'], found), runs);
  }

  /** A payment was taken at its order's stop if that run's remittance holds it, or by its taker or its time. */
  async linkPayments(runs: IdRange): Promise<void> {
    const found = `SELECT payments.id, stops.runId, stops.orderId AS stopOrderId FROM stops
      CROSS JOIN payments INDEXED BY payments_order ON payments.orderId = stops.orderId
      WHERE outcome = 'delivered' AND (payments.remittanceId = stops.remittanceId OR (
        payments.remittanceId IS NULL AND (method = 'ewallet' OR (runStatus <> 'remitted' AND cash > 0))
        AND (receivedBy = driverId OR (payments.at = stops.at
          AND payments.at <> (SELECT createdAt FROM orders WHERE id = stops.orderId)))))`;
    await this.connection.query(fromStops('payments', ['runId', 'stopOrderId'], found), runs);
  }

  /** Older debts that a driver collected on a run not yet remitted: the same customer, at the stop's time. */
  async linkOldDebts(runs: IdRange): Promise<void> {
    const found = `SELECT payments.id, stops.runId, stops.orderId AS stopOrderId FROM stops
      CROSS JOIN orders AS own ON own.id = stops.orderId
      CROSS JOIN orders AS old ON old.customerId = own.customerId AND old.id <> own.id
      CROSS JOIN payments INDEXED BY payments_order ON payments.orderId = old.id
      WHERE runStatus <> 'remitted' AND outcome = 'delivered' AND payments.at = stops.at
        AND receivedBy = driverId AND payments.runId IS NULL AND payments.remittanceId IS NULL`;
    await this.connection.query(fromStops('payments', ['runId', 'stopOrderId'], found), runs);
  }

  /** Any other remitted payment belongs to its remittance's run, at its customer's stop. */
  async linkRemitted(payments: IdRange): Promise<void> {
    await this.connection.query(
      `UPDATE payments SET (runId, stopOrderId) = (
         SELECT runs.id, (SELECT own.id FROM json_each(runs.stops) AS stop
           CROSS JOIN orders AS own ON own.id = stop.value ->> 'orderId'
           WHERE own.customerId = (SELECT customerId FROM orders WHERE id = payments.orderId))
         FROM remittances JOIN runs ON runs.id = remittances.runId WHERE remittances.id = payments.remittanceId)
       WHERE id BETWEEN ?1 AND ?2 AND remittanceId IS NOT NULL AND runId IS NULL`,
      payments,
    );
  }

  runs(range: IdRange): Promise<Run[]> {
    return this.select('runs', 'runs WHERE id BETWEEN ?1 AND ?2 ORDER BY id', range);
  }

  customers(range: IdRange): Promise<Customer[]> {
    return this.select('customers', 'customers WHERE id BETWEEN ?1 AND ?2 ORDER BY id', range);
  }

  async stopOrders(runs: IdRange): Promise<StopOrder[]> {
    const [row] = await this.connection.query<{ orders: string }>(
      `SELECT json_group_array(json_object('id', id, 'customerId', customerId, 'lines', json(lines),
         'status', status, 'paidCentavos', paidCentavos)) AS orders
       FROM orders WHERE id IN (SELECT orderId FROM (${STOPS}))`,
      runs,
    );
    return JSON.parse(row?.orders ?? '[]') as StopOrder[];
  }
}
