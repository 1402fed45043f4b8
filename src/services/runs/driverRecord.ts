import type { DatedCursor } from '../../data/sql';
import { excessOf, NO_CONTAINERS } from '../../domain/containers/containers';
import { checkDay, type DayRange } from '../../domain/days';
import { maySeeRun } from '../../domain/people/permissions';
import type { Remittance, Run } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { loadOf } from '../../domain/runs/load';
import { progressOf } from '../../domain/runs/runSheet';
import { PAGE_SIZE, pageOf, type Page } from '../paging';
import { read } from '../useCase';
import type { RunDetail } from './sheets';

export type { DriverTotals } from '../../data/queries/runs/drivers';

/** What a list of a driver's runs shows of each. */
export interface PastRun extends Pick<RunDetail, 'run' | 'progress' | 'remittance'> {
  containers: Pick<RunDetail['containers'], 'delivered' | 'missing'>;
}

/** A started run holds its own load and deliveries, so none of its orders is read. */
function pastRun(run: Run, remittance: Remittance | undefined): PastRun {
  const { delivered, onBoard } = loadOf(run, () => NO_CONTAINERS);
  const missing = run.broughtBack && excessOf(onBoard, run.broughtBack);
  return { run, remittance, progress: progressOf(run), containers: { delivered, missing } };
}

const checkDays = ({ from, to }: DayRange): DayRange => ({ from: checkDay(from), to: checkDay(to) });

export const driverTotals = read('manage', ({ store }, range: DayRange) =>
  store.drivers.totals(checkDays(range)),
);

/** A driver's started runs with their remittances, newest first. A driver may read their own. */
export const driverRuns = read(
  'drive',
  async (
    { actor, store },
    { driverId, after, ...range }: DayRange & { driverId: number; after?: DatedCursor },
  ): Promise<Page<PastRun, DatedCursor>> => {
    demand(maySeeRun(actor, { driverId }), 'notAllowed');
    const runs = await store.drivers.startedRuns(driverId, checkDays(range), PAGE_SIZE, after);
    const remittances = await store.drivers.remittancesOf(runs.map((run) => run.id));
    const details = runs.map((run) =>
      pastRun(
        run,
        remittances.find(({ runId }) => runId === run.id),
      ),
    );
    return pageOf(details, ({ run }) => ({ date: run.date, id: run.id }));
  },
);
