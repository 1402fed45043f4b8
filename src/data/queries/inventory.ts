import type { Day, DayRange } from '../../domain/days';
import type { DayValue } from '../../domain/insights/forecast';
import { roundMeasure } from '../../domain/quantity';
import type { StockMove, Supply } from '../../domain/records';
import { Queries, sparseIndex, type DatedCursor } from '../sql';

export interface SupplyUse {
  record: Supply;
  used: number;
  /** The day of its first move of any kind. */
  firstDay: Day | null;
}

/** A count's `delta` is what it differs by from the ledger as that now stands, with its offsets. */
export interface LoggedMove extends StockMove {
  /** The amount of a purchase's linked expense. */
  expenseCentavos?: number;
  /** That expense's photo. */
  receiptId?: number;
}

const USAGE = "reason = 'usage' AND day BETWEEN ?1 AND ?2";

// The index runs by supply, then reason, then day, so each reason is looked up by itself.
const FIRST_DAY = `(SELECT min((SELECT min(day) FROM stockMoves WHERE supplyId = supplies.id AND reason = value))
  FROM json_each('["purchase","usage","adjust"]')) AS firstDay`;

const latest = (reason: StockMove['reason']): string =>
  `SELECT id FROM (SELECT id FROM stockMoves INDEXED BY stockMoves_supply
   WHERE supplyId = ?1 AND reason = '${reason}' AND kind IS NOT 'offset' AND day <= ?2 AND (day < ?2 OR id < ?3)
   ORDER BY day DESC, id DESC LIMIT CAST(?4 AS INTEGER))`;

const ofKind = (kind: StockMove['kind']): string =>
  `stockMoves INDEXED BY stockMoves_kind WHERE kind = '${kind}' AND supplyId = ?1`;

/** The offsets between the count named `logged` and the one before it. */
const OFFSETS = `SELECT total(delta) FROM ${ofKind('offset')} AND (day, correctsId) < (logged.day, logged.id)
  AND (day, correctsId) > (SELECT day, id FROM (SELECT * FROM (
    SELECT day, id FROM ${ofKind('counted')} AND day <= logged.day AND id < logged.id ORDER BY day DESC, id DESC LIMIT 1)
    UNION ALL SELECT '', 0) ORDER BY day DESC LIMIT 1)`;

export class InventoryQueries extends Queries {
  static override readonly indexes = [
    sparseIndex('stockMoves', 'orderId'),
    sparseIndex('stockMoves', 'kind', 'supplyId', 'day'),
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
    type Extra = { cost: number | null; receiptId: number | null; offsets: number | null };
    const rows = await this.selectWith<'stockMoves', Extra>(
      'stockMoves',
      [
        '(SELECT amountCentavos FROM expenses WHERE stockMoveId = logged.id) AS cost',
        '(SELECT receiptId FROM expenses WHERE stockMoveId = logged.id) AS receiptId',
        `CASE kind WHEN 'counted' THEN (${OFFSETS}) END AS offsets`,
      ],
      `stockMoves AS logged WHERE id IN (${latest('purchase')} UNION ALL ${latest('adjust')})
       ORDER BY day DESC, id DESC LIMIT CAST(?4 AS INTEGER)`,
      [supplyId, after?.date ?? '9999-12-31', after?.id ?? 0, limit],
    );
    return rows.map(({ record, cost, receiptId, offsets }) => ({
      ...record,
      delta: roundMeasure(record.delta + (offsets ?? 0)),
      expenseCentavos: cost ?? undefined,
      receiptId: receiptId ?? undefined,
    }));
  }

  /** It goes through all of a supply's moves, in the index alone, which is why only a count asks. */
  async sumOfMoves(supplyId: number): Promise<number> {
    const sql = 'SELECT total(delta) AS sum FROM stockMoves WHERE supplyId = ?1';
    return (await this.connection.query<{ sum: number }>(sql, [supplyId]))[0]?.sum ?? 0;
  }

  /** The count before this one, and the offsets from its day on. */
  sinceCountBefore({ supplyId, id }: StockMove): Promise<StockMove[]> {
    return this.select(
      'stockMoves',
      `stockMoves WHERE id IN (
         WITH earlier AS (SELECT id, day FROM ${ofKind('counted')} AND id < ?2 ORDER BY id DESC LIMIT 1)
         SELECT id FROM earlier UNION ALL
         SELECT id FROM ${ofKind('offset')} AND day >= coalesce((SELECT day FROM earlier), ''))`,
      [supplyId, id],
    );
  }

  adjustments(supplyId: number): Promise<StockMove[]> {
    return this.select('stockMoves', "stockMoves WHERE supplyId = ?1 AND reason = 'adjust'", [supplyId]);
  }

  async isBoughtOrUsed(supplyId: number): Promise<boolean> {
    const sql = "SELECT 1 FROM stockMoves WHERE supplyId = ?1 AND reason IN ('purchase', 'usage') LIMIT 1";
    return (await this.connection.query(sql, [supplyId])).length > 0;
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
