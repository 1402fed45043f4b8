import type { Book } from '../book';
import type { Day } from '../days';
import { quantityOf } from '../orders/lines';
import { roundMeasure, sumOf } from '../quantity';
import type { Line, Order, StockMove, Supply } from '../records';

/** Stock may go below zero: a wrong count must never block a sale. */
export function moveStock(book: Book, move: Omit<StockMove, 'id' | 'at'>): StockMove {
  const delta = roundMeasure(move.delta);
  const { onHand } = book.get('supplies', move.supplyId);
  book.update('supplies', move.supplyId, { onHand: roundMeasure(onHand + delta) });
  return book.add('stockMoves', { ...move, delta, at: book.stamp.at });
}

function recipeUse(supply: Supply, lines: readonly Line[]): number {
  return sumOf(supply.perUnitOfProduct, (use) => use.qty * quantityOf(lines, use.productId));
}

function usageMoves(book: Book, orderId: number): StockMove[] {
  return book.where('stockMoves', (move) => move.orderId === orderId && move.reason === 'usage');
}

function recordedUse(moves: readonly StockMove[], supply: Supply): number {
  return -sumOf(moves, (move) => (move.supplyId === supply.id ? move.delta : 0));
}

function recordUse(book: Book, orderId: number, day: Day, usedOf: (supply: Supply) => number): void {
  for (const supply of book.where('supplies')) {
    const used = roundMeasure(usedOf(supply));
    if (used !== 0) moveStock(book, { supplyId: supply.id, delta: -used, reason: 'usage', orderId, day });
  }
}

export function deductSupplies(book: Book, order: Order, day: Day): void {
  recordUse(book, order.id, day, (supply) => (supply.archived ? 0 : recipeUse(supply, order.lines)));
}

/** A correction counts on the day of the use that it corrects, so that no 28-day window shows it alone. */
function dayOfUse(book: Book, moves: readonly StockMove[]): Day {
  return moves.at(-1)?.day ?? book.stamp.day;
}

/** Reverses the moves recorded for the order, whatever the recipe says today. */
export function returnSupplies(book: Book, orderId: number): void {
  const moves = usageMoves(book, orderId);
  recordUse(book, orderId, dayOfUse(book, moves), (supply) => -recordedUse(moves, supply));
}

/** Moves stock by the difference between an order's lines and its new ones, never returning more than it took. */
export function adjustSupplies(book: Book, order: Order, lines: readonly Line[]): void {
  const moves = usageMoves(book, order.id);
  recordUse(book, order.id, dayOfUse(book, moves), (supply) => {
    const difference = supply.archived ? 0 : recipeUse(supply, lines) - recipeUse(supply, order.lines);
    return Math.max(difference, -recordedUse(moves, supply));
  });
}

/** Moves all that an order used, and its corrections, to another day. */
export function redateSupplies(book: Book, orderId: number, day: Day): void {
  for (const { id } of usageMoves(book, orderId)) book.update('stockMoves', id, { day });
}
