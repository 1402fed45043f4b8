import { HABIT_ORDERS, type Pace } from '../../../domain/customers/habits';
import { SALE } from '../../conditions';
import { Queries } from '../../sql';

/** A customer, as little of them as a route's checklist needs. */
export interface RouteCustomer {
  id: number;
  name: string;
  area: string | null;
  addressNote: string | null;
  /** Folded name, area, address note and phone. */
  search: string;
}

export class RouteQueries extends Queries {
  /** By name. An archived customer is listed only if `kept` names them, so that saving a route does not drop them. */
  choices(kept: readonly number[]): Promise<RouteCustomer[]> {
    return this.connection.query<RouteCustomer>(
      `SELECT id, name, area, addressNote, search FROM customers
       WHERE deleted IS NOT 1 AND (archived = 0 OR id IN (SELECT value FROM json_each(?1))) ORDER BY search, id`,
      [JSON.stringify(kept)],
    );
  }

  /** The pace of each of these customers who can be offered a stop. It reads the days of their sales alone. */
  async paces(customerIds: readonly number[]): Promise<(Pace & { id: number })[]> {
    const [row] = await this.connection.query<{ paces: string }>(
      `SELECT json_group_array(json((
         SELECT json_object('id', customers.id, 'sales', count(*), 'firstDay', min(day), 'lastDay', max(day))
         FROM (SELECT day FROM orders INDEXED BY orders_sales WHERE customerId = customers.id AND ${SALE}
               ORDER BY day DESC, id DESC LIMIT ${HABIT_ORDERS})))) AS paces
       FROM customers WHERE id IN (SELECT value FROM json_each(?1)) AND deleted IS NOT 1 AND archived = 0`,
      [JSON.stringify(customerIds)],
    );
    return JSON.parse(row?.paces ?? '[]') as (Pace & { id: number })[];
  }

  /** For each route, how many of its customers are neither archived nor deleted. */
  async sizes(): Promise<Map<number, number>> {
    const rows = await this.connection.query<{ id: number; size: number }>(
      `SELECT id, (SELECT count(*) FROM json_each(routes.customerIds) AS member
         JOIN customers ON customers.id = member.value WHERE deleted IS NOT 1 AND archived = 0) AS size
       FROM routes`,
    );
    return new Map(rows.map(({ id, size }) => [id, size]));
  }
}
