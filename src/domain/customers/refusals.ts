import type { AccountRefusal } from './account/refusals';

export type CustomersRefusal =
  | AccountRefusal
  | 'customerOwes'
  | 'customerAwaitsDelivery'
  | 'customerHoldsContainers'
  | 'importTooLarge'
  | 'importTooManyRows'
  | 'importEmpty'
  | 'importNotAList'
  | 'importOldExcel'
  | 'importDamaged'
  | 'importBrokenQuote'
  | 'importNobodyNew'
  | 'importUsed';
