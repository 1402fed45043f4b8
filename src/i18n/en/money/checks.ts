export const moneyChecks = {
  orderPaid: { title: 'Amounts paid', hint: 'The amount paid is not the sum of its payments.' },
  orderStatus: {
    title: 'Order balances',
    hint: 'It is overpaid, closed with money outstanding, or owed by nobody.',
  },
  sumParts: {
    title: 'Money received',
    hint: 'The amount received is not what it paid, plus what was kept or handed back.',
  },
  account: {
    title: 'Customer balances',
    hint: 'The balance is not their orders, less what they paid and what was written off.',
  },
  advanceAndDebt: { title: 'Advances', hint: 'They have an advance and also owe money.' },
  deposit: { title: 'Deposits', hint: 'The deposit is not what was taken, less what was refunded or used.' },
} as const;
