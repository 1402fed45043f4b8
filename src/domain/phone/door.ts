import type { Book } from '../book';
import { checkContainers } from '../containers/containers';
import { dayOf } from '../days';
import { spendAdvance } from '../money/parts';
import { liveSums, receive } from '../money/sums';
import { splitTender } from '../money/tender';
import { quantityOf } from '../orders/lines';
import { oldDebts } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Line, Stop, Sum } from '../records';
import { replaceStop, stopOf } from '../runs/runState';
import { deliverStop, failStop, type StopAddress } from '../runs/stops';
import type { Outcome } from './findings';

// Reads a marked stop as an outcome, and marks a stop from one. Both devices use both.

/** All that the work records is by this profile, at this time. */
export function stampedAs<Output>(book: Book, by: number, at: string, work: () => Output): Output {
  const { stamp } = book;
  book.stamp = { by, at, day: dayOf(new Date(at)) };
  try {
    return work();
  } finally {
    book.stamp = stamp;
  }
}

export function sumsAt(book: Book, { runId, orderId }: StopAddress): Sum[] {
  return liveSums(book, (sum) => sum.runId === runId && sum.orderId === orderId);
}

export function outcomeOf(book: Book, runId: number, stop: Stop): Outcome {
  const { orderId, outcome, failReason = '', collectedCentavos, returned } = stop;
  const failed = outcome === 'failed';
  const sums = sumsAt(book, { runId, orderId });
  return {
    failReason: failed ? failReason : undefined,
    lines: failed ? [] : book.get('orders', orderId).lines,
    cashCentavos: collectedCentavos,
    ewalletCentavos: sumOf(sums, (sum) => sum.ewalletCentavos ?? 0),
    reference: sums.find((sum) => sum.reference)?.reference,
    returned,
  };
}

export function sameLines(some: readonly Line[], others: readonly Line[]): boolean {
  const same = (line: Line): boolean =>
    others.some(
      ({ productId, qty, unitPriceCentavos }) =>
        productId === line.productId && qty === line.qty && unitPriceCentavos === line.unitPriceCentavos,
    );
  return some.length === others.length && some.every(same);
}

export function sameGoods(one: Outcome, other: Outcome): boolean {
  const { gallon, slim } = one.returned;
  return (
    (one.failReason === undefined) === (other.failReason === undefined) &&
    sameLines(one.lines, other.lines) &&
    gallon === other.returned.gallon &&
    slim === other.returned.slim
  );
}

export function sameOutcome(one: Outcome, other: Outcome): boolean {
  return (
    sameGoods(one, other) &&
    one.cashCentavos === other.cashCentavos &&
    one.ewalletCentavos === other.ewalletCentavos
  );
}

export function moneyOf({ cashCentavos, ewalletCentavos }: Takings): number {
  return cashCentavos + ewalletCentavos;
}

/** Whether taking the phone's outcome would lower a delivery: its goods, its money, or the cash to hand in. */
export function isBelow(phone: Outcome, tablet: Outcome): boolean {
  return (
    phone.failReason !== undefined ||
    moneyOf(phone) < moneyOf(tablet) ||
    (tablet.cashCentavos > 0 && phone.cashCentavos < tablet.cashCentavos) ||
    tablet.lines.some(({ productId, qty }) => quantityOf(phone.lines, productId) < qty)
  );
}

type Takings = Pick<Outcome, 'cashCentavos' | 'ewalletCentavos' | 'reference'>;

/**
 * Adds money to a delivered stop, exactly as the driver kept it. Any change was given at the door, so whatever the
 * order no longer needs pays old debts, and the rest is an advance.
 */
export function addTakings(book: Book, address: StopAddress, takings: Takings): void {
  const { cashCentavos, ewalletCentavos, reference } = takings;
  const order = book.get('orders', address.orderId);
  const { customerId } = order;
  const cashBack = Math.max(0, -cashCentavos);
  const keep = (method: Sum['method'], amountCentavos: number, changeCentavos: number): void => {
    const split = splitTender(
      { method, amountCentavos },
      { dueCentavos: amountCentavos, oldCentavos: 0, named: true },
      'keep',
    );
    const old = oldDebts(book.where('orders'), order);
    receive(book, { ...address, customerId, reference }, { ...split, changeCentavos }, [order], old);
  };
  keep('ewallet', ewalletCentavos - cashBack, cashBack);
  keep('cash', cashCentavos + cashBack, 0);
  spendAdvance(book, customerId);
  const stop = stopOf(book.get('runs', address.runId), order.id);
  replaceStop(book, address.runId, { ...stop, collectedCentavos: stop.collectedCentavos + cashCentavos });
}

/** Marks a pending stop, by the rules that a tap on it would use. */
export function markStop(book: Book, address: StopAddress, outcome: Outcome): void {
  const { failReason: reason, lines } = outcome;
  const returned = checkContainers(outcome.returned);
  // A visit that came to nothing keeps no reason, on either device.
  if (reason !== undefined) return failStop(book, { ...address, reason: reason || '-', returned });
  const changed = !sameLines(lines, book.get('orders', address.orderId).lines);
  const tendered = { cashCentavos: 0, ewalletCentavos: 0 };
  deliverStop(book, { ...address, lines: changed ? lines : undefined, tendered, returned, beyondLoad: true });
  addTakings(book, address, outcome);
}
