import { backupQueue } from '../backupQueue';
import { keepDailyCopy } from './dailyCopies';
import type { Storage } from './databases';
import type { OpenLedger } from './opening';

/** How long nothing must have been saved before the copy is made. */
export const QUIET_MS = 20_000;
/** A copy that failed, for want of space say, is not tried again at every lull. */
const RETRY_MS = 60 * 60_000;

/** Makes each day's copy in the first lull after launch or after a save, also when the app stays open for weeks. */
export function scheduleDailyCopies(storage: Storage, { repository, connection }: OpenLedger): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resting = false;
  const copy = async (): Promise<void> => {
    // A long restore looks like a lull. Its commit sets a new timer, and the screen after it must not wait.
    const fired = timer;
    await repository.read(async () => undefined);
    if (resting || timer !== fired) return;
    resting = true;
    try {
      await backupQueue.run(() => keepDailyCopy(storage, repository, connection));
      resting = false;
    } catch {
      setTimeout(() => (resting = false), RETRY_MS);
    }
  };
  const awaitLull = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void copy(), QUIET_MS);
  };
  repository.onCommit(awaitLull);
  awaitLull();
}
