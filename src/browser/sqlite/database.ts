import { SQLITE_BUSY, SQLITE_DONE, SQLITE_OK, SQLITE_ROW } from '@journeyapps/wa-sqlite';

import type { SqlValue } from '../../data/connection';
import type { Rows } from '../../native/sqliteWorker';

/** SQLite's backup calls, which the library's build exports and its JavaScript API does not wrap. */
export interface Wasm {
  ccall(name: string, result: 'number', types: string[], values: (string | number)[]): number;
  _sqlite3_backup_step(backup: number, pages: number): number;
  _sqlite3_backup_remaining(backup: number): number;
  _sqlite3_backup_pagecount(backup: number): number;
  _sqlite3_backup_finish(backup: number): number;
}

/** Long work lets the counter's statements in this often. */
const SLICE_MS = 3;
const PAGES_A_STEP = 8;

/** Waits behind the messages that have arrived. A timer would wait 4 ms more. */
function giveWay(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(undefined);
  return new Promise((resolve) => (port1.onmessage = resolve)).finally(() => port1.close());
}

/** One connection in the worker. Its caller awaits each call before the next. */
export class Database {
  /** Values are always bound, never written into the SQL, so there are only as many as the code holds. */
  private readonly prepared = new Map<string, number>();
  private copying: number | undefined;

  constructor(
    private readonly wasm: Wasm,
    private readonly sqlite: SQLiteAPI,
    private readonly handle: number,
  ) {}

  async query(sql: string, params: readonly SqlValue[], inSlices: boolean): Promise<Rows> {
    const { sqlite } = this;
    const statement = this.prepared.get(sql) ?? (await this.prepare(sql));
    try {
      // The library would bind a whole number above 32 bits as a fraction.
      params.forEach((value, at) =>
        sqlite.bind(statement, at + 1, Number.isSafeInteger(value) ? BigInt(value as number) : value),
      );
      const values: SqlValue[][] = [];
      for (let since = performance.now(); (await sqlite.step(statement)) === SQLITE_ROW;) {
        values.push(sqlite.row(statement) as SqlValue[]);
        if (inSlices && performance.now() - since > SLICE_MS)
          since = await giveWay().then(() => performance.now());
      }
      const names = sqlite.column_names(statement);
      await sqlite.reset(statement);
      sqlite.clear_bindings(statement);
      return { names, values };
    } catch (error) {
      this.prepared.delete(sql);
      await sqlite.finalize(statement);
      throw error;
    }
  }

  async execute(sql: string): Promise<void> {
    await this.sqlite.exec(this.handle, sql);
  }

  /** From now on SQLite also writes to the copy whatever this connection changes in the pages that it has. */
  beginCopy(to: Database): void {
    const types = ['number', 'string', 'number', 'string'];
    this.copying = this.wasm.ccall('sqlite3_backup_init', 'number', types, [
      to.handle,
      'main',
      this.handle,
      'main',
    ]);
  }

  /** Copies for a moment, and says how far it is. It is 1 only when the copy is whole. */
  copySome(): number {
    const { wasm, copying } = this;
    if (!copying) throw new Error('The database could not be copied.');
    let code: number = SQLITE_OK;
    for (const end = performance.now() + SLICE_MS; code === SQLITE_OK && performance.now() < end;)
      code = wasm._sqlite3_backup_step(copying, PAGES_A_STEP);
    if (code === SQLITE_DONE) return 1;
    // It is busy while a save is under way.
    if (code !== SQLITE_OK && code !== SQLITE_BUSY)
      throw new Error(`Copying failed with SQLite's code ${code}.`);
    const pages = wasm._sqlite3_backup_pagecount(copying);
    return (pages - wasm._sqlite3_backup_remaining(copying)) / (pages + 1);
  }

  endCopy(): void {
    const { copying } = this;
    this.copying = undefined;
    if (copying) this.wasm._sqlite3_backup_finish(copying);
  }

  async close(): Promise<void> {
    this.endCopy();
    for (const statement of this.prepared.values()) await this.sqlite.finalize(statement);
    this.prepared.clear();
    await this.sqlite.close(this.handle);
  }

  private async prepare(sql: string): Promise<number> {
    for await (const statement of this.sqlite.statements(this.handle, sql, { unscoped: true })) {
      this.prepared.set(sql, statement);
      return statement;
    }
    throw new Error('The statement is empty.');
  }
}
