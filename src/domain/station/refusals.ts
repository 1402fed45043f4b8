export type StationRefusal =
  'alreadySetUp' | 'notASample' | 'dateNotConfirmed' | 'dayTooOld' | 'sameDay' | 'nothingOnDay';
