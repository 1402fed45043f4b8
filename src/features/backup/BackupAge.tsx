import type { ReactElement } from 'react';

import { Rows } from '../../components/Card';
import { Row } from '../../components/Row';
import { useGo } from '../../context/navigation';
import { useLive } from '../../context/useLive';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { backupStatus, type BackupStatus } from '../../services/backup/status';

function ageText({ lastBackupAt, days }: BackupStatus): string {
  if (!lastBackupAt) return t('backup.age.never');
  if (days > 1) return t('backup.age.days', { days });
  return t(days === 0 ? 'backup.age.today' : 'backup.age.yesterday');
}

export function BackupAgeRow({
  status,
  onPress,
}: {
  status: BackupStatus;
  onPress?: () => void;
}): ReactElement {
  const shared = { onPress, testID: 'backup-age' };
  if (status.damaged) {
    const words = { title: t('backup.age.damaged'), detail: t('backup.age.damagedHint') };
    return <Row {...shared} {...words} icon="alert-octagon" tone="danger" />;
  }
  const { folderName: name = '', trouble } = status.secondCopy ?? {};
  if (trouble) {
    const words = {
      title: t(`backup.second.${trouble}`, { name }),
      detail: joined(ageText(status), t(`backup.second.${trouble}Hint`)),
    };
    return <Row {...shared} {...words} icon="alert-triangle" tone="accent" />;
  }
  if (status.overdue) {
    return (
      <Row
        {...shared}
        title={ageText(status)}
        detail={t('backup.age.overdue')}
        icon="alert-triangle"
        tone="accent"
      />
    );
  }
  const tone = status.lastBackupAt ? 'success' : 'primary';
  const detail = status.secondCopy ? t('backup.second.every', { name }) : t('backup.age.fine');
  return <Row {...shared} title={ageText(status)} detail={detail} icon="shield" tone={tone} />;
}

/** The age of the last backup file, as a row that leads to Backup. It has one place when `urgent`, and one when not. */
export function BackupAge({ urgent = false }: { urgent?: boolean }): ReactElement | null {
  const go = useGo();
  const { data: status } = useLive(backupStatus);
  if (!status || urgent !== (status.damaged || status.secondCopy?.trouble !== undefined)) return null;
  return (
    <Rows>
      <BackupAgeRow status={status} onPress={() => go.to('Backup')} />
    </Rows>
  );
}
