import { demand } from '../domain/refusal';
import { parseJson } from './backup/values';
import type { FileSink, FileSource, FileStore } from './devices';

export const RECEIPTS_FOLDER = 'receipts';

/** Where a receipt's image is kept. The record holds the bare file name. */
export function receiptPath(imageUri: string): string {
  return `${RECEIPTS_FOLDER}/${imageUri}`;
}

export async function closing<F extends FileSource | FileSink, T>(
  file: F,
  work: (file: F) => Promise<T>,
): Promise<T> {
  let result: T;
  try {
    result = await work(file);
  } catch (error) {
    // Closing a file that failed can fail too, and would hide the cause.
    await file.close().catch(() => undefined);
    throw error;
  }
  await file.close();
  return result;
}

/** For small files, such as one photo. Undefined when there is no such file. */
export async function readWhole(files: FileStore, path: string): Promise<Uint8Array | undefined> {
  const source = await files.open(path);
  return source && closing(source, () => source.read(0, source.size));
}

export async function writeWhole(files: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  await closing(await files.create(path), (sink) => sink.write(bytes));
}

/** For the app's own small notes. Undefined when there is none, or when a kill cut it short. */
export async function readJson<T>(files: FileStore, path: string): Promise<T | undefined> {
  return parseJson(new TextDecoder().decode((await readWhole(files, path)) ?? new Uint8Array())) as
    T | undefined;
}

export function writeJson(files: FileStore, path: string, value: unknown): Promise<void> {
  return writeWhole(files, path, new TextEncoder().encode(JSON.stringify(value)));
}

/** Removes a folder's files, but for those to keep. */
export async function emptyFolder(
  files: FileStore,
  folder: string,
  keep: Iterable<string> = [],
): Promise<void> {
  const kept = new Set(keep);
  for (const name of await files.list(folder)) if (!kept.has(name)) await files.remove(`${folder}/${name}`);
}

/** For a file that must be there. */
export async function withFile<T>(
  files: FileStore,
  path: string,
  work: (source: FileSource) => Promise<T>,
): Promise<T> {
  const source = await files.open(path);
  demand(source, 'notFound');
  return closing(source, work);
}

/** Undefined when there is no such file. */
export async function sizeOf(files: FileStore, path: string): Promise<number | undefined> {
  const source = await files.open(path);
  await source?.close();
  return source?.size;
}
