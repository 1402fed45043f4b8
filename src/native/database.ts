import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Connection, SqlValue } from '../data/connection';
import type { Databases } from '../services/backup/ledgerFile/databases';
import { removeDatabase, setDatabaseAside } from './databaseFiles';

// A shared connection can be closed under us when another handle to it is collected.
const connect = (name: string): Promise<SQLiteDatabase> =>
  openDatabaseAsync(name, { useNewConnection: true });

class ExpoConnection implements Connection {
  /**
   * Preparing and finalizing are two more trips to native code, so each statement is prepared once. Values are
   * always bound, never written into the SQL, so there are only as many as the code holds.
   */
  private readonly prepared = new Map<string, SQLiteStatement>();
  private failed = false;

  constructor(
    private readonly name: string,
    public database: SQLiteDatabase,
  ) {}

  async query<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
    try {
      const statement = this.prepared.get(sql) ?? (await this.database.prepareAsync(sql));
      this.prepared.set(sql, statement);
      return await (await statement.executeAsync<Row>([...params])).getAllAsync();
    } catch (error) {
      this.failed = true;
      await this.forget(sql);
      throw error;
    }
  }

  async execute(sql: string): Promise<void> {
    try {
      await this.database.execAsync(sql);
    } catch (error) {
      this.failed = true;
      throw error;
    }
  }

  async close(): Promise<void> {
    for (const sql of [...this.prepared.keys()]) await this.forget(sql);
    await this.database.closeAsync();
  }

  snapshot(): Promise<Connection> {
    return readerOf(this.name);
  }

  async reopenIfFailed(): Promise<boolean> {
    if (!this.failed) return false;
    // It is closed already if the last try could not open it.
    await this.close().catch(() => undefined);
    this.database = await connect(this.name);
    this.failed = false;
    return true;
  }

  private async forget(sql: string): Promise<void> {
    const statement = this.prepared.get(sql);
    this.prepared.delete(sql);
    // Finalizing a statement that failed reports its failure again.
    await statement?.finalizeAsync().catch(() => undefined);
  }
}

const open = async (name: string): Promise<ExpoConnection> => new ExpoConnection(name, await connect(name));

async function copy(from: Connection, to: string): Promise<void> {
  const destDatabase = await connect(to);
  try {
    // A half-made copy is thrown away, so it needs no journal.
    await destDatabase.execAsync('PRAGMA journal_mode = OFF');
    await backupDatabaseAsync({ sourceDatabase: (from as ExpoConnection).database, destDatabase });
  } finally {
    await destDatabase.closeAsync();
  }
}

/** A phone's SQLite keeps a log, so a reader that begins a transaction has a snapshot at no cost. */
async function readerOf(name: string): Promise<Connection> {
  const reader = await open(name);
  await reader.execute('PRAGMA temp_store = MEMORY; BEGIN; SELECT count(*) FROM sqlite_schema');
  return reader;
}

export const databases: Databases = {
  inBrowser: false,
  open,
  copy,
  remove: removeDatabase,
  setAside: setDatabaseAside,
};
