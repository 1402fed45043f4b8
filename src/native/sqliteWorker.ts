// For the browser only. The page's head script is bundled from this file too, so it imports nothing from a package.
import type { SqlValue, Statement } from '../data/connection';

export interface Rows {
  names: string[];
  values: SqlValue[][];
}

/** What src/browser/sqlite/worker.ts offers. A folder's files serve one worker at a time. */
export interface SqliteWorker {
  takeFolder(folder: string): Promise<void>;
  releaseFolder(folder: string): Promise<void>;
  /** Gives the connection's id. */
  open(folder: string, name: string): Promise<number>;
  remove(folder: string, name: string): Promise<void>;
  /** `inSlices` lets other connections work between its rows. */
  query(id: number, sql: string, params: readonly SqlValue[], inSlices: boolean): Promise<Rows>;
  runAll(id: number, statements: readonly Statement[]): Promise<void>;
  execute(id: number, sql: string): Promise<void>;
  beginCopy(id: number, toId: number): void;
  copySome(id: number): number;
  endCopy(id: number): void;
  close(id: number): Promise<void>;
}

export interface StartedWorker {
  worker: Worker;
  /** The worker has been sent SQLite, and can be called. */
  sent: Promise<void>;
  /** Rejects if its script does not load. */
  broken: Promise<never>;
}

declare global {
  /** Both are set by the page's head script, which starts the ledger's worker while the app's script is loading. */
  var sqlitePaths: { worker: string; wasm: string };
  var earlySqliteWorker: StartedWorker | undefined;
}

/** The worker checks its folder's files while the page compiles SQLite for it. */
export function startWorker(folder: string): StartedWorker {
  const worker = new Worker(sqlitePaths.worker, { name: folder, type: 'module' });
  const broken = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('SQLite’s worker did not load'));
  });
  // eslint-disable-next-line no-restricted-globals -- it reads a file of the build
  const sent = WebAssembly.compileStreaming(fetch(sqlitePaths.wasm)).then((code) => worker.postMessage(code));
  // A failure is reported by whoever first calls the worker.
  void Promise.allSettled([broken, sent]);
  return { worker, sent, broken };
}
