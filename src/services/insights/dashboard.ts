import type { DashboardFigures } from '../../data/queries/figures';
import { monthOf, type Day } from '../../domain/days';
import { figureLess, type Figure } from '../../domain/pesos';
import { read } from '../useCase';

export interface Overview extends DashboardFigures {
  today: Day;
  netProfit: Figure;
  /** For the prompts that lead a new station to its first sale. */
  hasProducts: boolean;
  hasSales: boolean;
}

export const overview = read('manage', async ({ store, today }): Promise<Overview> => {
  const figures = await store.figures.dashboard(today, monthOf(today));
  const hasSales = figures.salesToday.centavos > 0 || (await store.figures.firstSaleDay()) !== undefined;
  return {
    ...figures,
    today,
    netProfit: figureLess(figures.monthCollected, figures.monthExpenses),
    hasProducts: hasSales || (await store.records.all('products')).length > 0,
    hasSales,
  };
});
