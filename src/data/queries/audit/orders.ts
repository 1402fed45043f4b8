import { compare, list, ORDER_LABEL, READABLE, type Checks } from './check';

export const ORDERS_CHECKS = {
  orderTotal: {
    opens: 'Order',
    pesos: true,
    sql: compare(
      ORDER_LABEL,
      'totalCentavos',
      "(SELECT sum((value ->> 'qty') * (value ->> 'unitPriceCentavos')) FROM json_each(lines))",
      `orders WHERE opening IS NOT 1 AND ${READABLE}`,
    ),
  },
  flaggedOrder: {
    opens: 'Order',
    sql: list(
      ORDER_LABEL,
      'orders WHERE flagged = 1 OR id IN (SELECT orderId FROM payments WHERE flagged = 1 UNION SELECT orderId FROM sums WHERE flagged = 1)',
    ),
  },
} satisfies Checks;
