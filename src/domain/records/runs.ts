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
  /** How many of those were more than the run was known to have on board. */
  beyondLoad: optional(containers),
  /** What was still unpaid of a delivered order when the run was remitted. */
  owedCentavos: optional(money),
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

const handIn = group({ cashCentavos: money, spentCentavos: money, spentCategory: note, note, at: instant });

/** A stop that was marked and then undone, with the money that it had recorded. */
const undone = group({
  /** Not a reference: the customer may be deleted. */
  customerId: optional(integer),
  outcome: choice(['delivered', 'failed']),
  cashCentavos: signedMoney,
  ewalletCentavos: money,
  at: instant,
});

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
    /** Full containers that left the station, fixed on leaving or at the first stop. */
    loaded: optional(containers),
    /** Full containers counted back in at the station. Left out if nobody counted them. */
    broughtBack: optional(containers),
    /** What was entered, waiting for the owner to confirm. */
    handIn: optional(handIn),
    key,
    flagged,
    /** When someone said that it left. A run that starts with its first stop has none. */
    leftAt: optional(instant),
    /** Full containers that came on board, or went to another run, after it left. */
    added: optional(containers),
    passedOn: optional(containers),
    /** Still on board for stops that were taken off. Stops added later use these first. */
    takenOff: optional(containers),
    emptiesBack: optional(containers),
    /** A hand-in from before the stops last changed. It must be entered again. */
    outdatedHandIn: optional(handIn),
    /** How much of its cash staff or the owner have recorded receiving. */
    receivedCashCentavos: optional(money),
    undone: optional(list(undone)),
  },
  remittances: {
    id,
    runId: reference('runs'),
    expectedCentavos: signedMoney,
    /** Cash handed over, plus what was spent on the road out of the run's cash. */
    receivedCentavos: money,
    diffCentavos: signedMoney,
    note,
    confirmedBy: reference('profiles'),
    at: instant,
    spentCentavos: optional(money),
    /** What the driver paid out beyond the run's cash, for expenses or as change. */
    owedToDriverCentavos: optional(money),
    flagged,
  },
};
