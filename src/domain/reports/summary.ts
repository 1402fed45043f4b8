import { figureLess, type Figure } from '../pesos';
import { sumOf } from '../quantity';

export type Trade = Record<'sales' | 'collected' | 'cash' | 'ewallet' | 'fromDeposits' | 'expenses', Figure>;

export interface PeriodSummary extends Trade {
  writtenOff: Figure;
  categories: { category: string; total: Figure }[];
}

export type LineName = keyof Trade | 'netProfit' | 'writtenOff';

/** It has a figure for each period. Parts add up to the last line above them that is not one. */
export type SummaryLine = ({ name: LineName } | { category: string }) & {
  isPart: boolean;
  figures: Figure[];
};

const NOTHING: Figure = { centavos: 0, flagged: false };

export const isSomething = ({ centavos, flagged }: Figure): boolean => centavos !== 0 || flagged;

export const netProfitOf = ({ collected, expenses }: Trade): Figure => figureLess(collected, expenses);

export function tradeOfDays(days: readonly Trade[]): Trade {
  const total = (name: keyof Trade): Figure => ({
    centavos: sumOf(days, (day) => day[name].centavos),
    flagged: days.some((day) => day[name].flagged),
  });
  return {
    sales: total('sales'),
    collected: total('collected'),
    cash: total('cash'),
    ewallet: total('ewallet'),
    fromDeposits: total('fromDeposits'),
    expenses: total('expenses'),
  };
}

/** The summary of the screen and of the spreadsheet. Deposits and write-offs have a line only where there are any. */
export function summaryLines(periods: readonly PeriodSummary[]): SummaryLine[] {
  const line = (name: Exclude<LineName, 'netProfit'>, isPart = false): SummaryLine => ({
    name,
    isPart,
    figures: periods.map((period) => period[name]),
  });
  const ifAny = (each: SummaryLine): SummaryLine[] => (each.figures.some(isSomething) ? [each] : []);
  const categories = new Set(periods.flatMap((period) => period.categories.map(({ category }) => category)));
  return [
    line('sales'),
    line('collected'),
    line('cash', true),
    line('ewallet', true),
    ...ifAny(line('fromDeposits', true)),
    line('expenses'),
    ...[...categories].map((category) => ({
      category,
      isPart: true,
      figures: periods.map(
        (period) => period.categories.find((each) => each.category === category)?.total ?? NOTHING,
      ),
    })),
    { name: 'netProfit', isPart: false, figures: periods.map(netProfitOf) },
    ...ifAny(line('writtenOff')),
  ];
}
