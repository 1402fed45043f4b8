import type { Day } from '../../domain/days';
import type { Order, Remittance, Run } from '../../domain/records';
import { SALE, UNREMITTED } from '../conditions';
import { Queries } from '../sql';

export interface RemittedRun {
  run: Run;
  driverName: string;
  diffCentavos: number;
}

export class RunQueries extends Queries {
  static override readonly indexes = [
    `CREATE INDEX runs_unremitted ON runs (date) WHERE ${UNREMITTED};`,
    'CREATE INDEX runs_date ON runs (date);',
    'CREATE INDEX runs_driver ON runs (driverId, date);',
    'CREATE UNIQUE INDEX remittances_run ON remittances (runId);',
  ];

  /** Oldest first. They stay here past midnight until they are remitted. */
  unremitted(): Promise<Run[]> {
    return this.select('runs', `runs INDEXED BY runs_unremitted WHERE ${UNREMITTED} ORDER BY date, id`);
  }

  /** The deliveries in Unassigned, oldest first. */
  waitingOrders(): Promise<Order[]> {
    const from = `orders INDEXED BY orders_status
      WHERE status IN ('open', 'failed') AND type = 'delivery' ORDER BY day, id`;
    return this.select('orders', from);
  }

  /** The customers who have goods coming: in Unassigned, or pending on a run. */
  async awaitingCustomers(): Promise<number[]> {
    const rows = await this.connection.query<{ customerId: number }>(
      `SELECT DISTINCT customerId FROM orders INDEXED BY orders_status
       WHERE status IN ('open', 'failed', 'assigned') AND type = 'delivery' AND ${SALE}`,
    );
    return rows.map(({ customerId }) => customerId);
  }

  /** Newest first. */
  async remittedSince(day: Day, limit: number): Promise<RemittedRun[]> {
    const rows = await this.selectWith<'runs', Omit<RemittedRun, 'run'>>(
      'runs',
      [
        '(SELECT name FROM profiles WHERE id = runs.driverId) AS driverName',
        'coalesce((SELECT diffCentavos FROM remittances WHERE runId = runs.id), 0) AS diffCentavos',
      ],
      `runs INDEXED BY runs_date WHERE date >= ?1 AND status = 'remitted'
       ORDER BY date DESC, id DESC LIMIT CAST(?2 AS INTEGER)`,
      [day, limit],
    );
    return rows.map(({ record, ...rest }) => ({ run: record, ...rest }));
  }

  async remittanceOf(runId: number): Promise<Remittance | undefined> {
    return (await this.select('remittances', 'remittances WHERE runId = ?1', [runId]))[0];
  }
}
