import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, digestStringAsync, getRandomValues } from 'expo-crypto';

import type { Devices } from '../services/devices';
import { files } from './files';
import { outsideFolder } from './outsideFolder';

export const devices: Devices = {
  now: () => new Date(),
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  hashBytes: async (bytes) =>
    hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>))),
  files,
  outsideFolder,
};
