import { demand } from '../../domain/refusal';
import { LIMITS } from './format';
import { isObject, parseJson, type Raw } from './values';
import { joinBytes } from './zip/bytes';

/** Some consecutive records of one collection. */
export interface Batch {
  collection: string;
  records: Raw[];
  /** Of their text. */
  length: number;
}

const NEWLINE = 10;
const OPENING = /^"(\w{1,60})"\s*:\s*\[(\],?)?$/;
/** So that a file of nothing else is refused at once. */
const MAX_BLANK_LINES = 1000;

/** Reads data.json as it arrives: a line that opens each collection, then one record a line. */
export class DataLayout {
  /** How many records each collection has had so far. */
  readonly counts = new Map<string, number>();
  private place: 'start' | 'between' | 'end' | { collection: string } = 'start';
  private unfinished: Uint8Array[] = [];
  private unfinishedBytes = 0;
  private blankLines = 0;
  private readonly decoder = new TextDecoder('utf-8', { fatal: true });

  read(bytes: Uint8Array): Batch[] {
    const end = bytes.lastIndexOf(NEWLINE);
    const whole = end < 0 ? undefined : joinBytes([...this.unfinished.splice(0), bytes.subarray(0, end)]);
    this.unfinished.push(bytes.subarray(end + 1));
    this.unfinishedBytes = (whole ? 0 : this.unfinishedBytes) + bytes.length - end - 1;
    demand(this.unfinishedBytes <= LIMITS.lineBytes, 'backupTooLarge');
    return whole ? this.readLines(whole) : [];
  }

  finish(): void {
    this.readLines(joinBytes(this.unfinished));
    demand(this.place === 'end', 'backupDamaged');
  }

  private decode(bytes: Uint8Array): string | undefined {
    try {
      return this.decoder.decode(bytes);
    } catch {
      return undefined;
    }
  }

  private readLines(bytes: Uint8Array): Batch[] {
    const text = this.decode(bytes);
    demand(text !== undefined, 'backupDamaged');
    const batches: Batch[] = [];
    let batch: Batch | undefined;
    for (const padded of text.split('\n')) {
      const line = padded.trim();
      if (typeof this.place === 'string' || line[0] !== '{') {
        this.readFrame(line);
        batch = undefined;
        continue;
      }
      const record = parseJson(line.endsWith(',') ? line.slice(0, -1) : line);
      demand(isObject(record), 'backupDamaged');
      if (!batch) batches.push((batch = { collection: this.place.collection, records: [], length: 0 }));
      batch.length += line.length;
      batch.records.push(record);
    }
    for (const { collection, records } of batches) {
      this.counts.set(collection, (this.counts.get(collection) ?? 0) + records.length);
    }
    return batches;
  }

  private readFrame(line: string): void {
    if (line === '') return demand(++this.blankLines <= MAX_BLANK_LINES, 'backupDamaged');
    if (this.place === 'between' && line !== '}') {
      const [, collection, closed] = OPENING.exec(line) ?? [];
      demand(collection !== undefined && !this.counts.has(collection), 'backupDamaged');
      this.counts.set(collection, 0);
      demand(this.counts.size <= LIMITS.collections, 'backupUnknownRecords');
      if (!closed) this.place = { collection };
      return;
    }
    const expected = { start: /^\{$/, between: /^\}$/, end: undefined, inside: /^\],?$/ }[
      typeof this.place === 'string' ? this.place : 'inside'
    ];
    demand(expected?.test(line), 'backupDamaged');
    this.place = this.place === 'between' ? 'end' : 'between';
  }
}
