// The auditor's own books. Nothing in this file or in the areas' entries comes from the app: they follow the
// rules as the owner would on paper, so that a fault in the app's arithmetic cannot hide in both.

export type Pair = { gallon: number; slim: number };
export type Line = { productId: number; qty: number; unitPriceCentavos: number };
export type Stop = { runId: number; orderId: number };
export type Made = { id: number };
export type Wanted = { productId: number; qty: number };

export interface Bill {
  id: number;
  customerId?: number;
  lines: Line[];
  opening?: number;
  day: string;
  place: 'counter' | 'waiting' | 'onRun' | 'delivered' | 'cancelled';
  /** Thousandths of each supply that it took. */
  used: Map<number, number>;
  door?: Door;
  at: string;
  writtenOff: number;
  lent?: Pair;
  onCredit?: boolean;
  /** Deleted from the ledger. Its place is "cancelled", and its id is never given again. */
  removed?: boolean;
}

export interface Door {
  run: Trip;
  bill: Bill;
  outcome: 'pending' | 'delivered' | 'failed';
  heldBy?: number;
  applied: Pair;
  given?: Pair;
  planned?: Line[];
  freedTo?: Money[];
  onRoad?: boolean;
  /** Full containers taken off the vehicle here, and how many of those it was not known to carry. */
  handed?: Pair;
  beyond?: Pair;
}

export interface Trip {
  doors: Door[];
  spares: Pair;
  saidLeft?: boolean;
  /** Once it has left. What is on board is counted as it moves, and never worked out from the others. */
  load?: Record<'loaded' | 'added' | 'passedOn' | 'takenOff' | 'onBoard', Pair>;
  remitted?: { expected: number; received: number };
}

/** One time that money changed hands. */
export interface Take {
  id: number;
  kind: string;
  customerId?: number;
  /** Signed, as they move the drawer or the run, and the e-wallet. */
  cash: number;
  ewallet: number;
  /** What it is worth to the customer's account. */
  worth: number;
  day: string;
  bill?: Bill;
  door?: Door;
  withSale?: boolean;
  /** What it took back of each bill's write-off. */
  revived?: Map<Bill, number>;
  /** For a refund. */
  from?: { take: Take; amount: number }[];
}

/** The part of a take that pays one bill. */
export interface Money {
  bill: Bill;
  take: Take;
  amount: number;
  ahead?: boolean;
}

export interface Goods {
  priceCentavos: number;
  containerType: string;
  kind: string;
  soldNotLent?: boolean;
}

export const TYPES = ['gallon', 'slim'] as const;
export const none = (): Pair => ({ gallon: 0, slim: 0 });
export const sum = <T>(items: Iterable<T>, of: (item: T) => number) =>
  [...items].reduce((n, item) => n + of(item), 0);
export const worth = (lines: Line[]) => sum(lines, (line) => line.qty * line.unitPriceCentavos);
export const countOf = (lines: Wanted[], id: number) =>
  sum(lines, (line) => (line.productId === id ? line.qty : 0));

export class Books {
  now = { day: '', at: '' };
  goods = new Map<number, Goods>();
  people = new Map<number, { held: Pair; prices: Map<number, number>; paysLater?: boolean }>();
  supplies = new Map<number, { thousandths: number; recipe: Wanted[] }>();
  bills: Bill[] = [];
  /** In the order written. Void money is taken out. */
  money: Money[] = [];
  takes: Take[] = [];
  lastTakeId = 0;
  trips = new Map<number, Trip>();
  /** By what the spending came from, such as "service 3". */
  spending = new Map<string, { day: string; amount: number }>();

  bill = (id: number) => this.bills[id - 1]!;
  total = (bill: Bill) => bill.opening ?? worth(bill.lines);
  paid = (bill: Bill) => sum(this.money, (money) => (money.bill === bill ? money.amount : 0));
  owed = (bill: Bill) =>
    bill.place === 'cancelled' ? 0 : this.total(bill) - this.paid(bill) - bill.writtenOff;
  isOut = (bill: Bill) => bill.place === 'counter' || bill.place === 'delivered';
  cashOn = (run: Trip) => sum(this.takes, (take) => (take.door?.run === run ? take.cash : 0));

