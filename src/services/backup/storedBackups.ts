import { beforeRestoreToKeep, type KeptBackup } from '../../domain/backup/keeping';
import { sumOf } from '../../domain/quantity';
import type { Station } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { FileStore } from '../devices';
import { sizeOf, withFile } from '../files';
import { openBundle, type Bundle } from './bundle';
import { readRecords, RecordReader } from './readRecords';

/** The last backup file that the owner made. */
export const EXPORTS_FOLDER = 'backups';
/** Files that are being written. Whatever is here at launch was left by a kill. */
export const UNFINISHED_FOLDER = 'unfinished';
/** Ledgers that could not be opened or backed up. The app never removes them. */
export const SET_ASIDE_FOLDER = 'set-aside';
const BEFORE_RESTORE_FOLDER = 'before-restore';

/** A backup on this device. */
export interface StoredBackup extends KeptBackup {
  path: string;
  bytes: number;
  exportedAt: string;
  orders: number;
  stationName: string;
  sample?: boolean;
}

const pathOf = (number: number): string => `${BEFORE_RESTORE_FOLDER}/before-restore-${number}.akback`;

/** Newest first. They are numbered, because a tablet's clock can go backwards. */
async function numbers(files: FileStore): Promise<number[]> {
  const names = await files.list(BEFORE_RESTORE_FOLDER);
  return names.map((name) => Number(name.replace(/\D/g, ''))).sort((a, b) => b - a);
}

/** The app writes the station first, so reading stops at the first piece of the records. */
async function stationOf(bundle: Bundle): Promise<Station> {
  let station: Station | undefined;
  await readRecords(
    bundle,
    new RecordReader(bundle.manifest),
    async () => undefined,
    (batch) => {
      if (batch.collection === 'stations') station = batch.records[0];
      demand(false, 'cancelled');
    },
  ).catch(() => undefined);
  demand(station, 'backupDamaged');
  return station;
}

function describeOne(files: FileStore, path: string): Promise<StoredBackup> {
  return withFile(files, path, async (source) => {
    const bundle = await openBundle(source);
    const { id, name, sample } = await stationOf(bundle);
    const { exportedAt, counts, automatic } = bundle.manifest;
    return {
      path,
      bytes: source.size,
      exportedAt,
      orders: counts.orders ?? 0,
      records: sumOf(Object.values(counts), Number),
      stationId: id,
      stationName: name,
      sample,
      noNewWork: sample || automatic?.noNewWork,
    };
  });
}

/** A file that cannot be read is left out, as it could not be restored. */
async function describe(files: FileStore, paths: readonly string[]): Promise<StoredBackup[]> {
  const found = await Promise.allSettled(paths.map((path) => describeOne(files, path)));
  return found.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : []));
}

const pathsIn = async (files: FileStore, folder: string): Promise<string[]> =>
  (await files.list(folder)).map((name) => `${folder}/${name}`);

const listBeforeRestore = async (files: FileStore): Promise<StoredBackup[]> =>
  describe(files, (await numbers(files)).map(pathOf));

/** Adds the backup of what a restore has replaced to the list, and drops those that are no longer needed. */
export async function keepBeforeRestore(files: FileStore, from: string): Promise<void> {
  await files.move(from, pathOf(((await numbers(files))[0] ?? 0) + 1));
  const backups = await listBeforeRestore(files);
  const kept = beforeRestoreToKeep(backups);
  for (const backup of backups) if (!kept.includes(backup)) await files.remove(backup.path);
}

/** A backup of the sample never takes the place of a real station's. */
export async function dropOlderExports(files: FileStore, newest: string, of: Station): Promise<void> {
  const older = (await pathsIn(files, EXPORTS_FOLDER)).filter((path) => path !== newest);
  const real = of.sample ? (await describe(files, older)).filter(({ sample }) => !sample) : [];
  for (const path of older) if (!real.some((each) => each.path === path)) await files.remove(path);
}

export async function nextSetAsidePath(files: FileStore, ending: 'db' | 'akback'): Promise<string> {
  return `${SET_ASIDE_FOLDER}/ledger-${(await files.list(SET_ASIDE_FOLDER)).length + 1}.${ending}`;
}

export interface StoredBackups {
  exported: StoredBackup[];
  beforeRestore: StoredBackup[];
  setAside: { path: string; name: string; bytes: number }[];
}

export async function listStoredBackups(files: FileStore): Promise<StoredBackups> {
  const setAside: StoredBackups['setAside'] = [];
  for (const name of (await files.list(SET_ASIDE_FOLDER)).sort()) {
    const path = `${SET_ASIDE_FOLDER}/${name}`;
    const bytes = await sizeOf(files, path);
    if (bytes && !name.endsWith('-shm')) setAside.push({ path, name, bytes });
  }
  return {
    exported: await describe(files, await pathsIn(files, EXPORTS_FOLDER)),
    beforeRestore: await listBeforeRestore(files),
    setAside,
  };
}
