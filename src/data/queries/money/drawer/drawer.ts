import { addDays, type Day } from '../../../../domain/days';
import type { Period } from '../../../../domain/money/drawer/closing';
import type { Close, DrawerCash } from '../../../../domain/money/drawer/lines';
import type { DrawerMove } from '../../../../domain/money/drawer/moves';
import type { OrderChange, Remittance } from '../../../../domain/records';
import { HAND_IN_RECEIVED, UNREMITTED } from '../../../conditions';
import type { SqlValue } from '../../../connection';
import { Queries, sparseIndex } from '../../../sql';
import { TakingsQueries, type SumEntry } from '../figures/takings';

/** The longest that a list on a close gets. Its totals always cover everything. */
export const MOST_LISTED = 300;
const NEWEST = `ORDER BY id DESC LIMIT ${MOST_LISTED}`;
const IN_RANGE = 'id > ?1 AND id <= ?2';

const boundsOf = ({ after, through }: Period['sums']): SqlValue[] => [after, through];

/** The period's sums, as a condition that takes the first two parameters. */
function sumsOf({ sums, firstSumIds }: Period): [condition: string, params: SqlValue[]] {
  return firstSumIds
    ? ['id IN (SELECT value FROM json_each(?1)) AND id <= ?2', [JSON.stringify(firstSumIds), sums.through]]
    : [IN_RANGE, boundsOf(sums)];
}

export interface MoveEntry extends DrawerMove {
  /** With every correction that it has had. */
  netCentavos: number;
}

export interface ChangeEntry extends OrderChange {
  orderNumber: number;
}

export interface RunCash {
  runId: number;
  driverId: number;
  centavos: number;
}

