export type AccountRefusal =
  'statementBackwards' | 'unknownPlaceholder' | 'reminderNeedsAmount' | 'invalidGcash';
