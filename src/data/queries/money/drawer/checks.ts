import { compare, list, READABLE, type Checks } from '../../audit/check';

const bound = (range: string, end: string, close = 'closes'): string => `(${close}.${range} ->> '${end}')`;
const within = (id: string, range: string): string =>
  `${id} > ${bound(range, 'after')} AND ${id} <= ${bound(range, 'through')}`;

/** A sum that was voided after its close still counts in that close. */
const COUNTER_CASH = `SELECT total(cashCentavos - coalesce(sums.countedCentavos, 0)) FROM sums
  WHERE ${within('id', 'sums')} AND runId IS NULL
    AND (firstSumIds IS NULL OR id IN (SELECT value FROM json_each(firstSumIds)))
    AND (voided IS NULL OR (SELECT max(id) FROM drawerMoves WHERE sumId = sums.id) > ${bound('moves', 'through')})`;

const MOVED = `SELECT total(centavos) FROM drawerMoves NOT INDEXED WHERE ${within('id', 'moves')}
  AND CASE WHEN kind = 'void' THEN sumId <= ${bound('sums', 'after')}
    ELSE correctsId IS NULL OR correctsId > ${bound('moves', 'after')} END`;

const FOLLOWS = ['sums', 'moves', 'changes']
  .map((range) => `${bound(range, 'through', 'earlier')} = ${bound(range, 'after')}`)
  .join(' AND ');

/** Together: each peso that came in is in exactly one close, in the open drawer, or with a driver. */
export const DRAWER_CHECKS = {
  closeExpected: {
    pesos: true,
    sql: compare('day', 'expectedCentavos', `floatCentavos + (${COUNTER_CASH}) + (${MOVED})`, 'closes'),
  },
  closeSequence: {
    sql: list(
      'day',
      `closes WHERE leftCentavos > countedCentavos
        OR expectedCentavos <> floatCentavos + (SELECT total(value ->> 'centavos') FROM json_each(lines))
        OR NOT coalesce((SELECT earlier.leftCentavos = closes.floatCentavos AND ${FOLLOWS} FROM closes AS earlier
          WHERE earlier.id < closes.id ORDER BY earlier.id DESC LIMIT 1), firstSumIds IS NOT NULL)`,
    ),
  },
  runCashInDrawer: {
    opens: 'Run',
    pesos: true,
    sql: compare(
      'date',
      'coalesce(receivedCashCentavos, 0)',
      'moved',
      `runs LEFT JOIN (SELECT runId, sum(centavos) AS moved FROM drawerMoves WHERE kind = 'runCash' GROUP BY runId)
       ON runId = id WHERE ${READABLE}`,
    ),
  },
  paidOut: {
    opens: 'EditExpense',
    pesos: true,
    sql: compare(
      'date',
      'amountCentavos',
      '(SELECT -sum(centavos) FROM drawerMoves WHERE id = drawerMoveId OR correctsId = drawerMoveId)',
      `expenses WHERE drawerMoveId IS NOT NULL AND ${READABLE}`,
    ),
  },
} satisfies Checks;
