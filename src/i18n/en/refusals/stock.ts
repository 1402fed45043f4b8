import type { StockRefusal } from '../../../domain/refusals/stock';

export const stock = {
  zeroStock: 'Enter a number above 0, such as 250 or 18.9',
  notAPurchase: 'Only a purchase can be changed. Adjust the stock to correct anything else.',
  rangeBackwards: 'The last day cannot be before the first',
  reportTooLong: 'These dates hold more orders than one report can. Pick a shorter range.',
} as const satisfies Record<StockRefusal, string>;
