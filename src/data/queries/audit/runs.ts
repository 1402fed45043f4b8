import { UNREMITTED } from '../../conditions';
import { compare, list, ORDER_LABEL, READABLE, type Checks } from './check';

const RUN_LABEL = "(SELECT name FROM profiles WHERE id = driverId) || ', ' || date";
const STOP_CASH = "(SELECT sum(value ->> 'collectedCentavos') FROM json_each(stops))";
const REMITTANCES = `(SELECT runs.id, driverId, date, stops, expectedCentavos, receivedCentavos, diffCentavos,
  remittances.flagged FROM remittances JOIN runs ON runs.id = runId) WHERE ${READABLE}`;
const PENDING = `SELECT value ->> 'orderId', runs.id FROM runs, json_each(stops)
  WHERE ${UNREMITTED} AND value ->> 'outcome' = 'pending'`;

export const RUNS_CHECKS = {
  orderOnRun: {
    opens: 'Order',
    sql: list(
      ORDER_LABEL,
      `orders WHERE (status = 'assigned' AND (id, coalesce(runId, 0)) NOT IN (${PENDING}))
        OR (status <> 'assigned' AND id IN (WITH pending (orderId, runId) AS (${PENDING}) SELECT orderId FROM pending))`,
    ),
  },
  runCash: {
    opens: 'Run',
    pesos: true,
    sql: compare(
      RUN_LABEL,
      `coalesce(${STOP_CASH}, 0)`,
      '(SELECT sum(cashCentavos) FROM sums WHERE runId = runs.id AND voided IS NULL)',
      `runs WHERE ${READABLE}`,
    ),
  },
  remittanceExpected: {
    opens: 'Run',
    pesos: true,
    sql: compare(RUN_LABEL, 'expectedCentavos', STOP_CASH, REMITTANCES),
  },
  remittanceDifference: {
    opens: 'Run',
    pesos: true,
    sql: compare(RUN_LABEL, 'diffCentavos', 'receivedCentavos - max(0, expectedCentavos)', REMITTANCES),
  },
  runLock: {
    opens: 'Run',
    sql: list(RUN_LABEL, "runs WHERE (status = 'remitted') <> (id IN (SELECT runId FROM remittances))"),
  },
  flaggedRun: {
    opens: 'Run',
    sql: list(RUN_LABEL, 'runs WHERE flagged = 1 OR id IN (SELECT runId FROM remittances WHERE flagged = 1)'),
  },
} satisfies Checks;
