import type { Book } from '../book';
import { checkMeasure, roundMeasure } from '../quantity';
import type { StockMove } from '../records';
import { demand } from '../refusal';
import { optionalText } from '../text';
import { addMove, isBeforeCount, momentOf, removeMove } from './moves';

/** "counted" sets the stock to a quantity, and "lost" takes a quantity off it. */
export const ADJUSTMENT_KINDS = ['counted', 'lost'] as const;

export interface Adjustment {
  key?: string;
  supplyId: number;
  kind: (typeof ADJUSTMENT_KINDS)[number];
  quantity: number;
  note?: string;
}

export function checkPositiveMeasure(value: number): number {
  const measure = checkMeasure(value);
  demand(measure > 0, 'zeroStock');
  return measure;
}

export function checkAdjustment(kind: Adjustment['kind'], quantity: number): number {
  return kind === 'counted' ? checkMeasure(quantity) : checkPositiveMeasure(quantity);
}

export function adjustStock(book: Book, { key, supplyId, kind, quantity, note }: Adjustment): StockMove {
  const checked = checkAdjustment(kind, quantity);
  const { day } = book.stamp;
  const fields = { key, supplyId, kind, day, reason: 'adjust', note: optionalText(note) } as const;
  if (kind === 'lost') return addMove(book, { ...fields, delta: -checked });
  const delta = checked - book.get('supplies', supplyId).onHand;
  const count = addMove(book, { ...fields, delta, counted: checked });
  book.update('supplies', supplyId, { lastCount: { day, id: count.id } });
  return count;
}

/** A backup can bring stock that its moves do not add up to. This logs the gap, and leaves the stock as it is. */
export function logUnexplainedStock(book: Book, supplyId: number, sumOfMoves: number): void {
  const delta = roundMeasure(book.get('supplies', supplyId).onHand - sumOfMoves);
  const { day, at } = book.stamp;
  if (delta !== 0)
    book.add('stockMoves', { supplyId, delta, reason: 'adjust', kind: 'unexplained', day, at });
}

/** Without its last count, a supply follows all that happened since the one before, so those offsets go. */
function fallBackToEarlierCount(book: Book, { id, supplyId }: StockMove): void {
  const moves = book.where('stockMoves', (move) => move.supplyId === supplyId);
  const [earlier] = moves
    .filter((move) => move.kind === 'counted' && move.id < id)
    .sort((a, b) => b.id - a.id);
  const supply = book.update('supplies', supplyId, { lastCount: earlier && momentOf(earlier) });
  for (const move of moves) {
    if (move.kind === 'offset' && !isBeforeCount(supply, momentOf(move), book.stamp.day))
      removeMove(book, move.id);
  }
}

/** For a supply's last count, the book must hold the count before it and the offsets since that one. */
export function deleteAdjustment(book: Book, id: number): void {
  const move = book.get('stockMoves', id);
  demand(move.reason === 'adjust' && move.kind !== 'offset', 'notAnAdjustment');
  if (book.get('supplies', move.supplyId).lastCount?.id === id) fallBackToEarlierCount(book, move);
  removeMove(book, id);
}
