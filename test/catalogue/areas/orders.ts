import * as orders from '../../../src/services/orders/orders';
import * as sales from '../../../src/services/orders/sales';
import { key } from '../../support/station';
import { COUNTER, example, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

const paidWalkIn = ({ ticket }: Stage) => ({ ...ticket(), type: 'walkin', tenderedCentavos: 20000 }) as const;

export const ORDERS = [
  example(COUNTER, orders.orderTotals, ({ today }) => ({ from: today(), to: today(), text: 'san' })),
  example(COUNTER, orders.recordsForEdit, async ({ latest }) => ({ orderId: await latest('orders') })),
  example(COUNTER, sales.saveSale, paidWalkIn),
  example(COUNTER, sales.isTicketSaved, key),
  // Only whoever saved an order may undo it, and the owner saves this one.
  example(
    OWNER_ONLY,
    sales.undoSale,
    async (stage) => (await stage.call(sales.saveSale, paidWalkIn(stage))).order.id,
  ),
  example(COUNTER, orders.editOrder, async (stage) => ({
    orderId: (await stage.call(sales.saveSale, paidWalkIn(stage))).order.id,
    items: [{ productId: 1, qty: 9 }],
  })),
  example(COUNTER, orders.cancelOrder, async ({ pendingStop }) => (await pendingStop()).orderId),
  example(COUNTER, orders.listOrders, () => ({})),
  example(COUNTER, orders.orderDetail, ({ latest }) => latest('orders')),
];
