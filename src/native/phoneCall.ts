import { Linking } from 'react-native';

import { isMobile, phoneNumbers } from '../domain/customers/phones';

function open(scheme: 'tel' | 'sms', number: string | undefined): Promise<boolean> {
  if (!number) return Promise.resolve(false);
  return Linking.openURL(`${scheme}:${number}`).then(
    () => true,
    () => false,
  );
}

/** Opens the dialler with the first number in a phone field, and says whether it could. Many tablets have no dialler. */
export function callPhone(field: string): Promise<boolean> {
  return open('tel', phoneNumbers(field)[0]);
}

/** Opens a new text to the first mobile number in a phone field, and says whether it could. */
export function textPhone(field: string): Promise<boolean> {
  const numbers = phoneNumbers(field);
  return open('sms', numbers.find(isMobile) ?? numbers[0]);
}
