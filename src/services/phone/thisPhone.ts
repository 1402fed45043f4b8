import type { Store } from '../../data/store';
import { Book } from '../../domain/book';
import { isDriversPhone } from '../../domain/phone/driversPhone';
import { withWork, type HeldRun } from '../../domain/phone/heldRun';
import type { Link } from '../../domain/phone/links';
import { writeLedger } from '../../domain/phone/phoneLedger';
import { workIn } from '../../domain/phone/work';
import type { Profile, Station } from '../../domain/records';
import { demand } from '../../domain/refusal';
import type { ReadContext } from '../useCase';
import { openBook } from './openBook';

export type OnPhone = Pick<ReadContext<'public'>, 'store' | 'devices' | 'today'>;

/** The phone's link, or none before it is paired. A station's own device is refused, so that no code can erase it. */
export async function ownLink(store: Store): Promise<Link | undefined> {
  const profiles = await store.records.all('profiles');
  demand(profiles.length === 0 || isDriversPhone(profiles), 'alreadySetUp');
  return (await store.phone.links())[0];
}

export async function pairedLink(store: Store): Promise<Link> {
  const link = await ownLink(store);
  demand(link, 'pairFirst');
  return link;
}

/** The run that is in the phone's ledger, with all that was marked until now. */
export async function currentRun(context: OnPhone): Promise<HeldRun | undefined> {
  const [run] = await context.store.runs.unremitted();
  const held = run && (await context.store.phone.heldRun(Number(run.key)));
  if (!held) return undefined;
  const { book, load } = await openBook(context, run.driverId);
  await load({ runIds: [run.id] });
  book.load('customers', await context.store.phone.allCustomers());
  return withWork(held, workIn(book, run.id, held));
}

/** Writes the phone's ledger afresh: the driver, the regulars, and this run with its marks. */
export async function rewriteLedger(
  { store, devices, today }: OnPhone,
  held: HeldRun | undefined,
  owner?: { station: Station; driver: Profile },
): Promise<void> {
  const station = owner?.station ?? (await store.records.station());
  const driver = owner?.driver ?? (await store.records.all('profiles'))[0];
  demand(station && driver, 'pairFirst');
  // What is made on the road is known to the tablet by its id here, so no id is ever given twice.
  const counters = await store.records.counters();
  const book = Book.empty({ at: devices.now().toISOString(), day: today, by: driver.id }, { ...counters });
  book.put('stations', station);
  book.put('profiles', driver);
  writeLedger(book, await store.phone.heldRegulars(), held);
  await store.records.clear();
  await store.records.raiseCounters(counters);
  await store.records.apply(book.takeChanges());
  if (held) await store.phone.holdRun(held);
}
