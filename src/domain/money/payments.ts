import type { Book } from '../book';
import type { Day } from '../days';
import { liveCustomer } from '../orders/orders';
import { balanceOf, oldDebts, unpaidOf } from '../orders/orderState';
import { checkPositiveAmount } from '../pesos';
import { sumOf } from '../quantity';
import type { Order, PaymentMethod, Sum } from '../records';
import { demand } from '../refusal';
import { spendAdvance, unspentSums } from './parts';
import { handBack, receive } from './sums';
import { splitTender, usualAtCounter, type Owed, type Split, type Tender } from './tender';
import { reinstate, writtenOffOf, writtenOffOrders } from './writeOffs';

/** Money handed over at the counter for one order, or as a lump sum for all that a customer owes. */
export interface CounterPayment extends Tender {
  key?: string;
  orderId?: number;
  customerId?: number;
  day?: Day;
  /** Whether it also pays what was written off. Left out, it does when nothing else is owed. */
  paysWrittenOff?: boolean;
}

export interface PaymentQuote extends Owed {
  customerId?: number;
  split: Split;
  due: Order[];
  old: Order[];
  /** What could be paid of written-off debts, and the orders among them that this payment goes on to. */
  writtenOffCentavos: number;
  writtenOff: Order[];
}

/** What saving would record. `orders` holds the customer's unpaid and written-off orders. */
export function quotePayment(orders: readonly Order[], payment: CounterPayment): PaymentQuote {
  const order = orders.find(({ id }) => id === payment.orderId);
  const customerId = order ? order.customerId : payment.customerId;
  const within = order ? [order] : orders;
  const due = unpaidOf(within, customerId);
  const old = order ? oldDebts(orders, order) : [];
  const forgiven = writtenOffOrders(within, customerId);
  const writtenOff = (payment.paysWrittenOff ?? due.length === 0) ? forgiven : [];
  const owed = {
    dueCentavos: sumOf(due, balanceOf) + sumOf(writtenOff, writtenOffOf),
    oldCentavos: sumOf(old, balanceOf),
    named: customerId !== undefined,
  };
  const split = splitTender(payment, owed, usualAtCounter(payment.amountCentavos, owed));
  return {
    ...owed,
    customerId,
    split,
    due,
    old,
    writtenOff,
    writtenOffCentavos: sumOf(forgiven, writtenOffOf),
  };
}

export interface Settled {
  paidCentavos: number;
  changeCentavos: number;
}

export function takePayment(book: Book, payment: CounterPayment): Settled {
  const { key, orderId, reference, day = book.stamp.day } = payment;
  checkPositiveAmount(payment.amountCentavos);
  if (orderId === undefined) liveCustomer(book, payment.customerId);
  else demand(book.get('orders', orderId).status !== 'cancelled', 'orderCancelled');
  const { customerId, split, due, old, writtenOff } = quotePayment(book.where('orders'), payment);
  demand(split.keptCentavos > 0, 'nothingOwed');
  // An order dated after today was made under a wrong clock, and can always be paid.
  const later = due.filter((order) => !order.opening && order.day > day && order.day <= book.stamp.day);
  const owedThen = due.filter((order) => !later.includes(order));
  return book.backdated(day, () => {
    // Money dated before an order cannot have been for it, unless it was kept as an advance.
    const fits = later.length === 0 || split.keptCentavos <= sumOf(owedThen, balanceOf);
    demand(fits || payment.extra === 'keep', 'paidBeforeOrder');
    const reinstated = reinstate(book, writtenOff, split.toDueCentavos - sumOf(due, balanceOf));
    receive(
      book,
      { key, customerId, orderId, reference, reinstated: reinstated.length > 0 ? reinstated : undefined },
      split,
      [...owedThen, ...later, ...writtenOff],
      old,
    );
    spendAdvance(book, customerId);
    return { paidCentavos: split.keptCentavos, changeCentavos: split.changeCentavos };
  });
}

/** Money that goes back to a customer, or that they leave with the station. */
export interface HeldMoneyForm {
  key?: string;
  customerId: number;
  amountCentavos: number;
  method: PaymentMethod;
  reference?: string;
}

export function refundAdvance(book: Book, { amountCentavos, method, ...occasion }: HeldMoneyForm): Sum {
  const { id, advanceCentavos = 0 } = liveCustomer(book, occasion.customerId);
  demand(checkPositiveAmount(amountCentavos) <= advanceCentavos, 'moreThanAdvance', { advanceCentavos });
  let left = amountCentavos;
  const sources = unspentSums(book, id).flatMap((sum) => {
    const centavos = Math.min(left, sum.unspentCentavos ?? 0);
    left -= centavos;
    return centavos > 0 ? [{ sumId: sum.id, centavos }] : [];
  });
  return handBack(book, occasion, method, sources);
}
