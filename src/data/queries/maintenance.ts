import type { MaintenanceLog } from '../../domain/records';
import { Queries, sparseIndex, type DatedCursor } from '../sql';

export class MaintenanceQueries extends Queries {
  static override readonly indexes = [
    sparseIndex('maintenanceLogs', 'receiptId'),
    'CREATE INDEX maintenanceLogs_item ON maintenanceLogs (itemId, date);',
  ];

  /** Newest first. */
  services(itemId: number, limit: number, after?: DatedCursor): Promise<MaintenanceLog[]> {
    return this.select(
      'maintenanceLogs',
      `maintenanceLogs INDEXED BY maintenanceLogs_item WHERE itemId = ?1 AND (date, id) < (?2, ?3)
       ORDER BY date DESC, id DESC LIMIT CAST(?4 AS INTEGER)`,
      [itemId, after?.date ?? '9999', after?.id ?? 0, limit],
    );
  }
}
