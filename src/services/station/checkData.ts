import { CHECK_NAMES, type CheckName, type Finding } from '../../data/queries/audit';
import { noticingDamage } from '../backup/ledgerFile/damage';
import { task } from '../useCase';

export type { CheckName, Finding } from '../../data/queries/audit';

const LISTED_PER_CHECK = 20;

export interface FailedCheck {
  name: CheckName;
  count: number;
  findings: Finding[];
}

export interface Checkup {
  at: string;
  /** Empty when everything adds up and nothing is flagged. */
  failed: FailedCheck[];
}

/** Recomputes every stored figure from the raw records. Each check takes its own turn, so sales go on meanwhile. */
export const checkMyData = task('manage', ({ repository, devices }) =>
  noticingDamage(repository, devices.files, async (): Promise<Checkup> => {
    const failed: FailedCheck[] = [];
    for (const name of CHECK_NAMES) {
      const result = await repository.read((store) => store.audit.check(name, LISTED_PER_CHECK));
      if (result.count > 0) failed.push({ name, ...result });
    }
    return { at: devices.now().toISOString(), failed };
  }),
);
