import { dayOf, daysBetween, type Day } from '../../domain/days';
import { read } from '../useCase';
import { listCopies, type DailyCopy } from './ledgerFile/dailyCopies';
import { damageMark } from './ledgerFile/damage';
import { latestWritten, secondCopyState, type CopyTrouble } from './secondCopyState';
import { listStoredBackups, type StoredBackups } from './storedBackups';

export const BACKUP_WARNING_DAYS = 7;

export interface SecondCopyStatus {
  folderName: string;
  lastAt?: string;
  trouble?: CopyTrouble;
}

export interface BackupStatus {
  /** When the last backup file was made, if one ever was. */
  lastBackupAt?: string;
  /** Since that file or, without one, since the station opened. */
  days: number;
  overdue: boolean;
  /** The database failed a check, and the next launch will offer the ways to recover. */
  damaged: boolean;
  /** Once the owner has chosen a folder for it. */
  secondCopy?: SecondCopyStatus;
}

/** A backup or a copy that is dated after today was made under a wrong clock, and counts as none. */
export function isPast(instant: string | undefined, today: Day): boolean {
  return instant !== undefined && dayOf(new Date(instant)) <= today;
}

export const backupStatus = read('manage', async ({ store, devices, today }): Promise<BackupStatus> => {
  const station = await store.records.station();
  const lastBackupAt = isPast(station?.lastBackupAt, today) ? station?.lastBackupAt : undefined;
  const since = lastBackupAt ?? station?.createdAt;
  const days = since ? Math.max(0, daysBetween(dayOf(new Date(since)), today)) : 0;
  const [mark, second] = await Promise.all([damageMark(devices.files), secondCopyState(devices.files)]);
  const { folder, trouble } = second;
  return {
    lastBackupAt,
    days,
    overdue: days > BACKUP_WARNING_DAYS,
    damaged: mark !== undefined,
    secondCopy: folder && {
      folderName: folder.name,
      lastAt: latestWritten(second, station?.id, today)?.madeAt,
      trouble,
    },
  };
});

export interface BackupsOnDevice extends StoredBackups {
  dailyCopies: DailyCopy[];
}

/** The last backup file and the daily copies are this station's. What a restore replaced may be of any. */
export const backupsOnDevice = read('manage', async ({ store, devices, today }): Promise<BackupsOnDevice> => {
  const ownId = (await store.records.station())?.id;
  const stored = await listStoredBackups(devices.files);
  const copies = await listCopies(devices.files);
  return {
    ...stored,
    exported: stored.exported.filter(({ stationId }) => stationId === ownId),
    dailyCopies: copies.filter(({ station, madeAt }) => station?.id === ownId && isPast(madeAt, today)),
  };
});
