import type { Field } from '../../domain/fields';
import { COLLECTIONS, type Collection, type Numbered } from '../../domain/records';
import { databaseBytes } from '../anyVersion';
import { isSound } from '../soundness';
import { EACH_GIVEN, Queries } from '../sql';
import { TABLES } from '../tables';
import { RelinkingQueries } from './backup/relinking';

/** Rows a statement, for a table with short rows and for one with long ones. */
const PAGE = 400;
const SHORT_PAGE = 40;

function jsonOf(name: string, { kind }: Field): string {
  if (kind === 'group' || kind === 'list') return `"${name}"`;
  return kind === 'boolean' ? `iif("${name}", 'true', 'false')` : `json_quote("${name}")`;
}

/** A row as its line in a bundle. SQLite builds it many times faster than Hermes would. */
function lineOf(collection: Collection): string {
  const members = TABLES[collection].fields.map(([name, field], at) => {
    const member = `'${at === 0 ? '{' : ','}"${name}":' || ${jsonOf(name, field)}`;
    return field.optional ? `iif("${name}" IS NULL, '', ${member})` : member;
  });
  return `${members.join(' || ')} || '}'`;
}

/** The records that a user would miss, each with the condition that it was written after the instant ?1. */
const WRITTEN_AFTER = {
  customers: 'julianday(createdAt) > julianday(?1)',
  orders: 'julianday(createdAt) > julianday(?1)',
  payments: 'julianday(at) > julianday(?1)',
  runs: 'false',
  remittances: 'julianday(at) > julianday(?1)',
  expenses: 'false',
  maintenanceLogs: 'false',
};

export type Missed = keyof typeof WRITTEN_AFTER;

export interface LinePage {
  /** Joined by a comma and a newline. */
  lines: string;
  count: number;
  lastId: number;
}

/** Reads of the whole ledger, for backups. */
export class BackupQueries extends Queries {
  readonly relink = new RelinkingQueries(this.connection);

  /** A table at a time, as counting a long one takes a while. */
  async counts(beforeEach?: () => Promise<void>): Promise<Record<Collection, number>> {
    const counts = {} as Record<Collection, number>;
    for (const name of COLLECTIONS) {
      await beforeEach?.();
      counts[name] = (await this.only<{ count: number }>(`SELECT count(*) AS count FROM ${name}`)).count;
    }
    return counts;
  }

  /** Adds checked records from a JSON array, which SQLite takes apart many times faster than Hermes would. */
  async insert(collection: Exclude<Collection, 'customers'>, json: string): Promise<void> {
    const { fields, columns } = TABLES[collection];
    const values = fields.map(([name]) => `value ->> '${name}'`).join(', ');
    await this.connection.query(
      `INSERT INTO ${collection} (${columns}) SELECT ${values} FROM ${EACH_GIVEN}`,
      [json],
    );
  }

  async linesAfter(collection: Numbered, id = Number.MIN_SAFE_INTEGER - 1): Promise<LinePage | undefined> {
    const limit = collection === 'runs' || collection === 'receipts' ? SHORT_PAGE : PAGE;
    const page = await this.only<LinePage>(
      `SELECT group_concat(line, ',' || char(10)) AS lines, count(*) AS count, max(id) AS lastId
       FROM (SELECT id, ${lineOf(collection)} AS line FROM ${collection} WHERE id > ?1 ORDER BY id LIMIT ${limit})`,
      [id],
    );
    return page.count > 0 ? page : undefined;
  }

  async imageNames(): Promise<string[]> {
    const rows = await this.connection.query<{ imageUri: string }>(
      'SELECT imageUri FROM receipts ORDER BY id',
    );
    return [...new Set(rows.map(({ imageUri }) => imageUri))];
  }

  /** What was entered after a backup was made: later by the clock or, since clocks get reset, by its id. */
  newerThan(instant: string, lastIds: Partial<Record<Collection, number>>): Promise<Record<Missed, number>> {
    const counts = Object.entries(WRITTEN_AFTER).map(
      ([name, later]) =>
        `(SELECT count(*) FROM ${name} WHERE (id > coalesce(?2 ->> '${name}', 0) OR ${later})
          ${name === 'customers' ? 'AND deleted IS NOT 1' : ''}) AS ${name}`,
    );
    return this.only(`SELECT ${counts.join(', ')}`, [instant, JSON.stringify(lastIds)]);
  }

  /** Fails if the newest page of any table cannot be read, or any profile. It is one trip to native code. */
  touchEveryTable(): Promise<void> {
    const newest = COLLECTIONS.map((name) => `SELECT max(rowid) FROM ${name};`).join(' ');
    return this.connection.execute(`SELECT * FROM stations; SELECT * FROM profiles; ${newest}`);
  }

  databaseBytes(): Promise<number> {
    return databaseBytes(this.connection);
  }

  /** For the steps of an upgrade. */
  execute(sql: string): Promise<void> {
    return this.connection.execute(sql);
  }

  isSound(): Promise<boolean> {
    return isSound(this.connection);
  }

  async imagesWaiting(): Promise<boolean> {
    return (await this.connection.query('SELECT 1 FROM imageSwap')).length > 0;
  }

  markImagesWaiting(waiting: boolean): Promise<void> {
    return this.connection.execute(waiting ? 'INSERT INTO imageSwap VALUES (1)' : 'DELETE FROM imageSwap');
  }

  /** Whether nothing has been entered or changed since the last restore. */
  async isAsRestored(): Promise<boolean> {
    return (await this.connection.query('SELECT 1 FROM asRestored')).length > 0;
  }

  markAsRestored(): Promise<void> {
    return this.connection.execute('DELETE FROM asRestored; INSERT INTO asRestored VALUES (0)');
  }

  private async only<Row>(sql: string, params?: readonly (string | number)[]): Promise<Row> {
    return (await this.connection.query<Row>(sql, params))[0] as Row;
  }
}
