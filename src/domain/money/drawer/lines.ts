import { sumOf } from '../../quantity';
import type { Records, Sum } from '../../records';
import { DRAWER_LINES } from '../../records/money';
import type { DrawerMove } from './moves';

export type Close = Records['closes'];
export type DrawerLine = Close['lines'][number];

/** Single records, or totals of records that agree in kind and sign. */
export interface DrawerCash {
  /** Those that were taken at the counter and are not void. */
  sums: readonly Pick<Sum, 'kind' | 'cashCentavos' | 'countedCentavos'>[];
  /** Those that move this drawer, and not one that is already closed. */
  moves: readonly Pick<DrawerMove, 'kind' | 'centavos'>[];
}

function lineOf({ kind, cashCentavos = 0 }: DrawerCash['sums'][number]): DrawerLine['line'] {
  if (kind === 'received') return cashCentavos < 0 ? 'changeForEwallet' : 'sales';
  return kind === 'refund' ? 'refunds' : 'deposits';
}

/** What came in and went out, line by line. A line with nothing on it is left out. */
export function drawerLines({ sums, moves }: DrawerCash): DrawerLine[] {
  const parts: DrawerLine[] = [
    ...sums.map((sum) => ({ line: lineOf(sum), centavos: sum.cashCentavos ?? 0 })),
    ...sums.map((sum) => ({ line: 'countedEarlier' as const, centavos: -(sum.countedCentavos ?? 0) })),
    ...moves.map(({ kind, centavos }) => ({ line: kind === 'void' ? ('refunds' as const) : kind, centavos })),
  ];
  return DRAWER_LINES.map((line) => ({
    line,
    centavos: sumOf(parts, (part) => (part.line === line ? part.centavos : 0)),
  })).filter(({ centavos }) => centavos !== 0);
}

export function expectedInDrawer(floatCentavos: number, lines: readonly DrawerLine[]): number {
  return floatCentavos + sumOf(lines, (line) => line.centavos);
}

/** Negative when the drawer is short. */
export function overOrShort(count: Pick<Close, 'countedCentavos' | 'expectedCentavos'>): number {
  return count.countedCentavos - count.expectedCentavos;
}
