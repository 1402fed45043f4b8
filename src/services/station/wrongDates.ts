import type { Store } from '../../data/store';
import { followLatestService } from '../../domain/maintenance/maintenance';
import { COLLECTIONS, type Collection, type Records } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { checkDateMove, movedRecord, reachOf, type DateMove } from '../../domain/station/wrongDates';
import { loadService } from '../maintenance/maintenance';
import { command, read } from '../useCase';

type Moved = [Collection, Records[Collection]];

async function movedRecords(store: Store, move: DateMove, now: Date): Promise<Moved[]> {
  const all: Moved[] = [];
  for (const collection of COLLECTIONS) {
    for (const record of await store.audit.dates.around(collection, reachOf(move.wrongDay))) {
      const moved = movedRecord(collection, record, move, now);
      if (moved) all.push([collection, moved]);
    }
  }
  return all;
}

/** How many records the move would change, and how many of those are orders. */
export const previewDateMove = read('manage', async ({ store, devices, today }, move: DateMove) => {
  checkDateMove(move, today);
  const moved = await movedRecords(store, move, devices.now());
  return { records: moved.length, orders: moved.filter(([collection]) => collection === 'orders').length };
});

/** Moves everything that is dated on one day to another. No amount or count changes. */
export const moveToRightDay = command('manage', async ({ store, book, devices, today }, move: DateMove) => {
  checkDateMove(move, today);
  const moved = await movedRecords(store, move, devices.now());
  demand(moved.length > 0, 'nothingOnDay');
  for (const [collection, record] of moved) book.put(collection, record);

  // A service that moves can become its item's latest, or stop being so. That is read from the saved dates.
  const changes = book.takeChanges();
  await store.records.apply(changes);
  for (const { id, itemId } of changes.saved.maintenanceLogs ?? []) {
    await loadService({ store, book }, id);
    followLatestService(book, itemId);
  }
  return { records: moved.length };
});
