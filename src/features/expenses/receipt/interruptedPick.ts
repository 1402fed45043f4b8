import AsyncStorage from '@react-native-async-storage/async-storage';

import { photoPickedEarlier, pickPhoto } from '../../../native/gallery';

// Android may close the app while the gallery is open, so what was typed is put by until the pick ends.
const keyOf = (formName: string): string => `picking-for-${formName}`;

export async function pickKeeping(formName: string, values: object): Promise<string | undefined> {
  await AsyncStorage.setItem(keyOf(formName), JSON.stringify(values));
  try {
    return await pickPhoto();
  } finally {
    await AsyncStorage.removeItem(keyOf(formName));
  }
}

/** If this form's last pick never ended, hands back what was typed and gives the photo. */
export async function resumePick(
  formName: string,
  restore: (values: object) => void,
): Promise<string | undefined> {
  const kept = await AsyncStorage.getItem(keyOf(formName));
  if (kept === null) return undefined;
  await AsyncStorage.removeItem(keyOf(formName));
  restore(JSON.parse(kept) as object);
  return photoPickedEarlier();
}
