import type { MoneyRefusal } from '../../domain/money/refusals';

export const money = {
  payment: {
    add: 'Add payment',
    owed: 'Owed',
    amount: 'Amount received',
    method: 'Paid by',
    day: 'Day paid',
    change: 'Change',
    left: 'Still owed',
    oldestFirst: 'It pays off the oldest orders first.',
    save: 'Save payment',
    saved: '{{amount}} paid',
    savedWithChange: '{{amount}} paid. Give {{change}} change.',
  },
} as const;

export const moneyRefusals = {
  nothingOwed: 'Nothing is owed.',
  paidBeforeOrder: 'That day is before the order was made. Pick a later day.',
  paymentVoided: 'This payment is already void.',
} as const satisfies Record<MoneyRefusal, string>;
