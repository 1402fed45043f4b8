import { addDays, monthOf, type Day, type DayRange } from '../days';
import type { Order } from '../records';
import { isWaiting } from './orderState';

/** What the Orders list is narrowed to. Whatever is left out narrows nothing. */
export interface OrderFilter extends Partial<DayRange> {
  /** A delivery that failed and waits for another run is found as both open and failed. */
  status?: Order['status'];
  customerId?: number;
  unpaidOnly?: boolean;
  /** An order's number, or anything that finds its customer. */
  text?: string;
}

export function isNarrowed(filter: OrderFilter): boolean {
  return Object.values(filter).some(Boolean);
}

/** The ranges that take one tap. */
export function quickRanges(today: Day): Record<'today' | 'yesterday' | 'week' | 'month', DayRange> {
  const yesterday = addDays(today, -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: addDays(today, -6), to: today },
    month: { from: monthOf(today).from, to: today },
  };
}

export type ShownStatus = Exclude<Order['status'], 'open'> | 'unpaid' | 'unassigned';

/** The status as users read it. "Open" is stored for three things that they tell apart. */
export function shownStatusOf(order: Order): ShownStatus {
  if (order.status !== 'open') return order.status;
  if (!isWaiting(order)) return 'unpaid';
  return order.failReason ? 'failed' : 'unassigned';
}
