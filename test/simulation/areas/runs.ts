import {
  entries,
  keptOf,
  none,
  sum,
  TYPES,
  type Door,
  type Made,
  type Pair,
  type Stop,
  type Wanted,
} from '../books';

export { work } from './runsWork';

export const audit = entries({
  confirmPlan(
    { stops }: { stops: { orderId?: number; customerId?: number; items?: Wanted[] }[] },
    run: Made,
  ) {
    const orderIds = stops.map(
      ({ orderId, customerId, items = [] }) =>
        orderId ?? this.open({ customerId, lines: this.price(items, customerId), place: 'waiting' }).id,
    );
    this.trips.set(run.id, { doors: [], spares: none() });
    this.assign({ runId: run.id, orderIds });
  },

  addStops({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const { load } = this.trips.get(runId)!;
    const needed = this.lent(orderIds.flatMap((id) => this.bill(id).lines));
    for (const type of load ? TYPES : []) {
      const reused = Math.min(needed[type], load!.takenOff[type], load!.onBoard[type]);
      load!.takenOff[type] -= reused;
      load!.added[type] += needed[type] - reused;
      load!.onBoard[type] += needed[type] - reused;
    }
    this.assign({ runId, orderIds });
  },

  leaveStation(runId: number) {
    const run = this.trips.get(runId)!;
    run.saidLeft ||= !run.load;
    this.setOff(run);
  },

  stayAtStation(runId: number) {
    Object.assign(this.trips.get(runId)!, { saidLeft: false, load: undefined });
  },

  editRun({ runId, spares }: { runId: number; spares: Pair }) {
    const run = this.trips.get(runId)!;
    const { load } = run;
    for (const type of load ? TYPES : []) {
      const change = Math.max(spares[type] - run.spares[type], -load!.onBoard[type], -load!.loaded[type]);
      load!.loaded[type] += change;
      load!.onBoard[type] += change;
    }
    run.spares = spares;
  },

  changeTerms({ orderId, onCredit }: { orderId: number; onCredit?: boolean }) {
    this.bill(orderId).onCredit = onCredit;
  },

  assign({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const run = this.trips.get(runId)!;
    for (const bill of orderIds.map(this.bill)) {
      Object.assign(bill, { place: 'onRun', door: { run, bill, outcome: 'pending', applied: none() } });
      run.doors.push(bill.door!);
    }
  },

  addRoadStop({
    runId,
    customerId,
    items,
    door,
  }: {
    runId: number;
    customerId: number;
    items: Wanted[];
    door?: object;
  }) {
    const { id } = this.open({ customerId, lines: this.price(items, customerId), place: 'waiting' });
    this.assign({ runId, orderIds: [id] });
    const { doors } = this.trips.get(runId)!;
    doors.unshift(Object.assign(doors.pop()!, { onRoad: true }));
    if (door) this.deliverStop({ runId, orderId: id });
  },

  reorderStops({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const place = (door: Door) => orderIds.indexOf(door.bill.id);
    this.trips.get(runId)!.doors.sort((a, b) => place(a) - place(b));
  },

  dropStop(stop: Stop) {
    const door = this.doorOf(stop);
    if (this.isUnordered(door)) return void this.cancelOrder(stop.orderId);
    this.leave(door);
    door.bill.place = 'waiting';
  },

  passStops({ runId, toRunId, orderIds }: { runId: number; toRunId: number; orderIds: number[] }) {
    for (const orderId of orderIds) this.leave(this.doorOf({ runId, orderId }), false);
    const [from, to] = [runId, toRunId].map((id) => this.trips.get(id)!.load);
    if (!from) return void this.addStops({ runId: toRunId, orderIds });
    const needed = this.lent(orderIds.flatMap((id) => this.bill(id).lines));
    for (const type of TYPES) {
      const passed = Math.min(needed[type], from.onBoard[type]);
      from.passedOn[type] += passed;
      from.onBoard[type] -= passed;
      if (to) to.added[type] += passed;
      if (to) to.onBoard[type] += passed;
    }
    this.assign({ runId: toRunId, orderIds });
  },

  deleteRun(runId: number) {
    for (const stop of this.pending(runId)) this.dropStop(stop);
    this.trips.delete(runId);
  },

  deliverStop(
    stop: Stop & {
      items?: Wanted[];
      returned?: Pair;
      tendered?: { cashCentavos: number; ewalletCentavos: number; extra?: string };
      day?: string;
    },
  ) {
    const door = this.doorOf(stop);
    const { bill } = door;
    const { customerId } = bill;
    this.setOff(door.run);
    const nothingToCollect = bill.lines.length === 0 && !this.debtsOf(customerId).some(this.isOut);
    if (stop.items) [door.planned, bill.lines] = [bill.lines, this.price(stop.items, customerId, bill.lines)];
    bill.place = door.outcome = 'delivered';
    this.free(bill, -this.owed(bill));
    door.freedTo = this.spend(customerId, bill).filter((money) => money.bill !== bill);
    const older = this.debtsOf(customerId).filter((each) => each !== bill && this.isOut(each));
    this.use(bill, [], bill.lines, stop.day);
    const [given, { held }] = [this.lent(bill.lines), this.people.get(bill.customerId!)!];
    const usual = { gallon: Math.min(given.gallon, held.gallon), slim: Math.min(given.slim, held.slim) };
    this.shift(bill.customerId!, given, stop.returned ?? usual, door);
    this.handOver(door, given);
    const onCredit = bill.onCredit || this.people.get(customerId!)!.paysLater;
    const { cashCentavos = onCredit ? 0 : this.owed(bill), ewalletCentavos = 0, extra } = stop.tendered ?? {};
    const take = (amount: number, method: string, usual: string) => {
      const kept = keptOf(amount, this.owed(bill), sum(older, this.owed), extra ?? usual);
      this.receive({ customerId, bill, door, day: stop.day }, method, amount, kept, [bill, ...older]);
      return amount - kept;
    };
    const change =
      take(ewalletCentavos, 'ewallet', 'keep') +
      take(cashCentavos, 'cash', nothingToCollect ? 'keep' : 'oldDebts');
    this.spend(customerId);
    return change;
  },

  failStop(stop: Stop & { returned?: Pair }) {
    const door = this.doorOf(stop);
    const unordered = this.isUnordered(door);
    if (unordered && !stop.returned?.gallon && !stop.returned?.slim) return void this.dropStop(stop);
    this.setOff(door.run);
    door.outcome = 'failed';
    door.bill.place = 'waiting';
    this.shift(door.bill.customerId!, none(), stop.returned ?? none(), door);
    if (unordered) this.cancelOrder(stop.orderId);
  },

  checkIn({ runId, stops }: { runId: number; stops: { orderId: number; failReason?: string }[] }) {
    for (const stop of stops) this[stop.failReason ? 'failStop' : 'deliverStop']({ ...stop, runId });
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
    const { bill, planned, freedTo = [] } = door;
    this.strike((take) => take.door === door);
    this.unshift(door);
    this.handOver(door, none());
    if (bill.place === 'cancelled') return void [this.leave(door), this.spend(bill.customerId)];
    this.restock(bill);
    Object.assign(bill, { place: 'onRun', door, lines: planned ?? bill.lines, writtenOff: 0 });
    Object.assign(door, { outcome: 'pending', planned: undefined, freedTo: undefined });
    this.settle(door.run);
    this.free(bill, -this.owed(bill));
    for (const part of freedTo)
      if (part.bill.customerId === bill.customerId) this.free(part.bill, part.amount);
    this.spend(bill.customerId, bill);
  },

  confirmRemittance(form: { runId: number; cashCentavos: number; spentCentavos: number; runDate: string }) {
    const run = this.trips.get(form.runId)!;
    const expected = this.cashOn(run);
    // What the driver paid beyond the run's cash is owed to them, and is not theirs to be over by.
    const owed = Math.max(0, form.spentCentavos - expected);
    run.remitted = { expected, received: form.cashCentavos + form.spentCentavos - owed };
    this.spending.set(`run ${form.runId}`, { day: form.runDate, amount: form.spentCentavos });
  },

  removeRoadStop({ orderId }: Stop) {
    this.cancelOrder(orderId);
  },
});
