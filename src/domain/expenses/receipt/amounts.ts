import { isAmount } from '../../pesos';

// Two decimals after a point or a misread comma. Digits that run on belong to a date, a rate or a code.
const DECIMAL =
  /(^|[^\d.,/]|[^\d][.,])([1-9]\d{0,2}(?:[,.]\d{3})+|\d{1,7}|(?=\.\d))[.,](\d\d)(?![\d%]| %|[./-]\d)/g;
// Handwritten receipts and some apps leave the centavos out. Any other digit on the row makes it doubtful.
const WHOLE = /^\D*?(?:^|[\s:=]|([₱£P] ?))([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{1,5})(?:\.-{0,2})?$/;

/** Digits and separators with single spaces among them. Two spaces part one recognised line from the next. */
const FIGURE = /\d(?: ?[\d.,])*/g;
const ONE_AMOUNT = /^(?:[1-9]\d{0,2}(?:[,.]?\d{3})*|0)[.,]\d\d$/;
const CURRENCY = /(?:[₱£$]|\b(?:PHP|P|RM))\.? ?$/;
const DIGIT_FOR: Record<string, string> = { O: '0', I: '1', L: '1', S: '5', B: '8' };

/** Recognition takes digits for letters. */
function withDigits(row: string): string {
  return row
    .replace(/\d[\d,OILSB]*[.,][\dO]{2}\b/g, (amount) =>
      amount.replace(/[A-Z]/g, (letter) => DIGIT_FOR[letter] ?? ''),
    )
    .replace(/(^|[\s₱£P])[IL](?=,\d{3}|\d+\.\d\d)/g, (_, before: string) => `${before}1`);
}

/**
 * Closes the stray spaces in a row's amounts. "3 210.50" may also be a count and an amount, so a space between two
 * whole digits is closed only after a currency sign, or if `betweenDigits`.
 */
export function closedUp(row: string, betweenDigits: boolean): string {
  return withDigits(row).replace(FIGURE, (figure, at: number, text: string) => {
    const closed = figure.replace(/ /g, '');
    const sure = !/^[\d, ]*\d \d+ ?[.,]/.test(figure) || CURRENCY.test(text.slice(0, at));
    if (ONE_AMOUNT.test(closed) && (sure || betweenDigits)) return closed;
    return figure.replace(/(\d) ?, ?(?=\d{3} ?[.,])/g, '$1,').replace(/(\d) ?\. ?(?=\d\d\b)/g, '$1.');
  });
}

/** Whether a line holds nothing but this amount, with a space for its thousands' comma. */
export function standsAloneSpaced(row: string, centavos: number): boolean {
  return row
    .split('  ')
    .some((line) => /^\d{1,3} \d{3}\D/.test(line) && Number(line.replace(/\D/g, '')) === centavos);
}

export interface Amount {
  /** Without its sign. */
  centavos: number;
  negative: boolean;
  /** The words between the amount before it and this one. */
  lead: string;
}

const centavosOf = (whole = '', fraction = '00'): number => Number(whole.replace(/\D/g, '') + fraction);

/** The amounts in a closed-up, upper-case row, from the left. */
export function amountsIn(row: string): Amount[] {
  let from = 0;
  return [...row.matchAll(DECIMAL)]
    .map(({ 0: text, 1: before = '', 2: whole, 3: fraction, index }) => {
      const lead = row.slice(from, index + before.length);
      from = index + text.length;
      const negative = /[-(](?:[₱£P]|PHP|RM)? ?$/.test(lead) || row[from] === '-';
      return { centavos: centavosOf(whole, fraction), negative, lead };
    })
    .filter(({ centavos }) => isAmount(centavos));
}

/** None or one. Among amounts with centavos, a bare number is a count or a piece of a misread amount. */
export function wholeAmountIn(row: string, amongDecimals: boolean): Amount[] {
  const [, currency, whole] = (!/\b(NO|DATE|ID)\b|#/.test(row) && WHOLE.exec(row)) || [];
  if (!whole || (amongDecimals && !currency && !whole.includes(','))) return [];
  return [centavosOf(whole)].filter(isAmount).map((centavos) => ({ centavos, negative: false, lead: row }));
}
