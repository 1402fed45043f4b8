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
  },
};