  doorOf = ({ runId, orderId }: Stop) =>
    this.trips.get(runId)!.doors.find((door) => door.bill.id === orderId)!;
  pending = (runId: number) =>
    this.trips
      .get(runId)!
      .doors.filter((door) => door.outcome === 'pending')
      .map((door) => ({ runId, orderId: door.bill.id }));
  isUnordered = ({ bill, onRoad }: Door) =>
    bill.lines.length === 0 || (onRoad && !this.money.some((money) => money.bill === bill && !money.ahead));

  leave(door: Door, staysOnBoard = door.outcome === 'pending' && !door.onRoad): void {
    const { doors, load } = door.run;
    doors.splice(doors.indexOf(door), 1);
    if (load && staysOnBoard)
      for (const type of TYPES) load.takenOff[type] += this.lent(door.bill.lines)[type];
    this.settle(door.run);
  }

  setOff(run: Trip): void {
    const loaded = this.lent(run.doors.flatMap((door) => (door.onRoad ? [] : door.bill.lines)));
    for (const type of TYPES) loaded[type] += run.spares[type];
    run.load ??= { loaded, onBoard: { ...loaded }, added: none(), passedOn: none(), takenOff: none() };
  }

  /** A run with nothing marked has not left, unless someone said so. */
  settle(run: Trip): void {
    if (!run.saidLeft && run.doors.every((door) => door.outcome === 'pending')) run.load = undefined;
  }

  /** Sets how many full containers a door got. A remitted run stays as it was. */
  handOver(door: Door, count: Pair): void {
    const { load, remitted } = door.run;
    if (!load || remitted) return;
    const [handed, beyond] = [(door.handed ??= none()), (door.beyond ??= none())];
    for (const type of TYPES) {
      const more = count[type] - handed[type];
      const unknown = more > 0 ? Math.max(0, more - load.onBoard[type]) : Math.max(more, -beyond[type]);
      beyond[type] += unknown;
      load.added[type] += unknown;
      load.onBoard[type] += unknown - more;
      handed[type] = count[type];
    }
  }

  open(bill: Omit<Bill, 'id' | 'used' | 'day' | 'at' | 'writtenOff'> & { day?: string }): Bill {
    this.bills.push({
      ...bill,
      id: this.bills.length + 1,
      day: bill.day ?? this.now.day,
      used: new Map(),
      at: this.now.at,
      writtenOff: 0,
    });
    this.spend(bill.customerId, this.bills.at(-1));
    return this.bills.at(-1)!;
  }

  price(items: Wanted[], customerId: number | undefined, before: Line[] = []): Line[] {
    return items.map(({ productId, qty }) => ({
      productId,
      qty,
      unitPriceCentavos:
        before.find((line) => line.productId === productId)?.unitPriceCentavos ??
        this.people.get(customerId!)?.prices.get(productId) ??
        this.goods.get(productId)!.priceCentavos,
    }));
  }

  /** The opening balance first, then by day. */
  debtsOf(customerId: number | undefined): Bill[] {
    const age = (bill: Bill) => (bill.opening ? 0 : Date.parse(bill.day));
    const debts = this.bills.filter((bill) => bill.customerId === customerId && this.owed(bill) > 0);
    return debts.sort((a, b) => age(a) - age(b));
  }

  declare use: (bill: Bill, from: Line[], to: Line[], day?: string) => void;
  declare restock: (bill: Bill) => void;
  declare redateUse: (bill: Bill, day: string) => void;

  unspent = (take: Take) =>
    take.kind === 'received' || take.kind === 'depositUsed'
      ? take.worth -
        sum(this.money, (money) => (money.take === take ? money.amount : 0)) -
        sum(
          this.takes.flatMap((refund) => refund.from ?? []),
          (part) => (part.take === take ? part.amount : 0),
        )
      : 0;
  takesOf = (customerId: number) => this.takes.filter((take) => take.customerId === customerId);

  record(take: Omit<Take, 'id' | 'day'> & { day?: string }): Take {
    this.takes.push({ ...take, id: ++this.lastTakeId, day: take.day ?? this.now.day });
    return this.takes.at(-1)!;
  }

