import type { Book } from '../../book';
import type { Records } from '../../records';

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
