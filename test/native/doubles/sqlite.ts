// expo-sqlite over real SQLite files. It offers only the calls that are safe on a device: there are no
// transaction helpers and no shared connection, and two statements at once are an error.
import Database from 'better-sqlite3';

import type { SqlValue } from '../../../src/data/connection';
import { connectionTo } from '../../support/nodeConnection';
import { Directory, File, Paths } from './fileSystem';

const opened: Database.Database[] = [];

export async function openDatabaseAsync(name: string, options?: { useNewConnection?: boolean }) {
  if (!options?.useNewConnection) throw new Error('A shared connection can be closed by another handle');
  const folder = new Directory(Paths.document, 'SQLite');
  folder.create({ idempotent: true });
  const database = new Database(new File(folder, name).path);
  opened.push(database);
  const connection = connectionTo(database);

  let busy = false;
  async function alone<Result>(statement: () => Promise<Result>) {
    if (busy) throw new Error('Two statements overlap on one connection');
    busy = true;
    return statement().finally(() => (busy = false));
  }
  return {
    database,
    getAllAsync: (sql: string, params: SqlValue[]) => alone(() => connection.query(sql, params)),
    execAsync: (sql: string) => alone(() => connection.execute(sql)),
    closeAsync: () => alone(() => connection.close()),
  };
}

type Handle = { database: Database.Database };

export async function backupDatabaseAsync(options: { sourceDatabase: Handle; destDatabase: Handle }) {
  await options.sourceDatabase.database.backup(options.destDatabase.database.name);
}

/** As when the app's process ends. */
export function closeDatabases() {
  for (const database of opened.splice(0)) database.close();
}
