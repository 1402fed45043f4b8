import type { Debtor } from '../../data/queries/customers';
import type { CollectedSum, LedgerOrder } from '../../data/queries/reports';
import { shownStatusOf } from '../../domain/orders/orderFilter';
import { balanceOf } from '../../domain/orders/orderState';
import type { Figure } from '../../domain/pesos';
import { sumOf } from '../../domain/quantity';
import type { Expense } from '../../domain/records';
import { isSomething, netProfitOf, summaryLines, type Trade } from '../../domain/reports/summary';
import type { DayTrade, ReportFacts } from './facts';
import type { ReportWords } from './words';
import { date, money, text, whole, type Cell, type CellRow } from './workbook';

function flag(record: { flagged?: boolean | number | null }, words: ReportWords): Cell | undefined {
  return record.flagged ? text(words.flagged) : undefined;
}

export function summaryRows({ range, today, summary, owed }: ReportFacts, words: ReportWords): CellRow[] {
  const line = (label: string, isPart: boolean, figure: Figure, note?: string): CellRow[] => [
    ...(isPart ? [] : [[]]),
    [text(isPart ? `    ${label}` : label), money(figure.centavos), text(note), flag(figure, words)],
  ];
  const named = (name: keyof ReportWords['summary'], isPart: boolean, figure: Figure): CellRow[] =>
    line(words.summary[name], isPart, figure, words.meaning[name]);
  return [
    [text(words.summary.from), date(range.from)],
    [text(words.summary.to), date(range.to)],
    [text(words.summary.madeOn), date(today)],
    ...summaryLines([summary]).flatMap((each) =>
      each.figures.flatMap((figure) =>
        'name' in each ? named(each.name, each.isPart, figure) : line(each.category, each.isPart, figure),
      ),
    ),
    ...named('unpaid', false, owed.unpaid),
    ...(isSomething(owed.notDelivered) ? named('notDelivered', true, owed.notDelivered) : []),
  ];
}

export function productRows({ products, summary }: ReportFacts, words: ReportWords): CellRow[] {
  const rows = products.map((sold) => [text(sold.name), whole(sold.qty), money(sold.revenueCentavos)]);
  // An amount that a backup could not read can leave an order's total apart from its lines.
  const apart = summary.sales.centavos - sumOf(products, (sold) => sold.revenueCentavos);
  return apart === 0 ? rows : [...rows, [text(words.flagged), undefined, money(apart)]];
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
    flag(order, words) ?? (order.writtenOffCentavos ? text(words.summary.writtenOff) : undefined),
  ];
}

export function expenseRow(expense: Expense, words: ReportWords): CellRow {
  return [
    date(expense.date),
    text(expense.category),
    money(expense.amountCentavos),
    text(expense.note),
    flag(expense, words),
  ];
}

export function debtorRow(debtor: Debtor, words: ReportWords): CellRow {
  return [
    text(debtor.name),
    text(debtor.phone),
    whole(debtor.orders),
    money(debtor.balanceCentavos),
    date(debtor.oldestDay),
    flag(debtor, words),
  ];
}

export type DayColumn = keyof Trade | 'netProfit';

export function dayColumns({ days }: ReportFacts): DayColumn[] {
  const deposits = days.some((day) => isSomething(day.fromDeposits)) ? (['fromDeposits'] as const) : [];
  return ['sales', 'collected', 'cash', 'ewallet', ...deposits, 'expenses', 'netProfit'];
}

export function dayRow(trade: DayTrade, columns: readonly DayColumn[], words: ReportWords): CellRow {
  const figures = columns.map((name) => (name === 'netProfit' ? netProfitOf(trade) : trade[name]));
  const flagged = figures.some((figure) => figure.flagged);
  return [date(trade.day), ...figures.map(({ centavos }) => money(centavos)), flag({ flagged }, words)];
}

export function sumRow(
  { record: sum, customerName, orderNumber, takenBy, centavos }: CollectedSum,
  words: ReportWords,
): CellRow {
  const moved = sum.kind === 'received' || sum.kind === 'refund';
  return [
    date(sum.day),
    text(customerName ?? words.type.walkin),
    orderNumber === null ? undefined : whole(orderNumber),
    text(words.kind[sum.kind]),
    moved ? text(words.method[sum.method]) : undefined,
    text(sum.reference),
    text(takenBy),
    money(centavos),
    sum.cashCentavos ? money(sum.cashCentavos) : undefined,
    sum.ewalletCentavos ? money(sum.ewalletCentavos) : undefined,
    flag(sum, words),
  ];
}
