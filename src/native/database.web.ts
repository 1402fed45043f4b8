import { wrap, type Remote } from 'comlink';

import type { Connection, SqlValue, Statement } from '../data/connection';
import type { OnProgress } from '../data/upgrades/step';
import type { Databases } from '../services/backup/ledgerFile/databases';
import { storedBlob } from './browserStorage';
import { copyFromPool, POOL } from './databaseRescue';
import { files } from './files';
import { startWorker, type SqliteWorker, type StartedWorker } from './sqliteWorker';

/** A folder of its own, so that a second worker can take it. Launch empties it. */
const SNAPSHOT_FOLDER = 'snapshot';
const SNAPSHOT = 'snapshot.db';

interface Sqlite {
  calls: Remote<SqliteWorker>;
  worker: Worker;
}

/** Waits until the worker has its folder. */
async function reach(
  folder: string,
  { worker, sent, broken }: StartedWorker = startWorker(folder),
): Promise<Sqlite> {
  const calls = wrap<SqliteWorker>(worker);
  try {
    await Promise.race([sent.then(() => calls.takeFolder(folder)), broken]);
    return { calls, worker };
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

let reaching: Promise<Sqlite> | undefined;

/** After a failure, the next call starts another. */
function ledgerWorker(): Promise<Sqlite> {
  return (reaching ??= reach(POOL, globalThis.earlySqliteWorker).catch((error: unknown) => {
    reaching = globalThis.earlySqliteWorker = undefined;
    throw error;
  }));
}

class WorkerConnection implements Connection {
  readonly exclusive = true;
  private failed = false;

  constructor(
    readonly sqlite: Sqlite,
    private readonly place: [folder: string, name: string],
    public id: number,
  ) {}

  async query<Row>(sql: string, params: readonly SqlValue[] = [], { inSlices = false } = {}): Promise<Row[]> {
    const { names, values } = await this.noting(this.sqlite.calls.query(this.id, sql, params, inSlices));
    return values.map((row) => Object.fromEntries(names.map((name, at) => [name, row[at]])) as Row);
  }

  runAll(statements: readonly Statement[]): Promise<void> {
    return this.noting(this.sqlite.calls.runAll(this.id, statements));
  }

  execute(sql: string): Promise<void> {
    return this.noting(this.sqlite.calls.execute(this.id, sql));
  }

  close(): Promise<void> {
    return this.sqlite.calls.close(this.id);
  }

  /** A browser's SQLite keeps no log, so a snapshot is a copy. A worker of its own reads it, and holds up no sale. */
  async snapshot(step?: OnProgress): Promise<Connection> {
    let reader: Sqlite | undefined;
    const discard = async (): Promise<void> => {
      await reader?.calls.releaseFolder(SNAPSHOT_FOLDER).finally(() => reader?.worker.terminate());
      for (const name of await files.list(SNAPSHOT_FOLDER)) await files.remove(`${SNAPSHOT_FOLDER}/${name}`);
    };
    try {
      await copy(this, SNAPSHOT_FOLDER, SNAPSHOT, step).finally(() =>
        this.sqlite.calls.releaseFolder(SNAPSHOT_FOLDER),
      );
      reader = await reach(SNAPSHOT_FOLDER);
      const made = await open(reader, SNAPSHOT_FOLDER, SNAPSHOT);
      await made.execute('PRAGMA temp_store = MEMORY');
      return {
        query: (...given) => made.query(...given),
        execute: (sql) => made.execute(sql),
        close: discard,
      };
    } catch (error) {
      await discard();
      throw error;
    }
  }

  async reopenIfFailed(): Promise<boolean> {
    if (!this.failed) return false;
    // It is closed already if the last try could not open it.
    await this.close().catch(() => undefined);
    this.id = await this.sqlite.calls.open(...this.place);
    this.failed = false;
    return true;
  }

  private noting<T>(call: Promise<T>): Promise<T> {
    return call.catch((error: unknown) => {
      this.failed = true;
      throw error;
    });
  }
}

async function open(sqlite: Sqlite, folder: string, name: string): Promise<WorkerConnection> {
  return new WorkerConnection(sqlite, [folder, name], await sqlite.calls.open(folder, name));
}

/** The source can be used between the steps, and the copy holds it as it is at the last one. */
async function copy(
  { sqlite, id }: WorkerConnection,
  folder: string,
  name: string,
  step?: OnProgress,
): Promise<void> {
  await sqlite.calls.remove(folder, name);
  const made = await open(sqlite, folder, name);
  try {
    // A half-made copy is thrown away, so it needs no journal, and the browser has room for few files.
    await made.execute('PRAGMA journal_mode = OFF');
    await sqlite.calls.beginCopy(id, made.id);
    for (let done = 0; done < 1; done = await sqlite.calls.copySome(id)) await step?.(done);
  } finally {
    await sqlite.calls.endCopy(id).finally(() => made.close());
  }
}

const remove = async (name: string): Promise<void> => (await ledgerWorker()).calls.remove(POOL, name);

export const databases: Databases = {
  inBrowser: true,
  started: ledgerWorker,
  open: async (name) => open(await ledgerWorker(), POOL, name),
  copy: (from, to, step) => copy(from as WorkerConnection, POOL, to, step),
  remove,
  async setAside(name, path) {
    const header = `/${name}\0`;
    await ledgerWorker();
    for (const stored of await files.list(POOL)) {
      const blob = await storedBlob(`${POOL}/${stored}`);
      if (blob && (await blob.slice(0, header.length).text()) === header) await copyFromPool(blob, path);
    }
    await remove(name);
  },
};
