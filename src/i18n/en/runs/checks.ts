export const runsChecks = {
  orderOnRun: {
    title: 'Orders on runs',
    hint: 'The order and its run disagree on whether it is waiting there.',
  },
  runCash: { title: 'Cash on runs', hint: 'The cash at its stops is not the sum of its payments.' },
  remittanceExpected: {
    title: 'Cash expected',
    hint: 'The remittance does not match the cash at its stops.',
  },
  remittanceDifference: {
    title: 'Shortages and overages',
    hint: 'The difference is not received less expected.',
  },
  runLock: { title: 'Remitted runs', hint: 'The run is locked without a remittance, or open with one.' },
  flaggedRun: {
    title: 'Unreadable cash on runs',
    hint: 'Its amount could not be read from a backup, so it counts as ₱0.00.',
  },
} as const;
