import type { StorageRefusal } from '../../../domain/refusals/storage';

export const storage = {
  databaseNewer: 'This ledger was saved by a newer version of the app. Update the app to open it.',
} as const satisfies Record<StorageRefusal, string>;
