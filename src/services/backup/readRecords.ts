import { sumOf } from '../../domain/quantity';
import { COLLECTIONS, type Collection, type Records } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { Bundle } from './bundle';
import { DataLayout } from './dataLayout';
import { LIMITS, type Manifest } from './format';
import { counting, type Pace } from './pace';
import { RecordCheck, type OnReference } from './recordCheck';
import { readEntry } from './zip/reader';

export type RecordBatch = { [C in Collection]: { collection: C; records: Records[C][] } }[Collection];

/** Turns the bytes of data.json into records, each checked against its fields. Unknown collections are skipped. */
export class RecordReader {
  private readonly layout = new DataLayout();
  private readonly checks: Map<string, RecordCheck<Collection>>;
  private readonly stated: Map<string, number>;
  private unknownBytes = 0;

  constructor({ counts }: Manifest, onReference?: OnReference) {
    this.checks = new Map(
      COLLECTIONS.map((collection) => [collection, new RecordCheck(collection, onReference)]),
    );
    this.stated = new Map(Object.entries(counts));
    const unknown = [...this.stated].filter(([collection]) => !this.checks.has(collection));
    demand(sumOf(unknown, ([, count]) => count) <= LIMITS.unknownRecords, 'backupUnknownRecords');
  }

  read(bytes: Uint8Array): RecordBatch[] {
    return this.layout.read(bytes).flatMap(({ collection, records, length }) => {
      this.demandCount(collection, (found, said) => found <= said);
      const check = this.checks.get(collection);
      if (check) return { collection, records: records.map((each) => check.read(each)) } as RecordBatch;
      demand((this.unknownBytes += length) <= LIMITS.unknownBytes, 'backupUnknownRecords');
      return [];
    });
  }

  finish(): void {
    this.layout.finish();
    for (const collection of this.stated.keys())
      this.demandCount(collection, (found, said) => found === said);
  }

  private demandCount(collection: string, agrees: (found: number, said: number) => boolean): void {
    const found = this.layout.counts.get(collection) ?? 0;
    demand(agrees(found, this.stated.get(collection) ?? 0), 'backupCountsDiffer', { collection });
  }
}

/** Streams a bundle's records through a reader. */
export async function readRecords(
  { source, data }: Bundle,
  reader: Pick<RecordReader, 'read' | 'finish'>,
  pace: Pace,
  take: (batch: RecordBatch) => Promise<void> | void,
): Promise<void> {
  const advance = counting(pace, data.size);
  await readEntry(source, data, async (bytes) => {
    for (const batch of reader.read(bytes)) await take(batch);
    await advance(bytes.length);
  });
  reader.finish();
}
