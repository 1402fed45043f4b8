import type { Book } from '../../domain/book';
import { sumContainers } from '../../domain/containers/containers';
import { nameKey } from '../../domain/customers/search';
import { liveSums } from '../../domain/money/sums';
import { isOwner } from '../../domain/orders/authority';
import { needsOwner } from '../../domain/phone/findings';
import { contactsIn, customerWith } from '../../domain/phone/matching';
import { noteProgress } from '../../domain/phone/progress';
import { tabletIdIn } from '../../domain/phone/refs';
import { receiveReport, type Received } from '../../domain/phone/reports';
import { sumOf } from '../../domain/quantity';
import type { Containers, Product } from '../../domain/records';
import { demand, Refusal } from '../../domain/refusal';
import { progressOf, type RunProgress } from '../../domain/runs/runSheet';
import { unlockedRun } from '../../domain/runs/runState';
import { command, read, type CommandContext } from '../useCase';
import { openBook } from './openBook';
import { openOnTablet } from './pairing';

type Tablet = Pick<CommandContext, 'store' | 'devices' | 'book' | 'load'>;

export const takeProgress = command('counter', async (context, text: string) => {
  const { store, book, load } = context;
  const message = await openOnTablet(context, text);
  demand(message.kind === 'progress', 'codeForeign');
  const pass = await store.phone.passWith(message.body.token);
  demand(pass?.driverId === message.driverId, 'progressUnknown');
  await load({ runIds: [pass.runId] });
  demand(book.find('runs', pass.runId)?.driverId === pass.driverId, 'progressUnknown');
  unlockedRun(book, pass.runId);
  noteProgress(book, pass, message.body);
  return { ...message.body, driverName: book.get('profiles', pass.driverId).name };
});

export interface ReportCode {
  text: string;
  /** The owner lets the phone lower what the tablet has. */
  takeLower?: boolean;
}

/** Loads all that the report can touch, and records it in the book. */
async function receiveInto(tablet: Tablet, { text, takeLower = false }: ReportCode): Promise<Received> {
  const { store, book, load } = tablet;
  const { kind, body: report, driverId } = await openOnTablet(tablet, text);
  demand(kind === 'report', 'codeForeign');
  const pass = await store.phone.passWith(report.token);
  demand(!pass || pass.driverId === driverId, 'notAllowed');

  const stops = [...report.marks, ...(report.pass?.stops ?? [])];
  await load({
    runIds: [(pass ?? report.pass)?.runId],
    orderIds: [
      ...stops.map(({ ref }) => tabletIdIn(ref)),
      ...[...(pass?.marks ?? []), ...(pass?.sent ?? [])].map(({ orderId }) => orderId),
    ],
    customerIds: [
      ...[...stops, ...report.undone].map(({ customerRef }) => tabletIdIn(customerRef)),
      ...(pass?.customers ?? []).map(({ customerId }) => customerId),
    ],
  });
  const byName = new Map<number, number>();
  for (const { ref, name } of contactsIn(report).filter((each) => !customerWith(book, pass, each.ref))) {
    const [only, another] = await store.customers.sameAs(nameKey(name), [], 2);
    if (only && !another) byName.set(ref, only.id);
  }
  if (byName.size > 0) await load({ customerIds: [...byName.values()] });
  return receiveReport(book, { report, driverId, pass, byName, takeLower });
}

export interface ReportPreview extends Received {
  driverName: string;
  needsOwner: boolean;
  /** The run as it will stand. */
  totals: RunProgress & { ewalletCentavos: number; empties: Containers };
  products: Product[];
}

function previewOf(book: Book, received: Received): ReportPreview {
  const run = book.get('runs', received.runId);
  const sums = liveSums(book, (sum) => sum.runId === run.id);
  return {
    ...received,
    driverName: book.get('profiles', run.driverId).name,
    needsOwner: received.findings.some(needsOwner),
    totals: {
      ...progressOf(run),
      ewalletCentavos: sumOf(sums, (sum) => sum.ewalletCentavos ?? 0),
      empties: sumContainers(run.stops.map((stop) => stop.returned)),
    },
    products: book.where('products'),
  };
}

/** Does all that accepting would, and keeps none of it. */
export const previewReport = read('counter', async (context, code: ReportCode): Promise<ReportPreview> => {
  const tryAs = async (profileId: number): Promise<ReportPreview> => {
    const trial = await openBook(context, profileId);
    return previewOf(trial.book, await receiveInto({ ...context, ...trial }, code));
  };
  try {
    return await tryAs(context.actor.id);
  } catch (error) {
    // Replacing the tablet's mark can undo an advance that was used since, which only an owner may.
    if (!(error instanceof Refusal) || error.reason !== 'ownerNeeded') throw error;
    const owner = (await context.store.records.all('profiles')).find(
      ({ role, active }) => active && role === 'owner',
    );
    demand(owner, 'ownerNeeded');
    return { ...(await tryAs(owner.id)), needsOwner: true };
  }
});

export const acceptReport = command('counter', async (context, code: ReportCode) => {
  const { book } = context;
  const { runId, remitted, findings } = await receiveInto(context, code);
  demand(!remitted, 'runRemitted');
  demand(isOwner(book) || !findings.some(needsOwner), 'reportNeedsOwner');
  return { runId, done: book.get('runs', runId).status === 'done' };
});
