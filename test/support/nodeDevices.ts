import { createHash, randomBytes } from 'node:crypto';

import type { Devices, FileStore } from '../../src/services/devices';
import { diskFolder, memoryFiles } from './nodeFiles';

export function nodeDevices(now: () => Date = () => new Date(), files: FileStore = memoryFiles()): Devices {
  return {
    now,
    randomBytes: (length) => randomBytes(length),
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    files,
    outsideFolder: ({ place }) => diskFolder(place, files),
  };
}
