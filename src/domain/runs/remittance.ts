import type { Book } from '../book';
import { checkContainers } from '../containers/containers';
import { livePayments } from '../money/parts';
import { checkAmount } from '../pesos';
import type { Containers, Remittance, Run } from '../records';
import { demand } from '../refusal';
import { MAX_NAME_LENGTH, optionalText } from '../text';
import { expectedCash, unlockedRun } from './runState';

export const ROAD_CATEGORY = 'Fuel';

export interface HandIn {
  runId: number;
  /** The cash that the driver hands over. */
  cashCentavos: number;
  /** Taken from the collections on the road. It counts as received and becomes one expense. */
  spentCentavos: number;
  spentCategory?: string;
  note?: string;
  broughtBack?: Containers;
}

/** Negative for a shortage. */
export function differenceOf(
  expectedCentavos: number,
  handIn: Pick<HandIn, 'cashCentavos' | 'spentCentavos'>,
): number {
  return handIn.cashCentavos + handIn.spentCentavos - expectedCentavos;
}

function checked(book: Book, entry: HandIn): Required<Pick<Run, 'handIn'>> & Pick<Run, 'broughtBack'> {
  demand(unlockedRun(book, entry.runId).status === 'done', 'runNotDone');
  return {
    handIn: {
      cashCentavos: checkAmount(entry.cashCentavos),
      spentCentavos: checkAmount(entry.spentCentavos),
      spentCategory: optionalText(entry.spentCategory, MAX_NAME_LENGTH),
      note: optionalText(entry.note),
      at: book.stamp.at,
    },
    broughtBack: entry.broughtBack && checkContainers(entry.broughtBack),
  };
}

/** Keeps what the driver entered until the owner confirms it. */
export function handIn(book: Book, entry: HandIn): Run {
  return book.update('runs', entry.runId, checked(book, entry));
}

/** Locks the run. Its money was counted when each stop was marked, so this only marks it as remitted. */
export function remit(book: Book, entry: HandIn): Remittance {
  const { runId } = entry;
  const { handIn: entered, broughtBack } = checked(book, entry);
  const { spentCentavos, note } = entered;
  const run = book.update('runs', runId, { status: 'remitted', handIn: undefined, broughtBack });
  const expectedCentavos = expectedCash(run);
  const remittance = book.add('remittances', {
    runId,
    expectedCentavos,
    receivedCentavos: entered.cashCentavos + spentCentavos,
    diffCentavos: differenceOf(expectedCentavos, entered),
    spentCentavos: spentCentavos || undefined,
    note,
    confirmedBy: book.stamp.by,
    at: book.stamp.at,
    flagged: run.flagged,
  });
  for (const { id } of livePayments(
    book,
    (payment) => payment.runId === runId && payment.method === 'cash',
  )) {
    book.update('payments', id, { remittanceId: remittance.id });
  }
  if (spentCentavos > 0) {
    book.add('expenses', {
      date: run.date < book.stamp.day ? run.date : book.stamp.day,
      category: entered.spentCategory ?? ROAD_CATEGORY,
      amountCentavos: spentCentavos,
      note: `Spent on the road by ${book.get('profiles', run.driverId).name}`,
      remittanceId: remittance.id,
    });
  }
  return remittance;
}
