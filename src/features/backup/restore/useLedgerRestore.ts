import { useDeviceSettings } from '../../../context/deviceSettings';
import { showRecoveryCode, useGate } from '../../../context/session';
import { previewRestore, restoreBackup } from '../../../services/backup/restoring';
import { useRestore, type RestoreFlow } from './useRestore';

/** A restore over the open ledger. It ends with the backup's owner signed in. */
export function useLedgerRestore(): RestoreFlow {
  const gate = useGate();
  return useRestore({
    check: (source, watch) => gate.call(previewRestore, { ...watch, source }),
    async restore(input) {
      showRecoveryCode(await gate.call(restoreBackup, input));
      // The draft's ids were those of the records that have just gone.
      useDeviceSettings.setState({ draft: undefined });
    },
  });
}
