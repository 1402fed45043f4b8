export const stationChecks = {
  references: { title: 'Missing records', hint: 'A record in this list refers to one that is not there.' },
} as const;
