import type { Book } from '../book';
import type { Day } from '../days';
import { quantityOf } from '../orders/lines';
import { roundMeasure, sumOf } from '../quantity';
import type { Line, Order, StockMove, Supply } from '../records';
import { addMove, changeMove, momentOf } from './moves';

function recipeUse(supply: Supply, lines: readonly Line[]): number {
  return sumOf(supply.perUnitOfProduct, (use) => use.qty * quantityOf(lines, use.productId));
}

function usageMoves(book: Book, orderId: number): StockMove[] {
  return book
    .where('stockMoves', (move) => move.orderId === orderId && move.reason === 'usage')
    .sort((a, b) => a.id - b.id);
}

function recordedUse(moves: readonly StockMove[], supply: Supply): number {
  return -sumOf(moves, (move) => (move.supplyId === supply.id ? move.delta : 0));
}

type When = Pick<StockMove, 'day' | 'correctsId'>;

function recordUse(book: Book, orderId: number, when: When, usedOf: (supply: Supply) => number): void {
  for (const supply of book.where('supplies')) {
    const used = roundMeasure(usedOf(supply));
    if (used !== 0) addMove(book, { ...when, supplyId: supply.id, delta: -used, reason: 'usage', orderId });
  }
}

export function deductSupplies(book: Book, order: Order, day: Day): void {
  recordUse(book, order.id, { day }, (supply) => (supply.archived ? 0 : recipeUse(supply, order.lines)));
}

/** A correction belongs to the moment of the use, so no 28-day window shows it alone and a later count stands. */
function whenUsed(moves: readonly StockMove[], otherwise: Day): When {
  const last = moves.at(-1);
  return last ? { day: last.day, correctsId: momentOf(last).id } : { day: otherwise };
}

/** Reverses the moves recorded for the order, whatever the recipe says today. */
export function returnSupplies(book: Book, orderId: number): void {
  const moves = usageMoves(book, orderId);
  recordUse(book, orderId, whenUsed(moves, book.stamp.day), (supply) => -recordedUse(moves, supply));
}

/** Moves stock by the difference between an order's lines and its new ones, never returning more than it took. */
export function adjustSupplies(book: Book, order: Order, lines: readonly Line[]): void {
  const moves = usageMoves(book, order.id);
  const day = order.type === 'walkin' ? order.day : book.stamp.day;
  recordUse(book, order.id, whenUsed(moves, day), (supply) => {
    const difference = supply.archived ? 0 : recipeUse(supply, lines) - recipeUse(supply, order.lines);
    return Math.max(difference, -recordedUse(moves, supply));
  });
}

/** Moves all that an order used, and its corrections, to another day. */
export function redateSupplies(book: Book, orderId: number, day: Day): void {
  for (const { id } of usageMoves(book, orderId)) changeMove(book, id, { day });
}
