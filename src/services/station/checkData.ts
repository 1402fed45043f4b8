import { CHECK_NAMES, CHECKS, type CheckName, type Finding } from '../../data/queries/audit';
import type { Check } from '../../data/queries/audit/check';
import type { WrongDay } from '../../data/queries/audit/dates';
import type { Repository } from '../../data/repository';
import type { Day } from '../../domain/days';
import { COLLECTIONS } from '../../domain/records';
import { noticingDamage } from '../backup/ledgerFile/damage';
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

async function findWrongDays(repository: Repository, now: () => Date): Promise<WrongDay[]> {
  const counts = new Map<Day, number>();
  for (const collection of COLLECTIONS) {
    const days = await repository.read((store) => store.audit.dates.impossibleDays(collection, now()));
    for (const { day, records } of days) counts.set(day, (counts.get(day) ?? 0) + records);
  }
  return Array.from(counts, ([day, records]) => ({ day, records })).sort((a, b) => (a.day < b.day ? 1 : -1));
}

/** Recomputes every stored figure from the raw records. Each check is a separate read, so sales can go on. */
export const checkMyData = task('manage', ({ repository, devices }) =>
  noticingDamage(repository, devices.files, async (): Promise<Checkup> => {
    const failed: FailedCheck[] = [];
    for (const name of CHECK_NAMES) {
      const result = await repository.read((store) => store.audit.check(name, LISTED_PER_CHECK));
      const { opens, pesos } = CHECKS[name];
      if (result.count > 0) failed.push({ name, opens, pesos, ...result });
    }
    const wrongDays = await findWrongDays(repository, () => devices.now());
    return { at: devices.now().toISOString(), failed, wrongDays };
  }),
);
