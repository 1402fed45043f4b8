import { CHECK_NAMES, CHECKS, type CheckName, type Finding } from '../../data/queries/audit';
import type { Check } from '../../data/queries/audit/check';
import type { WrongDay } from '../../data/queries/audit/dates';
import type { IdRange } from '../../data/queries/backup/relinking';
import type { Store } from '../../data/store';
import type { Day } from '../../domain/days';
import { COLLECTIONS, type Collection } from '../../domain/records';
import { fromSnapshot } from '../backup/longWork';
import { between, type Pace, type Watch } from '../backup/pace';
import { task } from '../useCase';

export type { Finding } from '../../data/queries/audit';
export type { RecordScreen } from '../../data/queries/audit/check';
export type { WrongDay };

export const LISTED_PER_CHECK = 20;

export interface FailedCheck extends Omit<Check, 'sql'> {
  name: CheckName;
  count: number;
  findings: Finding[];
}

export interface Checkup {
  at: string;
  /** Empty when everything adds up and nothing is flagged. */
  failed: FailedCheck[];
  /** The days, in the future or far in the past, that records are dated on. The latest is first. */
  wrongDays: WrongDay[];
}

/** Rows a statement, so that each is short. A customer or a supply stands for all of its history. */
const ROWS: Partial<Record<Collection, number>> = { customers: 10, supplies: 1, runs: 100 };
const OTHER_ROWS = 3000;

/** Does the work for each range of a table's ids, newest first, or once if there is no table to go by. */
type Walk = (
  table: Collection | undefined,
  pace: Pace,
  work: (ids?: IdRange) => Promise<void>,
) => Promise<void>;

function walking(store: Store): Walk {
  const known = new Map<Collection, IdRange[]>();
  return async (table, pace, work) => {
    if (!table || table === 'stations') return pace(0).then(() => work());
    const ranges =
      known.get(table) ??
      (await store.backup.relink.ranges(table, ROWS[table] ?? OTHER_ROWS, () => pace(0))).reverse();
    known.set(table, ranges);
    for (const [at, ids] of ranges.entries()) {
      await pace(at / ranges.length);
      await work(ids);
    }
  };
}

async function findFailed(store: Store, walk: Walk, pace: Pace): Promise<FailedCheck[]> {
  const checks: FailedCheck[] = [];
  for (const [at, name] of CHECK_NAMES.entries()) {
    const { opens, pesos } = CHECKS[name];
    const check: FailedCheck = { name, opens, pesos, count: 0, findings: [] };
    const part = between(pace, at / CHECK_NAMES.length, (at + 1) / CHECK_NAMES.length);
    await walk(await store.audit.splitsBy(name), part, async (ids) => {
      const { count, findings } = await store.audit.check(name, LISTED_PER_CHECK, ids);
      check.count += count;
      check.findings = [...check.findings, ...findings].slice(0, LISTED_PER_CHECK);
    });
    checks.push(check);
  }
  return checks.filter(({ count }) => count > 0);
}

async function findWrongDays(store: Store, walk: Walk, pace: Pace, now: Date): Promise<WrongDay[]> {
  const counts = new Map<Day, number>();
  for (const [at, collection] of COLLECTIONS.entries()) {
    const part = between(pace, at / COLLECTIONS.length, (at + 1) / COLLECTIONS.length);
    await walk(collection, part, async (ids) => {
      for (const { day, records } of await store.audit.dates.impossibleDays(collection, now, ids))
        counts.set(day, (counts.get(day) ?? 0) + records);
    });
  }
  return Array.from(counts, ([day, records]) => ({ day, records })).sort((a, b) => (a.day < b.day ? 1 : -1));
}

/** Recomputes every stored figure from the raw records of a snapshot, so sales can go on. */
export const checkMyData = task('manage', (ledger, watch: Watch | undefined) =>
  fromSnapshot(ledger, watch ?? {}, async ({ store, paceOf }): Promise<Checkup> => {
    const [now, walk, pace] = [ledger.devices.now(), walking(store), paceOf('reading')];
    const failed = await findFailed(store, walk, between(pace, 0, 0.75));
    const wrongDays = await findWrongDays(store, walk, between(pace, 0.75, 1), now);
    return { at: now.toISOString(), failed, wrongDays };
  }),
);
