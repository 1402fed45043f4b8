export const ordersChecks = {
  orderTotal: { title: 'Order totals', hint: 'The total is not the sum of its items.' },
  flaggedOrder: {
    title: 'Unreadable orders or payments',
    hint: 'Its amount could not be read from a backup, so it counts as ₱0.00.',
  },
} as const;
