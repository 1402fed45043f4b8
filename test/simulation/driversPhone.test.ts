import { expect, it } from 'vitest';

import { Refusal } from '../../src/domain/refusal';
import { Dice } from '../../src/domain/station/sample/dice';
import { saveCustomer } from '../../src/services/customers/customers';
import { takePayment } from '../../src/services/money/payments';
import { cancelOrder, editOrder } from '../../src/services/orders/orders';
import { acceptReport, takeProgress } from '../../src/services/phone/receiving';
import * as driving from '../../src/services/runs/driving';
import { addStops, deleteRun, dropStop } from '../../src/services/runs/planning';
import { checkMyData } from '../../src/services/station/checkData';
import { exported, restore } from '../support/bundles';
import { pairedPhone, type Phone } from '../support/driversPhone';
import { DRIVER, GALLON, key, OTHER_DRIVER, testStation, type TestStation } from '../support/station';

/** Set SIMULATION_SEEDS to a larger number for a longer search. */
const SEEDS = Array.from({ length: 6 * Number(process.env.SIMULATION_SEEDS ?? 4) }, (_, index) => index + 1);
const STEPS = 45;
const NAMES = ['Ana', 'Ben', 'Cora', 'Dado'];
const [PRICE, OWED, HELD] = [2500, 10000, 500];

/** One line of the auditor's notebook. The test decides every figure in it, and the app none. */
interface Entry {
  name: string;
  gallons: number;
  empties: number;
  cash: number;
  ewallet: number;
}

const total = (entries: readonly Entry[], of: (entry: Entry) => number) =>
  entries.reduce((sum, entry) => sum + of(entry), 0);
const gallons = (qty: number) => [{ productId: GALLON, qty }];

class Day {
  /** What the driver did, by the order's key on the phone or the sale's own number. */
  private readonly doors = new Map<string, Entry>();
  /** Money that the counter took, and what the other driver delivered. A restore loses the later ones. */
  private counter: Entry[] = [];
  private readonly codes: string[] = [];
  private backup: { bytes: Uint8Array; counter: Entry[] } | undefined;
  private minute = 0;
  private runId = 0;

  constructor(
    private readonly dice: Dice,
    private readonly tablet: TestStation,
    private readonly phone: Phone,
  ) {}

  async start() {
    const opening = { openingCentavos: OWED, openingContainers: { gallon: HELD, slim: 0 } };
    for (const name of NAMES) await this.tablet.addCustomer(name, opening);
    if (this.dice.chance(0.3)) await this.backUp();
    const orders = [];
    for (let stop = this.dice.between(3, 7); stop > 0; stop--) orders.push(await this.newOrder());
    this.runId = await this.tablet.plan(orders);
    if (this.dice.chance(0.3)) await this.backUp();
    await this.phone.take(this.tablet, this.runId);
  }

  private tick() {
    const time = new Date(Date.UTC(2027, 0, 15, 9, ++this.minute)).toISOString().slice(0, 19);
    for (const device of [this.tablet, this.phone]) device.setClock(time);
  }

  private async newOrder() {
    this.tick();
    const [at, cash] = [this.dice.between(0, NAMES.length - 1), this.dice.pick([0, 0, PRICE])];
    const order = await this.tablet.order(at + 1, this.dice.between(1, 5), cash);
    const [sum] = await this.rows<{ kept: number }>(
      `SELECT total(cashCentavos) AS kept FROM sums WHERE orderId = ${order.id}`,
    );
    // With an advance that covers the order, the cash goes back as change.
    this.counter.push({ name: NAMES[at]!, gallons: 0, empties: 0, cash: sum!.kept, ewallet: 0 });
    return order;
  }

  private rows<Row>(sql: string) {
    return this.tablet.connection.query<Row>(sql);
  }

  private async backUp() {
    this.backup = { bytes: await exported(this.tablet.gate), counter: [...this.counter] };
  }

  private async undelivered() {
    const sql = "SELECT id, runId FROM orders WHERE type = 'delivery' AND status IN ('open', 'assigned')";
    const orders = await this.rows<{ id: number; runId: number }>(sql);
    return orders.length > 0 ? this.dice.pick(orders) : { id: 0, runId: 0 };
  }

