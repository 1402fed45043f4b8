import type { Book } from '../../book';
import type { Records, Sum } from '../../records';

export type DrawerMove = Records['drawerMoves'];

/**
 * Records cash going into the drawer, or out of it if negative. The next close expects it, also inside
 * `backdated`. Nothing needs to be loaded first, and zero records nothing.
 */
export function moveDrawer(
  book: Book,
  move: Omit<DrawerMove, 'id' | 'by' | 'at' | 'day'>,
): DrawerMove | undefined {
  if (move.centavos === 0 && move.kind !== 'void') return undefined;
  return book.add('drawerMoves', { ...move, ...book.stamp, day: book.today });
}

/**
 * Gives a void its place among the closes. An undone sale's cash is handed back, so it leaves the drawer even if a
 * close has counted it. Any other void says that the money never came.
 */
export function noteVoid(book: Book, sum: Sum, reason: string): void {
  const handedBack = reason === 'saleUndone' ? (sum.cashCentavos ?? 0) : 0;
  moveDrawer(book, { kind: 'void', sumId: sum.id, centavos: 0 - handedBack });
}
