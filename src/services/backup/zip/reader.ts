import { demand } from '../../../domain/refusal';
import type { FileSource } from '../../devices';
import { LIMITS } from '../format';
import { joinBytes, type Take } from './bytes';
import { crc32 } from './crc32';
import { inflater } from './workers';

export interface ZipEntry {
  name: string;
  size: number;
  crc: number;
  packedSize: number;
  method: number;
  encrypted: boolean;
  offset: number;
}

const ENTRY_HEADER = { mark: 0x04034b50, bytes: 30 };
const DIRECTORY_ROW = { mark: 0x02014b50, bytes: 46 };
const DIRECTORY_END = { mark: 0x06054b50, bytes: 22 };
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const MAX_DIRECTORY_BYTES = 16 << 20;
const [STORED, DEFLATED] = [0, 8];
export const READ_BYTES = 256 << 10;
/** Deflate packs up to a thousand to one, so it is undone in small steps. */
const INFLATE_BYTES = 8 << 10;

async function view(source: FileSource, offset: number, length: number): Promise<DataView> {
  demand(offset + length <= source.size, 'backupDamaged');
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function findDirectory(source: FileSource): Promise<{ count: number; size: number; offset: number }> {
  const isZip = source.size >= 4 && (await view(source, 0, 4)).getUint32(0, true) === ENTRY_HEADER.mark;
  demand(source.size <= LIMITS.fileBytes, isZip ? 'backupTooLarge' : 'notABackup');
  const length = Math.min(source.size, DIRECTORY_END.bytes + LONGEST_COMMENT);
  const tail = await view(source, source.size - length, length);
  let at = length - DIRECTORY_END.bytes;
  while (at >= 0 && tail.getUint32(at, true) !== DIRECTORY_END.mark) at--;
  // With only its start spoiled, an archive still has its directory, which tells whether it is a backup.
  demand(at >= 0, isZip ? 'backupCutShort' : 'notABackup');
  const count = tail.getUint16(at + 10, true);
  const size = tail.getUint32(at + 12, true);
  demand(count <= LIMITS.entries && size <= MAX_DIRECTORY_BYTES, 'backupTooLarge');
  const offset = tail.getUint32(at + 16, true);
  demand(offset !== SEE_ZIP64, 'backupRepacked');
  return { count, size, offset };
}

/** Lists an archive from the directory at its end. jszip would load the whole file to do so. */
export async function listZip(source: FileSource): Promise<ZipEntry[]> {
  const { count, size, offset } = await findDirectory(source);
  const rows = await view(source, offset, size);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    const nameAt = at + DIRECTORY_ROW.bytes;
    demand(nameAt <= size && rows.getUint32(at, true) === DIRECTORY_ROW.mark, 'backupDamaged');
    const nameLength = rows.getUint16(at + 28, true);
    demand(nameAt + nameLength <= size, 'backupDamaged');
    entries.push({
      name: decoder.decode(new Uint8Array(rows.buffer, rows.byteOffset + nameAt, nameLength)),
      encrypted: (rows.getUint16(at + 8, true) & 1) === 1,
      method: rows.getUint16(at + 10, true),
      crc: rows.getUint32(at + 16, true),
      packedSize: rows.getUint32(at + 20, true),
      size: rows.getUint32(at + 24, true),
      offset: rows.getUint32(at + 42, true),
    });
    at = nameAt + nameLength + rows.getUint16(at + 30, true) + rows.getUint16(at + 32, true);
  }
  // Entries that share their bytes could unpack to many times the file.
  demand(entries.reduce((sum, entry) => sum + entry.packedSize, 0) <= offset, 'backupDamaged');
  return entries;
}

export async function readPieces(
  source: FileSource,
  start: number,
  length: number,
  take: Take,
): Promise<void> {
  for (let done = 0; done < length; done += READ_BYTES) {
    await take(await source.read(start + done, Math.min(READ_BYTES, length - done)));
  }
}

async function readInflated(source: FileSource, start: number, length: number, take: Take): Promise<void> {
  const worker = await inflater();
  const ready: Uint8Array[] = [];
  worker.on('data', ({ data }) => ready.push(data));
  const drain = async (): Promise<void> => {
    // The library gives small parts, and each would cost a hash, a write and a statement of its own.
    if (ready.length > 0) await take(joinBytes(ready.splice(0)));
  };
  await readPieces(source, start, length, async (packed) => {
    for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
      worker.processChunk({ data: packed.subarray(at, at + INFLATE_BYTES), meta: {} });
      await drain();
    }
  });
  worker.end();
  await drain();
}

/** Streams one entry, never past its stated size. */
export async function unpackEntry(source: FileSource, entry: ZipEntry, take: Take): Promise<void> {
  demand(!entry.encrypted && (entry.method === STORED || entry.method === DEFLATED), 'backupRepacked');
  const header = await view(source, entry.offset, ENTRY_HEADER.bytes);
  const start = entry.offset + ENTRY_HEADER.bytes + header.getUint16(26, true) + header.getUint16(28, true);
  demand(header.getUint32(0, true) === ENTRY_HEADER.mark, 'backupDamaged');
  demand(start + entry.packedSize <= source.size, 'backupDamaged');
  let size = 0;
  await (entry.method === STORED ? readPieces : readInflated)(source, start, entry.packedSize, (bytes) => {
    size += bytes.length;
    demand(size <= entry.size, 'backupDamaged');
    return take(bytes);
  });
  demand(size === entry.size, 'backupDamaged');
}

/** Streams one entry, and refuses at the end unless its checksum is right. */
export async function readEntry(source: FileSource, entry: ZipEntry, take: Take): Promise<void> {
  let crc = 0;
  await unpackEntry(source, entry, (bytes) => {
    crc = crc32(bytes, crc);
    return take(bytes);
  });
  demand(crc === entry.crc, 'backupDamaged');
}
