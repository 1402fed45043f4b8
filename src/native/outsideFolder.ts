import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ChosenFolder, OutsideFile, OutsideFolder } from '../services/devices';
import { copyInto } from './saveToFolder';
import { sourceOfCopy } from './storedFile';

/** Android keeps a picked folder's permission across restarts. iOS does not. */
export const hasLastingFolders = (): boolean => Platform.OS === 'android';

/** Undefined when the user backs out, which throws. */
export async function pickLastingFolder(): Promise<ChosenFolder | undefined> {
  const folder = await Directory.pickDirectoryAsync().catch(() => undefined);
  // Its name comes from its URI, as in "primary:Backups".
  return folder && { place: folder.uri, name: folder.name.replace(/^.*:(?=.)/, '') };
}

/** Only a browser needs to ask again. */
export const renewFolderPermission: (folder: ChosenFolder) => Promise<void> = async () => undefined;

export function outsideFolder({ place }: ChosenFolder): OutsideFolder {
  const folder = new Directory(place);
  const find = (file: OutsideFile): File | undefined =>
    folder
      .list()
      .filter((each) => each instanceof File)
      .find(({ uri, name }) => (file.uri ? uri === file.uri : name.endsWith(file.name)));
  return {
    isReachable: async () => folder.exists,
    copyIn: (path) => copyInto(folder, path),
    open: (file) => sourceOfCopy(find(file) ?? new File(folder, file.name)),
    remove: async (file) => find(file)?.delete(),
  };
}
