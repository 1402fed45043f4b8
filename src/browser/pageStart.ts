// Runs in the page's head, before the app's script. scripts/lib/offlineApp.ts writes it there.
import { POOL } from '../native/databaseRescue';
import { startWorker } from '../native/sqliteWorker';

declare const APP_SCRIPT: string;
declare const SQLITE_PATHS: typeof sqlitePaths;

/** Storing the build reads some 14 MB, so it waits until the first screen is likely to be up. */
const STORE_AFTER_MS = 500;

async function storeBuild(): Promise<void> {
  const { serviceWorker } = navigator;
  const tellBuild = (): void => serviceWorker.controller?.postMessage(APP_SCRIPT);
  serviceWorker.addEventListener('controllerchange', tellBuild);
  tellBuild();
  await serviceWorker.register('/service-worker.js');
}

globalThis.sqlitePaths = SQLITE_PATHS;
globalThis.earlySqliteWorker = startWorker(POOL);
document.fonts.forEach((face) => void face.load());
addEventListener('load', () => {
  // It fails when the server has stopped or the disk is full. The app runs on, and the next launch tries again.
  setTimeout(() => void storeBuild().catch(() => undefined), STORE_AFTER_MS);
});
