import type { Connection } from './connection';

/** Statements that go with BEGIN and with COMMIT, and so cost no trip to native code. */
export type Around = readonly [first: string, last: string];

/**
 * Commits all of the work or none. expo-sqlite's own helpers are not used: one lets overlapping calls mix,
 * and the other opens a second connection with foreign keys off.
 */
export async function inTransaction<T>(
  connection: Connection,
  work: () => Promise<T>,
  [first, last]: Around = ['', ''],
): Promise<T> {
  try {
    await connection.execute(`BEGIN IMMEDIATE${first && `; ${first}`}`);
    const result = await work();
    await connection.execute(`${last && `${last}; `}COMMIT`);
    return result;
  } catch (error) {
    // After some faults, a full disk among them, SQLite has already rolled back and refuses to again.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
