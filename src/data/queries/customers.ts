import type { CustomerTies } from '../../domain/customers/customerRemoval';
import { HABIT_ORDERS, type PastSale } from '../../domain/customers/habits';
import type { Day } from '../../domain/days';
import type { ContainerMove, Customer } from '../../domain/records';
import { BALANCE, SALE, UNPAID_ORDERS } from '../conditions';
import { Queries } from '../sql';

export interface CustomerEntry extends Customer {
  balanceCentavos: number;
}

export interface CustomerSearch {
  /** Folded pieces, all of which must be found. */
  terms: readonly string[];
  archived: boolean;
  limit: number;
  /** The id of the last customer on the page before. */
  after?: number;
}

export interface Debtor {
  customerId: number;
  name: string;
  phone: string | null;
  orders: number;
  balanceCentavos: number;
  oldestDay: Day;
  flagged: number | null;
}

export interface MoveEntry extends ContainerMove {
  orderNumber: number | null;
}

const CUSTOMER_BALANCE = `(SELECT coalesce(sum(${BALANCE}), 0)
  FROM ${UNPAID_ORDERS} AND customerId = customers.id) AS balanceCentavos`;

const FLAGGED = `(SELECT max(flagged) FROM orders INDEXED BY orders_flagged
  WHERE flagged IS NOT NULL AND customerId = customers.id) AS flagged`;

export class CustomerQueries extends Queries {
  static override readonly indexes = ['CREATE INDEX customers_search ON customers (search);'];

  private async entries(from: string, params: (string | number | null)[]): Promise<CustomerEntry[]> {
    const rows = await this.selectWith<'customers', { balanceCentavos: number }>(
      'customers',
      [CUSTOMER_BALANCE],
      from,
      params,
    );
    return rows.map(({ record, balanceCentavos }) => ({ ...record, balanceCentavos }));
  }

  async entry(id: number): Promise<CustomerEntry | undefined> {
    return (await this.entries('customers WHERE id = ?1', [id]))[0];
  }

  async hasFlaggedOrder(id: number): Promise<boolean> {
    return (await this.figure(`SELECT ${FLAGGED} FROM customers WHERE id = ?1`, [id])).flagged;
  }

  /** By name. */
  search({ terms, archived, limit, after }: CustomerSearch): Promise<CustomerEntry[]> {
    return this.entries(
      `customers INDEXED BY customers_search
       WHERE (search, id) > (coalesce((SELECT search FROM customers WHERE id = ?4), ''), coalesce(?4, 0))
         AND deleted IS NOT 1 AND archived = ?2
         AND NOT EXISTS (SELECT 1 FROM json_each(?1) WHERE instr(search, value) = 0)
       ORDER BY search, id LIMIT CAST(?3 AS INTEGER)`,
      [JSON.stringify(terms), Number(archived), limit, after ?? null],
    );
  }

  /** Everyone who owes now, however old the debt, largest first. */
  debtors(): Promise<Debtor[]> {
    return this.connection.query<Debtor>(
      `SELECT debts.*, name, phone,
         ${FLAGGED}
       FROM (SELECT customerId, count(*) AS orders, sum(${BALANCE}) AS balanceCentavos,
               min(day) AS oldestDay FROM ${UNPAID_ORDERS} GROUP BY customerId) AS debts
       JOIN customers ON customers.id = debts.customerId ORDER BY balanceCentavos DESC, search`,
    );
  }

  /** Why a customer holds what they hold, newest first. `after` is the last move on the page before. */
  async moves(customerId: number, limit: number, after = Number.MAX_SAFE_INTEGER): Promise<MoveEntry[]> {
    const rows = await this.selectWith<'containerMoves', Pick<MoveEntry, 'orderNumber'>>(
      'containerMoves',
      ['(SELECT number FROM orders WHERE id = containerMoves.orderId) AS orderNumber'],
      `containerMoves INDEXED BY containerMoves_customer WHERE customerId = ?1 AND id < ?3
       ORDER BY id DESC LIMIT CAST(?2 AS INTEGER)`,
      [customerId, limit, after],
    );
    return rows.map(({ record, orderNumber }) => ({ ...record, orderNumber }));
  }

  async ties(customerId: number): Promise<CustomerTies> {
    const [row] = await this.connection.query<Record<keyof CustomerTies, number>>(
      `SELECT EXISTS (SELECT 1 FROM orders WHERE customerId = ?1)
           OR EXISTS (SELECT 1 FROM containerMoves WHERE customerId = ?1) AS onRecord,
         EXISTS (SELECT 1 FROM orders INDEXED BY orders_status
                 WHERE status IN ('open', 'assigned', 'failed') AND type = 'delivery' AND customerId = ?1)
           AS awaitsDelivery`,
      [customerId],
    );
    return { onRecord: row?.onRecord === 1, awaitsDelivery: row?.awaitsDelivery === 1 };
  }

  /** For each customer, the sales that their habit is read from, newest first. */
  async latestSales(customerIds: readonly number[]): Promise<Map<number, PastSale[]>> {
    const rows = await this.connection.query<{ id: number; sales: string }>(
      `SELECT wanted.value AS id,
         (SELECT json_group_array(json_object('day', day, 'type', type, 'lines', json(lines)))
          FROM (SELECT day, type, lines FROM orders WHERE customerId = wanted.value AND ${SALE}
                ORDER BY day DESC, id DESC LIMIT ${HABIT_ORDERS})) AS sales
       FROM json_each(?1) AS wanted`,
      [JSON.stringify(customerIds)],
    );
    return new Map(rows.map(({ id, sales }) => [id, JSON.parse(sales) as PastSale[]]));
  }
}
