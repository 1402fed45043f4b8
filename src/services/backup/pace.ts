import { demand } from '../../domain/refusal';

export type Stage =
  | 'waiting'
  | 'snapshot'
  | 'reading'
  | 'writing'
  | 'verifying'
  | 'sending'
  | 'checking'
  | 'keeping'
  | 'replacing'
  | 'copying'
  | 'upgrading';

export interface Progress {
  stage: Stage;
  /** Of this stage, from 0 to 1. */
  fraction: number;
}

/** How a screen follows long work, and stops it. */
export interface Watch {
  onProgress?(progress: Progress): void;
  signal?: { aborted: boolean };
  /** Awaited after each short slice of the work, so that the screen can draw and taps arrive. */
  rest?(): Promise<void>;
}

/** Told how far one piece of work is, from 0 to 1. It refuses once the user has cancelled. */
export type Pace = (fraction: number) => Promise<void>;

const REPORT_EVERY_MS = 120;
const SLICE_MS = 16;

export function paceOf({ onProgress, signal, rest }: Watch, stage: Stage): Pace {
  let [reportedAt, restedAt] = [-Infinity, -Infinity];
  return async (fraction) => {
    const now = performance.now();
    if (now - reportedAt >= REPORT_EVERY_MS) {
      reportedAt = now;
      onProgress?.({ stage, fraction: Math.min(1, fraction) });
    }
    if (rest && now - restedAt >= SLICE_MS) {
      await rest();
      restedAt = performance.now();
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
