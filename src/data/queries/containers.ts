import type { Day } from '../../domain/days';
import type { Containers } from '../../domain/records';
import { SALE } from '../conditions';
import { Queries, sparseIndex } from '../sql';

export interface Holder extends Containers {
  id: number;
  name: string;
  area: string | null;
  lastOrderDay: Day | null;
}

const HOLDERS = `SELECT id, name, area, containersHeld ->> 'gallon' AS gallon, containersHeld ->> 'slim' AS slim
  FROM customers WHERE deleted IS NOT 1 AND gallon + slim > 0`;

const LAST_ORDER = `(SELECT day FROM orders WHERE customerId = holders.id AND ${SALE}
  ORDER BY day DESC LIMIT 1) AS lastOrderDay`;

export class ContainerQueries extends Queries {
  static override readonly indexes = [
    'CREATE INDEX containerMoves_customer ON containerMoves (customerId);',
    sparseIndex('containerMoves', 'orderId'),
    sparseIndex('containerMoves', 'runId'),
  ];

  async withCustomers(): Promise<Containers> {
    const [totals] = await this.connection.query<Containers>(
      `SELECT coalesce(sum(gallon), 0) AS gallon, coalesce(sum(slim), 0) AS slim FROM (${HOLDERS})`,
    );
    return totals as Containers;
  }

  mostHeld(limit: number): Promise<Holder[]> {
    return this.connection.query<Holder>(
      `SELECT holders.*, ${LAST_ORDER}
       FROM (${HOLDERS} ORDER BY gallon + slim DESC, id LIMIT CAST(?1 AS INTEGER)) AS holders
       ORDER BY gallon + slim DESC, id`,
      [limit],
    );
  }

  /** Those who held some on this day, still do, and have not ordered after it. Most held first. */
  idleSince(day: Day): Promise<Holder[]> {
    // Walks back from a customer's latest move only as far as the day, so it does not grow with history.
    const gainedSince = `(SELECT coalesce(sum(change), 0) FROM containerMoves WHERE customerId = holders.id
      AND id > coalesce((SELECT id FROM containerMoves WHERE customerId = holders.id AND day <= ?1
                         ORDER BY id DESC LIMIT 1), 0))`;
    return this.connection.query<Holder>(
      `SELECT holders.*, ${LAST_ORDER} FROM (${HOLDERS}) AS holders
       WHERE CASE WHEN lastOrderDay > ?1 THEN 0 ELSE gallon + slim > ${gainedSince} END
       ORDER BY gallon + slim DESC, id`,
      [day],
    );
  }
}
