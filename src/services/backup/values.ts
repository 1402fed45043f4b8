import { isDay } from '../../domain/days';

export type Raw = Record<string, unknown>;

export function isObject(value: unknown): value is Raw {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** dayjs is too slow to ask once a record, and even ten years have few days. */
const knownDays = new Set<string>();

export function isKnownDay(value: unknown): value is string {
  if (typeof value !== 'string') return false;
  if (!knownDays.has(value) && isDay(value)) knownDays.add(value);
  return knownDays.has(value);
}

const TIME = /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)?$/;

export function isInstant(value: unknown): value is string {
  return typeof value === 'string' && TIME.test(value) && isKnownDay(value.slice(0, 10));
}
