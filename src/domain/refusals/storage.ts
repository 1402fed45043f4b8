type DatabaseRefusal = 'databaseNewer' | 'databaseDamaged' | 'damageFound' | 'copyDamaged' | 'openElsewhere';

type BundleRefusal =
  | 'notABackup'
  | 'backupRepacked'
  | 'backupDamaged'
  | 'backupCutShort'
  | 'backupNewer'
  | 'backupTooLarge'
  | 'backupUnsafeName'
  | 'backupCountsDiffer'
  | 'backupBadRecord'
  | 'backupBrokenLink'
  | 'backupLacksImage'
  | 'backupNoOwner';

type WritingRefusal = 'noSpace' | 'ledgerTooLarge' | 'backupUnverified' | 'folderCopyFailed' | 'cancelled';

export type StorageRefusal = DatabaseRefusal | BundleRefusal | WritingRefusal;
