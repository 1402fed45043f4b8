import type { Book } from '../book';
import { bringBack } from '../customers/deletedCustomer';
import { balanceOf, byAge, oldDebts, reviseOrder } from '../orders/orderState';
import { checkPositiveAmount, MAX_CENTAVOS } from '../pesos';
import { sumOf } from '../quantity';
import type { Order, Sum, WriteOff } from '../records';
import { demand } from '../refusal';
import { MAX_NOTE_LENGTH, requiredText } from '../text';
import { spendAdvance, type Portion } from './parts';

export const writtenOffOf = (order: Order): number => order.writtenOffCentavos ?? 0;

/** Moves up to `centavos` across these orders, as far as each has room. Returns what was moved. */
function shiftAcross(book: Book, orders: readonly Order[], centavos: number, sign: 1 | -1): Portion[] {
  let left = centavos;
  return orders.flatMap((order) => {
    const part = Math.min(left, sign > 0 ? balanceOf(order) : writtenOffOf(order));
    if (part <= 0) return [];
    reviseOrder(book, order.id, { writtenOffCentavos: writtenOffOf(order) + sign * part || undefined });
    left -= part;
    return [{ orderId: order.id, centavos: part }];
  });
}

function recordShift(
  book: Book,
  customerId: number | undefined,
  moved: readonly Portion[],
  sign: 1 | -1,
  key?: string,
): void {
  const amountCentavos = sign * sumOf(moved, ({ centavos }) => centavos);
  if (moved.length > 0 && customerId !== undefined)
    book.add('writeOffs', { ...book.stamp, customerId, amountCentavos, key });
}

/** Makes up to `centavos` of what was written off on one customer's orders owed again. */
export function reinstate(
  book: Book,
  orders: readonly Order[],
  centavos = MAX_CENTAVOS,
  key?: string,
): Portion[] {
  const moved = shiftAcross(book, orders, centavos, -1);
  recordShift(book, orders[0]?.customerId, moved, -1, key);
  return moved;
}

/** Takes back what a void sum had reinstated, as far as those orders are still its customer's debts. */
export function writeOffAgain(book: Book, { customerId, reinstated = [] }: Sum): void {
  const debts = oldDebts(book.where('orders'), { customerId });
  const moved = reinstated.flatMap(({ orderId, centavos }) =>
    shiftAcross(
      book,
      debts.filter(({ id }) => id === orderId),
      centavos,
      1,
    ),
  );
  recordShift(book, customerId, moved, 1);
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
