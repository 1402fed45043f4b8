let tables: Int32Array[] | undefined;

function makeTables(): Int32Array[] {
  const shift = (value: number, bits: number): number =>
    bits === 0 ? value : shift(value & 1 ? 0xedb88320 ^ (value >>> 1) : value >>> 1, bits - 1);
  return [8, 16, 24, 32].map((bits) => Int32Array.from({ length: 256 }, (_, byte) => shift(byte, bits)));
}

/** A zip's checksum, continued from `previous`. It takes four bytes a step, as Hermes has no JIT. */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const [a, b, c, d] = (tables ??= makeTables()) as [Int32Array, Int32Array, Int32Array, Int32Array];
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, bytes.length >>> 2);
  let crc = ~previous;
  for (let at = 0, end = words.length; at < end; at++) {
    crc ^= words[at] as number;
    crc =
      (d[crc & 255] as number) ^
      (c[(crc >>> 8) & 255] as number) ^
      (b[(crc >>> 16) & 255] as number) ^
      (a[crc >>> 24] as number);
  }
  for (const byte of bytes.subarray(words.length * 4)) crc = (a[(crc ^ byte) & 255] as number) ^ (crc >>> 8);
  return ~crc >>> 0;
}
