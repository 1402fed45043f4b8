import type { Day, DayRange } from '../../domain/days';
import type { Figure } from '../../domain/pesos';
import type { ContainerType } from '../../domain/records';
import { BALANCE, HAND_IN_RECEIVED, SALE, UNPAID_ORDERS, UNREMITTED } from '../conditions';
import { Queries, toFigure, type FigureRow } from '../sql';
import { newestCashBack, TAKINGS, type TakingsName } from './money/figures/takings';

// Each of these gives one row with `centavos` and `flagged`, for the days between two parameters.
const sales = (
  from: string,
  to: string,
): string => `SELECT sum(totalCentavos) AS centavos, max(flagged) AS flagged
  FROM orders WHERE day BETWEEN ${from} AND ${to} AND ${SALE}`;

const takings = (from: string, to: string, name: TakingsName): string =>
  `SELECT sum(${TAKINGS[name].amount}) AS centavos, max(flagged) AS flagged FROM sums INDEXED BY sums_day
   WHERE day BETWEEN ${from} AND ${to} AND ${TAKINGS[name].only}`;

const expenses = (from: string, to: string): string => `SELECT sum(amountCentavos) AS centavos,
  max(flagged) AS flagged FROM expenses WHERE date BETWEEN ${from} AND ${to}`;

const PERIOD = {
  sales: sales('?1', '?2'),
  cash: takings('?1', '?2', 'cash'),
  ewallet: takings('?1', '?2', 'ewallet'),
  fromDeposits: takings('?1', '?2', 'fromDeposits'),
  collected: takings('?1', '?2', 'collected'),
  expenses: expenses('?1', '?2'),
};

const DASHBOARD = {
  salesToday: sales('?3', '?3'),
  cashToday: takings('?3', '?3', 'cash'),
  cashWithDrivers: `SELECT sum(coalesce(max(0, centavos - received), centavos)) AS centavos, max(flagged) AS flagged
    FROM (SELECT sum(${TAKINGS.cash.amount}) AS centavos, max(flagged) AS flagged,
        (SELECT receivedCashCentavos FROM runs WHERE id = runId) AS received
      FROM sums INDEXED BY sums_day WHERE day = ?3 AND ${TAKINGS.cash.only}
        AND runId IN (SELECT id FROM runs INDEXED BY runs_unremitted WHERE ${UNREMITTED} AND NOT ${HAND_IN_RECEIVED})
      GROUP BY runId)`,
  ewalletToday: takings('?3', '?3', 'ewallet'),
  monthCollected: PERIOD.collected,
  monthExpenses: PERIOD.expenses,
  receivables: `SELECT sum(${BALANCE}) AS centavos,
    (SELECT max(flagged) FROM orders INDEXED BY orders_flagged
     WHERE flagged IS NOT NULL AND status <> 'cancelled') AS flagged FROM ${UNPAID_ORDERS}`,
};

const containersSold = (type: ContainerType): string =>
  `SELECT sum(line.value ->> 'qty') FROM orders INDEXED BY orders_day, json_each(lines) AS line
   WHERE day = ?3 AND ${SALE}
     AND line.value ->> 'productId' IN (SELECT id FROM products WHERE containerType = '${type}' AND kind <> 'item')`;

// Each of these gives one number.
const COUNTS = {
  gallon: containersSold('gallon'),
  slim: containersSold('slim'),
  ordersWaiting: `SELECT count(*) FROM orders INDEXED BY orders_status
    WHERE status IN ('open', 'failed') AND type = 'delivery' AND coalesce(deliverOn, ?3) <= ?3`,
  // 0 or 1, because they pile up at a station that never ticks them.
  cashBackToCheck: `SELECT count(*) FROM (${newestCashBack('1')})`,
};

export type PeriodFigures = Record<keyof typeof PERIOD, Figure>;
export type DashboardFigures = Record<keyof typeof DASHBOARD, Figure> & {
  counts: Record<keyof typeof COUNTS, number>;
};

function mapValues<Name extends string, Value>(
  parts: Record<Name, string>,
  change: (sql: string, name: Name) => Value,
): Record<Name, Value> {
  const entries = Object.entries<string>(parts).map(([name, sql]) => [name, change(sql, name as Name)]);
  return Object.fromEntries(entries) as Record<Name, Value>;
}

export class FigureQueries extends Queries {
  private async together<Name extends string>(
    parts: Record<Name, string>,
    params: readonly Day[],
  ): Promise<Record<Name, Figure>> {
    const selects = Object.entries<string>(parts).map(
      ([name, sql]) => `SELECT '${name}' AS name, * FROM (${sql})`,
    );
    const rows = await this.connection.query<FigureRow & { name: Name }>(selects.join(' UNION ALL '), params);
    return Object.fromEntries(rows.map((row) => [row.name, toFigure(row)])) as Record<Name, Figure>;
  }

  period({ from, to }: DayRange): Promise<PeriodFigures> {
    return this.together(PERIOD, [from, to]);
  }

  /** One statement, because the app waits for it at launch. */
  async dashboard(today: Day, month: DayRange): Promise<DashboardFigures> {
    const asFigures = mapValues(COUNTS, (sql) => `SELECT (${sql}) AS centavos, NULL AS flagged`);
    const all = await this.together({ ...DASHBOARD, ...asFigures }, [month.from, month.to, today]);
    return {
      ...mapValues(DASHBOARD, (_, name) => all[name]),
      counts: mapValues(COUNTS, (_, name) => all[name].centavos),
    };
  }

  /** The day of the first sale. Forecasts count their history from it. */
  async firstSaleDay(): Promise<Day | undefined> {
    const sql = `SELECT day FROM orders INDEXED BY orders_day WHERE day > '' AND ${SALE} ORDER BY day LIMIT 1`;
    return (await this.connection.query<{ day: Day }>(sql))[0]?.day;
  }
}
