import { list, type Checks } from './check';

export const MAINTENANCE_CHECKS = {
  flaggedService: {
    opens: 'MaintenanceItem',
    sql: list(
      "name || ', ' || date",
      `(SELECT itemId AS id, name, date FROM maintenanceLogs JOIN maintenanceItems ON maintenanceItems.id = itemId
        WHERE flagged = 1)`,
    ),
  },
} satisfies Checks;
