import type { LinePage } from '../../data/queries/backup';
import type { Store } from '../../data/store';
import { sumOf } from '../../domain/quantity';
import { COLLECTIONS, SCHEMA_VERSION, type Station } from '../../domain/records';
import { demand, Refusal, refuse } from '../../domain/refusal';
import type { Devices } from '../devices';
import { closing, emptyFolder, receiptPath, RECEIPTS_FOLDER, sizeOf, withFile } from '../files';
import { openBundle } from './bundle';
import { DigestingSink, digestOf } from './digest';
import { APP_NAME, DATA_ENTRY, MANIFEST_ENTRY, type Manifest } from './format';
import { blameFullDisk, demandFreeSpace } from './freeSpace';
import { counting, type Pace } from './pace';
import { PackedPieces } from './packedPieces';
import { readingAhead } from './readingAhead';
import { UNFINISHED_FOLDER } from './storedBackups';
import { Survey } from './survey';
import type { Take } from './zip/bytes';
import { readPieces } from './zip/reader';
import { PIECE_BYTES } from './zip/workers';
import { writeZip, type NewEntry } from './zip/writer';

/** A bundle gets its own name only once it has been read back. */
const UNFINISHED = `${UNFINISHED_FOLDER}/bundle`;
/** A generous guess at a compressed record, which is written twice: to the bundle, and for the next backup. */
const BYTES_A_RECORD = 50;
/** How many bytes of an image take as long as one record. It only shapes the progress bar. */
const RECORD_WORK = 2000;

export interface BundlePlan {
  station: Station;
  manifest: Manifest;
  imageNames: string[];
  imageBytes: number;
  records: number;
  /** About how much space it takes. */
  bytes: number;
}

/** The store must not change between this and writeBundle. */
export async function planBundle(
  store: Store,
  devices: Devices,
  automatic: boolean,
  pace: Pace,
): Promise<BundlePlan> {
  const exportedAt = devices.now().toISOString();
  const station = await store.records.station();
  demand(station, 'notFound');
  const imageNames = await store.backup.imageNames();
  let imageBytes = 0;
  for (const name of imageNames) {
    await pace(0);
    imageBytes += (await sizeOf(devices.files, receiptPath(name))) ?? 0;
  }
  const counts = await store.backup.counts(() => pace(0));
  const counters = await store.records.countersPastRecords();
  const records = sumOf(Object.values(counts), Number);
  return {
    // A restore takes the last backup's time from the manifest, unless that backup never left the device.
    station: automatic ? station : { ...station, lastBackupAt: undefined },
    manifest: {
      app: APP_NAME,
      schemaVersion: SCHEMA_VERSION,
      exportedAt,
      counts,
      ...(Object.keys(counters).length > 0 && { counters }),
      ...(automatic && {
        automatic: { stationName: station.name, noNewWork: await store.backup.isAsRestored() },
      }),
    },
    imageNames,
    imageBytes,
    records,
    bytes: records * BYTES_A_RECORD + imageBytes,
  };
}

type Put = (text: string, records?: number) => Promise<void>;

async function writeData(store: Store, station: Station, put: Put): Promise<void> {
  await put(`{\n"stations":[\n${JSON.stringify(station)}`);
  for (const collection of COLLECTIONS) {
    if (collection === 'stations') continue;
    await put(`\n],\n"${collection}":[`);
    let separator = '';
    await readingAhead<LinePage>(
      (last) => store.backup.linesAfter(collection, last?.lastId),
      async ({ lines, count }) => {
        await put(`${separator}\n${lines}`, count);
        separator = ',';
      },
    );
  }
  await put('\n]\n}\n');
}

