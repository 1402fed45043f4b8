import { databaseBytes, stationIn, type StationName } from '../../../data/anyVersion';
import type { Connection } from '../../../data/connection';
import { storedVersion } from '../../../data/migrations';
import type { Repository } from '../../../data/repository';
import { isSound, readsThrough } from '../../../data/soundness';
import { dayOf } from '../../../domain/days';
import { Refusal } from '../../../domain/refusal';
import type { FileStore } from '../../devices';
import { readJson, writeJson } from '../../files';
import { backupQueue } from '../backupQueue';
import { demandFreeSpace } from '../freeSpace';
import { givingWay } from '../longWork';
import { between, type Watch } from '../pace';
import { markDamage } from './damage';
import type { Databases, Storage } from './databases';

/** A file here, named for its copy, says that the copy is whole and was checked. It holds the copy's Label. */
const FOLDER = 'copies';
const KEPT = 2;

interface Label {
  /** Release 1.0 wrote none. The first launch after it adds them. */
  station?: StationName;
  beforeUpgrade?: boolean;
}

export interface DailyCopy extends Label {
  number: number;
  madeAt: string;
}

/** One name more than is kept, so that a copy is never written over until a newer one has been checked. */
export function databaseOf({ number }: Pick<DailyCopy, 'number'>): string {
  return `copy-${number % (KEPT + 1)}.db`;
}

const markOf = ({ number, madeAt }: DailyCopy): string => `${FOLDER}/${number}-${Date.parse(madeAt)}`;

/** Newest first. */
export async function listCopies(files: FileStore): Promise<DailyCopy[]> {
  const copies: DailyCopy[] = [];
  for (const name of await files.list(FOLDER)) {
    const [, number, time] = /^(\d+)-(\d+)$/.exec(name) ?? [];
    if (!number) continue;
    const label = await readJson<Label>(files, `${FOLDER}/${name}`);
    copies.push({ ...label, number: Number(number), madeAt: new Date(Number(time)).toISOString() });
  }
  return copies.sort((a, b) => b.number - a.number);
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

/** Keeps the copies that are given, and removes every other, with any that a kill left half made. */
async function keepOnly({ databases, devices }: Storage, kept: readonly DailyCopy[]): Promise<void> {
  for (const copy of await listCopies(devices.files))
    if (!kept.some(({ number }) => number === copy.number)) await devices.files.remove(markOf(copy));
  for (let number = 0; number <= KEPT; number++) {
    const name = databaseOf({ number });
    if (!kept.some((copy) => databaseOf(copy) === name)) await databases.remove(name);
  }
}

function mark(files: FileStore, copy: DailyCopy): Promise<void> {
  const { station, beforeUpgrade } = copy;
  return writeJson(files, markOf(copy), { station, beforeUpgrade } satisfies Label);
}

/** Names the station of each copy, drops those that are not needed, and gives the rest. */
export async function tidyCopies(storage: Storage): Promise<DailyCopy[]> {
  const { databases, devices } = storage;
  const copies = await listCopies(devices.files);
  for (const copy of copies.filter(({ station }) => !station)) {
    copy.station = await withDatabase(databases, databaseOf(copy), stationIn).catch(() => undefined);
    await mark(devices.files, copy);
  }
  const kept = copies.filter(({ station }) => !station?.sample).slice(0, KEPT);
  await keepOnly(storage, kept);
  return kept;
}

/** Adds a copy that `fill` writes and checks. If it fails, the older copies stay. */
export async function addCopy(
  storage: Storage,
  label: Label,
  fill: (name: string) => Promise<boolean>,
): Promise<boolean> {
  const older = await tidyCopies(storage);
  let number = (older[0]?.number ?? 0) + 1;
  while (older.some((copy) => databaseOf(copy) === databaseOf({ number }))) number++;
  const copy = { ...label, number, madeAt: storage.devices.now().toISOString() };
  let kept = older;
  try {
    if (!(await fill(databaseOf(copy)))) return false;
    await mark(storage.devices.files, copy);
    // Each try at an upgrade makes a copy, and they must not push out the days before.
    const useful = older.filter(({ beforeUpgrade }) => !(beforeUpgrade && label.beforeUpgrade));
    kept = [copy, ...useful].slice(0, KEPT);
    return true;
  } finally {
    await keepOnly(storage, kept);
  }
}

/** Copies the ledger and checks the copy. */
async function copyLedger(
  { databases }: Storage,
  repository: Repository,
  ledger: Connection,
  name: string,
  watch: Watch,
): Promise<boolean> {
  const checking = givingWay(watch, () => repository.idle(), 'copying');
  if (databases.inBrowser) {
    await databases.copy(ledger, name, between(checking, 0, 0.5));
    return withDatabase(databases, name, (copy) => readsThrough(copy, between(checking, 0.5, 1)));
  }
  await checking(0);
  await repository.snapshot(({ connection }) => databases.copy(connection, name));
  await checking(0.5);
  return withDatabase(databases, name, holdsLedger);
}

/**
 * Copies the ledger unless that was done today for this station. The sample is never copied. The copy is the one
 * that is checked, so that sales need not wait. If it fails, the ledger itself is checked.
 */
export function keepDailyCopy(
  storage: Storage,
  repository: Repository,
  ledger: Connection,
  watch: Watch = {},
): Promise<void> {
  const { files, now } = storage.devices;
  return backupQueue.run(async () => {
    const station = await repository.read(() => stationIn(ledger));
    if (!station || station.sample) return;
    const [last] = await listCopies(files);
    if (last?.station?.id === station.id && dayOf(new Date(last.madeAt)) === dayOf(now())) return;
    await demandFreeSpace(files, await repository.read(() => databaseBytes(ledger)));
    const made = await addCopy(storage, { station }, (name) =>
      copyLedger(storage, repository, ledger, name, watch).catch((error: unknown) => {
        if (error instanceof Refusal) throw error;
        return false;
      }),
    );
    if (made) return;
    if (!(await repository.read((store) => store.backup.isSound()))) await markDamage(files, 'found');
    throw new Error('The daily copy could not be made.');
  });
}
