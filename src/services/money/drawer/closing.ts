import type { ChangeEntry, MoveEntry, RunCash } from '../../../data/queries/money/drawer/drawer';
import type { SumEntry } from '../../../data/queries/money/figures/takings';
import type { Store } from '../../../data/store';
import * as rules from '../../../domain/money/drawer/closing';
import { drawerLines, type Close, type DrawerLine } from '../../../domain/money/drawer/lines';
import { sumOf } from '../../../domain/quantity';
import { demand } from '../../../domain/refusal';
import { cashHandedOver, receiveCash } from '../../../domain/runs/remittance';
import { PAGE_SIZE, pageOf } from '../../paging';
import { command, keyIn, read, type CommandContext } from '../../useCase';

export { MOST_LISTED } from '../../../data/queries/money/drawer/drawer';
export type { ChangeEntry, MoveEntry, RunCash, SumEntry };

/** What the owner looks through at a close. Each list is newest first. */
export interface Review {
  ewallet: SumEntry[];
  voids: SumEntry[];
  refunds: SumEntry[];
  changes: ChangeEntry[];
}

async function reviewOf({ money: { drawer } }: Store, period: rules.Period): Promise<Review> {
  return {
    ewallet: await drawer.ewalletSums(period),
    voids: await drawer.voids(period),
    refunds: await drawer.refunds(period),
    changes: await drawer.changes(period),
  };
}

/** Back-dated cash that is assigned to its day's close, or with `offer`, could be. */
export interface BackdatedCash {
  sum: SumEntry;
  offer?: rules.Assignment;
}

async function backdatedCash({ money }: Store, period: rules.Period): Promise<BackdatedCash[]> {
  const sums = await money.drawer.cashOfClosedDays(period);
  const closes = await money.closes.onDays([...new Set(sums.map(({ day }) => day))]);
  return sums
    .map((sum) => ({ sum, offer: rules.assignmentFor(sum, closes) }))
    .filter(({ sum, offer }) => offer || sum.countedCloseId !== undefined);
}

export interface DrawerNow {
  last?: Pick<Close, 'at' | 'leftCentavos'>;
  period: rules.Period;
  withDrivers: RunCash[];
  /** Staff get the paid-outs only. */
  moves: MoveEntry[];
  categories: string[];
  /** For the owner only. Staff count without knowing what is expected. */
  owner?: Review & { lines: DrawerLine[]; backdated: BackdatedCash[] };
}

export const drawerNow = read('counter', async ({ store, actor, today }): Promise<DrawerNow> => {
  const { drawer, closes } = store.money;
  const last = await closes.last();
  const period = await drawer.openPeriod(last, today);
  const moves = await drawer.moves(period);
  const common = {
    last: last && { at: last.at, leftCentavos: last.leftCentavos },
    period,
    withDrivers: await drawer.withDrivers(),
    categories: (await store.records.station())?.expenseCategories ?? [],
  };
  if (actor.role !== 'owner') return { ...common, moves: moves.filter(({ kind }) => kind === 'paidOut') };
  const cash = await drawer.cash(period);
  const unmoved = last ? [] : await drawer.remittedWithoutMove(today);
  const fromRuns = { kind: 'runCash', centavos: sumOf(unmoved, cashHandedOver) } as const;
  const owner = {
    ...(await reviewOf(store, period)),
    lines: drawerLines({ ...cash, moves: [...cash.moves, fromRuns] }),
    backdated: await backdatedCash(store, period),
  };
  return { ...common, moves, owner };
});

/** Lets a first close on the day of the upgrade expect what drivers handed in earlier that day. */
async function receiveEarlierRuns({ store, book }: Pick<CommandContext, 'store' | 'book'>): Promise<void> {
  const remittances = await store.money.drawer.remittedWithoutMove(book.today);
  book.load(
    'runs',
    await store.records.findMany(
      'runs',
      remittances.map(({ runId }) => runId),
    ),
  );
  for (const remittance of remittances) receiveCash(book, remittance.runId, cashHandedOver(remittance));
  await store.records.apply(book.takeChanges());
}

export const closeDay = command(
  'counter',
  async ({ store, book }, count: rules.Count) => {
    const { drawer, closes } = store.money;
    const last = await closes.last();
    if (!last) await receiveEarlierRuns({ store, book });
    const period = await drawer.openPeriod(last, book.today);
    const open = {
      ...period,
      floatCentavos: last?.leftCentavos,
      lines: drawerLines(await drawer.cash(period)),
      withDriversCentavos: sumOf(await drawer.withDrivers(), (run) => run.centavos),
    };
    return rules.closeDrawer(book, open, count);
  },
  keyIn('closes'),
);

export interface CloseReport extends Review {
  close: rules.ExplainedClose;
  moves: MoveEntry[];
  /** What was done to its records after it was saved. None of this changes it. */
  later: { voids: SumEntry[]; corrections: MoveEntry[] };
}

/** Staff can read the closes that they counted. */
export const closeReport = read('counter', async ({ store, actor }, id: number): Promise<CloseReport> => {
  const { drawer, closes } = store.money;
  const close = await closes.find(id);
  demand(close, 'notFound');
  demand(actor.role === 'owner' || close.by === actor.id, 'notAllowed');
  return {
    ...(await reviewOf(store, close)),
    close,
    moves: await drawer.moves(close),
    later: { voids: await drawer.laterVoids(close), corrections: await drawer.laterCorrections(close) },
  };
});

export const listCloses = read('manage', async ({ store }, { after }: { after?: number }) =>
  pageOf(await store.money.closes.page(PAGE_SIZE, after), ({ id }) => id),
);

/** Assigns back-dated cash to its own day's close, or takes that back. */
export const assignCash = command(
  'manage',
  async ({ store, book }, { sumId, assigned }: { sumId: number; assigned: boolean }) => {
    const { closes } = store.money;
    book.load('sums', await store.records.findMany('sums', [sumId]));
    const last = await closes.last();
    if (!assigned) return rules.unassignFromClose(book, sumId, last);
    rules.assignToClose(book, sumId, await closes.onDays([book.get('sums', sumId).day]), last);
  },
);
