import type { Book } from '../book';
import { checkContainers } from '../containers/containers';
import { moveDrawer } from '../money/drawer/moves';
import { livePayments } from '../money/parts';
import { balanceOf } from '../orders/orderState';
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
  /** Each is left out if nobody counted. */
  broughtBack?: Containers;
  emptiesBack?: Containers;
}

export type Reckoning = Pick<Remittance, 'receivedCentavos' | 'diffCentavos' | 'owedToDriverCentavos'>;

/** How a hand-in comes out. What the driver paid beyond the run's cash was their own money, and is no overage. */
export function reckon(
  expectedCentavos: number,
  { cashCentavos, spentCentavos }: Pick<HandIn, 'cashCentavos' | 'spentCentavos'>,
): Reckoning {
  const heldCentavos = Math.max(0, expectedCentavos);
  const receivedCentavos = cashCentavos + Math.min(spentCentavos, heldCentavos);
  return {
    receivedCentavos,
    diffCentavos: receivedCentavos - heldCentavos,
    owedToDriverCentavos: Math.max(0, spentCentavos - expectedCentavos) || undefined,
  };
}

/** The cash that changed hands, without what was spent. */
export function cashHandedOver(remittance: Remittance): number {
  const { receivedCentavos, expectedCentavos, spentCentavos = 0, owedToDriverCentavos } = remittance;
  return receivedCentavos - (owedToDriverCentavos ? Math.max(0, expectedCentavos) : spentCentavos);
}

/** Records that the station now has this much of the run's cash in all. The drawer moves by the difference. */
export function receiveCash(book: Book, runId: number, centavos: number): void {
  const { driverId, receivedCashCentavos = 0 } = book.get('runs', runId);
  moveDrawer(book, { kind: 'runCash', centavos: centavos - receivedCashCentavos, runId, driverId });
  book.update('runs', runId, { receivedCashCentavos: centavos || undefined });
}

/** Keeps what was entered until the owner confirms it. A driver's own entry is only their word: no cash is received. */
export function handIn(book: Book, entry: HandIn): Run {
  const { runId } = entry;
  demand(unlockedRun(book, runId).status === 'done', 'runNotDone');
  const cashCentavos = checkAmount(entry.cashCentavos);
  if (book.get('profiles', book.stamp.by).role !== 'driver') receiveCash(book, runId, cashCentavos);
  return book.update('runs', runId, {
    handIn: {
      cashCentavos,
      spentCentavos: checkAmount(entry.spentCentavos),
      spentCategory: optionalText(entry.spentCategory, MAX_NAME_LENGTH),
      note: optionalText(entry.note),
      at: book.stamp.at,
    },
    outdatedHandIn: undefined,
    broughtBack: entry.broughtBack && checkContainers(entry.broughtBack),
    emptiesBack: entry.emptiesBack && checkContainers(entry.emptiesBack),
  });
}

/** Locks the run. Its money was counted when each stop was marked, so this only marks it as remitted. */
export function remit(book: Book, entry: HandIn): Remittance {
  const { runId, spentCentavos } = entry;
  const { handIn: entered, stops: marked } = handIn(book, entry);
  const stops = marked.map((stop) =>
    stop.outcome === 'delivered'
      ? { ...stop, owedCentavos: balanceOf(book.get('orders', stop.orderId)) || undefined }
      : stop,
  );
  const run = book.update('runs', runId, { status: 'remitted', handIn: undefined, stops });
  const expectedCentavos = expectedCash(run);
  const remittance = book.add('remittances', {
    runId,
    expectedCentavos,
    ...reckon(expectedCentavos, entry),
    spentCentavos: spentCentavos || undefined,
    note: entered?.note,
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
      category: entered?.spentCategory ?? ROAD_CATEGORY,
      amountCentavos: spentCentavos,
      note: book.get('profiles', run.driverId).name,
      remittanceId: remittance.id,
    });
  }
  return remittance;
}
