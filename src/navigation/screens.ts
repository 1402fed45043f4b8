import type { ComponentType } from 'react';

import type { IconName } from '../components/Icon';
import type { Place, PlaceParams, Tab } from '../context/navigation';
import type { Permission } from '../domain/people/permissions';
import { BackupContainer } from '../features/backup/BackupContainer';
import { ContainersContainer } from '../features/containers/ContainersContainer';
import { CustomerContainer } from '../features/customers/CustomerContainer';
import { CustomerFormContainer } from '../features/customers/CustomerFormContainer';
import { CustomersContainer } from '../features/customers/CustomersContainer';
import { ExpenseFormContainer } from '../features/expenses/ExpenseFormContainer';
import { ExpensesContainer } from '../features/expenses/ExpensesContainer';
import { DashboardContainer } from '../features/insights/dashboard/DashboardContainer';
import { InsightsContainer } from '../features/insights/InsightsContainer';
import { ProductFormContainer } from '../features/inventory/ProductFormContainer';
import { ProductsContainer } from '../features/inventory/ProductsContainer';
import { SupplyContainer } from '../features/inventory/SupplyContainer';
import { SupplyFormContainer } from '../features/inventory/SupplyFormContainer';
import { ItemContainer } from '../features/maintenance/ItemContainer';
import { ItemFormContainer } from '../features/maintenance/ItemFormContainer';
import { MaintenanceContainer } from '../features/maintenance/MaintenanceContainer';
import { ServiceFormContainer } from '../features/maintenance/ServiceFormContainer';
import { ReceivablesContainer } from '../features/money/ReceivablesContainer';
import { EditOrderContainer } from '../features/orders/EditOrderContainer';
import { OrderContainer } from '../features/orders/OrderContainer';
import { OrdersContainer } from '../features/orders/OrdersContainer';
import { QuickOrderContainer } from '../features/orders/quickOrder/QuickOrderContainer';
import { ProfileFormContainer } from '../features/people/ProfileFormContainer';
import { ReportsContainer } from '../features/reports/ReportsContainer';
import { DriveContainer } from '../features/runs/driving/DriveContainer';
import { MyRunsContainer } from '../features/runs/driving/MyRunsContainer';
import { DeliveriesContainer } from '../features/runs/planning/DeliveriesContainer';
import { PlanRunContainer } from '../features/runs/planning/PlanRunContainer';
import { RunContainer } from '../features/runs/planning/RunContainer';
import { DriverRecordContainer } from '../features/runs/remitting/DriverRecordContainer';
import { RemitContainer } from '../features/runs/remitting/RemitContainer';
import { RouteFormContainer } from '../features/runs/routes/RouteFormContainer';
import { RoutesContainer } from '../features/runs/routes/RoutesContainer';
import { CheckDataContainer } from '../features/station/checkData/CheckDataContainer';
import { HubContainer } from '../features/station/MoreContainer';
import { SettingsContainer } from '../features/station/settings/SettingsContainer';
import { t } from '../i18n';

interface Route<P extends Place> {
  path: string;
  permission: Permission;
  /** A function, so that a screen's code first runs when it is opened. Its params are its props. */
  screen: () => ComponentType<PlaceParams[P] extends undefined ? object : NonNullable<PlaceParams[P]>>;
}

/** A tab has a label and an icon. Any other screen names the tab that stays lit under it. */
type Placing<P extends Place> = P extends Tab ? { label: string; icon: IconName } : { under: Tab };

