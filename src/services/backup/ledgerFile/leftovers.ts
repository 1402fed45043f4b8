import { emptyFolder } from '../../files';
import { backupQueue } from '../backupQueue';
import { UNFINISHED_FOLDER } from '../storedBackups';
import { tidyCopies } from './dailyCopies';
import type { Storage } from './databases';

/** Where src/native/pickFile.ts keeps its copy of a file while that is read. */
const PICKED_FOLDER = 'picked';

/** Removes the part-files that a kill has left. Launch starts it, and does not wait for it. */
export function clearLeftovers(storage: Storage): Promise<void> {
  return backupQueue.run(async () => {
    for (const folder of [UNFINISHED_FOLDER, PICKED_FOLDER]) await emptyFolder(storage.devices.files, folder);
    await tidyCopies(storage);
  });
}
