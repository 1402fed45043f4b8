import type { Item } from '../../domain/orders/lines';
import { readCount } from '../../domain/quantity';

/** An item while its quantity is being typed. */
export interface TypedItem {
  productId: number;
  qty: string;
}

export function typedItems(items: readonly Item[]): TypedItem[] {
  return items.map(({ productId, qty }) => ({ productId, qty: String(qty) }));
}

/** Undefined unless every quantity is a whole number from 1. */
export function readItems(typed: readonly TypedItem[]): Item[] | undefined {
  const items = typed.map(({ productId, qty }) => ({ productId, qty: readCount(qty) ?? 0 }));
  return items.every((item) => item.qty >= 1) ? items : undefined;
}

export function setQuantity(items: readonly TypedItem[], productId: number, qty: string): TypedItem[] {
  if (!items.some((item) => item.productId === productId)) return [...items, { productId, qty }];
  return items.map((item) => (item.productId === productId ? { productId, qty } : item));
}

/** Adds or takes away. Going below one takes the product off. */
export function stepQuantity(items: readonly TypedItem[], productId: number, step: number): TypedItem[] {
  const qty = (readCount(items.find((item) => item.productId === productId)?.qty ?? '') ?? 0) + step;
  return qty >= 1
    ? setQuantity(items, productId, String(qty))
    : items.filter((item) => item.productId !== productId);
}
