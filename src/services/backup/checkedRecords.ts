import type { Collection } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { randomHex, type Devices, type FileSink } from '../devices';
import { closing, withFile } from '../files';
import { blameFullDisk } from './freeSpace';
import { counting, type Pace } from './pace';
import type { RecordBatch } from './readRecords';

/** Files that are being read for a restore. Whatever is here at launch was left by a kill. */
export const PICKED_FOLDER = 'picked';

/** The records of a bundle after its check, kept in a scratch file so that the restore need not unpack them again. */
export class CheckedRecords {
  private readonly batches: { collection: Collection; length: number; hash: string }[] = [];
  private readonly path: string;

  constructor(private readonly devices: Devices) {
    this.path = `${PICKED_FOLDER}/${randomHex(devices)}`;
  }

  async fill<T>(work: (add: (batch: RecordBatch) => Promise<void>) => Promise<T>): Promise<T> {
    const { files } = this.devices;
    try {
      return await closing(await files.create(this.path), (sink) => work((batch) => this.add(sink, batch)));
    } catch (error) {
      return blameFullDisk(files, error).finally(() => this.drop());
    }
  }

  /** Gives each batch as a JSON array. */
  read(pace: Pace, take: (collection: Collection, json: string) => Promise<void>): Promise<void> {
    return withFile(this.devices.files, this.path, async (source) => {
      const advance = counting(pace, source.size);
      const decoder = new TextDecoder();
      let offset = 0;
      for (const { collection, length, hash } of this.batches) {
        const bytes = await source.read(offset, length);
        demand((await this.devices.hashBytes(bytes)) === hash, 'backupDamaged');
        await take(collection, decoder.decode(bytes));
        offset += length;
        await advance(length);
      }
    });
  }

  drop(): Promise<void> {
    return this.devices.files.remove(this.path);
  }

  private async add(sink: FileSink, { collection, records }: RecordBatch): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(records));
    this.batches.push({ collection, length: bytes.length, hash: await this.devices.hashBytes(bytes) });
    await sink.write(bytes);
  }
}
