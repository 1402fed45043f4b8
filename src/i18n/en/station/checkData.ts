const FLAGGED = 'Its amount could not be read from a backup, so it counts as ₱0.00.';

export const checkData = {
  invite: 'Does everything add up?',
  intro:
    'Adds up every order, payment, stock move and container move again, and compares the result with the figures that the app shows. It changes nothing.',
  start: 'Check my data',
  again: 'Check again',
  checking: 'Checking every record',
  sound: 'Everything adds up',
  soundHint:
    'Balances, stock, containers and remittances all agree with the records behind them. Checked at {{time}}.',
  unsound: 'Records to look at: {{number}}',
  unsoundHint:
    'Export a backup before you correct anything, and keep your earlier ones. Checked at {{time}}.',
  compared: 'Shows {{stored}}, adds up to {{recomputed}}',
  more: 'And {{number}} more',
  checks: {
    orderTotal: { title: 'Order totals', hint: 'The total is not the sum of its items.' },
    orderPaid: { title: 'Amounts paid', hint: 'The amount paid is not the sum of its payments.' },
    orderStatus: {
      title: 'Order balances',
      hint: 'It is overpaid, closed with money outstanding, or owed by nobody.',
    },
    orderOnRun: {
      title: 'Orders on runs',
      hint: 'The order and its run disagree on whether it is waiting there.',
    },
    stock: { title: 'Stock on hand', hint: 'It is not the sum of its purchases, use and adjustments.' },
    gallonsHeld: { title: 'Gallons held', hint: 'The count is not the sum of what went out and came back.' },
    slimsHeld: { title: 'Slims held', hint: 'The count is not the sum of what went out and came back.' },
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
    flaggedProduct: { title: 'Unreadable prices', hint: `${FLAGGED} Open the product and enter it again.` },
    flaggedCustomer: {
      title: 'Unreadable own prices',
      hint: `${FLAGGED} Open the customer and enter it again.`,
    },
    flaggedOrder: { title: 'Unreadable orders or payments', hint: FLAGGED },
    flaggedRun: { title: 'Unreadable cash on runs', hint: FLAGGED },
    flaggedExpense: { title: 'Unreadable expenses', hint: `${FLAGGED} Open the expense and enter it again.` },
    flaggedService: {
      title: 'Unreadable service costs',
      hint: `${FLAGGED} Open the service and enter it again.`,
    },
    references: { title: 'Missing records', hint: 'A record in this list refers to one that is not there.' },
  },
} as const;
