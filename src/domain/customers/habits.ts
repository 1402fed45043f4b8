import { addDays, daysBetween, type Day } from '../days';
import { quantityOf, type Item } from '../orders/lines';
import type { Order } from '../records';

/** A habit is read from this many of a customer's latest sales. */
export const HABIT_ORDERS = 10;

export interface Habit {
  lastDay?: Day;
  usualSize?: number;
  /** What to offer in one tap: the latest of the baskets that they order most often. */
  usualItems: Item[];
  usualType?: Order['type'];
  /** Both are unknown with fewer than three orders. */
  gapDays?: number;
  nextDay?: Day;
}

export type PastSale = Pick<Order, 'day' | 'lines' | 'type'>;

/** How many sales a habit is read from, and the days of the first and the last of them. */
export interface Pace {
  sales: number;
  firstDay: Day;
  lastDay: Day;
}

function gapOf({ sales, firstDay, lastDay }: Pace): number | undefined {
  return sales < 3 ? undefined : daysBetween(firstDay, lastDay) / (sales - 1);
}

function daysToNext(gapDays: number): number {
  return Math.max(1, Math.round(gapDays));
}

/** Days since the next order was expected: 0 on that day, and negative before it. Unknown without a habit. */
export function daysLate(pace: Pace, today: Day): number | undefined {
  const gapDays = gapOf(pace);
  return gapDays === undefined ? undefined : daysBetween(pace.lastDay, today) - daysToNext(gapDays);
}

function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

/** Among equally common baskets, the one nearest the usual size wins, so a single party order does not. */
function usualSale(sales: readonly PastSale[], usualSize: number): PastSale | undefined {
  const baskets = sales.map((sale) =>
    String(sale.lines.map((line) => `${line.productId}x${line.qty}`).sort()),
  );
  return sales
    .map((sale, index) => ({
      sale,
      index,
      times: baskets.filter((basket) => basket === baskets[index]).length,
      distance: Math.abs(quantityOf(sale.lines) - usualSize),
    }))
    .sort((a, b) => b.times - a.times || a.distance - b.distance || a.index - b.index)[0]?.sale;
}

/** `sales` are the customer's latest orders with lines that are not cancelled, newest first. */
export function habitOf(sales: readonly PastSale[]): Habit {
  const [latest, earliest] = [sales[0], sales.at(-1)];
  if (!latest || !earliest) return { usualItems: [] };
  const usualSize = median(sales.map((sale) => quantityOf(sale.lines)));
  const usual = usualSale(sales, usualSize) ?? latest;
  const gapDays = gapOf({ sales: sales.length, firstDay: earliest.day, lastDay: latest.day });
  return {
    lastDay: latest.day,
    usualSize,
    usualItems: usual.lines.map(({ productId, qty }) => ({ productId, qty })),
    usualType: usual.type,
    gapDays,
    nextDay: gapDays === undefined ? undefined : addDays(latest.day, daysToNext(gapDays)),
  };
}
