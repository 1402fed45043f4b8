import type { Book } from '../../book';
import type { Town } from './town';

const HOUR_MS = 3_600_000;
const [OPENS, CLOSES] = [7, 18];

/** One working day of the sample. Jobs are noted with their time, then done in that order. */
export class Shift {
  private readonly jobs: { time: number; by: number; work: () => void }[] = [];
  /** Zero on the last day, which is today. */
  readonly daysLeft: number;

  constructor(
    readonly book: Book,
    readonly town: Town,
    readonly index: number,
  ) {
    this.daysLeft = town.plan.days - 1 - index;
  }

  /** `time` runs from 0 at opening to 1 at closing. */
  at(time: number, by: number, work: () => void): void {
    this.jobs.push({ time, by, work });
  }

  /** Nothing is stamped later than `now`, so today's hours are squeezed into the time already past. */
  work(now: Date): void {
    const midnight = new Date(`${this.book.stamp.day}T00:00:00`).getTime();
    const end = Math.min(midnight + CLOSES * HOUR_MS, now.getTime());
    const start = Math.max(midnight, Math.min(midnight + OPENS * HOUR_MS, end - 2 * HOUR_MS));
    for (const { time, by, work } of this.jobs.sort((a, b) => a.time - b.time)) {
      const at = new Date(start + Math.floor(time * (end - start))).toISOString();
      this.book.stamp = { ...this.book.stamp, at, by };
      work();
    }
  }

  /** Forms give each record a key, and its index is part of a real ledger's size. */
  key(): string {
    const half = (): string => this.town.dice.between(0, 0xffffffff).toString(16).padStart(8, '0');
    return half() + half();
  }
}
