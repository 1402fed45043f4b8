import dayjs from 'dayjs';
import 'dayjs/locale/tl-ph';

import { dayOf, daysBetween, type Day } from '../domain/days';
import type { Item } from '../domain/orders/lines';
import { CONTAINER_TYPES, type Containers, type Order, type Product } from '../domain/records';
import { i18n, t } from '.';

/** A day or an instant in a Day.js pattern, with the names of months and weekdays in that language. */
export function dateText(date: string, pattern: string, language: string = i18n.language): string {
  return dayjs(date)
    .locale(language === 'fil' ? 'tl-ph' : 'en')
    .format(pattern);
}

const NEAR_DAYS = { '-1': 'common.yesterday', '0': 'common.today', '1': 'common.tomorrow' } as const;

/** "Today", "Jan 4", or "Dec 30, 2026" in another year. */
export function dayText(day: Day, today: Day = dayOf(new Date())): string {
  const away = daysBetween(today, day);
  if (Math.abs(away) <= 1) return t(NEAR_DAYS[String(away) as keyof typeof NEAR_DAYS]);
  return dateText(day, day.slice(0, 4) === today.slice(0, 4) ? 'MMM D' : 'MMM D, YYYY');
}

export function fullDayText(day: Day): string {
  return dateText(day, 'ddd, MMM D, YYYY');
}

export function monthText(day: Day): string {
  return dateText(day, 'MMMM YYYY');
}

/** "2:05 PM" today, and "Jan 4, 2:05 PM" on any other day. */
export function timeText(instant: string): string {
  const [day, time] = [dayOf(new Date(instant)), dateText(instant, 'h:mm A')];
  return day === dayOf(new Date()) ? time : `${dayText(day)}, ${time}`;
}

/** "1,250" or "−18.9". Intl's formatters are slow on Hermes. */
export function numberText(value: number): string {
  const [whole = '', fraction] = String(Math.abs(value)).split('.');
  return `${value < 0 ? '−' : ''}${whole.replace(/\B(?=(\d{3})+$)/g, ',')}${fraction ? `.${fraction}` : ''}`;
}

/** Joins the parts that are there with a dot. */
export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "3 gallon, 1 slim", or "None". */
export function containersText(counts: Containers): string {
  const parts = CONTAINER_TYPES.filter((type) => counts[type] !== 0).map((type) =>
    t(`common.containerCount.${type}`, { number: numberText(counts[type]) }),
  );
  return parts.join(', ') || t('common.none');
}

/** "3 × Gallon refill, 1 × Faucet". */
export function itemsText(items: readonly Item[], products: readonly Product[]): string {
  const nameOf = (item: Item): string => products.find(({ id }) => id === item.productId)?.name ?? '';
  return items.map((item) => t('common.line', { qty: numberText(item.qty), name: nameOf(item) })).join(', ');
}

/** What an order is for, also when it has no lines. */
export function orderText(order: Pick<Order, 'lines' | 'opening'>, products: readonly Product[]): string {
  return itemsText(order.lines, products) || t(order.opening ? 'common.opening' : 'common.visit');
}
