import { isExpired, progressTextOf, reportOf } from '../../domain/phone/heldRun';
import { sumOf } from '../../domain/quantity';
import { demand } from '../../domain/refusal';
import { progressOf, type RunSheet } from '../../domain/runs/runSheet';
import { sheetsOf } from '../runs/sheets';
import { command, read } from '../useCase';
import { currentRun, pairedLink, rewriteLedger } from './thisPhone';
import { seal } from './wire/envelope';

// These run on a driver's phone only, where `pairedLink` takes the place of a role.

export interface CurrentRun {
  token: number;
  sheet: RunSheet;
  /** Its code was shown, and nothing was marked since. */
  shown: boolean;
  /** It has marks that were in no code yet. */
  unshown: boolean;
  handedBack: boolean;
}

export interface EarlierRun {
  token: number;
  date: string;
  delivered: number;
  cashCentavos: number;
}

export const runsOnThisPhone = read('public', async (context) => {
  const { store, devices } = context;
  await pairedLink(store);
  const held = await currentRun(context);
  const [sheet] = await sheetsOf(store, await store.runs.unremitted());
  const others = (await store.phone.heldRuns()).filter(({ pass }) => pass.token !== held?.pass.token);
  const current: CurrentRun | undefined = held &&
    sheet && {
      token: held.pass.token,
      sheet,
      shown: held.shown === held.revision,
      unshown: held.shown !== held.revision && held.work.marks.length > 0,
      handedBack: held.handedBackAt !== undefined,
    };
  const earlier = others.map(({ pass, work }): EarlierRun => ({
    token: pass.token,
    date: pass.date,
    delivered: work.marks.filter((mark) => mark.failReason === undefined).length,
    cashCentavos: sumOf(work.marks, (mark) => mark.cashCentavos),
  }));
  const anyExpired = [held, ...others].some((each) => each && isExpired(each, devices.now()));
  return { current, earlier: earlier.reverse(), anyExpired };
});

/** Answers with the code. The revision is saved first, so no two different reports ever share one. */
export const showReport = command('public', async (context, ask: { token: number; withPass?: boolean }) => {
  const { store, devices } = context;
  const link = await pairedLink(store);
  const current = await currentRun(context);
  const held = current?.pass.token === ask.token ? current : await store.phone.heldRun(ask.token);
  demand(held, 'notFound');
  await store.phone.holdRun({ ...held, shown: held.revision });
  return seal(devices, link, { kind: 'report', body: reportOf(held, ask.withPass) });
});

export const writeProgress = command('public', async (context) => {
  const { store, devices } = context;
  const link = await pairedLink(store);
  const held = await currentRun(context);
  const [run] = await store.runs.unremitted();
  demand(held && run, 'notFound');
  await store.phone.holdRun(held);
  const body = progressTextOf(held, progressOf(run), devices.now());
  return {
    delivered: body.delivered,
    total: body.total,
    code: seal(devices, link, { kind: 'progress', body }),
  };
});

/** It holds until another stop is marked or undone. */
export const confirmHandedBack = command('public', async (context) => {
  await pairedLink(context.store);
  const held = await currentRun(context);
  demand(held, 'notFound');
  await context.store.phone.holdRun({ ...held, handedBackAt: context.book.stamp.at });
});

export const dropOldRuns = command('public', async (context) => {
  const { store, devices } = context;
  await pairedLink(store);
  const current = await currentRun(context);
  if (current && isExpired(current, devices.now())) await rewriteLedger(context, undefined);
  else if (current) await store.phone.holdRun(current);
  for (const held of await store.phone.heldRuns())
    if (isExpired(held, devices.now())) await store.phone.dropRun(held);
});

/** Back to the first screen, with nothing of the station left. */
export const unpairThisPhone = command('public', async (context) => {
  const { store } = context;
  const link = await pairedLink(store);
  const current = await currentRun(context);
  demand(!current || current.handedBackAt, 'runNotHandedBack');
  await store.phone.removeLink(link.id);
  await store.phone.dropAllHeld();
  await store.records.clear();
  context.signInAs(undefined);
});
