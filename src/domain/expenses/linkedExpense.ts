import type { Book } from '../book';
import type { Day } from '../days';
import { checkAmount } from '../pesos';
import type { Expense } from '../records';
import { keepDrawerInStep, removeExpense } from './paidOut';

export type ExpenseSource = { stockMoveId: number } | { maintenanceLogId: number };

export interface SourceCost {
  date: Day;
  amountCentavos: number;
  /** These two are for a new expense. Afterwards they are the owner's to change. */
  category: string;
  note: string;
}

/** The book must hold it: see `store.expenses.linkedTo`. */
export function linkedExpense(book: Book, source: ExpenseSource): Expense | undefined {
  return book.where('expenses', (expense) =>
    'stockMoveId' in source
      ? expense.stockMoveId === source.stockMoveId
      : expense.maintenanceLogId === source.maintenanceLogId,
  )[0];
}

/**
 * Creates, updates or removes the one expense of a purchase or a service, so that it matches the cost.
 * Pass no cost when the owner wants no expense, or when the source is being deleted.
 */
export function keepExpenseInStep(book: Book, source: ExpenseSource, cost?: SourceCost): Expense | undefined {
  const expense = linkedExpense(book, source);
  if (!cost || checkAmount(cost.amountCentavos) === 0) {
    if (expense) removeExpense(book, expense);
    return undefined;
  }
  if (!expense) return book.add('expenses', { ...cost, ...source });
  const { date, amountCentavos } = cost;
  if (expense.drawerMoveId !== undefined) keepDrawerInStep(book, expense, { ...expense, amountCentavos });
  return book.update('expenses', expense.id, { date, amountCentavos, flagged: undefined });
}
