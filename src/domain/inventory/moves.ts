import type { Book } from '../book';
import type { Day } from '../days';
import { roundMeasure } from '../quantity';
import type { StockMove, Supply } from '../records';

// Every change of stock passes here, which keeps two things true: the stock on hand is the sum of its moves,
// and the moves up to a count add up to the number counted. A change that lies before a count is met by an
// offset at the same moment. That takes only the supply's own record, so a sale reads no counts.

/** When a move happened: its day, and within that day the order of entry. */
export interface Moment {
  day: Day;
  id: number;
}

/** A correction or an offset shares the moment of the move that it answers. */
export function momentOf({ day, id, correctsId }: Pick<StockMove, 'day' | 'id' | 'correctsId'>): Moment {
  return { day, id: correctsId ?? id };
}

/** A count dated after today was made under a wrong clock, and must not swallow the sales until then. */
export function isBeforeCount({ lastCount }: Pick<Supply, 'lastCount'>, moment: Moment, today: Day): boolean {
  if (!lastCount || lastCount.day > today) return false;
  return moment.day === lastCount.day ? moment.id < lastCount.id : moment.day < lastCount.day;
}

/** Stock may go below zero: a wrong count must never block a sale. */
function shiftStock(book: Book, move: StockMove, change: number): void {
  const [supply, moment, delta] = [book.get('supplies', move.supplyId), momentOf(move), roundMeasure(change)];
  if (delta === 0) return;
  if (isBeforeCount(supply, moment, book.today)) {
    const offset = { reason: 'adjust', kind: 'offset', day: moment.day, correctsId: moment.id } as const;
    book.add('stockMoves', { ...offset, supplyId: supply.id, delta: -delta, at: book.stamp.at });
  } else {
    book.update('supplies', supply.id, { onHand: roundMeasure(supply.onHand + delta) });
  }
}

export function addMove(book: Book, fields: Omit<StockMove, 'id' | 'at'>): StockMove {
  const move = book.add('stockMoves', { ...fields, delta: roundMeasure(fields.delta), at: book.stamp.at });
  shiftStock(book, move, move.delta);
  return move;
}

export function changeMove(
  book: Book,
  id: number,
  fields: Partial<Pick<StockMove, 'delta' | 'day' | 'note'>>,
): StockMove {
  const before = book.get('stockMoves', id);
  const move = book.update('stockMoves', id, fields);
  const stays = move.day === before.day;
  if (!stays) shiftStock(book, before, -before.delta);
  shiftStock(book, move, move.delta - (stays ? before.delta : 0));
  return move;
}

export function removeMove(book: Book, id: number): void {
  const move = book.get('stockMoves', id);
  shiftStock(book, move, -move.delta);
  book.remove('stockMoves', id);
}
