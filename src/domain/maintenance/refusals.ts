export type MaintenanceRefusal =
  | 'intervalRequired'
  | 'invalidInterval'
  | 'invalidReading'
  | 'readingBelowService'
  | 'readingBelowEarlier'
  | 'readingAboveLater'
  | 'serviceOutOfOrder'
  | 'itemHasServices';
