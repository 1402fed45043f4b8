import { addRow, MAX_COLUMNS, type Sheet, type SheetRow } from '../../../domain/customers/import/sheet';
import { addDays } from '../../../domain/days';
import { demand, refuse } from '../../../domain/refusal';
import type { FileSource } from '../../devices';
import { openParts, tagsIn, walk, type Attributes } from './xlsxParts';

// The xlsx package has known faults in reading, and read-excel-file unpacks in a Worker, which Hermes lacks.

/** Spreadsheets count days from here. */
const EPOCH = '1899-12-30';
const LAST_DAY = 73_000;

interface Workbook {
  strings: string[];
  /** For each style, whether it shows a number as a date. */
  dateStyles: boolean[];
}

/** In this format "_x000D_" stands for that character. */
function unescape(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Calls back at the end of each `item` tag with the text of its parts, such as a cell's value and formula. */
function eachItem(
  xml: string,
  item: string,
  take: (parts: Record<string, string>, attributes: Attributes) => void,
  onRow?: (attributes: Attributes) => void,
): void {
  let parts: Record<string, string> = {};
  let own: Attributes = {};
  let inside: string | undefined;
  // A pronunciation guide has text of its own, which is not the cell's.
  let inGuide = false;
  walk(xml, {
    open(tag, attributes) {
      if (tag === item) [parts, own] = [{}, attributes()];
      else if (tag === 'v' || tag === 't' || tag === 'f') inside = tag;
      else if (tag === 'row') onRow?.(attributes());
      else if (tag === 'rPh') inGuide = true;
    },
    text(text) {
      if (inside && !inGuide) parts[inside] = (parts[inside] ?? '') + text;
    },
    close(tag) {
      inside = undefined;
      if (tag === item) take(parts, own);
      else if (tag === 'rPh') inGuide = false;
    },
  });
}

function dateStylesIn(xml: string): boolean[] {
  const codes = new Map(tagsIn(xml, 'numFmt').map((format) => [format.numFmtId, format.formatCode]));
  const styles: boolean[] = [];
  let forCells = false;
  walk(xml, {
    open(tag, attributes) {
      if (tag === 'cellXfs') forCells = true;
      if (tag !== 'xf' || !forCells) return;
      const id = attributes().numFmtId;
      const code = codes
        .get(id)
        ?.slice(0, 255)
        .replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
      styles.push(code === undefined ? /^(?:1[4-7]|22)$/.test(id ?? '') : /[dy]/i.test(code));
    },
    close: (tag) => void (tag === 'cellXfs' && (forCells = false)),
  });
  return styles;
}

function cellText(
  { v, t, f }: Record<string, string>,
  { t: type = 'n', s }: Attributes,
  book: Workbook,
): string {
  if (type === 'inlineStr') return unescape(t ?? '');
  // A formula that was never worked out must not pass for nothing owed.
  if (v === undefined) return f && type !== 'str' ? `=${f}` : '';
  if (type === 's') return book.strings[Number(v)] ?? refuse('importDamaged');
  if (type === 'b') return v === '1' ? 'TRUE' : 'FALSE';
  if (type !== 'n') return unescape(v);
  const value = Number(v);
  if (book.dateStyles[Number(s)] && value > 0 && value < LAST_DAY) return addDays(EPOCH, Math.floor(value));
  // A sum in binary can end in …0000002.
  return String(Number(value.toFixed(6)));
}

function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) column = column * 26 + address.charCodeAt(at) - 64;
  return column - 1;
}

function rowsIn(xml: string, book: Workbook): SheetRow[] {
  const rows: SheetRow[] = [];
  let [number, column] = [0, -1];
  let cells: string[] = [];
  eachItem(
    xml,
    'c',
    (parts, attributes) => {
      column = attributes.r ? columnOf(attributes.r) : column + 1;
      const text = column < MAX_COLUMNS ? cellText(parts, attributes, book) : '';
      if (!text) return;
      while (cells.length < column) cells.push('');
      cells[column] = text;
    },
    ({ r }) => {
      addRow(rows, number, cells);
      [number, column, cells] = [Number(r) || number + 1, -1, []];
    },
  );
  addRow(rows, number, cells);
  return rows;
}

/** Every tab of an .xlsx that is not hidden. */
export async function readWorkbook(source: FileSource): Promise<Sheet[]> {
  const part = await openParts(source);
  const tabs = tagsIn(await part('xl/workbook.xml'), 'sheet');
  demand(tabs.length > 0, 'importNotAList');
  const links = tagsIn(await part('xl/_rels/workbook.xml.rels'), 'Relationship');
  const unread = new Set(links.map((link) => link.Target));
  const linked = async (test: (link: Attributes) => unknown): Promise<string> => {
    const target = links.find(test)?.Target;
    // Each part is read once, so that the limit on the unpacked size bounds the work too.
    if (!target || !unread.delete(target)) return '';
    return (await part(target.startsWith('/') ? target.slice(1) : `xl/${target}`)) || refuse('importDamaged');
  };

  const strings: string[] = [];
  eachItem(await linked((link) => link.Type?.endsWith('/sharedStrings')), 'si', ({ t = '' }) =>
    strings.push(unescape(t)),
  );
  const book = { strings, dateStyles: dateStylesIn(await linked((link) => link.Type?.endsWith('/styles'))) };
  const sheets: Sheet[] = [];
  for (const { name, id, state = 'visible' } of tabs) {
    if (state === 'visible')
      sheets.push({ kind: 'workbook', name, rows: rowsIn(await linked((link) => link.Id === id), book) });
  }
  return sheets;
}
