import { demand } from '../../../domain/refusal';
import type { FileSink } from '../../devices';
import { LIMITS } from '../format';
import { joinBytes, type Take } from './bytes';
import { openArchive, type Worker } from './workers';

export interface NewEntry {
  name: string;
  compress: boolean;
  /** Called when it is this entry's turn. */
  fill(write: Take): Promise<void>;
}

/** Writes an archive with no more than one piece of one entry in memory. */
export async function writeZip(sink: FileSink, entries: readonly NewEntry[], date: Date): Promise<void> {
  demand(entries.length <= LIMITS.entries, 'ledgerTooLarge');
  const archive = await openArchive(date);
  // Entries are queued one ahead, as jszip holds several kilobytes for each that waits.
  const queue = (entry: NewEntry | undefined): Worker | undefined =>
    entry && archive.add(entry.name, entry.compress);
  let next = queue(entries[0]);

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
    archive.stream
      .on('data', (bytes) => {
        ready.push(bytes);
        started();
      })
      .on('error', failed)
      .resume();
  });
  for (const [at, entry] of entries.entries()) {
    const source = next as Worker;
    next = queue(entries[at + 1]);
    await entry.fill(async (data) => {
      // An empty piece would reset jszip's checksum.
      if (data.length > 0) source.push({ data, meta: {} });
      await flush();
    });
    source.end();
  }
  await flush();
}
