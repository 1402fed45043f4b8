export type StationRefusal = 'alreadySetUp' | 'notASample';
