import AsyncStorage from '@react-native-async-storage/async-storage';

import { photoPickedEarlier, pickPhoto } from '../../../native/gallery';
import type { KeptForm } from './useScannedFields';

// Android may close the app while the gallery is open, so what was typed is put by until the pick ends.
const keyOf = (formName: string): string => `picking-in-${formName}`;

export async function pickKeeping(formName: string, form: KeptForm): Promise<string | undefined> {
  await AsyncStorage.setItem(keyOf(formName), JSON.stringify(form));
  try {
    return await pickPhoto();
  } finally {
    await AsyncStorage.removeItem(keyOf(formName));
  }
}

/** If this form's last pick never ended, hands back what was typed and gives the photo. */
export async function resumePick(
  formName: string,
  restore: (form: KeptForm) => void,
): Promise<string | undefined> {
  const kept = await AsyncStorage.getItem(keyOf(formName));
  if (kept === null) return undefined;
  await AsyncStorage.removeItem(keyOf(formName));
  restore(JSON.parse(kept) as KeptForm);
  return photoPickedEarlier();
}
