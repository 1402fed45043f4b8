export const maintenanceChecks = {
  flaggedService: {
    title: 'Unreadable service costs',
    hint: 'Its amount could not be read from a backup, so it counts as ₱0.00. Open the service and enter it again.',
  },
} as const;
