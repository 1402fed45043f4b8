import type { Connection } from './connection';
import { migrate } from './migrations';
import { Queue } from './queue';
import { createStore, type Store } from './store';
import { inTransaction, type Around } from './transaction';
import type { OnProgress } from './upgrades/step';

export interface Snapshot {
  store: Store;
  connection: Connection;
  /** Waits until no read or write of the ledger is under way. */
  idle(): Promise<void>;
}

export interface SnapshotOptions {
  whileCopying?: OnProgress;
  /**
   * For work that can start again, and whose statements are all short. Where a snapshot is a copy of the whole
   * ledger, the work first reads the ledger itself, and the copy is made only if a save comes meanwhile.
   */
  restartable?: boolean;
}

/** The only way to the stored records. All work takes its turn in one queue. */
export interface Repository {
  read<T>(work: (store: Store) => Promise<T>): Promise<T>;
  /** Commits all that the work wrote, or none of it. */
  write<T>(work: (store: Store) => Promise<T>): Promise<T>;
  /**
   * A write that replaces every record. Foreign keys are off, because with them a row that arrives before
   * its parent makes the work quadratic. The caller must have checked the references.
   */
  replace<T>(work: (store: Store) => Promise<T>): Promise<T>;
  /** A write of the app's own notes, such as the time of the last backup. It is not the station's work. */
  note<T>(work: (store: Store) => Promise<T>): Promise<T>;
  /** Long reading that holds up no write, and sees none. Without a snapshot to be had, it holds the queue. */
  snapshot<T>(work: (snapshot: Snapshot) => Promise<T>, options?: SnapshotOptions): Promise<T>;
  idle(): Promise<void>;
  /** Returns a function that stops the listening. */
  onCommit(listener: () => void): () => void;
  /** Told when a write has been waiting for long enough to notice, and when it has ended. */
  onSlowWrite(listener: (waiting: boolean) => void): void;
  close(): Promise<void>;
}

const SLOW_MS = 300;

class LedgerChanged extends Error {}

const SETTINGS = [
  // A commit waits for the disk, so that an acknowledged sale survives a brownout.
  'synchronous = FULL',
  // Off for an upgrade, which rebuilds tables that others refer to. The first write turns them on.
  'foreign_keys = OFF',
  // Android may have no folder for SQLite's scratch files, and the browser allows six files in all.
  'temp_store = MEMORY',
  // 16 MB of pages. With the default 2 MB, a screen that looks at every customer reads them from the disk each time.
  'cache_size = -16000',
  // A restore grows the log to the size of the ledger. This gives the space back.
  'journal_size_limit = 4194304',
]
  .map((setting) => `PRAGMA ${setting};`)
  .join(' ');

/** The first write that changes a row ends the state of being as restored. */
const AS_WORK: Around = [
  '/* Counting this change too. */ UPDATE asRestored SET changes = total_changes() + 1',
  '/* If the work changed a row. */ DELETE FROM asRestored WHERE changes < total_changes()',
];

export async function openRepository(
  connection: Connection,
  onUpgrade?: OnProgress,
  { upToDate = false } = {},
): Promise<Repository> {
  // A file that is held exclusively keeps its journal between commits, which spares two flushes of five.
  const settings = `PRAGMA ${connection.exclusive ? 'locking_mode = EXCLUSIVE' : 'journal_mode = WAL'}; ${SETTINGS}`;
  await connection.execute(settings);
  if (!upToDate) await migrate(connection, undefined, undefined, onUpgrade);
  const store = createStore(connection);
  const queue = new Queue();
  const listeners = new Set<() => void>();
  let keysOn = false;
  let writes = 0;
  let tellSlow: ((waiting: boolean) => void) | undefined;

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    return queue.run(async () => {
      if (await connection.reopenIfFailed?.()) {
        keysOn = false;
        await connection.execute(settings);
      }
      return work();
    });
  }

  // Keys go back on before the next write, not after the commit, where a failure would report a done write as lost.
  function commit<T>(withKeys: boolean, work: (store: Store) => Promise<T>, around?: Around): Promise<T> {
    return inTurn(async () => {
      writes++;
      if (withKeys !== keysOn) await connection.execute(`PRAGMA foreign_keys = ${withKeys}`);
      keysOn = withKeys;
      const result = await inTransaction(connection, () => work(store), around);
      // Still in this turn, so that no later job runs on what a listener is about to drop.
      for (const listener of listeners) listener();
      return result;
    });
  }

  const snapshotOn = (frozen: Connection): Snapshot => ({
    store: createStore(frozen),
    connection: frozen,
    idle: () => queue.idle(),
  });

  /** The ledger itself, a statement a turn, for as long as nothing is written. */
  function untilWritten(): Connection {
    const before = writes;
    const run = <T>(statement: () => Promise<T>): Promise<T> =>
      inTurn(() => (writes === before ? statement() : Promise.reject(new LedgerChanged())));
    return {
      query: (sql, params) => run(() => connection.query(sql, params)),
      execute: (sql) => run(() => connection.execute(sql)),
      close: async () => undefined,
    };
  }

  return {
    read: (work) => inTurn(() => work(store)),
    write(work) {
      const slow = tellSlow && setTimeout(tellSlow, SLOW_MS, true);
      return commit(true, work, AS_WORK).finally(() => {
        clearTimeout(slow);
        tellSlow?.(false);
      });
    },
    note: (work) => commit(true, work),
    replace: (work) => commit(false, work),
    async snapshot(work, { whileCopying, restartable } = {}) {
      // It follows the saves that were asked for before it, but takes no turn, since a copy is long.
      await inTurn(async () => undefined);
      try {
        if (restartable && connection.exclusive) return await work(snapshotOn(untilWritten()));
      } catch (error) {
        if (!(error instanceof LedgerChanged)) throw error;
      }
      const frozen = await connection.snapshot?.(whileCopying);
      if (!frozen) return inTurn(() => work({ store, connection, idle: async () => undefined }));
      try {
        return await work(snapshotOn(frozen));
      } finally {
        await frozen.close();
      }
    },
    idle: () => queue.idle(),
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onSlowWrite: (listener) => void (tellSlow = listener),
    close: () => queue.run(() => connection.close()),
  };
}
