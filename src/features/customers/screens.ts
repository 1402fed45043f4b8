import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';
import { CustomerContainer } from './CustomerContainer';
import { CustomerFormContainer } from './CustomerFormContainer';
import { CustomersContainer } from './CustomersContainer';
import { ReceivablesContainer } from './ReceivablesContainer';

const lazy = lazyParts(() => import('./lazyScreens'));
const ImportContainer = lazy('ImportContainer');

// prettier-ignore
export const CUSTOMERS_SCREENS = {
  Customers: { path: 'customers', permission: 'counter', container: () => CustomersContainer, icon: 'users', label: 'common.screens.customers' },
  Receivables: { path: 'receivables', permission: 'counter', container: () => ReceivablesContainer, under: 'Customers' },
  NewCustomer: { path: 'customers/new', permission: 'counter', container: () => CustomerFormContainer, under: 'Customers' },
  ImportCustomers: { path: 'customers/import', permission: 'manage', container: () => ImportContainer, under: 'Customers' },
  Customer: { path: 'customers/:id', permission: 'counter', container: () => CustomerContainer, under: 'Customers' },
  EditCustomer: { path: 'customers/:id/edit', permission: 'counter', container: () => CustomerFormContainer, under: 'Customers' },
} as const satisfies ScreenTable;
