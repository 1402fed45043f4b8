import type { Repository } from '../../data/repository';
import type { FileStore } from '../devices';
import { emptyFolder, receiptPath, RECEIPTS_FOLDER, sizeOf } from '../files';
import { INCOMING } from './images';
import { damageMark } from './ledgerFile/damage';
import { keepBeforeRestore, nextSetAsidePath } from './storedBackups';

const REPLACED_FOLDER = 'replaced';
/** The backup of what a restore replaces waits here, so that a restore that never ends takes no place in the list. */
export const REPLACED = { path: `${REPLACED_FOLDER}/backup`, ifFaulty: `${REPLACED_FOLDER}/faulty` };

const SET_ASIDE_IMAGES = 'set-aside-receipts';

async function keepReplaced(files: FileStore): Promise<void> {
  const isThere = async (path: string): Promise<boolean> => (await sizeOf(files, path)) !== undefined;
  if (await isThere(REPLACED.path)) await keepBeforeRestore(files, REPLACED.path);
  if (await isThere(REPLACED.ifFaulty))
    await files.move(REPLACED.ifFaulty, await nextSetAsidePath(files, 'akback'));
}

/** The photos of a damaged ledger are in no backup, so they are set aside as it was. */
async function dropImagesBut(files: FileStore, names: readonly string[]): Promise<void> {
  if ((await damageMark(files)) !== 'replacing') return emptyFolder(files, RECEIPTS_FOLDER, names);
  const kept = new Set(names);
  for (const name of await files.list(RECEIPTS_FOLDER))
    if (!kept.has(name)) await files.move(receiptPath(name), `${SET_ASIDE_IMAGES}/${name}`);
}

/**
 * Makes the files agree with the records. Files cannot join a transaction, so a restore commits a mark with its
 * records: with the mark the waiting files move in, and without it they are dropped. It can stop at any point
 * and run again, and launch runs it.
 */
export async function settleRestore(repository: Repository, files: FileStore): Promise<void> {
  if (!(await repository.read((store) => store.backup.imagesWaiting()))) {
    await Promise.all([emptyFolder(files, INCOMING), emptyFolder(files, REPLACED_FOLDER)]);
    return;
  }
  await repository.note(async (store) => {
    await keepReplaced(files);
    for (const name of await files.list(INCOMING)) await files.move(`${INCOMING}/${name}`, receiptPath(name));
    await dropImagesBut(files, await store.backup.imageNames());
    await store.backup.markImagesWaiting(false);
  });
}
