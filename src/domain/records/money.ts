import {
  boolean,
  choice,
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
import { flagged, id, key, note } from './common';

export const PAYMENT_METHODS = ['cash', 'ewallet'] as const;

/** The last two move no money: a deposit that is already held becomes the station's, or pays a debt. */
export const SUM_KINDS = [
  'received',
  'refund',
  'deposit',
  'depositRefund',
  'depositKept',
  'depositUsed',
] as const;

/** `reason` is what the owner typed, or one of VOID_CODES. */
const voided = optional(group({ reason: text, by: reference('profiles'), at: instant }));

export const MONEY_RECORDS = {
  /** One for each time that money changes hands. Every figure of money collected is read from these. */
  sums: {
    id,
    kind: choice(SUM_KINDS),
    method: choice(PAYMENT_METHODS),
    /** What it counts for on the customer's account, after any change. */
    amountCentavos: money,
    /** What came in, or went out if negative. An e-wallet sum has negative cash when its change was given in cash. */
    cashCentavos: optional(signedMoney),
    ewalletCentavos: optional(signedMoney),
    customerId: optional(reference('customers')),
    /** The order that it was handed over for. On a run, the stop's order. */
    orderId: optional(reference('orders')),
    runId: optional(reference('runs')),
    /** Saved with its order, so it moves and is undone with it. */
    withSale: optional(boolean),
    /** What has paid no order yet. A customer's advance is the total of these. */
    unspentCentavos: optional(money),
    /** What refunds have taken from it, and on a refund, which sums it took from. */
    refundedCentavos: optional(money),
    refundOf: optional(list(group({ sumId: reference('sums'), centavos: money }))),
    reference: optional(text),
    /** The owner has found it in the e-wallet's own app. */
    seen: optional(group({ by: reference('profiles'), at: instant })),
    by: reference('profiles'),
    at: instant,
    day,
    voided,
    key,
    flagged,
  },
  /** The part of a sum that settles one order. */
  payments: {
    id,
    orderId: reference('orders'),
    amountCentavos: money,
    method: choice(PAYMENT_METHODS),
    receivedBy: reference('profiles'),
    at: instant,
    remittanceId: optional(reference('remittances')),
    day,
    /** With stopOrderId, the stop where it was taken. That differs from orderId for an old debt. */
    runId: optional(reference('runs')),
    stopOrderId: optional(integer),
    /** Only version 1 wrote this: the payment that it was cut from when an order was split at a stop. */
    splitFromId: optional(integer),
    voided,
    key,
    flagged,
    /** Every payment has one. It is optional only because version 1 had no sums. */
    sumId: optional(reference('sums')),
    /** Paid out of the customer's advance, so no money changed hands for it. */
    fromAdvance: optional(boolean),
  },
  writeOffs: {
    id,
    customerId: reference('customers'),
    /** Negative when it takes one back. */
    amountCentavos: signedMoney,
    reason: note,
    by: reference('profiles'),
    at: instant,
    day,
    key,
    flagged,
  },
};
