export type SpendingRefusal =
  | 'expenseOnRun'
  | 'intervalRequired'
  | 'invalidInterval'
  | 'invalidReading'
  | 'readingBelowService'
  | 'itemHasServices';
