import type { Changes, Counters } from '../../domain/book';
import {
  COLLECTIONS,
  type Collection,
  type IdOf,
  type Keyed,
  type Records,
  type Station,
} from '../../domain/records';
import type { Statement } from '../connection';
import { EACH_GIVEN, Queries } from '../sql';
import { TABLES, toValues } from '../tables';

/** Collections that stay small however old the station is. */
type Short = 'profiles' | 'products' | 'supplies' | 'routes' | 'maintenanceItems';

const HIGHEST = [
  ...COLLECTIONS.filter((name) => name !== 'stations').map((name) => [name, `max(id) FROM ${name}`]),
  ['orderNumber', 'max(number) FROM orders'],
];

/** The counters table is written only before a delete, so a save costs no extra statement. */
const COUNTERS = HIGHEST.map(
  ([name, highest]) =>
    `max(coalesce((SELECT ${highest}), 0), coalesce((SELECT last FROM counters WHERE name = '${name}'), 0)) AS ${name}`,
).join(', ');

/** Any number of rows in one statement, because each statement is a trip to native code. */
function upsert<C extends Collection>(collection: C, records: readonly Records[C][]): Statement {
  const columns = TABLES[collection].columns.split(', ').concat(collection === 'customers' ? 'search' : []);
  const sql = `INSERT INTO ${collection} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM ${EACH_GIVEN} WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;
  return [sql, [JSON.stringify(records.map((record) => toValues(collection, record)))]];
}

function removal(collection: Collection, ids: readonly unknown[]): Statement {
  return [`DELETE FROM ${collection} WHERE id IN (SELECT value FROM json_each(?1))`, [JSON.stringify(ids)]];
}

/** Reads and writes that are the same for every collection. */
export class RecordQueries extends Queries {
  async station(): Promise<Station | undefined> {
    return (await this.select('stations', 'stations'))[0];
  }

  all<C extends Short>(collection: C): Promise<Records[C][]> {
    return this.select(collection, `${collection} ORDER BY id`);
  }

  async find<C extends Collection>(collection: C, id: IdOf<C> | undefined): Promise<Records[C] | undefined> {
    return id === undefined
      ? undefined
      : (await this.select(collection, `${collection} WHERE id = ?1`, [id]))[0];
  }

  findMany<C extends Collection>(collection: C, ids: readonly IdOf<C>[]): Promise<Records[C][]> {
    const from = `${collection} WHERE id IN (SELECT value FROM json_each(?1))`;
    return this.select(collection, from, [JSON.stringify(ids)]);
  }

  /** What a form with this key has already saved. */
  async withKey<C extends Keyed>(collection: C, key: string | undefined): Promise<Records[C] | undefined> {
    if (key === undefined) return undefined;
    return (await this.select(collection, `${collection} WHERE "key" = ?1 LIMIT 1`, [key]))[0];
  }

  async counters(): Promise<Counters> {
    return (await this.connection.query<Counters>(`SELECT ${COUNTERS}`))[0] as Counters;
  }

  /** The counters that the records themselves no longer show, because the newest were deleted. */
  async countersPastRecords(): Promise<Partial<Counters>> {
    const inUse = HIGHEST.map(([name, highest]) => `WHEN '${name}' THEN (SELECT ${highest})`).join(' ');
    const rows = await this.connection.query<{ name: string; last: number }>(
      `SELECT name, last FROM counters WHERE last > coalesce(CASE name ${inUse} END, 0)`,
    );
    return Object.fromEntries(rows.map(({ name, last }) => [name, last]));
  }

  /** Makes sure that no id up to these is given again. By default, up to the highest in use now. */
  async raiseCounters(to?: Partial<Counters>): Promise<void> {
    await this.connection.query(
      `INSERT INTO counters SELECT key, value FROM json_each(?1) WHERE value > 0
       ON CONFLICT (name) DO UPDATE SET last = max(last, excluded.last)`,
      [JSON.stringify(to ?? (await this.counters()))],
    );
  }

  async save<C extends Collection>(collection: C, records: readonly Records[C][]): Promise<void> {
    await this.connection.query(...upsert(collection, records));
  }

  /** One statement for each collection that changed. */
  async apply({ saved, removed }: Changes): Promise<void> {
    if (Object.keys(removed).length > 0) await this.raiseCounters();
    const statements: Statement[] = [];
    for (const collection of COLLECTIONS) {
      const [records, ids] = [saved[collection], removed[collection]];
      if (records) statements.push(upsert<Collection>(collection, records));
      if (ids) statements.push(removal(collection, ids));
    }
    if (this.connection.runAll) return this.connection.runAll(statements);
    for (const statement of statements) await this.connection.query(...statement);
  }

  async clear(): Promise<void> {
    const childrenFirst = [...COLLECTIONS, 'counters'].reverse();
    await this.connection.execute(childrenFirst.map((name) => `DELETE FROM ${name};`).join(' '));
  }
}
