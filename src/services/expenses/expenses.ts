import type { DatedCursor } from '../../data/sql';
import { monthOf, type Day } from '../../domain/days';
import * as rules from '../../domain/expenses/expenses';
import type { Figure } from '../../domain/pesos';
import { sumOf } from '../../domain/quantity';
import { demand } from '../../domain/refusal';
import { loadPurchase } from '../inventory/supplies';
import { loadService } from '../maintenance/maintenance';
import { PAGE_SIZE, pageOf } from '../paging';
import { command, keyIn, read, type CommandContext } from '../useCase';
import { withReceipt, type ReceiptChoice } from './receipts';

export type { CategoryTotal } from '../../data/queries/expenses';

async function loadExpense(context: CommandContext<'manage'>, id: number): Promise<void> {
  const { store, book } = context;
  book.load('expenses', await store.records.findMany('expenses', [id]));
  const { stockMoveId, maintenanceLogId } = book.get('expenses', id);
  if (stockMoveId !== undefined) await loadPurchase(context, stockMoveId);
  if (maintenanceLogId !== undefined) await loadService(context, maintenanceLogId);
}

/** `month` is any day in it. */
export const listExpenses = read(
  'manage',
  async ({ store }, { month, after }: { month: Day; after?: DatedCursor }) =>
    pageOf(await store.expenses.page(monthOf(month), PAGE_SIZE, after), ({ date, id }) => ({ date, id })),
);

export const monthSpending = read('manage', async ({ store }, month: Day) => {
  const categories = await store.expenses.categoryTotals(monthOf(month));
  const total: Figure = {
    centavos: sumOf(categories, (category) => category.total.centavos),
    flagged: categories.some((category) => category.total.flagged),
  };
  return { total, categories };
});

export const saveExpense = command(
  'manage',
  async (context, form: rules.ExpenseForm & ReceiptChoice) => {
    if (form.id !== undefined) await loadExpense(context, form.id);
    return withReceipt(context, form, (receiptId) => rules.saveExpense(context.book, { ...form, receiptId }));
  },
  keyIn('expenses'),
);

export const deleteExpense = command('manage', async (context, id: number) => {
  await loadExpense(context, id);
  rules.deleteExpense(context.book, id);
});

/** What the expense form starts from. An old expense keeps its category even if that was since removed. */
export const expenseToEdit = read('manage', async ({ store }, id: number | undefined) => {
  const expense = await store.records.find('expenses', id);
  demand(id === undefined || expense, 'notFound');
  const listed = (await store.records.station())?.expenseCategories ?? [];
  return { expense, categories: [...new Set(expense ? [...listed, expense.category] : listed)] };
});
