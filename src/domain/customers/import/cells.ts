import { readPesos } from '../../pesos';
import { readCount } from '../../quantity';
import { localPhone, optionalText } from '../../text';
import { isMobile, phoneNumbers } from '../phones';

/** Why a cell cannot be read. Each has a sentence. */
export type CellProblem =
  'amount' | 'negative' | 'count' | 'phoneRounded' | 'date' | 'sheetError' | 'tooLong';

export type Reading<Value> = { value: Value; problem?: never } | { problem: CellProblem };

const NOTHING = /^(?:[-–—.]*|n\/?a|none|nil|wala)$/i;
const SETTLED = /^(?:(?:fully )?paid|bayad(?: na)?|walang utang)$/i;
const SHEET_ERROR = /^#(?:[A-Z/\d]+[!?]|N\/A|#+)$/;
const EXPONENT = /^\d(?:\.(\d+))?e([+-]?\d{1,2})$/i;
/** What a spreadsheet makes of an address such as 3-12. */
const DATE = /^(?:\d{4}-\d\d-\d\d|\d\d?-(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec))$/;
const LONGEST_FIGURE = 40;

/** A cell as one line of text, or empty when it only says that there is nothing. */
export function tidy(cell: string): string {
  const text = optionalText(cell.normalize('NFC'), Infinity) ?? '';
  return NOTHING.test(text) ? '' : text;
}

export function readWords(text: string, max: number): Reading<string | undefined> {
  if (SHEET_ERROR.test(text)) return { problem: 'sheetError' };
  if (DATE.test(text)) return { problem: 'date' };
  return text.length > max ? { problem: 'tooLong' } : { value: text || undefined };
}

function withoutExponent(text: string): string {
  return EXPONENT.test(text) ? String(Number(text)) : text;
}

/** Mobile numbers come out as 09170000001 however they were written, and a lost leading 0 is put back. */
export function readPhone(text: string): Reading<string> {
  const bare = text.normalize('NFKC').replace(/^'(.*)|^="(.*)"$|^(\d+)\.0+$/, '$1$2$3');
  const [, decimals = '', power] = EXPONENT.exec(bare) ?? [];
  // 9.17E+09 has lost its last digits for good.
  if (power && decimals.length < Number(power)) return { problem: 'phoneRounded' };
  const field = withoutExponent(bare).replace(/ ?::: ?/g, ' / ');
  if (field === '0') return { value: '' };
  if (/^[2-8]\d{8}$/.test(field)) return { value: `0${field}` };
  const numbers = phoneNumbers(field);
  const onlyMobiles = !/[^\d\s()+./,;\u2010-\u2015\u202a-\u202e-]/.test(field) && numbers.every(isMobile);
  return { value: onlyMobiles ? [...new Set(numbers.map(localPhone))].join(' / ') : field };
}

/** With `decimalComma`, 1.250,50 is read too. 1.250 never is, since it could be either. */
export function readOwed(text: string, decimalComma: boolean): Reading<number> {
  if (text.length > LONGEST_FIGURE) return { problem: 'amount' };
  // Excel saves ₱ as a question mark in a plain CSV.
  const figure = text
    .normalize('NFKC')
    .replace(/^(?:₱|php\.?|p|\?(?=.*[\d-])) ?(?![a-z])| ?(?:pesos?|php)$/gi, '');
  if (NOTHING.test(figure) || SETTLED.test(figure)) return { value: 0 };
  if (/^[-−(].*[1-9]/.test(figure)) return { problem: 'negative' };
  const grouped = /^\d{1,3}(?: \d{3})+(?:[.,]\d+)?$/.test(figure) ? figure.replace(/ /g, '') : figure;
  const pointed =
    decimalComma && /^(?:\d+|\d{1,3}(?:\.\d{3})+),\d\d?$/.test(grouped)
      ? grouped.replace(/\./g, '').replace(',', '.')
      : grouped;
  const value = readPesos(withoutExponent(pointed));
  return value === undefined ? { problem: 'amount' } : { value };
}

export function readHeld(text: string): Reading<number> {
  if (text === '') return { value: 0 };
  const figure = text
    .normalize('NFKC')
    .replace(/(?:[.,]0{1,2})?(?: ?(?:pcs?|gall?ons?|gals?|slims?)\.?)?$/i, '');
  const value = readCount(withoutExponent(figure));
  return value === undefined ? { problem: 'count' } : { value };
}
