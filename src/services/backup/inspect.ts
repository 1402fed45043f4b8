import { isActiveOwner } from '../../domain/backup/access';
import { COLLECTIONS, type Collection, type Profile, type Station } from '../../domain/records';
import { demand, refuse } from '../../domain/refusal';
import type { FileSource } from '../devices';
import { openBundle, type Bundle } from './bundle';
import { isSafeFileName } from './format';
import { IdSet } from './idSet';
import { imageBytes } from './images';
import { between, counting, type Pace } from './pace';
import { readRecords, type RecordBatch } from './readRecords';
import { readEntry } from './zip/reader';

/** A bundle that has been read from end to end and will restore. Its images are those that a receipt names. */
export interface CheckedBundle extends Bundle {
  station: Station;
  profiles: Profile[];
  /** The first active owner. */
  owner: Profile;
  /** As a user counts: without deleted customers. */
  counts: Record<Collection, number>;
  lastIds: Record<Collection, number>;
  /** Records with an amount that could not be read. */
  flagged: number;
  missingImages: number;
}

function byCollection<T>(make: () => T): Record<Collection, T> {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, make()])) as Record<Collection, T>;
}

/** What is learnt from the records as they pass. */
class Survey {
  readonly ids = byCollection(() => new IdSet());
  readonly referred = byCollection(() => new IdSet());
  readonly counts = byCollection(() => 0);
  readonly lastIds = byCollection(() => 0);
  readonly imageNames = new Set<string>();
  private readonly remittedRuns = new IdSet();
  station: Station | undefined;
  readonly profiles: Profile[] = [];
  flagged = 0;

  take(batch: RecordBatch): void {
    const { collection } = batch;
    this.counts[collection] += batch.records.length;
    if (batch.collection === 'stations') {
      this.station = batch.records[0];
      return;
    }
    const ids = this.ids[collection];
    for (const record of batch.records) {
      const { id } = record;
      if (!ids.add(id)) refuse('backupBadRecord', { collection, id, field: 'id' });
      if (id > this.lastIds[collection]) this.lastIds[collection] = id;
      if ((record as { flagged?: boolean }).flagged) this.flagged++;
    }
    switch (batch.collection) {
      case 'profiles':
        for (const profile of batch.records) this.profiles.push(profile);
        break;
      case 'customers':
        this.counts.customers -= batch.records.filter(({ deleted }) => deleted).length;
        break;
      case 'remittances':
        for (const { id, runId } of batch.records) {
          demand(this.remittedRuns.add(runId), 'backupBadRecord', { collection, id, field: 'runId' });
        }
        break;
      case 'receipts':
        for (const { imageUri } of batch.records) {
          demand(isSafeFileName(imageUri), 'backupUnsafeName');
          this.imageNames.add(imageUri);
        }
    }
  }
}

/** How much longer a byte of records takes than a byte of an image. It only shapes the progress bar. */
const RECORD_WEIGHT = 15;

export function recordsShare({ data, images }: Bundle): number {
  const records = data.size * RECORD_WEIGHT;
  return records / (records + imageBytes(images));
}

/** Reads every byte of a bundle and writes nothing. It refuses by name whatever would not restore. */
export async function inspect(source: FileSource, pace: Pace): Promise<CheckedBundle> {
  const bundle = await openBundle(source);
  const share = recordsShare(bundle);
  const survey = new Survey();
  await readRecords(
    bundle,
    between(pace, 0, share),
    (batch) => survey.take(batch),
    (collection, id) => survey.referred[collection as Collection].add(id),
  );
  const { station, profiles, counts, lastIds, flagged } = survey;
  const owner = profiles.find(isActiveOwner);
  demand(station && counts.stations === 1, 'backupDamaged');
  for (const collection of COLLECTIONS) {
    const id = survey.referred[collection].firstNotIn(survey.ids[collection]);
    if (id !== undefined) refuse('backupBrokenLink', { collection, id });
  }
  demand(owner, 'backupNoOwner');

  const images = new Map([...bundle.images].filter(([name]) => survey.imageNames.has(name)));
  const lost = new Set(bundle.manifest.missingImages);
  for (const name of survey.imageNames)
    demand(images.has(name) || lost.has(name), 'backupLacksImage', { name });
  const advance = counting(between(pace, share, 1), imageBytes(images));
  for (const entry of images.values()) await readEntry(source, entry, (bytes) => advance(bytes.length));
  const missingImages = survey.imageNames.size - images.size;
  return { ...bundle, images, station, profiles, owner, counts, lastIds, flagged, missingImages };
}
