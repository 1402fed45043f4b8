import { demand } from '../../refusal';

export const MAX_ROWS = 20_000;
/** Of a file, and of a workbook once it is unpacked. */
export const MAX_MEGABYTES = 20;
/** Cells further right are not read. */
export const MAX_COLUMNS = 200;
/** Headings are looked for among this many of the first rows that are not empty. */
export const TOP_ROWS = 30;

export interface SheetRow {
  /** As the user's spreadsheet numbers it, or a contact's place in its file. */
  number: number;
  cells: string[];
}

/** A list from any kind of file, as text, without its empty rows. */
export interface Sheet {
  kind: 'text' | 'workbook' | 'contacts';
  /** A workbook's tab. */
  name?: string;
  /** What stands between the cells of a text file. */
  separator?: string;
  rows: SheetRow[];
}

export function checkBytes(bytes: number): void {
  demand(bytes <= MAX_MEGABYTES * 1024 * 1024, 'importTooLarge', { max: MAX_MEGABYTES });
}

export function checkRows(rows: number): void {
  demand(rows <= MAX_ROWS, 'importTooManyRows');
}

/** Adds a row unless it is empty, and stops a reader as soon as the list is certain to be too long. */
export function addRow(rows: SheetRow[], number: number, cells: string[]): void {
  if (cells.some((cell) => cell.trim() !== '')) rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
  checkRows(rows.length - TOP_ROWS);
}
