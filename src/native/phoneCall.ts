import { Linking } from 'react-native';

import { isMobile, phoneNumbers } from '../domain/customers/phones';
import { replaceNonCharacters } from '../domain/text';

function open(scheme: 'tel' | 'sms', number: string | undefined, query = ''): Promise<boolean> {
  if (!number) return Promise.resolve(false);
  return Linking.openURL(`${scheme}:${number}${query}`).then(
    () => true,
    () => false,
  );
}

/** Opens the dialler with the first number in a phone field, and says whether it could. Many tablets have no dialler. */
export function callPhone(field: string): Promise<boolean> {
  return open('tel', phoneNumbers(field)[0]);
}

/** Opens a new text to the first mobile number in a phone field, and says whether it could. */
export function textPhone(field: string, message?: string): Promise<boolean> {
  const numbers = phoneNumbers(field);
  const query = message && `?body=${encodeURIComponent(replaceNonCharacters(message, ''))}`;
  return open('sms', numbers.find(isMobile) ?? numbers[0], query);
}
