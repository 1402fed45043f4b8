import type { Book } from '../book';
import { bringBack } from '../customers/deletedCustomer';
import { demandOwner } from '../orders/authority';
import { sumOf } from '../quantity';
import type { Order, PaymentMethod, Sum } from '../records';
import { demand } from '../refusal';
import { replaceStop, stopOf, unlockedRun } from '../runs/runState';
import { MAX_NAME_LENGTH, optionalText } from '../text';
import { noteVoid } from './drawer/moves';
import { livePayments, payPart, shiftHeld, shiftPaid, shiftUnspent } from './parts';
import { takingsOf, type Split } from './tender';

/** The reasons for a void that the app itself gives. Screens put them into words. */
export const VOID_CODES = ['saleUndone', 'stopUndone'] as const;

/** Who and what a sum is for. */
export type Occasion = Pick<
  Sum,
  'customerId' | 'orderId' | 'runId' | 'withSale' | 'key' | 'reference' | 'reinstated'
>;

/** Oldest first. */
export function liveSums(book: Book, test: (sum: Sum) => unknown): Sum[] {
  return book.where('sums', (sum) => !sum.voided && test(sum)).sort((a, b) => a.id - b.id);
}

export function addSum(book: Book, fields: Omit<Sum, 'id' | 'by' | 'at' | 'day'>): Sum {
  return book.add('sums', {
    ...fields,
    ...book.stamp,
    cashCentavos: fields.cashCentavos || undefined,
    ewalletCentavos: fields.ewalletCentavos || undefined,
    reference: fields.method === 'ewallet' ? optionalText(fields.reference, MAX_NAME_LENGTH) : undefined,
  });
}

/** The fields of a sum in which this much comes in by one method, or goes out if negative. */
export function moving(
  method: PaymentMethod,
  centavos: number,
): Pick<Sum, 'method' | 'amountCentavos' | 'cashCentavos' | 'ewalletCentavos'> {
  return { method, amountCentavos: Math.abs(centavos), [`${method}Centavos`]: centavos };
}

/** Pays these orders in turn with a new sum. What is left over is the customer's advance. */
export function spread(book: Book, sum: Sum, orders: readonly Order[]): void {
  const left = orders.reduce((rest, { id }) => rest - payPart(book, sum, id, rest), sum.amountCentavos);
  shiftUnspent(book, sum.id, left);
}

/** Records a tender as it was split. Cash that all went back as change leaves no record. */
export function receive(
  book: Book,
  occasion: Occasion,
  split: Split,
  due: readonly Order[],
  old: readonly Order[] = [],
): void {
  const takings = takingsOf(split);
  if (takings.cashCentavos === 0 && takings.ewalletCentavos === 0) return;
  const sum = addSum(book, {
    ...occasion,
    ...takings,
    kind: 'received',
    method: split.method,
    amountCentavos: split.keptCentavos,
  });
  spread(book, sum, [...due, ...old]);
}

type Sources = NonNullable<Sum['refundOf']>;

function shiftRefunded(book: Book, sources: Sources, sign: 1 | -1): void {
  for (const { sumId, centavos } of sources) {
    const refunded = (book.get('sums', sumId).refundedCentavos ?? 0) + sign * centavos;
    book.update('sums', sumId, { refundedCentavos: refunded || undefined });
    shiftUnspent(book, sumId, -sign * centavos);
  }
}

/** Hands back unspent money from these sums. */
export function handBack(book: Book, occasion: Occasion, method: PaymentMethod, refundOf: Sources): Sum {
  shiftRefunded(book, refundOf, 1);
  const centavos = sumOf(refundOf, (source) => source.centavos);
  return addSum(book, { ...occasion, ...moving(method, -centavos), kind: 'refund', refundOf });
}

/** What each kind of sum does to the deposit held, for each peso. */
export const DEPOSIT_SIGN: Record<Sum['kind'], number> = {
  received: 0,
  refund: 0,
  deposit: 1,
  depositRefund: -1,
  depositKept: -1,
  depositUsed: -1,
};

export function shiftDeposit(book: Book, customerId: number, centavos: number): void {
  const { depositCentavos = 0 } = book.get('customers', customerId);
  demand(depositCentavos + centavos >= 0, 'moreThanDeposit', { depositCentavos });
  shiftHeld(book, customerId, 'depositCentavos', centavos);
}

/**
 * The sum and its parts stay visible and count nowhere. The caller must then spend the customer's other advance,
 * which may pay the same orders again.
 */
export function strikeSum(book: Book, sumId: number, reason: string): void {
  const sum = book.get('sums', sumId);
  const parts = livePayments(book, (part) => part.sumId === sumId);
  demand(!sum.voided, 'paymentVoided');
  demand(
    parts.every((part) => part.remittanceId === undefined),
    'runRemitted',
  );
  demand(!sum.refundedCentavos, 'refundFirst');
  if (parts.some((part) => part.fromAdvance && part.at !== sum.at && part.orderId !== sum.orderId))
    demandOwner(book);
  if (sum.runId !== undefined) {
    const stop = stopOf(unlockedRun(book, sum.runId), sum.orderId);
    replaceStop(book, sum.runId, {
      ...stop,
      collectedCentavos: stop.collectedCentavos - (sum.cashCentavos ?? 0),
    });
  }
  const voided = { reason, by: book.stamp.by, at: book.stamp.at };
  for (const part of parts) {
    book.update('payments', part.id, { voided });
    shiftPaid(book, part.orderId, -part.amountCentavos);
    bringBack(book, book.get('orders', part.orderId).customerId);
  }
  shiftUnspent(book, sumId, -(sum.unspentCentavos ?? 0));
  shiftRefunded(book, sum.refundOf ?? [], -1);
  if (sum.customerId !== undefined && DEPOSIT_SIGN[sum.kind] !== 0) {
    shiftDeposit(book, sum.customerId, -DEPOSIT_SIGN[sum.kind] * sum.amountCentavos);
  }
  book.update('sums', sumId, { voided });
  noteVoid(book, sum, reason);
}

/** Newest first, so that a refund goes before the sum that it came from. */
export function strikeSums(book: Book, test: (sum: Sum) => unknown, reason: string): void {
  for (const { id } of liveSums(book, test).reverse()) strikeSum(book, id, reason);
}
