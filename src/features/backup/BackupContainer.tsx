import type { ReactElement } from 'react';

import { together, useLive } from '../../context/useLive';
import { backupsOnDevice, backupStatus } from '../../services/backup/status';
import { BackupScreen } from './BackupScreen';
import { useLedgerRestore } from './restore/useLedgerRestore';
import { useSecondCopy } from './secondCopy/useSecondCopy';
import { useExport } from './useExport';

export function BackupContainer(): ReactElement {
  const state = together({ status: useLive(backupStatus), onDevice: useLive(backupsOnDevice) });
  return (
    <BackupScreen
      state={state}
      exporting={useExport()}
      restoring={useLedgerRestore()}
      secondCopy={useSecondCopy()}
    />
  );
}
