import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import type { Devices } from '../services/devices';
import { files } from './files';

export const devices: Devices = {
  now: () => new Date(),
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  files,
};
