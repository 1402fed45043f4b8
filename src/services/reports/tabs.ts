import type { Debtor } from '../../data/queries/customers';
import type { CategoryTotal } from '../../data/queries/expenses';
import type { PeriodFigures } from '../../data/queries/figures';
import type { LedgerOrder, ProductSales } from '../../data/queries/reports';
import type { Day, DayRange } from '../../domain/days';
import { shownStatusOf } from '../../domain/orders/orderFilter';
import { balanceOf } from '../../domain/orders/orderState';
import { figureLess, type Figure } from '../../domain/pesos';
import { sumOf } from '../../domain/quantity';
import type { Expense } from '../../domain/records';
import type { ReportWords } from './words';
import { date, money, text, whole, type Cell, type CellRow, type Tab } from './workbook';

/** All that a report shows, read at one moment. */
export interface ReportFacts {
  stationName: string;
  range: DayRange;
  today: Day;
  figures: PeriodFigures;
  categories: CategoryTotal[];
  products: ProductSales[];
  /** Already cells, since there can be tens of thousands. */
  orderRows: CellRow[];
  expenses: Expense[];
  debtors: Debtor[];
}

function flag(record: { flagged?: boolean | number | null }, words: ReportWords): Cell | undefined {
  return record.flagged ? text(words.flagged) : undefined;
}

export function orderRow(
  { record: order, customerName }: LedgerOrder,
  productNames: ReadonlyMap<number, string>,
  words: ReportWords,
): CellRow {
  const items = order.lines.map((line) => `${line.qty} × ${productNames.get(line.productId)}`);
  const isSale = order.status !== 'cancelled' && !order.opening;
  return [
    whole(order.number),
    date(order.day),
    text(customerName ?? words.type.walkin),
    order.opening ? undefined : text(words.type[order.type]),
    text(words.status[shownStatusOf(order)]),
    text(order.opening ? words.opening : items.join(', ')),
    money(order.totalCentavos),
    money(isSale ? order.totalCentavos : 0),
    money(order.paidCentavos),
    money(balanceOf(order)),
    flag(order, words),
  ];
}

function summaryRows(facts: ReportFacts, words: ReportWords): CellRow[] {
  const { summary, meaning } = words;
  const { sales, cash, ewallet, collected, expenses } = facts.figures;
  const unpaid = {
    centavos: sumOf(facts.debtors, (debtor) => debtor.balanceCentavos),
    flagged: facts.debtors.some((debtor) => debtor.flagged),
  };
  const line = (label: string, figure: Figure, note?: string): CellRow => [
    text(label),
    money(figure.centavos),
    text(note),
    flag(figure, words),
  ];
  const part = (label: string, figure: Figure): CellRow => line(`    ${label}`, figure);
  return [
    [text(summary.from), date(facts.range.from)],
    [text(summary.to), date(facts.range.to)],
    [text(summary.madeOn), date(facts.today)],
    [],
    line(summary.sales, sales, meaning.sales),
    [],
    line(summary.collected, collected, meaning.collected),
    part(summary.cash, cash),
    part(summary.ewallet, ewallet),
    [],
    line(summary.expenses, expenses),
    ...facts.categories.map(({ category, total }) => part(category, total)),
    [],
    line(summary.netProfit, figureLess(collected, expenses), meaning.netProfit),
    [],
    line(summary.unpaid, unpaid, meaning.unpaid),
  ];
}

function productRows({ products, figures }: ReportFacts, words: ReportWords): CellRow[] {
  const rows = products.map((sold) => [text(sold.name), whole(sold.qty), money(sold.revenueCentavos)]);
  // An amount that a backup could not read can leave an order's total apart from its lines.
  const apart = figures.sales.centavos - sumOf(products, (sold) => sold.revenueCentavos);
  return apart === 0 ? rows : [...rows, [text(words.flagged), undefined, money(apart)]];
}

export function reportTabs(facts: ReportFacts, words: ReportWords): Tab[] {
  const table = (tab: keyof ReportWords['titles'], rows: CellRow[]): Tab => ({
    name: words.tabs[tab],
    titles: words.titles[tab],
    rows,
  });
  const expenseRows = facts.expenses.map((expense) => [
    date(expense.date),
    text(expense.category),
    money(expense.amountCentavos),
    text(expense.note),
    flag(expense, words),
  ]);
  const debtorRows = facts.debtors.map((debtor) => [
    text(debtor.name),
    text(debtor.phone),
    whole(debtor.orders),
    money(debtor.balanceCentavos),
    date(debtor.oldestDay),
    flag(debtor, words),
  ]);
  return [
    { name: words.tabs.summary, intro: facts.stationName, rows: summaryRows(facts, words) },
    table('products', productRows(facts, words)),
    table('orders', facts.orderRows),
    table('expenses', expenseRows),
    { ...table('receivables', debtorRows), intro: words.everyoneWhoOwes },
  ];
}
