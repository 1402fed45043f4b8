import type { ParamsOf, ScreenName, ScreenRow, Tab } from '../context/navigation';
import { BACKUP_SCREENS } from '../features/backup/screens';
import { CONTAINERS_SCREENS } from '../features/containers/screens';
import { CUSTOMERS_SCREENS } from '../features/customers/screens';
import { EXPENSES_SCREENS } from '../features/expenses/screens';
import { INSIGHTS_SCREENS } from '../features/insights/screens';
import { INVENTORY_SCREENS } from '../features/inventory/screens';
import { MAINTENANCE_SCREENS } from '../features/maintenance/screens';
import { MONEY_SCREENS } from '../features/money/screens';
import { ORDERS_SCREENS } from '../features/orders/screens';
import { PEOPLE_SCREENS } from '../features/people/screens';
import { REPORTS_SCREENS } from '../features/reports/screens';
import { RUNS_SCREENS } from '../features/runs/screens';
import { STATION_SCREENS } from '../features/station/screens';

const TABLE = {
  ...BACKUP_SCREENS,
  ...CONTAINERS_SCREENS,
  ...CUSTOMERS_SCREENS,
  ...EXPENSES_SCREENS,
  ...INSIGHTS_SCREENS,
  ...INVENTORY_SCREENS,
  ...MAINTENANCE_SCREENS,
  ...MONEY_SCREENS,
  ...ORDERS_SCREENS,
  ...PEOPLE_SCREENS,
  ...REPORTS_SCREENS,
  ...RUNS_SCREENS,
  ...STATION_SCREENS,
};

declare module '../context/navigation' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be merged into
  interface ScreenParams extends ParamsOf<typeof TABLE> {}
}

export const SCREENS: Record<ScreenName, ScreenRow> & Pick<typeof TABLE, Tab> = TABLE;
export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];
