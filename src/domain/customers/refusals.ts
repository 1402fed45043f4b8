export type CustomersRefusal =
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
