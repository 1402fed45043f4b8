import { boolean, choice, instant, integer, list, measure, optional, text } from '../fields';

export const STATION_RECORDS = {
  stations: {
    id: text,
    name: text,
    currency: choice(['PHP']),
    createdAt: instant,
    schemaVersion: integer,
    sample: optional(boolean),
    expenseCategories: list(text),
    defaultReorderLevel: measure,
    lastBackupAt: optional(instant),
    /** Where customers send e-wallet money. Reminders and statements give it. */
    gcash: optional(text),
    /** The owner's own reminder, with {name}, {amount} and {station} in it. */
    reminderWording: optional(text),
  },
};
