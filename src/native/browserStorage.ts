import type { FileSource } from '../services/devices';

export async function browserFolder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export async function placeOf(path: string): Promise<[folder: FileSystemDirectoryHandle, name: string]> {
  const [folder = '', name = ''] = path.split('/');
  return [await browserFolder(folder), name];
}

export async function entriesOf(folder: FileSystemDirectoryHandle): Promise<FileSystemFileHandle[]> {
  const entries: FileSystemFileHandle[] = [];
  for await (const entry of folder.values()) if (entry.kind === 'file') entries.push(entry);
  return entries;
}

export function unlessMissing(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}

export async function storedBlob(path: string): Promise<File | undefined> {
  const [folder, name] = await placeOf(path);
  return folder.getFileHandle(name).then((handle) => handle.getFile(), unlessMissing);
}

export function blobSource(blob: Blob): FileSource {
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}
