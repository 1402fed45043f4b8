import type { Store } from '../store';
import type { OnProgress } from './step';

const ROWS = 2000;

export async function toVersion2(store: Store, onProgress: OnProgress): Promise<void> {
  const { relink } = store.backup;
  // Saving a customer writes the text that a search looks in.
  for (const range of await relink.ranges('customers', ROWS)) {
    await store.records.save('customers', await relink.customers(range));
  }
  await store.backup.execute('UPDATE stations SET schemaVersion = 2');
  await onProgress(1);
}
