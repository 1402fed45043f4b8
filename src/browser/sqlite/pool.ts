import { SQLITE_FULL, SQLITE_IOERR, SQLITE_OK } from '@journeyapps/wa-sqlite';
import { AccessHandlePoolVFS } from '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js';

import { POOL, rescueDatabases } from '../../native/databaseRescue';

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

  static async open(folder: string, wasm: Promise<object>): Promise<Pool> {
    if (folder === POOL) await whenFree(rescueDatabases);
    return whenFree(async () => {
      const pool = new Pool(folder, await wasm);
      await pool.isReady();
      return pool;
    });
  }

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
