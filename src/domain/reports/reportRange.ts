import dayjs from 'dayjs';

import { addDays, checkDay, daysBetween, dayOf, monthOf, type Day, type DayRange } from '../days';
import { demand } from '../refusal';

/** Ten years at 150 orders a day, with room to spare. */
export const MAX_REPORT_ORDERS = 600_000;

export function checkRange(range: DayRange): DayRange {
  demand(checkDay(range.from) <= checkDay(range.to), 'rangeBackwards');
  return range;
}

export function checkReportSize(orders: number): number {
  demand(orders <= MAX_REPORT_ORDERS, 'reportTooLong');
  return orders;
}

/** As many whole months, for a range of whole months. Otherwise as many days. */
export function periodBefore({ from, to }: DayRange): DayRange {
  const first = dayjs(from);
  const wholeMonths = monthOf(from).from === from && monthOf(to).to === to;
  const start = wholeMonths
    ? first.subtract(dayjs(monthOf(to).from).diff(first, 'month') + 1, 'month')
    : first.subtract(daysBetween(from, to) + 1, 'day');
  return { from: dayOf(start.toDate()), to: addDays(from, -1) };
}

export function usualRanges(today: Day): (DayRange & { name: 'thisMonth' | 'lastMonth' | 'thisYear' })[] {
  const [month, year] = [monthOf(today), today.slice(0, 4)];
  return [
    { name: 'thisMonth', ...month },
    { name: 'lastMonth', ...monthOf(addDays(month.from, -1)) },
    { name: 'thisYear', from: `${year}-01-01`, to: `${year}-12-31` },
  ];
}
