import type { Store } from '../../data/store';
import { maySeeRun } from '../../domain/people/permissions';
import type { Remittance, Run } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { runSheet, type RunSheet } from '../../domain/runs/runSheet';
import { read } from '../useCase';

export async function sheetsOf(store: Store, runs: readonly Run[]): Promise<RunSheet[]> {
  if (runs.length === 0) return [];
  const wanted = ['orders', 'customers', 'products', 'payments', 'sums', 'profiles'] as const;
  const records = await store.related.of({ runIds: runs.map((run) => run.id) }, wanted);
  const nameOf = (run: Run): string => records.profiles.find(({ id }) => id === run.driverId)?.name ?? '';
  return runs.map((run) => runSheet(run, nameOf(run), records));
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

export const runDetail = read('signedIn', async ({ actor, store }, runId: number): Promise<RunDetail> => {
  const run = await store.records.find('runs', runId);
  demand(!run || maySeeRun(actor, run), 'notAllowed');
  const [sheet] = await sheetsOf(store, run ? [run] : []);
  demand(sheet, 'notFound');
  const remittance = sheet.run.status === 'remitted' ? await store.runs.remittanceOf(runId) : undefined;
  return { ...sheet, remittance };
});
