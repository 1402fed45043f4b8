import type { Day, DayRange } from '../../domain/days';
import type { Figure } from '../../domain/pesos';
import type { PaymentMethod } from '../../domain/records';
import { BALANCE, SALE, UNPAID_ORDERS, UNREMITTED } from '../conditions';
import { Queries, toFigure, type FigureRow } from '../sql';

// Each of these gives one row with `centavos` and `flagged`, for the days between two parameters.
const sales = (
  from: string,
  to: string,
): string => `SELECT sum(totalCentavos) AS centavos, max(flagged) AS flagged
  FROM orders WHERE day BETWEEN ${from} AND ${to} AND ${SALE}`;

/** Deposits taken and refunded are not the station's money. */
const TAKINGS = "kind IN ('received', 'refund')";
const FROM_DEPOSITS = "kind IN ('depositKept', 'depositUsed')";
const COLLECTED = "iif(kind = 'refund', -amountCentavos, amountCentavos)";

const sums = (from: string, to: string, column: string, only: string): string =>
  `SELECT sum(${column}) AS centavos, max(flagged) AS flagged FROM sums INDEXED BY sums_day
   WHERE day BETWEEN ${from} AND ${to} AND voided IS NULL AND ${only}`;

const takings = (from: string, to: string, method: PaymentMethod, only = 'true'): string =>
  sums(from, to, `${method}Centavos`, `${TAKINGS} AND ${method}Centavos IS NOT NULL AND ${only}`);

const expenses = (from: string, to: string): string => `SELECT sum(amountCentavos) AS centavos,
  max(flagged) AS flagged FROM expenses WHERE date BETWEEN ${from} AND ${to}`;

const PERIOD = {
  sales: sales('?1', '?2'),
  cash: takings('?1', '?2', 'cash'),
  ewallet: takings('?1', '?2', 'ewallet'),
  fromDeposits: sums('?1', '?2', 'amountCentavos', FROM_DEPOSITS),
  collected: sums('?1', '?2', COLLECTED, `(${TAKINGS} OR ${FROM_DEPOSITS})`),
  expenses: expenses('?1', '?2'),
};

const DASHBOARD = {
  salesToday: sales('?3', '?3'),
  cashToday: takings('?3', '?3', 'cash'),
  cashWithDrivers: takings(
    '?3',
    '?3',
    'cash',
    `runId IN (SELECT id FROM runs INDEXED BY runs_unremitted WHERE ${UNREMITTED})`,
  ),
  ewalletToday: takings('?3', '?3', 'ewallet'),
  monthCollected: PERIOD.collected,
  monthExpenses: PERIOD.expenses,
  receivables: `SELECT sum(${BALANCE}) AS centavos,
    (SELECT max(flagged) FROM orders INDEXED BY orders_flagged
     WHERE flagged IS NOT NULL AND status <> 'cancelled') AS flagged FROM ${UNPAID_ORDERS}`,
};

export type PeriodFigures = Record<keyof typeof PERIOD, Figure>;
export type DashboardFigures = Record<keyof typeof DASHBOARD, Figure>;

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

  dashboard(today: Day, month: DayRange): Promise<DashboardFigures> {
    return this.together(DASHBOARD, [month.from, month.to, today]);
  }

  /** The day of the first sale. Forecasts count their history from it. */
  async firstSaleDay(): Promise<Day | undefined> {
    const sql = `SELECT day FROM orders INDEXED BY orders_day WHERE day > '' AND ${SALE} ORDER BY day LIMIT 1`;
    return (await this.connection.query<{ day: Day }>(sql))[0]?.day;
  }
}
