import type { StorageRefusal } from '../../../domain/refusals/storage';

export const storage = {
  databaseNewer: 'This ledger was saved by a newer version of the app. Update the app to open it.',
  databaseDamaged: 'Part of the ledger on this device cannot be read. Nothing has been erased.',
  damageFound: 'Part of the ledger on this device is damaged. Close the app and open it again to recover it.',
  copyDamaged: 'That copy is damaged too. Choose another, or a backup file.',
  openElsewhere: 'The ledger is open in another tab. Use that tab, or close it and try again.',

  notABackup: 'This is not a Water Station Ledger backup. Choose a file that ends in .akback.',
  backupRepacked:
    'This backup is inside another zip, or was zipped again with a password or an unusual method. Choose the .akback file itself.',
  backupDamaged: 'This backup is damaged and cannot be read. Try another copy of it.',
  backupCutShort: 'This backup is incomplete: its end is missing. Download or copy it again.',
  backupNewer: 'This backup was made by a newer version of the app. Update the app, then restore it.',
  backupTooLarge:
    'This backup is too large. The limits are 4 GB in all, 2 GB of records, 65,000 photos and 64 MB a photo.',
  backupUnsafeName:
    'This backup holds a file with an unsafe name, so it was not made by this app. Use another.',
  backupCountsDiffer:
    'This backup does not hold the number of records that it lists ({{collection}}). Try another copy of it.',
  backupBadRecord:
    'This backup has a record that cannot be read ({{collection}} {{id}}, “{{field}}”). Try another copy of it.',
  backupBrokenLink:
    'This backup refers to a record that it does not hold ({{collection}} {{id}}). Try another copy of it.',
  backupLacksImage: 'This backup has lost a receipt photo ({{name}}). Try another copy of it.',
  backupNoOwner: 'This backup has no owner profile, so nobody could manage the station. Use another.',

  noSpace: 'There is not enough space on this device. Free at least {{megabytes}} MB and try again.',
  ledgerTooLarge: 'The ledger is too large for one backup file. The limits are 4 GB and 65,000 photos.',
  backupUnverified:
    'A backup of this device’s records did not read back correctly, so it was not kept. Run “Check my data”, then try again.',
  folderCopyFailed: 'The file did not arrive whole in that folder. Check that it has space, and try again.',
  cancelled: 'Cancelled.',
} as const satisfies Record<StorageRefusal, string>;
