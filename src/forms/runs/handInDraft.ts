import { readPesos, typedPesos } from '../../domain/pesos';
import type { Run } from '../../domain/records';
import { ROAD_CATEGORY, type HandIn } from '../../domain/runs/remittance';
import type { RunSheet } from '../../domain/runs/runSheet';
import { readContainers, typedContainers, type TypedContainers } from '../containers/typedContainers';

/** A remittance as it is typed. */
export interface HandInDraft {
  cash: string;
  spent: string;
  spentCategory: string;
  note: string;
  /** Until they are counted, the full containers are those that should be on board. */
  broughtBack?: TypedContainers;
}

/** The cash starts blank, so that it is counted and not copied from what is expected. */
export function handInDraft({ handIn }: Run): HandInDraft {
  return {
    cash: handIn ? typedPesos(handIn.cashCentavos) : '',
    spent: handIn?.spentCentavos ? typedPesos(handIn.spentCentavos) : '',
    spentCategory: handIn?.spentCategory ?? ROAD_CATEGORY,
    note: handIn?.note ?? '',
  };
}

export function countedBack({ run, containers }: RunSheet, form: HandInDraft): TypedContainers {
  return form.broughtBack ?? typedContainers(run.broughtBack ?? containers.onBoard);
}

/** Undefined while an amount or a count is wrong. */
export function readHandIn(sheet: RunSheet, form: HandInDraft): HandIn | undefined {
  const cashCentavos = readPesos(form.cash);
  const spentCentavos = form.spent.trim() === '' ? 0 : readPesos(form.spent);
  const broughtBack = readContainers(countedBack(sheet, form));
  if (cashCentavos === undefined || spentCentavos === undefined || !broughtBack) return undefined;
  const { spentCategory, note } = form;
  return { runId: sheet.run.id, cashCentavos, spentCentavos, spentCategory, note: note.trim(), broughtBack };
}

/** Whether the form says anything that the run does not already hold. */
export function isUnsaved(sheet: RunSheet, form: HandInDraft): boolean {
  const [typed, saved] = [readHandIn(sheet, form), readHandIn(sheet, handInDraft(sheet.run))];
  if (typed || saved) return JSON.stringify(typed) !== JSON.stringify(saved);
  return form.cash + form.spent + form.note !== '' || form.broughtBack !== undefined;
}
