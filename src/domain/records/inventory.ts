import {
  boolean,
  choice,
  day,
  group,
  instant,
  integer,
  list,
  measure,
  money,
  optional,
  reference,
  text,
} from '../fields';
import { CONTAINER_TYPES, flagged, id, key, note } from './common';

export const PRODUCT_KINDS = ['refill', 'new', 'item'] as const;

export const INVENTORY_RECORDS = {
  products: {
    id,
    name: text,
    containerType: choice([...CONTAINER_TYPES, 'other']),
    priceCentavos: money,
    kind: choice(PRODUCT_KINDS),
    active: boolean,
    /** A new container that the customer buys, so it is not counted as held. */
    soldNotLent: optional(boolean),
    flagged,
  },
  supplies: {
    id,
    name: text,
    unit: text,
    onHand: measure,
    reorderLevel: measure,
    perUnitOfProduct: list(group({ productId: reference('products'), qty: measure })),
    archived: optional(boolean),
    /** The day and the move of its latest count. */
    lastCount: optional(group({ day, id: integer })),
  },
  stockMoves: {
    id,
    supplyId: reference('supplies'),
    delta: measure,
    reason: choice(['purchase', 'usage', 'adjust']),
    orderId: optional(reference('orders')),
    at: instant,
    day,
    note,
    key,
    /** Of an adjustment. Version 1 did not record it. An offset cancels a change that lies before a count. */
    kind: optional(choice(['counted', 'lost', 'unexplained', 'offset'])),
    counted: optional(measure),
    /** The move whose moment it shares, which may since have been deleted. */
    correctsId: optional(integer),
  },
};
