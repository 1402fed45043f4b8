import type { SheetRecords } from '../../data/queries/runs';
import type { Store } from '../../data/store';
import { Book } from '../../domain/book';
import { openDelivery } from '../../domain/orders/orders';
import { maySeeRun } from '../../domain/people/permissions';
import type { Product, Remittance, Run } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { RoadStop } from '../../domain/runs/roadStops';
import { lookupOf, runSheet, stopSheet, type RunSheet, type StopSheet } from '../../domain/runs/runSheet';
import { pendingStop } from '../../domain/runs/runState';
import { read, type ReadContext } from '../useCase';

function sheetsFrom(records: SheetRecords, runs: readonly Run[]): RunSheet[] {
  const lookup = lookupOf(records);
  const nameOf = (run: Run): string => records.profiles.find(({ id }) => id === run.driverId)?.name ?? '';
  return runs.map((run) => runSheet(run, nameOf(run), records, lookup));
}

export async function sheetsOf(store: Store, runs: readonly Run[]): Promise<RunSheet[]> {
  return runs.length === 0 ? [] : sheetsFrom(await store.runs.sheetRecords(runs), runs);
}

/** The runs that are not remitted yet. A driver gets their own. */
export const openRuns = read('signedIn', async ({ actor, store }) => {
  const runs = await store.runs.unremitted();
  return sheetsOf(
    store,
    runs.filter((run) => maySeeRun(actor, run)),
  );
});

export interface RunDetail extends RunSheet {
  remittance?: Remittance;
}

async function ownRun({ actor, store }: ReadContext, runId: number): Promise<Run> {
  const run = await store.records.find('runs', runId);
  demand(run, 'notFound');
  demand(maySeeRun(actor, run), 'notAllowed');
  return run;
}

/** It has the products too, so that a run's screens have one thing to read again after each stop. */
export const runDetail = read(
  'signedIn',
  async (context, runId: number): Promise<RunDetail & { products: Product[] }> => {
    const { store } = context;
    const run = await ownRun(context, runId);
    const records = await store.runs.sheetRecords([run]);
    const [sheet] = sheetsFrom(records, [run]);
    demand(sheet, 'notFound');
    const remittance = run.status === 'remitted' ? await store.runs.remittanceOf(runId) : undefined;
    return { ...sheet, remittance, products: records.products };
  },
);

/** The stop that a road sale or a visit would be. Nothing is saved until the driver records it. */
export const roadStopDraft = read(
  'signedIn',
  async (
    context,
    { runId, customerId, items }: Pick<RoadStop, 'runId' | 'customerId' | 'items'>,
  ): Promise<StopSheet> => {
    const run = await ownRun(context, runId);
    const wanted = ['orders', 'customers', 'products', 'payments', 'sums'] as const;
    const related = await context.store.related.of({ customerIds: [customerId] }, wanted);
    const book = Book.scratch({ at: '', day: context.today, by: context.actor.id }, related);
    const { id } = openDelivery(book, customerId, items);
    const records = {
      ...related,
      orders: book.where('orders'),
      customers: book.where('customers'),
      payments: book.where('payments'),
    };
    return stopSheet(run, { ...pendingStop(id), onRoad: true }, lookupOf(records));
  },
);
