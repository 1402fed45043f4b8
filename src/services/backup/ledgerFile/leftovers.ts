import { emptyFolder } from '../../files';
import { backupQueue } from '../backupQueue';
import { PICKED_FOLDER } from '../checkedRecords';
import { UNFINISHED_FOLDER } from '../storedBackups';
import { tidyCopies } from './dailyCopies';
import type { Storage } from './databases';

/** The copy that src/native/database.ts makes for long work in a browser. */
const SNAPSHOT = 'snapshot.db';

/** Removes the part-files that a kill has left. Launch starts it, and does not wait for it. */
export function clearLeftovers(storage: Storage): Promise<void> {
  return backupQueue.run(async () => {
    for (const folder of [UNFINISHED_FOLDER, PICKED_FOLDER]) await emptyFolder(storage.devices.files, folder);
    await storage.databases.remove(SNAPSHOT);
    await tidyCopies(storage);
  });
}
