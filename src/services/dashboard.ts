import type { DashboardFigures } from '../data/queries/figures';
import { monthOf, type Day } from '../domain/days';
import { figureLess, type Figure } from '../domain/money';
import { read } from './useCase';

export interface Overview extends DashboardFigures {
  today: Day;
  netProfit: Figure;
  /** For the prompts that lead a new station to its first sale. */
  hasProducts: boolean;
  hasSales: boolean;
}

export const overview = read('manage', async ({ store, today }): Promise<Overview> => {
  const figures = await store.figures.dashboard(today, monthOf(today));
  const counters = await store.records.counters();
  return {
    ...figures,
    today,
    netProfit: figureLess(figures.monthCollected, figures.monthExpenses),
    hasProducts: counters.products > 0,
    hasSales: (await store.figures.firstSaleDay()) !== undefined,
  };
});
