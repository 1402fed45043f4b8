/** Long or unusual enough that any one wrong, lost or extra letter still leaves only this word. */
const DISTINCT =
  `TOTAL SUBTOTAL AMOUNT CHANGE CHARGE TENDERED PAYMENT PAYABLE RECEIVED DISCOUNT SAVINGS ROUNDING ROUNDED
  INCLUSIVE INCLUDING INCLUDED INCLUDES EXCLUSIVE EXCLUDING EXCLUDED VATABLE TAXABLE EXEMPT SUMMARY QUANTITY BALANCE
  PREVIOUS PENALTY SERVICE ISSUED EFFECTIVE EXPIRY PERMIT PERIOD ACCREDITATION`.split(/\s+/);
/** One letter away from everyday words (WASH, BRAND, INCH), so only a letter that looks alike is mended. */
const SHORT =
  `CASH CARD PAID DUE VAT GST TAX NET INCL EXCL INC SALES GRAND GROSS ITEMS QTY AMT SUB LESS DISC AFTER
  DATE VALID UNTIL SHOT`.split(/\s+/);
const WORDS = new Set([...DISTINCT, ...SHORT]);
/** Real words that would be mended into others. */
const AS_PRINTED = new Set(['MET', 'TOTALS', 'MOUNT', 'CHANCE']);

const LOOK_ALIKES = [
  'O0DQ',
  'IL1!',
  'IT',
  'LT',
  'T7',
  'EC',
  'EF',
  'E3',
  'S5$',
  'AS',
  'A4',
  'AO',
  'B8',
  'G6',
  'CG',
  'UV',
  'VY',
  'NHM',
];

const looksAlike = (a: string, b: string): boolean =>
  a === b || LOOK_ALIKES.some((group) => group.includes(a) && group.includes(b));

function wrongLetters(read: string, word: string): number {
  if (read.length !== word.length || ![...read].every((letter, at) => looksAlike(letter, word.charAt(at))))
    return Infinity;
  return [...read].filter((letter, at) => letter !== word[at]).length;
}

function isOneEditFrom(read: string, word: string): boolean {
  let at = 0;
  while (at < read.length && read[at] === word[at]) at++;
  const [rest, wanted] = [read.slice(at), word.slice(at)];
  return rest.slice(1) === wanted.slice(1) || rest === wanted.slice(1) || rest.slice(1) === wanted;
}

function mended(read: string): string {
  if (WORDS.has(read) || AS_PRINTED.has(read) || !/[A-Z].*[A-Z]/.test(read)) return read;
  const alike = [...WORDS].filter((word) => wrongLetters(read, word) <= (word.length > 4 ? 2 : 1));
  // A digit at the end may begin an amount.
  const near =
    alike.length > 0 || /\d$/.test(read) ? alike : DISTINCT.filter((word) => isOneEditFrom(read, word));
  return near.length === 1 ? (near[0] ?? read) : read;
}

const SPACED_OUT = new RegExp(
  `\\b(${[...DISTINCT, 'CASH', 'GRAND', 'INCL', 'EXCL'].map((word) => [...word].join(' ?')).join('|')})\\b`,
  'g',
);

/** A row in upper case, with the words that matter spelt as they were printed: "T0TAL inel." is "TOTAL INCL.". */
export function respelt(row: string): string {
  return row
    .toUpperCase()
    .replace(SPACED_OUT, (word) => word.replace(/ /g, ''))
    .replace(/[A-Z\d!$]{3,14}/g, mended);
}
