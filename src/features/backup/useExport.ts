import { useState } from 'react';

import { t } from '../../i18n';
import { numberText } from '../../i18n/format';
import { CAN_SAVE_TO_FOLDER, saveToFolder } from '../../native/saveToFolder';
import { shareFile } from '../../native/share';
import { exportBackup, type BackupFile } from '../../services/backup/exporting';
import { BUNDLE_TYPE } from '../../services/backup/format';
import type { Progress } from '../../services/backup/pace';
import { updateJob, type MadeFile } from './longWork/jobs';
import { useJob } from './longWork/useJob';
import { useLongWork } from './restore/useLongWork';

export interface ExportFlow {
  busy: boolean;
  progress?: Progress;
  error?: string;
  /** What the last action achieved. */
  outcome?: string;
  start(): void;
  cancel(): void;
  share(path: string): void;
  saveToFolder?(path: string): void;
}

export const bundleFile = ({ path }: Pick<BackupFile, 'path'>): MadeFile => ({ path, mimeType: BUNDLE_TYPE });

function madeText({ missingImages }: BackupFile): string {
  if (missingImages === 0) return t('backup.exporting.made');
  return t('backup.exporting.madeWithout', { number: numberText(missingImages) });
}

export function useExport(): ExportFlow {
  const job = useJob('backup', exportBackup, { faultText: t('backup.exporting.failed'), fileOf: bundleFile });
  const sending = useLongWork();
  const [inFolder, setInFolder] = useState(false);
  const send = (work: () => Promise<boolean>, faultText: string): void =>
    sending.run(async () => {
      updateJob('backup', { file: undefined, handOverFailed: false });
      setInFolder(false);
      setInFolder(await work());
    }, faultText);

  return {
    busy: job.busy || sending.busy,
    progress: job.progress,
    error: job.error ?? sending.error,
    outcome: inFolder ? t('backup.exporting.savedToFolder') : job.output && madeText(job.output),
    start() {
      setInFolder(false);
      job.start({});
    },
    cancel: job.cancel,
    share: (path) =>
      send(() => shareFile(path, BUNDLE_TYPE).then(() => false), t('backup.work.notHandedOver')),
    saveToFolder: CAN_SAVE_TO_FOLDER
      ? (path) => send(() => saveToFolder(path), t('refusals.folderCopyFailed'))
      : undefined,
  };
}
