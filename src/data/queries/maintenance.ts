import type { MaintenanceLog } from '../../domain/records';
import { Queries, sparseIndex, type DatedCursor } from '../sql';

export class MaintenanceQueries extends Queries {
  static override readonly indexes = [
    sparseIndex('maintenanceLogs', 'receiptId'),
    'CREATE INDEX maintenanceLogs_item ON maintenanceLogs (itemId, date);',
  ];

  /** What a change to a service is judged by: the item's two latest, and every one with a reading. */
  meterHistory(itemId: number): Promise<MaintenanceLog[]> {
    return this.select(
      'maintenanceLogs',
      `maintenanceLogs WHERE itemId = ?1 AND (coalesce(odometer, litres) IS NOT NULL
         OR id IN (SELECT id FROM maintenanceLogs WHERE itemId = ?1 ORDER BY date DESC, id DESC LIMIT 2))`,
      [itemId],
    );
  }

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