  /** All the money is kept, so that the test knows what the driver holds. */
  private atDoor(name: string, qty: number) {
    const { dice } = this;
    const [cash, ewallet] = [
      dice.pick([0, qty * PRICE, qty * PRICE, 5000, 30000]),
      dice.pick([0, 0, 0, 4000, 20000]),
    ];
    const entry = {
      name,
      gallons: qty,
      empties: NAMES.includes(name) ? dice.between(0, 3) : 0,
      cash,
      ewallet,
    };
    const tendered = { cashCentavos: cash, ewalletCentavos: ewallet, extra: 'keep' } as const;
    return { entry, door: { items: gallons(qty), tendered, returned: { gallon: entry.empties, slim: 0 } } };
  }

  async markNext() {
    const { dice, phone } = this;
    const { run, stops } = await phone.sheet();
    const pending = stops.filter(({ outcome }) => outcome === 'pending');
    if (pending.length === 0) return false;
    const { order, customer } = dice.pick(pending);
    const stop = { runId: run.id, orderId: order.id };
    if (dice.chance(0.15)) {
      await phone.call(driving.failStop, { ...stop, reason: 'Closed' });
    } else {
      const { entry, door } = this.atDoor(
        customer!.name,
        dice.chance(0.6) ? order.lines[0]!.qty : dice.between(1, 6),
      );
      await phone.call(driving.deliverStop, { ...stop, ...door, beyondLoad: true });
      this.doors.set(nameOf(order), entry);
    }
    return true;
  }

  private async accept(text: string) {
    await this.tablet.call(acceptReport, { text, takeLower: true });
  }

  readonly moves: Record<string, [weight: number, move: () => Promise<unknown>]> = {
    mark: [8, () => this.markNext()],
    undo: [
      3,
      async () => {
        const { run, stops } = await this.phone.sheet();
        const { order } = this.dice.pick(stops);
        await this.phone.call(driving.undoStop, { runId: run.id, orderId: order.id });
        this.doors.delete(nameOf(order));
      },
    ],
    roadSale: [
      2,
      async () => {
        const { run, stops } = await this.phone.sheet();
        const stranger =
          this.dice.chance(0.3) && (await this.phone.call(saveCustomer, { name: `Stranger ${this.minute}` }));
        const customer = stranger || this.dice.pick(stops).customer!;
        const { entry, door } = this.atDoor(customer.name, this.dice.between(1, 3));
        const sale = {
          key: key(),
          runId: run.id,
          customerId: customer.id,
          items: door.items,
          door,
          beyondLoad: true,
        };
        this.doors.set(nameOf(await this.phone.call(driving.addRoadStop, sale)), entry);
      },
    ],
    writeReport: [4, async () => this.codes.push(await this.phone.report(this.dice.chance(0.5)))],
    anyReport: [5, () => this.accept(this.codes.length > 0 ? this.dice.pick(this.codes.slice(-3)) : '')],
    progress: [1, async () => this.tablet.call(takeProgress, await this.phone.progress())],
    pay: [
      2,
      async () => {
        const [at, cash] = [this.dice.between(0, NAMES.length - 1), this.dice.between(1, 12) * PRICE];
        await this.tablet.call(takePayment, {
          key: key(),
          customerId: at + 1,
          amountCentavos: cash,
          method: 'cash',
          extra: 'keep',
        });
        this.counter.push({ name: NAMES[at]!, gallons: 0, empties: 0, cash, ewallet: 0 });
      },
    ],
    edit: [
      2,
      async () =>
        this.tablet.call(editOrder, {
          orderId: (await this.undelivered()).id,
          items: gallons(this.dice.between(1, 5)),
        }),
    ],
    cancel: [1, async () => this.tablet.call(cancelOrder, (await this.undelivered()).id)],
    takeOff: [
      2,
      async () => this.tablet.call(dropStop, { runId: this.runId, orderId: (await this.undelivered()).id }),
    ],
    end: [1, () => this.tablet.call(driving.endRunEarly, { runId: this.runId, reason: 'Late' })],
    deleteRun: [1, () => this.tablet.call(deleteRun, this.runId)],
    otherDriver: [
      2,
      async () => {
        const { id } = await this.undelivered();
        const runId = await this.tablet.plan([{ id }], OTHER_DRIVER);
        if (this.dice.chance(0.5)) return;
        const { name } = await this.tablet.get(
          'customers',
          (await this.tablet.get('orders', id)).customerId!,
        );
        const { entry, door } = this.atDoor(name, 2);
        await this.tablet.call(driving.deliverStop, { runId, orderId: id, ...door, beyondLoad: true });
        this.counter.push(entry);
      },
    ],
    markOnTablet: [
      2,
      async () => {
        // Only a stop that the phone has too, so that the phone has the last word on it.
        const { order, customer } = this.dice.pick((await this.phone.sheet()).stops);
        const [own] = await this.rows<{ id: number }>(
          `SELECT value ->> 'orderId' AS id FROM passes, json_each(sent) WHERE 'ref:' || (value ->> 'ref') = '${order.key}'`,
        );
        if (!this.doors.has(nameOf(order)) || !own) return;
        const { door } = this.atDoor(customer!.name, this.dice.between(1, 4));
        await this.tablet.call(driving.deliverStop, {
          runId: this.runId,
          orderId: own.id,
          ...door,
          beyondLoad: true,
        });
      },
    ],
    addStop: [
      2,
      async () => {
        await this.tablet.call(addStops, { runId: this.runId, orderIds: [(await this.newOrder()).id] });
        await this.phone.take(this.tablet, this.runId);
      },
    ],
    backUp: [1, () => this.backUp()],
    restore: [
      1,
      async () => {
        if (!this.backup) return;
        await restore(this.tablet.gate, this.backup.bytes);
        this.counter = [...this.backup.counter];
      },
    ],
  };

