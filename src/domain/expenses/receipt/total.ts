import { sumOf } from '../../quantity';
import { amountsIn, wholeAmountIn } from './amounts';
import { labelOf, startsTaxTable, type Label } from './labels';

interface Entry {
  label: Label;
  /** The rightmost amount of its row. */
  centavos: number;
}

/** How much a label says that its amount is the total. */
const LABEL_WEIGHTS: Partial<Record<Label, number>> = {
  payable: 5,
  total: 4,
  amount: 2,
  subtotal: 1.5,
  tendered: 1.5,
  count: 0.5,
  none: 0.1,
};
/** How much it says when other figures on the receipt add up to an amount. */
const SUM_WEIGHTS = { cashLessChange: 5, rounded: 3, taxed: 2.5, discounted: 2.5 };
const REPEAT_WEIGHT = 0.5;
const MAX_REPEATS = 3;
/** With less than this the amount is a guess, and a blank field is better than a wrong one. */
const ENOUGH = 1;

/** Rounding moves a total by centavos, so a larger amount on such a row is the rounded total itself. */
const MAX_ROUNDING = 99;

function amountsOf(row: string, label: Label): number[] {
  const amounts = amountsIn(row);
  const mayBeWhole = label === 'total' || label === 'payable' || label === 'tendered' || label === 'change';
  return amounts.length === 0 && mayBeWhole ? wholeAmountIn(row) : amounts;
}

function entriesOf(rows: readonly string[]): Entry[] {
  const entries: Entry[] = [];
  let inTaxTable = false;
  let above: Label = 'none';
  for (const row of rows) {
    const own = labelOf(row);
    const amounts = amountsOf(row, own);
    const centavos = amounts.at(-1);
    // An amount alone on its row belongs to a label alone on the row above.
    let label: Label = own === 'none' && !/[A-Z]{4}/.test(row) ? above : own;
    above = centavos === undefined ? own : 'none';
    inTaxTable ||= startsTaxTable(row);
    if (centavos === undefined || label === 'ignored') continue;
    if (label === 'total' && inTaxTable && amounts.length > 1) label = 'none';
    if (label === 'rounding' && centavos > MAX_ROUNDING) label = 'total';
    entries.push({ label, centavos });
  }
  return entries;
}

/** The totals that the receipt's other figures lead to. */
function sumsOf(entries: readonly Entry[]): Record<keyof typeof SUM_WEIGHTS, number[]> {
  const of = (...labels: Label[]): number[] => [
    ...new Set(entries.filter(({ label }) => labels.includes(label)).map(({ centavos }) => centavos)),
  ];
  const combine = (bases: number[], changes: number[]): number[] =>
    bases.flatMap((base) => changes.filter(Boolean).map((change) => base + change));
  const negative = (amounts: number[]): number[] => amounts.map((amount) => -amount);
  const before = of('subtotal', 'total', 'payable', 'amount');
  const change = of('change');
  const rounding = of('rounding');
  const taxBases = of('taxBase');
  return {
    cashLessChange: change.flatMap((given) => of('tendered').map((cash) => cash - given)),
    // The sign of a rounding is often lost, but the result is always a multiple of five centavos.
    rounded: combine(before, [...rounding, ...negative(rounding)]).filter((amount) => amount % 5 === 0),
    taxed: combine([...before, ...taxBases, sumOf(taxBases, (base) => base)].filter(Boolean), of('tax')),
    discounted: combine(before, negative(of('discount'))),
  };
}

/** Every amount is weighed by its label, by how often it is printed, and by the sums that lead to it. */
export function receiptTotal(rows: readonly string[]): number | undefined {
  const entries = entriesOf(rows.map((row) => row.toUpperCase()));
  const sums = sumsOf(entries);
  const weightOf = (centavos: number): number => {
    const labels = entries
      .filter((entry) => entry.centavos === centavos)
      .map(({ label }) => LABEL_WEIGHTS[label] ?? 0);
    const repeats = Math.min(MAX_REPEATS, Math.max(0, labels.filter(Boolean).length - 1));
    const names = Object.keys(sums) as (keyof typeof sums)[];
    const witnesses = sumOf(names, (name) => (sums[name].includes(centavos) ? SUM_WEIGHTS[name] : 0));
    return Math.max(0, ...labels) + repeats * REPEAT_WEIGHT + witnesses;
  };
  // A total that was misread everywhere is still known when two separate sums agree on it.
  const unprinted = sums.cashLessChange.filter((centavos) => sums.taxed.includes(centavos));
  const candidates = new Set([...entries.map(({ centavos }) => centavos), ...unprinted]);
  let best = { centavos: undefined as number | undefined, weight: ENOUGH };
  for (const centavos of candidates) {
    const weight = weightOf(centavos);
    // On a tie the one printed later wins, as a receipt works down to its total.
    if (centavos > 0 && weight >= best.weight) best = { centavos, weight };
  }
  return best.centavos;
}
