import type { Day } from '../../days';
import { sumOf } from '../../quantity';
import type { Containers, Records } from '../../records';

export type PayTerms = Records['payTerms'];
export type PayEntry = Records['payEntries'];
export type Rates = PayTerms['rates'];
export type Slip = NonNullable<PayEntry['slip']>;

/** The remitted runs of one day that no slip has paid. */
export interface UnpaidDay extends Containers {
  day: Day;
  runs: number;
  /** An earlier slip paid another run of this day, and so its wage. */
  wagePaid: boolean;
  shortageCentavos: number;
  lastRemittanceId: number;
}

/** Where one driver stands. The last slip sums up all that came before it. */
export interface PayAccount {
  driverId: number;
  terms?: PayTerms;
  /** The last pay that stands, and the entries that stand after it. */
  lastPay?: PayEntry;
  since: readonly PayEntry[];
  /** Oldest first. */
  unpaid: readonly UnpaidDay[];
  /** What the driver spent beyond the cash of their runs and has not got back. It needs no terms. */
  spendingOwedCentavos: number;
}

const totalOf = ({ since }: PayAccount, ...kinds: PayEntry['kind'][]): number =>
  sumOf(since, ({ kind, amountCentavos }) => (kinds.includes(kind) ? amountCentavos : 0));

export function advancesOpen(account: PayAccount): number {
  return (account.lastPay?.slip?.advanceLeftCentavos ?? 0) + totalOf(account, 'advance');
}

/** An overage makes up for no shortage. */
export function shortagesOpen(account: PayAccount): number {
  const carried = account.lastPay?.slip?.shortageLeftCentavos ?? 0;
  const added = sumOf(account.unpaid, (day) => day.shortageCentavos);
  return Math.max(0, carried + added - totalOf(account, 'shortageRepaid', 'shortageForgiven'));
}

/** Moving the start would change runs or shortages that are already settled. */
export function startIsFixed(account: PayAccount): boolean {
  return account.lastPay !== undefined || totalOf(account, 'shortageRepaid', 'shortageForgiven') > 0;
}

export function termsAreInUse(account: PayAccount): boolean {
  return startIsFixed(account) || advancesOpen(account) > 0;
}

/** A slip has counted the advances and shortages before it, so it must be taken back first. */
export function canTakeBack(entry: PayEntry, { lastPay }: PayAccount): boolean {
  return !entry.takenBack && (entry.kind === 'spendingRepaid' || entry.id >= (lastPay?.id ?? entry.id));
}

export interface Earning {
  what: 'gallon' | 'slim' | 'day';
  count: number;
  rateCentavos: number;
  centavos: number;
}

/** A line that earns nothing is left out. */
export function earningsOf({
  rates,
  delivered,
  days,
}: Pick<Slip, 'rates' | 'delivered' | 'days'>): Earning[] {
  const counts = { ...delivered, day: days };
  return (['gallon', 'slim', 'day'] as const)
    .map((what) => ({ what, count: counts[what], rateCentavos: rates[`${what}Centavos`] }))
    .map((line) => ({ ...line, centavos: line.count * line.rateCentavos }))
    .filter(({ centavos }) => centavos > 0);
}

/** The slip that paying now would write, or undefined if no run is waiting. Advances come off before shortages. */
export function nextSlip(account: PayAccount, deductShortages: boolean): Slip | undefined {
  const { terms, unpaid } = account;
  const [first, last] = [unpaid[0], unpaid.at(-1)];
  if (!terms || !first || !last) return undefined;
  const work = {
    rates: terms.rates,
    delivered: { gallon: sumOf(unpaid, (day) => day.gallon), slim: sumOf(unpaid, (day) => day.slim) },
    days: unpaid.filter((day) => !day.wagePaid).length,
  };
  const earnedCentavos = sumOf(earningsOf(work), (line) => line.centavos);
  const [advances, shortages] = [advancesOpen(account), shortagesOpen(account)];
  const advanceDeductedCentavos = Math.min(advances, earnedCentavos);
  const shortageDeductedCentavos = deductShortages
    ? Math.min(shortages, earnedCentavos - advanceDeductedCentavos)
    : 0;
  return {
    ...work,
    runs: sumOf(unpaid, (day) => day.runs),
    firstDay: first.day,
    lastDay: last.day,
    lastRemittanceId: Math.max(...unpaid.map((day) => day.lastRemittanceId)),
    earnedCentavos,
    advanceDeductedCentavos,
    shortageDeductedCentavos,
    advanceLeftCentavos: advances - advanceDeductedCentavos,
    shortageLeftCentavos: shortages - shortageDeductedCentavos,
  };
}

/** An advance was an expense when it was given. A deducted shortage is pay that the driver already holds. */
export function slipExpense(slip: Slip): number {
  return slip.earnedCentavos - slip.advanceDeductedCentavos;
}

export function slipCash(slip: Slip): number {
  return slipExpense(slip) - slip.shortageDeductedCentavos;
}
