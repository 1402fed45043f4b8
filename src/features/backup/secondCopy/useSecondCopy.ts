import { useGate } from '../../../context/session';
import { errorText, t } from '../../../i18n';
import { hasLastingFolders, pickLastingFolder, renewFolderPermission } from '../../../native/outsideFolder';
import type { Progress } from '../../../services/backup/pace';
import { makeSecondCopy, setSecondCopyFolder } from '../../../services/backup/secondCopy';
import { secondCopyState } from '../../../services/backup/secondCopyState';
import type { Gate } from '../../../services/gate';
import { cancelJob, startJob, useJobs } from '../longWork/jobs';
import { useLongWork } from '../restore/useLongWork';

export interface SecondCopyFlow {
  possible: boolean;
  busy: boolean;
  progress?: Progress;
  error?: string;
  choose(): void;
  copyNow(): void;
  stop(): void;
  cancel(): void;
}

/** A copy that is already under way lacks the latest records, so it starts again. */
export function startSecondCopy(gate: Gate): void {
  cancelJob('secondCopy');
  startJob('secondCopy', (watch) => gate.call(makeSecondCopy, watch));
}

export function useSecondCopy(): SecondCopyFlow {
  const gate = useGate();
  const job = useJobs((jobs) => jobs.secondCopy);
  const setting = useLongWork();
  const set = (work: () => Promise<void>): void => setting.run(work, t('common.notSaved'));
  const failed =
    job?.failure === undefined ? undefined : errorText(job.failure, t('backup.exporting.failed'));
  return {
    possible: hasLastingFolders(),
    busy: setting.busy || job?.control !== undefined,
    progress: job?.progress,
    error: setting.error ?? failed,
    choose: () =>
      set(async () => {
        const folder = await pickLastingFolder();
        if (!folder) return;
        await gate.call(setSecondCopyFolder, folder);
        startSecondCopy(gate);
      }),
    copyNow: () =>
      set(async () => {
        const { folder } = await secondCopyState(gate.devices.files);
        if (folder) await renewFolderPermission(folder);
        startSecondCopy(gate);
      }),
    stop() {
      cancelJob('secondCopy');
      set(() => gate.call(setSecondCopyFolder, undefined));
    },
    cancel: () => cancelJob('secondCopy'),
  };
}
