export type DrawerRefusal =
  'moreThanCounted' | 'alreadyClosed' | 'nothingOver' | 'cannotTakeBack' | 'paidOutHasReceipt';
