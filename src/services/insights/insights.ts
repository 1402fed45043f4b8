import { monthOf, windowEnding } from '../../domain/days';
import { everyDay, revenueOutlook, type DayValue, type RevenueOutlook } from '../../domain/insights/forecast';
import { read } from '../useCase';

export interface SalesOutlook extends RevenueOutlook {
  /** In centavos, for each of the last 28 days. */
  daily: DayValue[];
}

export const salesOutlook = read('manage', async ({ store, today }): Promise<SalesOutlook> => {
  const [month, window] = [monthOf(today), windowEnding(today)];
  const sales = await store.reports.dailySales(month.from < window.from ? { ...month, to: today } : window);
  const values = sales.map(({ day, centavos }) => ({ day, value: centavos }));
  return {
    ...revenueOutlook(sales, await store.figures.firstSaleDay(), today),
    daily: everyDay(values, today),
  };
});

/** What was used of a supply on each of the last 28 days. */
export const usageTrend = read('manage', async ({ store, today }, supplyId: number) =>
  everyDay(await store.inventory.dailyUse(supplyId, windowEnding(today)), today),
);
