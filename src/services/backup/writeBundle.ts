import type { Store } from '../../data/store';
import { sumOf } from '../../domain/quantity';
import { COLLECTIONS, SCHEMA_VERSION, type Station } from '../../domain/records';
import { demand, Refusal, refuse } from '../../domain/refusal';
import type { Devices, FileStore } from '../devices';
import { closing, emptyFolder, receiptPath, RECEIPTS_FOLDER, sizeOf, withFile } from '../files';
import { APP_NAME, DATA_ENTRY, MANIFEST_ENTRY, type Manifest } from './format';
import { blameFullDisk, demandFreeSpace } from './freeSpace';
import { inspect } from './inspect';
import { counting, type Pace } from './pace';
import { UNFINISHED_FOLDER } from './storedBackups';
import type { Take } from './zip/bytes';
import { listZip, readEntry, readPieces } from './zip/reader';
import { writeZip, type NewEntry } from './zip/writer';

/** A bundle gets its own name only once it has been read back. */
const UNFINISHED = `${UNFINISHED_FOLDER}/bundle`;
/** A generous guess at a compressed record. */
const BYTES_A_RECORD = 30;
/** How many bytes of an image take as long as one record. It only shapes the progress bar. */
const RECORD_WORK = 2000;

export interface BundlePlan {
  station: Station;
  manifest: Manifest;
  imageSizes: Map<string, number>;
  records: number;
  /** About how large the file will be. */
  bytes: number;
}

/** The ledger must not change between this and writeBundle. */
export async function planBundle(store: Store, devices: Devices, automatic: boolean): Promise<BundlePlan> {
  const station = await store.records.station();
  demand(station, 'notFound');
  const imageSizes = new Map<string, number>();
  const missingImages: string[] = [];
  for (const name of await store.backup.imageNames()) {
    const size = await sizeOf(devices.files, receiptPath(name));
    if (size === undefined) missingImages.push(name);
    else imageSizes.set(name, size);
  }
  const counts = await store.backup.counts();
  const counters = await store.records.countersPastRecords();
  const records = sumOf(Object.values(counts), Number);
  return {
    // A restore takes the last backup's time from the manifest, unless that backup never left the device.
    station: automatic ? station : { ...station, lastBackupAt: undefined },
    manifest: {
      app: APP_NAME,
      schemaVersion: SCHEMA_VERSION,
      exportedAt: devices.now().toISOString(),
      counts,
      ...(Object.keys(counters).length > 0 && { counters }),
      ...(missingImages.length > 0 && { missingImages }),
      ...(automatic && {
        automatic: {
          stationName: station.name,
          noNewWork: station.sample || (await store.backup.isAsRestored()),
        },
      }),
    },
    imageSizes,
    records,
    bytes: records * BYTES_A_RECORD + sumOf([...imageSizes.values()], Number),
  };
}

type Advance = (work: number) => Promise<void>;

async function writeData(store: Store, station: Station, write: Take, advance: Advance): Promise<void> {
  const encoder = new TextEncoder();
  const put = (text: string): Promise<void> => write(encoder.encode(text));
  await put(`{\n"stations":[\n${JSON.stringify(station)}`);
  for (const collection of COLLECTIONS) {
    if (collection === 'stations') continue;
    await put(`\n],\n"${collection}":[`);
    for (let after: number | undefined, page; (page = await store.backup.linesAfter(collection, after));) {
      await put(`${after === undefined ? '' : ','}\n${page.lines}`);
      await advance(page.count * RECORD_WORK);
      after = page.lastId;
    }
  }
  await put('\n]\n}\n');
}

function entriesOf(store: Store, files: FileStore, plan: BundlePlan, pace: Pace): NewEntry[] {
  const advance = counting(pace, plan.records * RECORD_WORK + sumOf([...plan.imageSizes.values()], Number));
  const manifest = new TextEncoder().encode(JSON.stringify(plan.manifest));
  const image = ([name, size]: [string, number]): NewEntry => ({
    name: `${RECEIPTS_FOLDER}/${name}`,
    compress: false,
    async fill(write) {
      await withFile(files, receiptPath(name), (source) => readPieces(source, 0, source.size, write));
      await advance(size);
    },
  });
  return [
    { name: MANIFEST_ENTRY, compress: true, fill: (write) => write(manifest) },
    { name: DATA_ENTRY, compress: true, fill: (write) => writeData(store, plan.station, write, advance) },
    ...[...plan.imageSizes].map(image),
  ];
}

/** Whether the file is what was written, whatever its records are like. */
function isIntact(files: FileStore, pace: Pace): Promise<boolean> {
  return withFile(files, UNFINISHED, async (source) => {
    for (const entry of await listZip(source)) await readEntry(source, entry, () => pace(1));
    return true;
  }).catch((error: unknown) => !refusalOf(error));
}

/** A refusal of the file. Any other error is thrown again. */
function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal && error.reason !== 'cancelled') return error;
  throw error;
}

export interface Destination {
  path: string;
  /** Where a true copy goes if its records would not restore. Without it, such a copy is refused. */
  ifFaulty?: string;
}

async function verifiedPath(files: FileStore, { path, ifFaulty }: Destination, pace: Pace): Promise<string> {
  const refused = await withFile(files, UNFINISHED, (source) => inspect(source, pace)).then(
    () => undefined,
    refusalOf,
  );
  if (!refused) return path;
  if (ifFaulty && (await isIntact(files, pace))) return ifFaulty;
  refuse(refused.reason === 'backupTooLarge' ? 'ledgerTooLarge' : 'backupUnverified');
}

/** Writes the whole ledger, reads it back as a restore would, and only then puts it in its place, which it gives. */
export async function writeBundle(
  store: Store,
  files: FileStore,
  plan: BundlePlan,
  destination: Destination,
  [writing, verifying]: readonly [Pace, Pace],
): Promise<string> {
  try {
    await emptyFolder(files, UNFINISHED_FOLDER);
    await demandFreeSpace(files, plan.bytes);
    const entries = entriesOf(store, files, plan, writing);
    await closing(await files.create(UNFINISHED), (sink) =>
      writeZip(sink, entries, new Date(plan.manifest.exportedAt)),
    );
    const path = await verifiedPath(files, destination, verifying);
    await files.move(UNFINISHED, path);
    return path;
  } catch (error) {
    return blameFullDisk(files, error).finally(() => files.remove(UNFINISHED));
  }
}
