import { addDays, checkDay, checkPastDay, dayOf, daysBetween, type Day, type DayRange } from '../days';
import type { Field, Fields } from '../fields';
import { RECORDS, type Collection, type Records } from '../records';
import { demand } from '../refusal';
import { FIRST_REAL_DAY, LONGEST_GAP_DAYS } from './clock';

const [MINUTE_MS, DAY_MS] = [60_000, 86_400_000];

/** The days that may rightly lie in the future. Every other day and instant is of something that has happened. */
const PLANNED_DAYS: { [C in Collection]?: readonly (keyof Records[C])[] } = {
  runs: ['date'],
  orders: ['deliverOn'],
};

/** In a path, stands for every item of a list. */
export const EACH = '*';

/** A day or an instant in a record, at any depth, such as ['stops', EACH, 'at']. */
export interface DatedField {
  path: readonly string[];
  kind: 'day' | 'instant' | 'planned';
}

function datedIn(field: Field, path: readonly string[]): DatedField[] {
  if (field.kind === 'day' || field.kind === 'instant') return [{ path, kind: field.kind }];
  if (field.kind === 'list') return datedIn(field.item, [...path, EACH]);
  if (field.kind !== 'group') return [];
  return Object.entries(field.fields).flatMap(([name, inner]) => datedIn(inner, [...path, name]));
}

export function datedFields(collection: Collection): DatedField[] {
  const planned: readonly string[] = PLANNED_DAYS[collection] ?? [];
  return Object.entries(RECORDS[collection] as Fields).flatMap(([name, field]) =>
    planned.includes(name) ? [{ path: [name], kind: 'planned' }] : datedIn(field, [name]),
  );
}

function valuesAt(value: unknown, [step, ...rest]: readonly string[]): string[] {
  if (value === undefined || value === null) return [];
  if (step === undefined) return [value as string];
  const inner = step === EACH ? (value as unknown[]) : [(value as Record<string, unknown>)[step]];
  return inner.flatMap((each) => valuesAt(each, rest));
}

function changedAt(
  value: unknown,
  [step, ...rest]: readonly string[],
  change: (dated: string) => string,
): unknown {
  if (value === undefined || value === null) return value;
  if (step === undefined) return change(value as string);
  if (step === EACH) return (value as unknown[]).map((item) => changedAt(item, rest, change));
  const group = value as Record<string, unknown>;
  return step in group ? { ...group, [step]: changedAt(group[step], rest, change) } : group;
}

/** Instants are sorted into days by the device's present offset from UTC, here and in SQL alike. */
export function minutesFromUtc(now: Date): number {
  return -now.getTimezoneOffset();
}

export interface DateMove {
  wrongDay: Day;
  rightDay: Day;
}

export function checkDateMove({ wrongDay, rightDay }: DateMove, today: Day): void {
  checkDay(wrongDay);
  demand(checkPastDay(rightDay, today) >= FIRST_REAL_DAY, 'dayTooOld');
  demand(wrongDay !== rightDay, 'sameDay');
}

/** The days that a move can touch: the wrong day, and those planned from it. */
export function reachOf(wrongDay: Day): DayRange {
  return { from: wrongDay, to: addDays(wrongDay, LONGEST_GAP_DAYS) };
}

/**
 * The record with all that it has on the wrong day put on the right one, or undefined if it has nothing there.
 * Linked records share their days, so they stay in agreement. An instant keeps its time of day, up to now.
 */
export function movedRecord<C extends Collection>(
  collection: C,
  record: Records[C],
  { wrongDay, rightDay }: DateMove,
  now: Date,
): Records[C] | undefined {
  const fields = datedFields(collection);
  const shift = daysBetween(wrongDay, rightDay);
  const isWrong = (instant: string): boolean =>
    new Date(Date.parse(instant) + minutesFromUtc(now) * MINUTE_MS).toISOString().startsWith(wrongDay);
  const instants = fields.flatMap(({ kind, path }) => (kind === 'instant' ? valuesAt(record, path) : []));
  const daysAhead = daysBetween(dayOf(now), wrongDay);
  const farOff = wrongDay < FIRST_REAL_DAY || daysAhead > LONGEST_GAP_DAYS;

  const planIsWrong = (day: Day): boolean => {
    // A plan for one of the next few days is taken as meant, unless it was worked under the wrong date.
    if (day === wrongDay) return farOff || daysAhead <= 0 || instants.some(isWrong);
    // Planned for "tomorrow" by a clock that was far off, and not worked yet.
    return farOff && instants.length === 0 && day > wrongDay && day <= reachOf(wrongDay).to;
  };
  const change: Record<DatedField['kind'], (dated: string) => string> = {
    day: (day) => (day === wrongDay ? rightDay : day),
    planned: (day) => (planIsWrong(day) ? addDays(day, shift) : day),
    instant: (instant) =>
      isWrong(instant)
        ? new Date(Math.min(Date.parse(instant) + shift * DAY_MS, now.getTime())).toISOString()
        : instant,
  };
  const moved = fields.reduce<unknown>((last, { kind, path }) => changedAt(last, path, change[kind]), record);
  return JSON.stringify(moved) === JSON.stringify(record) ? undefined : (moved as Records[C]);
}
