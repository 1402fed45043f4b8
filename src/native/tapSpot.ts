/** A second tap this soon after the first is the same tap. */
export const DOUBLE_TAP_MS = 500;

/** How far a finger strays between the two taps of a double tap. Controls' centres are further apart. */
export const SPOT_RADIUS = 20;

export interface Spot {
  x: number;
  y: number;
}

export function isSameSpot(first: Spot, second: Spot): boolean {
  return Math.abs(first.x - second.x) < SPOT_RADIUS && Math.abs(first.y - second.y) < SPOT_RADIUS;
}
