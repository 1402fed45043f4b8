import type { DatedCursor } from '../../data/sql';
import { checkDay, type DayRange } from '../../domain/days';
import { maySeeRun } from '../../domain/people/permissions';
import { demand } from '../../domain/refusal';
import { PAGE_SIZE, pageOf, type Page } from '../paging';
import { read } from '../useCase';
import { sheetsOf, type RunDetail } from './sheets';

export type { DriverTotals } from '../../data/queries/runs/drivers';

/** What a list of a driver's runs shows of each. */
export interface PastRun extends Pick<RunDetail, 'run' | 'progress' | 'remittance'> {
  containers: Pick<RunDetail['containers'], 'delivered' | 'missing'>;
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
  ): Promise<Page<RunDetail, DatedCursor>> => {
    demand(maySeeRun(actor, { driverId }), 'notAllowed');
    const runs = await store.drivers.startedRuns(driverId, checkDays(range), PAGE_SIZE, after);
    const remittances = await store.drivers.remittancesOf(runs.map((run) => run.id));
    const details = (await sheetsOf(store, runs)).map((sheet) => ({
      ...sheet,
      remittance: remittances.find(({ runId }) => runId === sheet.run.id),
    }));
    return pageOf(details, ({ run }) => ({ date: run.date, id: run.id }));
  },
);
