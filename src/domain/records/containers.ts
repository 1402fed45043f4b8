import { choice, count, day, instant, integer, optional, reference } from '../fields';
import { CONTAINER_TYPES, id, key, note } from './common';

export const CONTAINERS_RECORDS = {
  containerMoves: {
    id,
    customerId: reference('customers'),
    type: choice(CONTAINER_TYPES),
    reason: choice(['opening', 'stop', 'edit', 'reversal', 'return', 'loan', 'loss', 'recount']),
    /** What was counted going out to the customer, and coming back. */
    given: count,
    taken: count,
    /** What that did to the number held, which never goes below zero. */
    change: integer,
    orderId: optional(reference('orders')),
    runId: optional(reference('runs')),
    at: instant,
    day,
    note,
    key,
  },
};
