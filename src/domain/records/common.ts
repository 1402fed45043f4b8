import { boolean, count, group, integer, list, money, optional, reference, text } from '../fields';

export const CONTAINER_TYPES = ['gallon', 'slim'] as const;

export const id = integer;
export const note = optional(text);
/** An amount on this record could not be read from a backup, and is stored as 0. */
export const flagged = optional(boolean);
/** Made by the form that saves the record, so that saving twice gives one record. */
export const key = optional(text);
export const containers = group({ gallon: count, slim: count });
export const lines = list(group({ productId: reference('products'), qty: count, unitPriceCentavos: money }));
