import type { Book } from '../../book';
import { deleteExpense, saveExpense } from '../../expenses/expenses';
import { isOwner } from '../../orders/authority';
import { checkPositiveAmount } from '../../pesos';
import { sumOf } from '../../quantity';
import { demand } from '../../refusal';
import { optionalText } from '../../text';
import type { Close } from './lines';
import { moveDrawer, type DrawerMove } from './moves';

/** The moves that are typed in at the drawer. The others follow from a run, a void or a driver's pay. */
export const ENTRY_KINDS = ['paidOut', 'ownerIn', 'ownerOut'] as const;

export interface DrawerEntry {
  key?: string;
  kind: (typeof ENTRY_KINDS)[number];
  amountCentavos: number;
  /** A paid-out is an expense, so it needs one. */
  category?: string;
  note?: string;
}

export interface Entered {
  moveId?: number;
  expenseId?: number;
}

export function enterCash(book: Book, { key, kind, category = '', ...entry }: DrawerEntry): Entered {
  if (kind === 'paidOut') {
    const expense = saveExpense(book, { ...entry, category, date: book.today, fromDrawer: true });
    const move = book.put('drawerMoves', { ...book.get('drawerMoves', expense.drawerMoveId), key });
    return { moveId: move.id, expenseId: expense.id };
  }
  demand(isOwner(book), 'notAllowed');
  const centavos = checkPositiveAmount(entry.amountCentavos) * (kind === 'ownerIn' ? 1 : -1);
  return { moveId: moveDrawer(book, { kind, centavos, note: optionalText(entry.note), key })?.id };
}

/** `netCentavos` is the move with its corrections. */
export function canTakeBack(move: Pick<DrawerMove, 'kind' | 'correctsId'>, netCentavos: number): boolean {
  return ENTRY_KINDS.some((kind) => kind === move.kind) && move.correctsId === undefined && netCentavos !== 0;
}

/** Staff may take back their own paid-out until the day is closed. The book holds its corrections and its expense. */
export function takeBackEntry(book: Book, moveId: number, last: Close | undefined): void {
  const move = book.get('drawerMoves', moveId);
  const corrections = book.where('drawerMoves', (other) => other.correctsId === moveId);
  demand(
    canTakeBack(
      move,
      sumOf([move, ...corrections], ({ centavos }) => centavos),
    ),
    'cannotTakeBack',
  );
  const ownAndOpen = move.by === book.stamp.by && move.id > (last?.moves.through ?? 0);
  demand(ownAndOpen || isOwner(book), 'notAllowed');
  const { kind, note, centavos } = move;
  if (kind !== 'paidOut')
    return void moveDrawer(book, { kind, note, centavos: -centavos, correctsId: moveId });
  const [expense] = book.where('expenses', ({ drawerMoveId }) => drawerMoveId === moveId);
  demand(expense, 'cannotTakeBack');
  demand(expense.receiptId === undefined, 'paidOutHasReceipt');
  deleteExpense(book, expense.id);
}
