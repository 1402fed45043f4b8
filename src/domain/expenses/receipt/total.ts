import { sumOf } from '../../quantity';
import { closedUp, standsAloneSpaced } from './amounts';
import { entriesOf, isTotal, MAX_ROUNDING, type Entry } from './entries';
import type { Label } from './labels';
import { amountsLabelled, carriedForward, sumsOf, type Sums } from './sums';

export interface Verdict {
  /** Left out when there is too little to go by, or when the witnesses disagree. */
  centavos?: number;
  /** How much speaks for the likeliest amount. */
  weight: number;
}

/** How much a label says that its amount is the total. */
const LABEL_WEIGHTS: Partial<Record<Label, number>> = {
  payable: 5.5,
  total: 4,
  amount: 2,
  subtotal: 1.5,
  tendered: 1.5,
  count: 0.5,
  none: 0.1,
};
/** How much it says when other figures on the receipt add up to an amount. */
const SUM_WEIGHTS: Record<keyof Sums, number> = { cashLessChange: 5, rounded: 3, taxed: 2.5, adjusted: 2.5 };
/** For the last total, when those above it were carried into it. */
const LAST_WEIGHT = 2.5;
const REPEAT_WEIGHT = 0.5;
const MAX_REPEATS = 3;
/** With less than this the amount is a guess, and a blank field is better than a wrong one. */
const ENOUGH = 1;
/** How far the likeliest amount must be ahead of any that differs by more than a rounding. */
const CLEAR_LEAD = 1.25;
const VAT_RATE = 0.12;

const differ = (a: number, b: number): boolean => Math.abs(a - b) > MAX_ROUNDING;

/** Whether the payment falls short of an amount, or a sum that leaves nothing out gives another. */
function isDisproved(centavos: number, entries: readonly Entry[], sums: Sums): boolean {
  const of = (...labels: Label[]): number[] => amountsLabelled(entries, ...labels).filter(Boolean);
  const bases = of('taxBase');
  const vat = of('tax').filter((tax) => bases.some((base) => Math.abs(base * VAT_RATE - tax) <= 2));
  const plain = of('discount', 'charge').length === 0;
  // Above the total, "oil change" and "load card" are items.
  const payment = entries.filter(({ afterword }) => afterword);
  const proofs = [
    sumsOf(payment).cashLessChange.filter((total) => total > 0),
    plain && vat.length > 0 ? sums.taxed : [],
    entries.some(isTotal) ? [] : sums.adjusted,
  ];
  const paid = sumOf(amountsLabelled(payment, 'tendered'), (amount) => amount);
  return (
    (paid > 0 && paid < centavos - MAX_ROUNDING) ||
    proofs.some((totals) => totals.length > 0 && totals.every((total) => differ(total, centavos)))
  );
}

/** Every amount is weighed by its label, by how often it is printed, and by the sums that lead to it. */
function verdictOn(entries: readonly Entry[]): Verdict {
  const [sums, carried] = [sumsOf(entries), carriedForward(entries)];
  const last = entries.filter((entry) => isTotal(entry) && !entry.afterword && entry.centavos > 0).at(-1);
  const gaveChange = amountsLabelled(entries, 'change').some(Boolean);
  const labelWeight = (entry: Entry): number => {
    if (entry.label === 'tendered' && gaveChange) return 0;
    // A plain total above the amount to pay is a step on the way to it.
    const isStep = entry.label === 'total' && last?.label === 'payable' && !entry.afterword;
    return LABEL_WEIGHTS[isStep ? 'subtotal' : entry.label] ?? 0;
  };
  const weigh = (centavos: number) => {
    const labels = entries.filter((entry) => entry.centavos === centavos).map(labelWeight);
    const repeats = Math.min(MAX_REPEATS, Math.max(0, labels.filter(Boolean).length - 1));
    const names = (Object.keys(sums) as (keyof Sums)[]).filter((name) => sums[name].includes(centavos));
    const support =
      repeats * REPEAT_WEIGHT +
      sumOf(names, (name) => SUM_WEIGHTS[name]) +
      (carried.size > 0 && centavos === last?.centavos ? LAST_WEIGHT : 0);
    return { centavos, support, weight: Math.max(0, ...labels) + support };
  };
  // A total that was misread everywhere is still known when two separate sums agree on it.
  const unprinted = sums.cashLessChange.filter((centavos) => sums.taxed.includes(centavos));
  // On a tie the one printed later comes first, as a receipt works down to its total.
  const [best, ...others] = [...new Set([...entries.map(({ centavos }) => centavos), ...unprinted])]
    .filter((centavos) => centavos > 0 && (!carried.has(centavos) || sums.cashLessChange.includes(centavos)))
    .reverse()
    .map(weigh)
    .sort((a, b) => b.weight - a.weight);
  if (!best || best.weight < ENOUGH) return { weight: 0 };
  const rivalled = others.some(
    ({ centavos, weight }) =>
      differ(centavos, best.centavos) && weight > best.weight - CLEAR_LEAD && weight >= ENOUGH,
  );
  // Printed once and backed by nothing, it may be misread, so any sum that says otherwise counts against it.
  const disproved = best.support === 0 && isDisproved(best.centavos, entries, sums);
  return { centavos: rivalled || disproved ? undefined : best.centavos, weight: best.weight };
}

/** Takes respelt rows. A space between digits is read both as stray and as real, and the better reading wins. */
export function receiptTotal(rows: readonly string[]): Verdict {
  const read = (betweenDigits: boolean): Verdict =>
    verdictOn(entriesOf(rows.map((row) => closedUp(row, betweenDigits))));
  const [apart, joined] = [read(false), read(true)];
  if (apart.weight !== joined.weight) return apart.weight > joined.weight ? apart : joined;
  const agreed =
    apart.centavos === joined.centavos || rows.some((row) => standsAloneSpaced(row, joined.centavos ?? 0));
  return agreed ? joined : { weight: joined.weight };
}
