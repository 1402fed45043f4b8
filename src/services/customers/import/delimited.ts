import Papa from 'papaparse';

import { headingCount } from '../../../domain/customers/import/headings';
import {
  addRow,
  checkRows,
  MAX_COLUMNS,
  TOP_ROWS,
  type Sheet,
  type SheetRow,
} from '../../../domain/customers/import/sheet';
import { demand } from '../../../domain/refusal';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64_000;
/** Empty rows do not count as customers, but there cannot be millions of them. */
const LINES_A_ROW = 5;

/** Papaparse goes by the first ten lines, so a title above the headings misleads it. */
function guessSeparator(text: string): string {
  const trials = SEPARATORS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: TOP_ROWS, skipEmptyLines: true } as const;
    const rows = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), options).data;
    const headings = Math.max(0, ...rows.map((cells) => headingCount(cells.slice(0, MAX_COLUMNS))));
    const split = rows.filter((cells) => cells.length > 1);
    const headingsSplit = split.some((cells) => headingCount(cells.slice(0, MAX_COLUMNS)) > 0);
    // Under a lone heading, a comma is part of a name such as "Cruz, Jose".
    return { delimiter, headings, split: headings > 0 && !headingsSplit ? 0 : split.length };
  });
  return trials.sort((a, b) => b.headings - a.headings || b.split - a.split)[0]?.delimiter ?? ',';
}

/** Puts right two things that people type: a space before a quoted cell, and a cell that starts with a "nickname". */
function mendQuotes(text: string, separator: string): string {
  return text
    .replace(new RegExp(`([${separator}]) +(?="(?!"[^${separator}\\n]))`, 'g'), '$1')
    .replace(
      new RegExp(`(^|[${separator}])"([^"${separator}\\n]+)"(?= *[^"${separator}\\s])`, 'gm'),
      '$1“$2”',
    );
}

/** A spreadsheet may save a million rows of bare separators under the last customer. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\n '.includes(text.charAt(end - 1))) end--;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** A CSV with any usual separator, or cells copied from a spreadsheet. Lines must end in \n. */
export function readDelimited(whole: string): Sheet {
  // Excel's own note of the separator, and the fence around text that is copied from a chat.
  const text = withoutEmptyEnd(whole)
    .replace(/^sep=.\n/i, '')
    .replace(/^```\w*$/gm, '');
  const separator = guessSeparator(text);
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(mendQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step: ({ data, errors }) => {
      // An open quote would swallow the rows under it.
      demand(errors.length === 0, 'importBrokenQuote', { row: ++number });
      checkRows(number / LINES_A_ROW);
      addRow(rows, number, data);
    },
  });
  return { kind: 'text', separator, rows };
}
