import dayjs from 'dayjs';

import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { keepExpenseInStep } from '../expenses/linkedExpense';
import { checkAmount } from '../pesos';
import type { MaintenanceItem, MaintenanceLog } from '../records';
import { demand } from '../refusal';
import { optionalText, uniqueName } from '../text';
import { lastServiceDay, METER_NAMES, METERS, metersOf, type Meter, type Readings } from './maintenanceDue';
import { checkReading, checkServiceReading, givenMeters, noteReading, readingRange } from './readings';

const SERVICE_CATEGORY = 'Maintenance';

export const MAX_INTERVALS = { intervalDays: 3650, intervalKm: 1_000_000, intervalLitres: 100_000_000 };
export type IntervalName = keyof typeof MAX_INTERVALS;
export const INTERVAL_NAMES = Object.keys(MAX_INTERVALS) as IntervalName[];

export interface ItemForm extends Pick<MaintenanceItem, 'name' | 'kind' | 'archived' | IntervalName> {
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

export function checkInterval(name: IntervalName, value: number | undefined): number | undefined {
  const max = MAX_INTERVALS[name];
  const sound = value === undefined || (Number.isInteger(value) && value >= 1 && value <= max);
  demand(sound, 'invalidInterval', { max });
  return value;
}

/** The meters that an item counts from its start, because no service has read them. */
export function metersFromStart(item: MaintenanceItem | undefined, inUse: readonly Meter[]): Meter[] {
  return inUse.filter((meter) => item?.[METERS[meter].atLastService] === undefined);
}

/** Where a meter starts is also its first reading, and stays in step with it until a newer one is taken. */
function noteStartReadings(book: Book, item: MaintenanceItem, before: MaintenanceItem | undefined): void {
  const day = (item.lastServiceAt === undefined && item.start?.day) || book.stamp.day;
  for (const meter of metersFromStart(item, metersOf(item))) {
    const isNew = !before || !metersOf(before).includes(meter);
    const moved = item.start?.[meter] !== before?.start?.[meter] || item.start?.day !== before?.start?.day;
    if (isNew || (moved && item[meter] !== undefined && item[meter] === before.start?.[meter]))
      noteReading(book, item.id, meter, checkReading(item.start?.[meter]), day);
  }
}

export function saveItem(book: Book, form: ItemForm): MaintenanceItem {
  const before = form.id === undefined ? undefined : book.get('maintenanceItems', form.id);
  const fields = {
    name: uniqueName(form.name, book.where('maintenanceItems'), form.id),
    kind: form.kind,
    intervalDays: checkInterval('intervalDays', form.intervalDays),
    intervalKm: checkInterval('intervalKm', form.intervalKm),
    intervalLitres: checkInterval('intervalLitres', form.intervalLitres),
    start: {
      day: checkPastDay(form.start.day, book.stamp.day),
      ...Object.fromEntries(givenMeters(form.start).map((meter) => [meter, checkReading(form.start[meter])])),
    },
    archived: form.archived || undefined,
  };
  demand(fields.archived || INTERVAL_NAMES.some((name) => fields[name]), 'intervalRequired');
  const item = before
    ? book.update('maintenanceItems', before.id, fields)
    : book.add('maintenanceItems', fields);
  noteStartReadings(book, item, before);
  return book.get('maintenanceItems', item.id);
}

/** Newest first. The book needs the item's two latest, and those with a reading. */
function servicesOf(book: Book, itemId: number): MaintenanceLog[] {
  return book
    .where('maintenanceLogs', (log) => log.itemId === itemId)
    .sort((a, b) => (a.date === b.date ? b.id - a.id : a.date < b.date ? 1 : -1));
}

export function deleteItem(book: Book, id: number): void {
  demand(servicesOf(book, book.get('maintenanceItems', id).id).length === 0, 'itemHasServices');
  book.remove('maintenanceItems', id);
}

/** Points the item at its latest service. `former` is an edited or deleted service as it was. */
export function followLatestService(book: Book, itemId: number, former?: MaintenanceLog): void {
  const item = book.get('maintenanceItems', itemId);
  const services = servicesOf(book, itemId);
  const [latest] = services;
  const recorded = lastServiceDay(item);
  // A restored item can have a last service with no log, which an earlier log must not replace.
  if (recorded && recorded !== former?.date && (latest?.date ?? '') < recorded) return;
  const follow = (meter: Meter): Partial<MaintenanceItem> => {
    const { atLastService } = METERS[meter];
    const unlessFormer = (reading?: number): number | undefined =>
      reading === former?.[meter] ? undefined : reading;
    const read = services.find((log) => log[meter] !== undefined)?.[meter];
    return {
      [atLastService]: latest && (read ?? unlessFormer(item[atLastService])),
      // A reading with no day that equals the service's is version 1's copy of it.
      [meter]: item.readOn?.[meter] ? item[meter] : unlessFormer(item[meter]),
    };
  };
  book.update('maintenanceItems', itemId, {
    // Noon, so that the day stays the same if the device moves to a nearby time zone.
    lastServiceAt: latest && dayjs(latest.date).hour(12).toISOString(),
    ...follow('odometer'),
    ...follow('litres'),
    start:
      item.start ??
      (recorded ? { day: recorded, odometer: item.lastOdometer, litres: item.lastLitres } : undefined),
  });
}

/** For a service whose expense is given another date. */
export function redateService(book: Book, id: number, date: Day): void {
  const before = book.get('maintenanceLogs', id);
  if (date === before.date) return;
  const item = book.get('maintenanceItems', before.itemId);
  for (const meter of METER_NAMES) {
    const { least, most } = readingRange({ item, services: servicesOf(book, item.id) }, meter, { id, date });
    const reading = before[meter];
    demand(reading === undefined || (reading >= least && reading <= most), 'serviceOutOfOrder', {
      name: item.name,
    });
  }
  book.update('maintenanceLogs', id, { date });
  followLatestService(book, item.id, before);
}

export function saveService(book: Book, form: ServiceForm): MaintenanceLog {
  const before = form.id === undefined ? undefined : book.get('maintenanceLogs', form.id);
  const item = book.get('maintenanceItems', before?.itemId ?? form.itemId);
  const history = { item, services: servicesOf(book, item.id) };
  const fields = {
    date: checkPastDay(form.date, book.stamp.day),
    costCentavos: checkAmount(form.costCentavos),
    note: optionalText(form.note),
    receiptId: form.receiptId,
    ...Object.fromEntries(
      metersOf(item).map((meter) => [meter, checkServiceReading(history, meter, form, before)]),
    ),
  };
  const log = before
    ? book.put('maintenanceLogs', { ...before, ...fields, flagged: undefined })
    : book.add('maintenanceLogs', { ...fields, itemId: item.id, key: form.key });
  followLatestService(book, item.id, before);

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
  const log = book.get('maintenanceLogs', id);
  keepExpenseInStep(book, { maintenanceLogId: id });
  book.remove('maintenanceLogs', id);
  followLatestService(book, log.itemId, log);
}
