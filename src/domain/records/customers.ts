import { boolean, group, instant, list, money, optional, reference, text } from '../fields';
import { containers, flagged, id, key, note } from './common';

export const CUSTOMERS_RECORDS = {
  customers: {
    id,
    name: text,
    phone: note,
    area: note,
    addressNote: note,
    containersHeld: containers,
    archived: boolean,
    createdAt: instant,
    /** Deleted, but kept by name because old records refer to them. */
    deleted: optional(boolean),
    prices: optional(list(group({ productId: reference('products'), priceCentavos: money }))),
    /** Their deliveries are on credit: the driver has nothing to collect. */
    paysLater: optional(boolean),
    /** Money kept beyond their debts, which later orders use. */
    advanceCentavos: optional(money),
    /** Held against their containers. It is in the drawer, and is not the station's. */
    depositCentavos: optional(money),
    /** The key of the import that added them. */
    importKey: key,
    key,
    flagged,
  },
};
