import type { Customer } from '../records';
import { localPhone, searchable } from '../text';
import { phoneNumbers } from './phones';

/** The same for "Nena’s Store" and "nenas store", and for "Dela Peña" and "Delapena". */
export function nameKey(name: string): string {
  return searchable(name).replace(/ /g, '');
}

/** What a search looks in: the name, area and address, then each number, a line each. It sorts by name too. */
export function searchText({ name, area = '', addressNote = '', phone = '' }: Customer): string {
  const numbers = phoneNumbers(phone).map(localPhone);
  return [
    searchable(name),
    searchable(area),
    searchable(addressNote),
    searchable(phone),
    ...numbers,
    '',
  ].join('\n');
}
