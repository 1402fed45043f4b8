import { readPesos, typedPesos } from '../../domain/pesos';
import type { Containers, ContainerType, Run } from '../../domain/records';
import { ROAD_CATEGORY, type HandIn } from '../../domain/runs/remittance';
import type { RunSheet } from '../../domain/runs/runSheet';
import { readContainers, typedContainers, type TypedContainers } from '../containers/typedContainers';

/** A remittance as it is typed. */
export interface HandInDraft {
  cash: string;
  spent: string;
  spentCategory: string;
  note: string;
  broughtBack: TypedContainers;
  emptiesBack: TypedContainers;
}

const typedCount = (counts: Containers | undefined): TypedContainers =>
  counts ? typedContainers(counts) : { gallon: '', slim: '' };

/** The cash and the counts start blank, so that they are counted and not copied from what is expected. */
export function handInDraft({ handIn, outdatedHandIn, broughtBack, emptiesBack }: Run): HandInDraft {
  // A change to the stops does not change what was spent, or the note.
  const { spentCentavos, spentCategory = ROAD_CATEGORY, note = '' } = handIn ?? outdatedHandIn ?? {};
  return {
    cash: handIn ? typedPesos(handIn.cashCentavos) : '',
    spent: spentCentavos ? typedPesos(spentCentavos) : '',
    spentCategory,
    note,
    broughtBack: typedCount(broughtBack),
    emptiesBack: typedCount(emptiesBack),
  };
}

/** Blank is "not counted". A type of which none should come back may stay blank beside the other. */
export function readCountBack(
  typed: TypedContainers,
  expected: Containers,
): { counts?: Containers; wrong: boolean } {
  const isBlank = (type: ContainerType): boolean => typed[type].trim() === '';
  if (isBlank('gallon') && isBlank('slim')) return { wrong: false };
  const textOf = (type: ContainerType): string => (isBlank(type) && expected[type] === 0 ? '0' : typed[type]);
  const counts = readContainers({ gallon: textOf('gallon'), slim: textOf('slim') });
  return { counts, wrong: !counts };
}

/** Undefined while an amount or a count is wrong. */
export function readHandIn({ run, containers }: RunSheet, form: HandInDraft): HandIn | undefined {
  const cashCentavos = readPesos(form.cash);
  const spentCentavos = form.spent.trim() === '' ? 0 : readPesos(form.spent);
  const full = readCountBack(form.broughtBack, containers.onBoard);
  const empty = readCountBack(form.emptiesBack, containers.empties);
  if (cashCentavos === undefined || spentCentavos === undefined || full.wrong || empty.wrong)
    return undefined;
  return {
    runId: run.id,
    cashCentavos,
    spentCentavos,
    spentCategory: form.spentCategory,
    note: form.note.trim(),
    broughtBack: full.counts,
    emptiesBack: empty.counts,
  };
}

/** Whether the form says anything that the run does not already hold. */
export function isUnsaved(sheet: RunSheet, form: HandInDraft): boolean {
  const [typed, saved] = [form, handInDraft(sheet.run)].map((draft) =>
    JSON.stringify(readHandIn(sheet, draft) ?? draft),
  );
  return typed !== saved;
}
