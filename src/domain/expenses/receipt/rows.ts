import { sumOf } from '../../quantity';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One run of recognised text. ML Kit may leave its box out. */
export type TextLine = { text: string } & Partial<Box>;
type Placed = { text: string } & Box;

/** Pairs are compared, so a page of prose is cut short. A long till roll has about 250 lines. */
const MAX_LINES = 600;
/** Up to about five degrees either way. */
const SLOPES = Array.from({ length: 37 }, (_, step) => (step - 18) / 200);

function isPlaced(line: TextLine): line is Placed {
  return [line.x, line.y, line.width, line.height].every(Number.isFinite);
}

function levelOf(line: Box, slope: number): number {
  return line.y + line.height / 2 - slope * (line.x + line.width / 2);
}

function sideBySide(a: Box, b: Box): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap < Math.min(a.width, b.width) / 2;
}

/** How far apart two lines sit vertically, in line heights. */
function gap(a: Box, b: Box, slope: number): number {
  return Math.abs(levelOf(a, slope) - levelOf(b, slope)) / Math.max(1, (a.height + b.height) / 2);
}

/** The tilt that best lines up the text. A steep one must be clearly better, as it can pair a label with the next row. */
function tiltOf(lines: readonly Placed[]): number {
  const pairs = lines.flatMap((a, index) =>
    lines
      .slice(index + 1)
      .filter((b) => gap(a, b, 0) < 2 && sideBySide(a, b))
      .map((b) => [a, b] as const),
  );
  const fit = (slope: number): number =>
    sumOf(pairs, ([a, b]) => Math.max(0, 0.4 - gap(a, b, slope))) * (1 - 5 * Math.abs(slope));
  const fits = SLOPES.map(fit);
  const best = Math.max(...fits);
  return best > 0 ? (SLOPES[fits.indexOf(best)] ?? 0) : 0;
}

/** The receipt's printed rows from the top. Recognition hands over a label and its amount separately. */
export function rowsOf(recognised: readonly TextLine[]): string[] {
  const lines = recognised.filter(({ text }) => text.trim()).slice(0, MAX_LINES);
  const placed = lines.filter(isPlaced);
  const slope = tiltOf(placed);
  const rows: Placed[][] = [];
  for (const line of placed.sort((a, b) => levelOf(a, slope) - levelOf(b, slope))) {
    const row = rows.at(-1);
    const joins =
      row?.every((other) => sideBySide(line, other)) && row.some((other) => gap(line, other, slope) < 0.5);
    if (row && joins) row.push(line);
    else rows.push([line]);
  }
  return [
    ...rows.map((row) => row.sort((a, b) => a.x - b.x)),
    ...lines.filter((line) => !isPlaced(line)).map((line) => [line]),
  ].map((row) => row.map(({ text }) => text.trim()).join('  '));
}
