import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileSource } from '../services/devices';
import { sourceOfCopy } from './storedFile';

/** Any file, since other apps rename a backup and drop its type. Undefined when the user backs out. */
export async function pickFile(): Promise<FileSource | undefined> {
  // The picker's own copy is made on Android's UI thread, which a large file would freeze.
  const [picked] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets ?? [];
  return picked && sourceOfCopy(new File(picked.uri));
}
