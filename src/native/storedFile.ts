import { File, FileMode, Paths } from 'expo-file-system';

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
