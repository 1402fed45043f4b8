import { MAX_CENTAVOS } from '../pesos';
import { checkQuantity, sumOf } from '../quantity';
import type { Customer, Line, Product } from '../records';
import { demand } from '../refusal';

/** A line before it has a price. */
export interface Item {
  productId: number;
  qty: number;
}

export function totalOf(lines: readonly Line[]): number {
  return sumOf(lines, (line) => line.qty * line.unitPriceCentavos);
}

export function quantityOf(items: readonly Item[], productId?: number): number {
  return sumOf(items, (item) => (productId === undefined || item.productId === productId ? item.qty : 0));
}

export function priceFor(product: Product, customer: Pick<Customer, 'prices'> | undefined): number {
  return (
    customer?.prices?.find((own) => own.productId === product.id)?.priceCentavos ?? product.priceCentavos
  );
}

/** One line a product. A product already on the order keeps the price that was copied then. */
export function priceItems(
  items: readonly Item[],
  products: readonly Product[],
  customer: Pick<Customer, 'prices'> | undefined,
  before: readonly Line[] = [],
): Line[] {
  for (const item of items) checkQuantity(item.qty);
  return [...new Set(items.map((item) => item.productId))].map((productId) => {
    const product = products.find((candidate) => candidate.id === productId);
    const copied = before.find((line) => line.productId === productId);
    demand(product, 'notFound');
    demand(copied || product.active, 'productInactive', { name: product.name });
    return {
      productId,
      qty: checkQuantity(quantityOf(items, productId)),
      unitPriceCentavos: copied?.unitPriceCentavos ?? priceFor(product, customer),
    };
  });
}

export function checkedTotal(lines: readonly Line[]): number {
  const total = totalOf(lines);
  demand(total <= MAX_CENTAVOS, 'totalTooLarge');
  return total;
}

/** What `lines` holds beyond `others`, product by product. */
export function linesBeyond(lines: readonly Line[], others: readonly Line[]): Line[] {
  return lines
    .map((line) => ({ ...line, qty: line.qty - quantityOf(others, line.productId) }))
    .filter((line) => line.qty > 0);
}
