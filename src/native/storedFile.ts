import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileSource } from '../services/devices';

export function storedFile(path: string): File {
  return new File(Paths.document, path);
}

/** Reads through a handle, because File.slice loads the whole file. */
export function sourceOf(file: File): FileSource {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

/** Reads a file outside the app through a copy, since another app's file may be a stream with no way back. */
export async function sourceOfCopy(outside: File): Promise<FileSource> {
  // Launch empties this folder, should a kill leave the copy behind.
  const folder = new Directory(Paths.document, 'picked');
  folder.create({ idempotent: true });
  const copy = new File(folder, `${Date.now()}-${folder.list().length}`);
  const drop = (): void => void (copy.exists && copy.delete());
  try {
    await outside.copy(copy);
    const source = sourceOf(copy);
    return { ...source, close: () => source.close().finally(drop) };
  } catch (error) {
    drop();
    throw error;
  }
}
