// The SQLite build that expo-sqlite ships for browsers, as far as it is used. scripts/lib/offlineApp.ts finds the files.

declare module 'wa-sqlite/wa-sqlite.js' {
  export interface Wasm {
    ccall(name: string, result: 'number', types: string[], values: (string | number)[]): number;
    _sqlite3_backup_step(backup: number, pages: number): number;
    _sqlite3_backup_remaining(backup: number): number;
    _sqlite3_backup_pagecount(backup: number): number;
    _sqlite3_backup_finish(backup: number): number;
  }
  export default function load(options: {
    instantiateWasm(imports: WebAssembly.Imports, take: (made: WebAssembly.Instance) => void): void;
  }): Promise<Wasm>;
}

declare module 'wa-sqlite/sqlite-api.js' {
  type Value = string | number | null;
  export interface Sqlite {
    vfs_register(files: object, asDefault: boolean): number;
    open_v2(name: string, flags: number, files: string): Promise<number>;
    close(database: number): Promise<number>;
    exec(database: number, sql: string): Promise<number>;
    statements(database: number, sql: string, options: { unscoped: true }): AsyncIterable<number>;
    bind(statement: number, place: number, value: Value | bigint): number;
    clear_bindings(statement: number): number;
    step(statement: number): Promise<number>;
    column_names(statement: number): string[];
    row(statement: number): Value[];
    finalize(statement: number): Promise<number>;
    reset(statement: number): Promise<number>;
  }
  export function Factory(wasm: object): Sqlite;
  export const SQLITE_OK: number;
  export const SQLITE_BUSY: number;
  export const SQLITE_FULL: number;
  export const SQLITE_IOERR: number;
  export const SQLITE_ROW: number;
  export const SQLITE_DONE: number;
  export const SQLITE_OPEN_READWRITE: number;
  export const SQLITE_OPEN_CREATE: number;
}

declare module 'wa-sqlite/AccessHandlePoolVFS.js' {
  export class AccessHandlePoolVFS {
    _module: object;
    constructor(folder: string);
    isReady(): Promise<boolean>;
    close(): Promise<void>;
    jWrite(file: number, bytes: Uint8Array, offset: number): number;
    jSync(file: number, flags: number): number;
    jDelete(name: string, syncFolder: number): number;
  }
}
