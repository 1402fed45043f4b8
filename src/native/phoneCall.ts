import { Linking } from 'react-native';

/** Opens the dialler with this number, and says whether it could. Many tablets have no dialler. */
export function callPhone(number: string): Promise<boolean> {
  // A customer's phone field is free text, which may hold a second number or a remark.
  const first = /\+?\(?\d[\d\s().-]*/.exec(number)?.[0];
  if (!first) return Promise.resolve(false);
  return Linking.openURL(`tel:${first.replace(/[^\d+]/g, '')}`).then(
    () => true,
    () => false,
  );
}
