import { demand } from '../../../domain/refusal';
import type { PayAccount, PayEntry } from '../../../domain/runs/pay/account';
import { addEntry, pay, takeBack, type EntryForm, type PayForm } from '../../../domain/runs/pay/entries';
import { removeTerms, saveTerms, type TermsForm } from '../../../domain/runs/pay/terms';
import { PAGE_SIZE, pageOf, type Page } from '../../paging';
import { command, keyIn, read, type CommandContext } from '../../useCase';

async function loadAccount({ store, book }: CommandContext<'manage'>, driverId: number): Promise<PayAccount> {
  const driver = await store.records.find('profiles', driverId);
  demand(driver, 'notFound');
  book.load('profiles', [driver]);
  return store.drivers.pay.account(driverId);
}

export const payAccount = read('manage', ({ store }, driverId: number) =>
  store.drivers.pay.account(driverId),
);

export const payHistory = read(
  'manage',
  async (
    { store },
    { driverId, after }: { driverId: number; after?: number },
  ): Promise<Page<PayEntry, number>> =>
    pageOf(await store.drivers.pay.entries(driverId, PAGE_SIZE, after), ({ id }) => id),
);

export const savePayRates = command('manage', async (context, form: TermsForm) =>
  saveTerms(context.book, await loadAccount(context, form.driverId), form),
);

export const removePayRates = command('manage', async (context, driverId: number) =>
  removeTerms(context.book, await loadAccount(context, driverId)),
);

export const addPayEntry = command(
  'manage',
  async (context, form: EntryForm) => addEntry(context.book, await loadAccount(context, form.driverId), form),
  keyIn('payEntries'),
);

export const payDriver = command(
  'manage',
  async (context, form: PayForm) => pay(context.book, await loadAccount(context, form.driverId), form),
  keyIn('payEntries'),
);

export const takeBackPayEntry = command('manage', async (context, entryId: number) => {
  const { store, book } = context;
  const entry = await store.records.find('payEntries', entryId);
  demand(entry, 'notFound');
  const move = await store.records.find('drawerMoves', entry.drawerMoveId);
  book.load('payEntries', [entry]);
  book.load('drawerMoves', move ? [move] : []);
  book.load('expenses', await store.drivers.pay.expenseOf(entryId));
  takeBack(book, await loadAccount(context, entry.driverId), entryId);
});
