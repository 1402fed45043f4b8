import type { Connection } from '../../../data/connection';
import { storedVersion } from '../../../data/migrations';
import { openRepository, type Repository } from '../../../data/repository';
import { isSound } from '../../../data/soundness';
import { SCHEMA_VERSION } from '../../../domain/records';
import { demand, Refusal, refuse } from '../../../domain/refusal';
import type { FileStore } from '../../devices';
import { demandFreeSpace } from '../freeSpace';
import type { Watch } from '../pace';
import { settleRestore } from '../settling';
import { SET_ASIDE_FOLDER } from '../storedBackups';
import { listCopies } from './dailyCopies';
import { damageMark } from './damage';
import { LEDGER, type Storage } from './databases';
import { upgradeLedger } from './upgrading';

export interface OpenLedger {
  connection: Connection;
  repository: Repository;
}

async function hadLedger(files: FileStore): Promise<boolean> {
  return (await listCopies(files)).length > 0 || (await files.list(SET_ASIDE_FOLDER)).length > 0;
}

/**
 * Opens the ledger in a time that does not grow with it, but for an upgrade, which `watch` follows. One that is
 * damaged or newer is refused and left as it is.
 */
export async function openLedger(storage: Storage, watch: Watch = {}): Promise<OpenLedger> {
  const { databases, devices } = storage;
  const { files } = devices;
  await databases.started?.();
  demand(!(await damageMark(files)), 'databaseDamaged');
  const connection = await databases.open(LEDGER);
  try {
    const version = await storedVersion(connection);
    // An empty database beside copies of a full one is a lost file, not a first launch.
    demand(version > 0 || !(await hadLedger(files)), 'databaseDamaged');
    const older = version > 0 && version < SCHEMA_VERSION;
    const repository = await (older
      ? upgradeLedger(storage, connection, watch)
      : openRepository(connection, undefined, { upToDate: version === SCHEMA_VERSION }));
    const unsettled = await repository.read(({ backup }) =>
      backup.touchEveryTable().then(() => backup.imagesWaiting()),
    );
    // Files that cannot be moved now must not keep the station from selling.
    if (unsettled) await settleRestore(repository, files).catch(() => undefined);
    return { connection, repository };
  } catch (error) {
    // A full disk fails here too, and that ledger needs space, not replacing.
    await connection.reopenIfFailed?.();
    const damaged = !(error instanceof Refusal) && !(await isSound(connection));
    await connection.close();
    if (damaged) {
      await demandFreeSpace(files, 0);
      refuse('databaseDamaged');
    }
    throw error;
  }
}
