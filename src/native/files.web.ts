import type { FileStore } from '../services/devices';
import {
  blobSource,
  browserFolder,
  entriesOf,
  placeOf,
  storedBlob,
  streamSink,
  unlessMissing,
} from './browserStorage';

/** Browsers have this for an origin's private files, but TypeScript's DOM types do not yet. */
type Movable = FileSystemFileHandle & { move(to: FileSystemDirectoryHandle, name: string): Promise<void> };

export const files: FileStore = {
  async open(path) {
    const blob = await storedBlob(path);
    return blob && blobSource(blob);
  },
  async create(path) {
    const [folder, name] = await placeOf(path);
    return streamSink(await (await folder.getFileHandle(name, { create: true })).createWritable());
  },
  list: async (folder) => (await entriesOf(await browserFolder(folder))).map(({ name }) => name),
  async move(from, to) {
    const [folder, name] = await placeOf(from);
    await ((await folder.getFileHandle(name)) as Movable).move(...(await placeOf(to)));
  },
  async remove(path) {
    const [folder, name] = await placeOf(path);
    await folder.removeEntry(name).catch(unlessMissing);
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export async function displayUri(path: string): Promise<{ uri: string; release(): void } | undefined> {
  const blob = await storedBlob(path);
  if (!blob) return undefined;
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
