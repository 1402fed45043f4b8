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

/** These read whole tables on purpose, and run only when the owner asks. */
export class AuditQueries extends Queries {
  readonly dates = new DateQueries(this.connection);

  /** How many records fail the check, and the newest of them. */
  async check(name: CheckName, limit: number): Promise<{ count: number; findings: Finding[] }> {
    const rows = await this.connection.query<Finding & { count: number }>(
      `SELECT *, count(*) OVER () AS count FROM (${CHECKS[name].sql}) ORDER BY id DESC LIMIT CAST(?1 AS INTEGER)`,
      [limit],
    );
    const findings = rows.map(({ id, label, stored, recomputed }) => ({ id, label, stored, recomputed }));
    return { count: rows[0]?.count ?? 0, findings };
  }
}
