import { describe, expect, it } from 'vitest';

import { byArea } from './customers/byArea';
import { moved, rearranged } from './sorting';

describe('putting stops in order', () => {
  it('moves one stop down or up', () => {
    expect(moved(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
    expect(moved(['a', 'b', 'c'], 2, 1)).toEqual(['a', 'c', 'b']);
  });

  it('rearranges a route without adding, losing or repeating anyone', () => {
    expect(rearranged([1, 2, 3, 4], [4, 9, 1, 4, 3])).toEqual([4, 2, 1, 3]);
  });

  it('groups areas however they were spelled, with no area last', () => {
    const groups = byArea(['Santo Niño', undefined, 'Poblacion', 'santo nino'], (area) => area);
    expect(groups.map(({ area, members }) => [area, members.length])).toEqual([
      ['Poblacion', 1],
      ['Santo Niño', 2],
      [undefined, 1],
    ]);
  });
});
