import { dayOf, daysBetween } from '../../domain/days';
import { read } from '../useCase';
import { listCopies, type DailyCopy } from './ledgerFile/dailyCopies';
import { damageMark } from './ledgerFile/damage';
import { listStoredBackups, type StoredBackups } from './storedBackups';

export const BACKUP_WARNING_DAYS = 7;

export interface BackupStatus {
  /** When the last backup file was made, if one ever was. */
  lastBackupAt?: string;
  /** Since that file or, without one, since the station opened. */
  days: number;
  overdue: boolean;
  /** The database failed a check, and the next launch will offer the ways to recover. */
  damaged: boolean;
}

export const backupStatus = read('manage', async ({ store, devices, today }): Promise<BackupStatus> => {
  const station = await store.records.station();
  const since = station?.lastBackupAt ?? station?.createdAt;
  const days = since ? Math.max(0, daysBetween(dayOf(new Date(since)), today)) : 0;
  return {
    lastBackupAt: station?.lastBackupAt,
    days,
    overdue: days > BACKUP_WARNING_DAYS,
    damaged: (await damageMark(devices.files)) !== undefined,
  };
});

export interface BackupsOnDevice extends StoredBackups {
  dailyCopies: DailyCopy[];
}

export const backupsOnDevice = read('manage', async ({ devices }): Promise<BackupsOnDevice> => ({
  ...(await listStoredBackups(devices.files)),
  dailyCopies: await listCopies(devices.files),
}));
