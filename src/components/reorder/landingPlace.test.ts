import { describe, expect, it } from 'vitest';

import { landingPlace } from './landingPlace';

describe('dragging', () => {
  it.each([
    [0, 1],
    [30, 1],
    [31, 2],
    [5000, 3],
    [-50, 1],
    [-51, 0],
    [-5000, 0],
  ])('lands a row dragged %i px at place %i, among rows of unequal height', (distance, place) =>
    expect(landingPlace([100, 60, 60, 80], 1, distance)).toBe(place),
  );
});
