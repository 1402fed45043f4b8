import type { Day } from '../../domain/days';
import type { OrderFilter } from '../../domain/orders/orderFilter';
import type { Order, OrderChange } from '../../domain/records';
import { UNPAID, UNPAID_ORDERS } from '../conditions';
import type { SqlValue } from '../connection';
import { Queries, sparseIndex } from '../sql';

export interface OrderEntry extends Order {
  customerName: string | null;
}

/** The last order on the page before. */
export interface OrderCursor {
  day: Day;
  id: number;
}

const CUSTOMER_NAME = '(SELECT name FROM customers WHERE id = orders.customerId) AS customerName';
const FAILED = "status IN ('open', 'failed') AND (status = 'failed' OR failReason IS NOT NULL)";
const END_OF_TIME: OrderCursor = { day: '9999-12-31', id: 0 };

/** The index that holds the fewest orders to pass over. Only completed and cancelled ones pile up. */
function source({ status, customerId, unpaidOnly }: OrderFilter): string {
  if (unpaidOnly) return UNPAID_ORDERS;
  const narrowest = status && (customerId === undefined || !['completed', 'cancelled'].includes(status));
  const index = narrowest ? 'status' : customerId === undefined ? 'day' : 'customerId';
  return `orders INDEXED BY orders_${index} WHERE true`;
}

export class OrderQueries extends Queries {
  static override readonly indexes = [
    `CREATE INDEX orders_unpaid ON orders (customerId, day, totalCentavos, paidCentavos, writtenOffCentavos, status) WHERE ${UNPAID};`,
    'CREATE INDEX orders_number ON orders (number);',
    'CREATE INDEX orders_day ON orders (day);',
    'CREATE INDEX orders_status ON orders (status, day);',
    sparseIndex('orders', 'customerId', 'day'),
    sparseIndex('orders', 'runId'),
    sparseIndex('orders', 'flagged'),
    'CREATE INDEX orders_writtenOff ON orders (customerId) WHERE writtenOffCentavos IS NOT NULL;',
    'CREATE INDEX orderChanges_order ON orderChanges (orderId);',
  ];

  /** Newest first, by the day that each order counts on. */
  async page(filter: OrderFilter, limit: number, after = END_OF_TIME): Promise<OrderEntry[]> {
    const { from = '', to = after.day, status, customerId } = filter;
    const params: SqlValue[] = [];
    const bind = (value: SqlValue): string => `?${params.push(value)}`;
    const conditions = [
      source(filter),
      `day BETWEEN ${bind(from)} AND ${bind(to < after.day ? to : after.day)}`,
      `(day < ${bind(after.day)} OR id < ${bind(after.id)})`,
      status && (status === 'failed' ? FAILED : `status = ${bind(status)}`),
      customerId !== undefined && `customerId = ${bind(customerId)}`,
    ];
    const rows = await this.selectWith<'orders', Pick<OrderEntry, 'customerName'>>(
      'orders',
      [CUSTOMER_NAME],
      `${conditions.filter(Boolean).join(' AND ')}
       ORDER BY day DESC, id DESC LIMIT CAST(${bind(limit)} AS INTEGER)`,
      params,
    );
    return rows.map(({ record, customerName }) => ({ ...record, customerName }));
  }

  /** Oldest first. */
  changes(orderId: number): Promise<OrderChange[]> {
    return this.select('orderChanges', 'orderChanges WHERE orderId = ?1 ORDER BY id', [orderId]);
  }
}
