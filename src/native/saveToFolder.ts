import { Directory, File } from 'expo-file-system';

import { demand } from '../domain/refusal';
import { storedFile } from './storedFile';

export const CAN_SAVE_TO_FOLDER: boolean = true;

/**
 * Copies a stored file into a folder outside the app, and gives the copy's URI. On Android a listed name comes from
 * the URI, which may be an opaque id, so the copy is found by comparing listings.
 */
export async function copyInto(folder: Directory, path: string): Promise<string> {
  const file = storedFile(path);
  const before = new Set(folder.list().map(({ uri }) => uri));
  // The name holds the time of the backup, so what is overwritten can only be an earlier try at this copy.
  await file.copy(folder, { overwrite: true });
  const whole = folder.list().filter((each) => each instanceof File && each.size === file.size);
  const copy =
    whole.find(({ uri }) => !before.has(uri)) ?? whole.find(({ name }) => name.endsWith(file.name));
  demand(copy, 'folderCopyFailed');
  return copy.uri;
}

/** Copies a stored file to a folder that the user picks, such as on an SD card. False when they back out. */
export async function saveToFolder(path: string): Promise<boolean> {
  // Backing out of the picker throws.
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (folder) await copyInto(folder, path);
  return folder !== undefined;
}
