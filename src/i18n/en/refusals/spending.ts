import type { SpendingRefusal } from '../../../domain/refusals/spending';

export const spending = {
  expenseOnRun: 'This was spent on a run that is remitted, so its amount and date cannot change.',
  intervalRequired: 'Enter at least one interval: days, km or litres',
  invalidInterval: 'Enter a whole number from 1 to {{max}}',
  invalidReading: 'Enter the reading as a whole number, such as 12,000',
  readingBelowService: 'Enter {{least}} or more, the reading that this item counts from',
  itemHasServices: 'This item has services on record. Archive it instead.',
} as const satisfies Record<SpendingRefusal, string>;
