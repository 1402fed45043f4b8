import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { changeMove } from '../inventory/moves';
import { redateService } from '../maintenance/maintenance';
import { checkPositiveAmount } from '../pesos';
import type { Expense } from '../records';
import { demand } from '../refusal';
import { optionalText, requiredText } from '../text';
import { keepDrawerInStep, removeExpense } from './paidOut';
import type { ExpensesRefusal } from './refusals';

export interface ExpenseForm {
  /** Left out for a new expense. */
  id?: number;
  key?: string;
  date: Day;
  category: string;
  amountCentavos: number;
  note?: string;
  receiptId?: number;
  /** Paid with the drawer's cash. Left out, a new expense is not, and a saved one stays as it is. */
  fromDrawer?: boolean;
}

/** Money spent on the road is part of a remittance, and a driver's pay is part of their record. */
export function isLocked(expense: Pick<Expense, 'remittanceId' | 'payEntryId'>): boolean {
  return expense.remittanceId !== undefined || expense.payEntryId !== undefined;
}

export function whyLocked(expense: Pick<Expense, 'payEntryId'>): ExpensesRefusal {
  return expense.payEntryId === undefined ? 'expenseOnRun' : 'expenseOfPay';
}

function updateSource(
  book: Book,
  { date, amountCentavos, receiptId, stockMoveId, maintenanceLogId }: Expense,
): void {
  if (stockMoveId !== undefined) changeMove(book, stockMoveId, { day: date });
  if (maintenanceLogId === undefined) return;
  redateService(book, maintenanceLogId, date);
  book.update('maintenanceLogs', maintenanceLogId, {
    costCentavos: amountCentavos,
    receiptId,
    flagged: undefined,
  });
}

export function saveExpense(book: Book, form: ExpenseForm): Expense {
  const fields = {
    date: checkPastDay(form.date, book.stamp.day),
    category: requiredText(form.category),
    amountCentavos: checkPositiveAmount(form.amountCentavos),
    note: optionalText(form.note),
    receiptId: form.receiptId,
  };
  const before = form.id === undefined ? undefined : book.get('expenses', form.id);
  const fromDrawer = form.fromDrawer ?? before?.drawerMoveId !== undefined;
  const drawerMoveId = keepDrawerInStep(book, before, fromDrawer ? fields : undefined);
  if (!before) return book.add('expenses', { ...fields, drawerMoveId, key: form.key });
  // An amount that a backup could not read is the one thing on a remitted run that needs correcting.
  const sameAmount = before.flagged || fields.amountCentavos === before.amountCentavos;
  const sameMoney = sameAmount && fields.date === before.date && drawerMoveId === before.drawerMoveId;
  demand(!isLocked(before) || sameMoney, whyLocked(before));
  const expense = book.update('expenses', before.id, { ...fields, drawerMoveId, flagged: undefined });
  updateSource(book, expense);
  return expense;
}

/** A purchase or a service that it was linked to stays on record. */
export function deleteExpense(book: Book, id: number): void {
  const expense = book.get('expenses', id);
  demand(!isLocked(expense), whyLocked(expense));
  removeExpense(book, expense);
}
