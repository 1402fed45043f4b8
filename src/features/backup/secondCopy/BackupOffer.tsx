import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Section } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { useMay } from '../../../context/session';
import { t } from '../../../i18n';
import { hasLastingFolders } from '../../../native/outsideFolder';
import { exportBackup } from '../../../services/backup/exporting';
import { JobProgress } from '../longWork/JobProgress';
import { useJob } from '../longWork/useJob';
import { bundleFile } from '../useExport';
import { useSecondCopy } from './useSecondCopy';

/** The copy that closing has started, if the owner has chosen a folder. */
function FolderCopy(): ReactElement | null {
  const flow = useSecondCopy();
  if (!flow.progress && !flow.error) return null;
  return (
    <Section title={t('backup.work.name.secondCopy')}>
      <JobProgress {...flow} />
      <Notice text={flow.error} testID="second-copy-error">
        <Button label={t('common.retry')} kind="plain" tone="danger" onPress={flow.copyNow} />
      </Notice>
    </Section>
  );
}

function ShareOffer(): ReactElement | null {
  const job = useJob('backup', exportBackup, { faultText: t('backup.exporting.failed'), fileOf: bundleFile });
  if (!useMay('manage')) return null;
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

/** For the screen that shows a saved close. Where no folder lasts, it offers the owner the share sheet. */
export function BackupOffer(): ReactElement {
  return hasLastingFolders() ? <FolderCopy /> : <ShareOffer />;
}
