export const PAGE_SIZE = 40;

/** Part of a long list. Pages follow a key, not an offset, so the last is as quick to read as the first. */
export interface Page<Item, Cursor> {
  items: Item[];
  /** Pass it as `after` for the next page. Left out on the last. */
  next?: Cursor;
}

export function pageOf<Item, Cursor>(items: Item[], cursorOf: (item: Item) => Cursor): Page<Item, Cursor> {
  const last = items[PAGE_SIZE - 1];
  return { items, next: last && cursorOf(last) };
}
