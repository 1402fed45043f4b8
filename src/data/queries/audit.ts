import type { Collection } from '../../domain/records';
import { UNREMITTED } from '../conditions';
import { Queries } from '../sql';

/** One record that failed a check. */
export interface Finding {
  /** Of the record that has a screen: a payment's order, a remittance's run, a service's item. */
  id: number;
  /** What the owner knows it by: a name, an order number or a day. */
  label: string;
  /** The figure that is stored, and what the raw records add up to. Null where a check compares no figures. */
  stored: number | null;
  recomputed: number | null;
}

const ORDER = "'#' || number";
const RUN = "(SELECT name FROM profiles WHERE id = driverId) || ', ' || date";
const STOP_CASH = "(SELECT sum(value ->> 'collectedCentavos') FROM json_each(stops))";
const REMITTANCES = `(SELECT runs.id, driverId, date, stops, expectedCentavos, receivedCentavos, diffCentavos,
  remittances.flagged FROM remittances JOIN runs ON runs.id = runId)`;

// An amount that a backup could not read is stored as 0. Its record is listed once, as flagged.
const READABLE = 'flagged IS NOT 1';

const compare = (label: string, stored: string, recomputed: string, from: string): string =>
  `SELECT * FROM (SELECT id, ${label} AS label, ${stored} AS stored, coalesce(${recomputed}, 0) AS recomputed
   FROM ${from}) WHERE stored <> recomputed`;

const list = (label: string, from: string): string =>
  `SELECT id, ${label} AS label, NULL AS stored, NULL AS recomputed FROM ${from}`;

const held = (type: string): string =>
  compare(
    'name',
    `containersHeld ->> '${type}'`,
    `(SELECT sum(change) FROM containerMoves WHERE customerId = customers.id AND type = '${type}')`,
    'customers',
  );

const flagged = (table: Collection, label: string): string => list(label, `${table} WHERE flagged = 1`);

const PENDING = `SELECT value ->> 'orderId', runs.id FROM runs, json_each(stops)
  WHERE ${UNREMITTED} AND value ->> 'outcome' = 'pending'`;

const CHECKS = {
  orderTotal: compare(
    ORDER,
    'totalCentavos',
    "(SELECT sum((value ->> 'qty') * (value ->> 'unitPriceCentavos')) FROM json_each(lines))",
    `orders WHERE opening IS NOT 1 AND ${READABLE}`,
  ),
  orderPaid: compare(
    ORDER,
    'paidCentavos',
    '(SELECT sum(amountCentavos) FROM payments WHERE orderId = orders.id AND voided IS NULL)',
    'orders',
  ),
  orderStatus: list(
    ORDER,
    `orders WHERE ${READABLE} AND (paidCentavos > totalCentavos
      OR (status = 'cancelled' AND paidCentavos > 0)
      OR (status = 'completed' AND paidCentavos < totalCentavos)
      OR (status <> 'cancelled' AND paidCentavos < totalCentavos AND customerId IS NULL))`,
  ),
  orderOnRun: list(
    ORDER,
    `orders WHERE (status = 'assigned' AND (id, coalesce(runId, 0)) NOT IN (${PENDING}))
      OR (status <> 'assigned' AND id IN (WITH pending (orderId, runId) AS (${PENDING}) SELECT orderId FROM pending))`,
  ),
  stock: compare(
    'name',
    'round(onHand, 3)',
    '(SELECT round(sum(delta), 3) FROM stockMoves WHERE supplyId = supplies.id)',
    'supplies',
  ),
  gallonsHeld: held('gallon'),
  slimsHeld: held('slim'),
  runCash: compare(
    RUN,
    `coalesce(${STOP_CASH}, 0)`,
    "(SELECT sum(amountCentavos) FROM payments WHERE runId = runs.id AND method = 'cash' AND voided IS NULL)",
    `runs WHERE ${READABLE}`,
  ),
  remittanceExpected: compare(RUN, 'expectedCentavos', STOP_CASH, `${REMITTANCES} WHERE ${READABLE}`),
  remittanceDifference: compare(
    RUN,
    'diffCentavos',
    'receivedCentavos - expectedCentavos',
    `${REMITTANCES} WHERE ${READABLE}`,
  ),
  runLock: list(RUN, "runs WHERE (status = 'remitted') <> (id IN (SELECT runId FROM remittances))"),
  flaggedProduct: flagged('products', 'name'),
  flaggedCustomer: flagged('customers', 'name'),
  flaggedOrder: list(
    ORDER,
    'orders WHERE flagged = 1 OR id IN (SELECT orderId FROM payments WHERE flagged = 1)',
  ),
  flaggedRun: list(RUN, 'runs WHERE flagged = 1 OR id IN (SELECT runId FROM remittances WHERE flagged = 1)'),
  flaggedExpense: flagged('expenses', "category || ', ' || date"),
  flaggedService: list(
    "name || ', ' || date",
    `(SELECT itemId AS id, name, date FROM maintenanceLogs JOIN maintenanceItems ON maintenanceItems.id = itemId
      WHERE flagged = 1)`,
  ),
  references: list(`"table"`, '(SELECT rowid AS id, "table" FROM pragma_foreign_key_check)'),
};

export type CheckName = keyof typeof CHECKS;
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

/** These read whole tables on purpose, and run only when the owner asks. */
export class AuditQueries extends Queries {
  /** How many records fail the check, and the newest of them. */
  async check(name: CheckName, limit: number): Promise<{ count: number; findings: Finding[] }> {
    const rows = await this.connection.query<Finding & { count: number }>(
      `SELECT *, count(*) OVER () AS count FROM (${CHECKS[name]}) ORDER BY id DESC LIMIT CAST(?1 AS INTEGER)`,
      [limit],
    );
    const findings = rows.map(({ id, label, stored, recomputed }) => ({ id, label, stored, recomputed }));
    return { count: rows[0]?.count ?? 0, findings };
  }
}
