import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { spendAdvance } from '../money/parts';
import { checkPositiveAmount } from '../pesos';
import type { Customer, Line, Order } from '../records';
import { demand } from '../refusal';
import { checkedTotal, priceItems, type Item } from './lines';
import { reviseOrder } from './orderState';

export function liveCustomer(book: Book, customerId: number | undefined): Customer {
  demand(customerId !== undefined, 'customerRequired');
  const customer = book.get('customers', customerId);
  demand(!customer.deleted, 'notFound');
  return customer;
}

type Particulars = Pick<Order, 'customerId' | 'type'> & Partial<Omit<Order, 'id' | 'lines'>>;

export function openOrder(book: Book, lines: Line[], particulars: Particulars): Order {
  const { id } = book.add('orders', {
    number: book.next('orderNumber'),
    status: 'open',
    lines,
    totalCentavos: checkedTotal(lines),
    paidCentavos: 0,
    createdAt: book.stamp.at,
    createdBy: book.stamp.by,
    day: book.stamp.day,
    ...particulars,
  });
  reviseOrder(book, id, {});
  spendAdvance(book, particulars.customerId, id);
  return book.get('orders', id);
}

/** A delivery that waits in Unassigned. With no items, it is a visit for money or empties. */
export function openDelivery(book: Book, customerId: number, items: readonly Item[], key?: string): Order {
  const lines = priceItems(items, book.where('products'), liveCustomer(book, customerId));
  return openOrder(book, lines, { customerId, type: 'delivery', key });
}

/** A debt from before the app. */
export function openBalance(book: Book, customerId: number, centavos: number, since?: Day): Order {
  const totalCentavos = checkPositiveAmount(centavos);
  const day = checkPastDay(since, book.stamp.day);
  return openOrder(book, [], { customerId, type: 'walkin', opening: true, totalCentavos, day });
}
