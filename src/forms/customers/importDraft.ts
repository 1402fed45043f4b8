import { guessLayout, hasNames, type Layout } from '../../domain/customers/import/layout';
import { planImport, type Known, type PlannedRow } from '../../domain/customers/import/plan';
import { readRows } from '../../domain/customers/import/rows';
import type { Sheet } from '../../domain/customers/import/sheet';

/** What the owner has chosen so far about a list. */
export interface ImportDraft {
  sheet: Sheet;
  layout: Layout;
  /** The numbers of the rows to leave out. */
  unticked: ReadonlySet<number>;
}

export function startDraft(sheet: Sheet): ImportDraft {
  return { sheet, layout: guessLayout(sheet), unticked: new Set() };
}

export function toggled(draft: ImportDraft, number: number): ImportDraft {
  const unticked = new Set(draft.unticked);
  if (!unticked.delete(number)) unticked.add(number);
  return { ...draft, unticked };
}

const LISTED_FIRST: Record<PlannedRow['fate'], number> = { problem: 0, repeated: 0, new: 1, known: 2 };

/** Problems first, then those to add, then those who are there already. */
export function previewRows(sheet: Sheet, layout: Layout, known: readonly Known[]): PlannedRow[] {
  if (!hasNames(layout)) return [];
  return planImport(readRows(sheet, layout), known).sort(
    (a, b) => LISTED_FIRST[a.fate] - LISTED_FIRST[b.fate] || a.number - b.number,
  );
}
