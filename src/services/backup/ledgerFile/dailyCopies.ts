import type { Connection } from '../../../data/connection';
import { storedVersion } from '../../../data/migrations';
import type { Repository } from '../../../data/repository';
import { isSound } from '../../../data/soundness';
import { dayOf } from '../../../domain/days';
import type { FileStore } from '../../devices';
import { writeWhole } from '../../files';
import { demandFreeSpace } from '../freeSpace';
import { markDamage } from './damage';
import type { Databases, Storage } from './databases';

/** An empty file here, named for its copy, says that the copy is whole and was checked. */
const FOLDER = 'copies';
const KEPT = 2;

export interface DailyCopy {
  number: number;
  madeAt: string;
}

/** One name more than is kept, so that a copy is never written over until a newer one has been checked. */
export function databaseOf({ number }: DailyCopy): string {
  return `copy-${number % (KEPT + 1)}.db`;
}

const markOf = ({ number, madeAt }: DailyCopy): string => `${FOLDER}/${number}-${Date.parse(madeAt)}`;

/** Newest first. */
export async function listCopies(files: FileStore): Promise<DailyCopy[]> {
  return (await files.list(FOLDER))
    .filter((name) => /^\d+-\d+$/.test(name))
    .map((name) => name.split('-').map(Number))
    .map(([number = 0, time = 0]) => ({ number, madeAt: new Date(time).toISOString() }))
    .sort((a, b) => b.number - a.number);
}

export async function withDatabase<T>(
  databases: Databases,
  name: string,
  work: (connection: Connection) => Promise<T>,
): Promise<T> {
  const connection = await databases.open(name);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

/** An empty database passes SQLite's check too. */
export async function holdsLedger(connection: Connection): Promise<boolean> {
  return (await isSound(connection)) && (await storedVersion(connection)) > 0;
}

async function dropOldCopies({ databases, devices }: Storage): Promise<void> {
  for (const copy of (await listCopies(devices.files)).slice(KEPT)) {
    await devices.files.remove(markOf(copy));
    await databases.remove(databaseOf(copy));
  }
}

/**
 * Copies the ledger unless that was done today. The copy is the one that is checked, so that sales need not wait.
 * If it fails, the older copies stay and the ledger itself is checked.
 */
export async function keepDailyCopy(
  storage: Storage,
  repository: Repository,
  ledger: Connection,
): Promise<void> {
  const { databases, devices } = storage;
  const [last] = await listCopies(devices.files);
  if (last && dayOf(new Date(last.madeAt)) === dayOf(devices.now())) return;
  if (!(await repository.read((store) => store.records.station()))) return;
  const copy = { number: (last?.number ?? 0) + 1, madeAt: devices.now().toISOString() };
  const name = databaseOf(copy);
  await dropOldCopies(storage);
  await databases.remove(name);
  await demandFreeSpace(devices.files, await repository.read((store) => store.backup.databaseBytes()));
  const made = await repository
    .read(() => databases.copy(ledger, name))
    .then(() => withDatabase(databases, name, holdsLedger))
    .catch(() => false);
  if (made) {
    await writeWhole(devices.files, markOf(copy), new Uint8Array());
    return dropOldCopies(storage);
  }
  await databases.remove(name);
  if (!(await repository.read((store) => store.backup.isSound()))) await markDamage(devices.files, 'found');
  throw new Error('The daily copy could not be made.');
}
