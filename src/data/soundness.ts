import type { Connection, SqlValue } from './connection';
import type { OnProgress } from './upgrades/step';

/** Whether SQLite can read every page. It reads the whole database, so it never runs at a normal launch. */
export async function isSound(connection: Connection): Promise<boolean> {
  try {
    const [row] = await connection.query<{ quick_check: string }>('PRAGMA quick_check(1)');
    return row?.quick_check === 'ok';
  } catch {
    return false;
  }
}

const ROWS_A_STEP = 1000;

/**
 * Whether every table and index can be read to its end. It is a little less thorough than isSound, but its
 * statements are short, so it can share a thread with the counter. `step` is told how far it is before each.
 */
export async function readsThrough(connection: Connection, step: OnProgress): Promise<boolean> {
  const read = <Row>(sql: string, ...params: SqlValue[]): Promise<Row[] | undefined> =>
    connection.query<Row>(sql, params, { inSlices: true }).catch(() => undefined);
  const parts = await read<{ type: string; name: string; tbl_name: string; sql: string; last: string }>(
    `SELECT *, (SELECT name FROM pragma_table_info(tbl_name) ORDER BY cid DESC) AS last FROM sqlite_schema AS part
     WHERE sql NOT NULL AND sql NOT LIKE '%WITHOUT ROWID'`,
  );
  for (const [at, { type, name, tbl_name: table, sql, last }] of (parts ?? []).entries()) {
    // Reading a row's last column walks all of its pages.
    const rows = `SELECT max(place) AS after, count(value) FROM (SELECT rowid AS place, "${last}" || '' AS value
      FROM ${table} WHERE rowid > ?1 ORDER BY rowid LIMIT ${ROWS_A_STEP})`;
    // An index cannot be read by ranges of rows, so it gives a row now and then, after which the counter has a turn.
    const entries = `SELECT NULL AS after WHERE ?1 NOT NULL UNION ALL SELECT NULL FROM ${table} INDEXED BY ${name}
      WHERE (${/\sWHERE\s(.*)/s.exec(sql)?.[1] ?? 'true'}) AND random() % ${ROWS_A_STEP} = 0`;
    for (let after: number | null = Number.MIN_SAFE_INTEGER; after !== null;) {
      await step(at / (parts?.length ?? 1));
      const found: { after: number | null }[] | undefined = await read(
        type === 'table' ? rows : entries,
        after,
      );
      if (!found?.[0]) return false;
      after = found[0].after;
    }
  }
  return parts !== undefined && parts.length > 0;
}
