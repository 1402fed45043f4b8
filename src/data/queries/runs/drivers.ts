import type { DayRange } from '../../../domain/days';
import type { Containers, Remittance, Run } from '../../../domain/records';
import { Queries, type DatedCursor } from '../../sql';
import { PayQueries } from './pay/accounts';

/** What one driver did over a range of days. Shortages and overages are kept apart, so neither hides the other. */
export interface DriverTotals {
  driverId: number;
  runs: number;
  unremitted: number;
  deliveredStops: number;
  failedStops: number;
  delivered: Containers;
  expectedCentavos: number;
  /** Zero or less. */
  shortCentavos: number;
  overCentavos: number;
  flagged: boolean;
}

type TotalsRow = Omit<DriverTotals, 'delivered' | 'flagged'> & Containers & { flagged: number };

const STARTED = "status <> 'planned' AND date BETWEEN ?1 AND ?2";

const TOTALS = `
  WITH trips AS (
    SELECT runs.id, driverId, flagged,
      sum(value ->> 'outcome' = 'delivered') AS deliveredStops,
      sum(value ->> 'outcome' = 'failed') AS failedStops,
      total(value ->> '$.delivered.gallon') AS gallon,
      total(value ->> '$.delivered.slim') AS slim
    FROM runs INDEXED BY runs_date, json_each(stops)
    WHERE ${STARTED} GROUP BY date, runs.id
  )
  SELECT driverId, count(*) AS runs, sum(remittances.id IS NULL) AS unremitted,
    sum(deliveredStops) AS deliveredStops, sum(failedStops) AS failedStops,
    sum(gallon) AS gallon, sum(slim) AS slim,
    total(expectedCentavos) AS expectedCentavos,
    total(min(diffCentavos, 0)) AS shortCentavos, total(max(diffCentavos, 0)) AS overCentavos,
    total(trips.flagged) + total(remittances.flagged) AS flagged
  FROM trips LEFT JOIN remittances ON runId = trips.id
  GROUP BY driverId`;

export class DriverQueries extends Queries {
  static override readonly indexes = PayQueries.indexes;

  readonly pay = new PayQueries(this.connection);

  /** One row for each driver who started a run dated in the range. */
  async totals({ from, to }: DayRange): Promise<DriverTotals[]> {
    const rows = await this.connection.query<TotalsRow>(TOTALS, [from, to]);
    return rows.map(({ gallon, slim, flagged, ...row }) => ({
      ...row,
      delivered: { gallon, slim },
      flagged: flagged > 0,
    }));
  }

  /** The runs behind those totals, newest first. */
  startedRuns(driverId: number, { from, to }: DayRange, limit: number, after?: DatedCursor): Promise<Run[]> {
    return this.select(
      'runs',
      `runs INDEXED BY runs_driver WHERE driverId = ?3 AND ${STARTED} AND (date < ?2 OR id < ?4)
        ORDER BY date DESC, id DESC LIMIT ?5`,
      [from, after?.date ?? to, driverId, after?.id ?? Number.MAX_SAFE_INTEGER, limit],
    );
  }

  remittancesOf(runIds: readonly number[]): Promise<Remittance[]> {
    const from = 'remittances WHERE runId IN (SELECT value FROM json_each(?1))';
    return this.select('remittances', from, [JSON.stringify(runIds)]);
  }
}
