import type { Book } from '../book';
import { cancelOrder } from '../orders/cancelling';
import { giveOrderTo } from '../orders/editing';
import { demand } from '../refusal';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { spendAdvance } from './parts';
import { strikeSum, strikeSums } from './sums';
import { writeOffAgain } from './writeOffs';

export interface SumVoid {
  sumId: number;
  reason: string;
  /** Who owes the amount, for an order that has no customer. Without one, that order is cancelled. */
  customerId?: number;
}

/** Voids a whole sum, however many orders it settled. */
export function voidSum(book: Book, form: SumVoid): void {
  const reason = requiredText(form.reason, MAX_NOTE_LENGTH);
  const { id, orderId, voided, customerId = form.customerId } = book.get('sums', form.sumId);
  demand(!voided, 'paymentVoided');
  if (customerId === undefined) {
    strikeSums(book, (sum) => sum.orderId === orderId, reason);
    return void cancelOrder(book, book.get('orders', orderId).id);
  }
  if (book.get('sums', id).customerId === undefined)
    giveOrderTo(book, book.get('orders', orderId), customerId);
  strikeSum(book, id, reason);
  writeOffAgain(book, book.get('sums', id));
  spendAdvance(book, customerId);
}
