import type { Progress, Stage } from '../../../services/backup/pace';
import type { JobKind } from './jobs';

type Span = [from: number, to: number];

/** Roughly where each stage lies in the whole of a job, in percent. */
const SPANS: Record<JobKind, Partial<Record<Stage, Span>>> = {
  backup: { snapshot: [0, 15], writing: [15, 95], verifying: [95, 100] },
  secondCopy: { snapshot: [0, 15], writing: [15, 85], verifying: [85, 90], sending: [90, 100] },
  report: { snapshot: [0, 15], reading: [15, 100] },
  check: { snapshot: [0, 15], reading: [15, 100] },
  dailyCopy: { copying: [0, 100] },
};

/** One figure that only rises, for where there is no room to name the stage. */
export function percentOf(kind: JobKind, { stage, fraction }: Progress): number {
  const [from, to] = SPANS[kind][stage] ?? [0, 0];
  return Math.floor(from + (to - from) * fraction);
}
