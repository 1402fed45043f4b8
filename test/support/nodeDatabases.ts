import Database from 'better-sqlite3';
import { join } from 'node:path';

import type { Connection } from '../../src/data/connection';
import type { Storage } from '../../src/services/backup/ledgerFile/databases';
import { connectionTo } from './nodeConnection';
import { nodeDevices } from './nodeDevices';
import { diskFiles } from './nodeFiles';

/** A device's storage in a real folder: databases at its top, and files in folders below. */
export function nodeStorage(folder: string, now?: () => Date): Storage {
  const files = diskFiles(folder);
  const opened = new WeakMap<Connection, Database.Database>();
  const parts = ['-wal', '-shm', ''];
  return {
    devices: nodeDevices(now, files),
    databases: {
      async open(name) {
        const database = new Database(join(folder, name));
        const connection = connectionTo(database);
        opened.set(connection, database);
        return connection;
      },
      copy: async (from, to) => void (await opened.get(from)?.backup(join(folder, to))),
      async remove(name) {
        for (const part of parts) await files.remove(name + part);
      },
      async setAside(name, path) {
        const present = await files.list('.');
        for (const part of parts)
          if (present.includes(name + part)) await files.move(name + part, path + part);
      },
    },
  };
}
