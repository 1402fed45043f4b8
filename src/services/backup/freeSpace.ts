import { demand, Refusal, refuse } from '../../domain/refusal';
import type { FileStore } from '../devices';
import { MEGABYTE } from './format';

/** Left free, so that a backup never fills the device and stops the next sale. */
const SPARE_BYTES = 20 * MEGABYTE;

export async function demandFreeSpace(files: FileStore, bytes: number): Promise<void> {
  const short = bytes + SPARE_BYTES - (await files.freeBytes());
  demand(short <= 0, 'noSpace', { megabytes: Math.ceil(short / MEGABYTE) });
}

/** Names a full device when work fails on one. Each platform words that error differently, so the disk is asked. */
export async function blameFullDisk(files: FileStore, error: unknown): Promise<never> {
  if (!(error instanceof Refusal) && (await files.freeBytes()) < SPARE_BYTES) {
    refuse('noSpace', { megabytes: SPARE_BYTES / MEGABYTE });
  }
  throw error;
}
