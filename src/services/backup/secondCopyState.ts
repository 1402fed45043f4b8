import { dayOf, type Day } from '../../domain/days';
import type { ChosenFolder, FileStore, OutsideFile } from '../devices';
import { readJson, writeJson } from '../files';

const STATE = 'second-copy/state.json';
const DAYS_KEPT = 3;

/** "missing": the card is out, or the app may no longer write there. "full": a copy did not arrive whole. */
export type CopyTrouble = 'missing' | 'full' | 'failed';

export interface Written extends OutsideFile {
  /** The folder that it is in. Release 2.0.0 wrote neither this nor the two counts. */
  place?: string;
  stationId: string;
  madeAt: string;
  records?: number;
  /** It holds every close up to this one. */
  lastCloseId?: number;
  /** Until then it is listed only so that a part-file can be removed. */
  readBack?: boolean;
}

/** It belongs to this device, so it is in no backup. */
export interface SecondCopyState {
  folder?: ChosenFolder;
  /** The files that the app has put in this folder or an earlier one, newest first. It removes no others. */
  written: Written[];
  trouble?: CopyTrouble;
}

export async function secondCopyState(files: FileStore): Promise<SecondCopyState> {
  const state = (await readJson<SecondCopyState>(files, STATE)) ?? { written: [] };
  return { ...state, written: state.written.map((file) => ({ place: state.folder?.place, ...file })) };
}

export async function changeState(files: FileStore, changes: Partial<SecondCopyState>): Promise<void> {
  await writeJson(files, `${STATE}.new`, { ...(await secondCopyState(files)), ...changes });
  await files.move(`${STATE}.new`, STATE);
}

/** This station's files in the chosen folder. */
function ownFiles({ folder, written }: SecondCopyState, stationId: string | undefined): Written[] {
  return written.filter((file) => file.place === folder?.place && file.stationId === stationId);
}

const dayMade = ({ madeAt }: Written): Day => dayOf(new Date(madeAt));

/** The newest that was read back. One dated after today counts as none. */
export function latestWritten(
  state: SecondCopyState,
  stationId: string | undefined,
  today: Day,
): Written | undefined {
  return ownFiles(state, stationId).find((file) => file.readBack && dayMade(file) <= today);
}

/** A day needs one copy, and another after a close, a failure or a copy that was cut short. */
export function isDue(state: SecondCopyState, stationId: string, today: Day, lastCloseId: number): boolean {
  const last = latestWritten(state, stationId, today);
  if (!last || dayMade(last) < today || state.trouble) return true;
  return lastCloseId > (last.lastCloseId ?? lastCloseId) || !ownFiles(state, stationId)[0]?.readBack;
}

/**
 * The newest file of each of the last few days stays. So does an earlier one of that day with more records, as from
 * before a restore. Other stations' files are never touched.
 */
export function outdated(state: SecondCopyState, stationId: string): Written[] {
  const mostRecords = new Map<Day, number>();
  return ownFiles(state, stationId).filter((file) => {
    const { readBack, records = 0 } = file;
    const most = mostRecords.get(dayMade(file));
    if (!readBack || (most === undefined ? mostRecords.size >= DAYS_KEPT : records <= most)) return true;
    mostRecords.set(dayMade(file), records);
    return false;
  });
}
