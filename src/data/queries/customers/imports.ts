import type { Imported } from '../../../domain/customers/import/importing';
import type { Known } from '../../../domain/customers/import/plan';
import type { Collection } from '../../../domain/records';
import { Queries } from '../../sql';
import { isReferredTo } from './references';

export interface PastImport {
  key: string;
  at: string;
  customers: number;
  /** One of them who has been used since, so that it cannot be taken back. */
  usedName: string | null;
}

const notItsOwn = (table: Collection): string =>
  table === 'orders' || table === 'containerMoves' ? 'referrer."key" IS NOT customers.importKey' : 'true';

/** A customer of an import who is on a route, or on any record but the opening ones that came with them. */
const usedName = (key: string): string => `(SELECT name FROM customers WHERE importKey = ${key} AND (
  customers.id IN (SELECT value FROM routes, json_each(routes.customerIds))
  OR ${isReferredTo('customers', 'customers.id', notItsOwn)}
  OR EXISTS (SELECT 1 FROM orders WHERE customerId = customers.id AND ${isReferredTo('orders', 'orders.id')})
  ) LIMIT 1) AS usedName`;

export class ImportQueries extends Queries {
  /** Every customer's name and phone, archived or not. */
  async known(): Promise<Known[]> {
    const rows = await this.connection.query<{ name: string; phone: string | null }>(
      'SELECT name, phone FROM customers WHERE deleted IS NOT 1',
    );
    return rows.map(({ name, phone }) => ({ name, phone: phone ?? undefined }));
  }

  /** The latest first. */
  latest(limit: number): Promise<PastImport[]> {
    return this.connection.query<PastImport>(
      `SELECT "key", at, customers, ${usedName('imports."key"')}
       FROM (SELECT importKey AS "key", min(createdAt) AS at, count(*) AS customers, max(id) AS lastId
             FROM customers WHERE importKey IS NOT NULL GROUP BY importKey
             ORDER BY lastId DESC LIMIT CAST(?1 AS INTEGER)) AS imports
       ORDER BY lastId DESC`,
      [limit],
    );
  }

  async made(key: string): Promise<Imported> {
    const own = (table: Collection): string => `(SELECT json_group_array(id) FROM ${table}
      WHERE customerId IN (SELECT id FROM customers WHERE importKey = ?1)) AS ${table}`;
    const [row] = await this.connection.query<Record<keyof Imported, string | null>>(
      `SELECT (SELECT json_group_array(id) FROM customers WHERE importKey = ?1) AS customers,
         ${own('orders')}, ${own('containerMoves')}, ${usedName('?1')}`,
      [key],
    );
    const ids = (list: keyof Imported): number[] => JSON.parse(row?.[list] ?? '[]') as number[];
    return {
      customers: ids('customers'),
      orders: ids('orders'),
      containerMoves: ids('containerMoves'),
      usedName: row?.usedName ?? undefined,
    };
  }
}
