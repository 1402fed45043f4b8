import type { Book } from '../../book';
import type { Day } from '../../days';
import { moveDrawer } from '../../money/drawer/moves';
import { checkPositiveAmount, MAX_CENTAVOS } from '../../pesos';
import { demand } from '../../refusal';
import { optionalText } from '../../text';
import {
  advancesOpen,
  canTakeBack,
  nextSlip,
  shortagesOpen,
  slipCash,
  slipExpense,
  type PayAccount,
  type PayEntry,
} from './account';

export const PAY_CATEGORY = 'Salaries';

interface Handing {
  key?: string;
  driverId: number;
  /** The cash came from the drawer, or went into it. */
  viaDrawer: boolean;
}

export interface EntryForm extends Handing {
  kind: Exclude<PayEntry['kind'], 'pay'>;
  amountCentavos: number;
  note?: string;
  day?: Day;
}

export interface PayForm extends Handing {
  deductShortages: boolean;
}

type NewEntry = Pick<PayEntry, 'kind' | 'amountCentavos' | 'slip' | 'note'>;

function record(book: Book, { key, driverId, viaDrawer }: Handing, fields: NewEntry): PayEntry {
  const { kind, amountCentavos, slip, note } = fields;
  const cash =
    kind === 'shortageRepaid'
      ? ({ kind: 'fromDriver', centavos: amountCentavos } as const)
      : ({ kind: 'toDriver', centavos: -amountCentavos } as const);
  const move =
    viaDrawer && kind !== 'shortageForgiven' ? moveDrawer(book, { ...cash, driverId, note }) : undefined;
  const entry = book.add('payEntries', { ...fields, ...book.stamp, driverId, drawerMoveId: move?.id, key });
  const expenseCentavos = slip ? slipExpense(slip) : kind === 'advance' ? amountCentavos : 0;
  if (expenseCentavos > 0) {
    book.add('expenses', {
      date: entry.day,
      category: PAY_CATEGORY,
      amountCentavos: expenseCentavos,
      note: book.get('profiles', driverId).name,
      payEntryId: entry.id,
    });
  }
  return entry;
}

export function checkEntryAmount(account: PayAccount, kind: EntryForm['kind'], centavos: number): number {
  checkPositiveAmount(centavos);
  if (kind === 'spendingRepaid') {
    const owedCentavos = account.spendingOwedCentavos;
    demand(centavos <= owedCentavos, 'moreThanOwedToDriver', { owedCentavos });
    return centavos;
  }
  demand(account.terms, 'noPayRates');
  if (kind === 'advance') {
    demand(advancesOpen(account) + centavos <= MAX_CENTAVOS, 'payTooLarge', { mostCentavos: MAX_CENTAVOS });
  } else {
    const openCentavos = shortagesOpen(account);
    demand(centavos <= openCentavos, 'moreThanShortages', { openCentavos });
  }
  return centavos;
}

/** The book holds the driver's profile. */
export function addEntry(book: Book, account: PayAccount, form: EntryForm): PayEntry {
  const { kind } = form;
  const amountCentavos = checkEntryAmount(account, kind, form.amountCentavos);
  return book.backdated(form.day, () =>
    record(book, form, { kind, amountCentavos, note: optionalText(form.note) }),
  );
}

/** Pays every run that is waiting. The book holds the driver's profile. */
export function pay(book: Book, account: PayAccount, form: PayForm): PayEntry {
  demand(account.terms, 'noPayRates');
  const slip = nextSlip(account, form.deductShortages);
  demand(slip, 'nothingToPayDriver');
  const largest = Math.max(slip.earnedCentavos, slip.shortageLeftCentavos);
  demand(largest <= MAX_CENTAVOS, 'payTooLarge', { mostCentavos: MAX_CENTAVOS });
  return record(book, form, { kind: 'pay', amountCentavos: slipCash(slip), slip });
}

/** Harmless twice. The book holds the entry with its expense and its drawer move. */
export function takeBack(book: Book, account: PayAccount, entryId: number): void {
  const entry = book.get('payEntries', entryId);
  if (entry.takenBack) return;
  demand(canTakeBack(entry, account), 'laterPaySlip');
  for (const { id } of book.where('expenses', ({ payEntryId }) => payEntryId === entryId)) {
    book.remove('expenses', id);
  }
  const move = book.find('drawerMoves', entry.drawerMoveId);
  if (move) {
    const { kind, centavos, driverId, note, id } = move;
    moveDrawer(book, { kind, centavos: -centavos, driverId, note, correctsId: id });
  }
  book.update('payEntries', entryId, { takenBack: { by: book.stamp.by, at: book.stamp.at } });
}
