import * as customers from '../../src/services/customers/customers';
import * as payments from '../../src/services/money/payments';
import * as orders from '../../src/services/orders/orders';
import * as sales from '../../src/services/orders/sales';
import { key } from '../support/station';
import { example, noInput } from './example';
import type { Stage } from './stage';

const paidWalkIn = ({ ticket }: Stage) => ({ ...ticket(), type: 'walkin', tenderedCentavos: 20000 }) as const;

export const SELLING = [
  example(sales.saveSale, paidWalkIn),
  example(sales.isTicketSaved, key),
  example(sales.undoSale, async (stage) => (await stage.call(sales.saveSale, paidWalkIn(stage))).order.id),
  example(orders.editOrder, async (stage) => ({
    orderId: (await stage.call(sales.saveSale, paidWalkIn(stage))).order.id,
    items: [{ productId: 1, qty: 9 }],
  })),
  example(orders.cancelOrder, async ({ pendingStop }) => (await pendingStop()).orderId),
  example(payments.takePayment, async ({ delivery }) => {
    await delivery(1);
    return { key: key(), customerId: 1, amountCentavos: 12000, method: 'cash' as const };
  }),
  example(payments.voidPayment, async (stage) => {
    await stage.call(sales.saveSale, paidWalkIn(stage));
    return { paymentId: await stage.latest('payments'), reason: 'Typed twice' };
  }),
  example(customers.searchCustomers, () => ({ text: 'san' })),
  example(customers.customerCard, () => 1),
  example(customers.listDebtors, noInput),
  example(customers.saveCustomer, () => ({
    key: key(),
    name: 'New customer',
    openingCentavos: 35000,
    openingContainers: { gallon: 2, slim: 1 },
  })),
  example(customers.setOwnPrices, () => ({ customerId: 5, prices: [{ productId: 1, priceCentavos: 2100 }] })),
  example(orders.listOrders, () => ({})),
  example(orders.orderDetail, ({ latest }) => latest('orders')),
  example(customers.customerMoves, () => ({ customerId: 1 })),
  example(customers.customerDeleteBlock, () => 1),
  example(customers.archiveCustomer, async ({ customer }) => ({ id: await customer(), archived: true })),
  example(customers.deleteCustomer, async ({ customer }) => ({ id: await customer() })),
  example(
    customers.recordContainers,
    () => ({ key: key(), customerId: 1, reason: 'loan', counts: { gallon: 1, slim: 1 } }) as const,
  ),
];
