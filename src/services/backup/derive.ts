import type { IdRange } from '../../data/queries/backup/relinking';
import type { Store } from '../../data/store';
import { containersIn, NO_CONTAINERS } from '../../domain/containers/containers';
import type { Product } from '../../domain/records';
import { movesLeadingTo, type Swap } from './containerHistory';
import type { Manifest } from './format';
import { counting, type Pace } from './pace';

const ROWS = 2000;
const RUNS = 100;

/** Records what each stop delivered, and notes by customer the stops that Undo or Cancel can still reverse. */
async function completeStops(
  store: Store,
  range: IdRange,
  products: readonly Product[],
  swaps: Map<number, Swap[]>,
): Promise<void> {
  const runs = await store.backup.relink.runs(range);
  const orders = new Map((await store.backup.relink.stopOrders(range)).map((order) => [order.id, order]));
  for (const run of runs) {
    for (const stop of run.stops) {
      const order = orders.get(stop.orderId);
      if (!order || stop.outcome === 'pending') continue;
      if (stop.outcome === 'delivered') stop.delivered ??= containersIn(order.lines, products);
      const cancellable = stop.delivered && order.status === 'delivered' && order.paidCentavos === 0;
      const undoable = run.status !== 'remitted' && order.status !== 'cancelled';
      if (order.customerId === null || !(cancellable || undoable)) continue;
      const own = swaps.get(order.customerId) ?? [];
      swaps.set(order.customerId, own);
      own.push({
        runId: run.id,
        orderId: order.id,
        at: stop.at ?? new Date(`${run.date}T12:00:00`).toISOString(),
        given: stop.delivered ?? NO_CONTAINERS,
        taken: stop.returned,
      });
    }
  }
  await store.records.save('runs', runs);
}

/** Works out what follows from the restored records. A bundle that this app wrote comes out unchanged. */
export async function derive(store: Store, manifest: Manifest, pace: Pace): Promise<void> {
  const { relink } = store.backup;
  const steps: (() => Promise<void>)[] = [];
  const over = (ranges: readonly IdRange[], work: (range: IdRange) => Promise<void>): void => {
    for (const range of ranges) steps.push(() => work(range));
  };
  const payments = await relink.ranges('payments', ROWS);
  over(await relink.ranges('orders', ROWS), (range) => relink.sumPayments(range));
  over(payments, (range) => relink.flagOrdersOf(range));
  over(payments, (range) => relink.flagSumsOf(range));

  // The app always writes this collection. A bundle without it has none of the app's own links either.
  if (!('containerMoves' in manifest.counts)) {
    const runs = await relink.ranges('runs', RUNS);
    const products = await store.records.all('products');
    const swaps = new Map<number, Swap[]>();
    let lastMoveId = 0;
    over(runs, (range) => relink.linkOrders(range));
    over(runs, (range) => relink.linkPayments(range));
    over(runs, (range) => relink.linkOldDebts(range));
    over(payments, (range) => relink.linkRemitted(range));
    over(runs, (range) => completeStops(store, range, products, swaps));
    over(await relink.ranges('customers', ROWS), async (range) => {
      const moves = (await relink.customers(range))
        .flatMap((customer) => movesLeadingTo(customer, swaps.get(customer.id) ?? [], manifest.exportedAt))
        .map((move) => ({ ...move, id: ++lastMoveId }));
      await store.records.save('containerMoves', moves);
    });
  }

  const advance = counting(pace, steps.length);
  for (const step of steps) {
    await step();
    await advance(1);
  }
}
