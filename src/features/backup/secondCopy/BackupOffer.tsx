import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useMay } from '../../../context/session';
import { t } from '../../../i18n';
import { hasLastingFolders } from '../../../native/outsideFolder';
import { exportBackup } from '../../../services/backup/exporting';
import { JobProgress } from '../longWork/JobProgress';
import { useJob } from '../longWork/useJob';
import { bundleFile } from '../useExport';

/** For the screen that shows a saved close. Where no folder lasts, it offers the owner the share sheet. */
export function BackupOffer(): ReactElement | null {
  const job = useJob('backup', exportBackup, { faultText: t('backup.exporting.failed'), fileOf: bundleFile });
  if (!useMay('manage') || hasLastingFolders()) return null;
  return (
    <>
      <Button
        label={t('backup.second.send')}
        icon="share-2"
        busy={job.busy}
        onPress={() => job.start({})}
        testID="close-backup"
      />
      <JobProgress {...job} />
      <Notice text={job.error} />
    </>
  );
}
