import Database from 'better-sqlite3';

import type { Connection, SqlValue } from '../../src/data/connection';

export type NodeConnection = Connection & { database: Database.Database };

/** Real SQLite for tests and benchmarks: in memory, or in a file when given a path. */
export function nodeConnection(path = ':memory:'): Connection {
  return connectionTo(new Database(path));
}

export function connectionTo(database: Database.Database): NodeConnection {
  return {
    database,
    async snapshot() {
      if (database.memory) return connectionTo(new Database(database.serialize()));
      return connectionTo(
        new Database(database.name).exec(
          'PRAGMA cache_size = -2000; BEGIN; SELECT count(*) FROM sqlite_schema',
        ),
      );
    },
    async query<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = database.prepare(sql);
      // better-sqlite3 takes ?1 as a parameter named "1".
      const bound = params.length > 0 ? [Object.fromEntries(params.map((value, at) => [at + 1, value]))] : [];
      if (statement.reader) return statement.all(...bound) as Row[];
      statement.run(...bound);
      return [];
    },
    async execute(sql) {
      database.exec(sql);
    },
    async close() {
      database.close();
    },
  };
}
