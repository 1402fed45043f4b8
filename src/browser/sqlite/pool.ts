import { AccessHandlePoolVFS } from 'wa-sqlite/AccessHandlePoolVFS.js';
import { SQLITE_FULL, SQLITE_IOERR, SQLITE_OK } from 'wa-sqlite/sqlite-api.js';

import { HEADER_BYTES, isSoundHeader, rescueDatabases } from '../../native/databaseRescue';

/** After a reload, the last page's worker can hold the files for two seconds more if it is in a long statement. */
const PATIENCE_MS = 10_000;
const FILE_BUSY = ['NoModificationAllowedError', 'NotReadableError'];

async function whenFree<Output>(work: () => Promise<Output>): Promise<Output> {
  for (const end = Date.now() + PATIENCE_MS; ; await new Promise((resolve) => setTimeout(resolve, 50))) {
    try {
      return await work();
    } catch (error) {
      if (!FILE_BUSY.includes((error as Error).name) || Date.now() > end) throw error;
    }
  }
}

/** TypeScript has these only among a worker's types. */
interface LockedFile {
  read(into: Uint8Array, from: { at: number }): number;
  getSize(): number;
  close(): void;
}

const files = FileSystemFileHandle.prototype as unknown as {
  createSyncAccessHandle: () => Promise<LockedFile>;
};
const lockFile = files.createSyncAccessHandle;
let rescuing: Promise<void> | undefined;

// The library tries each file once, and empties one whose header is damaged. It has no hook but this call.
files.createSyncAccessHandle = async function (this: FileSystemFileHandle) {
  const lock = (): Promise<LockedFile> => whenFree(() => lockFile.call(this));
  const file = await lock();
  const header = new Uint8Array(HEADER_BYTES);
  file.read(header, { at: 0 });
  if (file.getSize() <= HEADER_BYTES || isSoundHeader(header)) return file;
  file.close();
  await (rescuing ??= whenFree(rescueDatabases));
  return lock();
};

/** A thrown error would unwind through SQLite. A copy that ran out of space would then take a sale down with it. */
function asCode(write: () => number): number {
  try {
    return write();
  } catch (error) {
    return (error as Error).name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
  }
}

const FLUSH_BYTES = 2 << 20;

/** A folder of database files. It flushes as it goes, since flushing a whole copy at its end would hold up the counter. */
export class Pool extends AccessHandlePoolVFS {
  private readonly unflushed = new Map<number, number>();

  override jWrite(file: number, bytes: Uint8Array, offset: number): number {
    const waiting = (this.unflushed.get(file) ?? 0) + bytes.length;
    this.unflushed.set(file, waiting);
    const flushed = waiting < FLUSH_BYTES ? SQLITE_OK : this.jSync(file, 0);
    return flushed === SQLITE_OK ? asCode(() => super.jWrite(file, bytes, offset)) : flushed;
  }

  override jSync(file: number, flags: number): number {
    this.unflushed.delete(file);
    return asCode(() => super.jSync(file, flags));
  }
}
