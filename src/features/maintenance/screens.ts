import type { ScreenTable } from '../../context/navigation';
import { ItemContainer } from './ItemContainer';
import { ItemFormContainer } from './ItemFormContainer';
import { MaintenanceContainer } from './MaintenanceContainer';
import { ServiceFormContainer } from './ServiceFormContainer';

// prettier-ignore
export const MAINTENANCE_SCREENS = {
  Maintenance: { path: 'maintenance', permission: 'manage', container: () => MaintenanceContainer, under: 'More' },
  NewMaintenanceItem: { path: 'maintenance/new', permission: 'manage', container: () => ItemFormContainer, under: 'More' },
  MaintenanceItem: { path: 'maintenance/:id', permission: 'manage', container: () => ItemContainer, under: 'More' },
  EditMaintenanceItem: { path: 'maintenance/:id/edit', permission: 'manage', container: () => ItemFormContainer, under: 'More' },
  LogService: { path: 'maintenance/:id/service', permission: 'manage', container: () => ServiceFormContainer, under: 'More' },
} as const satisfies ScreenTable;
