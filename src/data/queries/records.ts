import type { Changes, Counters } from '../../domain/book';
import {
  COLLECTIONS,
  type Collection,
  type IdOf,
  type Keyed,
  type Records,
  type Station,
} from '../../domain/records';
import { Queries } from '../sql';
import { TABLES, toValues } from '../tables';

/** Collections that stay small however old the station is. */
type Short = 'profiles' | 'products' | 'supplies' | 'routes' | 'maintenanceItems';

const COUNTERS = [
  ...COLLECTIONS.filter((name) => name !== 'stations').map(
    (name) => `(SELECT coalesce(max(id), 0) FROM ${name}) AS ${name}`,
  ),
  '(SELECT coalesce(max(number), 0) FROM orders) AS orderNumber',
].join(', ');

/** Any number of rows in one statement, because each statement is a trip to native code. */
function upsert(collection: Collection): string {
  const columns = TABLES[collection].columns.split(', ').concat(collection === 'customers' ? 'search' : []);
  return `INSERT INTO ${collection} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?1) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;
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

  async save<C extends Collection>(collection: C, records: readonly Records[C][]): Promise<void> {
    const rows = records.map((record) => toValues(collection, record));
    await this.connection.query(upsert(collection), [JSON.stringify(rows)]);
  }

  /** One statement for each collection that changed. */
  async apply({ saved, removed }: Changes): Promise<void> {
    for (const collection of COLLECTIONS) {
      const [records, ids] = [saved[collection], removed[collection]];
      if (records) await this.save<Collection>(collection, records);
      if (ids) {
        const sql = `DELETE FROM ${collection} WHERE id IN (SELECT value FROM json_each(?1))`;
        await this.connection.query(sql, [JSON.stringify(ids)]);
      }
    }
  }

  async clear(): Promise<void> {
    const childrenFirst = [...COLLECTIONS].reverse();
    await this.connection.execute(childrenFirst.map((name) => `DELETE FROM ${name};`).join(' '));
  }
}
