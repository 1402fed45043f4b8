import type { PlannedRow } from '../../../domain/customers/import/plan';
import type { Sheet } from '../../../domain/customers/import/sheet';
import { t } from '../../../i18n';

/** What a row is called on this kind of sheet. */
export function unitOf({ kind }: Sheet): 'row' | 'contact' {
  return kind === 'contacts' ? 'contact' : 'row';
}

/** A sentence for each thing that keeps this row out. */
export function problemTexts({ problems, repeats }: PlannedRow, sheet: Sheet): string[] {
  if (repeats !== undefined) return [t(`customers.import.repeats.${unitOf(sheet)}`, { number: repeats })];
  return problems.map(({ kind, role = 'name', text = '' }) =>
    t(`customers.import.problem.${kind}`, { column: t(`customers.import.role.${role}`), text }),
  );
}
