import type { DayRange } from '../../domain/days';
import type { DaySales } from '../../domain/insights/forecast';
import type { Expense, Order } from '../../domain/records';
import { SALE } from '../conditions';
import { Queries, toFigure, type FigureRow } from '../sql';

export interface ProductSales {
  name: string;
  qty: number;
  revenueCentavos: number;
}

export interface LedgerOrder {
  record: Order;
  customerName: string | null;
}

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

  /** Largest revenue first. */
  productSales({ from, to }: DayRange): Promise<ProductSales[]> {
    return this.connection.query<ProductSales>(
      `SELECT name, qty, revenueCentavos FROM (
         SELECT value ->> 'productId' AS productId, sum(value ->> 'qty') AS qty,
           sum((value ->> 'qty') * (value ->> 'unitPriceCentavos')) AS revenueCentavos
         FROM orders INDEXED BY orders_day, json_each(lines)
         WHERE day BETWEEN ?1 AND ?2 AND ${SALE} GROUP BY 1)
       JOIN products ON products.id = productId ORDER BY revenueCentavos DESC, products.id`,
      [from, to],
    );
  }

  /** Oldest first, a page at a time. */
  orders({ from, to }: DayRange, limit: number, after?: Pick<Order, 'day' | 'id'>): Promise<LedgerOrder[]> {
    return this.selectWith(
      'orders',
      ['(SELECT name FROM customers WHERE customers.id = customerId) AS customerName'],
      `${LISTED} AND (?3 IS NULL OR day > ?1 OR id > ?3) ORDER BY day, id LIMIT CAST(?4 AS INTEGER)`,
      [after?.day ?? from, to, after?.id ?? null, limit],
    );
  }

  /** Oldest first. */
  expenses({ from, to }: DayRange): Promise<Expense[]> {
    return this.select('expenses', 'expenses WHERE date BETWEEN ?1 AND ?2 ORDER BY date, id', [from, to]);
  }
}
