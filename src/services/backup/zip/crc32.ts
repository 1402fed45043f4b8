const POLYNOMIAL = 0xedb88320;

let tables: [byte: Int32Array, low: Int32Array, high: Int32Array] | undefined;

const shift = (value: number, bits: number): number =>
  bits === 0 ? value : shift(value & 1 ? POLYNOMIAL ^ (value >>> 1) : value >>> 1, bits - 1);

function makeTables(): NonNullable<typeof tables> {
  const byBits = (bits: number): Int32Array =>
    Int32Array.from({ length: 256 }, (_, byte) => shift(byte, bits));
  const paired = (first: Int32Array, second: Int32Array): Int32Array => {
    const table = new Int32Array(1 << 16);
    for (let at = 0; at < table.length; at++)
      table[at] = (first[at & 255] as number) ^ (second[at >> 8] as number);
    return table;
  };
  const byte = byBits(8);
  return [byte, paired(byBits(32), byBits(24)), paired(byBits(16), byte)];
}

/** A zip's checksum, continued from `previous`. It takes four bytes in two look-ups, as Hermes has no JIT. */
export function crc32(bytes: Uint8Array, previous = 0): number {
  const [byByte, low, high] = (tables ??= makeTables());
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, bytes.length >>> 2);
  let crc = ~previous;
  for (let at = 0, end = words.length; at < end; at++) {
    crc ^= words[at] as number;
    crc = (low[crc & 65535] as number) ^ (high[crc >>> 16] as number);
  }
  for (const byte of bytes.subarray(words.length * 4))
    crc = (byByte[(crc ^ byte) & 255] as number) ^ (crc >>> 8);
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
