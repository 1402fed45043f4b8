import { expect } from 'vitest';

import { entries, sum, type Books, type Made } from '../books';
import { DRIVERS, OWNER, type Picker, type Work } from '../picker';
import { drawerOf, type Slip } from './drawer';

type Rates = { gallonCentavos: number; slimCentavos: number; dayCentavos: number };
/** Whose each remitted run was, and when, as the owner reads it off the driver's record. */
type Listed = { id: number; driverId: number; date: string };
type Form = { driverId: number; viaDrawer: boolean; remitted: Listed[] };

export function work({ dice, maybe, recent, on, key, pastDay }: Picker): Work {
  const form = async () => ({
    key: key(),
    driverId: dice.pick(DRIVERS),
    viaDrawer: dice.chance(0.7),
    remitted: (await recent("runs WHERE status = 'remitted'", 1000)).map(({ id, driverId, date }) => ({
      id,
      driverId,
      date,
    })),
  });
  return {
    savePayRates: [
      2,
      () => {
        const [gallonCentavos, slimCentavos, dayCentavos] = [300, 250, 20000].map((rate) =>
          dice.pick([0, rate, rate + 50]),
        );
        const rates = { gallonCentavos, slimCentavos, dayCentavos };
        return [OWNER, { driverId: dice.pick(DRIVERS), rates, startDay: maybe(0.5, pastDay()) }];
      },
    ],
    removePayRates: [1, () => [OWNER, dice.pick([OWNER, ...DRIVERS])]],
    addPayEntry: [
      3,
      async () => {
        const kind = dice.pick(['advance', 'shortageRepaid', 'shortageForgiven', 'spendingRepaid']);
        const amountCentavos = dice.pick([100, 2000, dice.between(1, 30000)]);
        return [OWNER, { ...(await form()), kind, amountCentavos, day: maybe(0.2, pastDay()) }];
      },
    ],
    payDriver: [3, async () => [OWNER, { ...(await form()), deductShortages: dice.chance(0.5) }]],
    takeBackPayEntry: [1, () => on('payEntries', ({ id }) => [OWNER, id], 3)],
  };
}

/** A line in the owner's pay notebook. Every balance is added up from the first page, and none is carried. */
interface Written {
  driverId: number;
  advance?: number;
  shortage?: number;
  repaid?: number;
  runs?: Listed[];
  drawer: Slip;
}
type Notebook = { terms: Map<number, { rates: Rates; start: string }>; lines: Map<number, Written> };

const notebooks = new WeakMap<Books, Notebook>();

function notebook(books: Books): Notebook {
  if (!notebooks.has(books)) notebooks.set(books, { terms: new Map(), lines: new Map() });
  return notebooks.get(books)!;
}

function standing(books: Books, { driverId, remitted }: Form) {
  const terms = notebook(books).terms.get(driverId);
  const lines = [...notebook(books).lines.values()].filter((line) => line.driverId === driverId);
  const own = remitted.filter((run) => run.driverId === driverId);
  const counted = own.filter((run) => terms && run.date >= terms.start);
  const cash = (run: Listed) => books.trips.get(run.id)!.remitted!;
  const short = (run: Listed) => Math.max(0, cash(run).expected - cash(run).received);
  const ownMoney = (run: Listed) =>
    Math.max(0, books.spending.get(`run ${run.id}`)!.amount - cash(run).expected);
  return {
    rates: terms?.rates,
    counted,
    paid: lines.flatMap((line) => line.runs ?? []),
    advances: sum(lines, (line) => line.advance ?? 0),
    shortages: sum(counted, short) - sum(lines, (line) => line.shortage ?? 0),
    owed: sum(own, ownMoney) - sum(lines, (line) => line.repaid ?? 0),
  };
}

export const audit = entries({
  savePayRates({ driverId, rates, startDay }: { driverId: number; rates: Rates; startDay?: string }) {
    const { terms } = notebook(this);
    terms.set(driverId, { rates, start: startDay ?? terms.get(driverId)?.start ?? this.now.day });
  },

  removePayRates(driverId: number) {
    notebook(this).terms.delete(driverId);
  },

  addPayEntry(form: Form & { kind: string; amountCentavos: number; day?: string }, { id }: Made) {
    const { driverId, kind, amountCentavos: amount, day = this.now.day } = form;
    const column = kind === 'advance' ? kind : kind === 'spendingRepaid' ? 'repaid' : 'shortage';
    const cash = { shortageRepaid: amount, shortageForgiven: 0 }[kind] ?? -amount;
    const drawer = drawerOf(this).add({ amount: form.viaDrawer ? cash : 0 });
    notebook(this).lines.set(id, { driverId, drawer, [column]: amount });
    if (kind === 'advance') this.spending.set(`pay ${id}`, { day, amount });
    const { shortages, owed } = standing(this, form);
    expect(Math.min(shortages, owed), 'settled beyond what was owed').toBeGreaterThanOrEqual(0);
  },

  payDriver(form: Form & { deductShortages: boolean }, entry: Made) {
    const { rates, counted, paid, advances, shortages } = standing(this, form);
    const runs = counted.filter((run) => !paid.some(({ id }) => id === run.id));
    const days = new Set(runs.map((run) => run.date).filter((day) => !paid.some(({ date }) => date === day)));
    const handed = runs.flatMap((run) => this.trips.get(run.id)!.doors.flatMap((door) => door.handed ?? []));
    const earned =
      sum(handed, ({ gallon, slim }) => gallon * rates!.gallonCentavos + slim * rates!.slimCentavos) +
      days.size * rates!.dayCentavos;
    const advance = Math.min(advances, earned);
    const shortage = form.deductShortages ? Math.min(shortages, earned - advance) : 0;
    expect(entry).toMatchObject({
      amountCentavos: earned - advance - shortage,
      slip: {
        earnedCentavos: earned,
        advanceLeftCentavos: advances - advance,
        shortageLeftCentavos: shortages - shortage,
      },
    });
    const drawer = drawerOf(this).add({ amount: form.viaDrawer ? advance + shortage - earned : 0 });
    notebook(this).lines.set(entry.id, {
      driverId: form.driverId,
      drawer,
      runs,
      advance: -advance,
      shortage,
    });
    this.spending.set(`pay ${entry.id}`, { day: this.now.day, amount: earned - advance });
  },

  takeBackPayEntry(id: number) {
    const line = notebook(this).lines.get(id);
    if (line) drawerOf(this).correct(line.drawer, 0);
    notebook(this).lines.delete(id);
    this.spending.delete(`pay ${id}`);
  },
});
