export type StorageRefusal = 'databaseNewer' | 'openElsewhere';
