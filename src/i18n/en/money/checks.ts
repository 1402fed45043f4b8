export const moneyChecks = {
  orderPaid: { title: 'Amounts paid', hint: 'The amount paid is not the sum of its payments.' },
  orderStatus: {
    title: 'Order balances',
    hint: 'It is overpaid, closed with money outstanding, or owed by nobody.',
  },
} as const;
