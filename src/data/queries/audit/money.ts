import { compare, list, ORDER_LABEL, READABLE, type Checks } from './check';
import { DRAWER_CHECKS } from '../money/drawer/checks';

const SETTLED = 'paidCentavos + coalesce(writtenOffCentavos, 0)';
const PARTS = '(SELECT total(amountCentavos) FROM payments WHERE sumId = sums.id AND voided IS NULL)';

/** The customer's live sums of some kinds, less those of others. */
const sumsOf = (plus: string, minus: string): string =>
  `(SELECT total(amountCentavos * ((kind IN (${plus})) - (kind IN (${minus})))) FROM sums
    WHERE customerId = customers.id AND voided IS NULL)`;
const ordersOf = (column: string): string =>
  `(SELECT total(${column}) FROM orders WHERE customerId = customers.id AND status <> 'cancelled')`;
const OWED = ordersOf(`totalCentavos - (${SETTLED})`);
const WRITTEN_OFF = '(SELECT total(amountCentavos) FROM writeOffs WHERE customerId = customers.id)';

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
      `orders WHERE ${READABLE} AND (${SETTLED} > totalCentavos
        OR (status = 'cancelled' AND ${SETTLED} > 0)
        OR (status = 'completed' AND ${SETTLED} < totalCentavos)
        OR (status <> 'cancelled' AND paidCentavos < totalCentavos AND customerId IS NULL))`,
    ),
  },
  sumParts: {
    opens: 'Order',
    pesos: true,
    sql: `SELECT coalesce(orderId, (SELECT orderId FROM payments WHERE sumId = sums.id), 0) AS id, day AS label,
        amountCentavos AS stored, ${PARTS} + coalesce(unspentCentavos, 0) + coalesce(refundedCentavos, 0) AS recomputed
      FROM sums WHERE kind IN ('received', 'depositUsed') AND voided IS NULL AND ${READABLE} AND (stored <> recomputed
        OR (kind = 'received' AND amountCentavos <> coalesce(cashCentavos, 0) + coalesce(ewalletCentavos, 0)))`,
  },
  account: {
    opens: 'Customer',
    pesos: true,
    sql: compare(
      'name',
      `${OWED} - coalesce(advanceCentavos, 0)`,
      `${ordersOf('totalCentavos')} - ${sumsOf("'received', 'depositUsed'", "'refund'")} - ${WRITTEN_OFF}`,
      'customers',
    ),
  },
  advanceAndDebt: {
    opens: 'Customer',
    sql: list('name', `customers WHERE advanceCentavos > 0 AND ${OWED} > 0`),
  },
  deposit: {
    opens: 'Customer',
    pesos: true,
    sql: compare(
      'name',
      'coalesce(depositCentavos, 0)',
      sumsOf("'deposit'", "'depositRefund', 'depositKept', 'depositUsed'"),
      'customers',
    ),
  },
  ...DRAWER_CHECKS,
} satisfies Checks;
