import { demand } from '../../domain/refusal';
import type { Devices, FileSink, FileSource } from '../devices';
import { closing, readJson, writeJson } from '../files';
import { UNFINISHED_FOLDER } from './storedBackups';
import { crc32 } from './zip/crc32';
import { deflatePiece, inflatePiece } from './zip/workers';
import type { Piece } from './zip/writer';

const INDEX = 'packed/index';
const PIECES = 'packed/pieces';
const NEW_PIECES = `${UNFINISHED_FOLDER}/pieces`;

/** By the hash of a piece: its checksum and, if it is deflated, where that is kept and what its hash is. */
type Index = Record<string, [crc: number, offset?: number, length?: number, packedHash?: string]>;

/**
 * Deflating and checksums are most of a backup's time without a JIT, and most of a ledger is as it was yesterday.
 * So each backup keeps that work for the next, by the hash of each piece. What is lost or spoiled is done again.
 */
export class PackedPieces {
  private readonly made: Index = {};
  private offset = 0;

  constructor(
    private readonly devices: Devices,
    private readonly known: Index,
    private readonly earlier: FileSource | undefined,
    private readonly sink: FileSink,
  ) {}

  static async during<T>(devices: Devices, work: (pieces: PackedPieces) => Promise<T>): Promise<T> {
    const { files } = devices;
    const [hash, text = ''] = (await readJson<string[]>(files, INDEX)) ?? [];
    const known = (await devices.sha256(text)) === hash ? (JSON.parse(text) as Index) : {};
    const [result, made] = await closing(await files.create(NEW_PIECES), async (sink) => {
      const earlier = await files.open(PIECES);
      const pieces = new PackedPieces(devices, known, earlier, sink);
      return [await work(pieces).finally(() => earlier?.close()), JSON.stringify(pieces.made)] as const;
    });
    await files.move(NEW_PIECES, PIECES);
    await writeJson(files, INDEX, [await devices.sha256(made), made]);
    return result;
  }

  async stored(bytes: Uint8Array): Promise<Piece> {
    const key = `s${await this.hash(bytes)}`;
    const [crc] = (this.made[key] = this.known[key] ?? [crc32(bytes)]);
    return { packed: bytes, size: bytes.length, crc };
  }

  /** `rest` is awaited between the slow steps. */
  async deflated(bytes: Uint8Array, rest: () => Promise<void>): Promise<Piece> {
    const key = await this.hash(bytes);
    const [crc = crc32(bytes), offset = 0, length = 0, knownHash] = this.known[key] ?? [];
    let packed = knownHash === undefined ? undefined : await this.earlier?.read(offset, length);
    let packedHash = knownHash;
    if (!packed || (await this.hash(packed)) !== knownHash) {
      await rest();
      packed = await deflatePiece(bytes);
      await rest();
      demand((await this.hash(await inflatePiece(packed))) === key, 'backupUnverified');
      packedHash = await this.hash(packed);
    }
    this.made[key] = [crc, this.offset, packed.length, packedHash];
    this.offset += packed.length;
    await this.sink.write(packed);
    return { packed, size: bytes.length, crc };
  }

  /** Half of SHA-256 is plenty to tell pieces apart, and halves the index. */
  private async hash(bytes: Uint8Array): Promise<string> {
    return (await this.devices.hashBytes(bytes)).slice(0, 32);
  }
}
