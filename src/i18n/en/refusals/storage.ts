import type { StorageRefusal } from '../../../domain/refusals/storage';

export const storage = {
  databaseNewer: 'This ledger was saved by a newer version of the app. Update the app to open it.',
  openElsewhere: 'The ledger is open in another tab. Use that tab, or close it and try again.',
} as const satisfies Record<StorageRefusal, string>;
