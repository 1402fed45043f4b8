export { MaintenanceAlerts } from './MaintenanceAlerts';
