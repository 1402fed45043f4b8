import type { Customer, Order, Product } from '../records';
import { demand } from '../refusal';
import { checkedTotal, priceItems, type Item } from './lines';
import { isVisit } from './orderState';

/** The total that an order would have with these items. It refuses what saving them would refuse. */
export function editedTotal(
  order: Order,
  items: readonly Item[],
  products: readonly Product[],
  customer: Customer | undefined,
): number {
  demand(items.length > 0 || isVisit(order), 'noLines');
  const total = checkedTotal(priceItems(items, products, customer, order.lines));
  demand(total >= order.paidCentavos, 'totalBelowPaid', { paidCentavos: order.paidCentavos });
  return total;
}
