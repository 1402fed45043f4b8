import { Directory, File } from 'expo-file-system';

import { demand } from '../domain/refusal';
import { storedFile } from './storedFile';

export const CAN_SAVE_TO_FOLDER: boolean = true;

/** Copies a stored file to a folder that the user picks, such as on an SD card. False when they back out. */
export async function saveToFolder(path: string): Promise<boolean> {
  // Backing out of the picker throws.
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  if (!folder) return false;
  const file = storedFile(path);
  // The name holds the time of the backup, so what is overwritten can only be an earlier try at this copy.
  await file.copy(folder, { overwrite: true });
  const copy = folder.list().find((each) => each instanceof File && each.name.endsWith(file.name));
  demand(copy?.size === file.size, 'folderCopyFailed');
  return true;
}
