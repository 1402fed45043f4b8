import type { FileSink, FileSource } from '../services/devices';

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

/** Each read or write of a file is a slow trip to another process, whatever its size, so small ones are joined. */
const TRIP_BYTES = 2 << 20;

export function blobSource(blob: Blob): FileSource {
  let held = { from: 0, bytes: new Uint8Array() };
  return {
    size: blob.size,
    async read(offset, length) {
      if (offset < held.from || offset + length > held.from + held.bytes.length) {
        const part = blob.slice(offset, offset + Math.max(length, TRIP_BYTES));
        held = { from: offset, bytes: new Uint8Array(await part.arrayBuffer()) };
      }
      return held.bytes.slice(offset - held.from, offset - held.from + length);
    },
    close: async () => undefined,
  };
}

export function streamSink(stream: FileSystemWritableFileStream): FileSink {
  const waiting = new Uint8Array(TRIP_BYTES);
  let filled = 0;
  async function flush(): Promise<void> {
    await stream.write(waiting.slice(0, filled));
    filled = 0;
  }
  return {
    async write(bytes) {
      if (filled + bytes.length > TRIP_BYTES) await flush();
      if (bytes.length > TRIP_BYTES) return stream.write(bytes as Uint8Array<ArrayBuffer>);
      waiting.set(bytes, filled);
      filled += bytes.length;
    },
    close: () => flush().then(() => stream.close()),
  };
}
