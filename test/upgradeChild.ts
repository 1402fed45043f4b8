import { openLedger } from '../src/services/backup/ledgerFile/opening';
import { nodeStorage } from './support/nodeDatabases';

/** Opens the folder's ledger, and kills itself at the statement or the file change with the given number. */
async function openUntil(folder: string, last: number): Promise<void> {
  const storage = nodeStorage(folder);
  const { databases, devices } = storage;
  let step = 0;
  const counted =
    <Args extends unknown[], T>(work: (...args: Args) => Promise<T>) =>
    async (...args: Args) => {
      const result = await work(...args);
      if (step++ === last) process.kill(process.pid, 'SIGKILL');
      return result;
    };
  const { open } = databases;
  databases.open = async (name) => {
    const connection = await open(name);
    // With so small a cache, changed pages reach the disk before the commit, as those of a large ledger do.
    await connection.execute('PRAGMA cache_size = 1');
    return Object.assign(connection, { execute: counted(connection.execute) });
  };
  databases.copy = counted(databases.copy);
  devices.files.create = counted(devices.files.create);
  await openLedger(storage);
}

void openUntil(process.argv[2] ?? '', Number(process.argv[3]));
