import type { Connection } from './connection';
import { AuditQueries } from './queries/audit';
import { BundleQueries } from './queries/bundle';
import { ContainerQueries } from './queries/containers';
import { CustomerQueries } from './queries/customers';
import { DriverQueries } from './queries/drivers';
import { ExpenseQueries } from './queries/expenses';
import { FigureQueries } from './queries/figures';
import { InventoryQueries } from './queries/inventory';
import { MaintenanceQueries } from './queries/maintenance';
import { OrderQueries } from './queries/orders';
import { RecordQueries } from './queries/records';
import { ReportQueries } from './queries/reports';
import { RouteQueries } from './queries/routes';
import { RunQueries } from './queries/runs';
import { SurroundingQueries } from './queries/surroundings';

const AREAS = {
  audit: AuditQueries,
  bundle: BundleQueries,
  containers: ContainerQueries,
  customers: CustomerQueries,
  drivers: DriverQueries,
  expenses: ExpenseQueries,
  figures: FigureQueries,
  inventory: InventoryQueries,
  maintenance: MaintenanceQueries,
  orders: OrderQueries,
  records: RecordQueries,
  reports: ReportQueries,
  routes: RouteQueries,
  runs: RunQueries,
  surroundings: SurroundingQueries,
};

/** The queries that a use case may run, by area. */
export type Store = { [Area in keyof typeof AREAS]: InstanceType<(typeof AREAS)[Area]> };

export function createStore(connection: Connection): Store {
  const areas = Object.entries(AREAS).map(([area, AreaQueries]) => [area, new AreaQueries(connection)]);
  return Object.fromEntries(areas) as Store;
}
