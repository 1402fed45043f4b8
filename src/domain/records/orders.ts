import { boolean, choice, count, day, group, instant, integer, money, optional, reference } from '../fields';
import { flagged, id, key, lines, note } from './common';

export const ORDER_STATUSES = ['open', 'assigned', 'delivered', 'failed', 'cancelled', 'completed'] as const;

export const ORDERS_RECORDS = {
  orders: {
    id,
    number: count,
    customerId: optional(reference('customers')),
    type: choice(['walkin', 'delivery']),
    status: choice(ORDER_STATUSES),
    lines,
    totalCentavos: money,
    createdAt: instant,
    createdBy: reference('profiles'),
    day,
    /** The sum of its payments that are not void. */
    paidCentavos: money,
    /** The run that it is on, was delivered on or last failed on. */
    runId: optional(reference('runs')),
    failReason: note,
    /** A debt from before the app. It has no lines and is not a sale. */
    opening: optional(boolean),
    key,
    flagged,
    writtenOffCentavos: optional(money),
    /** These three are for a delivery. With no day, it is due at once. */
    deliverOn: optional(day),
    driverNote: note,
    /** Saved as Credit, so the driver collects nothing for it. */
    onCredit: optional(boolean),
  },
  /** Who edited or cancelled an order, and what it was before. */
  orderChanges: {
    id,
    orderId: reference('orders'),
    kind: choice(['edit', 'cancel', 'undo']),
    fromCentavos: money,
    toCentavos: money,
    /** These are there only if they changed. */
    moved: optional(group({ from: day, to: day })),
    newCustomerId: optional(integer),
    by: reference('profiles'),
    at: instant,
    day,
    key,
    flagged,
  },
};
