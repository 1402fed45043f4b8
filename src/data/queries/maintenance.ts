import type { MaintenanceLog } from '../../domain/records';
import { Queries } from '../sql';
import type { DatedCursor } from './expenses';

export class MaintenanceQueries extends Queries {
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
