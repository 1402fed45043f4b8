import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { keepExpenseInStep } from '../expenses/linkedExpense';
import type { StockMove } from '../records';
import { demand } from '../refusal';
import { optionalText } from '../text';
import { checkPositiveMeasure } from './adjustments';
import { addMove, changeMove, removeMove } from './moves';

export interface PurchaseForm {
  /** Left out for a new purchase. */
  id?: number;
  key?: string;
  supplyId: number;
  quantity: number;
  day: Day;
  note?: string;
  /** The amount of its one linked expense. Without it, the purchase has none. */
  expenseCentavos?: number;
}

function checkPurchase(book: Book, id: number): number {
  demand(book.get('stockMoves', id).reason === 'purchase', 'notAPurchase');
  return id;
}

export function savePurchase(book: Book, form: PurchaseForm): StockMove {
  const fields = {
    delta: checkPositiveMeasure(form.quantity),
    day: checkPastDay(form.day, book.stamp.day),
    note: optionalText(form.note),
  };
  const move =
    form.id === undefined
      ? addMove(book, { ...fields, supplyId: form.supplyId, reason: 'purchase', key: form.key })
      : changeMove(book, checkPurchase(book, form.id), fields);
  const { name } = book.get('supplies', move.supplyId);
  const cost = {
    date: move.day,
    amountCentavos: form.expenseCentavos ?? 0,
    category: 'Supplies',
    note: name,
  };
  keepExpenseInStep(book, { stockMoveId: move.id }, cost);
  return move;
}

export function deletePurchase(book: Book, id: number): void {
  removeMove(book, checkPurchase(book, id));
  keepExpenseInStep(book, { stockMoveId: id });
}
