import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { deductSupplies } from '../inventory/stock';
import { settle } from '../money/payments';
import { checkAmount, checkPositiveAmount } from '../pesos';
import type { Customer, Line, Order, PaymentMethod } from '../records';
import { demand } from '../refusal';
import { checkedTotal, priceItems, type Item } from './lines';
import { balanceOf, reviseOrder } from './orderState';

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
  return reviseOrder(book, id, {});
}

/** A delivery that waits in Unassigned. With no items, it is a visit for money or empties. */
export function openDelivery(book: Book, customerId: number, items: readonly Item[], key?: string): Order {
  const lines = priceItems(items, book.where('products'), liveCustomer(book, customerId));
  return openOrder(book, lines, { customerId, type: 'delivery', key });
}

export interface Ticket {
  key: string;
  type: Order['type'];
  items: Item[];
  customerId?: number;
  /** What the customer handed over. Zero writes no payment. */
  tenderedCentavos: number;
  method: PaymentMethod;
  day?: Day;
}

export interface Sale {
  order: Order;
  changeCentavos: number;
}

export function sell(book: Book, ticket: Ticket): Sale {
  const { customerId, type, key, method } = ticket;
  const day = checkPastDay(ticket.day, book.stamp.day);
  const customer = customerId === undefined ? undefined : liveCustomer(book, customerId);
  demand(ticket.items.length > 0, 'noLines');
  const lines = priceItems(ticket.items, book.where('products'), customer);
  const opened = openOrder(book, lines, { customerId, type, day, key });
  const { changeCentavos } = settle(book, [opened], checkAmount(ticket.tenderedCentavos), { method, day });
  const order = book.get('orders', opened.id);
  demand(customer || (type === 'walkin' && balanceOf(order) === 0), 'customerRequired');
  if (type === 'walkin') deductSupplies(book, order, day);
  return { order, changeCentavos };
}

/** A debt from before the app. */
export function openBalance(book: Book, customerId: number, centavos: number, since?: Day): Order {
  const totalCentavos = checkPositiveAmount(centavos);
  const day = checkPastDay(since, book.stamp.day);
  return openOrder(book, [], { customerId, type: 'walkin', opening: true, totalCentavos, day });
}
