import type { Connection } from './connection';
import { migrate } from './migrations';
import { Queue } from './queue';
import { createStore, type Store } from './store';
import { inTransaction } from './transaction';

/** The only way to the stored records. All work takes its turn in one queue. */
export interface Repository {
  read<T>(work: (store: Store) => Promise<T>): Promise<T>;
  /** Commits all that the work wrote, or none of it. */
  write<T>(work: (store: Store) => Promise<T>): Promise<T>;
  /** Returns a function that stops the listening. */
  onCommit(listener: () => void): () => void;
  close(): Promise<void>;
}

// FULL makes a commit wait for the disk, so that an acknowledged sale survives a brownout.
// The browser has no WAL, and keeps its own journal mode.
const SETTINGS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;';

export async function openRepository(connection: Connection): Promise<Repository> {
  await connection.execute(SETTINGS);
  await migrate(connection);
  const store = createStore(connection);
  const queue = new Queue();
  const listeners = new Set<() => void>();
  return {
    read: (work) => queue.run(() => work(store)),
    async write(work) {
      const result = await queue.run(() => inTransaction(connection, () => work(store)));
      for (const listener of listeners) listener();
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => queue.run(() => connection.close()),
  };
}
