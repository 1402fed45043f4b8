import { foundStation } from '../../domain/people/profiles';
import { addsNothing, holdPass } from '../../domain/phone/heldRun';
import { sameStation, type Link } from '../../domain/phone/links';
import type { Bodies, Pass } from '../../domain/phone/messages';
import { demand } from '../../domain/refusal';
import { requiredText } from '../../domain/text';
import { randomHex } from '../devices';
import { command, type CommandContext } from '../useCase';
import { currentRun, ownLink, rewriteLedger } from './thisPhone';
import { readEnvelope } from './wire/envelope';

type Context = CommandContext<'public'>;

export type Taken =
  | { kind: 'pairing'; stationName: string }
  | { kind: 'pass'; runId: number }
  | { kind: 'regulars'; count: number }
  /** Nothing was changed. Ask whether the run on the phone was handed back, and call again. */
  | { kind: 'blocked' };

/** Pairing again as the same driver only changes the key, so that a new tablet can be given what the phone holds. */
async function pair(
  context: Context,
  old: Link | undefined,
  link: Link,
  body: Bodies['pairing'],
): Promise<Taken> {
  const { store, book } = context;
  demand(link.id !== old?.id, 'alreadyPaired');
  const current = await currentRun(context);
  const same = old && sameStation(old.id, link.id) && old.driverId === link.driverId;
  if (!same) {
    demand(!current || current.handedBackAt, 'runNotHandedBack');
    await store.phone.dropAllHeld();
  }
  const stationId = 'drivers-phone';
  foundStation(book, stationId, body.stationName);
  const station = book.get('stations', stationId);
  // Of a new station's records, the phone keeps the station and leaves out the owner.
  book.takeChanges();
  const driver = {
    id: link.driverId,
    name: requiredText(body.driverName),
    role: 'driver',
    active: true,
  } as const;
  await rewriteLedger(context, same ? current : undefined, { station, driver });
  if (old) await store.phone.removeLink(old.id);
  await store.phone.addLink(link, stationId);
  if (!same) context.signInAs(driver.id);
  return { kind: 'pairing', stationName: station.name };
}

async function takePass(context: Context, pass: Pass, handedBack: boolean | undefined): Promise<Taken> {
  const { store, book, devices } = context;
  const current = await currentRun(context);
  const sameRun = current?.pass.token === pass.token;
  const before = sameRun ? current : await store.phone.heldRun(pass.token);
  const held = holdPass(pass, before, { copy: parseInt(randomHex(devices, 4), 16), at: book.stamp.at });
  demand(!sameRun || !addsNothing(current, pass), 'passRepeated');
  if (current && !sameRun) {
    if (!current.handedBackAt && !handedBack) return { kind: 'blocked' };
    await store.phone.holdRun({ ...current, handedBackAt: current.handedBackAt ?? book.stamp.at });
  }
  await rewriteLedger(context, held);
  return { kind: 'pass', runId: pass.runId };
}

async function takeRegulars(context: Context, { customers }: Bodies['regulars']): Promise<Taken> {
  const { phone } = context.store;
  demand(JSON.stringify(customers) !== JSON.stringify(await phone.heldRegulars()), 'regularsRepeated');
  const current = await currentRun(context);
  await phone.holdRegulars(customers);
  await rewriteLedger(context, current);
  return { kind: 'regulars', count: customers.length };
}

export interface CodeForPhone {
  text: string;
  /** Read by the camera, and not pasted. */
  scanned: boolean;
  /** The driver says that the run now on the phone was handed back. */
  handedBack?: boolean;
}

/** Takes whatever the tablet shows: a pairing, a run or the regulars. */
export const takeCode = command('public', async (context, code: CodeForPhone): Promise<Taken> => {
  const link = await ownLink(context.store);
  const { kind, linkId, key, open } = readEnvelope(code.text);
  if (key !== undefined) {
    demand(code.scanned, 'pairingByText');
    const body = open(key).body as Bodies['pairing'];
    return pair(
      context,
      link,
      { id: linkId, key, driverId: body.driverId, pairedAt: context.book.stamp.at },
      body,
    );
  }
  demand(kind === 'pass' || kind === 'regulars', 'codeForTablet');
  demand(link, 'pairFirst');
  demand(sameStation(link.id, linkId), 'codeOtherStation');
  demand(link.id === linkId, 'codeOtherPhone');
  const { body } = open(link.key);
  return kind === 'pass'
    ? takePass(context, body as Pass, code.handedBack)
    : takeRegulars(context, body as Bodies['regulars']);
});
