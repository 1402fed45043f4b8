import type { CustomerTies } from '../../domain/customers/customerRemoval';
import { HABIT_ORDERS, type Pace, type PastSale } from '../../domain/customers/habits';
import type { Day } from '../../domain/days';
import type { ContainerMove, Customer } from '../../domain/records';
import { BALANCE, SALE, UNPAID_ORDERS } from '../conditions';
import type { SqlValue } from '../connection';
import { Queries, sparseIndex } from '../sql';
import { AccountQueries } from './customers/account';
import { ImportQueries } from './customers/imports';
import { isReferredTo } from './customers/references';

export interface CustomerEntry extends Customer {
  balanceCentavos: number;
}

export interface CustomerFilter {
  /** Folded pieces, all of which must be found. */
  terms: readonly string[];
  /** Left out, both the archived and the others. */
  archived?: boolean;
  /** The spellings of one area. */
  areas?: readonly string[];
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

/** Takes `filterParams` as ?1 to ?3. */
const MATCHES = `deleted IS NOT 1 AND archived = coalesce(?2, archived)
  AND (?3 IS NULL OR area IN (SELECT value FROM json_each(?3)))
  AND NOT EXISTS (SELECT 1 FROM json_each(?1) WHERE instr(search, value) = 0)`;

function filterParams({ terms, archived, areas }: CustomerFilter): SqlValue[] {
  return [
    JSON.stringify(terms),
    archived === undefined ? null : Number(archived),
    areas ? JSON.stringify(areas) : null,
  ];
}

/** The sales that one customer's habit is read from, newest first. */
function habitSales(columns: string, customerId: string): string {
  return `(SELECT ${columns} FROM orders WHERE customerId = ${customerId} AND ${SALE}
    ORDER BY day DESC, id DESC LIMIT ${HABIT_ORDERS})`;
}

/** Recent customers are looked for among this many of the latest sales. */
const RECENT_SALES = 300;

export class CustomerQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX customers_search ON customers (search);',
    sparseIndex('customers', 'importKey'),
    ...AccountQueries.indexes,
  ];

  readonly account = new AccountQueries(this.connection);
  readonly imports = new ImportQueries(this.connection);

  private async entries(from: string, params: SqlValue[]): Promise<CustomerEntry[]> {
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

  /** In the order of these ids. */
  withIds(ids: readonly number[]): Promise<CustomerEntry[]> {
    return this.entries(
      `(SELECT key AS place, value AS wanted FROM json_each(?1)) JOIN customers ON id = wanted ORDER BY place`,
      [JSON.stringify(ids)],
    );
  }

  /** By name. `after` is the id of the last customer on the page before. */
  search(filter: CustomerFilter, limit: number, after?: number): Promise<CustomerEntry[]> {
    return this.entries(
      `customers INDEXED BY customers_search
       WHERE (search, id) > (coalesce((SELECT search FROM customers WHERE id = ?5), ''), coalesce(?5, 0))
         AND ${MATCHES}
       ORDER BY search, id LIMIT CAST(?4 AS INTEGER)`,
      [...filterParams(filter), limit, after ?? null],
    );
  }

  /** Those with this name, as `nameKey` gives it, or with one of these local numbers. The archived come last. */
  sameAs(nameKey: string, numbers: readonly string[], limit: number): Promise<CustomerEntry[]> {
    return this.entries(
      `customers WHERE deleted IS NOT 1
         AND (replace(substr(search, 1, instr(search, char(10)) - 1), ' ', '') = ?1
           OR EXISTS (SELECT 1 FROM json_each(?2) WHERE instr(search, char(10) || value || char(10))))
       ORDER BY archived, search, id LIMIT CAST(?3 AS INTEGER)`,
      [nameKey, JSON.stringify(numbers), limit],
    );
  }

  /** By name, for those who match and have ordered. */
  async paces(filter: CustomerFilter): Promise<(Pace & { id: number })[]> {
    const rows = await this.connection.query<{ id: number; pace: string }>(
      `SELECT id, (SELECT json_object('sales', count(*), 'firstDay', min(day), 'lastDay', max(day))
                   FROM ${habitSales('day', 'customers.id')}) AS pace
       FROM customers INDEXED BY customers_search
       WHERE ${MATCHES} AND EXISTS ${habitSales('1', 'customers.id')} ORDER BY search, id`,
      filterParams(filter),
    );
    return rows.map(({ id, pace }) => ({ id, ...(JSON.parse(pace) as Pace) }));
  }

  /** Those who were served last, the latest first. */
  recent(today: Day, limit: number): Promise<CustomerEntry[]> {
    return this.entries(
      `(SELECT customerId AS served, max(printf('%s %012d', day, id)) AS latest
        FROM (SELECT id, day, customerId FROM orders INDEXED BY orders_day WHERE day <= ?1 AND ${SALE}
              ORDER BY day DESC, id DESC LIMIT ${RECENT_SALES})
        GROUP BY customerId)
       JOIN customers ON id = served WHERE deleted IS NOT 1 AND NOT archived
       ORDER BY latest DESC LIMIT CAST(?2 AS INTEGER)`,
      [today, limit],
    );
  }

  /** Each spelling of an area, the commonest first. */
  areas(archived: boolean): Promise<{ area: string; customers: number }[]> {
    return this.connection.query(
      `SELECT area, count(*) AS customers FROM customers WHERE area IS NOT NULL AND archived = ?1
       GROUP BY area ORDER BY count(*) DESC, area`,
      [Number(archived)],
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
      `SELECT ${isReferredTo('customers', '?1')} AS onRecord,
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
          FROM ${habitSales('day, type, lines', 'wanted.value')}) AS sales
       FROM json_each(?1) AS wanted`,
      [JSON.stringify(customerIds)],
    );
    return new Map(rows.map(({ id, sales }) => [id, JSON.parse(sales) as PastSale[]]));
  }
}
