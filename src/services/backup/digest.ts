import type { Devices, FileSink, FileSource } from '../devices';
import { counting, type Pace } from './pace';
import { READ_BYTES, readPieces } from './zip/reader';

/** Equal for files with equal bytes. The device's own code hashes each piece, many times faster than a checksum here. */
export async function digestOf(devices: Devices, source: FileSource, pace: Pace): Promise<string> {
  const advance = counting(pace, source.size);
  const parts: string[] = [];
  await readPieces(source, 0, source.size, async (bytes) => {
    parts.push(await devices.hashBytes(bytes));
    await advance(bytes.length);
  });
  return devices.sha256(parts.join(''));
}

/** Writes to a file in large pieces, and knows what digestOf must find in it. */
export class DigestingSink {
  private readonly parts: string[] = [];
  private piece = new Uint8Array(READ_BYTES);
  private filled = 0;

  constructor(
    private readonly devices: Devices,
    private readonly sink: FileSink,
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    for (let at = 0; at < bytes.length;) {
      const part = bytes.subarray(at, at + READ_BYTES - this.filled);
      this.piece.set(part, this.filled);
      this.filled += part.length;
      at += part.length;
      if (this.filled === READ_BYTES) await this.flush();
    }
  }

  /** Writes what is left, and gives the digest. */
  async finish(): Promise<string> {
    if (this.filled > 0) await this.flush();
    return this.devices.sha256(this.parts.join(''));
  }

  private async flush(): Promise<void> {
    const bytes = this.piece.subarray(0, this.filled);
    this.parts.push(await this.devices.hashBytes(bytes));
    await this.sink.write(bytes);
    this.filled = 0;
  }
}
