import {
  Books,
  countOf,
  none,
  sum,
  worth,
  type Bill,
  type Door,
  type Goods,
  type Pair,
  type Wanted,
} from './books';

type Stop = { runId: number; orderId: number };
type Made = { id: number };
type Seen = { orderId: number; amountCentavos: number; method: string; at: string };

/** Enters each piece of work that the app accepted, under the use case's name. Those that give change return it. */
export class Auditor extends Books {
  private doorOf = ({ runId, orderId }: Stop) =>
    this.trips.get(runId)!.doors.find((door) => door.bill.id === orderId)!;
  private pending = (runId: number) =>
    this.trips
      .get(runId)!
      .doors.filter((door) => door.outcome === 'pending')
      .map((door) => ({ runId, orderId: door.bill.id }));
  private leave = (door: Door) => door.run.doors.splice(door.run.doors.indexOf(door), 1);

  saveProduct(form: Goods, { id }: Made) {
    this.goods.set(id, form);
  }

  saveCustomer(form: { openingCentavos?: number; openingContainers?: Pair }, { id }: Made) {
    this.people.set(id, { held: { ...none(), ...form.openingContainers }, prices: new Map() });
    if (form.openingCentavos)
      this.open({ customerId: id, lines: [], opening: form.openingCentavos, place: 'counter' });
  }

  setOwnPrices(form: { customerId: number; prices: { productId: number; priceCentavos: number }[] }) {
    this.people.get(form.customerId)!.prices = new Map(
      form.prices.map((own) => [own.productId, own.priceCentavos]),
    );
  }

  saveSale(sale: {
    type: string;
    items: Wanted[];
    customerId?: number;
    tenderedCentavos: number;
    method: string;
    day?: string;
  }) {
    const { customerId, day } = sale;
    const lines = this.price(sale.items, customerId);
    const bill = this.open({ customerId, day, lines, place: sale.type === 'walkin' ? 'counter' : 'waiting' });
    if (this.isOut(bill)) this.use(bill, [], lines);
    return this.pay([bill], sale.tenderedCentavos, sale.method, day);
  }

  takePayment(form: { orderId?: number; customerId?: number; amountCentavos: number; method: string }) {
    const bills = form.orderId ? [this.bill(form.orderId)] : this.debtsOf(form.customerId);
    return this.pay(bills, form.amountCentavos, form.method);
  }

  voidPayment({ seen, customerId }: { seen: Seen; customerId?: number }) {
    const bill = this.bill(seen.orderId);
    const struck = this.money.find(
      (money) =>
        money.bill === bill &&
        money.at === seen.at &&
        money.method === seen.method &&
        money.amount === seen.amountCentavos,
    );
    this.money = this.money.filter((money) => money !== struck);
    bill.customerId ??= customerId;
    if (bill.customerId === undefined) this.cancelOrder(bill.id);
  }

  undoSale(orderId: number) {
    this.money = this.money.filter((money) => money.bill.id !== orderId);
    this.cancelOrder(orderId);
  }

  cancelOrder(orderId: number) {
    const bill = this.bill(orderId);
    this.restock(bill);
    if (bill.place === 'onRun') this.leave(bill.door!);
    if (bill.place === 'delivered') this.unshift(bill.door!);
    bill.place = 'cancelled';
  }

  editOrder(edit: { orderId: number; items: Wanted[]; customerId?: number }) {
    const bill = this.bill(edit.orderId);
    bill.customerId = edit.customerId ?? bill.customerId;
    const lines = this.price(edit.items, bill.customerId, bill.lines);
    if (this.isOut(bill)) this.use(bill, bill.lines, lines);
    if (bill.place === 'delivered')
      this.shift(bill.customerId!, this.lent(lines), this.lent(bill.lines), bill.door);
    bill.lines = lines;
  }

  planRun({ orderIds }: { orderIds: number[] }, { id }: Made) {
    this.trips.set(id, { doors: [] });
    this.addStops({ runId: id, orderIds });
  }

  confirmPlan(
    { stops }: { stops: { orderId?: number; customerId?: number; items?: Wanted[] }[] },
    run: Made,
  ) {
    const orderIds = stops.map(
      ({ orderId, customerId, items = [] }) =>
        orderId ?? this.open({ customerId, lines: this.price(items, customerId), place: 'waiting' }).id,
    );
    this.planRun({ orderIds }, run);
  }

