import type { Repository } from '../../../data/repository';
import { Refusal, refuse } from '../../../domain/refusal';
import type { FileStore } from '../../devices';
import { emptyFolder, writeWhole } from '../../files';

const FOLDER = 'damage';

/**
 * Kept outside the database, for the next launch. "found": a check failed, though the ledger may still open.
 * "replacing": a recovery began and has not finished, so whatever is there must not pass for the ledger.
 */
export type DamageMark = 'found' | 'replacing';

export async function damageMark(files: FileStore): Promise<DamageMark | undefined> {
  const marks = await files.list(FOLDER);
  return (['replacing', 'found'] as const).find((mark) => marks.includes(mark));
}

export function markDamage(files: FileStore, mark: DamageMark): Promise<void> {
  return writeWhole(files, `${FOLDER}/${mark}`, new Uint8Array());
}

export function clearDamage(files: FileStore): Promise<void> {
  return emptyFolder(files, FOLDER);
}

/** When work that reads the whole ledger fails, finds out whether the database is the cause. */
export async function noticingDamage<T>(
  repository: Repository,
  files: FileStore,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const explained = error instanceof Refusal && error.reason !== 'backupUnverified';
    if (explained || (await repository.read((store) => store.backup.isSound()))) throw error;
    await markDamage(files, 'found');
    refuse('damageFound');
  }
}