/** What a period holds. Each reads a range of ids, so none depends on the ledger's age. */
export class DrawerQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX drawerMoves_day ON drawerMoves (day);',
    sparseIndex('drawerMoves', 'sumId'),
    sparseIndex('drawerMoves', 'correctsId'),
    'CREATE INDEX orderChanges_day ON orderChanges (day);',
    'CREATE INDEX remittances_at ON remittances (at);',
  ];

  private readonly takings = new TakingsQueries(this.connection);

  /** Everything since the last close, or today's records if there was none. */
  async openPeriod(last: Close | undefined, today: Day): Promise<Period> {
    const rows = await this.connection.query<{ before: number | null; through: number }>(
      ['sums', 'drawerMoves', 'orderChanges']
        .map(
          (
            table,
          ) => `SELECT (SELECT min(id) - 1 FROM ${table} INDEXED BY ${table}_day WHERE day = ?1) AS before,
            coalesce((SELECT max(id) FROM ${table}), 0) AS through`,
        )
        .join(' UNION ALL '),
      [today],
    );
    const range = (row: number, after?: number): Period['sums'] => {
      const { before = null, through = 0 } = rows[row] ?? {};
      return { after: after ?? before ?? through, through };
    };
    const period = {
      sums: range(0, last?.sums.through ?? 0),
      moves: range(1, last?.moves.through),
      changes: range(2, last?.changes.through),
    };
    if (last) return period;
    const todays = await this.connection.query<{ id: number }>('SELECT id FROM sums WHERE day = ?1', [today]);
    return { ...period, firstSumIds: todays.map(({ id }) => id) };
  }

  /** The day's remittances that version 1 recorded. It kept no drawer, so their cash has no move. */
  remittedWithoutMove(day: Day): Promise<Remittance[]> {
    return this.select(
      'remittances',
      `remittances WHERE at >= ?1 AND at < ?2 AND (SELECT receivedCashCentavos FROM runs WHERE id = runId) IS NULL`,
      [day, addDays(day, 1)].map((each) => new Date(`${each}T00:00:00`).toISOString()),
    );
  }

  /** For the open period only: a sum can be voided after its close. */
  async cash(period: Period): Promise<DrawerCash> {
    const [held, params] = sumsOf(period);
    const sums = await this.connection.query<DrawerCash['sums'][number]>(
      `SELECT kind, sum(cashCentavos) AS cashCentavos, coalesce(sum(countedCentavos), 0) AS countedCentavos FROM sums
       WHERE ${held} AND voided IS NULL AND runId IS NULL AND cashCentavos IS NOT NULL GROUP BY kind, cashCentavos < 0`,
      params,
    );
    // A voided sum of this period is already left out above. A correction belongs with the move that it corrects.
    const moves = await this.connection.query<DrawerCash['moves'][number]>(
      `SELECT kind, sum(centavos) AS centavos FROM drawerMoves NOT INDEXED
       WHERE ${IN_RANGE} AND coalesce(sumId, 0) <= ?3 AND coalesce(correctsId, id) > ?1 GROUP BY kind`,
      [...boundsOf(period.moves), period.sums.after],
    );
    return { sums, moves };
  }

  /** Cash that runs have collected and the station has not received. */
  withDrivers(): Promise<RunCash[]> {
    return this.connection.query<RunCash>(
      `SELECT id AS runId, driverId, (SELECT coalesce(sum(cashCentavos), 0) FROM sums
         WHERE runId = runs.id AND voided IS NULL) - coalesce(receivedCashCentavos, 0) AS centavos
       FROM runs INDEXED BY runs_unremitted WHERE ${UNREMITTED} AND NOT ${HAND_IN_RECEIVED} AND centavos <> 0`,
    );
  }

  private sums(period: Period, only: string, amount: string): Promise<SumEntry[]> {
    const [held, params] = sumsOf(period);
    return this.takings.entries(`sums NOT INDEXED WHERE ${held} AND ${only} ${NEWEST}`, params, amount);
  }

  ewalletSums(period: Period): Promise<SumEntry[]> {
    return this.sums(period, 'voided IS NULL AND ewalletCentavos IS NOT NULL', 'ewalletCentavos');
  }

  refunds(period: Period): Promise<SumEntry[]> {
    return this.sums(period, "voided IS NULL AND kind IN ('refund', 'depositRefund')", '-amountCentavos');
  }

  /** Cash that is dated on a day that was closed. */
  cashOfClosedDays(period: Period): Promise<SumEntry[]> {
    const closed =
      'EXISTS (SELECT 1 FROM closes WHERE day = sums.day AND countedCentavos > expectedCentavos)';
    return this.sums(period, `voided IS NULL AND cashCentavos > 0 AND ${closed}`, 'cashCentavos');
  }

  private voided(moves: string, params: SqlValue[]): Promise<SumEntry[]> {
    const from = `sums WHERE id IN (SELECT sumId FROM ${moves}) AND voided ->> 'reason' <> 'saleUndone' ${NEWEST}`;
    return this.takings.entries(from, params, 'amountCentavos');
  }

  /** The sums that were voided during the period. An undone sale is among the changes instead. */
  voids({ moves }: Period): Promise<SumEntry[]> {
    return this.voided(`drawerMoves NOT INDEXED WHERE ${IN_RANGE}`, boundsOf(moves));
  }

  /** The close's own sums that were voided after it. */
  laterVoids(close: Close): Promise<SumEntry[]> {
    const [held, params] = sumsOf(close);
    return this.voided(
      `drawerMoves INDEXED BY drawerMoves_sumId WHERE sumId IN (SELECT id FROM sums WHERE ${held}) AND id > ?3`,
      [...params, close.moves.through],
    );
  }

  private async moveEntries(from: string, params: SqlValue[]): Promise<MoveEntry[]> {
    const corrections = 'SELECT sum(centavos) FROM drawerMoves AS later WHERE correctsId = drawerMoves.id';
    const rows = await this.selectWith<'drawerMoves', { netCentavos: number }>(
      'drawerMoves',
      [`centavos + coalesce((${corrections}), 0) AS netCentavos`],
      `${from} ${NEWEST}`,
      params,
    );
    return rows.map(({ record, netCentavos }) => ({ ...record, netCentavos }));
  }

  moves({ moves }: Period): Promise<MoveEntry[]> {
    return this.moveEntries(`drawerMoves WHERE ${IN_RANGE} AND kind <> 'void'`, boundsOf(moves));
  }

  /** The corrections that were made to the close's own moves after it. */
  laterCorrections({ moves }: Close): Promise<MoveEntry[]> {
    return this.moveEntries(
      'drawerMoves INDEXED BY drawerMoves_correctsId WHERE correctsId > ?1 AND correctsId <= ?2 AND id > ?2',
      boundsOf(moves),
    );
  }

  /** A move and its corrections. */
  moveWithCorrections(id: number): Promise<DrawerMove[]> {
    return this.select('drawerMoves', 'drawerMoves WHERE id = ?1 OR correctsId = ?1', [id]);
  }

  /** Orders that were cancelled, undone, lowered, or moved to another day or customer. */
  async changes({ changes }: Period): Promise<ChangeEntry[]> {
    const rows = await this.selectWith<'orderChanges', { orderNumber: number }>(
      'orderChanges',
      ['(SELECT number FROM orders WHERE id = orderId) AS orderNumber'],
      `orderChanges WHERE ${IN_RANGE}
         AND (kind <> 'edit' OR toCentavos < fromCentavos OR moved IS NOT NULL OR newCustomerId IS NOT NULL) ${NEWEST}`,
      boundsOf(changes),
    );
    return rows.map(({ record, orderNumber }) => ({ ...record, orderNumber }));
  }
}
