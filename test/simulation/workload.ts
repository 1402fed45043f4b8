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
type Row = { id: number; driverId: number; date: string; stops: string; orderId: number; supplyId: number };

/** Each kind of work with its weight. It picks what to act on from the tables, as a person would from a screen. */
export function workload(dice: Dice, connection: Connection, today: () => string) {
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
  const handIn = (by?: number) =>
    onRun((run) => [
      by ?? run.driverId,
      { runId: run.id, runDate: run.date, cashCentavos: amount(), spentCentavos: maybe(0.3, 5000) ?? 0 },
    ]);
  const purchases = "stockMoves WHERE reason = 'purchase'";
  const ownExpenses = 'expenses WHERE coalesce(maintenanceLogId, stockMoveId, remittanceId) IS NULL';

  const work: Record<string, [weight: number, move: () => Move | Promise<Move>]> = {
    saveCustomer: [
      2,
      () => [
        STAFF,
        {
          key: key(),
          name: key(),
          openingCentavos: maybe(0.5, amount()),
          openingContainers: maybe(0.5, counts()),
        },
      ],
    ],
    setOwnPrices: [
      1,
      async () => [
        OWNER,
        {
          customerId: await customer(),
          prices: [{ productId: 1, priceCentavos: dice.between(15, 24) * 100 }],
        },
      ],
    ],
    saveProduct: [1, () => [OWNER, { ...GOODS[0], id: 1, priceCentavos: dice.between(20, 30) * 100 }]],
    saveSale: [
      18,
      async () => {
        const ticket = {
          key: key(),
          type: dice.pick(['walkin', 'delivery', 'delivery']),
          items: items(),
          method: method(),
        };
        const customerId = maybe(ticket.type === 'walkin' ? 0.5 : 0.98, await customer());
        return [STAFF, { ...ticket, customerId, tenderedCentavos: amount(), day: maybe(0.1, pastDay()) }];
      },
    ],
    undoSale: [2, () => on('orders', ({ id }) => [STAFF, id], 1)],
    editOrder: [
      5,
      () =>
        on('orders', async ({ id }) => [
          STAFF,
          { orderId: id, items: items(), customerId: maybe(0.3, await customer()) },
        ]),
    ],
    cancelOrder: [
      3,
      () => on(dice.pick(['orders', 'orders WHERE paidCentavos = 0']), ({ id }) => [STAFF, id]),
    ],
    takePayment: [
      5,
      async () => {
        const debt = dice.chance(0.5)
          ? { orderId: (await one('orders'))?.id }
          : { customerId: await customer() };
        return [STAFF, { ...debt, key: key(), amountCentavos: amount(), method: method() }];
      },
    ],
    voidPayment: [
      3,
      () =>
        on('payments', async (seen) => [
          OWNER,
          { paymentId: seen.id, seen, reason: 'Mistake', customerId: maybe(0.5, await customer()) },
        ]),
    ],
    planRun: [
      4,
      async () => [
        STAFF,
        { key: key(), driverId: dice.pick(DRIVERS), date: today(), orderIds: await waiting() },
      ],
    ],
    confirmPlan: [
      2,
      async () => {
        const stops = [
          ...(await waiting()).map((orderId) => ({ orderId })),
          { customerId: await customer(), items: items() },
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
    saveExpense: [
      2,
      async () => [
        OWNER,
        {
          id: maybe(0.3, await one(ownExpenses))?.id,
          key: key(),
          date: pastDay(),
          category: 'Fuel',
          amountCentavos: amount(),
        },
      ],
    ],
    deleteExpense: [1, () => on(ownExpenses, ({ id }) => [OWNER, id])],
    saveService: [
      2,
      async () => {
        const service = {
          key: key(),
          itemId: 1,
          date: pastDay(),
          costCentavos: amount(),
          asExpense: dice.chance(0.7),
        };
        return [OWNER, { ...service, id: maybe(0.4, await one('maintenanceLogs'))?.id }];
      },
    ],
    removeRoadStop: [2, () => atStop(true, {})],
    recordContainers: [
      3,
      async () => [
        STAFF,
        {
          key: key(),
          customerId: await customer(),
          reason: dice.pick(['return', 'loan', 'loss', 'recount']),
          counts: counts(),
        },
      ],
    ],
    deleteCustomer: [
      1,
      () => on('customers WHERE deleted IS NOT 1', ({ id }) => [STAFF, { id, writeOff: dice.chance(0.8) }]),
    ],
    saveSupply: [
      1,
      () => [OWNER, { ...SUPPLIES[0], id: 1, openingStock: undefined, perUnitOfProduct: items() }],
    ],
    adjustStock: [
      1,
      () => [
        OWNER,
        {
          key: key(),
          supplyId: dice.between(1, 2),
          kind: dice.pick(['counted', 'lost']),
          quantity: dice.between(0, 200),
        },
      ],
    ],
    savePurchase: [
      2,
      async () => {
        const { id, supplyId = dice.between(1, 2) } = maybe(0.4, await one(purchases)) ?? {};
        return [
          OWNER,
          {
            id,
            supplyId,
            key: key(),
            quantity: dice.between(1, 500),
            day: pastDay(),
            expenseCentavos: maybe(0.7, amount()),
          },
        ];
      },
    ],
    deletePurchase: [1, () => on(purchases, ({ id }) => [OWNER, id])],
    deleteService: [1, () => on('maintenanceLogs', ({ id }) => [OWNER, id])],
  };
  const lots = Object.entries(work).flatMap(([name, [weight]]) => Array<string>(weight).fill(name));
  return {
    names: Object.keys(work),
    async next() {
      const name = dice.pick(lots);
      return { name, move: await work[name]![1]() };
    },
  };
}
