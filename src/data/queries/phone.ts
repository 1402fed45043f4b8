import type { Link } from '../../domain/phone/links';
import { Queries } from '../sql';

/** These belong to the device and not to the ledger, so no backup holds them and a restore leaves them alone. */
export const PHONE_TABLES = {
  // On a tablet, a row for each paired phone. On a phone, its one link.
  phoneLinks:
    '(id TEXT PRIMARY KEY, "key" TEXT NOT NULL, stationId TEXT NOT NULL, driverId INTEGER NOT NULL, pairedAt TEXT NOT NULL) STRICT',
  // On a phone, the runs and the regular customers that it was sent, as JSON.
  phoneStorage: '(name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
};

export class PhoneQueries extends Queries {
  static override readonly indexes = [
    'CREATE UNIQUE INDEX passes_token ON passes (token);',
    'CREATE INDEX passes_run ON passes (runId);',
  ];

  /** This station's, oldest first. */
  links(): Promise<Link[]> {
    return this.connection.query(
      `SELECT id, "key", driverId, pairedAt FROM phoneLinks
       WHERE stationId IN (SELECT id FROM stations) AND driverId IN (SELECT id FROM profiles) ORDER BY rowid`,
    );
  }
}
