import { Book, type Changes, type Counters } from '../../book';
import { addDays, dayOf } from '../../days';
import { balanceOf, isWaiting } from '../../orders/orderState';
import { workCounter } from './counter';
import { Dice } from './dice';
import { workDrawer } from './money';
import { workRoad } from './road';
import { Shift } from './shift';
import { foundTown, type SamplePlan } from './town';
import { equip, workUpkeep } from './upkeep';

export type { SamplePlan } from './town';

const KEPT = ['profiles', 'products', 'customers', 'supplies', 'maintenanceItems'] as const;

/** A book with only what a later day can still change, so that ten years need no more memory than a week. */
function carriedOver(book: Book, counters: Counters): Book {
  const next = Book.empty(book.stamp, counters);
  for (const collection of KEPT) next.load(collection, book.where(collection));
  next.load(
    'orders',
    book.where('orders', (order) => balanceOf(order) > 0 || isWaiting(order) || order.writtenOffCentavos),
  );
  next.load(
    'sums',
    book.where('sums', (sum) => sum.unspentCentavos),
  );
  next.load('closes', book.where('closes').slice(-1));
  return next;
}

/**
 * An invented station's records from its first day up to `now`, made by the real rules and given a day
 * at a time. The same plan and time give the same records. `counters` are those of an empty ledger.
 */
export function* sampleHistory(plan: SamplePlan, now: Date, counters: Counters): Generator<Changes> {
  const firstDay = addDays(dayOf(now), 1 - plan.days);
  const at = new Date(`${firstDay}T00:00:00`).toISOString();
  let book = Book.empty({ at, day: firstDay, by: 0 }, counters);
  const town = foundTown(book, plan, new Dice(plan.seed));
  equip(book, town);

  for (let index = 0; index < plan.days; index++) {
    book.stamp = { ...book.stamp, day: addDays(firstDay, index) };
    const shift = new Shift(book, town, index);
    workUpkeep(shift);
    workCounter(shift);
    workRoad(shift);
    workDrawer(shift, counters);
    shift.work(now);
    yield book.takeChanges();
    book = carriedOver(book, counters);
  }
}
