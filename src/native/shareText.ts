import { Share } from 'react-native';

/** Opens the share sheet with plain text. The answer says how the text left. */
export async function shareText(message: string): Promise<'sheet' | 'clipboard'> {
  await Share.share({ message });
  return 'sheet';
}
