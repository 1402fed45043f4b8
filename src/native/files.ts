import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../services/devices';
import { sourceOf, storedFile } from './storedFile';

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStore = {
  async open(path) {
    const file = storedFile(path);
    return file.exists ? sourceOf(file) : undefined;
  },
  async create(path) {
    const file = withFolder(storedFile(path));
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  move: (from, to) => storedFile(from).move(withFolder(storedFile(to)), { overwrite: true }),
  async remove(path) {
    const file = storedFile(path);
    if (file.exists) file.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};

/** A URI that an Image can show, or undefined when there is no such file. Release it when it is off screen. */
export async function displayUri(path: string): Promise<{ uri: string; release(): void } | undefined> {
  const file = storedFile(path);
  return file.exists ? { uri: file.uri, release: () => undefined } : undefined;
}
