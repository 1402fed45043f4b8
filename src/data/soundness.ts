import type { Connection } from './connection';

/** Whether SQLite can read every page. It reads the whole database, so it never runs at a normal launch. */
export async function isSound(connection: Connection): Promise<boolean> {
  try {
    const [row] = await connection.query<{ quick_check: string }>('PRAGMA quick_check(1)');
    return row?.quick_check === 'ok';
  } catch {
    return false;
  }
}
