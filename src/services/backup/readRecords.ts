import { sumOf } from '../../domain/quantity';
import { COLLECTIONS, type Collection, type Records } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { Bundle } from './bundle';
import { DataLayout } from './dataLayout';
import { LIMITS } from './format';
import { counting, type Pace } from './pace';
import { RecordCheck, type OnReference } from './recordCheck';
import { readEntry } from './zip/reader';

export type RecordBatch = { [C in Collection]: { collection: C; records: Records[C][] } }[Collection];

/** Streams a bundle's records, each checked against its fields. Collections that the app lacks are skipped. */
export async function readRecords(
  { source, data, manifest }: Bundle,
  pace: Pace,
  take: (batch: RecordBatch) => Promise<void> | void,
  onReference?: OnReference,
): Promise<void> {
  const checks = new Map<string, RecordCheck<Collection>>(
    COLLECTIONS.map((collection) => [collection, new RecordCheck(collection, onReference)]),
  );
  const layout = new DataLayout();
  const stated = new Map(Object.entries(manifest.counts));
  const advance = counting(pace, data.size);
  const demandCount = (collection: string, agrees: (found: number, said: number) => boolean): void => {
    const found = layout.counts.get(collection) ?? 0;
    demand(agrees(found, stated.get(collection) ?? 0), 'backupCountsDiffer', { collection });
  };

  const unknown = [...stated].filter(([collection]) => !checks.has(collection));
  demand(sumOf(unknown, ([, count]) => count) <= LIMITS.unknownRecords, 'backupUnknownRecords');
  let unknownBytes = 0;

  await readEntry(source, data, async (bytes) => {
    for (const { collection, records, length } of layout.read(bytes)) {
      demandCount(collection, (found, said) => found <= said);
      const check = checks.get(collection);
      if (check) await take({ collection, records: records.map((each) => check.read(each)) } as RecordBatch);
      else demand((unknownBytes += length) <= LIMITS.unknownBytes, 'backupUnknownRecords');
    }
    await advance(bytes.length);
  });
  layout.finish();
  for (const collection of stated.keys()) demandCount(collection, (found, said) => found === said);
}
