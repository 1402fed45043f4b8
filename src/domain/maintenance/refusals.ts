export type MaintenanceRefusal =
  'intervalRequired' | 'invalidInterval' | 'invalidReading' | 'readingBelowService' | 'itemHasServices';
