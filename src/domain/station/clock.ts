import { daysBetween, type Day } from '../days';

/** A station may be closed this long without the date being doubted. */
export const LONGEST_GAP_DAYS = 14;

/** A flat battery resets a tablet's clock to 1970, 2000, 2009 or 2010. */
export const FIRST_REAL_DAY: Day = '2011-01-01';

/** `latestDay` is the latest that this device has seen. A new device has none, and so has no doubt. */
export function isDoubtful(today: Day, latestDay: Day | undefined): boolean {
  return latestDay !== undefined && (today < latestDay || daysBetween(latestDay, today) > LONGEST_GAP_DAYS);
}
