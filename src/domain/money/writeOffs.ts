import type { Book } from '../book';
import { bringBack } from '../customers/deletedCustomer';
import { balanceOf, byAge, oldDebts, reviseOrder } from '../orders/orderState';
import { checkPositiveAmount, MAX_CENTAVOS } from '../pesos';
import { sumOf } from '../quantity';
import type { Order, WriteOff } from '../records';
import { demand } from '../refusal';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { spendAdvance } from './parts';

export const writtenOffOf = (order: Order): number => order.writtenOffCentavos ?? 0;

/** Moves up to `centavos` across these orders, as far as each has room. Returns what was moved. */
function shiftAcross(book: Book, orders: readonly Order[], centavos: number, sign: 1 | -1): number {
  let left = centavos;
  for (const order of orders) {
    const part = Math.min(left, sign > 0 ? balanceOf(order) : writtenOffOf(order));
    if (part > 0)
      reviseOrder(book, order.id, { writtenOffCentavos: writtenOffOf(order) + sign * part || undefined });
    left -= part;
  }
  return centavos - left;
}

/** Makes up to `centavos` of what was written off on one customer's orders owed again. */
export function reinstate(book: Book, orders: readonly Order[], centavos = MAX_CENTAVOS, key?: string): void {
  const customerId = orders[0]?.customerId;
  const taken = shiftAcross(book, orders, Math.max(0, centavos), -1);
  if (taken > 0 && customerId !== undefined)
    book.add('writeOffs', { ...book.stamp, customerId, amountCentavos: -taken, key });
}

export function writtenOffOrders(orders: readonly Order[], customerId: number | undefined): Order[] {
  return byAge(orders.filter((order) => order.customerId === customerId && writtenOffOf(order) > 0));
}

export interface WriteOffForm {
  key?: string;
  customerId: number;
  amountCentavos: number;
}

/** Oldest first, and only what was handed over. Sales, collected and profit stay as they were. */
export function writeOffDebt(
  book: Book,
  { key, customerId, ...form }: WriteOffForm & { reason: string },
): WriteOff {
  const debts = oldDebts(book.where('orders'), { customerId });
  const [amountCentavos, owedCentavos] = [checkPositiveAmount(form.amountCentavos), sumOf(debts, balanceOf)];
  demand(amountCentavos <= owedCentavos, 'moreThanOwed', { owedCentavos });
  shiftAcross(book, debts, amountCentavos, 1);
  const reason = requiredText(form.reason, MAX_NOTE_LENGTH);
  return book.add('writeOffs', { ...book.stamp, customerId, amountCentavos, reason, key });
}

export function takeBackWriteOff(book: Book, { key, customerId, amountCentavos }: WriteOffForm): void {
  const orders = writtenOffOrders(book.where('orders'), customerId).reverse();
  const writtenOffCentavos = sumOf(orders, writtenOffOf);
  demand(checkPositiveAmount(amountCentavos) <= writtenOffCentavos, 'moreThanWrittenOff', {
    writtenOffCentavos,
  });
  reinstate(book, orders, amountCentavos, key);
  bringBack(book, customerId);
  spendAdvance(book, customerId);
}
