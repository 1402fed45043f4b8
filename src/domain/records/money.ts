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

/** What moves the drawer besides the sums taken at the counter. A `void` only notes that a sum was voided. */
export const DRAWER_MOVE_KINDS = [
  'runCash',
  'fromDriver',
  'toDriver',
  'paidOut',
  'ownerIn',
  'ownerOut',
  'void',
] as const;

/** The lines that lead from the float to the expected cash, in the order shown. */
export const DRAWER_LINES = [
  'sales',
  'changeForEwallet',
  'refunds',
  'deposits',
  'countedEarlier',
  'runCash',
  'fromDriver',
  'toDriver',
  'paidOut',
  'ownerIn',
  'ownerOut',
] as const;

/** The records of a collection with ids above `after`, up to and including `through`. */
const idRange = group({ after: count, through: count });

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
    /** What it made owed again of written-off orders, in order to pay them. A void writes that off again. */
    reinstated: optional(list(group({ orderId: reference('orders'), centavos: money }))),
    reference: optional(text),
    /** The owner has found it in the e-wallet's own app. */
    seen: optional(group({ by: reference('profiles'), at: instant })),
    by: reference('profiles'),
    at: instant,
    day,
    voided,
    key,
    flagged,
    /** This much of its cash was already in an earlier close's count, so its own close does not expect it. */
    countedCloseId: optional(reference('closes')),
    countedCentavos: optional(money),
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
  /** Only ever added to. A mistake is put right by another move that names it. */
  drawerMoves: {
    id,
    kind: choice(DRAWER_MOVE_KINDS),
    /** Into the drawer, or out of it if negative. */
    centavos: signedMoney,
    note,
    driverId: optional(reference('profiles')),
    /** Not a reference: a run may be deleted while its moves stay. */
    runId: optional(integer),
    /** The sum that a `void` is of. */
    sumId: optional(reference('sums')),
    /** The move that this one corrects. If a close holds that one, this shows beside it and moves no cash. */
    correctsId: optional(reference('drawerMoves')),
    by: reference('profiles'),
    at: instant,
    day,
    key,
  },
  /** Never changed. Each holds the records that were added since the one before, whatever their days. */
  closes: {
    id,
    sums: idRange,
    moves: idRange,
    changes: idRange,
    /** The first close holds only these of its range: the sums of its own day. */
    firstSumIds: optional(list(integer)),
    /** What the drawer began with. */
    floatCentavos: money,
    lines: list(group({ line: choice(DRAWER_LINES), centavos: signedMoney })),
    expectedCentavos: signedMoney,
    countedCentavos: money,
    /** The notes and coins, if they were counted one by one. */
    pieces: optional(list(group({ centavos: money, count }))),
    /** The next close's float. The owner took the rest. */
    leftCentavos: money,
    withDriversCentavos: signedMoney,
    note,
    by: reference('profiles'),
    at: instant,
    day,
    key,
  },
};
