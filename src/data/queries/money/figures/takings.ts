import type { Day, DayRange } from '../../../../domain/days';
import type { Figure } from '../../../../domain/pesos';
import type { Sum } from '../../../../domain/records';
import type { SqlValue } from '../../../connection';
import { Queries, toFigure, type FigureRow } from '../../../sql';

/** Deposits taken and refunded are not the station's money. */
const OWN = "kind IN ('received', 'refund')";
const FROM_DEPOSITS = "kind IN ('depositKept', 'depositUsed')";

/** Which sums each figure of money is made of, and for how much. A figure and its list both read this. */
export const TAKINGS = {
  collected: {
    amount: "iif(kind = 'refund', -amountCentavos, amountCentavos)",
    only: `voided IS NULL AND (${OWN} OR ${FROM_DEPOSITS})`,
  },
  cash: { amount: 'cashCentavos', only: `voided IS NULL AND ${OWN} AND cashCentavos IS NOT NULL` },
  ewallet: { amount: 'ewalletCentavos', only: `voided IS NULL AND ${OWN} AND ewalletCentavos IS NOT NULL` },
  fromDeposits: { amount: 'amountCentavos', only: `voided IS NULL AND ${FROM_DEPOSITS}` },
};
export type TakingsName = keyof typeof TAKINGS;

const UNSEEN_CASH_BACK = 'ewalletCentavos > 0 AND cashCentavos < 0 AND seen IS NULL AND voided IS NULL';

/** The ids of the newest e-wallet sums for which cash was given back, and that the owner has not ticked. */
export const newestCashBack = (limit: string): string =>
  `SELECT id FROM sums INDEXED BY sums_cashBack WHERE day > '' AND ${UNSEEN_CASH_BACK} ORDER BY day DESC LIMIT ${limit}`;

/** A sum with what people know it by, and what it counts for in the list that it is on. */
export interface SumEntry extends Sum {
  customerName: string | null;
  orderNumber: number | null;
  centavos: number;
}

export interface DayTotal {
  day: Day;
  total: Figure;
}

export class TakingsQueries extends Queries {
  static override readonly indexes = [`CREATE INDEX sums_cashBack ON sums (day) WHERE ${UNSEEN_CASH_BACK};`];

  /** `from` is all that follows FROM, and `amount` is SQL. */
  async entries(from: string, params: readonly SqlValue[], amount: string): Promise<SumEntry[]> {
    const rows = await this.selectWith<'sums', Omit<SumEntry, keyof Sum>>(
      'sums',
      [
        '(SELECT name FROM customers WHERE id = sums.customerId) AS customerName',
        '(SELECT number FROM orders WHERE id = sums.orderId) AS orderNumber',
        `${amount} AS centavos`,
      ],
      from,
      params,
    );
    return rows.map(({ record, ...known }) => ({ ...record, ...known }));
  }

  /** Newest first. */
  page(day: Day, name: TakingsName, limit: number, beforeId?: number): Promise<SumEntry[]> {
    return this.entries(
      `sums WHERE id IN (SELECT id FROM sums INDEXED BY sums_day WHERE day = ?1 AND (?2 IS NULL OR id < ?2)
         AND ${TAKINGS[name].only} ORDER BY id DESC LIMIT CAST(?3 AS INTEGER)) ORDER BY id DESC`,
      [day, beforeId ?? null, limit],
      TAKINGS[name].amount,
    );
  }

  /** Newest first. */
  async collectedByDay({ from, to }: DayRange): Promise<DayTotal[]> {
    const rows = await this.connection.query<FigureRow & { day: Day }>(
      `SELECT day, sum(${TAKINGS.collected.amount}) AS centavos, max(flagged) AS flagged FROM sums INDEXED BY sums_day
       WHERE day BETWEEN ?1 AND ?2 AND ${TAKINGS.collected.only} GROUP BY day ORDER BY day DESC`,
      [from, to],
    );
    return rows.map((row) => ({ day: row.day, total: toFigure(row) }));
  }

  /** The newest of those to check, together with the sums named. */
  cashBack(limit: number, alsoIds: readonly number[]): Promise<SumEntry[]> {
    return this.entries(
      `sums WHERE id IN (SELECT value FROM json_each(?2)
         UNION SELECT id FROM (${newestCashBack('CAST(?1 AS INTEGER)')}))
       ORDER BY id DESC`,
      [limit, JSON.stringify(alsoIds)],
      'ewalletCentavos',
    );
  }
}
