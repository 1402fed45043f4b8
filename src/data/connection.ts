import type { OnProgress } from './upgrades/step';

export type SqlValue = string | number | null;

export type Statement = [sql: string, params: readonly SqlValue[]];

/** What the repository needs from SQLite: expo-sqlite in the app, better-sqlite3 in tests and benchmarks. */
export interface Connection {
  /** No other connection opens its file meanwhile, and it has no write-ahead log. True in a browser. */
  readonly exclusive?: boolean;
  /**
   * Runs one statement and returns its rows. Parameters are numbered: ?1, ?2. Where connections share a thread,
   * `inSlices` lets the others work between its rows.
   */
  query<Row>(sql: string, params?: readonly SqlValue[], options?: { inSlices: boolean }): Promise<Row[]>;
  /** Runs statements that give no rows, up to the first that fails. For where that is one trip in place of several. */
  runAll?(statements: readonly Statement[]): Promise<void>;
  /** Runs any number of statements that take no parameters. */
  execute(sql: string): Promise<void>;
  close(): Promise<void>;
  /**
   * Another connection, which goes on seeing the database as it is when this returns. Where that takes a copy, `step`
   * is awaited between its parts, and this connection can be used meanwhile.
   */
  snapshot?(step?: OnProgress): Promise<Connection>;
  /**
   * Opens the database again if a statement has failed, and says whether it did. After a fault of the disk, a
   * connection can go on calling a sound file malformed.
   */
  reopenIfFailed?(): Promise<boolean>;
}
