import type { Day, DayRange } from '../../domain/days';
import type { DaySales } from '../../domain/insights/forecast';
import type { Figure } from '../../domain/pesos';
import type { Expense, Order, Sum } from '../../domain/records';
import { SALE } from '../conditions';
import { Queries, toFigure, type FigureRow } from '../sql';
import { TAKINGS } from './money/figures/takings';

export interface ProductSales {
  productId: number;
  name: string;
  qty: number;
  revenueCentavos: number;
}

export interface LedgerOrder {
  record: Order;
  customerName: string | null;
}

export interface CollectedSum {
  record: Sum;
  customerName: string | null;
  orderNumber: number | null;
  takenBy: string | null;
  /** Negative for a refund. */
  centavos: number;
}

const CUSTOMER_NAME = '(SELECT name FROM customers WHERE customers.id = customerId) AS customerName';

/** Ends a condition. Oldest first, up to ?4 rows, after the record with id ?3 on the day ?1. */
const pageBy = (day: string): string =>
  `(?3 IS NULL OR ${day} > ?1 OR id > ?3) ORDER BY ${day}, id LIMIT CAST(?4 AS INTEGER)`;

/** The orders of a range that the ledger lists: all but visits to collect money or empties. */
const LISTED = "orders INDEXED BY orders_day WHERE day BETWEEN ?1 AND ?2 AND (lines <> '[]' OR opening IS 1)";

export class ReportQueries extends Queries {
  /** Days without a sale are left out. */
  async dailySales({ from, to }: DayRange): Promise<DaySales[]> {
    const rows = await this.connection.query<FigureRow & Pick<DaySales, 'day'>>(
      `SELECT day, sum(totalCentavos) AS centavos, max(flagged) AS flagged FROM orders INDEXED BY orders_day
       WHERE day BETWEEN ?1 AND ?2 AND ${SALE} GROUP BY day`,
      [from, to],
    );
    return rows.map((row) => ({ day: row.day, ...toFigure(row) }));
  }

  /** Stops counting at `most`, so that a range of ten years is answered as quickly as one. */
  async countOrders({ from, to }: DayRange, most: number): Promise<number> {
    const [row] = await this.connection.query<{ orders: number }>(
      `SELECT count(*) AS orders FROM (SELECT 1 FROM ${LISTED} LIMIT CAST(?3 AS INTEGER))`,
      [from, to, most],
    );
    return row?.orders ?? 0;
  }

  productSales({ from, to }: DayRange): Promise<ProductSales[]> {
    return this.connection.query<ProductSales>(
      `SELECT productId, name, qty, revenueCentavos FROM (
         SELECT value ->> 'productId' AS productId, sum(value ->> 'qty') AS qty,
           sum((value ->> 'qty') * (value ->> 'unitPriceCentavos')) AS revenueCentavos
         FROM orders INDEXED BY orders_day, json_each(lines)
         WHERE day BETWEEN ?1 AND ?2 AND ${SALE} GROUP BY 1)
       JOIN products ON products.id = productId`,
      [from, to],
    );
  }

  /** The first day of the range with an order, a sum or an expense. */
  async firstDayOfTrade({ from, to }: DayRange): Promise<Day | undefined> {
    const first = (table: string, day: string): string =>
      `SELECT min(${day}) AS day FROM ${table} INDEXED BY ${table}_${day} WHERE ${day} BETWEEN ?1 AND ?2`;
    const firsts = [first('orders', 'day'), first('sums', 'day'), first('expenses', 'date')];
    const [row] = await this.connection.query<{ day: Day | null }>(
      `SELECT min(day) AS day FROM (${firsts.join(' UNION ALL ')})`,
      [from, to],
    );
    return row?.day ?? undefined;
  }

  /** Less what was taken back in the same days. */
  writtenOff({ from, to }: DayRange): Promise<Figure> {
    return this.figure(
      'SELECT sum(amountCentavos) AS centavos, max(flagged) AS flagged FROM writeOffs WHERE day BETWEEN ?1 AND ?2',
      [from, to],
    );
  }

  orders({ from, to }: DayRange, limit: number, after?: Order): Promise<LedgerOrder[]> {
    return this.selectWith('orders', [CUSTOMER_NAME], `${LISTED} AND ${pageBy('day')}`, [
      after?.day ?? from,
      to,
      after?.id ?? null,
      limit,
    ]);
  }

  /** The sums that Collected is made of. */
  collectedSums({ from, to }: DayRange, limit: number, after?: Sum): Promise<CollectedSum[]> {
    return this.selectWith(
      'sums',
      [
        CUSTOMER_NAME,
        '(SELECT number FROM orders WHERE orders.id = orderId) AS orderNumber',
        '(SELECT name FROM profiles WHERE profiles.id = sums."by") AS takenBy',
        `${TAKINGS.collected.amount} AS centavos`,
      ],
      `sums WHERE id IN (SELECT id FROM sums INDEXED BY sums_day
         WHERE day BETWEEN ?1 AND ?2 AND ${TAKINGS.collected.only} AND ${pageBy('day')}) ORDER BY day, id`,
      [after?.day ?? from, to, after?.id ?? null, limit],
    );
  }

  expenses({ from, to }: DayRange, limit: number, after?: Expense): Promise<Expense[]> {
    return this.select('expenses', `expenses WHERE date BETWEEN ?1 AND ?2 AND ${pageBy('date')}`, [
      after?.date ?? from,
      to,
      after?.id ?? null,
      limit,
    ]);
  }
}
