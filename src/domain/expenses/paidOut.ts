import type { Book } from '../book';
import { moveDrawer } from '../money/drawer/moves';
import type { Expense } from '../records';

type Spent = Pick<Expense, 'amountCentavos' | 'category' | 'note' | 'drawerMoveId'>;

/**
 * Moves the drawer by the change in what an expense took from it, and gives the expense's `drawerMoveId`.
 * Leave out `before` for a new expense, and `after` for one that is deleted or not paid from the drawer.
 */
export function keepDrawerInStep(book: Book, before: Spent | undefined, after?: Spent): number | undefined {
  const correctsId = before?.drawerMoveId;
  const taken = before && correctsId !== undefined ? before.amountCentavos : 0;
  const { note, category } = after ?? before ?? {};
  const centavos = taken - (after?.amountCentavos ?? 0);
  const move = moveDrawer(book, { kind: 'paidOut', centavos, note: note ?? category, correctsId });
  return after && (correctsId ?? move?.id);
}

export function removeExpense(book: Book, expense: Expense): void {
  keepDrawerInStep(book, expense);
  book.remove('expenses', expense.id);
}
