import type { Book } from '../../book';
import { dayOf } from '../../days';
import { checkAmount } from '../../pesos';
import { checkCount, sumOf } from '../../quantity';
import type { Sum } from '../../records';
import { demand } from '../../refusal';
import { optionalText } from '../../text';
import { expectedInDrawer, overOrShort, type Close } from './lines';

/** The notes and coins in use, in centavos. */
export const DENOMINATIONS = [100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 100, 25] as const;

export type Pieces = NonNullable<Close['pieces']>;

/** Which records a close holds. */
export type Period = Pick<Close, 'sums' | 'moves' | 'changes' | 'firstSumIds'>;

/** All that has happened since the last close. Before the first there is no float, because nobody has said it. */
export type OpenDrawer = Period &
  Pick<Close, 'lines' | 'withDriversCentavos'> &
  Partial<Pick<Close, 'floatCentavos'>>;

export interface Count {
  key?: string;
  /** What the drawer began with. Only the first close asks. */
  floatCentavos?: number;
  countedCentavos: number;
  pieces?: Pieces;
  /** Left out, tomorrow's float is the same as today's, as far as the cash goes. */
  leftCentavos?: number;
  note?: string;
}

export function worthOf(pieces: Pieces): number {
  return sumOf(pieces, ({ centavos, count }) => centavos * count);
}

export function usualFloat(floatCentavos: number, countedCentavos: number): number {
  return Math.min(floatCentavos, countedCentavos);
}

export function checkLeft(leftCentavos: number, countedCentavos: number): number {
  demand(checkAmount(leftCentavos) <= countedCentavos, 'moreThanCounted', { countedCentavos });
  return leftCentavos;
}

export function closeDrawer(book: Book, open: OpenDrawer, count: Count): Close {
  const floatCentavos = checkAmount(open.floatCentavos ?? count.floatCentavos ?? NaN);
  const countedCentavos = checkAmount(count.countedCentavos);
  const pieces = count.pieces?.filter((piece) => checkAmount(piece.centavos) * checkCount(piece.count) > 0);
  demand(!pieces || worthOf(pieces) === countedCentavos, 'invalidAmount');
  return book.add('closes', {
    ...open,
    ...book.stamp,
    floatCentavos,
    expectedCentavos: expectedInDrawer(floatCentavos, open.lines),
    countedCentavos,
    pieces,
    leftCentavos: checkLeft(
      count.leftCentavos ?? usualFloat(floatCentavos, countedCentavos),
      countedCentavos,
    ),
    note: optionalText(count.note),
    key: count.key,
  });
}

/** A close, and how much of what it was over the owner has explained with cash that was entered later. */
export interface ExplainedClose extends Close {
  enteredLaterCentavos: number;
}

export interface Assignment {
  close: Close;
  centavos: number;
}

/** How much of a back-dated sum's cash can have been in the count of its own day. `closes` are newest first. */
export function assignmentFor(sum: Sum, closes: readonly ExplainedClose[]): Assignment | undefined {
  const backdated = sum.day < dayOf(new Date(sum.at));
  if (!backdated || sum.voided || sum.runId !== undefined || sum.countedCloseId !== undefined)
    return undefined;
  return closes
    .filter(({ day }) => day === sum.day)
    .map((close) => ({
      close,
      centavos: Math.min(sum.cashCentavos ?? 0, overOrShort(close) - close.enteredLaterCentavos),
    }))
    .find(({ centavos }) => centavos > 0);
}

function openSum(book: Book, sumId: number, last: Close | undefined): Sum {
  const sum = book.get('sums', sumId);
  demand(sum.id > (last?.sums.through ?? 0), 'alreadyClosed');
  return sum;
}

/** Says that a back-dated sum's cash was in its own day's count, so that the next close does not expect it. */
export function assignToClose(
  book: Book,
  sumId: number,
  closes: readonly ExplainedClose[],
  last: Close | undefined,
): void {
  const assignment = assignmentFor(openSum(book, sumId, last), closes);
  demand(assignment, 'nothingOver');
  book.update('sums', sumId, { countedCloseId: assignment.close.id, countedCentavos: assignment.centavos });
}

export function unassignFromClose(book: Book, sumId: number, last: Close | undefined): void {
  book.update('sums', openSum(book, sumId, last).id, {
    countedCloseId: undefined,
    countedCentavos: undefined,
  });
}
