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
}

export interface Door {
  run: Trip;
  bill: Bill;
  outcome: 'pending' | 'delivered' | 'failed';
  heldBy?: number;
  applied: Pair;
  given?: Pair;
  planned?: Line[];
  rest?: Bill;
}

export interface Trip {
  doors: Door[];
  remitted?: { expected: number; received: number };
}

export interface Money {
  bill: Bill;
  amount: number;
  method: string;
  day: string;
  at: string;
  door?: Door;
  cutFrom?: Money;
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
  people = new Map<number, { held: Pair; prices: Map<number, number> }>();
  supplies = new Map<number, { thousandths: number; recipe: Wanted[] }>();
  purchases = new Map<number, { supplyId: number; quantity: number }>();
  bills: Bill[] = [];
  /** In the order written. Void money is taken out. */
  money: Money[] = [];
  trips = new Map<number, Trip>();
  /** By what the spending came from, such as "service 3". */
  spending = new Map<string, { day: string; amount: number }>();

  bill = (id: number) => this.bills[id - 1]!;
  total = (bill: Bill) => bill.opening ?? worth(bill.lines);
  paid = (bill: Bill) => sum(this.money, (money) => (money.bill === bill ? money.amount : 0));
  owed = (bill: Bill) => (bill.place === 'cancelled' ? 0 : this.total(bill) - this.paid(bill));
  isOut = (bill: Bill) => bill.place === 'counter' || bill.place === 'delivered';
  cashOn = (run: Trip) =>
    sum(this.money, (money) => (money.door?.run === run && money.method === 'cash' ? money.amount : 0));

  doorOf = ({ runId, orderId }: Stop) =>
    this.trips.get(runId)!.doors.find((door) => door.bill.id === orderId)!;
  pending = (runId: number) =>
    this.trips
      .get(runId)!
      .doors.filter((door) => door.outcome === 'pending')
      .map((door) => ({ runId, orderId: door.bill.id }));
  leave = (door: Door) => door.run.doors.splice(door.run.doors.indexOf(door), 1);

  open(bill: Omit<Bill, 'id' | 'used' | 'day'> & { day?: string }): Bill {
    this.bills.push({ ...bill, id: this.bills.length + 1, day: bill.day ?? this.now.day, used: new Map() });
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

  /** Returns the change. */
  pay(bills: Bill[], tendered: number, method: string, day = this.now.day, door?: Door): number {
    return bills.reduce((left, bill) => {
      const amount = Math.min(left, this.owed(bill));
      if (amount > 0) this.money.push({ bill, amount, method, day, at: this.now.at, door });
      return left - amount;
    }, tendered);
  }

  /** Moves stock for a change from one set of lines to another, never giving back more than the bill took. */
  use(bill: Bill, from: Line[], to: Line[]): void {
    for (const [id, supply] of this.supplies) {
      const needs = (lines: Line[]) =>
        sum(supply.recipe, (per) => Math.round(per.qty * 1000) * countOf(lines, per.productId));
      const used = Math.max(0, (bill.used.get(id) ?? 0) + needs(to) - needs(from));
      supply.thousandths -= used - (bill.used.get(id) ?? 0);
      bill.used.set(id, used);
    }
  }

  restock(bill: Bill): void {
    for (const [id, used] of bill.used) this.supplies.get(id)!.thousandths += used;
    bill.used.clear();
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
