import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';

import { readingAhead } from './readingAhead';

describe('readingAhead', () => {
  it('takes the parts in order, each while the next is read', async () => {
    const log: string[] = [];
    await readingAhead<number>(
      async (last = 0) => (log.push(`read after ${last}`), last < 2 ? last + 1 : undefined),
      (part) => pause(1).then(() => void log.push(`took ${part}`)),
    );
    expect(log).toEqual(['read after 0', 'read after 1', 'took 1', 'read after 2', 'took 2']);
  });

  it.each(['read', 'take'])('leaves nothing under way when a %s fails', async (failing) => {
    let underWay = 0;
    const step = async (name: string) => {
      if (name === failing) throw new Error(name);
      underWay++;
      await pause(5);
      underWay--;
    };
    const work = readingAhead<number>(
      async (last) => (last ? step('read').then(() => 2) : 1),
      () => step('take'),
    );
    await expect(work).rejects.toThrow(failing);
    expect(underWay).toBe(0);
  });
});
