import type { Connection } from './connection';
import { AuditQueries } from './queries/audit';
import { BackupQueries } from './queries/backup';
import { ContainerQueries } from './queries/containers';
import { CustomerQueries } from './queries/customers';
import { ExpenseQueries } from './queries/expenses';
import { FigureQueries } from './queries/figures';
import { InventoryQueries } from './queries/inventory';
import { MaintenanceQueries } from './queries/maintenance';
import { MoneyQueries } from './queries/money';
import { OrderQueries } from './queries/orders';
import { PhoneQueries } from './queries/phone';
import { RecordQueries } from './queries/records';
import { RelatedQueries } from './queries/related';
import { ReportQueries } from './queries/reports';
import { RunQueries } from './queries/runs';
import { DriverQueries } from './queries/runs/drivers';
import { RouteQueries } from './queries/runs/routes';

const AREAS = {
  audit: AuditQueries,
  backup: BackupQueries,
  containers: ContainerQueries,
  customers: CustomerQueries,
  drivers: DriverQueries,
  expenses: ExpenseQueries,
  figures: FigureQueries,
  inventory: InventoryQueries,
  maintenance: MaintenanceQueries,
  money: MoneyQueries,
  orders: OrderQueries,
  phone: PhoneQueries,
  records: RecordQueries,
  related: RelatedQueries,
  reports: ReportQueries,
  routes: RouteQueries,
  runs: RunQueries,
};

export const AREA_INDEXES = Object.values(AREAS).flatMap(({ indexes }) => indexes);

/** The queries that a use case may run, by area. */
export type Store = { [Area in keyof typeof AREAS]: InstanceType<(typeof AREAS)[Area]> };

export function createStore(connection: Connection): Store {
  const areas = Object.entries(AREAS).map(([area, AreaQueries]) => [area, new AreaQueries(connection)]);
  return Object.fromEntries(areas) as Store;
}
