import { demand } from './refusal';

/** The most of one product on an order, and the most containers in one count. */
export const MAX_COUNT = 99_999;
/** The bound on a stock figure or a meter reading. */
export const MAX_MEASURE = 999_999_999;

const TYPED_NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d{0,3})?$|^\.\d{1,3}$/;

/** A figure from zero with up to three decimals, as people type it, or undefined. */
export function readMeasure(typed: string): number | undefined {
  const text = typed.trim();
  const value = Number(text.replace(/,/g, ''));
  return TYPED_NUMBER.test(text) && value <= MAX_MEASURE ? value : undefined;
}

function isCount(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;
}

/** A whole number from zero, or undefined. "1.000" could mean one or a thousand, so no point is taken. */
export function readCount(typed: string): number | undefined {
  const value = readMeasure(typed);
  return value !== undefined && isCount(value) && !typed.includes('.') ? value : undefined;
}

export function checkCount(value: number): number {
  demand(isCount(value), 'invalidCount');
  return value;
}

export function checkQuantity(value: number): number {
  demand(isCount(value) && value >= 1, 'invalidQuantity');
  return value;
}

/** Stock may be fractional (18.9 litres), so each sum is rounded before binary error can build up. */
export function roundMeasure(value: number): number {
  return Math.round(value * 1000) / 1000 + 0;
}

export function checkMeasure(value: number): number {
  demand(value >= 0 && value <= MAX_MEASURE, 'invalidNumber');
  return roundMeasure(value);
}

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}
