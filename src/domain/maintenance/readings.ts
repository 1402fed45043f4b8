import type { Book } from '../book';
import type { Day } from '../days';
import { MAX_MEASURE, readMeasure } from '../quantity';
import type { MaintenanceItem, MaintenanceLog } from '../records';
import { demand } from '../refusal';
import {
  countsFromReading,
  lastServiceDay,
  METER_NAMES,
  METERS,
  type Meter,
  type Readings,
} from './maintenanceDue';

/** A reading or an interval as people type it, or NaN, which every check refuses. */
export function readWhole(typed: string): number {
  return typed.includes('.') ? NaN : (readMeasure(typed) ?? NaN);
}

export function checkReading(value: number | undefined): number {
  demand(
    value !== undefined && Number.isInteger(value) && value >= 0 && value <= MAX_MEASURE,
    'invalidReading',
  );
  return value;
}

export function givenMeters(readings: Readings): Meter[] {
  return METER_NAMES.filter((meter) => readings[meter] !== undefined);
}

/** A reading may be lowered, to correct a slip, but not below the one that the item counts from. */
export function checkPresentReading(item: MaintenanceItem, meter: Meter, value: number | undefined): number {
  const [reading, least] = [checkReading(value), countsFromReading(item, meter)];
  demand(reading >= least, 'readingBelowService', { least });
  return reading;
}

export function noteReading(book: Book, itemId: number, meter: Meter, reading: number, day: Day): void {
  const { readOn } = book.get('maintenanceItems', itemId);
  book.update('maintenanceItems', itemId, { [meter]: reading, readOn: { ...readOn, [meter]: day } });
}

export function updateReadings(book: Book, itemId: number, readings: Readings): MaintenanceItem {
  const item = book.get('maintenanceItems', itemId);
  for (const meter of givenMeters(readings))
    noteReading(book, itemId, meter, checkPresentReading(item, meter, readings[meter]), book.stamp.day);
  return book.get('maintenanceItems', itemId);
}

/** An item with its latest service and all those that have a reading. */
export interface MeterHistory {
  item: MaintenanceItem;
  services: readonly MaintenanceLog[];
}

/** A service as it is about to be saved. A new one has no id. */
type Placed = { id?: number; date: Day };

/** The least and the most that the meter can have read at this service, by all else that is on record. */
export function readingRange(
  { item, services }: MeterHistory,
  meter: Meter,
  { id = Infinity, date }: Placed,
): { least: number; most: number } {
  const earlier: number[] = [];
  const later: number[] = [];
  const add = (reading: number | undefined, isEarlier: boolean): void =>
    void (reading !== undefined && (isEarlier ? earlier : later).push(reading));
  for (const other of services) {
    if (other.id !== id) add(other[meter], other.date === date ? other.id < id : other.date < date);
  }
  // A restored item can have a last service with no log.
  const lastDay = lastServiceDay(item);
  if (lastDay && services.every((other) => other.date < lastDay))
    add(item[METERS[meter].atLastService], lastDay <= date);
  if (earlier.length === 0 && item.start && item.start.day <= date) add(item.start[meter], true);
  // A reading on the day of the service may have been taken before it or after it.
  const readOn = item.readOn?.[meter];
  if (readOn && readOn !== date) add(item[meter], readOn < date);
  return { least: Math.max(0, ...earlier), most: Math.min(MAX_MEASURE, ...later) };
}

/** What a service already has on record is not judged again, so that its cost or note can always be changed. */
export function checkServiceReading(
  history: MeterHistory,
  meter: Meter,
  service: Placed & Readings,
  before?: MaintenanceLog,
): number | undefined {
  const kept = before !== undefined && before[meter] === service[meter];
  if (kept && (before.date === service.date || before[meter] === undefined)) return before[meter];
  const reading = checkReading(service[meter]);
  const { least, most } = readingRange(history, meter, service);
  demand(reading >= least, 'readingBelowEarlier', { least });
  demand(reading <= most, 'readingAboveLater', { most });
  return reading;
}