  addStops({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const run = this.trips.get(runId)!;
    for (const bill of orderIds.map(this.bill)) {
      Object.assign(bill, { place: 'onRun', door: { run, bill, outcome: 'pending', applied: none() } });
      run.doors.push(bill.door!);
    }
  }

  addRoadStop({ runId, customerId, items }: { runId: number; customerId: number; items: Wanted[] }) {
    const { id } = this.open({ customerId, lines: this.price(items, customerId), place: 'waiting' });
    this.addStops({ runId, orderIds: [id] });
    const { doors } = this.trips.get(runId)!;
    doors.unshift(doors.pop()!);
  }

  reorderStops({ runId, orderIds }: { runId: number; orderIds: number[] }) {
    const place = (door: Door) => orderIds.indexOf(door.bill.id);
    this.trips.get(runId)!.doors.sort((a, b) => place(a) - place(b));
  }

  dropStop(stop: Stop) {
    const door = this.doorOf(stop);
    this.leave(door);
    door.bill.place = door.bill.lines.length > 0 ? 'waiting' : 'cancelled';
  }

  passStops({ runId, toRunId, orderIds }: { runId: number; toRunId: number; orderIds: number[] }) {
    for (const orderId of orderIds) this.leave(this.doorOf({ runId, orderId }));
    this.addStops({ runId: toRunId, orderIds });
  }

  deleteRun(runId: number) {
    for (const stop of this.pending(runId)) this.dropStop(stop);
    this.trips.delete(runId);
  }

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
  }

  /** What was paid ahead and not taken goes to a new order, the latest money first. */
  private carryOver(bill: Bill, planned: Bill['lines']): Bill {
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
  }

  failStop(stop: Stop & { returned?: Pair }) {
    const door = this.doorOf(stop);
    door.outcome = 'failed';
    door.bill.place = 'waiting';
    this.shift(door.bill.customerId!, none(), stop.returned ?? none(), door);
  }

  deliverRest({ runId }: { runId: number }) {
    const empties = new Map([...this.people].map(([id, { held }]) => [id, { ...held }]));
    for (const stop of this.pending(runId)) {
      const { lines, customerId } = this.doorOf(stop).bill;
      const [given, left, returned] = [this.lent(lines), empties.get(customerId!)!, none()];
      for (const type of ['gallon', 'slim']) left[type] -= returned[type] = Math.min(given[type], left[type]);
      this.deliverStop({ ...stop, returned });
    }
  }

  endRunEarly({ runId }: { runId: number }) {
    for (const stop of this.pending(runId)) this.failStop(stop);
  }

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
  }

  confirmRemittance(form: { runId: number; cashCentavos: number; spentCentavos: number; runDate: string }) {
    const run = this.trips.get(form.runId)!;
    run.remitted = {
      expected: this.cashOn(run),
      received: sum([form.cashCentavos, form.spentCentavos], Number),
    };
    this.spending.set(`run ${form.runId}`, { day: form.runDate, amount: form.spentCentavos });
  }

  saveExpense(form: { date: string; amountCentavos: number }, { id }: Made) {
    this.spending.set(`expense ${id}`, { day: form.date, amount: form.amountCentavos });
  }

  deleteExpense(id: number) {
    this.spending.delete(`expense ${id}`);
  }

  saveService(form: { date: string; costCentavos: number; asExpense: boolean }, { id }: Made) {
    this.spending.set(`service ${id}`, { day: form.date, amount: form.asExpense ? form.costCentavos : 0 });
  }

  deleteService(id: number) {
    this.spending.delete(`service ${id}`);
  }

  removeRoadStop({ orderId }: Stop) {
    this.cancelOrder(orderId);
  }

  recordContainers({ customerId, reason, counts }: { customerId: number; reason: string; counts: Pair }) {
    if (reason === 'recount') this.people.get(customerId)!.held = { ...counts };
    else if (reason === 'loan') this.shift(customerId, counts, none());
    else this.shift(customerId, none(), counts);
  }

  deleteCustomer({ id }: Made) {
    if (this.debtsOf(id).length > 0) throw new Error(`Customer ${id} was deleted while owing.`);
    this.people.set(id, { held: none(), prices: new Map() });
  }

  saveSupply(form: { perUnitOfProduct: Wanted[]; openingStock?: number }, { id }: Made) {
    const thousandths = this.supplies.get(id)?.thousandths ?? (form.openingStock ?? 0) * 1000;
    this.supplies.set(id, { thousandths, recipe: form.perUnitOfProduct });
  }

  adjustStock({ supplyId, kind, quantity }: { supplyId: number; kind: string; quantity: number }) {
    const supply = this.supplies.get(supplyId)!;
    supply.thousandths = kind === 'counted' ? quantity * 1000 : supply.thousandths - quantity * 1000;
  }

  savePurchase(
    form: { id?: number; supplyId: number; quantity: number; day: string; expenseCentavos?: number },
    { id }: Made,
  ) {
    if (form.id !== undefined) this.deletePurchase(id);
    this.purchases.set(id, form);
    this.supplies.get(form.supplyId)!.thousandths += form.quantity * 1000;
    this.spending.set(`purchase ${id}`, { day: form.day, amount: form.expenseCentavos ?? 0 });
  }

  deletePurchase(id: number) {
    const { supplyId, quantity } = this.purchases.get(id)!;
    this.supplies.get(supplyId)!.thousandths -= quantity * 1000;
    this.spending.delete(`purchase ${id}`);
  }
}
