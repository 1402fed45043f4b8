/** After a reload, the page before can hold the lock for a moment longer. */
const PATIENCE_MS = 1500;

let held = false;

/** SQLite in a browser serves one tab. The lock is held until this tab closes. */
export async function claimLedger(): Promise<boolean> {
  held ||= await new Promise<boolean>((resolve) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('water-station-ledger', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdForever)
      .catch(() => resolve(false));
  });
  // Without this a browser may clear the ledger when the disk runs low. Firefox asks the user, so it is not awaited.
  if (held) void navigator.storage.persist();
  else {
    // It would take the files as soon as the other tab let go of them.
    globalThis.earlySqliteWorker?.worker.terminate();
    globalThis.earlySqliteWorker = undefined;
  }
  return held;
}
