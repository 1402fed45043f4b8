import { sumOf } from '../../domain/quantity';
import { demand } from '../../domain/refusal';
import type { Devices, FileStore } from '../devices';
import { closing, receiptPath } from '../files';
import type { Bundle } from './bundle';
import { counting, type Pace } from './pace';
import { crc32 } from './zip/crc32';
import { readPieces, unpackEntry, type ZipEntry } from './zip/reader';

/** A restore's images wait here until its records are committed. */
export const INCOMING = 'incoming';

/** The hashes of each image's pieces, taken when its checksum was proved. They are far quicker to take again. */
export type ImageHashes = Map<string, string>;

type CheckedImages = Bundle & { imageHashes: ImageHashes };

async function alreadyHeld(files: FileStore, name: string, entry: ZipEntry): Promise<boolean> {
  const held = await files.open(receiptPath(name));
  if (!held) return false;
  return closing(held, async () => {
    if (held.size !== entry.size) return false;
    let crc = 0;
    await readPieces(held, 0, held.size, async (bytes) => void (crc = crc32(bytes, crc)));
    return crc === entry.crc;
  });
}

/** The images that the device lacks. Going back to a station's own backup needs few, and little space. */
export async function newImages(files: FileStore, bundle: Bundle, pace: Pace): Promise<Bundle['images']> {
  const advance = counting(pace, bundle.images.size);
  const images: Bundle['images'] = new Map();
  for (const [name, entry] of bundle.images) {
    if (!(await alreadyHeld(files, name, entry))) images.set(name, entry);
    await advance(1);
  }
  return images;
}

export function imageBytes(images: Bundle['images']): number {
  return sumOf([...images.values()], ({ size }) => size);
}

export async function stageImages(devices: Devices, bundle: CheckedImages, pace: Pace): Promise<void> {
  const advance = counting(pace, bundle.images.size);
  for (const [name, entry] of bundle.images) {
    let hashes = '';
    await closing(await devices.files.create(`${INCOMING}/${name}`), (sink) =>
      unpackEntry(bundle.source, entry, async (bytes) => {
        hashes += await devices.hashBytes(bytes);
        await sink.write(bytes);
      }),
    );
    demand(hashes === bundle.imageHashes.get(name), 'backupDamaged');
    await advance(1);
  }
}
