import { SCHEMA_VERSION } from '../domain/records';
import { demand } from '../domain/refusal';
import type { Connection } from './connection';
import { CREATE_INDEXES, CREATE_TABLES } from './schema';
import { inTransaction } from './transaction';

/**
 * The SQL that takes a stored database from version 1 to 2, from 2 to 3, and so on. A new database is
 * made at the latest version directly. A change to RECORDS or to an index needs a step here.
 */
const UPGRADES: readonly string[] = [];

/** Has a row from the commit of a restore until its receipt images are in place. */
const CREATE_IMAGE_SWAP = 'CREATE TABLE imageSwap (waiting INTEGER) STRICT;';

/** Zero for a database that is new or empty. */
export async function storedVersion(connection: Connection): Promise<number> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function migrate(
  connection: Connection,
  upgrades = UPGRADES,
  latest = SCHEMA_VERSION,
): Promise<void> {
  const stored = await storedVersion(connection);
  demand(stored <= latest, 'databaseNewer');
  const step = (sql: string, version: number): Promise<void> =>
    inTransaction(connection, () => connection.execute(`${sql}; PRAGMA user_version = ${version}`));
  if (stored === 0) return step(CREATE_TABLES + CREATE_IMAGE_SWAP + CREATE_INDEXES, latest);
  for (const [index, sql] of upgrades.slice(stored - 1).entries()) await step(sql, stored + index + 1);
}
