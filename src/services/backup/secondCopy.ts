import { dayOf } from '../../domain/days';
import { demand, Refusal } from '../../domain/refusal';
import type { ChosenFolder, Devices, FileStore, OutsideFolder } from '../devices';
import { closing, withFile } from '../files';
import { task } from '../useCase';
import { backupQueue } from './backupQueue';
import { digestOf } from './digest';
import { makeBackup, noteBackup } from './exporting';
import { givingWay, inItsTurn, type Ledger } from './longWork';
import { between, type Pace, type Watch } from './pace';
import {
  changeState,
  isDue,
  outdated,
  secondCopyState,
  type CopyTrouble,
  type Written,
} from './secondCopyState';
import { UNFINISHED_FOLDER } from './storedBackups';

/** A commit makes the screens read again. */
const refreshScreens = ({ repository }: Ledger): Promise<void> => repository.note(async () => undefined);

/** Starts the daily backups to a folder or, without one, stops them. The files that are there stay. */
export const setSecondCopyFolder = task('manage', async (ledger, folder: ChosenFolder | undefined) => {
  await backupQueue.run(() => changeState(ledger.devices.files, { folder, trouble: undefined }));
  await refreshScreens(ledger);
});

/** Removes files from the chosen folder. */
async function removeWritten(
  files: FileStore,
  folder: OutsideFolder,
  gone: (file: Written) => boolean,
): Promise<void> {
  const state = await secondCopyState(files);
  const left: Written[] = [];
  for (const file of state.written) {
    // One that cannot be removed now stays listed, for the next time.
    if (file.place === state.folder?.place && gone(file))
      await folder.remove(file).catch(() => left.push(file));
    else left.push(file);
  }
  await changeState(files, { written: left });
}

async function copyOut(
  devices: Devices,
  folder: OutsideFolder,
  path: string,
  file: Written,
  pace: Pace,
): Promise<void> {
  const { files } = devices;
  const { written } = await secondCopyState(files);
  // A file of the same name is written over.
  const older = written.filter(({ name, place }) => name !== file.name || place !== file.place);
  await changeState(files, { written: [file, ...older] });
  try {
    await pace(0);
    file.uri = await folder.copyIn(path);
    await changeState(files, { written: [file, ...older] });
    const sent = await withFile(files, path, (source) => digestOf(devices, source, between(pace, 0.4, 0.6)));
    await files.remove(path);
    const arrived = await closing(await folder.open(file), (source) =>
      digestOf(devices, source, between(pace, 0.7, 1)),
    );
    demand(sent === arrived, 'folderCopyFailed');
  } catch (error) {
    await removeWritten(files, folder, ({ readBack }) => !readBack);
    throw error instanceof Refusal ? error : new Refusal('folderCopyFailed');
  }
  await changeState(files, { written: [{ ...file, readBack: true }, ...older], trouble: undefined });
  const gone = new Set(outdated(await secondCopyState(files), file.stationId).map(({ name }) => name));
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
 * it once.
 */
export async function keepSecondCopy(ledger: Ledger, watch: Watch, { ifDue = false } = {}): Promise<void> {
  const { repository, devices } = ledger;
  const state = await secondCopyState(devices.files);
  const station = state.folder && (await repository.read((store) => store.records.station()));
  if (!state.folder || !station) return;
  const lastCloseId = (await repository.read((store) => store.records.counters())).closes;
  if (ifDue && !isDue(state, station.id, dayOf(devices.now()), lastCloseId)) return;

  const { place } = state.folder;
  const folder = devices.outsideFolder(state.folder);
  try {
    demand(await folder.isReachable(), 'folderMissing');
    await inItsTurn(watch, async () => {
      // The owner may have stopped the copies while this waited.
      demand((await secondCopyState(devices.files)).folder?.place === place, 'cancelled');
      await removeWritten(devices.files, folder, ({ readBack }) => !readBack);
      const made = await makeBackup(ledger, watch, UNFINISHED_FOLDER);
      const { name, path, records } = made;
      const file = { name, place, stationId: made.station.id, madeAt: made.exportedAt, records, lastCloseId };
      const pace = givingWay(watch, () => repository.idle(), 'sending');
      await copyOut(devices, folder, path, file, pace).finally(() => devices.files.remove(path));
      await noteBackup(ledger, made);
    });
  } catch (error) {
    const trouble = await troubleOf(error, folder);
    if (trouble && trouble !== state.trouble) {
      await changeState(devices.files, { trouble });
      await refreshScreens(ledger);
    }
    demand(trouble !== 'missing', 'folderMissing');
    throw error;
  }
}

/** Anyone who closes the day may start it: the file goes only where the owner has said. */
export const makeSecondCopy = task('signedIn', (ledger, watch: Watch) => keepSecondCopy(ledger, watch));
