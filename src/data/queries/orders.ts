import type { Day } from '../../domain/days';
import type { OrderFilter } from '../../domain/orders/orderFilter';
import type { Order, OrderChange } from '../../domain/records';
import { searchTerms } from '../../domain/text';
import { BALANCE, SALE, UNPAID, UNPAID_ORDERS } from '../conditions';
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

/** All that follows FROM in a query for the newest `limit` orders that the filter lets through. */
function listed(filter: OrderFilter, limit: number, after: OrderCursor): [string, SqlValue[]] {
  const { from = '', to = after.day, status, customerId, text = '' } = filter;
  const params: SqlValue[] = [];
  const bind = (value: SqlValue): string => `?${params.push(value)}`;
  const conditions = [
    `day BETWEEN ${bind(from)} AND ${bind(to < after.day ? to : after.day)}`,
    `(day < ${bind(after.day)} OR id < ${bind(after.id)})`,
    status && (status === 'failed' ? FAILED : `status = ${bind(status)}`),
    customerId !== undefined && `customerId = ${bind(customerId)}`,
    filter.unpaidOnly && UNPAID,
  ]
    .filter(Boolean)
    .join(' AND ');
  const newest = `ORDER BY day DESC, id DESC LIMIT CAST(${bind(limit)} AS INTEGER)`;
  if (text.trim() === '') return [`${source(filter)} AND ${conditions} ${newest}`, params];

  const [, hash, digits] = /^\s*(#?)\s*(\d{1,9})\s*$/.exec(text) ?? [];
  const byNumber = `SELECT id FROM orders WHERE number = ${bind(digits === undefined ? null : Number(digits))}`;
  // The newest few of each customer who matches, so that a common letter does not sort all of history.
  const byCustomer = `SELECT own.value FROM customers AS buyer, json_each((SELECT json_group_array(id) FROM (
      SELECT id FROM ${source({ ...filter, customerId: 0 })} AND customerId = buyer.id AND ${conditions} ${newest}))) AS own
    WHERE NOT EXISTS (SELECT 1 FROM json_each(${bind(JSON.stringify(searchTerms(text)))}) WHERE instr(search, value) = 0)
      AND ${hash ? 'false' : 'true'}`;
  return [
    `orders NOT INDEXED WHERE id IN (${byNumber} UNION ${byCustomer}) AND ${conditions} ${newest}`,
    params,
  ];
}

export interface ListTotals {
  orders: number;
  /** Without cancelled orders and opening balances. */
  salesCentavos: number;
  unpaidCentavos: number;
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
    const [from, params] = listed(filter, limit, after);
    const rows = await this.selectWith<'orders', Pick<OrderEntry, 'customerName'>>(
      'orders',
      [CUSTOMER_NAME],
      from,
      params,
    );
    return rows.map(({ record, customerName }) => ({ ...record, customerName }));
  }

  /** Of the newest `most` orders that the filter lets through. */
  async totals(filter: OrderFilter, most: number): Promise<ListTotals> {
    const [from, params] = listed(filter, most, END_OF_TIME);
    const [row] = await this.connection.query<ListTotals>(
      `SELECT count(*) AS orders, total(sale) AS salesCentavos, total(unpaid) AS unpaidCentavos
       FROM (SELECT iif(${SALE}, totalCentavos, 0) AS sale, iif(${UNPAID}, ${BALANCE}, 0) AS unpaid FROM ${from})`,
      params,
    );
    return row as ListTotals;
  }

  /** Oldest first. */
  changes(orderId: number): Promise<OrderChange[]> {
    return this.select('orderChanges', 'orderChanges WHERE orderId = ?1 ORDER BY id', [orderId]);
  }
}
