import { claimLedger } from '../native/claim.web';

/** Asks sqliteStart.ts to check the ledger's files and load SQLite. */
function prepare(worker: Worker, broken: Promise<never>): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  worker.postMessage('start', [port2]);
  const answered = new Promise<void>((resolve, reject) => {
    port1.onmessage = ({ data: error }) => (error ? reject(error) : resolve());
  });
  return Promise.race([answered, broken]);
}

/**
 * Starts expo-sqlite's worker while the app's script is still loading, and hands it over when the library asks for
 * one. The library has no way to be given a worker, so the constructor is stood in for until then.
 */
export function startSqliteEarly(workerPath: string, libraryPath: string): void {
  const RealWorker = Worker;
  const worker = new RealWorker(workerPath);
  const broken = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('SQLite’s worker did not load'));
  });
  // SQLite locks its files as it starts, so only the tab that has the ledger may start it. The app waits for this
  // same claim before it opens the ledger, and reports its failure.
  claimLedger(() => prepare(worker, broken)).catch(() => undefined);

  globalThis.Worker = new Proxy(RealWorker, {
    construct(_, [address, options]: ConstructorParameters<typeof Worker>) {
      if (!String(address).endsWith(libraryPath)) return new RealWorker(address, options);
      globalThis.Worker = RealWorker;
      return worker;
    },
  });
}
