import { amountsIn, wholeAmountIn, type Amount } from './amounts';
import { labelOf, startsTaxTable, type Label } from './labels';

/** A row's rightmost amount, and what it is. */
export interface Entry {
  label: Label;
  centavos: number;
  /** Printed with a minus, in brackets or after "less". */
  negative: boolean;
  /** It comes after the payment or in the table of taxes, where the working towards the total is over. */
  afterword: boolean;
}

/** Rounding moves a total by centavos, so a larger amount on such a row is the rounded total itself. */
export const MAX_ROUNDING = 99;

const MAY_BE_WHOLE: Label[] = ['total', 'payable', 'tendered', 'change'];

export const isTotal = ({ label }: Entry): boolean => label === 'total' || label === 'payable';

/** A row may hold two labels, each with its amount. */
function labelFor(row: string, amount: Amount | undefined): Label {
  const nearest = labelOf(amount?.lead ?? '');
  return nearest === 'none' ? labelOf(row) : nearest;
}

const holdsAmount = (row = ''): boolean => /\d ?[.,] ?\d ?\d/.test(row);
const isWordless = (row = ''): boolean => !/[A-Z]{4}/.test(row);

/** Wrongly joined rows show as a date with an amount, or as a label of money with none beside or below it. */
export function oddRowsIn(rows: readonly string[]): number {
  return rows.filter((row, index) => {
    if (holdsAmount(row)) return /\bDATE\b|\d[/-]\d\d?[/-]\d\d/.test(row);
    const below = rows[index + 1];
    return (
      MAY_BE_WHOLE.includes(labelOf(row)) && !/\d$/.test(row) && !(holdsAmount(below) && isWordless(below))
    );
  }).length;
}

export function entriesOf(rows: readonly string[]): Entry[] {
  const entries: Entry[] = [];
  const decimals = rows.map(amountsIn);
  const amongDecimals = decimals.flat().length > 1;
  let [inTaxTable, afterword] = [false, false];
  let above: Label = 'none';
  for (const [index, row] of rows.entries()) {
    const amounts = decimals[index] ?? [];
    const own = labelFor(row, amounts.at(-1));
    const amount =
      amounts.at(-1) ?? (MAY_BE_WHOLE.includes(own) ? wholeAmountIn(row, amongDecimals)[0] : undefined);
    // An amount alone on its row belongs to a label alone on the row above.
    let label: Label = own === 'none' && isWordless(row) ? above : own;
    above = amount ? 'none' : own;
    inTaxTable ||= startsTaxTable(row);
    const closes =
      startsTaxTable(row) || (amount !== undefined && (label === 'tendered' || label === 'change'));
    afterword ||= closes && entries.some(isTotal);
    if (!amount || label === 'ignored') continue;
    if (label === 'total' && inTaxTable && amounts.length > 1) label = 'none';
    if (label === 'rounding' && amount.centavos > MAX_ROUNDING) label = 'total';
    const negative = amount.negative || /\bLESS\b/.test(row);
    entries.push({ label, centavos: amount.centavos, negative, afterword });
  }
  return entries;
}
