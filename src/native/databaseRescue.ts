import { browserFolder, entriesOf, placeOf } from './browserStorage';

/**
 * In a browser, each database is in this folder under a random name. A header holds the real name, the flags that
 * it was opened with and a digest of both. See wa-sqlite's AccessHandlePoolVFS.js.
 */
export const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;
const [FLAGS_AT, DIGEST_AT, DIGEST_END] = [512, 516, 524];
const MAIN_DATABASE = 0x106;
const LEDGER_NAME = '/ledger.db\0';

function digestOf(header: Uint8Array): number[] {
  if (!header[0]) return [0xfecc5f80, 0xaccec037];
  let [a, b] = [0xdeadbeef, 0x41c6ce57];
  for (const byte of header.subarray(0, DIGEST_AT)) {
    a = Math.imul(a ^ byte, 2654435761);
    b = Math.imul(b ^ byte, 1597334677);
  }
  const mix = (x: number, y: number): number =>
    (Math.imul(x ^ (x >>> 16), 2246822507) ^ Math.imul(y ^ (y >>> 13), 3266489909)) >>> 0;
  const first = mix(a, b);
  return [first, mix(b, first)];
}

function ledgerHeader(): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(DIGEST_END);
  header.set(new TextEncoder().encode(LEDGER_NAME));
  new DataView(header.buffer).setUint32(FLAGS_AT, MAIN_DATABASE);
  new Uint32Array(header.buffer, DIGEST_AT).set(digestOf(header));
  return header;
}

function isSoundHeader(header: Uint8Array): boolean {
  const stated = new Uint32Array(header.buffer, DIGEST_AT, 2);
  return digestOf(header).every((word, at) => word === stated[at]);
}

async function examine(handle: FileSystemFileHandle) {
  const file = await handle.getFile();
  if (file.size <= HEADER_BYTES) return { handle, file, sound: true, isLedger: false };
  const header = new Uint8Array(await file.slice(0, DIGEST_END).arrayBuffer());
  const sound = isSoundHeader(header);
  return { handle, file, sound, isLedger: sound && new TextDecoder().decode(header).startsWith(LEDGER_NAME) };
}

/** Writes the database in a file of the pool to a path in app storage. */
export async function copyFromPool(file: Blob, path: string): Promise<void> {
  const [folder, name] = await placeOf(path);
  const target = await folder.getFileHandle(name, { create: true });
  await file
    .slice(HEADER_BYTES)
    .stream()
    .pipeTo(await target.createWritable());
}

/**
 * wa-sqlite empties a file whose header is damaged as soon as it starts, so this runs before. A file that can
 * only be the ledger gets its header back, and the recovery screen then takes over. If several could be,
 * they are set aside.
 */
export async function rescueDatabases(): Promise<void> {
  const pool = await Promise.all((await entriesOf(await browserFolder(POOL))).map(examine));
  const damaged = pool.filter(({ sound }) => !sound);
  if (pool.some(({ isLedger }) => isLedger)) return;
  for (const { handle, file } of damaged) {
    if (damaged.length > 1) {
      await copyFromPool(file, `set-aside/${handle.name}.db`);
      continue;
    }
    await (await browserFolder('damage')).getFileHandle('found', { create: true });
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write(ledgerHeader());
    await stream.close();
  }
}
