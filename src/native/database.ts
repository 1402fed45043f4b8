import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection, SqlValue } from '../data/connection';

export async function openDatabase(name: string): Promise<Connection> {
  // A shared connection can be closed under us when another handle to it is collected.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    query: <Row>(sql: string, params: readonly SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, [...params]),
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
