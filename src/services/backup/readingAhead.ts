/**
 * Takes each part while the next is being read, so that SQLite or the disk works beside the script. `read` is given
 * the part before, and gives undefined after the last. One read is under way at a time, and none once this has ended.
 */
export async function readingAhead<Part>(
  read: (last: Part | undefined) => Promise<Part | undefined>,
  take: (part: Part) => Promise<void>,
): Promise<void> {
  for (let part: Part | undefined = await read(undefined); part !== undefined;) {
    const [next, taken]: [PromiseSettledResult<Part | undefined>, PromiseSettledResult<void>] =
      await Promise.allSettled([read(part), take(part)]);
    if (taken.status === 'rejected') throw taken.reason;
    if (next.status === 'rejected') throw next.reason;
    part = next.value;
  }
}
