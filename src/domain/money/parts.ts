import type { Book } from '../book';
import { bringBack } from '../customers/deletedCustomer';
import { balanceOf, isHandedOver, reviseOrder, unpaidOf } from '../orders/orderState';
import { MAX_CENTAVOS } from '../pesos';
import type { Order, Payment, Sum } from '../records';
import { demand } from '../refusal';

/** Oldest first. */
export function livePayments(book: Book, test: (payment: Payment) => unknown): Payment[] {
  return book.where('payments', (payment) => !payment.voided && test(payment)).sort((a, b) => a.id - b.id);
}

/** Changes what the station holds for a customer. */
export function shiftHeld(
  book: Book,
  customerId: number,
  field: 'advanceCentavos' | 'depositCentavos',
  centavos: number,
): void {
  const held = (book.get('customers', customerId)[field] ?? 0) + centavos;
  demand(held <= MAX_CENTAVOS, 'heldTooLarge');
  book.update('customers', customerId, { [field]: held || undefined });
  if (held > 0) bringBack(book, customerId);
}

/** Keeps a sum's unspent money and its customer's advance in step. */
export function shiftUnspent(book: Book, sumId: number | undefined, centavos: number): void {
  if (centavos === 0) return;
  const { id, customerId, unspentCentavos = 0 } = book.get('sums', sumId);
  book.update('sums', id, { unspentCentavos: unspentCentavos + centavos || undefined });
  if (customerId !== undefined) shiftHeld(book, customerId, 'advanceCentavos', centavos);
}

export function shiftPaid(book: Book, orderId: number, centavos: number): void {
  reviseOrder(book, orderId, { paidCentavos: book.get('orders', orderId).paidCentavos + centavos });
}

/** Pays an order as much as it lacks, out of `availableCentavos` of a sum. Returns what that took. */
export function payPart(
  book: Book,
  sum: Sum,
  orderId: number,
  availableCentavos: number,
  fromAdvance?: true,
): number {
  const amountCentavos = Math.min(availableCentavos, balanceOf(book.get('orders', orderId)));
  if (amountCentavos === 0) return 0;
  const [earlier] = fromAdvance
    ? livePayments(book, (part) => part.sumId === sum.id && part.orderId === orderId)
    : [];
  if (earlier) {
    book.update('payments', earlier.id, { amountCentavos: earlier.amountCentavos + amountCentavos });
  } else {
    const { at, day } = book.stamp;
    const stop = !fromAdvance && sum.runId !== undefined && { runId: sum.runId, stopOrderId: sum.orderId };
    book.add('payments', {
      ...stop,
      sumId: sum.id,
      orderId,
      amountCentavos,
      method: sum.method,
      receivedBy: sum.by,
      at,
      day,
      fromAdvance,
    });
  }
  shiftPaid(book, orderId, amountCentavos);
  return amountCentavos;
}

/** Oldest first. */
export function unspentSums(book: Book, customerId: number): Sum[] {
  return book
    .where('sums', (sum) => sum.customerId === customerId && sum.unspentCentavos)
    .sort((a, b) => a.id - b.id);
}

export interface Portion {
  orderId: number;
  centavos: number;
}

/**
 * Spends a customer's advance on what they owe, so that nobody has both: on `firstOrderId`, then on what was handed
 * over, then on what is still to deliver. Call it after anything that can make a debt or an advance.
 */
export function spendAdvance(book: Book, customerId: number | undefined, firstOrderId?: number): Portion[] {
  if (customerId === undefined || !book.get('customers', customerId).advanceCentavos) return [];
  const turn = (order: Order): number => (order.id === firstOrderId ? 0 : isHandedOver(order) ? 1 : 2);
  const spent: Portion[] = [];
  for (const { id: orderId } of unpaidOf(book.where('orders'), customerId).sort(
    (a, b) => turn(a) - turn(b),
  )) {
    for (const sum of unspentSums(book, customerId)) {
      const centavos = payPart(book, sum, orderId, sum.unspentCentavos ?? 0, true);
      shiftUnspent(book, sum.id, -centavos);
      if (centavos > 0) spent.push({ orderId, centavos });
    }
  }
  return spent;
}

/** Money taken off an order, and the part that it came from as that was. */
export interface Freed {
  part: Payment;
  centavos: number;
}

/** Takes up to `centavos` off an order and back into its sums, as advance: what an advance paid first, then the newest. */
export function freeParts(
  book: Book,
  orderId: number,
  centavos: number,
  test: (part: Payment) => unknown = Boolean,
): Freed[] {
  const parts = livePayments(book, (part) => part.orderId === orderId && test(part));
  const freed: Freed[] = [];
  let left = centavos;
  for (const part of parts.reverse().sort((a, b) => Number(!a.fromAdvance) - Number(!b.fromAdvance))) {
    const taken = Math.min(left, part.amountCentavos);
    if (taken <= 0) continue;
    if (taken === part.amountCentavos) book.remove('payments', part.id);
    else book.update('payments', part.id, { amountCentavos: part.amountCentavos - taken });
    shiftPaid(book, orderId, -taken);
    shiftUnspent(book, part.sumId, taken);
    freed.push({ part, centavos: taken });
    left -= taken;
  }
  return freed;
}
