import type { Collection } from '../../../domain/records';

/** The screens that open one record by its id. */
export type RecordScreen =
  'Order' | 'Customer' | 'Supply' | 'Run' | 'EditProduct' | 'EditExpense' | 'MaintenanceItem';

/** One check of Check my data. Its title and hint are in the area's src/i18n/en/<area>/checks.ts. */
export interface Check {
  /** Selects a row for each record that fails. Build it with `compare`, `list` or `flagged`. */
  sql: string;
  /** The screen that shows the record with the row's id. */
  opens?: RecordScreen;
  /** The two figures that it compares are centavos, not counts. */
  pesos?: boolean;
}

export type Checks = Record<string, Check>;

/** An amount that a backup could not read is stored as 0. Sums skip its record, which is listed as flagged. */
export const READABLE = 'flagged IS NOT 1';

export const ORDER_LABEL = "'#' || number";

/** The rows of `from` whose stored figure differs from the recomputed one. Each argument is SQL. */
export const compare = (label: string, stored: string, recomputed: string, from: string): string =>
  `SELECT * FROM (SELECT id, ${label} AS label, ${stored} AS stored, coalesce(${recomputed}, 0) AS recomputed
   FROM ${from}) WHERE stored <> recomputed`;

/** Every row of `from`, with no figures. */
export const list = (label: string, from: string): string =>
  `SELECT id, ${label} AS label, NULL AS stored, NULL AS recomputed FROM ${from}`;

export const flagged = (table: Collection, label: string): string =>
  list(label, `${table} WHERE flagged = 1`);
