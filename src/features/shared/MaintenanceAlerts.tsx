export function MaintenanceAlerts(): null {
  return null;
}
