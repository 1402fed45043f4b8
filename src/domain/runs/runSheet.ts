import { byType, containersIn, NO_CONTAINERS, sumContainers, usualReturn } from '../containers/containers';
import { isOnCredit, toCollectFor } from '../orders/deliveryTerms';
import { totalOf } from '../orders/lines';
import { balanceOf, oldDebts } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Containers, Customer, Order, Payment, Product, Run, Stop, Sum } from '../records';
import { demand } from '../refusal';
import { hasLeft, loadOf, type Load } from './load';
import { expectedCash, isPending } from './runState';

/** A stop with everything that a driver needs at the door. */
export interface StopSheet extends Stop {
  order: Order;
  customer?: Customer;
  /** The full containers for this stop: as delivered once marked, as ordered until then. */
  full: Containers;
  /** What one tap on Delivered would record. */
  toCollectCentavos: number;
  onCredit: boolean;
  usualReturn: Containers;
  /** Only for a stop that is still to do. */
  oldBalanceCentavos: number;
  /** What a delivered order is left owing. */
  owedCentavos: number;
  /** What the customer's advance has paid of this order. */
  fromAdvanceCentavos: number;
  ewalletCentavos: number;
}

export interface RunProgress {
  total: number;
  delivered: number;
  failed: number;
  pending: number;
  cashCentavos: number;
  lastMovedAt?: string;
}

/** Where a run's containers are, by type. */
export interface RunContainers extends Load {
  empties: Containers;
  /** Each is known once that kind is counted back in. Negative if more came back than expected. */
  missing?: Containers;
  missingEmpties?: Containers;
}

export interface RunSheet {
  run: Run;
  driverName: string;
  stops: StopSheet[];
  undone: (NonNullable<Run['undone']>[number] & { name?: string })[];
  progress: RunProgress;
  containers: RunContainers;
  toCollectCentavos: number;
  ewalletCentavos: number;
}

/** The records behind one or more runs. `orders` also holds what the customers still to be visited owe. */
export interface RunRecords {
  orders: readonly Order[];
  customers: readonly Customer[];
  products: readonly Product[];
  /** Only the parts paid from an advance, and the sums with e-wallet money, are looked at. */
  payments: readonly Payment[];
  sums: readonly Sum[];
}

/** The same records, found by id. */
export interface RunLookup extends RunRecords {
  order: ReadonlyMap<number, Order>;
  customer: ReadonlyMap<number | undefined, Customer>;
}

export function lookupOf(records: RunRecords): RunLookup {
  return {
    ...records,
    order: new Map(records.orders.map((order) => [order.id, order])),
    customer: new Map(records.customers.map((customer) => [customer.id, customer])),
  };
}

export function progressOf(run: Run): RunProgress {
  const counted = (outcome: Stop['outcome']): number =>
    sumOf(run.stops, (stop) => Number(stop.outcome === outcome));
  const times = run.stops.flatMap((stop) => stop.at ?? []).sort();
  return {
    total: run.stops.length,
    delivered: counted('delivered'),
    failed: counted('failed'),
    pending: counted('pending'),
    cashCentavos: expectedCash(run),
    lastMovedAt: times.at(-1),
  };
}

export function stopSheet(run: Run, stop: Stop, records: RunLookup): StopSheet {
  const current = records.order.get(stop.orderId);
  demand(current, 'notFound');
  const { lines, customerId } = stop.failedOrder ?? current;
  const order = stop.failedOrder ? { ...current, lines, customerId, totalCentavos: totalOf(lines) } : current;
  const customer = records.customer.get(customerId);
  const full = stop.delivered ?? containersIn(lines, records.products);
  const takenHere = records.sums.filter(
    (sum) => sum.runId === run.id && sum.orderId === order.id && !sum.voided,
  );
  const fromAdvance = records.payments.filter(
    (part) => part.orderId === order.id && part.fromAdvance && !part.voided,
  );
  return {
    ...stop,
    order,
    customer,
    full,
    toCollectCentavos: isPending(stop) ? toCollectFor(order, customer) : 0,
    onCredit: isOnCredit(order, customer),
    usualReturn: usualReturn(full, customer?.containersHeld ?? NO_CONTAINERS),
    oldBalanceCentavos: isPending(stop) ? sumOf(oldDebts(records.orders, order), balanceOf) : 0,
    owedCentavos:
      stop.outcome === 'delivered' && run.status !== 'remitted' ? balanceOf(order) : (stop.owedCentavos ?? 0),
    ewalletCentavos: sumOf(takenHere, (sum) => sum.ewalletCentavos ?? 0),
    fromAdvanceCentavos: sumOf(fromAdvance, (part) => part.amountCentavos),
  };
}

function lack(expected: Containers, counted: Containers | undefined): Containers | undefined {
  return counted && byType((type) => expected[type] - counted[type]);
}

function emptiesOf(run: Run): Containers {
  return sumContainers(run.stops.map((stop) => stop.returned));
}

export function missingEmptiesOf(run: Run): Containers | undefined {
  return lack(emptiesOf(run), run.emptiesBack);
}

function reconcile(run: Run, stops: readonly StopSheet[]): RunContainers {
  const full = new Map(stops.map((stop) => [stop.orderId, stop.full]));
  const load = loadOf(run, (stop) => full.get(stop.orderId) ?? NO_CONTAINERS);
  return {
    ...load,
    empties: emptiesOf(run),
    missing: lack(load.onBoard, run.broughtBack),
    missingEmpties: missingEmptiesOf(run),
  };
}

/** What drivers are carrying: runs that have left, until they are handed in. */
export function onTheRoad(sheets: readonly RunSheet[]): { full: Containers; empty: Containers } {
  const out = sheets.filter(({ run }) => hasLeft(run) && run.status !== 'remitted' && !run.handIn);
  return {
    full: sumContainers(out.map(({ containers }) => containers.onBoard)),
    empty: sumContainers(out.map(({ containers }) => containers.empties)),
  };
}

/** The sheets of many runs can share one `lookup`. */
export function runSheet(
  run: Run,
  driverName: string,
  records: RunRecords,
  lookup = lookupOf(records),
): RunSheet {
  const stops = run.stops.map((stop) => stopSheet(run, stop, lookup)).sort((a, b) => a.seq - b.seq);
  return {
    run,
    driverName,
    stops,
    undone: (run.undone ?? []).map((mark) => ({
      ...mark,
      name: lookup.customer.get(mark.customerId)?.name,
    })),
    progress: progressOf(run),
    containers: reconcile(run, stops),
    toCollectCentavos: sumOf(stops, (stop) => stop.toCollectCentavos),
    ewalletCentavos: sumOf(stops, (stop) => stop.ewalletCentavos),
  };
}
