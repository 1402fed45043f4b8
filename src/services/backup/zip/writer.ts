import { demand } from '../../../domain/refusal';
import { LIMITS } from '../format';
import { joinBytes, type Take } from './bytes';
import { joinCrc32 } from './crc32';
import { LAST_BLOCK, openArchive, type Worker } from './workers';

/** Part of an entry, as it goes into the archive, with the size and checksum that it has when unpacked. */
export interface Piece {
  packed: Uint8Array;
  size: number;
  crc: number;
}

export interface NewEntry {
  name: string;
  /** Its pieces were each made by deflatePiece. */
  compress: boolean;
  /** Called when it is this entry's turn. */
  fill(write: (piece: Piece) => Promise<void>): Promise<void>;
}

/** Writes an archive with no more than one piece of one entry in memory. `next` gives undefined after the last. */
export async function writeZip(
  write: Take,
  next: () => Promise<NewEntry | undefined>,
  date: Date,
): Promise<void> {
  const archive = await openArchive(date);
  let entries = 0;
  // Entries are queued one ahead, as jszip holds several kilobytes for each that waits.
  const queue = async (): Promise<[NewEntry, Worker] | undefined> => {
    const entry = await next();
    demand(!entry || ++entries <= LIMITS.entries, 'ledgerTooLarge');
    return entry && [entry, archive.add(entry.name, entry.compress)];
  };
  let queued = await queue();

  const ready: Uint8Array[] = [];
  let written = 0;
  const flush = async (): Promise<void> => {
    const bytes = joinBytes(ready.splice(0));
    written += bytes.length;
    demand(written <= LIMITS.fileBytes, 'ledgerTooLarge');
    await write(bytes);
  };

  // Once the first header is out, whatever is pushed in comes out at once.
  await new Promise<void>((started, failed) => {
    archive.stream
      .on('data', (bytes) => {
        ready.push(bytes);
        started();
      })
      .on('error', failed)
      .resume();
  });
  while (queued) {
    const [entry, source] = queued;
    queued = await queue();
    const totals = { crc32: 0, uncompressedSize: 0, compressedSize: 0 };
    const put = ({ packed, size, crc }: Piece): Promise<void> => {
      totals.crc32 = joinCrc32(totals.crc32, crc, size);
      totals.uncompressedSize += size;
      totals.compressedSize += packed.length;
      source.push({ data: packed, meta: {} });
      return flush();
    };
    await entry.fill(put);
    if (entry.compress) await put({ packed: LAST_BLOCK, size: 0, crc: 0 });
    Object.assign(source.streamInfo, totals);
    source.end();
  }
  await flush();
}
