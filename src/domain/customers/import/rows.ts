import type { Containers } from '../../records';
import { fold, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../text';
import { readHeld, readOwed, readPhone, readWords, tidy, type CellProblem, type Reading } from './cells';
import { headingCount, headingOf, type ColumnRole } from './headings';
import type { Layout } from './layout';
import { TOP_ROWS, type Sheet, type SheetRow } from './sheet';

export interface Person {
  name: string;
  phone?: string;
  area?: string;
  addressNote?: string;
  openingCentavos: number;
  openingContainers: Containers;
}

export interface Problem {
  kind: CellProblem | 'noName' | 'extraCells';
  role?: ColumnRole;
  /** The start of the cell at fault. */
  text?: string;
}

/** A row with a problem is not imported at all, so that the mended file can bring it in whole. */
export interface ImportRow {
  number: number;
  /** As much as could be read. */
  person: Person;
  problems: Problem[];
}

const QUOTED_LENGTH = 40;
/** "Total Gas Station" is a customer, so only these words may follow. */
const TOTAL =
  /^(?:grand |sub[ -]?)?(?:totals?|kabuuan|kabuuang|kabuoan|suma|sum|lahat)(?: (?:ng |na )?(?:utang|balance|amount|owed|due|receivables?|customers?|lahat|total))*[ :.=>-]*$/;
const UNIT = /^[([]?(?:₱|php|pesos?|pcs|qty)[)\]]?$/i;

const isTotal = (text: string): boolean => text.length <= QUOTED_LENGTH && TOTAL.test(fold(text));

/** A comma that was typed without quotes, as in 1,250, pushes the rest of its row one cell to the right. */
function spillTest({ rows, separator }: Sheet, headerIndex: number): (row: SheetRow) => boolean {
  const headings = rows[headerIndex]?.cells.length;
  if (separator !== ',' || headings === undefined) return () => false;
  const shortest = Math.min(
    ...rows.slice(headerIndex + 1, headerIndex + TOP_ROWS).map(({ cells }) => cells.length),
  );
  return ({ cells }) =>
    cells.length > Math.max(headings, shortest) || cells.slice(headings).some((cell) => cell.trim());
}

function readRow(number: number, textOf: (role: ColumnRole) => string[], decimalComma: boolean): ImportRow {
  const problems: Problem[] = [];
  function take<Value>(
    role: ColumnRole,
    text: string,
    read: (text: string) => Reading<Value>,
  ): Value | undefined {
    const reading = read(text);
    if (!reading.problem) return reading.value;
    problems.push({ kind: reading.problem, role, text: text.slice(0, QUOTED_LENGTH) });
    return undefined;
  }
  const words = (role: ColumnRole, text: string, max = MAX_NAME_LENGTH): string | undefined =>
    take(role, text, () => readWords(text, max));
  const held = (role: 'gallon' | 'slim'): number => take(role, textOf(role).join(), readHeld) ?? 0;

  const name = [...textOf('name'), ...textOf('lastName')].join(' ') || textOf('business').join(' ');
  if (!name) problems.push({ kind: 'noName' });
  const phones = new Set(textOf('phone').map((text) => take('phone', text, readPhone)));
  const person = {
    name: words('name', name) ?? '',
    phone: words('phone', [...phones].filter(Boolean).join(' / ')),
    area: words('area', textOf('area').join(', ')),
    addressNote: words('address', textOf('address').join(', '), MAX_NOTE_LENGTH),
    openingCentavos: take('owed', textOf('owed').join(), (text) => readOwed(text, decimalComma)) ?? 0,
    openingContainers: { gallon: held('gallon'), slim: held('slim') },
  };
  return { number, person, problems };
}

/** Whether a row is part of the sheet's frame and stands for nobody: more headings, units, a total or unused zeros. */
function isFrame({ person, problems }: ImportRow, cells: readonly string[]): boolean {
  const { name, phone, area, addressNote, openingCentavos, openingContainers: held } = person;
  if (name) return isTotal(name) || (headingOf(name) !== undefined && headingCount(cells) >= 2);
  if (cells.some((cell) => isTotal(cell.trim()))) return true;
  const headingsOnly = problems.every(
    ({ kind, text = '' }) => kind === 'noName' || UNIT.test(text) || headingOf(text),
  );
  return headingsOnly && !(phone || area || addressNote || openingCentavos || held.gallon || held.slim);
}

/** Everyone on a sheet, with what stands in the way of importing each. */
export function readRows(sheet: Sheet, { headerIndex, columns }: Layout): ImportRow[] {
  const spills = spillTest(sheet, headerIndex);
  const indexes: Partial<Record<ColumnRole, number[]>> = {};
  for (const { role, index } of columns) if (role) (indexes[role] ??= []).push(index);
  return sheet.rows.slice(headerIndex + 1).flatMap((source) => {
    const textOf = (role: ColumnRole): string[] =>
      (indexes[role] ?? []).map((index) => tidy(source.cells[index] ?? '')).filter(Boolean);
    // Spreadsheets put semicolons between cells where the comma is the decimal mark.
    const row = readRow(source.number, textOf, sheet.separator === ';');
    if (isFrame(row, source.cells)) return [];
    return spills(source) ? { ...row, problems: [{ kind: 'extraCells' as const }] } : row;
  });
}
