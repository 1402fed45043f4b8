import { useState } from 'react';

import { useGate } from '../../context/session';
import { t } from '../../i18n';
import { joined, numberText } from '../../i18n/format';
import { CAN_SAVE_TO_FOLDER, saveToFolder } from '../../native/saveToFolder';
import { shareFile } from '../../native/share';
import { exportBackup } from '../../services/backup/exporting';
import { BUNDLE_TYPE } from '../../services/backup/format';
import { useLongWork, type LongWork } from './restore/useLongWork';

export interface ExportFlow extends Omit<LongWork, 'run'> {
  /** What the last action achieved. */
  outcome?: string;
  start(): void;
  share(path: string): void;
  saveToFolder?(path: string): void;
}

export function useExport(): ExportFlow {
  const gate = useGate();
  const { run, ...work } = useLongWork();
  const [outcome, setOutcome] = useState<string>();

  const start = (): void =>
    run(async (watch) => {
      setOutcome(undefined);
      const { path, missingImages } = await gate.call(exportBackup, watch);
      watch.onProgress?.({ stage: 'verifying', fraction: 1 });
      // The dialog stays up until the sheet closes, because iOS cannot show a sheet over a dialog that is closing.
      const made = await shareFile(path, BUNDLE_TYPE).then(
        () => t('backup.exporting.made'),
        () => t('backup.exporting.shareFailed'),
      );
      const lost =
        missingImages > 0 && t('backup.exporting.missingImages', { number: numberText(missingImages) });
      setOutcome(joined(made, lost));
    }, t('backup.exporting.failed'));

  const toFolder = (path: string): void =>
    run(async () => {
      setOutcome(undefined);
      if (await saveToFolder(path)) setOutcome(t('backup.exporting.savedToFolder'));
    }, t('refusals.folderCopyFailed'));

  return {
    ...work,
    outcome,
    start,
    share: (path) => run(() => shareFile(path, BUNDLE_TYPE), t('backup.exporting.shareFailed')),
    saveToFolder: CAN_SAVE_TO_FOLDER ? toFolder : undefined,
  };
}
