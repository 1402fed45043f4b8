export const customersChecks = {
  flaggedCustomer: {
    title: 'Unreadable own prices',
    hint: 'Its amount could not be read from a backup, so it counts as ₱0.00. Open the customer and enter it again.',
  },
} as const;
