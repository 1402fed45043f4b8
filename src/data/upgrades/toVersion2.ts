import type { IdRange } from '../queries/backup/relinking';
import type { Store } from '../store';
import type { OnProgress } from './step';

const ROWS = 5000;
const RUNS = 200;

/**
 * Version 1 stored a lump sum only as its parts, which agree in all of these. A part that was voided alone, or whose
 * order went to another customer, becomes a sum of its own. A sum takes the id of its first part.
 */
const SAME_SUM = `payments.at, payments.day, method, receivedBy, payments.runId, stopOrderId, remittanceId, voided,
  payments."key", coalesce(customerId, -orderId)`;

/** It looks back far enough to find the first part of a sum that began in the range before. */
const groupPayments = ([first, last]: IdRange): string => `
  WITH grouped AS MATERIALIZED (
    SELECT payments.id, min(payments.id) OVER (PARTITION BY ${SAME_SUM}) AS sumId
    FROM payments CROSS JOIN orders ON orders.id = orderId
    WHERE payments.id IN (
      SELECT id FROM payments WHERE id BETWEEN ${first} AND ${last}
      UNION SELECT splitFromId FROM payments WHERE id BETWEEN ${first} AND ${last}
      UNION SELECT id FROM (SELECT id FROM payments WHERE id < ${first} ORDER BY id DESC LIMIT 500)))
  UPDATE payments SET sumId = coalesce((SELECT sumId FROM payments AS head WHERE head.id = grouped.sumId), grouped.sumId)
  FROM grouped WHERE payments.id = grouped.id AND payments.id BETWEEN ${first} AND ${last}`;

/** With one min(), SQLite takes the plain columns from that very row: the first part. */
const makeSums = ([first, last]: IdRange): string => `
  INSERT INTO sums (id, kind, method, amountCentavos, cashCentavos, ewalletCentavos, customerId, orderId, runId,
    withSale, "by", at, day, voided, "key", flagged)
  SELECT sumId, 'received', method, centavos, iif(method = 'cash', centavos, NULL), iif(method = 'cash', NULL, centavos),
    customerId, CASE WHEN runId IS NOT NULL THEN (SELECT id FROM orders WHERE id = stopOrderId)
      WHEN withSale OR orders = 1 THEN orderId END,
    runId, nullif(withSale, 0), receivedBy, at, day, voided, "key", nullif(flags > 0, 0)
  FROM (
    SELECT sumId, min(payments.id), method, sum(amountCentavos) AS centavos, customerId, orderId, count(*) AS orders,
      payments.runId, stopOrderId, receivedBy, at, payments.day, voided, payments."key", total(payments.flagged) AS flags,
      payments.runId IS NULL AND payments."key" IS NULL AND at = createdAt AS withSale
    FROM payments INDEXED BY payments_sumId CROSS JOIN orders ON orders.id = orderId
    WHERE sumId BETWEEN ${first} AND ${last} GROUP BY sumId)`;

const codeVoids = (english: string, code: string): string =>
  `UPDATE payments SET voided = json_set(voided, '$.reason', '${code}') WHERE voided ->> 'reason' = '${english}'`;

/** Cash below zero is new in version 2. In a version 1 bundle it is an amount that cannot be read. */
const FLAG_NEGATIVE = 'UPDATE remittances SET expectedCentavos = 0, flagged = 1 WHERE expectedCentavos < 0';

/** A failed stop keeps what its order is now, so that later edits do not show on the run. */
async function completeStops(store: Store, range: IdRange): Promise<void> {
  const runs = (await store.backup.relink.runs(range)).filter(({ stops }) =>
    stops.some((stop) => stop.outcome === 'failed' || stop.collectedCentavos < 0),
  );
  const failedIds = runs.flatMap(({ stops }) =>
    stops.filter((stop) => stop.outcome === 'failed').map((stop) => stop.orderId),
  );
  const orders = new Map(
    (await store.records.findMany('orders', failedIds)).map((order) => [order.id, order]),
  );
  for (const run of runs) {
    for (const stop of run.stops) {
      const order = stop.outcome === 'failed' && orders.get(stop.orderId);
      if (order) stop.failedOrder = { lines: order.lines, customerId: order.customerId };
      if (stop.collectedCentavos < 0) [stop.collectedCentavos, run.flagged] = [0, true];
    }
  }
  await store.records.save('runs', runs);
}

export async function toVersion2(store: Store, onProgress: OnProgress): Promise<void> {
  const { relink } = store.backup;
  const payments = await relink.ranges('payments', ROWS);
  const statements = [
    codeVoids('Sale undone', 'saleUndone'),
    codeVoids('Stop undone', 'stopUndone'),
    ...payments.map(groupPayments),
    ...payments.map(makeSums),
    FLAG_NEGATIVE,
    'UPDATE stations SET schemaVersion = 2',
  ];
  const work = [
    ...statements.map((sql) => () => store.backup.execute(sql)),
    ...(await relink.ranges('runs', RUNS)).map((range) => () => completeStops(store, range)),
    // Saving a customer writes the text that a search looks in.
    ...(await relink.ranges('customers', ROWS)).map(
      (range) => async () => store.records.save('customers', await relink.customers(range)),
    ),
  ];
  for (const [done, piece] of work.entries()) {
    await piece();
    await onProgress((done + 1) / work.length);
  }
}
