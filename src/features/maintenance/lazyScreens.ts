// Screens that are opened now and then. screens.ts loads them on first use.
export { ItemContainer } from './ItemContainer';
export { ItemFormContainer } from './ItemFormContainer';
export { MaintenanceContainer } from './MaintenanceContainer';
export { ServiceFormContainer } from './ServiceFormContainer';
