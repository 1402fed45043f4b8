export type PeopleRefusal =
  'notAllowed' | 'invalidPin' | 'wrongPin' | 'pinDelay' | 'wrongRecoveryCode' | 'lastOwner' | 'driverHasRuns';
