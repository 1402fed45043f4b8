import type { Book } from '../book';
import { NO_CONTAINERS } from '../containers/containers';
import type { Customer } from '../records';
import { isPending } from '../runs/runState';
import { fold } from '../text';
import { outcomeOf } from './door';
import { minutesHeld, type HeldRun, type Work } from './heldRun';
import type { Mark } from './messages';
import { refOnPhone } from './refs';

/** Reads what the driver has done from the phone's ledger. The book must hold the run, and every customer. */
export function workIn(book: Book, runId: number, held: HeldRun): Work {
  const met = new Map<number, Customer>();
  const refOf = (customerId: number | undefined): number => {
    const customer = book.find('customers', customerId);
    if (customer) met.set(refOnPhone(customer), customer);
    return customer ? refOnPhone(customer) : 0;
  };

  const run = book.get('runs', runId);
  const marks = run.stops
    .filter((stop) => !isPending(stop))
    .sort((a, b) => Date.parse(a.at ?? '') - Date.parse(b.at ?? '') || a.seq - b.seq)
    .map((stop): Mark => {
      const order = book.get('orders', stop.orderId);
      const minutes = minutesHeld(held, stop.at ?? held.acceptedAt);
      return {
        ref: refOnPhone(order),
        customerRef: refOf(order.customerId),
        ...outcomeOf(book, runId, stop),
        minutes,
      };
    });
  // A visit that fails with no empties leaves the run, and the tablet must hear of that too.
  const onRun = new Set(run.stops.map(({ orderId }) => refOnPhone(book.get('orders', orderId))));
  for (const { ref, customerRef } of held.pass.stops.filter((stop) => !onRun.has(stop.ref))) {
    const nothing = { lines: [], cashCentavos: 0, ewalletCentavos: 0, returned: NO_CONTAINERS };
    marks.push({ ref, customerRef, failReason: '', ...nothing, minutes: 0 });
  }
  const undone = (run.undone ?? []).map(({ customerId, outcome, cashCentavos, ewalletCentavos, at }) => ({
    customerRef: refOf(customerId),
    outcome,
    cashCentavos,
    ewalletCentavos,
    minutes: minutesHeld(held, at),
  }));

  for (const { ref } of held.pass.customers) met.delete(ref);
  const roadCustomers = [...met].map(([ref, { id, name, phone, area, addressNote }]) => {
    const twins =
      ref < 0 && book.where('customers', (other) => other.id !== id && fold(other.name) === fold(name));
    return { ref, name, phone, area, addressNote, namesake: (twins && twins.length > 0) || undefined };
  });
  return { marks, undone, roadCustomers };
}
