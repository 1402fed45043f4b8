import { isAmount } from '../../pesos';

// Two decimals after a point or a misread comma. Digits that run on belong to a date, a rate or a code.
const DECIMAL =
  /(^|[^\d.,/]|[^\d][.,])([1-9]\d{0,2}(?:[,.]\d{3})+|\d{1,7}|(?=\.\d))(?: ?\. ?|,)(\d\d)(?![\d%]| %|[./-]\d)/g;
// Handwritten receipts and some apps leave the centavos out.
const WHOLE = /(?:^|[\s:=₱£P])([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{1,5})(?:\.-{0,2})?$/;

/** Recognition takes a zero for the letter O. */
function withZeros(row: string): string {
  return row.replace(/\d[\d,O]*[.,][\dO]{2}\b/g, (amount) => amount.replace(/O/g, '0'));
}

const centavosOf = (whole = '', fraction = '00'): number => Number(whole.replace(/\D/g, '') + fraction);

/** The amounts in an upper-case row, from the left, in centavos and without their signs. */
export function amountsIn(row: string): number[] {
  return [...withZeros(row).matchAll(DECIMAL)]
    .map(([, , whole, fraction]) => centavosOf(whole, fraction))
    .filter(isAmount);
}

/** None or one. A number or a date after a label is not an amount. */
export function wholeAmountIn(row: string): number[] {
  const whole = /\b(NO|DATE|ID)\b|#/.test(row) ? undefined : WHOLE.exec(row)?.[1];
  return whole ? [centavosOf(whole)].filter(isAmount) : [];
}
