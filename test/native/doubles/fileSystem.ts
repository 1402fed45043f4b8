// expo-file-system over a temporary folder, with the real one's traps: copy and move finish later, a handle
// needs a file that exists, and nothing is created, replaced or deleted unless the call says so.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

type Part = string | Entry;
type Replace = { overwrite?: boolean };

export const deviceRoot = fs.mkdtempSync(join(tmpdir(), 'water-station-device-'));

abstract class Entry {
  path: string;
  constructor(...parts: Part[]) {
    this.path = join(
      ...parts.map((part) => (typeof part === 'string' ? part.replace('file://', '') : part.path)),
    );
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory(): Directory {
    return new Directory(dirname(this.path));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  /** The real one throws when the user backs out. */
  static pickDirectoryAsync = (): Promise<Directory> => Promise.reject(new Error('The picker was cancelled'));

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error('The directory already exists');
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create({ overwrite }: Replace = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  async copy(to: Entry, { overwrite }: Replace = {}) {
    await new Promise((resolve) => setTimeout(resolve));
    const target = to instanceof Directory ? join(to.path, this.name) : to.path;
    fs.copyFileSync(this.path, target, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(to: Entry, options?: Replace) {
    await this.copy(to, options);
    this.delete();
  }
}

export const Paths = {
  document: new Directory(deviceRoot, 'Documents'),
  cache: new Directory(deviceRoot, 'Caches'),
  availableDiskSpace: 8 * 2 ** 30,
};

/** Leaves the device as it is after an install. */
export function wipeDevice() {
  fs.rmSync(deviceRoot, { recursive: true, force: true });
  for (const folder of [Paths.document, Paths.cache]) folder.create({ intermediates: true });
}