  async step() {
    this.tick();
    const lots = Object.entries(this.moves).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));
    const name = this.dice.pick(lots);
    await this.moves[name]![1]().catch((error: unknown) => {
      const expected =
        name !== 'anyReport' || (error instanceof Refusal && REPORT_REFUSALS.includes(error.reason));
      if (!(error instanceof Refusal) || !expected) throw new Error(name, { cause: error });
    });
    expect((await this.phone.sheet()).progress.cashCentavos, name).toBe(
      total([...this.doors.values()], ({ cash }) => cash),
    );
  }

  async finish() {
    do this.tick();
    while (await this.markNext());
    await this.accept(await this.phone.report(true)).catch((error: unknown) => {
      if (!(error instanceof Refusal) || !['reportRepeated', 'reportEmpty'].includes(error.reason))
        throw error;
    });
  }

  async audit() {
    const doors = [...this.doors.values()];
    const all = [...doors, ...this.counter];
    const [taken] = await this.rows(`SELECT
      (SELECT total(value ->> 'collectedCentavos') FROM runs, json_each(stops) WHERE driverId = ${DRIVER}) AS cash,
      (SELECT total(ewalletCentavos) FROM sums JOIN runs ON runs.id = runId WHERE driverId = ${DRIVER} AND voided IS NULL) AS ewallet`);
    expect(taken).toEqual({
      cash: total(doors, ({ cash }) => cash),
      ewallet: total(doors, ({ ewallet }) => ewallet),
    });
    expect(await this.tablet.caps()).toBe(1000 - total(all, (entry) => entry.gallons));

    // What each customer owes for all that was handed over, less all that they paid.
    const accounts = await this.rows<{ name: string }>(`SELECT name, containersHeld ->> 'gallon' AS held,
      (SELECT total(iif(type = 'delivery' AND status IN ('open', 'assigned'), 0, totalCentavos) - paidCentavos)
       FROM orders WHERE customerId = customers.id AND status <> 'cancelled') - coalesce(advanceCentavos, 0) AS owes
      FROM customers`);
    expect(accounts.map(({ name }) => name)).toEqual(expect.arrayContaining(all.map(({ name }) => name)));
    expect(accounts).toEqual(
      accounts.map(({ name }) => {
        const [own, regular] = [all.filter((entry) => entry.name === name), Number(NAMES.includes(name))];
        return {
          name,
          held: regular * HELD + total(own, (entry) => entry.gallons - entry.empties),
          owes: regular * OWED + total(own, (entry) => entry.gallons * PRICE - entry.cash - entry.ewallet),
        };
      }),
    );
    expect((await this.tablet.call(checkMyData, undefined)).failed).toEqual([]);
  }
}

const REPORT_REFUSALS = ['reportRepeated', 'reportOutdated', 'reportEmpty', 'runUnknown', 'codeForeign'];

/** The phone gives its orders new ids whenever it takes a pass, and keeps their keys. */
function nameOf(order: { id: number; key?: string }): string {
  return order.key?.startsWith('ref:') ? order.key : `ref:${-order.id}`;
}

it.each(SEEDS)(
  'the tablet expects the cash that the driver took, whatever the counter did and however the reports came (seed %i)',
  async (seed) => {
    const tablet = await testStation();
    const day = new Day(new Dice(seed), tablet, await pairedPhone(tablet));
    await day.start();
    for (let step = 0; step < STEPS; step++) await day.step();
    await day.finish();
    await day.audit();
  },
);
