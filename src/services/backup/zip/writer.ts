import { demand } from '../../../domain/refusal';
import type { FileSink } from '../../devices';
import { LIMITS } from '../format';
import { joinBytes, type Take } from './bytes';
import { loadJsZip, sourceMaker } from './workers';

export interface NewEntry {
  name: string;
  compress: boolean;
  /** Called when it is this entry's turn. */
  fill(write: Take): Promise<void>;
}

/** Nearly as small as the default level, in about half the time. */
const DEFLATE_LEVEL = 3;

/** Writes an archive with no more than one piece of one entry in memory. */
export async function writeZip(sink: FileSink, entries: readonly NewEntry[], date: Date): Promise<void> {
  demand(entries.length <= LIMITS.entries, 'ledgerTooLarge');
  const Zip = await loadJsZip();
  const newSource = sourceMaker(Zip);
  const zip = new Zip();
  const queued = entries.map((entry) => {
    const source = newSource();
    const compression = entry.compress ? 'DEFLATE' : 'STORE';
    zip.file(entry.name, source as unknown as Uint8Array, { compression, date, createFolders: false });
    return { entry, source };
  });

  const ready: Uint8Array[] = [];
  let written = 0;
  const flush = async (): Promise<void> => {
    const bytes = joinBytes(ready.splice(0));
    written += bytes.length;
    demand(written <= LIMITS.fileBytes, 'ledgerTooLarge');
    await sink.write(bytes);
  };

  // Once the first header is out, whatever is pushed in comes out at once.
  await new Promise<void>((started, failed) => {
    zip
      .generateInternalStream({
        type: 'uint8array',
        streamFiles: true,
        compressionOptions: { level: DEFLATE_LEVEL },
      })
      .on('data', (bytes) => {
        ready.push(bytes);
        started();
      })
      .on('error', failed)
      .resume();
  });
  for (const { entry, source } of queued) {
    await entry.fill(async (data) => {
      // An empty piece would reset jszip's checksum.
      if (data.length > 0) source.push({ data, meta: {} });
      await flush();
    });
    source.end();
  }
  await flush();
}
