import {
  countOf,
  entries,
  none,
  sum,
  worth,
  type Bill,
  type Door,
  type Made,
  type Pair,
  type Stop,
  type Wanted,
} from '../books';
import { DRIVERS, OWNER, STAFF, type Picker, type Work } from '../picker';

export function work({
  maybe,
  key,
  customer,
  amount,
  counts,
  items,
  waiting,
  stopsOf,
  onRun,
  atStop,
  dice,
  today,
}: Picker): Work {
  const handIn = (by?: number) =>
    onRun((run) => [
      by ?? run.driverId,
      { runId: run.id, runDate: run.date, cashCentavos: amount(), spentCentavos: maybe(0.3, 5000) ?? 0 },
    ]);
  return {
    confirmPlan: [
      6,
      async () => {
        const stops = [
          ...(await waiting()).map((orderId) => ({ orderId })),
          ...(maybe(0.35, [{ customerId: await customer(), items: items() }]) ?? []),
        ];
        return [STAFF, { key: key(), driverId: dice.pick(DRIVERS), date: today(), stops }];
      },
    ],
    addStops: [2, () => onRun(async (run) => [STAFF, { runId: run.id, orderIds: await waiting() }])],
    dropStop: [2, () => atStop(true, {}, STAFF)],
    passStops: [
      2,
      () =>
        onRun((from) =>
          onRun((to) => [
            STAFF,
            { runId: from.id, toRunId: to.id, orderIds: stopsOf(from, true).slice(0, 2) },
          ]),
        ),
    ],
    reorderStops: [
      1,
      () => onRun((run) => [run.driverId, { runId: run.id, orderIds: stopsOf(run, true).reverse() }]),
    ],
    editRun: [
      1,
      () => onRun((run) => [STAFF, { runId: run.id, driverId: dice.pick(DRIVERS), spares: counts() }]),
    ],
    deleteRun: [1, () => onRun((run) => [STAFF, run.id])],
    addRoadStop: [
      2,
      () =>
        onRun(async (run) => [
          run.driverId,
          { key: key(), runId: run.id, customerId: await customer(), items: maybe(0.6, items()) ?? [] },
        ]),
    ],
    deliverStop: [
      16,
      () =>
        atStop(true, {
          items: maybe(0.4, items()),
          returned: maybe(0.5, counts()),
          tendered: maybe(0.6, { cashCentavos: amount(), ewalletCentavos: maybe(0.3, amount()) ?? 0 }),
        }),
    ],
    failStop: [4, () => atStop(true, { reason: 'Closed', returned: maybe(0.4, counts()) })],
    undoStop: [10, () => atStop(false, {})],
    deliverRest: [1, () => onRun((run) => [run.driverId, { runId: run.id }])],
    endRunEarly: [1, () => onRun((run) => [STAFF, { runId: run.id, reason: 'Flat tyre' }])],
    enterRemittance: [2, () => handIn()],
    confirmRemittance: [4, () => handIn(OWNER)],
    removeRoadStop: [2, () => atStop(true, {})],
  };
}

