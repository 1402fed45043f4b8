import { compare, list, ORDER_LABEL, READABLE, type Checks } from './check';

export const MONEY_CHECKS = {
  orderPaid: {
    opens: 'Order',
    pesos: true,
    sql: compare(
      ORDER_LABEL,
      'paidCentavos',
      '(SELECT sum(amountCentavos) FROM payments WHERE orderId = orders.id AND voided IS NULL)',
      'orders',
    ),
  },
  orderStatus: {
    opens: 'Order',
    sql: list(
      ORDER_LABEL,
      `orders WHERE ${READABLE} AND (paidCentavos > totalCentavos
        OR (status = 'cancelled' AND paidCentavos > 0)
        OR (status = 'completed' AND paidCentavos < totalCentavos)
        OR (status <> 'cancelled' AND paidCentavos < totalCentavos AND customerId IS NULL))`,
    ),
  },
} satisfies Checks;
