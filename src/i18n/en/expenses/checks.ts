export const expensesChecks = {
  flaggedExpense: {
    title: 'Unreadable expenses',
    hint: 'Its amount could not be read from a backup, so it counts as ₱0.00. Open the expense and enter it again.',
  },
} as const;
