import type { Collection } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { randomHex, type Devices, type FileSink } from '../devices';
import { withFile } from '../files';
import type { Bundle } from './bundle';
import { counting, type Pace } from './pace';
import { readingAhead } from './readingAhead';
import { readRecords, RecordReader, type RecordBatch } from './readRecords';

/** Files that are being read for a restore. Whatever is here at launch was left by a kill. */
export const PICKED_FOLDER = 'picked';
/** As a multiple of the records: the scratch file must leave all the space that the restore itself needs. */
const AMPLE_SPACE = 6;

/**
 * A bundle's records after their check. They are kept in a scratch file, so that the restore need not unpack them
 * again. A device that is short of space does without, and takes longer.
 */
export class CheckedRecords {
  private batches: { collection: Collection; length: number; hash: string }[] | undefined;
  private sink: FileSink | undefined;
  private readonly path: string;

  constructor(
    private readonly devices: Devices,
    private readonly bundle: Bundle,
  ) {
    this.path = `${PICKED_FOLDER}/${randomHex(devices)}`;
  }

  /** Reads the records through the reader that checks them. */
  async check(reader: Pick<RecordReader, 'read' | 'finish'>, pace: Pace): Promise<void> {
    const { files } = this.devices;
    const giveUp = (): Promise<void> => this.drop();
    if ((await files.freeBytes()) > AMPLE_SPACE * this.bundle.data.size) {
      this.batches = [];
      await files.create(this.path).then((sink) => (this.sink = sink), giveUp);
    }
    await readRecords(this.bundle, reader, pace, (batch) => this.keep(batch).catch(giveUp));
    await this.closeSink().catch(giveUp);
  }

  /** Gives each batch as a JSON array. */
  read(pace: Pace, take: (collection: Collection, json: string) => Promise<void>): Promise<void> {
    const { batches, bundle, devices } = this;
    if (!batches) {
      return readRecords(bundle, new RecordReader(bundle.manifest), pace, ({ collection, records }) =>
        take(collection, JSON.stringify(records)),
      );
    }
    return withFile(devices.files, this.path, async (source) => {
      const advance = counting(pace, source.size);
      const decoder = new TextDecoder();
      const left = batches.values();
      let offset = 0;
      await readingAhead(
        async () => {
          const batch = left.next().value;
          if (!batch) return undefined;
          const bytes = await source.read(offset, batch.length);
          offset += batch.length;
          demand((await devices.hashBytes(bytes)) === batch.hash, 'backupDamaged');
          return { ...batch, json: decoder.decode(bytes) };
        },
        ({ collection, json, length }) => take(collection, json).then(() => advance(length)),
      );
    });
  }

  async drop(): Promise<void> {
    this.batches = undefined;
    await this.closeSink().catch(() => undefined);
    await this.devices.files.remove(this.path);
  }

  private async closeSink(): Promise<void> {
    const { sink } = this;
    this.sink = undefined;
    await sink?.close();
  }

  private async keep({ collection, records }: RecordBatch): Promise<void> {
    if (!this.sink) return;
    const bytes = new TextEncoder().encode(JSON.stringify(records));
    this.batches?.push({ collection, length: bytes.length, hash: await this.devices.hashBytes(bytes) });
    await this.sink.write(bytes);
  }
}
