import { addDays, checkDay, monthOf, type Day, type DayRange } from '../days';
import { demand } from '../refusal';

/** A year at 150 orders a day, with room to spare. The whole workbook is built in memory. */
export const MAX_REPORT_ORDERS = 60_000;

export function checkRange(range: DayRange): DayRange {
  demand(checkDay(range.from) <= checkDay(range.to), 'rangeBackwards');
  return range;
}

export function checkReportSize(orders: number): number {
  demand(orders <= MAX_REPORT_ORDERS, 'reportTooLong');
  return orders;
}

export function usualRanges(today: Day): (DayRange & { name: 'thisMonth' | 'lastMonth' | 'thisYear' })[] {
  const [month, year] = [monthOf(today), today.slice(0, 4)];
  return [
    { name: 'thisMonth', ...month },
    { name: 'lastMonth', ...monthOf(addDays(month.from, -1)) },
    { name: 'thisYear', from: `${year}-01-01`, to: `${year}-12-31` },
  ];
}
