// Follows expo-sqlite's own code in its worker. Here the start need not take turns with the app's script.
import { rescueDatabases } from '../native/databaseRescue';

declare const SQLITE_WASM: string;

/** To expo-sqlite, deleting the in-memory database means loading SQLite and then doing nothing. */
const LOAD_SQLITE = { id: -1, type: 'deleteDatabase', data: { databasePath: ':memory:' } };

const library = onmessage as (event: Pick<MessageEvent, 'data'>) => Promise<void>;

/* eslint-disable no-restricted-properties -- it reads a file of the build */
// The library may not start before the ledger is claimed, but its first request, for its wasm, can be made now.
const realFetch = self.fetch;
const wasm = realFetch(SQLITE_WASM);
self.fetch = () => {
  self.fetch = realFetch;
  return wasm;
};
/* eslint-enable no-restricted-properties */

/** After a reload, the last page's worker can hold the files for two seconds more if it is in a long statement. */
const PATIENCE_MS = 10_000;
const FILE_BUSY = ['NoModificationAllowedError', 'NotReadableError'];

async function whenFree<Output>(work: () => Promise<Output>): Promise<Output> {
  for (const end = Date.now() + PATIENCE_MS; ; await new Promise((resolve) => setTimeout(resolve, 50))) {
    try {
      return await work();
    } catch (error) {
      if (!FILE_BUSY.includes((error as Error).name) || Date.now() > end) throw error;
    }
  }
}

// The library tries each file once, and cannot be started again after a failure.
const files = FileSystemFileHandle.prototype as unknown as { createSyncAccessHandle: () => Promise<unknown> };
const lockFile = files.createSyncAccessHandle;
files.createSyncAccessHandle = function (this: FileSystemFileHandle) {
  return whenFree(() => lockFile.call(this));
};

async function start(): Promise<void> {
  await whenFree(rescueDatabases);
  await library({ data: LOAD_SQLITE });
}

onmessage = (event) => {
  const [answer] = event.ports;
  if (!answer) return library(event);
  return start().then(
    () => answer.postMessage(undefined),
    (error: unknown) => answer.postMessage(error),
  );
};
