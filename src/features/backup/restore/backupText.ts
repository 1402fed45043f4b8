import { t } from '../../../i18n';
import { dateText, joined, numberText } from '../../../i18n/format';
import { MEGABYTE } from '../../../services/backup/format';
import type { StoredBackup } from '../../../services/backup/storedBackups';

/** Always with its day and year, since choosing the wrong backup loses records. */
export function momentText(instant: string): string {
  return dateText(instant, 'MMM D, YYYY, h:mm A');
}

export function sizeText(bytes: number): string {
  return t('backup.megabytes', { number: numberText(Math.ceil((bytes / MEGABYTE) * 10) / 10) });
}

export function storedBackupText({ stationName, orders, bytes }: StoredBackup): string {
  return joined(
    stationName,
    t('backup.counted', { name: t('backup.records.orders'), number: numberText(orders) }),
    sizeText(bytes),
  );
}
