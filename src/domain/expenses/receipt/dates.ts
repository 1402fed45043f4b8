import { isDay, type Day } from '../../days';

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH = `(${MONTHS.join('|')})(?:UARY|RUARY|CH|IL|E|Y|UST|T|TEMBER|OBER|EMBER)?\\.?`;
// A time may follow the year with no space between.
const YEAR = '(20\\d\\d(?=\\D|$|\\d\\d?:)|\\d\\d(?=[^\\d:]|$|\\d\\d:))';

/** Permits, cards, deadlines and billing periods have dates too. */
const DECOY =
  /ISSUED|VALID|UNTIL|EFFECTIV|EXPIR|\bEXP\b|\bDUE\b|PERIOD|PERMIT|\bACCR|\b(PTU|ATP)\b|PREVIOUS|NEXT|BEFORE|DISCONN/;

/** Phones and scanning apps stamp a photo with the day it was taken. */
const CAMERA_STAMP =
  /\b(SHOT|TAKEN|CAPTURED|SCANNED) ([O0]N|BY|WITH)|\b(CAMERA|CAMSCANNER|REDMI|GALAXY [AMS]\d+|REALME|OPPO|VIVO|HUAWEI|INFINIX|TECNO)\b/;

function dayFrom(year = '', month = '', day = ''): Day[] {
  const monthNumber = String(MONTHS.indexOf(month) + 1 || month);
  return [`${year.padStart(4, '20')}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`].filter(isDay);
}

const monthOrDayFirst = ([a, , b, year]: string[]): Day[] => [...dayFrom(year, a, b), ...dayFrom(year, b, a)];

/** Each way to write a date, with its valid readings, the likelier first. */
const FORMS: { pattern: RegExp; read(parts: string[]): Day[]; doubtful?: true }[] = [
  {
    pattern: /(?:^|\D)(20\d\d)([/.-])(\d\d?)\2(\d\d?)/g,
    read: ([year, , month, day]) => dayFrom(year, month, day),
  },
  {
    pattern: new RegExp(`(?:^|[^\\d:])(\\d\\d?)[ /.-]*${MONTH}[ /.,-]*${YEAR}(?!,? 20\\d\\d)`, 'g'),
    read: ([day, month, year]) => dayFrom(year, month, day),
  },
  {
    pattern: new RegExp(`\\b${MONTH}[ /-]*(\\d\\d?)[ /.,-]+${YEAR}`, 'g'),
    read: ([month, day, year]) => dayFrom(year, month, day),
  },
  { pattern: new RegExp(`(?:^|\\D)(\\d\\d?) ?([/.-]) ?(\\d\\d?) ?\\2 ?${YEAR}`, 'g'), read: monthOrDayFirst },
  // Fused with the transaction number before it.
  { pattern: new RegExp(`\\d(\\d\\d)([/-])(\\d\\d)\\2${YEAR}`, 'g'), read: monthOrDayFirst, doubtful: true },
];

/** A label of the sale's date. In "Date Xssued" another word says whose date it is. */
const DATE_LABEL =
  /(DATE|PETSA)(?!\W+(?!TIME|AND|OF (SALE|PURCH)|PAID|MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]{4,}\W*$)/;
const TIME = /\d ?: ?\d\d/;

/** Recognition takes a digit in a date for a letter. */
function withDigits(row: string): string {
  return row.replace(/\b[\dOIL]{1,4}([/-])[\dOIL]{1,2}\1[\dOIL]{2,4}\b/g, (date) =>
    date.replace(/O/g, '0').replace(/[IL]/g, '1'),
  );
}

/** Bills print a label on one row and its date alone on the next. */
function labelAbove(rows: readonly string[], index: number): string {
  const [above, row] = [rows[index - 1] ?? '', rows[index] ?? ''];
  const isLabel =
    /^\D*DATE\W*$/.test(above) || (/^\D{1,20}(ISSUED|UNTIL)\W*$/.test(above) && !TIME.test(row));
  return isLabel && !/DATE/.test(row) ? `${above} ` : '';
}

/** A camera's stamp has its date on the same row as its name, or alone on the row above or below. */
function isStamp(rows: readonly string[], index: number): boolean {
  const reach = /[A-Z]{4}/.test(rows[index] ?? '') ? 0 : 1;
  return rows.slice(Math.max(0, index - reach), index + reach + 1).some((row) => CAMERA_STAMP.test(row));
}

interface Candidate {
  days: Day[];
  weight: number;
}

function candidatesIn(rows: readonly string[], index: number): Candidate[] {
  const row = withDigits(`${labelAbove(rows, index)}${rows[index]}`);
  const stamped = isStamp(rows, index);
  if (CAMERA_STAMP.test(row)) return [];
  return FORMS.flatMap(({ pattern, read, doubtful }) =>
    [...row.matchAll(pattern)].flatMap((match) => {
      const lead = row.slice(0, match.index + 1).replace(/\d$/, '');
      if (DECOY.test(lead)) return [];
      // After other words, a date written in full is more often part of a notice.
      const bare = !/[A-Z]{4}/.test(lead.replace(DATE_LABEL, ''));
      const weight =
        Number(TIME.test(row)) +
        Number(DATE_LABEL.test(lead)) +
        Number(bare && /[A-Z]{3}/.test(match[0])) +
        Number(bare && /20\d\d/.test(match[0])) / 2 -
        (doubtful || stamped ? 2 : 0);
      return [{ days: [...new Set(read(match.slice(1)))], weight }];
    }),
  );
}

/**
 * The day of the sale in respelt rows, then its other reading if the month and the day could be swapped. With
 * `today`, readings after it are dropped.
 */
export function saleDaysOf(rows: readonly string[], today?: Day): Day[] {
  const candidates = rows
    .flatMap((_, index) => candidatesIn(rows, index))
    .map(({ days, weight }) => ({ weight, days: days.filter((day) => !today || day <= today) }))
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => b.weight - a.weight);
  const days = candidates[0]?.days ?? [];
  // The same day written elsewhere in a way that has one reading settles which is meant.
  const settled = candidates.find((other) => other.days.length === 1 && days.includes(other.days[0] ?? ''));
  return settled?.days ?? days;
}
