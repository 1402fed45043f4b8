import type { CollectedSum, LedgerOrder } from '../../data/queries/reports';
import type { Store } from '../../data/store';
import type { Day } from '../../domain/days';
import type { Expense } from '../../domain/records';
import type { ReportFacts } from './facts';
import {
  dayColumns,
  dayRow,
  debtorRow,
  expenseRow,
  orderRow,
  productRows,
  summaryRows,
  sumRow,
} from './rows';
import { ROWS_A_PAGE, type NextPage, type PagedTab } from './streamedWorkbook';
import type { ReportWords } from './words';
import type { CellRow } from './workbook';

/** Several pages at once, since in a browser each read is a trip to another thread. */
export const RECORDS_A_READ = 4 * ROWS_A_PAGE;

function pagesOfList<Item>(items: readonly Item[], rowOf: (item: Item) => CellRow): NextPage {
  let at = 0;
  return async () => items.slice(at, (at += ROWS_A_PAGE)).map(rowOf);
}

function pagesOfQuery<Item>(
  readAfter: (last?: Item) => Promise<Item[]>,
  rowOf: (item: Item) => CellRow,
): { nextPage: NextPage; last(): Item | undefined } {
  let unwritten: Item[] = [];
  let last: Item | undefined;
  return {
    async nextPage() {
      if (unwritten.length === 0) unwritten = await readAfter(last);
      const page = unwritten.splice(0, ROWS_A_PAGE);
      last = page.at(-1) ?? last;
      return page.map(rowOf);
    },
    last: () => last,
  };
}

export interface ReportTabs {
  tabs: PagedTab[];
  /** How much of the rows has been read, from 0 to 1. */
  done(): number;
}

export async function reportTabs(store: Store, facts: ReportFacts, words: ReportWords): Promise<ReportTabs> {
  const { range, days } = facts;
  const names = new Map((await store.records.all('products')).map(({ id, name }) => [id, name]));
  const places = new Map<Day | undefined, number>(days.map(({ day }, index) => [day, index / days.length]));
  const orders = pagesOfQuery<LedgerOrder>(
    (after) => store.reports.orders(range, RECORDS_A_READ, after?.record),
    (order) => orderRow(order, names, words),
  );
  const expenses = pagesOfQuery<Expense>(
    (after) => store.reports.expenses(range, RECORDS_A_READ, after),
    (expense) => expenseRow(expense, words),
  );
  const sums = pagesOfQuery<CollectedSum>(
    (after) => store.reports.collectedSums(range, RECORDS_A_READ, after?.record),
    (sum) => sumRow(sum, words),
  );
  const placeOf = (listed?: LedgerOrder | CollectedSum): number => places.get(listed?.record.day) ?? 0;

  const table = (tab: keyof ReportWords['titles'], nextPage: NextPage): PagedTab => ({
    name: words.tabs[tab],
    titles: words.titles[tab],
    nextPage,
  });
  const asTheyAre = (rows: CellRow[]): NextPage => pagesOfList(rows, (row) => row);
  const columns = dayColumns(facts);
  return {
    tabs: [
      { name: words.tabs.summary, intro: facts.stationName, nextPage: asTheyAre(summaryRows(facts, words)) },
      table('products', asTheyAre(productRows(facts, words))),
      table('orders', orders.nextPage),
      table('expenses', expenses.nextPage),
      {
        ...table(
          'receivables',
          pagesOfList(facts.debtors, (debtor) => debtorRow(debtor, words)),
        ),
        intro: words.everyoneWhoOwes,
      },
      {
        name: words.tabs.days,
        titles: [words.date, ...columns.map((name) => words.summary[name])],
        nextPage: pagesOfList(days, (day) => dayRow(day, columns, words)),
      },
      table('sums', sums.nextPage),
    ],
    // These two take nearly all of the time, in about equal parts.
    done: () => (placeOf(orders.last()) + placeOf(sums.last())) / 2,
  };
}
