import type { Book } from '../book';
import { NO_CONTAINERS } from '../containers/containers';
import { payPart, spendAdvance } from '../money/parts';
import { addSum, moving, spread } from '../money/sums';
import { openBalance, openOrder } from '../orders/orders';
import { MAX_CENTAVOS } from '../pesos';
import type { Customer, Order } from '../records';
import { assignOrders } from '../runs/runPlan';
import { pendingStop, replaceStop } from '../runs/runState';
import { stampedAs, markStop } from './door';
import type { HeldRun } from './heldRun';
import type { PassCustomer, PassStop } from './messages';
import { keyFor } from './refs';

// A pass becomes a small ledger, so that Driver Run and its rules work on the phone as they are.

function addCustomer(book: Book, sent: PassCustomer): Customer {
  const { name, phone, area, addressNote, containersHeld, paysLater } = sent;
  const prices = sent.prices?.filter(({ productId }) => book.find('products', productId));
  const fresh = { archived: false, createdAt: book.stamp.at, key: keyFor(sent.ref) };
  return book.add('customers', {
    name,
    phone,
    area,
    addressNote,
    containersHeld,
    prices,
    paysLater,
    ...fresh,
  });
}

/** Money that the counter took. It is on no run, so it is not the driver's to hand in. */
function payAhead(book: Book, order: Order, centavos: number, fromAdvance?: true): void {
  if (centavos <= 0) return;
  const sum = addSum(book, { kind: 'received', customerId: order.customerId, ...moving('cash', centavos) });
  payPart(book, sum, order.id, centavos, fromAdvance);
}

/** Old debts become one opening order. */
function openAccount(book: Book, customerId: number, { owesCentavos, advanceCentavos }: PassCustomer): void {
  if (owesCentavos) openBalance(book, customerId, Math.min(owesCentavos, MAX_CENTAVOS));
  if (advanceCentavos)
    spread(book, addSum(book, { kind: 'received', customerId, ...moving('cash', advanceCentavos) }), []);
  spendAdvance(book, customerId);
}

function writeRun(book: Book, held: HeldRun, idOf: ReadonlyMap<number, number>): void {
  const { pass, work, acceptedAt } = held;
  const { runId, date } = pass;
  const driverId = book.stamp.by;
  const timeOf = (minutes: number): string =>
    new Date(Date.parse(acceptedAt) + minutes * 60_000).toISOString();
  const undone = work.undone.map(({ customerRef, minutes, ...rest }) => ({
    ...rest,
    customerId: idOf.get(customerRef),
    at: timeOf(minutes),
  }));
  const left = { leftAt: acceptedAt, loaded: pass.load };
  book.put('runs', {
    id: runId,
    driverId,
    date,
    status: 'planned',
    stops: [],
    key: String(pass.token),
    undone,
    ...left,
  });

  const open = (
    { ref, customerRef, lines }: Pick<PassStop, 'ref' | 'customerRef' | 'lines'>,
    more: Partial<Order> = {},
  ): Order =>
    openOrder(book, lines, {
      type: 'delivery',
      customerId: idOf.get(customerRef),
      key: keyFor(ref),
      ...more,
    });
  const waiting = new Map<number, number>();
  for (const stop of pass.stops) {
    const { number, onCredit, driverNote, paidCentavos, fromAdvanceCentavos = 0 } = stop;
    const order = open(stop, { number, onCredit, driverNote });
    payAhead(book, order, paidCentavos - fromAdvanceCentavos);
    payAhead(book, order, fromAdvanceCentavos, true);
    waiting.set(stop.ref, order.id);
  }
  for (const customer of pass.customers)
    openAccount(book, book.get('customers', idOf.get(customer.ref)).id, customer);

  for (const mark of work.marks) {
    stampedAs(book, driverId, timeOf(mark.minutes), () => {
      const orderId = waiting.get(mark.ref) ?? open(mark).id;
      assignOrders(book, runId, [orderId]);
      if (!waiting.delete(mark.ref)) replaceStop(book, runId, { ...pendingStop(orderId), onRoad: true });
      markStop(book, { runId, orderId }, mark);
    });
  }
  assignOrders(book, runId, [...waiting.values()]);
}

/** Fills a book that holds only the station and the driver. */
export function writeLedger(book: Book, regulars: readonly PassCustomer[], held: HeldRun | undefined): void {
  for (const product of held?.pass.products ?? []) book.put('products', product);
  const met =
    held?.work.roadCustomers.map((contact) => ({ ...contact, containersHeld: NO_CONTAINERS })) ?? [];
  const idOf = new Map<number, number>();
  for (const customer of [...(held?.pass.customers ?? []), ...regulars, ...met]) {
    if (!idOf.has(customer.ref)) idOf.set(customer.ref, addCustomer(book, customer).id);
  }
  if (held) writeRun(book, held, idOf);
}
