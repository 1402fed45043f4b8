import { useGate } from '../../../context/session';
import { previewRestore, restoreBackup } from '../../../services/backup/restoring';
import { cancelJobs } from '../longWork/jobs';
import { afterRestore } from './RestoredNotice';
import { useRestore, type RestoreFlow } from './useRestore';

/** A restore over the open ledger. It ends with the owner signed in. */
export function useLedgerRestore(): RestoreFlow {
  const gate = useGate();
  return useRestore({
    check: (source, watch) => gate.call(previewRestore, { ...watch, source }),
    restore: async (input) => {
      cancelJobs();
      afterRestore(input, await gate.call(restoreBackup, input));
    },
  });
}
