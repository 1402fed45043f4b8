import type { HeldRun } from '../../domain/phone/heldRun';
import type { Link } from '../../domain/phone/links';
import type { PassCustomer } from '../../domain/phone/messages';
import type { Records } from '../../domain/records';
import { UNREMITTED } from '../conditions';
import { Queries } from '../sql';

/** These belong to the device and not to the ledger, so no backup holds them and a restore leaves them alone. */
export const PHONE_TABLES = {
  // On a tablet, a row for each paired phone. On a phone, its one link.
  phoneLinks:
    '(id TEXT PRIMARY KEY, "key" TEXT NOT NULL, stationId TEXT NOT NULL, driverId INTEGER NOT NULL, pairedAt TEXT NOT NULL) STRICT',
  // On a phone, the runs and the regular customers that it was sent, as JSON.
  phoneStorage: '(name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
};

const runName = (token: number): string => `run ${token}`;

export class PhoneQueries extends Queries {
  static override readonly indexes = [
    'CREATE UNIQUE INDEX passes_token ON passes (token);',
    'CREATE INDEX passes_run ON passes (runId);',
  ];

  /** This station's, oldest first. */
  links(): Promise<Link[]> {
    return this.connection.query(
      `SELECT id, "key", driverId, pairedAt FROM phoneLinks
       WHERE stationId IN (SELECT id FROM stations) AND driverId IN (SELECT id FROM profiles) ORDER BY rowid`,
    );
  }

  async addLink(link: Link, stationId: string): Promise<void> {
    const values = [link.id, link.key, stationId, link.driverId, link.pairedAt];
    await this.connection.query(
      'INSERT INTO phoneLinks VALUES (?1, ?2, ?3, CAST(?4 AS INTEGER), ?5)',
      values,
    );
  }

  async removeLink(id: string): Promise<void> {
    await this.connection.query('DELETE FROM phoneLinks WHERE id = ?1', [id]);
  }

  async passWith(token: number): Promise<Records['passes'] | undefined> {
    return (await this.select('passes', 'passes WHERE token = CAST(?1 AS INTEGER)', [String(token)]))[0];
  }

  /** Of the runs that are not remitted, and of one more run. Oldest first. */
  openPasses(runId = 0): Promise<Records['passes'][]> {
    const open = `SELECT id FROM runs INDEXED BY runs_unremitted WHERE ${UNREMITTED}`;
    return this.select('passes', `passes WHERE runId IN (${open} UNION SELECT ?1) ORDER BY +id`, [runId]);
  }

  /** Those who ordered last come first. */
  regularCustomers(limit: number): Promise<Records['customers'][]> {
    return this.select(
      'customers',
      `customers WHERE NOT archived AND deleted IS NOT 1
       ORDER BY (SELECT max(day) FROM orders WHERE customerId = customers.id) DESC, id LIMIT CAST(?1 AS INTEGER)`,
      [limit],
    );
  }

  /** For a phone, which holds a few hundred at most. */
  allCustomers(): Promise<Records['customers'][]> {
    return this.select('customers', 'customers');
  }

  /** Oldest first. */
  heldRuns(): Promise<HeldRun[]> {
    return this.stored('run *');
  }

  async heldRun(token: number): Promise<HeldRun | undefined> {
    return (await this.stored<HeldRun>(runName(token)))[0];
  }

  holdRun(held: HeldRun): Promise<void> {
    return this.keep(runName(held.pass.token), held);
  }

  async dropRun(held: HeldRun): Promise<void> {
    await this.connection.query('DELETE FROM phoneStorage WHERE name = ?1', [runName(held.pass.token)]);
  }

  async heldRegulars(): Promise<PassCustomer[]> {
    return (await this.stored<PassCustomer[]>('regulars'))[0] ?? [];
  }

  holdRegulars(customers: readonly PassCustomer[]): Promise<void> {
    return this.keep('regulars', customers);
  }

  dropAllHeld(): Promise<void> {
    return this.connection.execute('DELETE FROM phoneStorage');
  }

  private async stored<Value>(pattern: string): Promise<Value[]> {
    const sql = 'SELECT value FROM phoneStorage WHERE name GLOB ?1 ORDER BY rowid';
    return (await this.connection.query<{ value: string }>(sql, [pattern])).map(
      ({ value }) => JSON.parse(value) as Value,
    );
  }

  private async keep(name: string, value: unknown): Promise<void> {
    await this.connection.query(
      'INSERT INTO phoneStorage VALUES (?1, ?2) ON CONFLICT (name) DO UPDATE SET value = excluded.value',
      [name, JSON.stringify(value)],
    );
  }
}
