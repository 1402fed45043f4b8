import { demand } from '../../domain/refusal';
import { joinBytes, type Take } from '../backup/zip/bytes';
import { EVERY_FORMAT, rowsXml, SharedStrings, stylesOf } from './sheetXml';
import { writeWorkbook, type CellRow, type Tab } from './workbook';

/** Few enough that a tap never waits long for a page, also without a JIT. */
export const ROWS_A_PAGE = 60;

/** Gives ROWS_A_PAGE rows, or fewer for the last page. */
export type NextPage = () => Promise<CellRow[]>;
export type PagedTab = Omit<Tab, 'rows'> & { nextPage: NextPage };

/** The most that Excel takes in one tab. */
const MAX_ROWS = 1_048_576;
/** A number that does not fit shows as ###, and a later page may hold a larger one than the first. */
const NUMBER_WIDTH = 10;
/** A page packs to a few kilobytes, and each write to a file is slow. */
const PIECES_A_WRITE = 50;
/** A zip holds no date before 1980, which a device's clock can be. */
const PART_DATE = '2000-01-01T12:00';
const STRINGS_PART = 'xl/sharedStrings.xml';
const BOOK_PART = 'xl/workbook.xml';

type Put = (xml: string) => Promise<void>;

const isLong = (firstPage: readonly CellRow[]): boolean => firstPage.length === ROWS_A_PAGE;

/** Two rows that stand in for a long tab's own. From one xlsx takes the widths, and from the other the styles. */
function standIns(firstPage: readonly CellRow[]): CellRow[] {
  const widest: CellRow = [];
  for (const row of firstPage)
    row.forEach((cell, column) => {
      const width = Math.max(cell?.width ?? 0, cell?.t === 'n' ? NUMBER_WIDTH : 0);
      if (cell && width > (widest[column]?.width ?? 0)) widest[column] = { ...cell, width };
    });
  return [Array.from(widest), EVERY_FORMAT];
}

/** Writes a long tab with its own rows in place of the stand-ins. Gives the number of its last row. */
async function writeSheet(
  xml: string,
  firstPage: CellRow[],
  nextPage: NextPage,
  strings: SharedStrings,
  put: Put,
): Promise<number> {
  // The optional dimension comes before the rows, when their number is not known yet.
  const [start = '', end = ''] = xml.replace(/<dimension [^>]*>/, '').split('</sheetData>');
  const above = start.split(/(?=<row )/);
  const [widths = '', formats = ''] = above.splice(-2);
  const styles = stylesOf(formats);
  let lastRow = Number(/\d+/.exec(widths)?.[0]) - 1;
  await put(above.join(''));
  for (let page = firstPage; page.length > 0; page = await nextPage()) {
    demand(lastRow + page.length <= MAX_ROWS, 'reportTooLong');
    await put(rowsXml(page, lastRow + 1, styles, strings));
    lastRow += page.length;
  }
  await put(`</sheetData>${end.replace(/(ref="A\d+:[A-Z]+)\d+/g, (_, range: string) => range + lastRow)}`);
  return lastRow;
}

/** The workbook names each tab's filtered range a second time. */
function withLastRows(xml: string, lastRows: ReadonlyMap<number, number>): string {
  return xml.replace(
    /(localSheetId="(\d+)"[^<]*:[$A-Z]+)(\d+)</g,
    (_, range: string, tab: string, row: string) => `${range}${lastRows.get(Number(tab)) ?? row}<`,
  );
}

/**
 * xlsx makes the workbook, but it holds every cell in memory and cannot pause. So it gets only the short tabs whole,
 * and the rows of the others are put in while its parts are packed. `rest` is awaited after each small step.
 */
export async function streamWorkbook(
  tabs: readonly PagedTab[],
  write: Take,
  rest: () => Promise<void>,
): Promise<void> {
  const { strFromU8, unzipSync, Zip, ZipDeflate } = await import('fflate');
  const begun: (PagedTab & { firstPage: CellRow[] })[] = [];
  for (const tab of tabs) {
    await rest();
    begun.push({ ...tab, firstPage: await tab.nextPage() });
  }
  // Loading xlsx is a step of its own.
  await import('xlsx');
  await rest();
  const parts = unzipSync(
    await writeWorkbook(
      begun.map(({ firstPage, ...tab }) => ({
        ...tab,
        rows: isLong(firstPage) ? standIns(firstPage) : firstPage,
      })),
    ),
  );
  const xmlOf = (name: string): string => strFromU8(parts[name] as Uint8Array);
  const strings = new SharedStrings(xmlOf(STRINGS_PART));
  const lastRows = new Map<number, number>();

  // These come after the other parts, and in this order, as each needs what is written before it.
  const filled = new Map<string, (put: Put) => Promise<unknown>>();
  for (const [index, { firstPage, nextPage }] of begun.entries()) {
    const name = `xl/worksheets/sheet${index + 1}.xml`;
    if (isLong(firstPage))
      filled.set(name, async (put) =>
        lastRows.set(index, await writeSheet(xmlOf(name), firstPage, nextPage, strings, put)),
      );
  }
  filled.set(STRINGS_PART, (put) => strings.write(put));
  filled.set(BOOK_PART, (put) => put(withLastRows(xmlOf(BOOK_PART), lastRows)));

  // The backup's writer makes a compressor for each piece, which for pieces this small is tens of megabytes of garbage.
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pieces.push(bytes);
  });
  const encoder = new TextEncoder();
  const asMade = Object.keys(parts).filter((name) => !filled.has(name));
  for (const name of [...asMade.sort(), ...filled.keys()]) {
    const entry = Object.assign(new ZipDeflate(name, { level: 1, mem: 4 }), { mtime: PART_DATE });
    zip.add(entry);
    const put: Put = async (xml) => {
      await rest();
      entry.push(encoder.encode(xml));
      if (pieces.length > PIECES_A_WRITE) await write(joinBytes(pieces.splice(0)));
      await rest();
    };
    await (filled.get(name)?.(put) ?? put(xmlOf(name)));
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await write(joinBytes(pieces));
}
