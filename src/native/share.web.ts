import { demand } from '../domain/refusal';
import { storedBlob } from './browserStorage';

export const SHARES_BY_DOWNLOAD: boolean = true;
const DOWNLOAD_START_MS = 60_000;

/** A browser has no share sheet for these files, so they are downloaded. */
export async function shareFile(path: string, mimeType: string): Promise<void> {
  const file = await storedBlob(path);
  demand(file, 'notFound');
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file], { type: mimeType }));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
