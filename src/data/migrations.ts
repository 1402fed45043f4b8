import { SCHEMA_VERSION } from '../domain/records';
import { demand } from '../domain/refusal';
import { conformSchema } from './conformSchema';
import type { Connection } from './connection';
import { INDEX_DEFINITIONS, TABLE_DEFINITIONS } from './schema';
import { createStore, type Store } from './store';
import { inTransaction } from './transaction';
import type { OnProgress, Step } from './upgrades/step';
import { toVersion2 } from './upgrades/toVersion2';

/** From version 1 to 2, from 2 to 3, and so on. A new database is made at the latest version directly. */
const STEPS: readonly Step[] = [toVersion2];

const unwatched: OnProgress = async () => undefined;

function run(store: Store, step: Step, onProgress: OnProgress): Promise<void> {
  return typeof step === 'string' ? store.backup.execute(step) : step(store, onProgress);
}

/** Zero for a database that is new or empty. */
export async function storedVersion(connection: Connection): Promise<number> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** For records of an older version that were just restored from a bundle. */
export async function upgradeRecords(store: Store, version: number, onProgress: OnProgress): Promise<void> {
  const due = STEPS.slice(version - 1);
  for (const [at, step] of due.entries())
    await run(store, step, (part) => onProgress((at + part) / due.length));
}

/** Each step is one transaction, so a failure or a kill leaves the version before it whole. Foreign keys must be off. */
export async function migrate(
  connection: Connection,
  steps = STEPS,
  latest = SCHEMA_VERSION,
  onProgress = unwatched,
): Promise<void> {
  const stored = await storedVersion(connection);
  demand(stored <= latest, 'databaseNewer');
  if (stored === 0) {
    const tables = Object.entries(TABLE_DEFINITIONS).map(([name, rest]) => `CREATE TABLE ${name} ${rest}`);
    const sql = [...tables, ...INDEX_DEFINITIONS, `PRAGMA user_version = ${latest}`].join(';\n');
    return inTransaction(connection, () => connection.execute(sql));
  }
  const due = steps.slice(stored - 1);
  for (const [at, step] of due.entries()) {
    const half =
      (which: 0 | 1): OnProgress =>
      (part) =>
        onProgress((at + (which + part) / 2) / due.length);
    await inTransaction(connection, async () => {
      await conformSchema(connection, half(0));
      await run(createStore(connection), step, half(1));
      await connection.execute(`PRAGMA user_version = ${stored + at + 1}`);
    });
  }
}
