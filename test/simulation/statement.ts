import { drawerOf } from './areas/drawer';
import { sum, TYPES, type Bill, type Books } from './books';

type Query = (sql: string) => Promise<unknown[]>;

function statusOf(books: Books, bill: Bill): string {
  if (books.isOut(bill) && books.owed(bill) === 0) return 'completed';
  return {
    counter: 'open',
    waiting: 'open',
    onRun: 'assigned',
    delivered: 'delivered',
    cancelled: 'cancelled',
  }[bill.place];
}

/** What the tables should hold, by the auditor's books. */
export function expectedRows(books: Books) {
  const paid = new Map<Bill, number>();
  for (const { bill, amount } of books.money) paid.set(bill, (paid.get(bill) ?? 0) + amount);
  return {
    orders: books.bills
      .filter((bill) => !bill.removed)
      .map((bill) => [
        bill.id,
        bill.customerId ?? null,
        books.total(bill),
        paid.get(bill) ?? 0,
        statusOf(books, bill),
        bill.writtenOff,
        bill.day,
      ]),
    sums: books.takes.map(({ id, customerId = null, cash, ewallet, day }) => [
      id,
      customerId,
      cash,
      ewallet,
      day,
    ]),
    held: [...books.people.keys()]
      .map((id) => [
        id,
        sum(books.takesOf(id), books.unspent),
        sum(books.takesOf(id), ({ kind, worth }) =>
          kind === 'deposit' ? worth : kind.startsWith('deposit') ? -worth : 0,
        ),
      ])
      .filter(([, advance, deposit]) => advance || deposit),
    customers: [...books.people]
      .map(([id, { held }]) => [id, held.gallon, held.slim])
      .filter(([, gallon, slim]) => gallon || slim),
    supplies: [...books.supplies].map(([id, { thousandths }]) => [id, thousandths]),
    loads: [...books.trips].flatMap(([id, { load }]) =>
      load
        ? [
            [
              id,
              ...TYPES.flatMap((type) =>
                [load.loaded, load.added, load.passedOn, load.onBoard].map((pair) => pair[type]),
              ),
            ],
          ]
        : [],
    ),
    runs: [...books.trips].map(([id, run]) => {
      const pending = run.doors.filter((door) => door.outcome === 'pending').length;
      const status = run.remitted
        ? 'remitted'
        : pending === run.doors.length
          ? 'planned'
          : pending
            ? 'active'
            : 'done';
      const { expected = null, received = 0 } = run.remitted ?? {};
      return [
        id,
        status,
        run.doors.length,
        books.cashOn(run),
        expected,
        expected === null ? null : received - expected,
      ];
    }),
  };
}

/** Loaded, added and passed on, and what their sum leaves on board. */
function storedLoad(type: string): string {
  const of = (column: string) => `coalesce(${column} ->> '${type}', 0)`;
  const atStops = (field: string) => `(SELECT total(value ->> '$.${field}.${type}') FROM json_each(stops))`;
  const added = `${of('added')} + ${atStops('beyondLoad')}`;
  return [
    of('loaded'),
    added,
    of('passedOn'),
    `${of('loaded')} + ${added} - ${of('passedOn')} - ${atStops('delivered')}`,
  ].join();
}

export async function storedRows(query: Query) {
  const rows = async (sql: string) =>
    (await query(`${sql} ORDER BY 1`)).map((row) => Object.values(row as object));
  return {
    orders: await rows(
      'SELECT id, customerId, totalCentavos, paidCentavos, status, coalesce(writtenOffCentavos, 0), day FROM orders',
    ),
    sums: await rows(
      `SELECT id, customerId, coalesce(cashCentavos, 0), coalesce(ewalletCentavos, 0), day FROM sums WHERE voided IS NULL`,
    ),
    held: await rows(
      `SELECT id, coalesce(advanceCentavos, 0), coalesce(depositCentavos, 0) FROM customers WHERE advanceCentavos OR depositCentavos`,
    ),
    customers: await rows(`SELECT id, containersHeld ->> 'gallon' AS gallon, containersHeld ->> 'slim' AS slim
      FROM customers WHERE deleted IS NOT 1 AND (gallon OR slim)`),
    supplies: await rows('SELECT id, round(onHand * 1000) FROM supplies'),
    loads: await rows(`SELECT id, ${TYPES.map(storedLoad).join()} FROM runs WHERE loaded IS NOT NULL`),
    runs: await rows(`SELECT runs.id, status, json_array_length(stops),
      (SELECT total(value ->> 'collectedCentavos') FROM json_each(stops)), expectedCentavos, diffCentavos
      FROM runs LEFT JOIN remittances ON runId = runs.id`),
  };
}

/** What the Dashboard should show, in centavos. */
export function expectedFigures(books: Books) {
  const { day: today } = books.now;
  const thisMonth = (entry: { day: string; amount: number }) =>
    entry.day.slice(0, 7) === today.slice(0, 7) ? entry.amount : 0;
  const takings = books.takes.filter(({ day, kind }) => day === today && !kind.startsWith('deposit'));
  const collected = books.takes.map(({ day, kind, worth }) => ({
    day,
    amount: worth * ({ refund: -1, deposit: 0, depositRefund: 0 }[kind] ?? 1),
  }));
  const sales = books.bills.filter(
    (bill) => bill.day === today && bill.place !== 'cancelled' && !bill.opening,
  );
  return {
    salesToday: sum(sales, books.total),
    cashToday: sum(takings, ({ cash }) => cash),
    cashWithDrivers: sum(books.trips, ([id, run]) => {
      const taken = sum(takings, ({ cash, door }) => (door?.run === run ? cash : 0));
      const received = drawerOf(books).received.get(id);
      if (run.remitted || drawerOf(books).handedOver(id)) return 0;
      return received ? Math.max(0, taken - received) : taken;
    }),
    ewalletToday: sum(takings, ({ ewallet }) => ewallet),
    receivables: sum(books.bills, books.owed),
    netProfit: sum(collected, thisMonth) - sum(books.spending.values(), thisMonth),
  };
}
