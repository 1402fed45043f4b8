// The page's head script is bundled from this file too, so it imports nothing from a package.
import { rescueDatabases } from './databaseRescue';

/** After a reload, the page before can hold the lock for a moment longer. */
const PATIENCE_MS = 1500;

declare global {
  /** On the page, because its head script claims the ledger too, and is bundled apart from the app. */
  var ledgerClaim: Promise<boolean> | undefined;
}

async function claim(rescue: () => Promise<void>): Promise<boolean> {
  const held = await new Promise<boolean>((resolve) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request('water-station-ledger', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdForever)
      .catch(() => resolve(false));
  });
  if (held) await rescue();
  return held;
}

/** SQLite in a browser serves one tab, and must not start before this. The lock is held until this tab closes. */
export async function claimLedger(rescue = rescueDatabases): Promise<boolean> {
  const held = await (globalThis.ledgerClaim ??= claim(rescue));
  // Without this a browser may clear the ledger when the disk runs low. Firefox asks the user, so it is not awaited.
  if (held) void navigator.storage.persist();
  else globalThis.ledgerClaim = undefined;
  return held;
}
