import type { Page } from '../services/paging';

// A save reads again only the pages near the rows in view, however far the list was scrolled. Pages above them
// stay as they were until they are scrolled back to, and pages far below them are dropped.

export interface Pages<Item, Cursor> {
  pages: Page<Item, Cursor>[];
  /** Pages before this one were read before the last commit. */
  freshFrom: number;
}

/** The first and the last page that must be up to date. */
export interface Wanted {
  from: number;
  to: number;
}

/** Rows this near to those in view count as in view. */
const MARGIN_ROWS = 10;
const SPARE_PAGES = 2;

export const NO_PAGES = { pages: [], freshFrom: 0 };
export const FIRST_PAGE: Wanted = { from: 0, to: 0 };

export function pagesAround({ pages }: Pages<unknown, unknown>, first: number, last: number): Wanted {
  const pageOf = (row: number): number => {
    let rows = 0;
    const index = pages.findIndex(({ items }) => (rows += items.length) > row);
    return index < 0 ? pages.length : index;
  };
  return { from: pageOf(first - MARGIN_ROWS), to: pageOf(last + MARGIN_ROWS) };
}

function isShortOf({ to }: Wanted, pages: Page<unknown, unknown>[]): boolean {
  return pages.length === 0 || (pages.length <= to && pages.at(-1)?.next !== undefined);
}

export function isSettled({ pages, freshFrom }: Pages<unknown, unknown>, wanted: Wanted): boolean {
  return freshFrom <= wanted.from && !isShortOf(wanted, pages) && pages.length <= wanted.to + 1 + SPARE_PAGES;
}

/** Each page is read from the end of the one before it, so no row falls between two. */
export async function settlePages<Item, Cursor>(
  held: Pages<Item, Cursor>,
  wanted: Wanted,
  readPage: (after: Cursor | undefined) => Promise<Page<Item, Cursor>>,
): Promise<Pages<Item, Cursor>> {
  const from = Math.min(wanted.from, Math.max(0, held.pages.length - 1));
  const stale = from < held.freshFrom;
  const pages = held.pages.slice(0, stale ? from : wanted.to + 1 + SPARE_PAGES);
  while (isShortOf(wanted, pages)) pages.push(await readPage(pages.at(-1)?.next));
  return { pages, freshFrom: stale ? from : held.freshFrom };
}
