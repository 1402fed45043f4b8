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
