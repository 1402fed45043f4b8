import type { Store } from '../../data/store';
import { sameStation, STATION_TAG_LENGTH, type Link } from '../../domain/phone/links';
import type { Message } from '../../domain/phone/messages';
import { demand } from '../../domain/refusal';
import { checkDriver } from '../../domain/runs/runPlan';
import { randomHex } from '../devices';
import { command, type ReadContext } from '../useCase';
import { KEY_BYTES, readEnvelope, seal } from './wire/envelope';

type Tablet = Pick<ReadContext, 'store' | 'devices'>;

async function stationOf({ store, devices }: Tablet): Promise<{ id: string; name: string; tag: string }> {
  const station = await store.records.station();
  demand(station, 'notFound');
  return { ...station, tag: (await devices.sha256(station.id)).slice(0, STATION_TAG_LENGTH) };
}

/** Answers with the code to show. The driver's older phones can still hand back their runs, until they are removed. */
export const pairPhone = command('manage', async (context, driverId: number) => {
  const { store, book, devices } = context;
  await context.load();
  const driverName = book.get('profiles', checkDriver(book, driverId)).name;
  const station = await stationOf(context);
  const key = randomHex(devices, KEY_BYTES);
  const link = { id: station.tag + randomHex(devices, 3), key, driverId, pairedAt: book.stamp.at };
  await store.phone.addLink(link, station.id);
  return seal(devices, link, { kind: 'pairing', body: { stationName: station.name, driverId, driverName } });
});

export const unpairPhone = command('manage', ({ store }, linkId: string) => store.phone.removeLink(linkId));

/** The phone that was paired last. */
export async function linkOfDriver(store: Store, driverId: number): Promise<Link> {
  const link = (await store.phone.links()).filter((each) => each.driverId === driverId).at(-1);
  demand(link, 'driverHasNoPhone');
  return link;
}

type FromPhone = Extract<Message, { kind: 'report' | 'progress' }>;

export async function openOnTablet(tablet: Tablet, text: string): Promise<FromPhone & { driverId: number }> {
  const { kind, linkId, open } = readEnvelope(text);
  demand(sameStation(linkId, (await stationOf(tablet)).tag), 'codeOtherStation');
  demand(kind === 'report' || kind === 'progress', 'codeForPhone');
  const link = (await tablet.store.phone.links()).find(({ id }) => id === linkId);
  demand(link, 'phoneUnpaired');
  return { ...(open(link.key) as FromPhone), driverId: link.driverId };
}
