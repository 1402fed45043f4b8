import dayjs from 'dayjs';

import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { keepExpenseInStep } from '../expenses/linkedExpense';
import { checkAmount } from '../pesos';
import { MAX_MEASURE, readMeasure } from '../quantity';
import type { MaintenanceItem, MaintenanceLog } from '../records';
import { demand } from '../refusal';
import { optionalText, uniqueName } from '../text';
import {
  countsFromReading,
  lastServiceDay,
  METER_NAMES,
  metersOf,
  type Meter,
  type Readings,
} from './maintenanceDue';

const SERVICE_CATEGORY = 'Maintenance';

export const MAX_INTERVALS = { intervalDays: 3650, intervalKm: 1_000_000, intervalLitres: 100_000_000 };
export type IntervalName = keyof typeof MAX_INTERVALS;
export const INTERVAL_NAMES = Object.keys(MAX_INTERVALS) as IntervalName[];

export interface ItemForm extends Pick<MaintenanceItem, 'name' | 'kind' | IntervalName> {
  /** Left out for a new item. */
  id?: number;
  start: { day: Day } & Readings;
}

export interface ServiceForm extends Readings {
  /** Left out for a new service. */
  id?: number;
  key?: string;
  itemId: number;
  date: Day;
  costCentavos: number;
  asExpense: boolean;
  note?: string;
  receiptId?: number;
}

/** A reading or an interval as people type it, or NaN, which every check below refuses. */
export function readWhole(typed: string): number {
  return typed.includes('.') ? NaN : (readMeasure(typed) ?? NaN);
}

export function checkInterval(name: IntervalName, value: number | undefined): number | undefined {
  const max = MAX_INTERVALS[name];
  const sound = value === undefined || (Number.isInteger(value) && value >= 1 && value <= max);
  demand(sound, 'invalidInterval', { max });
  return value;
}

export function checkReading(value: number | undefined, least = 0): number {
  demand(
    value !== undefined && Number.isInteger(value) && value >= 0 && value <= MAX_MEASURE,
    'invalidReading',
  );
  demand(value >= least, 'readingBelowService', { least });
  return value;
}

function checkReadings(
  given: Readings,
  meters: readonly Meter[],
  leastOf?: (meter: Meter) => number,
): Readings {
  return Object.fromEntries(meters.map((meter) => [meter, checkReading(given[meter], leastOf?.(meter))]));
}

const givenMeters = (readings: Readings): Meter[] =>
  METER_NAMES.filter((meter) => readings[meter] !== undefined);

export function saveItem(book: Book, form: ItemForm): MaintenanceItem {
  const fields = {
    name: uniqueName(form.name, book.where('maintenanceItems'), form.id),
    kind: form.kind,
    intervalDays: checkInterval('intervalDays', form.intervalDays),
    intervalKm: checkInterval('intervalKm', form.intervalKm),
    intervalLitres: checkInterval('intervalLitres', form.intervalLitres),
    start: {
      day: checkPastDay(form.start.day, book.stamp.day),
      ...checkReadings(form.start, givenMeters(form.start)),
    },
  };
  demand(fields.intervalDays ?? fields.intervalKm ?? fields.intervalLitres, 'intervalRequired');
  return form.id === undefined
    ? book.add('maintenanceItems', fields)
    : book.update('maintenanceItems', form.id, fields);
}

/** Newest first. The book needs only the item's two latest, which is enough after any one change. */
function servicesOf(book: Book, itemId: number): MaintenanceLog[] {
  return book
    .where('maintenanceLogs', (log) => log.itemId === itemId)
    .sort((a, b) => (a.date === b.date ? b.id - a.id : a.date < b.date ? 1 : -1));
}

export function deleteItem(book: Book, id: number): void {
  demand(servicesOf(book, book.get('maintenanceItems', id).id).length === 0, 'itemHasServices');
  book.remove('maintenanceItems', id);
}

/** A reading may be lowered, to correct a slip, but not below the one that the item counts from. */
export function updateReadings(book: Book, itemId: number, readings: Readings): MaintenanceItem {
  const item = book.get('maintenanceItems', itemId);
  const checked = checkReadings(readings, givenMeters(readings), (meter) => countsFromReading(item, meter));
  return book.update('maintenanceItems', itemId, checked);
}

/** Points the item at its latest service. `formerDay` is the day that an edited or deleted service had. */
export function followLatestService(book: Book, itemId: number, formerDay?: Day): void {
  const item = book.get('maintenanceItems', itemId);
  const [latest] = servicesOf(book, itemId);
  const recorded = lastServiceDay(item);
  // A restored item can have a last service with no log, which an earlier log must not replace.
  if (recorded && recorded !== formerDay && (latest?.date ?? '') < recorded) return;
  book.update('maintenanceItems', itemId, {
    // Noon, so that the day stays the same if the device moves to a nearby time zone.
    lastServiceAt: latest && dayjs(latest.date).hour(12).toISOString(),
    lastOdometer: latest && (latest.odometer ?? item.lastOdometer),
    lastLitres: latest && (latest.litres ?? item.lastLitres),
    start:
      item.start ??
      (recorded ? { day: recorded, odometer: item.lastOdometer, litres: item.lastLitres } : undefined),
  });
}

/** A meter never runs backwards, so a new service cannot read less than the one before it. */
export function leastServiceReading(
  item: MaintenanceItem,
  meter: Meter,
  form: Pick<ServiceForm, 'id' | 'date'>,
): number {
  const last = lastServiceDay(item);
  return form.id === undefined && last && form.date >= last ? countsFromReading(item, meter) : 0;
}

export function saveService(book: Book, form: ServiceForm): MaintenanceLog {
  const before = form.id === undefined ? undefined : book.get('maintenanceLogs', form.id);
  const item = book.get('maintenanceItems', before?.itemId ?? form.itemId);
  const meters = metersOf(item);
  const fields = {
    date: checkPastDay(form.date, book.stamp.day),
    costCentavos: checkAmount(form.costCentavos),
    note: optionalText(form.note),
    receiptId: form.receiptId,
    ...checkReadings(form, meters, (meter) => leastServiceReading(item, meter, form)),
  };
  const log = before
    ? book.put('maintenanceLogs', { ...before, ...fields, flagged: undefined })
    : book.add('maintenanceLogs', { ...fields, itemId: item.id, key: form.key });

  for (const meter of meters) {
    const corrected = before !== undefined && item[meter] === before[meter];
    const reading = Math.max(log[meter] ?? 0, corrected ? 0 : (item[meter] ?? 0));
    book.update('maintenanceItems', item.id, { [meter]: reading });
  }
  followLatestService(book, item.id, before?.date);

  const cost = {
    date: log.date,
    amountCentavos: log.costCentavos,
    category: SERVICE_CATEGORY,
    note: item.name,
  };
  const expense = keepExpenseInStep(book, { maintenanceLogId: log.id }, form.asExpense ? cost : undefined);
  if (expense) book.update('expenses', expense.id, { receiptId: log.receiptId });
  return log;
}

/** Its expense goes with it. */
export function deleteService(book: Book, id: number): void {
  const { itemId, date } = book.get('maintenanceLogs', id);
  keepExpenseInStep(book, { maintenanceLogId: id });
  book.remove('maintenanceLogs', id);
  followLatestService(book, itemId, date);
}
