import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';

const lazy = lazyParts(() => import('./lazyScreens'));
const ItemContainer = lazy('ItemContainer');
const ItemFormContainer = lazy('ItemFormContainer');
const MaintenanceContainer = lazy('MaintenanceContainer');
const ServiceFormContainer = lazy('ServiceFormContainer');

// prettier-ignore
export const MAINTENANCE_SCREENS = {
  Maintenance: { path: 'maintenance', permission: 'manage', container: () => MaintenanceContainer, under: 'More' },
  NewMaintenanceItem: { path: 'maintenance/new', permission: 'manage', container: () => ItemFormContainer, under: 'More' },
  MaintenanceItem: { path: 'maintenance/:id', permission: 'manage', container: () => ItemContainer, under: 'More' },
  EditMaintenanceItem: { path: 'maintenance/:id/edit', permission: 'manage', container: () => ItemFormContainer, under: 'More' },
  LogService: { path: 'maintenance/:id/service', permission: 'manage', container: () => ServiceFormContainer, under: 'More' },
} as const satisfies ScreenTable;
