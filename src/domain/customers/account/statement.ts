import { addDays, checkDay, monthOf, type Day, type DayRange } from '../../days';
import { sumOf } from '../../quantity';
import { demand } from '../../refusal';
import { withBalances, type AccountLine, type Movement } from './lines';

export const STATEMENT_PARTS = ['orders', 'received', 'writtenOff', 'refunds'] as const;
type Part = (typeof STATEMENT_PARTS)[number];

/** What was handed over and paid between two days. A negative balance is money paid ahead. */
export interface Statement extends DayRange {
  openingCentavos: number;
  /** What each part adds to the balance, so money received is negative. */
  parts: Record<Part, number>;
  closingCentavos: number;
  /** Oldest first. */
  lines: AccountLine[];
}

export function lastMonth(today: Day): DayRange {
  return monthOf(addDays(monthOf(today).from, -1));
}

export function checkStatementDays({ from, to }: DayRange): void {
  demand(checkDay(from) <= checkDay(to), 'statementBackwards');
}

function partOf(movement: Movement): Part {
  if (movement.source === 'sums') return movement.record.kind === 'refund' ? 'refunds' : 'received';
  return movement.source === 'writeOffs' ? 'writtenOff' : 'orders';
}

export function statementOf(
  { from, to }: DayRange,
  newestFirst: readonly Movement[],
  closingCentavos: number,
): Statement {
  const counted = newestFirst.filter(({ changeCentavos }) => changeCentavos !== 0);
  const parts = { orders: 0, received: 0, writtenOff: 0, refunds: 0 };
  for (const movement of counted) parts[partOf(movement)] += movement.changeCentavos;
  return {
    from,
    to,
    openingCentavos: closingCentavos - sumOf(counted, ({ changeCentavos }) => changeCentavos),
    parts,
    closingCentavos,
    lines: withBalances(counted, closingCentavos).reverse(),
  };
}
