import type { Field } from '../domain/fields';
import { COLLECTIONS, type Collection } from '../domain/records';
import { TABLES } from './tables';

// SQLite uses a partial index only for a query that repeats its condition, so each is written once.
const UNPAID = "paidCentavos < totalCentavos AND status <> 'cancelled'";
export const UNREMITTED = "status <> 'remitted'";

/** Goes after FROM. Reading through this index costs the same in year ten as in week one. */
export const UNPAID_ORDERS = `orders INDEXED BY orders_unpaid WHERE ${UNPAID}`;
/** An order that counts in sales and habits: not cancelled, not an opening balance, not a visit. */
export const SALE = "status <> 'cancelled' AND lines <> '[]'";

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

function createTable(collection: Collection): string {
  const columns = TABLES[collection].fields.map(([name, field]) => {
    const column = `"${name}"`;
    const rule = name === 'id' ? ' PRIMARY KEY' : field.optional ? '' : ' NOT NULL';
    return `${column} ${columnType(column, field)}${rule}`;
  });
  if (collection === 'customers') columns.push('search TEXT NOT NULL');
  return `CREATE TABLE ${collection} (${columns.join(', ')}) STRICT;`;
}

/** An index of the rows that have a value in an optional column. */
function sparse(table: Collection, column: string, ...more: string[]): string {
  const columns = [column, ...more].map((name) => `"${name}"`).join(', ');
  return `CREATE INDEX ${table}_${column} ON ${table} (${columns}) WHERE "${column}" IS NOT NULL;`;
}

export const CREATE_TABLES = COLLECTIONS.map(createTable).join('\n');

export const CREATE_INDEXES = [
  ...COLLECTIONS.filter((table) => TABLES[table].fields.some(([name]) => name === 'key')).map((table) =>
    sparse(table, 'key'),
  ),
  'CREATE INDEX customers_search ON customers (search);',
  `CREATE INDEX orders_unpaid ON orders (customerId, day, totalCentavos, paidCentavos, status) WHERE ${UNPAID};`,
  'CREATE INDEX orders_number ON orders (number);',
  'CREATE INDEX orders_day ON orders (day);',
  'CREATE INDEX orders_status ON orders (status, day);',
  sparse('orders', 'customerId', 'day'),
  sparse('orders', 'runId'),
  sparse('orders', 'flagged'),
  'CREATE INDEX payments_order ON payments (orderId);',
  'CREATE INDEX payments_day ON payments (day, method, amountCentavos, flagged, voided);',
  sparse('payments', 'runId'),
  `CREATE INDEX runs_unremitted ON runs (date) WHERE ${UNREMITTED};`,
  'CREATE INDEX runs_date ON runs (date);',
  'CREATE INDEX runs_driver ON runs (driverId, date);',
  'CREATE UNIQUE INDEX remittances_run ON remittances (runId);',
  sparse('stockMoves', 'orderId'),
  'CREATE INDEX stockMoves_supply ON stockMoves (supplyId, reason, day, delta);',
  'CREATE INDEX containerMoves_customer ON containerMoves (customerId);',
  sparse('containerMoves', 'orderId'),
  sparse('containerMoves', 'runId'),
  'CREATE INDEX expenses_date ON expenses (date);',
  sparse('expenses', 'maintenanceLogId'),
  sparse('expenses', 'stockMoveId'),
  sparse('expenses', 'receiptId'),
  sparse('maintenanceLogs', 'receiptId'),
  'CREATE INDEX maintenanceLogs_item ON maintenanceLogs (itemId, date);',
].join('\n');
