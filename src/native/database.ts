import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection, SqlValue } from '../data/connection';
import type { Databases } from '../services/safekeeping/databases';
import { removeDatabase, setDatabaseAside } from './databaseFiles';

interface ExpoConnection extends Connection {
  database: SQLiteDatabase;
}

async function open(name: string): Promise<ExpoConnection> {
  // A shared connection can be closed under us when another handle to it is collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    database,
    query: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, [...params]),
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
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
