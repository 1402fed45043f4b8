import type { Day } from '../../domain/days';
import type { Order, Records, Remittance, Run } from '../../domain/records';
import { SALE, UNPAID_ORDERS, UNREMITTED } from '../conditions';
import { Queries } from '../sql';
import { TABLES, toRecord } from '../tables';

const among = (parameter: number): string => `IN (SELECT value FROM json_each(?${parameter}))`;

/** ?1 is the runs, ?2 their stops' orders, ?3 those still to do, and ?4 the customers that only the runs name. */
const SHEET_RECORDS = {
  orders: `id IN (SELECT value FROM json_each(?2)
    UNION SELECT id FROM ${UNPAID_ORDERS} AND customerId IN (SELECT customerId FROM orders WHERE id ${among(3)}))`,
  customers: `id IN (SELECT customerId FROM orders WHERE id ${among(2)} UNION SELECT value FROM json_each(?4))`,
  payments: `orderId ${among(3)} AND fromAdvance`,
  sums: `runId ${among(1)} AND ewalletCentavos`,
  products: 'true',
  profiles: 'true',
};

export type SheetRecords = { [C in keyof typeof SHEET_RECORDS]: Records[C][] };

const SHEETS = Object.entries(SHEET_RECORDS)
  .map(
    ([name, condition]) =>
      `SELECT '${name}' AS name, json_group_array(json_array(${TABLES[name as keyof SheetRecords].columns})) AS records
       FROM ${name} WHERE ${condition}`,
  )
  .join(' UNION ALL ');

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
    // Lets the pace of every customer on a route be read without opening their orders.
    `CREATE INDEX orders_sales ON orders (customerId, day) WHERE customerId IS NOT NULL AND ${SALE};`,
    'CREATE UNIQUE INDEX remittances_run ON remittances (runId);',
  ];

  /** Oldest first. They stay here past midnight until they are remitted. */
  unremitted(): Promise<Run[]> {
    return this.select('runs', `runs INDEXED BY runs_unremitted WHERE ${UNREMITTED} ORDER BY date, id`);
  }

  /** In one statement, all that the sheets of these runs show. */
  async sheetRecords(runs: readonly Run[]): Promise<SheetRecords> {
    const stops = runs.flatMap((run) => run.stops);
    const ids = [
      runs.map((run) => run.id),
      stops.map((stop) => stop.orderId),
      stops.filter((stop) => stop.outcome === 'pending').map((stop) => stop.orderId),
      [...stops.map((stop) => stop.failedOrder), ...runs.flatMap((run) => run.undone)].flatMap(
        (mark) => mark?.customerId ?? [],
      ),
    ];
    const rows = await this.connection.query<{ name: keyof SheetRecords; records: string }>(
      SHEETS,
      ids.map((list) => JSON.stringify(list)),
    );
    return Object.fromEntries(
      rows.map(({ name, records }) => [
        name,
        (JSON.parse(records) as unknown[][]).map((values) => toRecord(name, values)),
      ]),
    ) as SheetRecords;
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
