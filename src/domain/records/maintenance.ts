import { boolean, choice, count, day, group, instant, money, optional, reference, text } from '../fields';
import { flagged, id, key, note } from './common';

export const MAINTENANCE_KINDS = ['filter', 'vehicle', 'equipment'] as const;

export const MAINTENANCE_RECORDS = {
  maintenanceItems: {
    id,
    name: text,
    kind: choice(MAINTENANCE_KINDS),
    intervalDays: optional(count),
    intervalKm: optional(count),
    lastServiceAt: optional(instant),
    lastOdometer: optional(count),
    intervalLitres: optional(count),
    lastLitres: optional(count),
    /** The latest readings taken without a service. */
    odometer: optional(count),
    litres: optional(count),
    /** Where an item that was never serviced counts from. */
    start: optional(group({ day, odometer: optional(count), litres: optional(count) })),
    archived: optional(boolean),
    /** When those readings were taken. Version 1 kept no day, and also copied each service's reading there. */
    readOn: optional(group({ odometer: optional(day), litres: optional(day) })),
  },
  maintenanceLogs: {
    id,
    itemId: reference('maintenanceItems'),
    date: day,
    costCentavos: money,
    odometer: optional(count),
    note,
    receiptId: optional(reference('receipts')),
    litres: optional(count),
    key,
    flagged,
  },
};
