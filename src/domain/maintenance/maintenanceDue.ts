import { dayOf, daysBetween, type Day } from '../days';
import type { MaintenanceItem } from '../records';

/** The two things that are read off a dial, by the names of their fields on an item. */
export const METERS = {
  odometer: { interval: 'intervalKm', atLastService: 'lastOdometer' },
  litres: { interval: 'intervalLitres', atLastService: 'lastLitres' },
} as const;

export type Meter = keyof typeof METERS;
export type Readings = Partial<Record<Meter, number>>;
export const METER_NAMES = Object.keys(METERS) as Meter[];

export type Urgency = 'due' | 'soon' | 'fine';

/** How far an item is through one of its intervals. */
export interface Wear {
  measure: 'days' | Meter;
  used: number;
  interval: number;
  urgency: Urgency;
}

export interface ItemDue {
  item: MaintenanceItem;
  urgency: Urgency;
  /** The interval that is furthest along comes first. */
  wear: Wear[];
}

export function lastServiceDay({ lastServiceAt }: MaintenanceItem): Day | undefined {
  return lastServiceAt === undefined ? undefined : dayOf(new Date(lastServiceAt));
}

export function countsFromDay(item: MaintenanceItem): Day | undefined {
  return lastServiceDay(item) ?? item.start?.day;
}

export function countsFromReading(item: MaintenanceItem, meter: Meter): number {
  return item[METERS[meter].atLastService] ?? item.start?.[meter] ?? 0;
}

export function currentReading(item: MaintenanceItem, meter: Meter): number {
  return Math.max(item[meter] ?? 0, countsFromReading(item, meter));
}

export function metersOf(item: MaintenanceItem): Meter[] {
  return METER_NAMES.filter((meter) => item[METERS[meter].interval]);
}

function wearOf(measure: Wear['measure'], used: number, interval: number | undefined): Wear[] {
  if (!interval) return [];
  // Due soon is the last tenth of the interval, compared without dividing.
  const urgency = used >= interval ? 'due' : used * 10 >= interval * 9 ? 'soon' : 'fine';
  return [{ measure, used, interval, urgency }];
}

const share = (wear: Wear | undefined): number => (wear ? wear.used / wear.interval : 0);

export function dueOf(item: MaintenanceItem, today: Day): ItemDue {
  const since = countsFromDay(item);
  const wear = [
    ...(since ? wearOf('days', daysBetween(since, today), item.intervalDays) : []),
    ...METER_NAMES.flatMap((meter) =>
      wearOf(
        meter,
        currentReading(item, meter) - countsFromReading(item, meter),
        item[METERS[meter].interval],
      ),
    ),
  ].sort((a, b) => share(b) - share(a));
  return { item, wear, urgency: item.archived ? 'fine' : (wear[0]?.urgency ?? 'fine') };
}

/** The most pressing first, and archived items last. */
export function dueOfAll(items: readonly MaintenanceItem[], today: Day): ItemDue[] {
  const rank = ({ item, wear }: ItemDue): number => (item.archived ? -1 : share(wear[0]));
  return items.map((item) => dueOf(item, today)).sort((a, b) => rank(b) - rank(a));
}
