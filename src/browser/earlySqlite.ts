import { claimLedger } from '../native/claim.web';

/** To expo-sqlite's worker, deleting the in-memory database means loading SQLite and then doing nothing. */
const WARM_UP = { id: -1, type: 'deleteDatabase', data: { databasePath: ':memory:' } };

/**
 * Starts expo-sqlite's worker while the app's script is still loading, and hands it over when the library asks for
 * one. The library has no way to be given a worker, so the constructor is stood in for until then.
 */
export function startSqliteEarly(workerPath: string): void {
  const RealWorker = Worker;
  const worker = new RealWorker(workerPath);
  const send = worker.postMessage.bind(worker);

  // SQLite locks its files as it starts, so only the tab that has the ledger may start it.
  const warm = claimLedger().then(async (claimed) => {
    if (!claimed) return;
    await new Promise((answered) => {
      worker.addEventListener('message', answered, { once: true });
      send(WARM_UP);
    });
  });
  // A message that arrived during the start would make the worker start SQLite a second time.
  worker.postMessage = (message: unknown) => void warm.then(() => send(message));

  globalThis.Worker = new Proxy(RealWorker, {
    construct(_, [address, options]: ConstructorParameters<typeof Worker>) {
      if (!String(address).endsWith(workerPath)) return new RealWorker(address, options);
      globalThis.Worker = RealWorker;
      return worker;
    },
  });
}
