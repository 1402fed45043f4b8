import type { Connection } from './connection';
import { INDEX_DEFINITIONS, TABLE_DEFINITIONS } from './schema';
import type { OnProgress } from './upgrades/step';

const ROWS_A_STATEMENT = 20_000;

interface Stored {
  name: string;
  sql: string;
}

function storedOf(connection: Connection, type: 'table' | 'index'): Promise<Stored[]> {
  return connection.query('SELECT name, sql FROM sqlite_schema WHERE type = ?1 AND sql IS NOT NULL', [type]);
}

/**
 * SQLite cannot change a CHECK, so the rows move to a new table that then takes the old one's name. Foreign keys
 * must be off. Other tables refer to it by name, so their references hold.
 */
async function rebuild(connection: Connection, table: string, onProgress: OnProgress): Promise<void> {
  await connection.execute(`CREATE TABLE rebuilt ${TABLE_DEFINITIONS[table]}`);
  const kept = await connection.query<{ name: string }>(
    "SELECT name FROM pragma_table_info(?1) INTERSECT SELECT name FROM pragma_table_info('rebuilt')",
    [table],
  );
  const columns = kept.map(({ name }) => `"${name}"`).join(', ');
  const [{ rows } = { rows: 0 }] = await connection.query<{ rows: number }>(
    `SELECT count(*) AS rows FROM ${table}`,
  );
  const copy = `INSERT INTO rebuilt (${columns}) SELECT ${columns} FROM ${table}`;
  for (let done = 0; done < rows; done += ROWS_A_STATEMENT) {
    const rest = done === 0 ? '' : 'WHERE rowid > (SELECT max(rowid) FROM rebuilt)';
    await connection.execute(`${copy} ${rest} ORDER BY rowid LIMIT ${ROWS_A_STATEMENT}`);
    await onProgress(done / rows);
  }
  await connection.execute(`DROP TABLE ${table}; ALTER TABLE rebuilt RENAME TO ${table}`);
}

/** Gives a database the tables, CHECKs and indexes of a new one, and touches only those that differ. */
export async function conformSchema(connection: Connection, onProgress: OnProgress): Promise<void> {
  const tables = new Map((await storedOf(connection, 'table')).map(({ name, sql }) => [name, sql]));
  const wanted = Object.entries(TABLE_DEFINITIONS);
  const missing = wanted.filter(([name]) => !tables.has(name));
  const changed = wanted.filter(([name, definition]) => tables.get(name)?.endsWith(definition) === false);
  await connection.execute(
    missing.map(([name, definition]) => `CREATE TABLE ${name} ${definition};`).join('\n'),
  );
  for (const [at, [name]] of changed.entries()) {
    await rebuild(connection, name, (fraction) => onProgress((0.6 * (at + fraction)) / changed.length));
  }

  const indexes = await storedOf(connection, 'index');
  const outdated = indexes.filter(({ sql }) => !INDEX_DEFINITIONS.includes(sql));
  const lacking = INDEX_DEFINITIONS.filter((sql) => !indexes.some((index) => index.sql === sql));
  const statements = [...outdated.map(({ name }) => `DROP INDEX ${name}`), ...lacking];
  for (const [at, sql] of statements.entries()) {
    await connection.execute(sql);
    await onProgress(0.6 + (0.4 * at) / statements.length);
  }
}