export const audit = entries({
  confirmPlan(
    { stops }: { stops: { orderId?: number; customerId?: number; items?: Wanted[] }[] },
    run: Made,
  ) {
    const orderIds = stops.map(
      ({ orderId, customerId, items = [] }) =>
        orderId ?? this.open({ customerId, lines: this.price(items, customerId), place: 'waiting' }).id,
    );
    this.trips.set(run.id, { doors: [] });
    this.addStops({ runId: run.id, orderIds });
  },

  addStops({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const run = this.trips.get(runId)!;
    for (const bill of orderIds.map(this.bill)) {
      Object.assign(bill, { place: 'onRun', door: { run, bill, outcome: 'pending', applied: none() } });
      run.doors.push(bill.door!);
    }
  },

  addRoadStop({ runId, customerId, items }: { runId: number; customerId: number; items: Wanted[] }) {
    const { id } = this.open({ customerId, lines: this.price(items, customerId), place: 'waiting' });
    this.addStops({ runId, orderIds: [id] });
    const { doors } = this.trips.get(runId)!;
    doors.unshift(doors.pop()!);
  },

  reorderStops({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const place = (door: Door) => orderIds.indexOf(door.bill.id);
    this.trips.get(runId)!.doors.sort((a, b) => place(a) - place(b));
  },

  dropStop(stop: Stop) {
    const door = this.doorOf(stop);
    this.leave(door);
    door.bill.place = door.bill.lines.length > 0 ? 'waiting' : 'cancelled';
  },

  passStops({ runId, toRunId, orderIds }: { runId: number; toRunId: number; orderIds: number[] }) {
    for (const orderId of orderIds) this.leave(this.doorOf({ runId, orderId }));
    this.addStops({ runId: toRunId, orderIds });
  },

  deleteRun(runId: number) {
    for (const stop of this.pending(runId)) this.dropStop(stop);
    this.trips.delete(runId);
  },

  deliverStop(
    stop: Stop & {
      items?: Wanted[];
      returned?: Pair;
      tendered?: { cashCentavos: number; ewalletCentavos: number };
    },
  ) {
    const door = this.doorOf(stop);
    const { bill } = door;
    if (stop.items) {
      door.planned = bill.lines;
      bill.lines = this.price(stop.items, bill.customerId, bill.lines);
      if (this.owed(bill) < 0) door.rest = this.carryOver(bill, door.planned);
    }
    const older = this.debtsOf(bill.customerId).filter(this.isOut);
    bill.place = door.outcome = 'delivered';
    this.use(bill, [], bill.lines);
    const [given, { held }] = [this.lent(bill.lines), this.people.get(bill.customerId!)!];
    const usual = { gallon: Math.min(given.gallon, held.gallon), slim: Math.min(given.slim, held.slim) };
    this.shift(bill.customerId!, given, stop.returned ?? usual, door);
    const { cashCentavos = this.owed(bill), ewalletCentavos = 0 } = stop.tendered ?? {};
    const pay = (amount: number, method: string) =>
      this.pay([bill, ...older], amount, method, undefined, door);
    return pay(ewalletCentavos, 'ewallet') + pay(cashCentavos, 'cash');
  },

  /** What was paid ahead and not taken goes to a new order, the latest money first. */
  carryOver(bill: Bill, planned: Bill['lines']): Bill {
    const left = planned.map((line) => ({ ...line, qty: line.qty - countOf(bill.lines, line.productId) }));
    const rest = this.open({
      customerId: bill.customerId,
      day: bill.day,
      lines: left.filter(({ qty }) => qty > 0),
      place: 'waiting',
    });
    for (const money of this.money.filter((each) => each.bill === bill).reverse()) {
      const excess = this.paid(bill) - worth(bill.lines);
      if (excess >= money.amount) money.bill = rest;
      else if (excess > 0) {
        this.money.push({ ...money, bill: rest, amount: excess, cutFrom: money });
        money.amount -= excess;
      }
    }
    return rest;
  },

  failStop(stop: Stop & { returned?: Pair }) {
    const door = this.doorOf(stop);
    door.outcome = 'failed';
    door.bill.place = 'waiting';
    this.shift(door.bill.customerId!, none(), stop.returned ?? none(), door);
  },

  deliverRest({ runId }: { runId: number }) {
    const empties = new Map([...this.people].map(([id, { held }]) => [id, { ...held }]));
    for (const stop of this.pending(runId)) {
      const { lines, customerId } = this.doorOf(stop).bill;
      const [given, left, returned] = [this.lent(lines), empties.get(customerId!)!, none()];
      for (const type of ['gallon', 'slim']) left[type] -= returned[type] = Math.min(given[type], left[type]);
      this.deliverStop({ ...stop, returned });
    }
  },

  endRunEarly({ runId }: { runId: number }) {
    for (const stop of this.pending(runId)) this.failStop(stop);
  },

  undoStop(stop: Stop) {
    const door = this.doorOf(stop);
    const { bill, planned, rest } = door;
    this.money = this.money.filter((money) => money.door !== door);
    this.unshift(door);
    if (bill.place === 'cancelled') return void this.leave(door);
    this.restock(bill);
    Object.assign(bill, { place: 'onRun', door, lines: planned ?? bill.lines });
    Object.assign(door, { outcome: 'pending', planned: undefined, rest: undefined });
    if (!rest) return;
    rest.place = 'cancelled';
    for (const part of this.money.filter((money) => money.bill === rest)) {
      part.bill = bill;
      if (part.cutFrom?.bill !== bill || !this.money.includes(part.cutFrom)) continue;
      part.cutFrom.amount += part.amount;
      this.money.splice(this.money.indexOf(part), 1);
    }
  },

  confirmRemittance(form: { runId: number; cashCentavos: number; spentCentavos: number; runDate: string }) {
    const run = this.trips.get(form.runId)!;
    run.remitted = {
      expected: this.cashOn(run),
      received: sum([form.cashCentavos, form.spentCentavos], Number),
    };
    this.spending.set(`run ${form.runId}`, { day: form.runDate, amount: form.spentCentavos });
  },

  removeRoadStop({ orderId }: Stop) {
    this.cancelOrder(orderId);
  },
});
