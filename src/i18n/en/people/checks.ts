export const payChecks = {
  payEarned: {
    title: 'Pay slips',
    hint: 'What the slip says was earned differs from its runs at its rates.',
  },
  payAdvances: {
    title: 'Cash advances on pay slips',
    hint: 'The advances that the slip deducted and carried forward differ from those that were given.',
  },
  payShortages: {
    title: 'Shortages on pay slips',
    hint: 'The shortages that the slip deducted and left open differ from those on the runs.',
  },
  payExpense: { title: 'Expenses for pay', hint: 'The expense differs from its pay slip or cash advance.' },
  flaggedPay: {
    title: 'Unreadable pay',
    hint: "A rate or an amount could not be read from a backup, so it counts as ₱0.00. Enter it again on the driver's record.",
  },
} as const;
