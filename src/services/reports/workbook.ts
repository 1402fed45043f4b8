import type { CellObject, WorkSheet } from 'xlsx';

import { daysBetween, type Day } from '../../domain/days';
import { pesos } from '../../domain/pesos';
import { replaceNonCharacters } from '../../domain/text';

/** A cell, and how many characters wide it shows. Cells are given whole, so that xlsx guesses no type. */
export type Cell = CellObject & { width: number };
export type CellRow = (Cell | undefined)[];

export interface Tab {
  name: string;
  /** A sentence above the rows. It runs across the columns, so it does not widen the first. */
  intro?: string;
  /** Column titles, each with a filter button. */
  titles?: readonly string[];
  rows: CellRow[];
}

/** The most that Excel takes in one cell. */
const MAX_TEXT = 32_767;
const MAX_WIDTH = 70;
/** Room for a filter button, and for letters that are wider than a digit. */
const PADDING = 4;
/** Spreadsheets count days from here. */
const EPOCH = '1899-12-30';
/** xlsx writes no cell styles, so number formats do the spacing. This one leaves a letter's width blank. */
const GAP = '_W';

export function text(value: string | null | undefined): Cell | undefined {
  if (!value) return undefined;
  // In this format "_x0041_" stands for "A", unless its first underscore is escaped.
  const literal = value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').slice(0, MAX_TEXT);
  return { t: 's', v: replaceNonCharacters(literal, '\ufffd'), z: '@', width: value.length };
}

export function whole(value: number): Cell {
  return { t: 'n', v: value, z: `0${GAP}`, width: String(value).length };
}

export function money(centavos: number): Cell {
  return { t: 'n', v: centavos / 100, z: `"₱"#,##0.00${GAP}`, width: pesos(centavos).length };
}

/** A day number, not a Date, which xlsx would shift by the time zone. */
export function date(day: Day): Cell {
  return { t: 'n', v: daysBetween(EPOCH, day), z: `yyyy\\-mm\\-dd${GAP}`, width: day.length };
}

/** A title stands at the right of its column when the figures under it do. */
function titleRow(titles: readonly string[], [first]: readonly CellRow[]): CellRow {
  return titles
    .map(text)
    .map((cell, column) => (cell && first?.[column]?.t === 'n' ? { ...cell, z: `* @${GAP}` } : cell));
}

function columnWidths(rows: readonly CellRow[]): WorkSheet['!cols'] {
  const widths: number[] = [];
  for (const row of rows)
    row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, cell?.width ?? 0)));
  return widths.map((width) => ({ wch: Math.min(MAX_WIDTH, width + PADDING) }));
}

export async function writeWorkbook(tabs: readonly Tab[]): Promise<Uint8Array> {
  const { utils, write } = await import('xlsx');
  const book = utils.book_new();
  for (const { name, intro, titles, rows } of tabs) {
    const above: CellRow[] = intro ? [[text(intro)], []] : [];
    const table = titles ? [titleRow(titles, rows), ...rows] : rows;
    const sheet = utils.aoa_to_sheet(above.concat(table), { dense: true } as object);
    sheet['!cols'] = columnWidths(table);
    if (titles) {
      const last = { r: above.length + rows.length, c: titles.length - 1 };
      sheet['!autofilter'] = { ref: utils.encode_range({ r: above.length, c: 0 }, last) };
    }
    utils.book_append_sheet(book, sheet, name);
  }
  // Shared strings are the only kind of text that Apple's Numbers and Quick Look read.
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(book, options) as ArrayBuffer);
}
