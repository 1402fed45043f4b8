import { COLLECTIONS, type Collection } from '../../../domain/records';
import { TABLES } from '../../tables';

/**
 * A condition: some row of any table refers to this record. `also` gives a further condition on a table's rows, which
 * it calls `referrer`.
 */
export function isReferredTo(
  target: Collection,
  id: string,
  also: (table: Collection) => string = () => 'true',
): string {
  const tests = COLLECTIONS.flatMap((table) =>
    TABLES[table].fields
      .filter(([, field]) => field.kind === 'reference' && field.collection === target)
      .map(
        ([column]) =>
          `EXISTS (SELECT 1 FROM ${table} AS referrer WHERE referrer."${column}" = ${id} AND ${also(table)})`,
      ),
  );
  return `(${tests.join(' OR ')})`;
}
