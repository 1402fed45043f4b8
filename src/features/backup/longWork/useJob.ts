import { useContext, useEffect } from 'react';

import { Presence } from '../../../components/presence';
import { useGate } from '../../../context/session';
import { errorText, t } from '../../../i18n';
import type { Progress, Watch } from '../../../services/backup/pace';
import type { Task } from '../../../services/useCase';
import { cancelJob, inView, startJob, updateJob, useJobs, type JobKind, type MadeFile } from './jobs';

export interface JobRunner<Input, Output> {
  busy: boolean;
  progress?: Progress;
  /** Of the last run, also if it ended while this screen was closed. */
  output?: Output;
  error: string | undefined;
  start(input: Omit<Input, keyof Watch>): void;
  cancel(): void;
}

interface Options<Output> {
  /** The sentence for a failure that no rule names. */
  faultText: string;
  /** For work that makes a file, which is then offered to the owner. */
  fileOf?(output: Output): MadeFile;
}

/** A screen's view of long work. The task takes a Watch in its input, and reads through `fromSnapshot`. */
export function useJob<Input extends Watch | undefined, Output>(
  kind: JobKind,
  task: Task<Input, Output>,
  { faultText, fileOf }: Options<NoInfer<Output>>,
): JobRunner<NonNullable<Input>, Output> {
  const gate = useGate();
  const job = useJobs((jobs) => jobs[kind]);
  const shown = useContext(Presence) === 'shown';
  useEffect(() => {
    if (!shown) return;
    inView.add(kind);
    return () => void inView.delete(kind);
  }, [kind, shown]);
  const told = shown && job?.unseen && !job.file;
  useEffect(() => void (told && updateJob(kind, { unseen: false })), [kind, told]);

  const failed = job?.failure === undefined ? undefined : errorText(job.failure, faultText);
  return {
    busy: job?.control !== undefined,
    progress: job?.progress,
    output: job?.output as Output | undefined,
    error: job?.handOverFailed ? t('backup.work.notHandedOver') : failed,
    start: (input) =>
      startJob(kind, (watch) => gate.call(task, { ...input, ...watch } as Watch as Input), fileOf),
    cancel: () => cancelJob(kind),
  };
}
