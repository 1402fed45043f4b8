import type { Debtor } from '../../data/queries/customers';
import type { Store } from '../../data/store';
import { agesOf } from '../../domain/customers/account/ages';
import type { Day, DayRange } from '../../domain/days';
import type { Figure } from '../../domain/pesos';
import { sumOf } from '../../domain/quantity';
import { checkRange, periodBefore } from '../../domain/reports/reportRange';
import { summaryLines, type PeriodSummary, type SummaryLine, type Trade } from '../../domain/reports/summary';
import { read } from '../useCase';

/** What is owed now, whatever a report's dates. */
export interface Owed {
  unpaid: Figure;
  notDelivered: Figure;
}

export interface ReportSummary {
  before: DayRange;
  /** Each has the range's figure, then that of the period before. */
  lines: SummaryLine[];
  owed: Owed;
}

export async function summaryOf(store: Store, range: DayRange, trade: Trade): Promise<PeriodSummary> {
  return {
    ...trade,
    writtenOff: await store.reports.writtenOff(range),
    categories: await store.expenses.categoryTotals(range),
  };
}

export async function owedBy(store: Store, debtors: readonly Debtor[], today: Day): Promise<Owed> {
  const { notDelivered = 0 } = agesOf(await store.customers.account.datedDebts(), today).all;
  return {
    unpaid: {
      centavos: sumOf(debtors, (debtor) => debtor.balanceCentavos),
      flagged: debtors.some((debtor) => debtor.flagged),
    },
    notDelivered: { centavos: notDelivered, flagged: false },
  };
}

export const reportSummary = read(
  'manage',
  async ({ store, today }, range: DayRange): Promise<ReportSummary> => {
    const before = periodBefore(checkRange(range));
    const periods: PeriodSummary[] = [];
    for (const days of [range, before])
      periods.push(await summaryOf(store, days, await store.figures.period(days)));
    return {
      before,
      lines: summaryLines(periods),
      owed: await owedBy(store, await store.customers.debtors(), today),
    };
  },
);
