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

  const unfinalized = new Set();
  let busy = false;
  async function alone<Result>(statement: () => Promise<Result>) {
    if (busy) throw new Error('Two statements overlap on one connection');
    busy = true;
    return statement().finally(() => (busy = false));
  }
  return {
    database,
    async prepareAsync(sql: string) {
      const statement = {
        async executeAsync(params: SqlValue[]) {
          if (!unfinalized.has(statement)) throw new Error('Access to closed resource');
          const rows = await alone(() => connection.query(sql, params));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void unfinalized.delete(statement),
      };
      unfinalized.add(statement);
      return statement;
    },
    execAsync: (sql: string) => alone(() => connection.execute(sql)),
    async closeAsync() {
      if (unfinalized.size > 0) throw new Error('Unable to close due to unfinalized statements');
      await alone(() => connection.close());
    },
  };
}

type Handle = { database: Database.Database };

export async function backupDatabaseAsync(options: { sourceDatabase: Handle; destDatabase: Handle }) {
  await options.sourceDatabase.database.backup(options.destDatabase.database.name);
}

/** As when the app's process ends. */
export function closeDatabases() {
  globalThis.launching = undefined;
  for (const database of opened.splice(0)) database.close();
}
