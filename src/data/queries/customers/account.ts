import type { DatedDebt } from '../../../domain/customers/account/ages';
import { LINE_SOURCES, type LineSource, type Movement } from '../../../domain/customers/account/lines';
import { BALANCE, UNPAID_ORDERS } from '../../conditions';
import { Queries } from '../../sql';

/** Which orders count. A customer's page counts all that stand, and a statement only those handed over. */
export type Basis = 'ordered' | 'handedOver';

const HANDED_OVER = "status <> 'cancelled' AND (type = 'walkin' OR status IN ('delivered', 'completed'))";
const MOVED = 'change <> 0';

interface Source {
  /** Goes after FROM, and takes the customer as ?1. */
  rows: string;
  at: string;
  change: string;
}

function sourceOf(source: LineSource, basis: Basis): Source {
  const counts = basis === 'ordered' ? "status <> 'cancelled'" : HANDED_OVER;
  const theirs = (index: string): string => `${source} INDEXED BY ${source}_${index} WHERE customerId = ?1`;
  return {
    orders: {
      rows: `${theirs('customerId')} AND (lines <> '[]' OR opening)`,
      at: 'createdAt',
      change: `iif(${counts}, totalCentavos, 0)`,
    },
    containerMoves: { rows: `${theirs('moved')} AND ${MOVED}`, at: 'at', change: '0' },
    writeOffs: { rows: theirs('customer'), at: 'at', change: '-amountCentavos' },
    sums: {
      rows: theirs('customerId'),
      at: 'at',
      change: `amountCentavos * CASE WHEN voided IS NOT NULL THEN 0 WHEN kind = 'refund' THEN 1
        WHEN kind IN ('received', 'depositUsed') THEN -1 ELSE 0 END`,
    },
  }[source];
}

function placeOf(source: LineSource, { at }: Source): string {
  return `printf('%s %s ${LINE_SOURCES.indexOf(source)} %012d', day, ${at}, id)`;
}

export class AccountQueries extends Queries {
  static override readonly indexes = [
    `CREATE INDEX containerMoves_moved ON containerMoves (customerId, day) WHERE ${MOVED};`,
  ];

  /** Those with a place between `after` and `before`, newest first. */
  async movements(
    customerId: number,
    basis: Basis,
    { after = '', before, limit }: { after?: string; before: string; limit?: number },
  ): Promise<Movement[]> {
    const found: Movement[][] = [];
    for (const source of LINE_SOURCES) {
      const sql = sourceOf(source, basis);
      const rows = await this.selectWith<LineSource, Pick<Movement, 'place' | 'changeCentavos'>>(
        source,
        [`${placeOf(source, sql)} AS place`, `${sql.change} AS changeCentavos`],
        `${sql.rows} AND day BETWEEN substr(?2, 1, 10) AND ?3 AND place > ?2 AND place < ?3
         ORDER BY day DESC, place DESC LIMIT CAST(?4 AS INTEGER)`,
        [customerId, after, before, limit ?? -1],
      );
      found.push(rows.map((row) => ({ ...row, source }) as Movement));
    }
    return found
      .flat()
      .sort((a, b) => (a.place < b.place ? 1 : -1))
      .slice(0, limit);
  }

  /** What they owed just before a place: what they owe now, less all since. No earlier record is read. */
  async balanceBefore(customerId: number, basis: Basis, place: string): Promise<number> {
    const since = LINE_SOURCES.map((source) => {
      const sql = sourceOf(source, basis);
      return `(SELECT coalesce(sum(${sql.change}), 0) FROM ${sql.rows}
        AND day >= substr(?2, 1, 10) AND ${placeOf(source, sql)} >= ?2)`;
    });
    const notDelivered = `(SELECT coalesce(sum(totalCentavos), 0) FROM orders INDEXED BY orders_status
      WHERE status IN ('open', 'assigned', 'failed') AND type = 'delivery' AND customerId = ?1)`;
    const less = basis === 'ordered' ? since : [...since, notDelivered];
    const { centavos } = await this.figure(
      `SELECT (SELECT coalesce(sum(${BALANCE}), 0) FROM ${UNPAID_ORDERS} AND customerId = ?1)
         - coalesce(advanceCentavos, 0) - ${less.join(' - ')} AS centavos
       FROM customers WHERE id = ?1`,
      [customerId, place],
    );
    return centavos;
  }

  datedDebts(): Promise<DatedDebt[]> {
    return this.connection.query<DatedDebt>(
      `SELECT customerId, day, ${HANDED_OVER} AS handedOver, sum(${BALANCE}) AS centavos
       FROM ${UNPAID_ORDERS} AND customerId IS NOT NULL GROUP BY customerId, day, handedOver`,
    );
  }
}
