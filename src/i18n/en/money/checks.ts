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
  closeExpected: {
    title: 'Closes',
    hint: 'The expected cash is not the float, plus all that came in, less all that went out.',
  },
  closeSequence: { title: 'Floats', hint: 'This close does not begin where the one before it ended.' },
  runCashInDrawer: {
    title: 'Cash from runs',
    hint: 'What entered the drawer is not what was received from the driver.',
  },
  paidOut: { title: 'Paid-outs', hint: 'The expense is not what left the drawer for it.' },
} as const;
