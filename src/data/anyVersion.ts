import type { Profile } from '../domain/records';
import type { Connection } from './connection';

// Reads of a ledger that has not been upgraded, such as a copy or a damaged one. Every version has these columns.

export interface StationName {
  id: string;
  name: string;
  sample: boolean;
}

export async function stationIn(connection: Connection): Promise<StationName | undefined> {
  const [row] = await connection.query<{ id: string; name: string; sample: number | null }>(
    'SELECT id, name, sample FROM stations',
  );
  return row && { ...row, sample: row.sample === 1 };
}

export async function profilesIn(connection: Connection): Promise<Profile[]> {
  const rows = await connection.query<{ profile: string }>(
    `SELECT json_patch('{}', json_object('id', id, 'name', name, 'role', role, 'pinHash', pinHash,
       'recoveryHash', recoveryHash, 'active', json(iif(active, 'true', 'false')))) AS profile
     FROM profiles ORDER BY id`,
  );
  return rows.map(({ profile }) => JSON.parse(profile) as Profile);
}

export async function databaseBytes(connection: Connection): Promise<number> {
  const [row] = await connection.query<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return row?.bytes ?? 0;
}
