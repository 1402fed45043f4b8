import { shareAsync } from 'expo-sharing';

import { storedFile } from './storedFile';

export const SHARES_BY_DOWNLOAD: boolean = false;

/**
 * Opens the share sheet for a stored file. It resolves the same way when the user cancels, and the other app
 * may read the file later, so do not say "saved" and do not delete the file straight away.
 */
export function shareFile(path: string, mimeType: string): Promise<void> {
  return shareAsync(storedFile(path).uri, { mimeType });
}
