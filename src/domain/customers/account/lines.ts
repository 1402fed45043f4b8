import type { Day } from '../../days';
import type { Records } from '../../records';

/** In the order in which records of the same instant are shown. */
export const LINE_SOURCES = ['orders', 'containerMoves', 'writeOffs', 'sums'] as const;
export type LineSource = (typeof LINE_SOURCES)[number];

/** One record on a customer's account. */
export type Movement = {
  [Source in LineSource]: {
    source: Source;
    record: Records[Source];
    /** Starts with its day, and sorts as text in time order. */
    place: string;
    /** What it adds to what they owe. */
    changeCentavos: number;
  };
}[LineSource];

/** Its balance is what they owed just after it, and is negative when they had paid ahead. */
export type AccountLine = Movement & { balanceCentavos: number };

/** Sorts after the place of every record of this day. */
export const endOf = (day: Day): string => `${day}~`;
export const END_OF_TIME = '~';

/** Works back from the balance after the newest, so that no earlier record need be read. */
export function withBalances(newestFirst: readonly Movement[], lastCentavos: number): AccountLine[] {
  let next = lastCentavos;
  return newestFirst.map((movement) => {
    const balanceCentavos = next;
    next -= movement.changeCentavos;
    return { ...movement, balanceCentavos };
  });
}

function paysExactly(sum: AccountLine | undefined, order: AccountLine | undefined): boolean {
  return (
    sum?.source === 'sums' &&
    order?.source === 'orders' &&
    sum.record.orderId === order.record.id &&
    sum.record.day === order.record.day &&
    sum.changeCentavos < 0 &&
    sum.changeCentavos === -order.changeCentavos
  );
}

const BRIEF_ORDERS = 5;
const BRIEF_LINES = 8;

/** The latest orders and the money between them. An order and the sum that paid just that make one line. */
export function inBrief(newestFirst: readonly AccountLine[]): AccountLine[] {
  const lines = newestFirst.filter(({ source }) => source !== 'containerMoves');
  const folded = lines.flatMap((line, index) => {
    if (paysExactly(line, lines[index + 1])) return [];
    return paysExactly(lines[index - 1], line)
      ? { ...line, balanceCentavos: line.balanceCentavos - line.changeCentavos }
      : line;
  });
  const last = folded.filter(({ source }) => source === 'orders')[BRIEF_ORDERS - 1];
  return folded.slice(0, last ? Math.min(BRIEF_LINES, folded.indexOf(last) + 1) : BRIEF_LINES);
}
