import { join } from 'node:path';

import type { Storage } from '../../src/services/backup/ledgerFile/databases';
import { nodeConnection, type NodeConnection } from './nodeConnection';
import { nodeDevices } from './nodeDevices';
import { diskFiles } from './nodeFiles';

/** A device's storage in a real folder: databases at its top, and files in folders below. */
export function nodeStorage(folder: string, now?: () => Date): Storage {
  const files = diskFiles(folder);
  const parts = ['-wal', '-shm', ''];
  return {
    devices: nodeDevices(now, files),
    databases: {
      inBrowser: false,
      open: async (name) => nodeConnection(join(folder, name)),
      copy: async (from, to) => void (await (from as NodeConnection).database.backup(join(folder, to))),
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
