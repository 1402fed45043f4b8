import { searchText } from '../domain/customers/search';
import type { Field, Fields } from '../domain/fields';
import { COLLECTIONS, RECORDS, type Collection, type Customer, type Records } from '../domain/records';

/** One table a collection and one column a field, under the same names. Groups and lists are JSON. */
export interface Table {
  fields: [name: string, field: Field][];
  /** The quoted field names, ready for a SELECT. */
  columns: string;
}

export const TABLES = Object.fromEntries(
  COLLECTIONS.map((collection) => {
    const fields = Object.entries(RECORDS[collection] as Fields);
    return [collection, { fields, columns: fields.map(([name]) => `"${name}"`).join(', ') }];
  }),
) as Record<Collection, Table>;

export function toRecord<C extends Collection>(collection: C, values: readonly unknown[]): Records[C] {
  const record: Record<string, unknown> = {};
  TABLES[collection].fields.forEach(([name, { kind }], index) => {
    const value = values[index];
    if (value === null) return;
    if (kind === 'group' || kind === 'list') record[name] = JSON.parse(String(value));
    else record[name] = kind === 'boolean' ? value === 1 : value;
  });
  return record as Records[C];
}

/** The customers table has one more column, which a search looks in. */
export function toValues<C extends Collection>(collection: C, record: Records[C]): unknown[] {
  const values = TABLES[collection].fields.map(([name]) => (record as Record<string, unknown>)[name]);
  return collection === 'customers' ? [...values, searchText(record as Customer)] : values;
}
