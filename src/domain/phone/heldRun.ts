import type { RunProgress } from '../runs/runSheet';
import { demand } from '../refusal';
import type { Pass, Progress, Report } from './messages';

/** How long a phone keeps a run after handing it back. */
export const KEPT_DAYS = 30;

/** All that the driver did on a run. */
export type Work = Pick<Report, 'marks' | 'undone' | 'roadCustomers'>;

/** A run as a phone keeps it. The phone's ledger can be written afresh from the pass and the work. */
export interface HeldRun extends Pick<Report, 'copy' | 'revision' | 'issue'> {
  pass: Pass;
  acceptedAt: string;
  /** As it was at `revision`. While the run is in the phone's ledger, the ledger may be ahead. */
  work: Work;
  /** The revision whose code was last shown. */
  shown?: number;
  handedBackAt?: string;
}

export function isExpired({ handedBackAt }: HeldRun, now: Date): boolean {
  return handedBackAt !== undefined && now.getTime() - Date.parse(handedBackAt) > KEPT_DAYS * 86_400_000;
}

/** The old items that must stay, then the fresh ones that do not replace one of those. */
function keeping<Item>(
  kept: readonly Item[],
  fresh: readonly Item[],
  nameOf: (item: Item) => number,
): Item[] {
  const names = new Set(kept.map(nameOf));
  return [...kept, ...fresh.filter((item) => !names.has(nameOf(item)))];
}

/** A marked stop stays as it was sent, with its customer, so that its mark means the same. All else is as in the new pass. */
function merged({ pass: old, work }: HeldRun, fresh: Pass): Pass {
  const marked = new Set(work.marks.map(({ ref }) => ref));
  const met = new Set(work.marks.map(({ customerRef }) => customerRef));
  const sold = new Set(work.marks.flatMap(({ lines }) => lines.map(({ productId }) => productId)));
  const stops = old.stops.filter(({ ref }) => marked.has(ref));
  for (const { productId } of stops.flatMap(({ lines }) => lines)) sold.add(productId);
  const undoneFor = new Set(work.undone.map(({ customerRef }) => customerRef));
  const gone = old.products
    .filter(({ id }) => sold.has(id))
    .map((product) => ({ ...product, active: false }));
  return {
    ...fresh,
    stops: keeping(stops, fresh.stops, ({ ref }) => ref),
    customers: keeping(
      keeping(
        old.customers.filter(({ ref }) => met.has(ref)),
        fresh.customers,
        ({ ref }) => ref,
      ),
      old.customers.filter(({ ref }) => undoneFor.has(ref)),
      ({ ref }) => ref,
    ),
    products: keeping(fresh.products, gone, ({ id }) => id),
  };
}

/** Takes a pass for the first time, or a later issue of one. */
export function holdPass(
  pass: Pass,
  before: HeldRun | undefined,
  first: { copy: number; at: string },
): HeldRun {
  if (!before) {
    const work = { marks: [], undone: [], roadCustomers: [] };
    return { pass, copy: first.copy, acceptedAt: first.at, issue: pass.issue, revision: 0, work };
  }
  demand(pass.issue > before.pass.issue, 'passRepeated');
  return { ...before, pass: merged(before, pass), revision: before.revision + 1, handedBackAt: undefined };
}

/** Whether a later issue would leave the phone's run as it is. */
export function addsNothing(held: HeldRun, pass: Pass): boolean {
  const after = merged(held, { ...pass, issue: held.pass.issue });
  return JSON.stringify(after) === JSON.stringify(merged(held, held.pass));
}

/** Any change to the work is a new revision, which has not been handed back. */
export function withWork(held: HeldRun, work: Work): HeldRun {
  if (JSON.stringify(work) === JSON.stringify(held.work)) return held;
  return { ...held, work, revision: held.revision + 1, handedBackAt: undefined };
}

/** Never below zero, should the phone's clock go back. */
export function minutesHeld({ acceptedAt }: HeldRun, at: string): number {
  return Math.max(0, Math.floor((Date.parse(at) - Date.parse(acceptedAt)) / 60_000));
}

export function reportOf({ pass, copy, revision, issue, work }: HeldRun, withPass = false): Report {
  return { token: pass.token, copy, revision, issue, ...work, pass: withPass ? pass : undefined };
}

export function progressTextOf(held: HeldRun, progress: RunProgress, now: Date): Progress {
  const { pass, copy, revision, issue } = held;
  const { delivered, failed, total, cashCentavos } = progress;
  const atMinute = Math.round(issue / 60) + minutesHeld(held, now.toISOString());
  return { token: pass.token, copy, revision, atMinute, delivered, failed, total, cashCentavos };
}
