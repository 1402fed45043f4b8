import { balanceOf, oldDebts, unpaidOf } from '../orders/orderState';
import { sumOf } from '../quantity';
import type { Customer, Order } from '../records';
import { writtenOffOf, writtenOffOrders } from './writeOffs';

/** Where a customer stands. They never have both a balance and an advance. */
export interface Account {
  balanceCentavos: number;
  /** The part of the balance that is for what was handed over. */
  oldCentavos: number;
  advanceCentavos: number;
  depositCentavos: number;
  writtenOffCentavos: number;
}

/** `orders` must hold all of theirs that are unpaid or written off. */
export function accountOf(customer: Customer | undefined, orders: readonly Order[]): Account {
  const customerId = customer?.id;
  return {
    balanceCentavos: sumOf(unpaidOf(orders, customerId), balanceOf),
    oldCentavos: sumOf(oldDebts(orders, { customerId }), balanceOf),
    advanceCentavos: customer?.advanceCentavos ?? 0,
    depositCentavos: customer?.depositCentavos ?? 0,
    writtenOffCentavos: sumOf(writtenOffOrders(orders, customerId), writtenOffOf),
  };
}
