import * as rules from '../../../domain/money/drawer/entries';
import { command } from '../../useCase';

/** A paid-out, or the owner's own cash going in or out. */
export const enterCash = command(
  'counter',
  async ({ book, actor }, entry: rules.DrawerEntry) => {
    book.load('profiles', [actor]);
    return rules.enterCash(book, entry);
  },
  {
    keyIn: 'drawerMoves',
    repeat: async ({ id }, _, store) => ({
      moveId: id,
      expenseId: (await store.expenses.paidOutBy(id))[0]?.id,
    }),
  },
);

export const takeBackEntry = command('counter', async ({ store, book, actor }, moveId: number) => {
  book.load('profiles', [actor]);
  book.load('drawerMoves', await store.money.drawer.moveWithCorrections(moveId));
  book.load('expenses', await store.expenses.paidOutBy(moveId));
  rules.takeBackEntry(book, moveId, await store.money.closes.last());
});
