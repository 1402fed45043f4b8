import { createHash } from 'node:crypto';

import type { Connection, SqlValue } from '../../src/data/connection';
import { nodeConnection } from './nodeConnection';

export interface Statement {
  sql: string;
  params?: readonly SqlValue[];
}

/** A connection that shows each statement to a watcher first. A watcher that throws fails the statement. */
export function watchedConnection(real: Connection = nodeConnection()) {
  let watcher: ((statement: Statement) => unknown) | undefined;
  const connection: Connection = {
    async query<Row>(sql: string, params?: readonly SqlValue[]) {
      await watcher?.({ sql, params });
      return real.query<Row>(sql, params);
    },
    async execute(sql) {
      await watcher?.({ sql });
      return real.execute(sql);
    },
    close: () => real.close(),
  };
  async function watching<T>(watch: NonNullable<typeof watcher>, work: () => Promise<T>): Promise<T> {
    watcher = watch;
    return work().finally(() => (watcher = undefined));
  }
  async function statementsOf(work: () => Promise<unknown>): Promise<Statement[]> {
    const statements: Statement[] = [];
    await watching((statement) => statements.push(statement), work);
    return statements;
  }
  return { real, connection, watching, statementsOf };
}

/** Changes whenever any row of any table does. */
export async function fingerprint(connection: Connection): Promise<string> {
  const hash = createHash('sha1');
  const tables = await connection.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tables) hash.update(JSON.stringify(await connection.query(`SELECT * FROM ${name}`)));
  return hash.digest('hex');
}
