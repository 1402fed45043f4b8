import { levelOf, printHeightOf, sideBySide, tiltsOf, type Box, type Tilt } from './tilt';

/** One run of recognised text. ML Kit may leave its box out. */
export type TextLine = { text: string } & Partial<Box>;
type Placed = { text: string } & Box;

/** The receipt's printed rows from the top, supposing one tilt. */
export interface Layout {
  rows: string[];
  /** How well the rows line up, where the best layout has 1. */
  fit: number;
}

/** Pairs are compared, so a page of prose is cut short. A long till roll has about 250 lines. */
const MAX_LINES = 600;
const MAX_LINE_LENGTH = 300;

function isPlaced(line: TextLine): line is Placed {
  return [line.x, line.y, line.width, line.height].every(Number.isFinite);
}

function rowsAt(tilt: Tilt, lines: readonly Placed[]): Placed[][] {
  const usual = printHeightOf(lines);
  const heightOf = ({ width, height }: Box): number =>
    Math.max(Math.min(height, usual), height - Math.abs(tilt.slope) * width);
  const areLevel = (a: Box, b: Box): boolean =>
    Math.abs(levelOf(a, tilt) - levelOf(b, tilt)) < (heightOf(a) + heightOf(b)) / 4;
  const rows: Placed[][] = [];
  for (const line of [...lines].sort((a, b) => levelOf(a, tilt) - levelOf(b, tilt))) {
    const row = rows.at(-1);
    const joins =
      row?.every((other) => sideBySide(line, other)) && row.some((other) => areLevel(line, other));
    if (row && joins) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** One or more, the best fit first. Recognition hands over a label and its amount separately. */
export function layoutsOf(recognised: readonly TextLine[]): Layout[] {
  const lines = recognised.filter(({ text }) => text.trim()).slice(0, MAX_LINES);
  const placed = lines.filter(isPlaced);
  const loose = lines.filter((line) => !isPlaced(line)).map((line) => [line]);
  return tiltsOf(placed).map((tilt) => ({
    fit: tilt.fit,
    rows: [...rowsAt(tilt, placed), ...loose].map((row) =>
      row.map(({ text }) => text.trim().slice(0, MAX_LINE_LENGTH)).join('  '),
    ),
  }));
}
