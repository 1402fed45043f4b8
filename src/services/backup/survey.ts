import { isActiveOwner } from '../../domain/backup/access';
import { COLLECTIONS, type Collection, type Profile, type Station } from '../../domain/records';
import { demand, refuse } from '../../domain/refusal';
import type { Bundle } from './bundle';
import { isSafeFileName, type Manifest } from './format';
import { IdSet } from './idSet';
import { RecordReader, type RecordBatch } from './readRecords';

/** A bundle whose records are sound. Its images are those that a receipt names. */
export interface SurveyedBundle extends Bundle {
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

/** Checks the records of data.json as they pass, and at the end against each other. */
export class Survey {
  private readonly ids = byCollection(() => new IdSet());
  private readonly referred = byCollection(() => new IdSet());
  private readonly counts = byCollection(() => 0);
  private readonly lastIds = byCollection(() => 0);
  private readonly imageNames = new Set<string>();
  private readonly remittedRuns = new IdSet();
  private station: Station | undefined;
  private readonly profiles: Profile[] = [];
  private flagged = 0;
  private readonly reader: RecordReader;

  constructor(manifest: Manifest) {
    this.reader = new RecordReader(manifest, (collection, id) =>
      this.referred[collection as Collection].add(id),
    );
  }

  read(bytes: Uint8Array): RecordBatch[] {
    const batches = this.reader.read(bytes);
    for (const batch of batches) this.take(batch);
    return batches;
  }

  finish(): void {
    this.reader.finish();
  }

  conclude(bundle: Bundle): SurveyedBundle {
    const { station, profiles, counts, lastIds, flagged, imageNames } = this;
    demand(station && counts.stations === 1, 'backupDamaged');
    for (const collection of COLLECTIONS) {
      const id = this.referred[collection].firstNotIn(this.ids[collection]);
      if (id !== undefined) refuse('backupBrokenLink', { collection, id });
    }
    const owner = profiles.find(isActiveOwner);
    demand(owner, 'backupNoOwner');
    const images = new Map([...bundle.images].filter(([name]) => imageNames.has(name)));
    const lost = new Set(bundle.manifest.missingImages);
    for (const name of imageNames) demand(images.has(name) || lost.has(name), 'backupLacksImage', { name });
    const missingImages = imageNames.size - images.size;
    return { ...bundle, images, station, profiles, owner, counts, lastIds, flagged, missingImages };
  }

  private take(batch: RecordBatch): void {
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
