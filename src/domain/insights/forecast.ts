import BigNumber from 'bignumber.js';

import { addDays, daysBetween, monthOf, WINDOW_DAYS, windowEnding, type Day } from '../days';
import type { Figure } from '../pesos';
import { roundMeasure, sumOf } from '../quantity';
import type { Supply } from '../records';

/** With fewer days of history than this, nothing is projected. */
export const MIN_HISTORY_DAYS = 7;
/** A supply with this many days left, or fewer, gives a warning. */
export const WARNING_DAYS = 7;

/** How many days of the window lie on or after the first one with a record. */
export function historyDays(firstDay: Day | undefined, today: Day): number {
  return firstDay === undefined ? 0 : Math.max(0, Math.min(WINDOW_DAYS, daysBetween(firstDay, today) + 1));
}

export interface DayValue {
  day: Day;
  value: number;
}

/** One entry for each day of the window, oldest first, with zero where nothing was recorded. */
export function everyDay(recorded: readonly DayValue[], today: Day): DayValue[] {
  const values = new Map(recorded.map(({ day, value }) => [day, value]));
  return Array.from({ length: WINDOW_DAYS }, (_, index) => {
    const day = addDays(today, index + 1 - WINDOW_DAYS);
    return { day, value: roundMeasure(values.get(day) ?? 0) };
  });
}

export interface DaySales extends Figure {
  day: Day;
}

export interface RevenueOutlook {
  monthToDate: Figure;
  /** The days that the average is taken over. */
  basisDays: number;
  remainingDays: number;
  /** Left out while there is too little history. */
  projection?: { total: Figure; dailyCentavos: number };
}

/** `sales` must cover both this month and the window. */
export function revenueOutlook(
  sales: readonly DaySales[],
  firstDay: Day | undefined,
  today: Day,
): RevenueOutlook {
  const since = (from: Day): Figure => {
    const days = sales.filter(({ day }) => day >= from);
    return { centavos: sumOf(days, (day) => day.centavos), flagged: days.some((day) => day.flagged) };
  };
  const month = monthOf(today);
  const [monthToDate, recent] = [since(month.from), since(windowEnding(today).from)];
  const basisDays = historyDays(firstDay, today);
  const remainingDays = daysBetween(today, month.to);
  if (basisDays < MIN_HISTORY_DAYS) return { monthToDate, basisDays, remainingDays };
  // Rounded once, at the end, and a half centavo goes to the even one.
  const over = (days: number): number =>
    new BigNumber(recent.centavos)
      .times(days)
      .div(basisDays)
      .integerValue(BigNumber.ROUND_HALF_EVEN)
      .toNumber();
  const total = {
    centavos: monthToDate.centavos + over(remainingDays),
    flagged: monthToDate.flagged || recent.flagged,
  };
  return { monthToDate, basisDays, remainingDays, projection: { total, dailyCentavos: over(1) } };
}

export interface StockOutlook {
  /** Over the window, net of reversals. */
  used: number;
  /** Rounded down. Left out when nothing was used. */
  daysLeft?: number;
  /** More than the warning's 7 days, but less than 8, so it reads "7+". */
  justOver: boolean;
  /** With 7 to 27 days of history, the days left at the pace of those days, if that is a week or less. */
  daysAtPace?: number;
  warning: boolean;
}

/** Stock has three decimals at most. As whole thousandths, it compares and divides exactly. */
const thousandths = (measure: number): number => Math.round(measure * 1000);

export function stockOutlook(
  { onHand, reorderLevel, archived }: Pick<Supply, 'onHand' | 'reorderLevel' | 'archived'>,
  usedInWindow: number,
  history: number,
): StockOutlook {
  const [left, used] = [Math.max(0, thousandths(onHand)), Math.max(0, thousandths(usedInWindow))];
  const lasts = (days: number): number => Math.floor((left * days) / used);
  const runsOut = (days: number): boolean => used > 0 && left * days <= WARNING_DAYS * used;
  const daysLeft = used > 0 ? lasts(WINDOW_DAYS) : undefined;
  const young = history >= MIN_HISTORY_DAYS && history < WINDOW_DAYS;
  const daysAtPace = young && runsOut(history) ? lasts(history) : undefined;
  const atReorderLevel = onHand <= reorderLevel;
  return {
    used: used / 1000,
    daysLeft,
    justOver: daysLeft === WARNING_DAYS && !runsOut(WINDOW_DAYS),
    daysAtPace,
    warning: !archived && (atReorderLevel || runsOut(WINDOW_DAYS) || daysAtPace !== undefined),
  };
}

/** The totals of the last 7 days and of the 7 before them. */
export function lastTwoWeeks(days: readonly DayValue[]): { latest: number; before: number } {
  const total = (week: readonly DayValue[]): number => roundMeasure(sumOf(week, (day) => day.value));
  return { latest: total(days.slice(-7)), before: total(days.slice(-14, -7)) };
}
