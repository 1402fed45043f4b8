import { Refusal } from '../../../domain/refusal';
import type { Watch } from '../pace';
import { keepSecondCopy } from '../secondCopy';
import { keepDailyCopy } from './dailyCopies';
import type { Storage } from './databases';
import type { OpenLedger } from './opening';

/** How long nothing must have been saved before a copy is made. */
export const QUIET_MS = 20_000;
/** A copy that failed, for want of space say, or that was cancelled, is not tried again at every lull. */
const RETRY_MS = 60 * 60_000;

type Chore = 'dailyCopy' | 'secondCopy';

/** Runs a chore where the user can see it and cancel it. */
export type ShowChore = (chore: Chore, work: (watch: Watch) => Promise<void>) => Promise<void>;

/** Makes each day's copies in the first lull after launch or after a save. While nothing is saved, it looks hourly. */
export function scheduleDailyCopies(
  storage: Storage,
  { repository, connection }: OpenLedger,
  show: ShowChore = (_chore, work) => work({}),
): void {
  const { devices } = storage;
  const chores: [Chore, (watch: Watch) => Promise<void>][] = [
    ['dailyCopy', (watch) => keepDailyCopy(storage, repository, connection, watch)],
    ['secondCopy', (watch) => keepSecondCopy({ repository, devices }, watch, { ifDue: true })],
  ];
  const resting = new Set<Chore>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let working = false;

  const rest = (chore: Chore, error: unknown): void => {
    // Looking for a card costs nothing, and it may be put back at any time.
    if (error instanceof Refusal && error.reason === 'folderMissing') return;
    resting.add(chore);
    setTimeout(() => resting.delete(chore), RETRY_MS);
  };
  const doChores = async (): Promise<void> => {
    // A long restore looks like a lull. Its commit sets a new timer, and the screen after it must not wait.
    const fired = timer;
    await repository.idle();
    if (working || timer !== fired) return;
    working = true;
    for (const [chore, work] of chores)
      if (!resting.has(chore)) await show(chore, work).catch((error: unknown) => rest(chore, error));
    working = false;
    lookIn(timer === fired ? RETRY_MS : QUIET_MS);
  };
  const lookIn = (milliseconds: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void doChores(), milliseconds);
  };
  repository.onCommit(() => lookIn(QUIET_MS));
  lookIn(QUIET_MS);
}
