import type { Connection } from './connection';

/**
 * Commits all of the work or none. expo-sqlite's own helpers are not used: one lets overlapping calls mix,
 * and the other opens a second connection with foreign keys off.
 */
export async function inTransaction<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some faults, a full disk among them, SQLite has already rolled back and refuses to again.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
