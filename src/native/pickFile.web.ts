import { getDocumentAsync } from 'expo-document-picker';

import type { FileSource } from '../services/devices';
import { blobSource } from './browserStorage';

export async function pickFile(): Promise<FileSource | undefined> {
  const [picked] = (await getDocumentAsync({ type: '*/*', base64: false })).assets ?? [];
  return picked?.file && blobSource(picked.file);
}
