import { sumOf } from '../../quantity';
import { isTotal, type Entry } from './entries';
import type { Label } from './labels';

/** The totals that the receipt's other figures lead to. */
export interface Sums {
  cashLessChange: number[];
  rounded: number[];
  taxed: number[];
  adjusted: number[];
}

export function amountsLabelled(entries: readonly Entry[], ...labels: Label[]): number[] {
  return [...new Set(entries.filter(({ label }) => labels.includes(label)).map(({ centavos }) => centavos))];
}

const combine = (bases: number[], changes: number[]): number[] =>
  bases.flatMap((base) => changes.filter(Boolean).map((change) => base + change));
const negated = (amounts: number[]): number[] => amounts.map((amount) => -amount);
const eachAndAll = (amounts: number[]): number[] =>
  amounts.length > 1 ? [...amounts, sumOf(amounts, (amount) => amount)] : amounts;

export function sumsOf(entries: readonly Entry[]): Sums {
  const of = (...labels: Label[]): number[] => amountsLabelled(entries, ...labels);
  const before = of('subtotal', 'total', 'payable', 'amount');
  const rounding = of('rounding');
  return {
    cashLessChange: of('change').flatMap((given) => eachAndAll(of('tendered')).map((cash) => cash - given)),
    // The sign of a rounding is often lost, but the result is always a multiple of five centavos.
    rounded: combine(before, [...rounding, ...negated(rounding)]).filter((amount) => amount % 5 === 0),
    taxed: combine([...before, ...eachAndAll(of('taxBase'))].filter(Boolean), of('tax')),
    adjusted: combine(before, [...negated(eachAndAll(of('discount'))), ...eachAndAll(of('charge'))]),
  };
}

/** How far above a total its parts are looked for. Every choice of them is tried. */
const MAX_PARTS = 8;

function signedAmounts({ label, centavos, negative }: Entry): number[] {
  if (label === 'rounding') return [centavos, -centavos];
  return [negative || label === 'discount' ? -centavos : centavos];
}

/** Every choice of two or more rows that adds up to an amount. */
function partsOf(centavos: number, rows: readonly Entry[]): Entry[][] {
  let choices = [{ sum: 0, parts: [] as Entry[] }];
  for (const row of rows) {
    const extended = choices.flatMap(({ sum, parts }) =>
      parts.some((part) => part.centavos === row.centavos && part.label !== row.label)
        ? []
        : signedAmounts(row).map((amount) => ({ sum: sum + amount, parts: [...parts, row] })),
    );
    choices = [...choices, ...extended];
  }
  return choices.filter(({ sum, parts }) => sum === centavos && parts.length > 1).map(({ parts }) => parts);
}

/** Totals are few, so only this many from the end are taken apart. */
const MAX_TOTALS = 12;

/**
 * The totals that a later total was worked out from: that of one section of an invoice, or the one before a
 * service charge or a discount. However well such an amount adds up, it is not the one to pay.
 */
export function carriedForward(entries: readonly Entry[]): Set<number> {
  const firstTotal = entries.findIndex(isTotal);
  // A row with no known label is an item above the first total, and may be a charge below it.
  const working = entries.filter(
    ({ label, centavos, afterword }, at) =>
      centavos > 0 && !afterword && (label !== 'none' || at > firstTotal),
  );
  const carried = new Set<number>();
  for (const total of working
    .filter((entry) => isTotal(entry) || entry.label === 'amount')
    .slice(-MAX_TOTALS)) {
    const above = working
      .slice(0, working.indexOf(total))
      .filter(({ centavos }) => centavos !== total.centavos);
    // A section may have many items, which would crowd the other sections' totals out.
    for (const rows of [above, above.filter(({ label }) => label !== 'none')])
      for (const part of partsOf(total.centavos, rows.slice(-MAX_PARTS)).flat()) carried.add(part.centavos);
    carried.delete(total.centavos);
  }
  return carried;
}
