import type { LedgerOrder } from '../../data/queries/reports';
import type { Store } from '../../data/store';
import type { DayRange } from '../../domain/days';
import { checkRange, checkReportSize, MAX_REPORT_ORDERS } from '../../domain/reports/reportRange';
import { emptyFolder, writeWhole } from '../files';
import { read, task } from '../useCase';
import { orderRow, reportTabs } from './tabs';
import type { ReportWords } from './words';
import { writeWorkbook, type CellRow } from './workbook';

export const REPORT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const REPORTS_FOLDER = 'reports';
const ORDERS_A_PAGE = 1000;

export interface ReportProgress {
  /** When all the orders are read, the file is being written. */
  ordersRead: number;
  orders: number;
}

export interface ReportRequest {
  range: DayRange;
  words: ReportWords;
  onProgress?(progress: ReportProgress): void;
}

async function ordersIn(store: Store, range: DayRange): Promise<number> {
  return checkReportSize(await store.reports.countOrders(checkRange(range), MAX_REPORT_ORDERS + 1));
}

/** How many orders a report of these days would list. It refuses a range that exporting would refuse. */
export const reportSize = read('manage', ({ store }, range: DayRange) => ordersIn(store, range));

async function readOrders(store: Store, { range, words, onProgress }: ReportRequest): Promise<CellRow[]> {
  const orders = await ordersIn(store, range);
  const names = new Map((await store.records.all('products')).map(({ id, name }) => [id, name]));
  const rows: CellRow[] = [];
  let page: LedgerOrder[] = [];
  do {
    page = await store.reports.orders(range, ORDERS_A_PAGE, page.at(-1)?.record);
    rows.push(...page.map((order) => orderRow(order, names, words)));
    onProgress?.({ ordersRead: rows.length, orders });
    // On Hermes only a timer lets the screen draw.
    await new Promise((resolve) => setTimeout(resolve, 0));
  } while (page.length === ORDERS_A_PAGE);
  return rows;
}

/** Makes the spreadsheet and gives its path. It stays until the next one, as another app may read it late. */
export const exportReport = task('manage', async ({ repository, devices, today }, request: ReportRequest) => {
  const { range, words } = request;
  // One turn at the repository, so that no sale lands between two tabs.
  const facts = await repository.read(async (store) => ({
    orderRows: await readOrders(store, request),
    stationName: (await store.records.station())?.name ?? '',
    figures: await store.figures.period(range),
    categories: await store.expenses.categoryTotals(range),
    products: await store.reports.productSales(range),
    expenses: await store.reports.expenses(range),
    debtors: await store.customers.debtors(),
  }));
  const bytes = await writeWorkbook(reportTabs({ ...facts, range, today }, words));
  const path = `${REPORTS_FOLDER}/report-${range.from}-to-${range.to}.xlsx`;
  await emptyFolder(devices.files, REPORTS_FOLDER);
  await writeWhole(devices.files, path, bytes);
  return path;
});
