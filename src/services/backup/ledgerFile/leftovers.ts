import type { Repository } from '../../../data/repository';
import { emptyFolder } from '../../files';
import { backupQueue } from '../backupQueue';
import { PICKED_FOLDER } from '../checkedRecords';
import { settleRestore } from '../settling';
import { UNFINISHED_FOLDER } from '../storedBackups';
import { tidyCopies } from './dailyCopies';
import type { Storage } from './databases';

/** Where src/native/database.web.ts keeps its copy for long work. Release 2.0.0 kept it beside the ledger. */
const SNAPSHOT = { folder: 'snapshot', besideLedger: 'snapshot.db' };

/** Removes the part-files that a kill has left. Launch starts it, and does not wait for it. */
export function clearLeftovers(storage: Storage, repository: Repository): Promise<void> {
  return backupQueue.run(async () => {
    for (const folder of [UNFINISHED_FOLDER, PICKED_FOLDER]) await emptyFolder(storage.devices.files, folder);
    await storage.databases.remove(SNAPSHOT.besideLedger);
    await tidyCopies(storage);
    await settleRestore(repository, storage.devices.files);
    // Last, because the page before a reload can hold these files for a moment more.
    await emptyFolder(storage.devices.files, SNAPSHOT.folder);
  });
}
