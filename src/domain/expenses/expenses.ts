import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { changeMove } from '../inventory/moves';
import { redateService } from '../maintenance/maintenance';
import { checkPositiveAmount } from '../pesos';
import type { Expense } from '../records';
import { demand } from '../refusal';
import { optionalText, requiredText } from '../text';

export interface ExpenseForm {
  /** Left out for a new expense. */
  id?: number;
  key?: string;
  date: Day;
  category: string;
  amountCentavos: number;
  note?: string;
  receiptId?: number;
}

/** Money spent on the road is part of a remittance, and a remitted run stays as it was recorded. */
export function isLocked(expense: Pick<Expense, 'remittanceId'>): boolean {
  return expense.remittanceId !== undefined;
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
  if (form.id === undefined) return book.add('expenses', { ...fields, key: form.key });
  const before = book.get('expenses', form.id);
  // An amount that a backup could not read is the one thing on a remitted run that needs correcting.
  const sameAmount = before.flagged || fields.amountCentavos === before.amountCentavos;
  demand(!isLocked(before) || (sameAmount && fields.date === before.date), 'expenseOnRun');
  const expense = book.update('expenses', form.id, { ...fields, flagged: undefined });
  updateSource(book, expense);
  return expense;
}

/** A purchase or a service that it was linked to stays on record. */
export function deleteExpense(book: Book, id: number): void {
  demand(!isLocked(book.get('expenses', id)), 'expenseOnRun');
  book.remove('expenses', id);
}
