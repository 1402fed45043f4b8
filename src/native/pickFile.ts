import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileSource } from '../services/devices';
import { sourceOf } from './storedFile';

/** Any file, since other apps rename a backup and drop its type. Undefined when the user backs out. */
export async function pickFile(): Promise<FileSource | undefined> {
  // The picker's own copy is made on Android's UI thread, which a large file would freeze.
  const [picked] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets ?? [];
  if (!picked) return undefined;
  // Launch empties this folder, should a kill leave the copy behind.
  const folder = new Directory(Paths.document, 'picked');
  folder.create({ idempotent: true });
  const copy = new File(folder, String(Date.now()));
  const drop = (): void => void (copy.exists && copy.delete());
  try {
    await new File(picked.uri).copy(copy);
    const source = sourceOf(copy);
    return { ...source, close: () => source.close().finally(drop) };
  } catch (error) {
    drop();
    throw error;
  }
}