// prettier-ignore
export const ROUTES: { [P in Place]: Route<P> & Placing<P> } = {
  Dashboard: { path: 'dashboard', permission: 'manage', screen: () => DashboardContainer, icon: 'home', label: t('common.places.dashboard') },
  QuickOrder: { path: 'quick-order', permission: 'counter', screen: () => QuickOrderContainer, icon: 'shopping-cart', label: t('common.places.quickOrder') },
  Orders: { path: 'orders', permission: 'counter', screen: () => OrdersContainer, icon: 'file-text', label: t('common.places.orders') },
  Deliveries: { path: 'deliveries', permission: 'counter', screen: () => DeliveriesContainer, icon: 'truck', label: t('common.places.deliveries') },
  Customers: { path: 'customers', permission: 'counter', screen: () => CustomersContainer, icon: 'users', label: t('common.places.customers') },
  MyRuns: { path: 'my-runs', permission: 'drive', screen: () => MyRunsContainer, icon: 'truck', label: t('common.places.myRuns') },
  More: { path: 'more', permission: 'manage', screen: () => HubContainer, icon: 'grid', label: t('common.places.more') },
  Receivables: { path: 'receivables', permission: 'counter', screen: () => ReceivablesContainer, under: 'Customers' },
  Order: { path: 'orders/:id', permission: 'counter', screen: () => OrderContainer, under: 'Orders' },
  EditOrder: { path: 'orders/:id/edit', permission: 'counter', screen: () => EditOrderContainer, under: 'Orders' },
  NewCustomer: { path: 'customers/new', permission: 'counter', screen: () => CustomerFormContainer, under: 'Customers' },
  Customer: { path: 'customers/:id', permission: 'counter', screen: () => CustomerContainer, under: 'Customers' },
  EditCustomer: { path: 'customers/:id/edit', permission: 'counter', screen: () => CustomerFormContainer, under: 'Customers' },
  PlanRun: { path: 'runs/new', permission: 'counter', screen: () => PlanRunContainer, under: 'Deliveries' },
  Run: { path: 'runs/:id', permission: 'counter', screen: () => RunContainer, under: 'Deliveries' },
  Drive: { path: 'runs/:id/drive', permission: 'drive', screen: () => DriveContainer, under: 'Deliveries' },
  Remit: { path: 'runs/:id/remit', permission: 'drive', screen: () => RemitContainer, under: 'Deliveries' },
  Routes: { path: 'routes', permission: 'counter', screen: () => RoutesContainer, under: 'Deliveries' },
  NewRoute: { path: 'routes/new', permission: 'counter', screen: () => RouteFormContainer, under: 'Deliveries' },
  EditRoute: { path: 'routes/:id', permission: 'counter', screen: () => RouteFormContainer, under: 'Deliveries' },
  Containers: { path: 'containers', permission: 'counter', screen: () => ContainersContainer, under: 'Deliveries' },
  DriverRecord: { path: 'drivers', permission: 'manage', screen: () => DriverRecordContainer, under: 'Deliveries' },
  Products: { path: 'products', permission: 'manage', screen: () => ProductsContainer, under: 'More' },
  NewProduct: { path: 'products/new', permission: 'manage', screen: () => ProductFormContainer, under: 'More' },
  EditProduct: { path: 'products/:id', permission: 'manage', screen: () => ProductFormContainer, under: 'More' },
  NewSupply: { path: 'supplies/new', permission: 'manage', screen: () => SupplyFormContainer, under: 'More' },
  Supply: { path: 'supplies/:id', permission: 'manage', screen: () => SupplyContainer, under: 'More' },
  EditSupply: { path: 'supplies/:id/edit', permission: 'manage', screen: () => SupplyFormContainer, under: 'More' },
  Expenses: { path: 'expenses', permission: 'manage', screen: () => ExpensesContainer, under: 'More' },
  NewExpense: { path: 'expenses/new', permission: 'manage', screen: () => ExpenseFormContainer, under: 'More' },
  EditExpense: { path: 'expenses/:id', permission: 'manage', screen: () => ExpenseFormContainer, under: 'More' },
  Maintenance: { path: 'maintenance', permission: 'manage', screen: () => MaintenanceContainer, under: 'More' },
  NewMaintenanceItem: { path: 'maintenance/new', permission: 'manage', screen: () => ItemFormContainer, under: 'More' },
  MaintenanceItem: { path: 'maintenance/:id', permission: 'manage', screen: () => ItemContainer, under: 'More' },
  EditMaintenanceItem: { path: 'maintenance/:id/edit', permission: 'manage', screen: () => ItemFormContainer, under: 'More' },
  LogService: { path: 'maintenance/:id/service', permission: 'manage', screen: () => ServiceFormContainer, under: 'More' },
  Insights: { path: 'insights', permission: 'manage', screen: () => InsightsContainer, under: 'More' },
  Reports: { path: 'reports', permission: 'manage', screen: () => ReportsContainer, under: 'More' },
  Backup: { path: 'backup', permission: 'manage', screen: () => BackupContainer, under: 'More' },
  CheckData: { path: 'check', permission: 'manage', screen: () => CheckDataContainer, under: 'More' },
  Settings: { path: 'settings', permission: 'manage', screen: () => SettingsContainer, under: 'More' },
  NewProfile: { path: 'profiles/new', permission: 'manage', screen: () => ProfileFormContainer, under: 'More' },
  EditProfile: { path: 'profiles/:id', permission: 'manage', screen: () => ProfileFormContainer, under: 'More' },
};

export const PLACES = Object.keys(ROUTES) as Place[];
