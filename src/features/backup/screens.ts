import type { ScreenTable } from '../../context/navigation';
import { BackupContainer } from './BackupContainer';

// prettier-ignore
export const BACKUP_SCREENS = {
  Backup: { path: 'backup', permission: 'manage', container: () => BackupContainer, under: 'More' },
} as const satisfies ScreenTable;
