const POLYNOMIAL = 0xedb88320;

const shift = (value: number, bits: number): number =>
  bits === 0 ? value : shift(value & 1 ? POLYNOMIAL ^ (value >>> 1) : value >>> 1, bits - 1);

const table = (bits: number): Int32Array => Int32Array.from({ length: 256 }, (_, byte) => shift(byte, bits));
/** One for each byte of a word. Larger tables need fewer look-ups, but fall out of the processor's cache. */
const TABLES = [table(32), table(24), table(16), table(8)] as const;

/** A zip's checksum, continued from `previous`. It takes four bytes at a time, as Hermes has no JIT. */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const [first, second, third, last] = TABLES;
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, bytes.length >>> 2);
  let crc = ~previous;
  for (let at = 0, end = words.length; at < end; at++) {
    crc ^= words[at] as number;
    crc =
      (first[crc & 255] as number) ^
      (second[(crc >> 8) & 255] as number) ^
      (third[(crc >> 16) & 255] as number) ^
      (last[crc >>> 24] as number);
  }
  for (const byte of bytes.subarray(words.length * 4))
    crc = (last[(crc ^ byte) & 255] as number) ^ (crc >>> 8);
  return ~crc >>> 0;
}

/** Of two polynomials, modulo the checksum's. The top bit is the constant term. */
function product(a: number, b: number): number {
  let sum = 0;
  for (; a !== 0; a <<= 1, b = shift(b, 1)) if (a < 0) sum ^= b;
  return sum;
}

/** The checksum of two pieces in a row, from that of each. */
export function joinCrc32(first: number, second: number, secondLength: number): number {
  let moved = first | 0;
  for (let left = secondLength, power = 1 << 23; left > 0; left >>>= 1, power = product(power, power))
    if (left & 1) moved = product(moved, power);
  return (moved ^ second) >>> 0;
}
