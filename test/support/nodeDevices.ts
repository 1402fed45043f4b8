import { createHash, randomBytes } from 'node:crypto';

import type { Devices } from '../../src/services/devices';

export function nodeDevices(now: () => Date = () => new Date()): Devices {
  return {
    now,
    randomBytes: (length) => randomBytes(length),
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}