/** Gives the entries in turn. The manifest is last, since a photo may be deleted while the others are written. */
function entriesOf(
  store: Store,
  { files }: Devices,
  plan: BundlePlan,
  pieces: PackedPieces,
  check: Take,
  pace: Pace,
): () => Promise<NewEntry | undefined> {
  const advance = counting(pace, plan.records * RECORD_WORK + plan.imageBytes);
  const rest = (): Promise<void> => advance(0);
  const encoder = new TextEncoder();
  const missingImages: string[] = [];
  const data: NewEntry = {
    name: DATA_ENTRY,
    compress: true,
    fill: (write) =>
      writeData(store, plan.station, async (text, records = 0) => {
        const bytes = encoder.encode(text);
        await rest();
        await check(bytes);
        const size = Math.ceil(bytes.length / Math.ceil(bytes.length / PIECE_BYTES));
        for (let at = 0; at < bytes.length; at += size)
          await write(await pieces.deflated(bytes.slice(at, at + size), rest));
        await advance(records * RECORD_WORK);
      }),
  };
  const image = (name: string): NewEntry => ({
    name: `${RECEIPTS_FOLDER}/${name}`,
    compress: false,
    fill: (write) =>
      withFile(files, receiptPath(name), (source) =>
        readPieces(source, 0, source.size, async (bytes) => {
          await write(await pieces.stored(bytes));
          await advance(bytes.length);
        }),
      ),
  });
  const manifest: NewEntry = {
    name: MANIFEST_ENTRY,
    compress: true,
    async fill(write) {
      const whole = { ...plan.manifest, ...(missingImages.length > 0 && { missingImages }) };
      await write(await pieces.deflated(encoder.encode(JSON.stringify(whole)), rest));
    },
  };
  const left = [data, ...plan.imageNames, manifest].reverse();
  return async function next() {
    const item = left.pop();
    if (typeof item !== 'string') return item;
    if ((await sizeOf(files, receiptPath(item))) !== undefined) return image(item);
    missingImages.push(item);
    return next();
  };
}

export interface Destination {
  path: string;
  /** Where a true copy goes if its records would not restore. Without it, such a copy is refused. */
  ifFaulty?: string;
}

/**
 * Writes the whole ledger, and only then puts it in its place. Every record passes the checks of a restore on its
 * way in, every piece is unpacked again when it is first packed, and the file is read back against what was written.
 */
export async function writeBundle(
  store: Store,
  devices: Devices,
  plan: BundlePlan,
  { path, ifFaulty }: Destination,
  [writing, verifying]: readonly [Pace, Pace],
): Promise<{ path: string; missingImages: number }> {
  const { files } = devices;
  const survey = new Survey(plan.manifest);
  let faulty = false;
  const judge = async (step: () => unknown): Promise<void> => {
    try {
      if (!faulty) await step();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!ifFaulty) refuse(error.reason === 'backupTooLarge' ? 'ledgerTooLarge' : 'backupUnverified');
      faulty = true;
    }
  };
  try {
    await emptyFolder(files, UNFINISHED_FOLDER);
    await demandFreeSpace(files, plan.bytes);
    const written = await PackedPieces.during(devices, async (pieces) =>
      closing(await files.create(UNFINISHED), async (file) => {
        const sink = new DigestingSink(devices, file);
        const next = entriesOf(
          store,
          devices,
          plan,
          pieces,
          (bytes) => judge(() => survey.read(bytes)),
          writing,
        );
        await writeZip((bytes) => sink.write(bytes), next, new Date(plan.manifest.exportedAt));
        return sink.finish();
      }),
    );
    let missingImages = 0;
    await withFile(files, UNFINISHED, async (source) => {
      demand((await digestOf(devices, source, verifying)) === written, 'backupUnverified');
      await judge(async () => {
        survey.finish();
        ({ missingImages } = survey.conclude(await openBundle(source)));
      });
    });
    const place = (faulty && ifFaulty) || path;
    await files.move(UNFINISHED, place);
    return { path: place, missingImages };
  } catch (error) {
    return blameFullDisk(files, error).finally(() => emptyFolder(files, UNFINISHED_FOLDER));
  }
}
