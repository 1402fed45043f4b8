import { COLLECTIONS, type Collection } from '../../domain/records';
import { Queries } from '../sql';
import type { Check } from './audit/check';
import { CONTAINERS_CHECKS } from './audit/containers';
import { CUSTOMERS_CHECKS } from './audit/customers';
import { DateQueries } from './audit/dates';
import { EXPENSES_CHECKS } from './audit/expenses';
import { INVENTORY_CHECKS } from './audit/inventory';
import { MAINTENANCE_CHECKS } from './audit/maintenance';
import { MONEY_CHECKS } from './audit/money';
import { ORDERS_CHECKS } from './audit/orders';
import { RUNS_CHECKS } from './audit/runs';
import { STATION_CHECKS } from './audit/station';
import type { IdRange } from './backup/relinking';
import { PAY_CHECKS } from './runs/pay/checks';

/** One record that failed a check. */
export interface Finding {
  /** The id to open. For a payment it is the order's, for a remittance the run's, for a service the item's. */
  id: number;
  /** What the owner knows it by: a name, an order number or a day. */
  label: string;
  /** The figure that is stored, and what the raw records add up to. Null where a check compares no figures. */
  stored: number | null;
  recomputed: number | null;
}

const BY_NAME = {
  ...ORDERS_CHECKS,
  ...MONEY_CHECKS,
  ...RUNS_CHECKS,
  ...PAY_CHECKS,
  ...INVENTORY_CHECKS,
  ...CONTAINERS_CHECKS,
  ...CUSTOMERS_CHECKS,
  ...EXPENSES_CHECKS,
  ...MAINTENANCE_CHECKS,
  ...STATION_CHECKS,
};

export type CheckName = keyof typeof BY_NAME;
export const CHECKS: Record<CheckName, Check> = BY_NAME;
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

const EVERY_ID: IdRange = [Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER];

const inRange = (name: CheckName): string => `SELECT * FROM (${CHECKS[name].sql}) WHERE id BETWEEN ?1 AND ?2`;

/** These read whole tables on purpose, and run only when the owner asks. */
export class AuditQueries extends Queries {
  readonly dates = new DateQueries(this.connection);

  /** The table that the check can go through a range of ids at a time, if SQLite then reads only those rows. */
  async splitsBy(name: CheckName): Promise<Collection | undefined> {
    const plan = await this.connection.query<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${inRange(name)}`,
      EVERY_ID,
    );
    const steps = plan.map(({ detail }) => detail);
    if (steps.some((step) => /^SCAN (?!json_each|\(|CONSTANT)(?!.*VIRTUAL)|AUTOMATIC/.test(step)))
      return undefined;
    const tables = steps.flatMap(
      (step) => /^SEARCH (\w+) USING INTEGER PRIMARY KEY \(rowid>\? AND rowid<\?\)/.exec(step)?.[1] ?? [],
    );
    return tables.length === 1 ? COLLECTIONS.find((collection) => collection === tables[0]) : undefined;
  }

  /** How many records fail the check, and the newest of them. */
  async check(
    name: CheckName,
    limit: number,
    ids = EVERY_ID,
  ): Promise<{ count: number; findings: Finding[] }> {
    const rows = await this.connection.query<Finding & { count: number }>(
      `SELECT *, count(*) OVER () AS count FROM (${inRange(name)}) ORDER BY id DESC LIMIT CAST(?3 AS INTEGER)`,
      [...ids, limit],
    );
    const findings = rows.map(({ id, label, stored, recomputed }) => ({ id, label, stored, recomputed }));
    return { count: rows[0]?.count ?? 0, findings };
  }
}
