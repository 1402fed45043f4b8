import type { Field } from '../domain/fields';
import { COLLECTIONS, RECORDS, type Collection } from '../domain/records';
import { PHONE_TABLES } from './queries/phone';
import { sparseIndex } from './sql';
import { AREA_INDEXES } from './store';
import { TABLES } from './tables';

function columnType(column: string, field: Field): string {
  switch (field.kind) {
    case 'integer':
      return 'INTEGER';
    case 'count':
      return `INTEGER CHECK (${column} >= 0)`;
    case 'money':
      return field.signed ? 'INTEGER' : `INTEGER CHECK (${column} >= 0)`;
    case 'boolean':
      return `INTEGER CHECK (${column} IN (0, 1))`;
    case 'reference':
      return `INTEGER REFERENCES ${field.collection} (id) DEFERRABLE INITIALLY DEFERRED`;
    case 'measure':
      return 'REAL';
    case 'choice':
      return `TEXT CHECK (${field.options.map((option) => `${column} = '${option}'`).join(' OR ')})`;
    default:
      return 'TEXT';
  }
}

function definitionOf(collection: Collection): string {
  const columns = TABLES[collection].fields.map(([name, field]) => {
    const column = `"${name}"`;
    const rule = name === 'id' ? ' PRIMARY KEY' : field.optional ? '' : ' NOT NULL';
    return `${column} ${columnType(column, field)}${rule}`;
  });
  if (collection === 'customers') columns.push('search TEXT NOT NULL');
  return `(${columns.join(', ')}) STRICT`;
}

/** Every table, with all that follows its name in CREATE TABLE. */
export const TABLE_DEFINITIONS: Record<string, string> = {
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, definitionOf(collection)])),
  // Has a row from the commit of a restore until its receipt images are in place.
  imageSwap: '(waiting INTEGER) STRICT',
  // Has a row from a restore until the first change after it.
  asRestored: '(changes INTEGER) STRICT',
  counters: '(name TEXT PRIMARY KEY, last INTEGER NOT NULL) STRICT, WITHOUT ROWID',
  ...PHONE_TABLES,
};

export const INDEX_DEFINITIONS = [
  ...COLLECTIONS.filter((table) => 'key' in RECORDS[table]).map((table) => sparseIndex(table, 'key')),
  ...AREA_INDEXES,
].map((sql) => sql.replace(/;$/, ''));
