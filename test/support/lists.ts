import { utils, write } from 'xlsx';

type Rows = unknown[][];

export function workbookOf(tabs: Record<string, Rows>, { sharedStrings = true } = {}): Uint8Array {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(tabs))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(
    write(book, { type: 'array', bookSST: sharedStrings, compression: true }) as ArrayBuffer,
  );
}

export function csvOf(rows: Rows, separator = ','): string {
  const cell = (value: unknown): string => {
    const text = String(value ?? '');
    return text.includes(separator) || /["\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
  };
  return rows.map((row) => `${row.map(cell).join(separator)}\r\n`).join('');
}

/** A sheet of made-up customers with every column filled in, as a spreadsheet stores it. */
export function longList(customers: number): Rows {
  const rows = Array.from({ length: customers }, (_, index) => [
    `Suki Ibañez ${index}`,
    9_000_000_000 + index,
    `Purok ${index % 9}`,
    `Blk ${index % 40}, Lot ${index % 17}`,
    25.5 * ((index % 60) + 1),
    (index % 6) + 1,
    (index % 3) + 1,
  ]);
  return [['Name', 'Phone', 'Area', 'Address', 'Balance', 'Gallon', 'Slim'], ...rows];
}
