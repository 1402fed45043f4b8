import { expect, it } from 'vitest';

import { PAGE_SIZE, pageOf } from '../services/paging';
import { FIRST_PAGE, isSettled, NO_PAGES, pagesAround, settlePages, type Pages } from './pageWindow';

/** A list of ids, newest first, and a reader who scrolls it. */
function scrolledList(length: number) {
  let ids = Array.from({ length }, (_, index) => length - index);
  let held: Pages<number, number> = NO_PAGES;
  let wanted = FIRST_PAGE;
  let reads = 0;
  const settle = async () => {
    reads = 0;
    held = await settlePages(held, wanted, async (after = Infinity) => {
      reads++;
      return pageOf(ids.filter((id) => id < after).slice(0, PAGE_SIZE), (id) => id);
    });
    expect(isSettled(held, wanted)).toBe(true);
    return reads;
  };
  return {
    ids: () => ids,
    rows: () => held.pages.flatMap((page) => page.items),
    async scroll(from: number, to: number) {
      for (let row = from; row !== to; row += Math.sign(to - from)) {
        wanted = pagesAround(held, row, row + 12);
        if (!isSettled(held, wanted)) await settle();
      }
    },
    /** Gives the number of pages that were read again. */
    commit(change: (old: number[]) => number[]) {
      ids = change(ids);
      held = { ...held, freshFrom: held.pages.length };
      return settle();
    },
  };
}

it('reads at most two pages again after a save, however far the list was scrolled', async () => {
  const list = scrolledList(5000);
  await list.scroll(0, 3000);
  expect(await list.commit((ids) => ids.filter((id) => id !== 1995))).toBe(2);
  expect(list.rows().slice(2990, 3020)).toEqual(list.ids().slice(2990, 3020));
});

it('brings earlier rows up to date as they are scrolled back to, and lets go of those far below', async () => {
  const list = scrolledList(1000);
  await list.scroll(0, 500);
  await list.commit((ids) => [1001, ...ids.filter((id) => id % 7 !== 0)]);
  await list.scroll(500, 0);
  expect(list.rows().length).toBeLessThanOrEqual(3 * PAGE_SIZE);
  await list.scroll(0, 850);
  expect(list.rows()).toEqual(list.ids());
});

it('settles when the rows in view are gone, and on an empty list', async () => {
  const list = scrolledList(200);
  await list.scroll(0, 190);
  await list.commit(() => []);
  await list.scroll(190, 0);
  expect(list.rows()).toEqual([]);
});
