export type StorageRefusal = 'databaseNewer';
