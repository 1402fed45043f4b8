import { sumOf } from '../../quantity';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Tilt {
  slope: number;
  /** Where along a line its box gives its height on the page: at its middle (0.5), or at its start (0). */
  anchor: number;
  /** How well it lines up the text, where the best has 1. */
  fit: number;
}

/** About 17 degrees. */
const MAX_SLOPE = 0.3;
const SLOPES = Array.from({ length: 121 }, (_, step) => ((step - 60) / 60) * MAX_SLOPE);
/** Lines further apart than this, in line heights, add nothing to a fit. */
const NEAR = 0.4;
const MIN_FIT = 0.55;
const MAX_TILTS = 6;

export function levelOf(line: Box, { slope, anchor }: Tilt): number {
  return line.y + line.height / 2 - slope * (line.x + line.width * anchor);
}

export function sideBySide(a: Box, b: Box): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap < Math.min(a.width, b.width) / 2;
}

/** The height of ordinary print. The box around a leaning line grows with its width, so the narrow ones tell. */
export function printHeightOf(lines: readonly Box[]): number {
  const narrow = [...lines].sort((a, b) => a.width - b.width).slice(0, Math.ceil(lines.length / 2));
  const heights = narrow.map(({ height }) => height).sort((a, b) => a - b);
  return Math.max(1, heights[heights.length >> 1] ?? 1);
}

/** The slopes that line up the text better than their neighbours do. */
function peaksOf(lines: readonly Box[], anchor: number): Tilt[] {
  const unit = printHeightOf(lines);
  const pairs = lines.flatMap((a, index) =>
    lines.slice(index + 1).flatMap((b) => {
      const down = b.y - a.y + (b.height - a.height) / 2;
      const across = b.x - a.x + (b.width - a.width) * anchor;
      const canMeet = Math.abs(down) < Math.abs(across) * MAX_SLOPE + unit * NEAR && sideBySide(a, b);
      return canMeet ? [{ down, across }] : [];
    }),
  );
  return SLOPES.map((slope) => {
    const fit = sumOf(pairs, ({ down, across }) =>
      Math.max(0, NEAR - Math.abs(down - slope * across) / unit),
    );
    // Most photos are nearly level.
    return { slope, anchor, fit: fit * (1 - Math.abs(slope) / 2) };
  }).filter(({ fit }, at, all) => fit > (all[at - 1]?.fit ?? 0) && fit >= (all[at + 1]?.fit ?? 0));
}

/**
 * The tilts that line up the text, the best first. There can be several, because rows are evenly spaced: a label
 * lines up nearly as well with the amount of the next row.
 */
export function tiltsOf(lines: readonly Box[]): Tilt[] {
  const peaks = [...peaksOf(lines, 0.5), ...peaksOf(lines, 0)].sort((a, b) => b.fit - a.fit);
  const best = peaks[0]?.fit;
  if (best === undefined) return [{ slope: 0, anchor: 0.5, fit: 1 }];
  return peaks
    .map((peak) => ({ ...peak, fit: peak.fit / best }))
    .filter(({ fit }) => fit >= MIN_FIT)
    .slice(0, MAX_TILTS);
}
