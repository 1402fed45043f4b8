import type { Connection } from '../../src/data/connection';
import { addDays } from '../../src/domain/days';
import type { Stop } from '../../src/domain/records';
import type { Dice } from '../../src/domain/station/sample/dice';

export const [OWNER, STAFF, DRIVERS] = [1, 2, [3, 4]] as const;
export const GOODS = [
  { name: 'Gallon', containerType: 'gallon', kind: 'refill', priceCentavos: 2500 },
  { name: 'Slim', containerType: 'slim', kind: 'refill', priceCentavos: 1999 },
  { name: 'Lent slim', containerType: 'slim', kind: 'new', priceCentavos: 15000 },
  { name: 'Sold gallon', containerType: 'gallon', kind: 'new', priceCentavos: 22000, soldNotLent: true },
  { name: 'Free refill', containerType: 'gallon', kind: 'refill', priceCentavos: 0 },
  { name: 'Faucet', containerType: 'other', kind: 'item', priceCentavos: 4550 },
];

export const SUPPLIES = [1, 18.9].map((qty, index) => ({
  name: `Supply ${index}`,
  unit: 'units',
  reorderLevel: 0,
  openingStock: 100,
  perUnitOfProduct: [1, 2, 5].map((productId) => ({ productId, qty })),
}));

/** Who would usually do it, and the use case's input. Undefined when there is nothing to do it to. */
export type Move = [by: number, input: unknown] | undefined;
/** Each kind of work, under its use case's name, with how often it is done. */
export type Work = Record<string, [weight: number, move: () => Move | Promise<Move>]>;
type Row = { id: number; driverId: number; date: string; stops: string; orderId: number; supplyId: number };

/** Picks what to act on from the tables, as a person would from a screen. */
export function picker(dice: Dice, connection: Connection, today: () => string) {
  const maybe = <T>(odds: number, value: T) => (dice.chance(odds) ? value : undefined);
  const recent = (from: string, limit = 12) =>
    connection.query<Row>(`SELECT * FROM ${from} ORDER BY id DESC LIMIT ${limit}`);
  const one = async (from: string, limit?: number): Promise<Row | undefined> =>
    dice.pick(await recent(from, limit));
  const key = () => String(dice.roll());
  const customer = async () => (await one('customers WHERE deleted IS NOT 1', 8))?.id;
  const amount = () => dice.pick([0, 2500, 5000, 10000, 100000, dice.between(1, 30000)]);
  const counts = () => ({ gallon: dice.between(0, 5), slim: dice.between(0, 3) });
  const method = () => dice.pick(['cash', 'cash', 'ewallet']);
  const extra = () => maybe(0.4, dice.pick(['giveBack', 'oldDebts', 'keep']));
  const pastDay = () => addDays(today(), -dice.between(0, 3));
  const items = () => {
    const productIds = [dice.pick([1, 1, 2]), ...(maybe(0.4, [dice.between(1, GOODS.length)]) ?? [])];
    return [...new Set(productIds)].map((productId) => ({ productId, qty: dice.between(1, 5) }));
  };
  const waiting = async () =>
    (await recent("orders WHERE type = 'delivery' AND status = 'open'", dice.between(1, 5))).map(
      ({ id }) => id,
    );
  const stopsOf = (run: Row, pending: boolean) =>
    (JSON.parse(run.stops) as Stop[])
      .filter((stop) => (stop.outcome === 'pending') === pending)
      .map((stop) => stop.orderId);

  const on = async (from: string, move: (row: Row) => Move | Promise<Move>, limit?: number) => {
    const row = await one(from, limit);
    return row && move(row);
  };
  const onRun = (move: (run: Row) => Move | Promise<Move>) =>
    on(dice.chance(0.9) ? "runs WHERE status <> 'remitted'" : 'runs', move, 4);
  const atStop = (pending: boolean, details: object, by?: number) =>
    onRun((run) => {
      const orderId = dice.pick(stopsOf(run, dice.chance(0.95) === pending));
      return orderId === undefined ? undefined : [by ?? run.driverId, { runId: run.id, orderId, ...details }];
    });
  return {
    maybe,
    recent,
    one,
    key,
    customer,
    amount,
    counts,
    method,
    extra,
    pastDay,
    items,
    waiting,
    stopsOf,
    on,
    onRun,
    atStop,
    dice,
    today,
  };
}

export type Picker = ReturnType<typeof picker>;
