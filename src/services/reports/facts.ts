import type { Debtor } from '../../data/queries/customers';
import type { ProductSales } from '../../data/queries/reports';
import type { Store } from '../../data/store';
import { addDays, daysBetween, type Day, type DayRange } from '../../domain/days';
import { checkReportSize, MAX_REPORT_ORDERS } from '../../domain/reports/reportRange';
import { tradeOfDays, type PeriodSummary, type Trade } from '../../domain/reports/summary';
import type { Pace } from '../backup/pace';
import { owedBy, summaryOf, type Owed } from './summary';

export type DayTrade = Trade & { day: Day };

/** All that a report shows, but for its lists of orders, expenses and sums. */
export interface ReportFacts {
  stationName: string;
  range: DayRange;
  today: Day;
  orders: number;
  summary: PeriodSummary;
  /** Those that have a record, oldest first. */
  days: DayTrade[];
  /** Largest revenue first. */
  products: ProductSales[];
  debtors: Debtor[];
  owed: Owed;
}

function addSales(totals: Map<number, ProductSales>, sales: readonly ProductSales[]): void {
  for (const sold of sales) {
    const { qty = 0, revenueCentavos = 0 } = totals.get(sold.productId) ?? {};
    totals.set(sold.productId, {
      ...sold,
      qty: qty + sold.qty,
      revenueCentavos: revenueCentavos + sold.revenueCentavos,
    });
  }
}

/** Reads a day at a time, because a sale would have to wait for a statement that reads a year. */
export async function readFacts(store: Store, range: DayRange, today: Day, pace: Pace): Promise<ReportFacts> {
  const days: DayTrade[] = [];
  const products = new Map<number, ProductSales>();
  const lastLikely = range.to < today ? range.to : today;
  let orders = 0;
  for (let from = range.from, day; (day = await store.reports.firstDayOfTrade({ from, to: range.to }));) {
    const oneDay = { from: day, to: day };
    orders = checkReportSize(orders + (await store.reports.countOrders(oneDay, MAX_REPORT_ORDERS + 1)));
    const first = days[0]?.day ?? day;
    const done = Math.min(1, daysBetween(first, day) / Math.max(1, daysBetween(first, lastLikely)));
    await pace(done);
    days.push({ day, ...(await store.figures.period(oneDay)) });
    await pace(done);
    addSales(products, await store.reports.productSales(oneDay));
    await pace(done);
    from = addDays(day, 1);
  }
  const summary = await summaryOf(store, range, tradeOfDays(days));
  await pace(1);
  const debtors = await store.customers.debtors();
  await pace(1);
  return {
    stationName: (await store.records.station())?.name ?? '',
    range,
    today,
    orders,
    summary,
    days,
    products: [...products.values()].sort(
      (a, b) => b.revenueCentavos - a.revenueCentavos || a.productId - b.productId,
    ),
    debtors,
    owed: await owedBy(store, debtors, today),
  };
}
