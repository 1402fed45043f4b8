import { choice, day, group, instant, integer, money, optional, reference, text } from '../fields';
import { flagged, id, key } from './common';

export const PAYMENT_METHODS = ['cash', 'ewallet'] as const;

export const MONEY_RECORDS = {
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
    /** The payment that this part was cut from when an order was split at a stop. */
    splitFromId: optional(integer),
    voided: optional(group({ reason: text, by: reference('profiles'), at: instant })),
    key,
    flagged,
  },
};
