import type { FileStore } from '../devices';
import { withFile } from '../files';
import { openBundle } from './bundle';

/** The last backup file that the owner made. */
export const EXPORTS_FOLDER = 'backups';
const BEFORE_RESTORE_FOLDER = 'before-restore';
const KEPT_BEFORE_RESTORE = 3;

/** A backup on this device. */
export interface StoredBackup {
  path: string;
  bytes: number;
  exportedAt: string;
  orders: number;
  /** For one that was made before a restore. */
  stationName?: string;
}

const pathOf = (number: number): string => `${BEFORE_RESTORE_FOLDER}/before-restore-${number}.akback`;

/** Newest first. They are numbered, because a tablet's clock can go backwards. */
async function numbers(files: FileStore): Promise<number[]> {
  const names = await files.list(BEFORE_RESTORE_FOLDER);
  return names.map((name) => Number(name.replace(/\D/g, ''))).sort((a, b) => b - a);
}

export async function nextBeforeRestorePath(files: FileStore): Promise<string> {
  return pathOf(((await numbers(files))[0] ?? 0) + 1);
}

export async function pruneBeforeRestore(files: FileStore): Promise<void> {
  for (const number of (await numbers(files)).slice(KEPT_BEFORE_RESTORE)) await files.remove(pathOf(number));
}

/** A file that cannot be read is left out, as it could not be restored. */
async function describe(files: FileStore, paths: readonly string[]): Promise<StoredBackup[]> {
  const found: StoredBackup[] = [];
  for (const path of paths) {
    const bundle = await withFile(files, path, openBundle).catch(() => undefined);
    if (!bundle) continue;
    const { exportedAt, counts, automatic } = bundle.manifest;
    found.push({ path, bytes: bundle.source.size, exportedAt, orders: counts.orders ?? 0, ...automatic });
  }
  return found;
}

export interface StoredBackups {
  exported: StoredBackup[];
  beforeRestore: StoredBackup[];
}

export async function listStoredBackups(files: FileStore): Promise<StoredBackups> {
  const exported = (await files.list(EXPORTS_FOLDER)).map((name) => `${EXPORTS_FOLDER}/${name}`);
  return {
    exported: await describe(files, exported),
    beforeRestore: await describe(files, (await numbers(files)).slice(0, KEPT_BEFORE_RESTORE).map(pathOf)),
  };
}
