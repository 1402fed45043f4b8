import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { FileSource, FileStore, OutsideFolder } from '../../src/services/devices';
import { readWhole } from '../../src/services/files';

export function bytesSource(bytes: Uint8Array): FileSource {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: async () => undefined,
  };
}

export function diskSource(path: string): FileSource {
  const descriptor = fs.openSync(path, 'r');
  return {
    size: fs.fstatSync(descriptor).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: async () => fs.closeSync(descriptor),
  };
}

/** App storage in a real folder, for tests that kill the process and for benchmarks. */
export function diskFiles(root: string): FileStore {
  const at = (path: string) => join(root, path);
  const withFolder = (path: string) => (fs.mkdirSync(dirname(at(path)), { recursive: true }), at(path));
  return {
    open: async (path) => (fs.existsSync(at(path)) ? diskSource(at(path)) : undefined),
    async create(path) {
      const descriptor = fs.openSync(withFolder(path), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    move: async (from, to) => fs.renameSync(at(from), withFolder(to)),
    remove: async (path) => fs.rmSync(at(path), { force: true }),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
  };
}

/** A real folder in the place of an SD card. */
export function diskFolder(folder: string, files: FileStore): OutsideFolder {
  return {
    isReachable: async () => fs.existsSync(folder),
    copyIn: async (path) =>
      void fs.writeFileSync(join(folder, basename(path)), (await readWhole(files, path))!),
    open: async ({ name }) => diskSource(join(folder, name)),
    remove: async ({ name }) => fs.rmSync(join(folder, name), { force: true }),
  };
}

export function memoryFiles(): FileStore {
  const stored = new Map<string, Uint8Array[]>();
  return {
    async open(path) {
      const pieces = stored.get(path);
      return pieces && bytesSource(Buffer.concat(pieces));
    },
    async create(path) {
      const pieces: Uint8Array[] = [];
      stored.set(path, pieces);
      return {
        write: async (bytes) => void pieces.push(new Uint8Array(bytes)),
        close: async () => undefined,
      };
    },
    list: async (folder) =>
      [...stored.keys()]
        .filter((path) => dirname(path) === folder)
        .map((path) => path.slice(folder.length + 1)),
    async move(from, to) {
      const pieces = stored.get(from);
      if (!pieces) throw new Error(`No such file: ${from}`);
      stored.delete(from);
      stored.set(to, pieces);
    },
    remove: async (path) => void stored.delete(path),
    freeBytes: async () => Infinity,
  };
}
