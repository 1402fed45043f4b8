import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Connection, SqlValue } from '../data/connection';
import type { Databases } from '../services/backup/ledgerFile/databases';
import { removeDatabase, setDatabaseAside } from './databaseFiles';

interface ExpoConnection extends Connection {
  database: SQLiteDatabase;
}

async function open(name: string): Promise<ExpoConnection> {
  // A shared connection can be closed under us when another handle to it is collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  // Preparing and finalizing are two more trips to native code, so each statement is prepared once.
  // Values are always bound, never written into the SQL, so there are only as many as the code holds.
  const prepared = new Map<string, SQLiteStatement>();
  const forget = async (sql: string): Promise<void> => {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    // Finalizing a statement that failed reports its failure again.
    await statement?.finalizeAsync().catch(() => undefined);
  };
  return {
    database,
    async query<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      try {
        return await (await statement.executeAsync<Row>([...params])).getAllAsync();
      } catch (error) {
        await forget(sql);
        throw error;
      }
    },
    execute: (sql) => database.execAsync(sql),
    async close() {
      for (const sql of [...prepared.keys()]) await forget(sql);
      await database.closeAsync();
    },
  };
}

export const databases: Databases = {
  open,
  async copy(from, to) {
    const { database } = await open(to);
    try {
      await backupDatabaseAsync({
        sourceDatabase: (from as ExpoConnection).database,
        destDatabase: database,
      });
    } finally {
      await database.closeAsync();
    }
  },
  remove: removeDatabase,
  setAside: setDatabaseAside,
};
