import { SCHEMA_VERSION } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { FileSource } from '../devices';
import { RECEIPTS_FOLDER } from '../files';
import { APP_NAME, DATA_ENTRY, LIMITS, MANIFEST_ENTRY, type Manifest } from './format';
import { isInstant, isObject, parseJson } from './values';
import { joinBytes } from './zip/bytes';
import { listZip, readEntry, type ZipEntry } from './zip/reader';

/** A bundle whose directory and manifest are sound. Its records are not yet read. */
export interface Bundle {
  source: FileSource;
  manifest: Manifest;
  data: ZipEntry;
  /** By file name. */
  images: Map<string, ZipEntry>;
}

/** By path from the manifest's folder, since a file manager that zips the files again puts them in one. */
function byPath(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const paths = entries.map((entry) => [entry.name.replace(/\\/g, '/'), entry] as const);
  const [manifest] = paths
    .map(([path]) => path)
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_ENTRY}`))
    .sort((a, b) => a.length - b.length);
  const wrapped = paths.some(([path]) => path.endsWith('.akback'));
  demand(manifest, wrapped ? 'backupRepacked' : 'notABackup');
  demand(!paths.some(([path]) => /^\/|^\w:|(^|\/)\.\.(\/|$)|\0/.test(path)), 'backupUnsafeName');
  demand(new Map(paths).size === paths.length, 'backupDamaged');
  const root = manifest.slice(0, -MANIFEST_ENTRY.length);
  const inside = paths.filter(([path]) => path.startsWith(root));
  return new Map(inside.map(([path, entry]) => [path.slice(root.length), entry]));
}

async function readManifest(source: FileSource, entry: ZipEntry): Promise<Manifest> {
  demand(entry.size <= LIMITS.manifestBytes, 'backupTooLarge');
  const pieces: Uint8Array[] = [];
  await readEntry(source, entry, async (bytes) => void pieces.push(bytes));
  const manifest = parseJson(new TextDecoder().decode(joinBytes(pieces)));
  demand(isObject(manifest), 'backupDamaged');
  const { app, schemaVersion, exportedAt, counts, counters = {}, missingImages = [] } = manifest;
  demand(app === APP_NAME, 'notABackup');
  demand(typeof schemaVersion === 'number' && Number.isInteger(schemaVersion), 'backupDamaged');
  demand(schemaVersion <= SCHEMA_VERSION, 'backupNewer');
  const counted = [counts, counters].every(
    (each) =>
      isObject(each) &&
      Object.values(each).every((count) => Number.isSafeInteger(count) && Number(count) >= 0),
  );
  demand(
    schemaVersion >= 1 && isInstant(exportedAt) && counted && Array.isArray(missingImages),
    'backupDamaged',
  );
  return manifest as unknown as Manifest;
}

/** Judges a file by its content, whatever its name. This is quick at any size. */
export async function openBundle(source: FileSource): Promise<Bundle> {
  const entries = byPath(await listZip(source));
  const manifest = await readManifest(source, entries.get(MANIFEST_ENTRY) as ZipEntry);
  const data = entries.get(DATA_ENTRY);
  demand(data, 'backupDamaged');
  demand(data.size <= LIMITS.dataBytes, 'backupTooLarge');
  const images = new Map<string, ZipEntry>();
  for (const [path, entry] of entries) {
    if (!path.startsWith(`${RECEIPTS_FOLDER}/`)) continue;
    demand(entry.size <= LIMITS.imageBytes, 'backupTooLarge');
    images.set(path.slice(RECEIPTS_FOLDER.length + 1), entry);
  }
  return { source, manifest, data, images };
}
