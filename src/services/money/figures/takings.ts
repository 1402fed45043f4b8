import type { TakingsName } from '../../../data/queries/money/figures/takings';
import { monthOf, type Day } from '../../../domain/days';
import { figureLess } from '../../../domain/pesos';
import { PAGE_SIZE, pageOf } from '../../paging';
import { command, read } from '../../useCase';

export type { DayTotal, SumEntry, TakingsName } from '../../../data/queries/money/figures/takings';

export const dayFigures = read('manage', ({ store }, day: Day) =>
  store.figures.period({ from: day, to: day }),
);

/** The sums that make up one of `dayFigures`. */
export const listTakings = read(
  'manage',
  async ({ store }, { day, figure, after }: { day: Day; figure: TakingsName; after?: number }) =>
    pageOf(await store.money.takings.page(day, figure, PAGE_SIZE, after), ({ id }) => id),
);

/** This month's net profit, with the days and the categories that it is made of. */
export const monthProfit = read('manage', async ({ store, today }) => {
  const month = monthOf(today);
  const figures = await store.figures.period(month);
  return {
    ...figures,
    today,
    netProfit: figureLess(figures.collected, figures.expenses),
    days: await store.money.takings.collectedByDay(month),
    categories: await store.expenses.categoryTotals(month),
  };
});

/** E-wallet sums with cash given back that are not ticked yet. `tickedIds` keeps those just ticked on the list. */
export const cashBackToCheck = read('manage', ({ store }, tickedIds: readonly number[]) =>
  store.money.takings.cashBack(PAGE_SIZE, tickedIds),
);

/** Ticks an e-wallet sum as found in the e-wallet's own app, or unticks it. */
export const markSeen = command(
  'manage',
  async ({ store, book }, { sumId, seen }: { sumId: number; seen: boolean }) => {
    book.load('sums', await store.records.findMany('sums', [sumId]));
    const { by, at } = book.stamp;
    book.update('sums', sumId, { seen: seen ? { by, at } : undefined });
  },
);
