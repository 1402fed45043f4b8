import { isDay, type Day } from '../../days';

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH = `(${MONTHS.join('|')})(?:UARY|RUARY|CH|IL|E|Y|UST|T|TEMBER|OBER|EMBER)?\\.?`;
// A time may follow the year with no space between.
const YEAR = '(20\\d\\d(?=\\D|$|\\d\\d?:)|\\d\\d(?=[^\\d:]|$|\\d\\d:))';

/** Permits, cards, deadlines and billing periods have dates too. */
const DECOY =
  /ISSUED|VALID|UNTIL|EFFECTIV|EXPIR|\bEXP\b|\bDUE\b|PERIOD|PERMIT|ACCRED|\b(PTU|ATP)\b|PREVIOUS|NEXT|BEFORE|DISCONN/;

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

/** Bills print a label on one row and its date alone on the next. */
function labelAbove(rows: readonly string[], index: number): string {
  const above = rows[index - 1] ?? '';
  return /^\D*DATE\W*$/i.test(above) && !/DATE/i.test(rows[index] ?? '') ? `${above} ` : '';
}

/**
 * The day of the sale, then its other reading if the month and the day could be swapped. With `today`,
 * readings after it are dropped.
 */
export function saleDaysOf(rows: readonly string[], today?: Day): Day[] {
  let best = { days: [] as Day[], weight: -Infinity };
  for (const [index, text] of rows.entries()) {
    const row = `${labelAbove(rows, index)}${text}`.toUpperCase();
    for (const { pattern, read, doubtful } of FORMS) {
      for (const match of row.matchAll(pattern)) {
        const days = [...new Set(read(match.slice(1)))].filter((day) => !today || day <= today);
        if (days.length === 0 || DECOY.test(row.slice(0, match.index + 1))) continue;
        const signs = [/\d ?: ?\d\d/.test(row), /DATE|PETSA/.test(row), /20\d\d/.test(match[0])];
        const weight = signs.filter(Boolean).length - (doubtful ? 2 : 0);
        if (weight > best.weight) best = { days, weight };
      }
    }
  }
  return best.days;
}
