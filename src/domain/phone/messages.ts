import {
  boolean,
  choice,
  count,
  day,
  group,
  integer,
  list,
  money,
  optional,
  signedMoney,
  text,
  type RecordOf,
} from '../fields';
import { CONTAINER_TYPES, PRODUCT_KINDS } from '../records';
import { containers, lines, note } from '../records/common';

/** Raise it with any change to the fields below. Their order is the format. */
export const MESSAGE_VERSION = 1;

/** Names an order or a customer on both devices: see refs.ts. */
const ref = integer;

const product = {
  id: count,
  name: text,
  containerType: choice([...CONTAINER_TYPES, 'other']),
  kind: choice(PRODUCT_KINDS),
  priceCentavos: money,
  active: boolean,
  soldNotLent: optional(boolean),
};

const contact = { ref, name: text, phone: note, area: note, addressNote: note };

const customer = {
  ...contact,
  containersHeld: containers,
  prices: optional(list(group({ productId: count, priceCentavos: money }))),
  paysLater: optional(boolean),
  owesCentavos: optional(money),
  advanceCentavos: optional(money),
};

const stop = {
  ref,
  number: count,
  /** Zero for an order with no customer, which only a restored file can have. */
  customerRef: ref,
  lines,
  paidCentavos: money,
  /** The part of that which their advance paid. */
  fromAdvanceCentavos: optional(money),
  onCredit: optional(boolean),
  driverNote: note,
};

const pass = {
  token: count,
  /** The tablet's time in seconds, raised if need be so that each showing has a higher one than the last. */
  issue: count,
  runId: count,
  date: day,
  /** The full containers that were on board for this phone's stops, those it has already reported included. */
  load: containers,
  products: list(group(product)),
  customers: list(group(customer)),
  stops: list(group(stop)),
};

/** What happened at one door. */
const mark = {
  ref,
  customerRef: ref,
  /** Without it, the stop was delivered. It is blank for a visit that came to nothing. */
  failReason: note,
  lines,
  /** Kept by the driver. Below zero when cash was given back for an e-wallet sum. */
  cashCentavos: signedMoney,
  ewalletCentavos: money,
  reference: note,
  returned: containers,
  /** Since the phone accepted the pass. */
  minutes: count,
};

const undone = {
  customerRef: ref,
  outcome: choice(['delivered', 'failed']),
  cashCentavos: signedMoney,
  ewalletCentavos: money,
  minutes: count,
};

/** Which pass, on which phone, and how new. */
const origin = {
  token: count,
  /** Made by the phone when it accepts the pass. */
  copy: count,
  revision: count,
};

const report = {
  ...origin,
  /** The issue that the phone first accepted, from which its minutes count. */
  issue: count,
  /** In the order of marking. */
  marks: list(group(mark)),
  undone: list(group(undone)),
  /** Those met who are not in the pass. A namesake was added although the phone had someone of that name. */
  roadCustomers: list(group({ ...contact, namesake: optional(boolean) })),
  /** Only for a tablet that has lost the run. */
  pass: optional(group(pass)),
};

const progress = {
  ...origin,
  atMinute: count,
  delivered: count,
  failed: count,
  total: count,
  cashCentavos: signedMoney,
};

/** A message's place in this list is its type on the wire. */
export const MESSAGES = {
  pairing: { stationName: text, driverId: count, driverName: text },
  pass,
  regulars: { customers: list(group(customer)) },
  report,
  progress,
};

export type MessageKind = keyof typeof MESSAGES;
export type Bodies = { [Kind in MessageKind]: RecordOf<(typeof MESSAGES)[Kind]> };
export type Message = { [Kind in MessageKind]: { kind: Kind; body: Bodies[Kind] } }[MessageKind];

export type Pass = Bodies['pass'];
export type PassCustomer = Pass['customers'][number];
export type PassStop = Pass['stops'][number];
export type Report = Bodies['report'];
export type Mark = Report['marks'][number];
export type Progress = Bodies['progress'];
