import { create } from 'zustand';

import { noteFault } from '../../../context/faults';
import { useSession } from '../../../context/session';
import { Refusal } from '../../../domain/refusal';
import { letScreenDraw, whileAwake } from '../../../native/awake';
import { shareFile, SHARES_BY_DOWNLOAD } from '../../../native/share';
import type { Progress, Watch } from '../../../services/backup/pace';

/** Each kind of long work, with the screen that shows how it ended. The app starts those without one by itself. */
export const JOB_SCREENS = {
  backup: 'Backup',
  report: 'Reports',
  check: 'CheckData',
  dailyCopy: undefined,
  secondCopy: undefined,
} as const;

export type JobKind = keyof typeof JOB_SCREENS;

export interface MadeFile {
  path: string;
  mimeType: string;
}

export interface Job {
  /** While it runs. */
  control?: AbortController;
  progress?: Progress;
  output?: unknown;
  failure?: unknown;
  /** Until it has been handed over. */
  file?: MadeFile;
  handOverFailed?: boolean;
  /** It has ended, and the owner has not yet been told. */
  unseen?: boolean;
}

/** Jobs live here and not in a screen, so they go on through a change of screen or of profile. */
export const useJobs = create<Partial<Record<JobKind, Job>>>(() => ({}));

/** A save is being held up, as it can be on a slow disk. */
export const useSaveWaits = create(() => false);

/** The jobs whose own screen is in view. */
export const inView = new Set<JobKind>();

export function updateJob(kind: JobKind, changes: Job): void {
  useJobs.setState((jobs) => ({ [kind]: { ...jobs[kind], ...changes } }));
}

export function cancelJob(kind: JobKind): void {
  useJobs.getState()[kind]?.control?.abort();
  useJobs.setState({ [kind]: undefined });
}

/** For when the station's records are replaced or left. */
export function cancelJobs(): void {
  for (const kind of Object.keys(JOB_SCREENS) as JobKind[]) cancelJob(kind);
}

export async function handOver(kind: JobKind): Promise<void> {
  const file = useJobs.getState()[kind]?.file;
  updateJob(kind, { file: undefined, unseen: false, handOverFailed: false });
  if (!file) return;
  await shareFile(file.path, file.mimeType).catch((error: unknown) => {
    noteFault('sharing a file', error);
    updateJob(kind, { file, handOverFailed: true, unseen: true });
  });
}

/**
 * Runs long work beside the counter, unless its kind is running already. A file is handed over at once only to the
 * one who asked for it, and a share sheet never opens over another screen. Otherwise it waits in the top bar.
 */
export async function runJob<Output>(
  kind: JobKind,
  work: (watch: Watch) => Promise<Output>,
  fileOf?: (output: Output) => MadeFile,
): Promise<void> {
  if (useJobs.getState()[kind]?.control) return;
  const control = new AbortController();
  const { signal } = control;
  const askedBy = useSession.getState().profileId;
  const end = (job: Job): void => {
    const unseen = JOB_SCREENS[kind] !== undefined && !inView.has(kind);
    if (!signal.aborted) useJobs.setState({ [kind]: { ...job, unseen } });
  };
  const onProgress = (progress: Progress): void => void (signal.aborted || updateJob(kind, { progress }));
  useJobs.setState({ [kind]: { control } });
  try {
    const output = await whileAwake(() => work({ signal, onProgress, rest: letScreenDraw }));
    const file = fileOf?.(output);
    end({ output, file });
    const stillHere = useSession.getState().profileId === askedBy && (SHARES_BY_DOWNLOAD || inView.has(kind));
    if (file && stillHere) await handOver(kind);
  } catch (failure) {
    noteFault(`doing long work (${kind})`, failure);
    end(failure instanceof Refusal && failure.reason === 'cancelled' ? {} : { failure });
    throw failure;
  }
}

/** For a job that a tap starts. Its failure is shown from the store. */
export function startJob<Output>(...job: Parameters<typeof runJob<Output>>): void {
  runJob(...job).catch(() => undefined);
}
