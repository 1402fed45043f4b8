import { createHash, randomFillSync } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const getRandomValues = (bytes: Uint8Array) => randomFillSync(bytes);

export const digestStringAsync = async (algorithm: string, text: string) =>
  createHash(algorithm).update(text).digest('hex');
