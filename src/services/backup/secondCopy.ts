import { dayOf } from '../../domain/days';
import { demand, Refusal } from '../../domain/refusal';
import type { ChosenFolder, Devices, FileStore, OutsideFile, OutsideFolder } from '../devices';
import { closing, readJson, withFile, writeJson } from '../files';
import { task } from '../useCase';
import { backupQueue } from './backupQueue';
import { makeBackup, noteBackup, type MadeBackup } from './exporting';
import { digestOf } from './digest';
import { givingWay, inItsTurn, type Ledger } from './longWork';
import { between, type Pace, type Watch } from './pace';
import { UNFINISHED_FOLDER } from './storedBackups';

const STATE = 'second-copy/state.json';
export const KEPT_OUTSIDE = 3;

/** "missing": the card is out, or the app may no longer write there. "full": a copy did not arrive whole. */
export type CopyTrouble = 'missing' | 'full' | 'failed';

interface Written extends OutsideFile {
  stationId: string;
  madeAt: string;
  /** Until then it is listed only so that a part-file can be removed. */
  readBack?: boolean;
}

/** It belongs to this device, so it is in no backup. */
export interface SecondCopyState {
  folder?: ChosenFolder;
  /** The files that the app has put there, newest first. It removes no others. */
  written: Written[];
  trouble?: CopyTrouble;
}

export async function secondCopyState(files: FileStore): Promise<SecondCopyState> {
  return (await readJson<SecondCopyState>(files, STATE)) ?? { written: [] };
}

async function change(files: FileStore, changes: Partial<SecondCopyState>): Promise<void> {
  await writeJson(files, `${STATE}.new`, { ...(await secondCopyState(files)), ...changes });
  await files.move(`${STATE}.new`, STATE);
}

/** A commit makes the screens read again. */
const refreshScreens = ({ repository }: Ledger): Promise<void> => repository.note(async () => undefined);

/** Starts the daily backups to a folder or, without one, stops them. The files that are there stay. */
export const setSecondCopyFolder = task('manage', async (ledger, folder: ChosenFolder | undefined) => {
  await backupQueue.run(() => change(ledger.devices.files, { folder, trouble: undefined }));
  await refreshScreens(ledger);
});

/** The newest that was read back, of this station. One dated after today counts as none. */
export function latestWritten(
  { written }: SecondCopyState,
  stationId: string | undefined,
  today: string,
): Written | undefined {
  return written.find(
    (file) => file.readBack && file.stationId === stationId && dayOf(new Date(file.madeAt)) <= today,
  );
}

/** Of each station, the newest file of its last few days stays. Other stations' files are never touched. */
function outdated(written: readonly Written[], stationId: string): Written[] {
  const days = new Set<string>();
  return written.filter((file) => {
    if (file.stationId !== stationId) return false;
    const day = dayOf(new Date(file.madeAt));
    if (!file.readBack || days.has(day) || days.size >= KEPT_OUTSIDE) return true;
    days.add(day);
    return false;
  });
}

async function removeWritten(
  files: FileStore,
  folder: OutsideFolder,
  gone: (file: Written) => boolean,
): Promise<void> {
  const left: Written[] = [];
  for (const file of (await secondCopyState(files)).written) {
    // One that cannot be removed now stays listed, for the next time.
    if (gone(file)) await folder.remove(file).catch(() => left.push(file));
    else left.push(file);
  }
  await change(files, { written: left });
}

async function copyOut(devices: Devices, folder: OutsideFolder, made: MadeBackup, pace: Pace): Promise<void> {
  const { files } = devices;
  const { written } = await secondCopyState(files);
  // A file of the same name is written over.
  const older = written.filter(({ name }) => name !== made.name);
  const file: Written = { name: made.name, stationId: made.station.id, madeAt: made.exportedAt };
  await change(files, { written: [file, ...older] });
  try {
    await pace(0);
    file.uri = await folder.copyIn(made.path);
    await change(files, { written: [file, ...older] });
    const sent = await withFile(files, made.path, (source) =>
      digestOf(devices, source, between(pace, 0.4, 0.6)),
    );
    await files.remove(made.path);
    const arrived = await closing(await folder.open(file), (source) =>
      digestOf(devices, source, between(pace, 0.7, 1)),
    );
    demand(sent === arrived, 'folderCopyFailed');
  } catch (error) {
    await removeWritten(files, folder, ({ readBack }) => !readBack);
    throw error instanceof Refusal ? error : new Refusal('folderCopyFailed');
  }
  const all = [{ ...file, readBack: true }, ...older];
  await change(files, { written: all, trouble: undefined });
  const gone = new Set(outdated(all, file.stationId).map(({ name }) => name));
  await removeWritten(files, folder, ({ name }) => gone.has(name));
}

async function troubleOf(error: unknown, folder: OutsideFolder): Promise<CopyTrouble | undefined> {
  const reason = error instanceof Refusal ? error.reason : undefined;
  if (reason === 'cancelled') return undefined;
  if (!(await folder.isReachable())) return 'missing';
  return reason === 'folderCopyFailed' ? 'full' : 'failed';
}

/**
 * Writes a verified backup to the owner's folder, if there is one. It needs nobody signed in, since the owner chose
 * it once. With `ifDue`, a day that has its copy gets no other.
 */
export async function keepSecondCopy(ledger: Ledger, watch: Watch, { ifDue = false } = {}): Promise<void> {
  const { repository, devices } = ledger;
  const state = await secondCopyState(devices.files);
  const station = state.folder && (await repository.read((store) => store.records.station()));
  if (!state.folder || !station) return;
  const today = dayOf(devices.now());
  const last = latestWritten(state, station.id, today);
  if (ifDue && last && dayOf(new Date(last.madeAt)) === today && !state.trouble) return;

  const folder = devices.outsideFolder(state.folder);
  try {
    demand(await folder.isReachable(), 'folderMissing');
    await inItsTurn(watch, async () => {
      // The owner may have stopped the copies while this waited.
      demand((await secondCopyState(devices.files)).folder?.place === state.folder?.place, 'cancelled');
      await removeWritten(devices.files, folder, ({ readBack }) => !readBack);
      const made = await makeBackup(ledger, watch, UNFINISHED_FOLDER);
      const pace = givingWay(watch, () => repository.idle(), 'sending');
      await copyOut(devices, folder, made, pace).finally(() => devices.files.remove(made.path));
      await noteBackup(ledger, made);
    });
  } catch (error) {
    const trouble = await troubleOf(error, folder);
    if (trouble && trouble !== state.trouble) {
      await change(devices.files, { trouble });
      await refreshScreens(ledger);
    }
    throw error;
  }
}

/** Anyone who closes the day may start it: the file goes only where the owner has said. */
export const makeSecondCopy = task('signedIn', (ledger, watch: Watch) => keepSecondCopy(ledger, watch));
