import {
  boolean,
  choice,
  count,
  day,
  group,
  instant,
  integer,
  list,
  money,
  optional,
  reference,
  signedMoney,
  text,
} from '../fields';
import { containers, flagged, id, key, lines, note } from './common';

const stop = {
  orderId: reference('orders'),
  seq: count,
  outcome: choice(['pending', 'delivered', 'failed']),
  failReason: note,
  returned: containers,
  /** Cash only, and negative if the change for an e-wallet sum was given in cash. */
  collectedCentavos: signedMoney,
  at: optional(instant),
  /** Full containers handed over, kept here so that a remitted run stays as it was recorded. */
  delivered: optional(containers),
  /** The order's lines before the driver changed a quantity, for Undo. */
  plannedLines: optional(lines),
  /** Added by the driver, so its containers come out of the spares. */
  onRoad: optional(boolean),
  /** What the order was when the stop failed. It can be edited afterwards, and this run must not change with it. */
  failedOrder: optional(group({ lines, customerId: optional(integer), earlierReason: note })),
  /** The other orders that were paid with what was paid ahead and not taken, for Undo. */
  freedTo: optional(list(group({ orderId: reference('orders'), centavos: money }))),
  /** Only version 1 wrote this: the order that carries what was paid ahead and not taken. */
  remainderOrderId: optional(reference('orders')),
};

export const RUNS_RECORDS = {
  routes: {
    id,
    name: text,
    /** Sunday is 0. */
    weekdays: list(count),
    driverId: optional(reference('profiles')),
    customerIds: list(reference('customers')),
  },
  runs: {
    id,
    driverId: reference('profiles'),
    date: day,
    status: choice(['planned', 'active', 'done', 'remitted']),
    stops: list(group(stop)),
    /** Not a reference: a route may be deleted while its runs stay. */
    routeId: optional(integer),
    /** Full containers taken beyond the orders. */
    spares: optional(containers),
    /** Full containers that left the station, fixed at the first stop. */
    loaded: optional(containers),
    /** Full containers counted back in at the station. */
    broughtBack: optional(containers),
    /** What the driver entered, waiting for the owner to confirm. */
    handIn: optional(
      group({ cashCentavos: money, spentCentavos: money, spentCategory: note, note, at: instant }),
    ),
    key,
    flagged,
  },
  remittances: {
    id,
    runId: reference('runs'),
    expectedCentavos: signedMoney,
    /** Cash handed over plus money spent on the road. */
    receivedCentavos: money,
    diffCentavos: signedMoney,
    note,
    confirmedBy: reference('profiles'),
    at: instant,
    spentCentavos: optional(money),
    flagged,
  },
};
