import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { blobSource, streamSink } from './browserStorage';

const BYTES = new Uint8Array(randomBytes(5 << 20));
const SEEDED = { seed: 1, numRuns: 15 };
const lengths = fc.oneof(fc.nat(70_000), fc.nat(3 << 20));

describe('a file in the browser', () => {
  it('gives the right bytes for reads of any size, in any order, also past its end', () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(fc.nat(BYTES.length), lengths)), async (reads) => {
        const source = blobSource(new Blob([BYTES]));
        for (const [offset, length] of reads) {
          const read = await source.read(offset, length);
          expect(Buffer.compare(read, BYTES.subarray(offset, offset + length))).toBe(0);
          read.fill(0);
        }
      }),
      SEEDED,
    ));

  it('holds writes of any size in order, though the writer uses its bytes again', () =>
    fc.assert(
      fc.asyncProperty(fc.array(lengths, { maxLength: 6 }), async (sizes) => {
        const written: Uint8Array[] = [];
        const sink = streamSink({
          write: async (bytes) => written.push(bytes.slice()),
          close: async () => {},
        });
        for (const size of sizes) {
          const bytes = BYTES.slice(BYTES.length - size);
          await sink.write(bytes);
          bytes.fill(0);
        }
        await sink.close();
        const wanted = sizes.map((size) => BYTES.subarray(BYTES.length - size));
        expect(Buffer.concat(written).equals(Buffer.concat(wanted))).toBe(true);
      }),
      SEEDED,
    ));
});
