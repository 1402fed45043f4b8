import { demand } from '../../domain/refusal';

export type Stage = 'writing' | 'verifying' | 'checking' | 'keeping' | 'replacing';

export interface Progress {
  stage: Stage;
  /** Of this stage, from 0 to 1. */
  fraction: number;
}

/** How a screen follows long work, and stops it. */
export interface Watch {
  onProgress?(progress: Progress): void;
  signal?: { aborted: boolean };
}

/** Told how far one piece of work is, from 0 to 1. It refuses once the user has cancelled. */
export type Pace = (fraction: number) => Promise<void>;

const REPORT_EVERY_MS = 120;

export function paceOf({ onProgress, signal }: Watch, stage: Stage): Pace {
  let reportedAt = 0;
  return async (fraction) => {
    if (onProgress && Math.abs(Date.now() - reportedAt) >= REPORT_EVERY_MS) {
      onProgress({ stage, fraction: Math.min(1, fraction) });
      // On Hermes only a timer lets the screen draw and a tap on Cancel arrive.
      await new Promise((resolve) => setTimeout(resolve, 0));
      reportedAt = Date.now();
    }
    demand(!signal?.aborted, 'cancelled');
  };
}

/** The pace of the part of the work that lies between two fractions. */
export function between(pace: Pace, from: number, to: number): Pace {
  return (fraction) => pace(from + (to - from) * fraction);
}

/** A pace that is told each amount done, out of a total. */
export function counting(pace: Pace, total: number): (amount: number) => Promise<void> {
  let done = 0;
  return (amount) => pace((done += amount) / Math.max(1, total));
}
