import type { Devices, FileSource } from '../devices';
import { openBundle, type Bundle } from './bundle';
import { CheckedRecords } from './checkedRecords';
import { imageBytes, type ImageHashes } from './images';
import { between, counting, type Pace } from './pace';
import { Survey, type SurveyedBundle } from './survey';
import { readEntry } from './zip/reader';

/** A bundle that has been read from end to end and will restore. Closing its source drops its scratch file. */
export interface CheckedBundle extends SurveyedBundle {
  records: CheckedRecords;
  imageHashes: ImageHashes;
}

/** How much longer a byte of records takes than a byte of an image. It only shapes the progress bar. */
const RECORD_WEIGHT = 15;

export function recordsShare({ data, images }: Bundle): number {
  const records = data.size * RECORD_WEIGHT;
  return records / (records + imageBytes(images));
}

/** Reads every byte of a bundle and changes no record. It refuses by name whatever would not restore. */
export async function inspect(devices: Devices, source: FileSource, pace: Pace): Promise<CheckedBundle> {
  const bundle = await openBundle(source);
  const share = recordsShare(bundle);
  const survey = new Survey(bundle.manifest);
  const records = new CheckedRecords(devices, bundle);
  try {
    await records.check(survey, between(pace, 0, share));
    const surveyed = survey.conclude(bundle);
    const advance = counting(between(pace, share, 1), imageBytes(surveyed.images));
    const imageHashes: ImageHashes = new Map();
    for (const [name, entry] of surveyed.images) {
      let hashes = '';
      await readEntry(source, entry, async (bytes) => {
        hashes += await devices.hashBytes(bytes);
        await advance(bytes.length);
      });
      imageHashes.set(name, hashes);
    }
    const close = (): Promise<void> => source.close().finally(() => records.drop());
    return { ...surveyed, source: { ...source, close }, records, imageHashes };
  } catch (error) {
    await records.drop();
    throw error;
  }
}
