import JSZip from 'jszip';
import { createHash } from 'node:crypto';

import type { Connection } from '../../src/data/connection';
import { COLLECTIONS } from '../../src/domain/records';
import { exportBackup } from '../../src/services/backup/exporting';
import { previewRestore, restoreBackup, type Restore } from '../../src/services/backup/restoring';
import type { FileStore } from '../../src/services/devices';
import { readWhole, receiptPath, RECEIPTS_FOLDER, writeWhole } from '../../src/services/files';
import type { Gate } from '../../src/services/gate';
import { bytesSource } from './nodeFiles';
import type { TestStation } from './station';

export type Loose = Record<string, unknown>;

/** A bundle taken apart, for a test to change. */
export interface Unpacked {
  manifest: Loose & { counts: Record<string, number> };
  data: Record<string, Loose[]>;
  images: Record<string, Uint8Array>;
}

export async function exported(gate: Gate): Promise<Uint8Array> {
  return (await readWhole(gate.devices.files, (await gate.call(exportBackup, {})).path))!;
}

export async function restore(gate: Gate, bytes: Uint8Array, options: Partial<Restore> = {}) {
  const preview = await gate.call(previewRestore, { source: bytesSource(bytes) });
  return { ...preview, ...(await gate.call(restoreBackup, { bundle: preview.bundle, ...options })) };
}

/** Uses jszip's ordinary reader and JSON.parse, so it shares nothing with the app's reader. */
export async function unpack(bytes: Uint8Array): Promise<Unpacked> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const json = async (name: string) => JSON.parse(await zip.file(name)!.async('string'));
  const images: Unpacked['images'] = {};
  for (const file of zip.file(/^receipts\//)) images[file.name.slice(9)] = await file.async('uint8array');
  return { manifest: await json('manifest.json'), data: await json('data.json'), images };
}

export function entriesOf({ manifest, data, images }: Unpacked): Record<string, string | Uint8Array> {
  const collections = Object.entries(data).map(([name, records]) =>
    [`"${name}":[`, records.map((record) => JSON.stringify(record)).join(',\n'), ']']
      .filter(Boolean)
      .join('\n'),
  );
  return {
    'manifest.json': JSON.stringify(manifest),
    'data.json': `{\n${collections.join(',\n')}\n}\n`,
    ...Object.fromEntries(Object.entries(images).map(([name, bytes]) => [`receipts/${name}`, bytes])),
  };
}

export function zipOf(entries: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** The bundle after a change, with the manifest's counts made to agree. */
export async function altered(bytes: Uint8Array, change: (bundle: Unpacked) => unknown): Promise<Uint8Array> {
  const bundle = await unpack(bytes);
  change(bundle);
  const counts = Object.entries(bundle.data).map(([name, records]) => [name, records.length]);
  bundle.manifest.counts = Object.fromEntries(counts);
  return zipOf(entriesOf(bundle));
}

export async function addReceipt(
  { repository, devices }: Pick<TestStation, 'repository' | 'devices'>,
  imageUri: string,
  bytes: Uint8Array,
): Promise<void> {
  await writeWhole(devices.files, receiptPath(imageUri), bytes);
  await repository.write(async ({ records }) => {
    const id = (await records.counters()).receipts + 1;
    await records.save('receipts', [{ id, imageUri, capturedAt: '2027-01-15T01:00:00.000Z' }]);
  });
}

/** Every row, and a hash of every image. The time of the last backup is left out, as exporting changes it. */
export async function contentsOf(connection: Connection, files: FileStore) {
  const rows: Record<string, Loose[]> = {};
  for (const name of COLLECTIONS) rows[name] = await connection.query(`SELECT * FROM ${name} ORDER BY id`);
  for (const station of rows.stations!) delete station.lastBackupAt;
  const images: Record<string, string> = {};
  for (const name of await files.list(RECEIPTS_FOLDER)) {
    images[name] = createHash('sha256')
      .update((await readWhole(files, receiptPath(name)))!)
      .digest('hex');
  }
  return { rows, images };
}

export function contents(app: Pick<TestStation, 'connection' | 'devices'>) {
  return contentsOf(app.connection, app.devices.files);
}
