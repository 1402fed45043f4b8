import type { Day, DayRange } from '../../domain/days';
import type { DayValue } from '../../domain/insights/forecast';
import type { StockMove, Supply } from '../../domain/records';
import { Queries, sparseIndex, type DatedCursor } from '../sql';

export interface SupplyUse {
  record: Supply;
  used: number;
  /** The day of its first move of any kind. */
  firstDay: Day | null;
}

export interface LoggedMove extends StockMove {
  /** The amount of a purchase's linked expense. */
  expenseCentavos?: number;
}

const USAGE = "reason = 'usage' AND day BETWEEN ?1 AND ?2";

// The index runs by supply, then reason, then day, so each reason is looked up by itself.
const FIRST_DAY = `(SELECT min((SELECT min(day) FROM stockMoves WHERE supplyId = supplies.id AND reason = value))
  FROM json_each('["purchase","usage","adjust"]')) AS firstDay`;

const latest = (reason: StockMove['reason']): string =>
  `SELECT id FROM (SELECT id FROM stockMoves INDEXED BY stockMoves_supply
   WHERE supplyId = ?1 AND reason = '${reason}' AND day <= ?2 AND (day < ?2 OR id < ?3)
   ORDER BY day DESC, id DESC LIMIT CAST(?4 AS INTEGER))`;

export class InventoryQueries extends Queries {
  static override readonly indexes = [
    sparseIndex('stockMoves', 'orderId'),
    'CREATE INDEX stockMoves_supply ON stockMoves (supplyId, reason, day, delta);',
  ];

  /** Every supply, with what was used of it on these days. */
  supplies({ from, to }: DayRange): Promise<SupplyUse[]> {
    const used = `(SELECT -total(delta) FROM stockMoves WHERE supplyId = supplies.id AND ${USAGE}) AS used`;
    return this.selectWith('supplies', [used, FIRST_DAY], 'supplies ORDER BY archived IS 1, id', [from, to]);
  }

  dailyUse(supplyId: number, { from, to }: DayRange): Promise<DayValue[]> {
    return this.connection.query<DayValue>(
      `SELECT day, -total(delta) AS value FROM stockMoves WHERE supplyId = ?3 AND ${USAGE} GROUP BY day`,
      [from, to, supplyId],
    );
  }

  /** A supply's purchases and adjustments, newest first. */
  async log(supplyId: number, limit: number, after?: DatedCursor): Promise<LoggedMove[]> {
    const rows = await this.selectWith<'stockMoves', { cost: number | null }>(
      'stockMoves',
      ['(SELECT amountCentavos FROM expenses WHERE stockMoveId = stockMoves.id) AS cost'],
      `stockMoves WHERE id IN (${latest('purchase')} UNION ALL ${latest('adjust')})
       ORDER BY day DESC, id DESC LIMIT CAST(?4 AS INTEGER)`,
      [supplyId, after?.date ?? '9999-12-31', after?.id ?? 0, limit],
    );
    return rows.map(({ record, cost }) => ({ ...record, expenseCentavos: cost ?? undefined }));
  }

  /**
   * Whether an order, a stop or a customer's own price names this product. For one that was never used it
   * goes through the whole ledger, which is why only Delete asks.
   */
  async isProductUsed(productId: number): Promise<boolean> {
    const names = (table: string, column: string): string =>
      `EXISTS (SELECT 1 FROM ${table} WHERE ${column} GLOB ?1)`;
    const [row] = await this.connection.query<{ used: number }>(
      `SELECT CASE WHEN ${names('orders', 'lines')} OR ${names('runs', 'stops')}
         OR ${names('customers', 'prices')} THEN 1 ELSE 0 END AS used`,
      [`*"productId":${productId}[,}]*`],
    );
    return row?.used === 1;
  }
}
