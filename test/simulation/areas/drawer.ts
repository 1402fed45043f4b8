import { entries, sum, type Books, type Take } from '../books';
import { DRIVERS, OWNER, STAFF, type Picker, type Work } from '../picker';

type Made = { moveId: number; expenseId: number };

/** Cash that went into the drawer, or out if negative, other than over the counter. */
export interface Slip {
  amount: number;
  closed?: boolean;
  /** It came from a run or went to the owner, so the station is no richer or poorer. */
  inside?: 'run' | 'owner';
}

/** The drawer as the owner would keep it on paper. */
class Drawer {
  opening: number | undefined;
  float = 0;
  slips: Slip[] = [];
  byMove = new Map<number, Slip>();
  moveOfExpense = new Map<number, number>();
  received = new Map<number, number>();
  /** The cash on each run's hand-in, while that stands. */
  handIns = new Map<number, number>();
  closedTakes = new Set<Take>();
  assigned = new Map<Take, { close: object; amount: number }>();
  closes: { day: string; over: number }[] = [];
  /** Cash handed back since the last close for sales that an earlier one holds. */
  handedBack = 0;
  /** What closes expected and should not have, as later voids and corrections showed. */
  wronglyExpected = 0;

  constructor(private readonly books: Books) {}

  add(slip: Slip, moveId?: number): Slip {
    this.slips.push(slip);
    if (moveId) this.byMove.set(moveId, slip);
    return slip;
  }

  /** Says what a slip should have been. A closed day's drawer cannot change. */
  correct(slip: Slip, amount: number): void {
    if (slip.closed) this.wronglyExpected += slip.amount - amount;
    slip.amount = amount;
  }

  /** Says what an expense now takes from the drawer. */
  payOut(expenseId: number, amount: number, moveId?: number): void {
    const slip = this.byMove.get(this.moveOfExpense.get(expenseId)!);
    if (slip) this.correct(slip, -amount);
    else if (amount > 0) this.add({ amount: -amount }, moveId);
    if (amount === 0) this.moveOfExpense.delete(expenseId);
    else if (!slip) this.moveOfExpense.set(expenseId, moveId!);
  }

  receive(runId: number, total: number): void {
    this.add({ amount: total - (this.received.get(runId) ?? 0), inside: 'run' });
    this.received.set(runId, total);
  }

  handedOver = (runId: number) => this.handIns.get(runId) === (this.received.get(runId) || NaN);

  ownCash = (take: Take) => (take.door ? 0 : take.cash - (this.assigned.get(take)?.amount ?? 0));

  /** Called after each piece of work, for what the other areas' work does to the drawer. */
  follow(name: string, input: { runId: number; cashCentavos: number }, by: number | undefined): void {
    const byDriver = DRIVERS.some((id) => id === by);
    if (name === 'confirmRemittance' || (name === 'enterRemittance' && !byDriver))
      this.receive(input.runId, input.cashCentavos);
    if (name === 'deleteRun') this.receive(Number(input), 0);
    const live = new Set(this.books.takes);
    for (const take of [...this.closedTakes].filter((each) => !live.has(each))) {
      const handedBack = name === 'undoSale' ? take.cash : 0;
      this.handedBack += handedBack;
      this.wronglyExpected += this.ownCash(take) - handedBack;
      this.closedTakes.delete(take);
    }
    for (const take of this.assigned.keys()) if (!live.has(take)) this.assigned.delete(take);
  }

  get expected(): number {
    const taken = sum(this.books.takes, (take) => (this.closedTakes.has(take) ? 0 : this.ownCash(take)));
    return this.float + taken + sum(this.slips, (slip) => (slip.closed ? 0 : slip.amount)) - this.handedBack;
  }

  /** Money in less money out. What a run did not hand over was spent on the road, or was short. */
  get net(): number {
    const { takes, trips, cashOn } = this.books;
    const lostOnRoad = sum(trips, ([id, run]) =>
      run.remitted || this.handedOver(id) ? cashOn(run) - this.received.get(id)! : 0,
    );
    const outside = sum(this.slips, (slip) => (slip.inside ? 0 : slip.amount));
    return this.opening! + sum(takes, (take) => take.cash + take.ewallet) + outside - lostOnRoad;
  }

  get takenByOwner(): number {
    return -sum(this.slips, (slip) => (slip.inside === 'owner' ? slip.amount : 0));
  }
}

const drawers = new WeakMap<Books, Drawer>();

export function drawerOf(books: Books): Drawer {
  if (!drawers.has(books)) drawers.set(books, new Drawer(books));
  return drawers.get(books)!;
}

export function work({ maybe, key, amount, on, dice }: Picker): Work {
  return {
    closeDay: [
      3,
      () => [
        dice.pick([OWNER, STAFF]),
        { key: key(), countedCentavos: dice.between(0, 8) * 25000, leftCentavos: maybe(0.5, amount()) },
      ],
    ],
    enterCash: [
      3,
      () => {
        const kind = dice.pick(['paidOut', 'paidOut', 'ownerIn', 'ownerOut']);
        return [
          kind === 'paidOut' ? STAFF : OWNER,
          { key: key(), kind, amountCentavos: amount(), category: 'Other' },
        ];
      },
    ],
    takeBackEntry: [
      2,
      () => on("drawerMoves WHERE kind NOT IN ('void', 'runCash')", ({ id }) => [OWNER, id], 4),
    ],
    assignCash: [
      3,
      () =>
        on(
          "sums WHERE day < date(at, '+8 hours') AND runId IS NULL",
          ({ id }) => [OWNER, { sumId: id, assigned: dice.chance(0.8) }],
          2,
        ),
    ],
  };
}

export const audit = entries({
  closeDay(count: { floatCentavos?: number; countedCentavos: number; leftCentavos?: number }) {
    const drawer = drawerOf(this);
    if (drawer.opening === undefined) drawer.opening = drawer.float = count.floatCentavos!;
    drawer.closes.push({ day: this.now.day, over: count.countedCentavos - drawer.expected });
    drawer.float = count.leftCentavos ?? Math.min(drawer.float, count.countedCentavos);
    drawer.closedTakes = new Set(this.takes);
    drawer.handedBack = 0;
    for (const slip of drawer.slips) slip.closed = true;
  },

  enterCash({ kind, amountCentavos: amount }: { kind: string; amountCentavos: number }, made: Made) {
    const drawer = drawerOf(this);
    if (kind === 'ownerIn') return void drawer.add({ amount }, made.moveId);
    if (kind === 'ownerOut') return void drawer.add({ amount: -amount, inside: 'owner' }, made.moveId);
    this.spending.set(`expense ${made.expenseId}`, { day: this.now.day, amount });
    drawer.payOut(made.expenseId, amount, made.moveId);
  },

  takeBackEntry(moveId: number) {
    const drawer = drawerOf(this);
    const expenseId = [...drawer.moveOfExpense].find(([, id]) => id === moveId)?.[0];
    if (expenseId) this.deleteExpense(expenseId);
    else drawer.correct(drawer.byMove.get(moveId)!, 0);
  },

  assignCash({ sumId, assigned }: { sumId: number; assigned: boolean }) {
    const drawer = drawerOf(this);
    const take = this.takes.find(({ id }) => id === sumId)!;
    if (!assigned) return void drawer.assigned.delete(take);
    const room = (close: { over: number }) =>
      close.over - sum(drawer.assigned.values(), (each) => (each.close === close ? each.amount : 0));
    const close = drawer.closes.findLast((each) => each.day === take.day && room(each) > 0)!;
    drawer.assigned.set(take, { close, amount: Math.min(take.cash, room(close)) });
  },
});
