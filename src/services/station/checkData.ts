import { CHECK_NAMES, CHECKS, type CheckName, type Finding } from '../../data/queries/audit';
import type { Check } from '../../data/queries/audit/check';
import { noticingDamage } from '../backup/ledgerFile/damage';
import { task } from '../useCase';

export type { Finding } from '../../data/queries/audit';
export type { RecordScreen } from '../../data/queries/audit/check';

const LISTED_PER_CHECK = 20;

export interface FailedCheck extends Omit<Check, 'sql'> {
  name: CheckName;
  count: number;
  findings: Finding[];
}

export interface Checkup {
  at: string;
  /** Empty when everything adds up and nothing is flagged. */
  failed: FailedCheck[];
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
    return { at: devices.now().toISOString(), failed };
  }),
);
