import type { Counters } from '../../domain/book';

export const APP_NAME = 'water-station-ledger';
export const MANIFEST_ENTRY = 'manifest.json';
export const DATA_ENTRY = 'data.json';
export const BUNDLE_TYPE = 'application/octet-stream';

export const MEGABYTE = 1 << 20;

/** The first two are the most that a zip without the zip64 extension can hold. */
export const LIMITS = {
  fileBytes: 4096 * MEGABYTE - 2,
  entries: 65_534,
  dataBytes: 2048 * MEGABYTE,
  manifestBytes: 8 * MEGABYTE,
  lineBytes: 8 * MEGABYTE,
  imageBytes: 64 * MEGABYTE,
  /** Twenty times the longest text that any form takes. */
  textLength: 20_000,
  /** What recognition read from a receipt, which no form limits. */
  recognisedLength: 1_000_000,
  collections: 1000,
  /** Of collections that the app does not know, and skips. */
  unknownRecords: 100_000,
  unknownBytes: 16 * MEGABYTE,
};

export interface Manifest {
  app: typeof APP_NAME;
  schemaVersion: number;
  exportedAt: string;
  counts: Record<string, number>;
  /** The highest id ever given, where that record has since been deleted. From version 2. */
  counters?: Partial<Counters>;
  /** Images that the device had already lost. Any other that is absent means a damaged bundle. */
  missingImages?: string[];
  /** On the backup that is made before a restore, which never left the device. */
  automatic?: { stationName: string; noNewWork?: boolean };
}

/** A name that stays inside its folder, also once it is part of a file:// URI. */
export function isSafeFileName(name: string): boolean {
  // eslint-disable-next-line no-control-regex -- control characters are what is kept out
  return /^[^./\\:%?#\u0000-\u001f][^/\\:%?#\u0000-\u001f]{0,199}$/.test(name);
}
