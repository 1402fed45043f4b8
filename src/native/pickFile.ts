import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileSource } from '../services/devices';
import { sourceOf } from './storedFile';

/** Any file, since other apps rename a backup and drop its type. Undefined when the user backs out. */
export async function pickFile(): Promise<FileSource | undefined> {
  const [picked] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  const source = sourceOf(copy);
  return {
    ...source,
    async close() {
      await source.close();
      if (copy.exists) copy.delete();
    },
  };
}