  /** Records what is kept of an amount, after change in cash, and pays these bills with it in turn. */
  receive(what: Partial<Take>, method: string, tendered: number, kept: number, bills: Bill[]): void {
    if ((method === 'cash' ? kept : tendered) === 0) return;
    const ewallet = method === 'cash' ? 0 : tendered;
    this.pay(this.record({ ...what, kind: 'received', cash: kept - ewallet, ewallet, worth: kept }), bills);
  }

  pay(take: Take, bills: Bill[], ahead?: boolean): Money[] {
    return bills.flatMap((bill) => {
      const amount = Math.min(this.unspent(take), this.owed(bill));
      if (amount <= 0) return [];
      const earlier = this.money.find((money) => money.take === take && money.bill === bill);
      if (earlier) earlier.amount += amount;
      else this.money.push({ bill, take, amount, ahead });
      return [{ bill, take, amount }];
    });
  }

  /** An advance pays `first`, then what was handed over, then the rest. */
  spend(customerId: number | undefined, first?: Bill): Money[] {
    if (customerId === undefined) return [];
    const open = this.takesOf(customerId).filter((take) => this.unspent(take) > 0);
    if (open.length === 0) return [];
    const debts = this.debtsOf(customerId);
    const bills = new Set([...debts.filter((bill) => bill === first), ...debts.filter(this.isOut), ...debts]);
    return [...bills].flatMap((bill) => open.flatMap((take) => this.pay(take, [bill], true)));
  }

  /** Takes money off a bill: what an advance paid first, then the newest. */
  free(bill: Bill, amount: number, only: (money: Money) => unknown = Boolean): Money[] {
    const parts = this.money.filter((money) => money.bill === bill && only(money)).reverse();
    const freed = [...parts.filter(({ ahead }) => ahead), ...parts.filter(({ ahead }) => !ahead)].map(
      (part) => {
        const taken = Math.max(0, Math.min(amount, part.amount));
        part.amount -= taken;
        amount -= taken;
        return { ...part, amount: taken };
      },
    );
    this.money = this.money.filter((money) => money.amount > 0);
    return freed.filter((part) => part.amount > 0);
  }

  strike(test: (take: Take) => unknown): void {
    this.money = this.money.filter((money) => !test(money.take));
    this.takes = this.takes.filter((take) => !test(take));
  }

  lent(lines: Line[]): Pair {
    const lent = none();
    for (const { productId, qty } of lines) {
      const { containerType: type, kind, soldNotLent } = this.goods.get(productId)!;
      if ((type === 'gallon' || type === 'slim') && kind !== 'item' && !soldNotLent) lent[type] += qty;
    }
    return lent;
  }

  /** Changes what a customer holds, never below zero, and remembers at the door what was applied. */
  shift(customerId: number, plus: Pair, minus: Pair, door?: Door): void {
    const { held } = this.people.get(customerId)!;
    for (const type of TYPES) {
      const change = Math.max(-held[type], plus[type] - minus[type]);
      held[type] += change;
      if (door) door.applied[type] += change;
    }
    if (door) door.heldBy = customerId;
  }

  unshift(door: Door): void {
    if (door.heldBy !== undefined) this.shift(door.heldBy, none(), door.applied);
    door.applied = none();
  }
}

/** How the auditor enters each piece of work that the app accepted, under its use case's name. */
export const entries = <T>(methods: T & ThisType<Books & Record<string, (...input: unknown[]) => unknown>>) =>
  methods;

/** How much of an amount the station keeps. */
export const keptOf = (amount: number, due: number, old: number, extra: string) =>
  extra === 'keep' ? amount : Math.min(amount, due + (extra === 'oldDebts' ? old : 0));

/** What becomes of the rest at the counter, when nobody chose. */
export function usualExtra(amount: number, method: string, due: number, old: number): string {
  if (method === 'ewallet') return 'keep';
  return amount === due + old && ![2000, 5000, 10000, 20000, 50000, 100000].includes(amount)
    ? 'oldDebts'
    : 'giveBack';
}
