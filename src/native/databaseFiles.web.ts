import { deleteDatabaseAsync } from 'expo-sqlite';

import { storedBlob } from './browserStorage';
import { copyFromPool, POOL } from './databaseRescue';
import { files } from './files';

export const IN_BROWSER: boolean = true;

export async function removeDatabase(name: string): Promise<void> {
  await deleteDatabaseAsync(`${name}-journal`);
  await deleteDatabaseAsync(name);
}

export async function setDatabaseAside(name: string, path: string): Promise<void> {
  const header = `/${name}\0`;
  for (const stored of await files.list(POOL)) {
    const blob = await storedBlob(`${POOL}/${stored}`);
    if (blob && (await blob.slice(0, header.length).text()) === header) await copyFromPool(blob, path);
  }
  await removeDatabase(name);
}
