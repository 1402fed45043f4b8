import type { Book } from '../book';
import { sumContainers } from '../containers/containers';
import { accountOf } from '../money/account';
import type { Customer, Product } from '../records';
import { demand } from '../refusal';
import { leaveStation } from '../runs/load';
import { runSheet } from '../runs/runSheet';
import { isPending, unlockedRun } from '../runs/runState';
import type { Pass, PassCustomer, PassStop } from './messages';
import type { PassRecord } from './progress';
import { tabletRef } from './refs';

/** What a phone may know of any customer. Balances go only with a run, as they would soon be out of date. */
export function regularOf(customer: Customer): PassCustomer {
  const { name, phone, area, addressNote, containersHeld, prices, paysLater } = customer;
  return { ref: tabletRef(customer), name, phone, area, addressNote, containersHeld, prices, paysLater };
}

function productOf({
  id,
  name,
  containerType,
  kind,
  priceCentavos,
  active,
  soldNotLent,
}: Product): Pass['products'][number] {
  return { id, name, containerType, kind, priceCentavos, active, soldNotLent };
}

/** A run has one pass for as long as it keeps its driver. `token` is for a new one. */
function passFor(book: Book, runId: number, token: number): PassRecord {
  const { driverId } = unlockedRun(book, runId);
  const [known] = book.where('passes', (pass) => pass.runId === runId && pass.driverId === driverId);
  const blank = { issuedAt: book.stamp.at, issue: 0, sent: [], reports: [], marks: [], customers: [] };
  return known ?? book.add('passes', { token, runId, driverId, ...blank });
}

/** The stops that are still to do, with all that the driver needs at their doors. The run has now left. */
export function issuePass(book: Book, runId: number, token: number): Pass {
  const record = passFor(book, runId, token);
  const orders = book.where('orders');
  const run = leaveStation(book, runId);
  const sheet = runSheet(run, '', {
    orders,
    customers: book.where('customers'),
    products: book.where('products'),
    payments: book.where('payments'),
    sums: book.where('sums'),
  });
  const pending = sheet.stops.filter(isPending);
  demand(pending.length > 0, 'nothingToSend');

  const customers = new Map<number, PassCustomer>();
  const sent = new Map(record.sent.map((stop) => [stop.orderId, stop]));
  const stops = pending.map(({ order, customer, fromAdvanceCentavos }): PassStop => {
    const { id: orderId, number, lines, totalCentavos, paidCentavos, onCredit, driverNote } = order;
    // Putting a wrong date right changes when an order was made, and the phone must still know it.
    const ref = sent.get(orderId)?.ref ?? tabletRef(order);
    const customerRef = customer ? tabletRef(customer) : 0;
    if (customer) {
      const { oldCentavos, advanceCentavos } = accountOf(customer, orders);
      const account = {
        owesCentavos: oldCentavos || undefined,
        advanceCentavos: advanceCentavos || undefined,
      };
      customers.set(customerRef, { ...regularOf(customer), ...account });
    }
    sent.set(orderId, { ref, orderId, customerRef, totalCentavos });
    return {
      ref,
      number,
      customerRef,
      lines,
      paidCentavos,
      fromAdvanceCentavos: fromAdvanceCentavos || undefined,
      onCredit,
      driverNote,
    };
  });

  const issue = Math.max(record.issue + 1, Math.floor(Date.parse(book.stamp.at) / 1000));
  book.put('passes', { ...record, issue, sent: [...sent.values()] });
  const reported = sheet.stops.filter((stop) => record.marks.some(({ orderId }) => orderId === stop.orderId));
  const ordered = new Set(stops.flatMap(({ lines }) => lines.map(({ productId }) => productId)));
  return {
    token: record.token,
    issue,
    runId,
    date: sheet.run.date,
    load: sumContainers([sheet.containers.onBoard, ...reported.map((stop) => stop.delivered)]),
    products: book.where('products', ({ id, active }) => active || ordered.has(id)).map(productOf),
    customers: [...customers.values()],
    stops,
  };
}
