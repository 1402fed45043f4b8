export const inventoryChecks = {
  stock: {
    title: 'Stock on hand',
    hint: 'It is not the sum of its purchases, use and adjustments. Open it, tap Adjust stock and enter what you count.',
  },
  flaggedProduct: {
    title: 'Unreadable prices',
    hint: 'Its amount could not be read from a backup, so it counts as ₱0.00. Open the product and enter it again.',
  },
} as const;
