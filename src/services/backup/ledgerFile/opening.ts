import type { Connection } from '../../../data/connection';
import { storedVersion } from '../../../data/migrations';
import { openRepository, type Repository } from '../../../data/repository';
import { isSound } from '../../../data/soundness';
import { demand, Refusal, refuse } from '../../../domain/refusal';
import { demandFreeSpace } from '../freeSpace';
import { settleImages } from '../images';
import { listCopies } from './dailyCopies';
import { damageMark } from './damage';
import { LEDGER, type Storage } from './databases';

export interface OpenLedger {
  connection: Connection;
  repository: Repository;
}

/** Opens the ledger in a time that does not grow with it. One that is damaged or newer is refused and left as it is. */
export async function openLedger({ databases, devices }: Storage): Promise<OpenLedger> {
  const { files } = devices;
  demand(!(await damageMark(files)), 'databaseDamaged');
  const connection = await databases.open(LEDGER);
  try {
    // An empty database beside copies of a full one is a lost file, not a first launch.
    demand(
      (await storedVersion(connection)) > 0 || (await listCopies(files)).length === 0,
      'databaseDamaged',
    );
    const repository = await openRepository(connection);
    // These touch every table, and all that the first screen needs.
    await repository.read(async ({ records }) => [
      await records.station(),
      await records.all('profiles'),
      await records.counters(),
    ]);
    // Images that cannot be moved now must not keep the station from selling.
    await settleImages(repository, files).catch(() => undefined);
    return { connection, repository };
  } catch (error) {
    // A full disk fails here too, and that ledger needs space, not replacing.
    const damaged = !(error instanceof Refusal) && !(await isSound(connection));
    await connection.close();
    if (damaged) {
      await demandFreeSpace(files, 0);
      refuse('databaseDamaged');
    }
    throw error;
  }
}
