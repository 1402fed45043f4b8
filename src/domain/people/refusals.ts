export type PeopleRefusal =
  'notAllowed' | 'invalidPin' | 'wrongPin' | 'pinDelay' | 'wrongRecoveryCode' | 'lastOwner' | 'driverHasRuns' | 'noPayRates' | 'payStartFixed' | 'payRatesInUse' | 'nothingToPayDriver' | 'payTooLarge' | 'moreThanShortages' | 'moreThanOwedToDriver' | 'laterPaySlip';
