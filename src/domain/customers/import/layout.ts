import { localPhones } from '../phones';
import { headingCount, headingOf, NAME_PART, type ColumnRole, type Heading } from './headings';
import { TOP_ROWS, type Sheet, type SheetRow } from './sheet';

export interface Column {
  index: number;
  /** Empty when it has none. */
  heading: string;
  /** Its first cell that is not empty. */
  example: string;
  /** Left out, the column is not read. */
  role?: ColumnRole;
}

/** How a sheet is to be read. It starts as a guess, which the owner can change. */
export interface Layout {
  /** The index of the row of headings, or -1. */
  headerIndex: number;
  /** Those that have anything in them. */
  columns: Column[];
}

/** Figures cannot be joined as words can, so each comes from one column. */
const FIGURES: readonly ColumnRole[] = ['owed', 'gallon', 'slim'];

/** The index of the row of headings, or -1. */
export function findHeader(rows: readonly SheetRow[]): number {
  const top = rows.slice(0, TOP_ROWS);
  const counts = top.map(({ cells }) => headingCount(cells));
  const most = Math.max(0, ...counts);
  if (most >= 2) return counts.indexOf(most);
  // One word could be anybody's address, so alone only a heading for the names counts.
  return top.findIndex(({ cells }) => cells.some((cell) => headingOf(cell)?.role === 'name'));
}

/** A heading can take two rows, as when "Containers" stands over "Gallon" and "Slim". */
function headingsAt(rows: readonly SheetRow[], headerIndex: number, width: number): string[] {
  const [above = [], own = [], below = []] = [-1, 0, 1].map((step) => rows[headerIndex + step]?.cells);
  const onlyHeadings = (cells: string[]): boolean =>
    headingCount(cells) > 0 && cells.every((cell) => !cell.trim() || headingOf(cell));
  const namesHere = own.some((cell) => headingOf(cell)?.role === 'name');
  const other = namesHere ? (onlyHeadings(below) ? below : []) : above;
  return Array.from({ length: width }, (_, index) =>
    ((headingOf(other[index]) && !headingOf(own[index]) ? other[index] : own[index]) ?? '').trim(),
  );
}

function chosenRoles(headings: readonly (Heading | undefined)[]): (ColumnRole | undefined)[] {
  return headings.map((heading) => {
    if (!heading) return undefined;
    const { role, rank } = heading;
    const rivals = headings.filter((other) => other?.role === role) as Heading[];
    const bestRank = Math.min(...rivals.map((rival) => rival.rank));
    const isFirst = rivals.find((rival) => rival.rank === bestRank) === heading;
    if (role === 'phone' || isFirst) return role;
    if (role === 'area') return 'address';
    const joins = role === 'address' || (role === 'name' && rank === NAME_PART);
    return joins && rank === bestRank ? role : undefined;
  });
}

/** Where no heading says so, the phones are the column that looks like them, and the names the first of words. */
function guessByContent(columns: Column[], rows: readonly SheetRow[], hasHeader: boolean): void {
  const mostly =
    (test: (cell: string) => boolean) =>
    (column: Column): boolean => {
      const cells = rows.map((row) => row.cells[column.index]?.trim() ?? '').filter(Boolean);
      return !column.role && cells.filter(test).length * 2 > cells.length;
    };
  const phones = hasHeader
    ? undefined
    : columns.find(mostly((cell) => localPhones(cell).some((number) => number.length >= 10)));
  if (phones) phones.role = 'phone';
  const names = hasNames({ columns }) ? undefined : columns.find(mostly((cell) => /[a-zñ]{2}/i.test(cell)));
  if (names) names.role = 'name';
}

export function hasNames({ columns }: Pick<Layout, 'columns'>): boolean {
  return columns.some(({ role }) => role === 'name' || role === 'lastName' || role === 'business');
}

export function guessLayout({ rows }: Sheet): Layout {
  const headerIndex = findHeader(rows);
  const body = rows.slice(headerIndex + 1);
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const headings = headerIndex < 0 ? [] : headingsAt(rows, headerIndex, width);
  const columns = Array.from({ length: width }, (_, index): Column => ({
    index,
    heading: headings[index] ?? '',
    example: body.find(({ cells }) => cells[index]?.trim())?.cells[index]?.trim() ?? '',
  })).filter(({ example }) => example !== '');
  const roles = chosenRoles(columns.map(({ heading }) => headingOf(heading)));
  columns.forEach((column, place) => (column.role = roles[place]));
  guessByContent(columns, body.slice(0, TOP_ROWS), headerIndex >= 0);
  return { headerIndex, columns };
}

export function withRole(layout: Layout, index: number, role: ColumnRole | undefined): Layout {
  const takesOver = role !== undefined && FIGURES.includes(role);
  const columns = layout.columns.map((column) => {
    if (column.index === index) return { ...column, role };
    return takesOver && column.role === role ? { ...column, role: undefined } : column;
  });
  return { ...layout, columns };
}

/** The first tab that has headings, or else the first. */
export function likeliestSheet(sheets: readonly Sheet[]): number {
  return Math.max(
    0,
    sheets.findIndex(({ rows }) =>
      rows[findHeader(rows)]?.cells.some((cell) => headingOf(cell)?.role === 'name'),
    ),
  );
}
