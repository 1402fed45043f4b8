import { deleteDatabaseAsync } from 'expo-sqlite';

import { placeOf, storedBlob } from './browserStorage';
import { files } from './files';

/** expo-sqlite keeps each database here under a random name, behind a header that starts with the real one. */
const FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;

export async function removeDatabase(name: string): Promise<void> {
  await deleteDatabaseAsync(`${name}-journal`);
  await deleteDatabaseAsync(name);
}

export async function setDatabaseAside(name: string, path: string): Promise<void> {
  const header = `/${name}\0`;
  for (const stored of await files.list(FOLDER)) {
    const blob = await storedBlob(`${FOLDER}/${stored}`);
    if (!blob || (await blob.slice(0, header.length).text()) !== header) continue;
    const [folder, aside] = await placeOf(path);
    const target = await folder.getFileHandle(aside, { create: true });
    await blob
      .slice(HEADER_BYTES)
      .stream()
      .pipeTo(await target.createWritable());
  }
  await removeDatabase(name);
}
