import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  GALLON,
  key,
  OTHER_DRIVER,
  refusal,
  STAFF,
  testStation,
  type TestStation,
} from '../../../test/support/station';
import type { ConfirmedPlan } from '../../domain/runs/planCandidates';
import {
  draftLoad,
  draftStops,
  plannedStop,
  tick,
  UNTOUCHED,
  withDraftItems,
} from '../../forms/runs/planDraft';
import { setOwnPrices } from '../customers/customers';
import { cancelOrder } from '../orders/orders';
import { deliverRest, deliverStop, failStop } from './driving';
import {
  addStops,
  confirmPlan,
  deleteRun,
  dropStop,
  editRun,
  passStops,
  planningBoard,
  recentRuns,
  reorderStops,
  waitingOrders,
} from './planning';
import { confirmRemittance } from './remitting';
import { deleteRoute, listRoutes, saveRoute, todaysRoutes } from './routes';
import { openRuns, runDetail } from './sheets';

/** A Friday. */
const TODAY = '2027-01-15';
let station: TestStation;
beforeEach(async () => void (station = await testStation()));

const gallons = (gallon: number) => ({ gallon, slim: 0 });
const sheet = (runId: number) => station.call(runDetail, runId);
const stopsOf = async (runId: number) => (await sheet(runId)).stops.map((stop) => stop.orderId);
const unassigned = async () => (await station.call(waitingOrders, undefined)).map(({ order }) => order.id);
const addRoute = async (customerIds: number[], form = {}) =>
  (await station.call(saveRoute, { name: 'North', weekdays: [5], customerIds, ...form })).id;
const board = (routeId?: number, date = TODAY) => station.call(planningBoard, { routeId, date });
const confirm = (plan: Partial<ConfirmedPlan>) =>
  station.call(confirmPlan, { key: key(), driverId: DRIVER, date: TODAY, stops: [], ...plan });

/** Someone who bought two gallons on each of these days. */
async function regular(name: string, days = ['2027-01-06', '2027-01-09', '2027-01-12']) {
  const customerId = await station.addCustomer(name);
  for (const day of days) await station.sell(2, { customerId, day });
  return customerId;
}

async function orders(...quantities: number[]) {
  const made = [];
  for (const qty of quantities)
    made.push(await station.order(await station.addCustomer(`Takes ${qty}`), qty));
  return made;
}

describe('a saved route', () => {
  it('is offered on its weekdays, with what waits and who is due', async () => {
    const [order] = await orders(1);
    await addRoute([order.customerId!, await regular('Due')]);
    await addRoute([order.customerId!], { name: 'Weekend', weekdays: [6, 0] });
    expect(await station.call(todaysRoutes, undefined)).toMatchObject([
      { name: 'North', waiting: 1, due: 1 },
    ]);
    expect(await station.call(listRoutes, undefined)).toMatchObject([
      { customers: 2 },
      { customers: 1, weekdays: [0, 6] },
    ]);
  });

  it.each([
    [{ name: ' north ' }, 'nameTaken'],
    [{ name: ' ' }, 'textRequired'],
    [{ customerIds: [] }, 'noStops'],
    [{ customerIds: [99] }, 'notFound'],
    [{ weekdays: [7] }, 'invalidDay'],
    [{ driverId: STAFF }, 'notADriver'],
  ])('refuses %j', async (form, reason) => {
    const customerIds = [await station.addCustomer()];
    await addRoute(customerIds);
    await expect(addRoute(customerIds, { name: 'South', ...form })).rejects.toMatchObject(refusal(reason));
  });

  it('leaves its runs when it is deleted, and a later route does not inherit them', async () => {
    const [order] = await orders(1);
    const routeId = await addRoute([order.customerId!]);
    const run = await confirm({ routeId, stops: [{ orderId: order.id }] });
    await station.call(deleteRoute, routeId);
    const laterId = await addRoute([order.customerId!]);
    expect(await stopsOf(run.id)).toEqual([order.id]);
    expect((await sheet(run.id)).run.routeId).not.toBe(laterId);
  });
});

describe('planning from a route', () => {
  it('lists waiting orders and those who are due in route order, and other orders unticked', async () => {
    const [first, second, elsewhere] = await orders(1, 3, 4);
    const routeId = await addRoute([second.customerId!, await regular('Due'), first.customerId!]);
    const { candidates, products } = await board(routeId);
    const stops = draftStops(candidates, UNTOUCHED);
    expect(stops.map(({ customer }) => customer?.name)).toEqual(['Takes 3', 'Due', 'Takes 1']);
    expect(candidates.at(-1)).toMatchObject({ order: { id: elsewhere.id }, preset: false });
    expect(draftLoad(stops, products, gallons(2))).toEqual({
      containers: gallons(8),
      toCollectCentavos: 15000,
      newOrders: 1,
    });
  });

  it('ticks nobody who is not due yet, has too little history or stopped long ago', async () => {
    const routeId = await addRoute([
      await regular('Tomorrow', ['2027-01-07', '2027-01-10', '2027-01-13']),
      await regular('New', ['2027-01-01', '2027-01-02']),
      await regular('Gone', ['2026-10-01', '2026-10-04', '2026-10-07']),
      await regular('Never', []),
    ]);
    const presets = async (date: string) =>
      (await board(routeId, date)).candidates.map(({ preset }) => preset);
    expect(await presets(TODAY)).toEqual([false, false, false, false]);
    expect(await presets('2027-01-16')).toEqual([true, false, false, false]);
  });

  it('suggests nothing to someone whose order is already on a run', async () => {
    const customerId = await regular('Due');
    await station.plan([await station.order(customerId, 2)]);
    expect((await board(await addRoute([customerId]), '2027-01-25')).candidates).toEqual([]);
  });

  it('puts a route customer who is ticked later in their place, and anyone else last', async () => {
    const [own, elsewhere] = await orders(1, 2);
    const { candidates } = await board(await addRoute([await regular('New', [TODAY]), own.customerId!]));
    let draft = UNTOUCHED;
    for (const index of [0, 2]) draft = tick(draft, [candidates[index]], true, draftStops(candidates, draft));
    expect(draftStops(candidates, draft).map(({ order }) => order?.id)).toEqual([
      undefined,
      own.id,
      elsewhere.id,
    ]);
  });

  it('makes an order at the customer’s own price only on confirming, and only once', async () => {
    const customerId = await regular('Dealer');
    await station.call(setOwnPrices, { customerId, prices: [{ productId: GALLON, priceCentavos: 2000 }] });
    const { candidates, products } = await board(await addRoute([customerId]));
    expect(candidates).toMatchObject([{ lines: [{ qty: 2, unitPriceCentavos: 2000 }] }]);
    expect((await station.figures()).salesToday).toBe(0);

    const draft = { ...UNTOUCHED, items: { [candidates[0].id]: [{ productId: GALLON, qty: 20 }] } };
    const plan = { key: key(), stops: withDraftItems(candidates, draft, products).map(plannedStop) };
    const run = await confirm(plan);
    expect((await confirm(plan)).id).toBe(run.id);
    await expect(confirm({ ...plan, key: key() })).rejects.toMatchObject(refusal('stopsChanged'));
    expect((await station.figures()).salesToday).toBe(40000);
    expect((await sheet(run.id)).stops).toMatchObject([
      { order: { status: 'assigned', totalCentavos: 40000 } },
    ]);
  });

  it('makes no order when the run is refused', async () => {
    const { candidates } = await board(await addRoute([await regular('Due')]));
    const plan = { stops: candidates.map(plannedStop), driverId: STAFF };
    await expect(confirm(plan)).rejects.toMatchObject(refusal('notADriver'));
    expect([await unassigned(), (await station.figures()).salesToday]).toEqual([[], 0]);
  });

  it('keeps a new driving order for the route only when asked, around those who are not on the run', async () => {
    const [a, b, c] = await orders(1, 2, 3);
    const [idA, idB, idC] = [a.customerId!, b.customerId!, c.customerId!];
    const routeId = await addRoute([idA, idB, idC]);
    const members = async () => (await station.get('routes', routeId)).customerIds;
    const { id: runId } = await confirm({
      routeId,
      stops: [{ orderId: c.id }, { orderId: a.id }],
      keepForRoute: true,
    });
    expect(await members()).toEqual([idC, idB, idA]);
    const back = { runId, orderIds: [a.id, c.id] };
    await station.call(reorderStops, back);
    expect(await members()).toEqual([idC, idB, idA]);
    await station.call(reorderStops, { ...back, keepForRoute: true });
    expect(await members()).toEqual([idA, idB, idC]);
    await station.signIn(DRIVER);
    await expect(station.call(reorderStops, { ...back, keepForRoute: true })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
  });
});

describe('a run', () => {
  it('takes no order that is pending on another, and no walk-in', async () => {
    const [order] = await orders(1);
    const walkIn = await station.sell(1, { customerId: order.customerId, tenderedCentavos: 0 });
    await expect(station.plan([order, order])).rejects.toMatchObject(refusal('orderNotWaiting'));
    await station.plan([order]);
    for (const taken of [order, walkIn]) {
      await expect(station.plan([taken], OTHER_DRIVER)).rejects.toMatchObject(refusal('orderNotWaiting'));
    }
    expect(await unassigned()).toEqual([]);
  });

  it('is remitted alone, even at ₱0, and its driver’s other run stays open past midnight', async () => {
    const [a, b] = await orders(1, 2);
    const [first, second] = [await station.plan([a]), await station.plan([b])];
    await station.call(failStop, { runId: first, orderId: a.id, reason: 'Closed' });
    await station.call(confirmRemittance, { runId: first, cashCentavos: 0, spentCentavos: 0 });
    station.setClock('2027-01-16T00:05');
    expect(await station.call(openRuns, undefined)).toMatchObject([{ run: { id: second } }]);
    expect(await station.call(recentRuns, undefined)).toMatchObject([
      { run: { id: first }, driverName: 'Driver A', diffCentavos: 0 },
    ]);
  });

  it('gains, loses and reorders pending stops on the road, while marked stops stay put', async () => {
    const [a, b, c, d] = await orders(1, 2, 3, 4);
    const runId = await station.plan([a, b, c]);
    await station.call(deliverStop, { runId, orderId: b.id });
    await station.call(addStops, { runId, orderIds: [d.id] });
    await station.call(reorderStops, { runId, orderIds: [d.id, c.id, a.id] });
    await station.call(dropStop, { runId, orderId: c.id });
    expect([await stopsOf(runId), await unassigned()]).toEqual([[d.id, b.id, a.id], [c.id]]);
    expect((await sheet(runId)).containers).toMatchObject({
      loaded: gallons(6),
      added: gallons(4),
      onBoard: gallons(8),
    });
    await expect(station.call(dropStop, { runId, orderId: b.id })).rejects.toMatchObject(
      refusal('stopAlreadyMarked'),
    );
    await expect(station.call(reorderStops, { runId, orderIds: [a.id] })).rejects.toMatchObject(
      refusal('stopsChanged'),
    );
  });

  it('loses the stop of an order that is cancelled', async () => {
    const [a, b, c, d] = await orders(1, 2, 3, 4);
    const runId = await station.plan([a, b, c, d]);
    for (const { id } of [a, b]) await station.call(deliverStop, { runId, orderId: id });
    await station.call(cancelOrder, d.id);
    expect((await sheet(runId)).progress).toMatchObject({ delivered: 2, total: 3 });
  });

  it('passes stops to another run with their containers', async () => {
    const [a, b, c] = await orders(1, 2, 4);
    const [runId, toRunId] = [await station.plan([a, b]), await station.plan([c], OTHER_DRIVER)];
    await station.call(deliverStop, { runId, orderId: a.id });
    await station.call(passStops, { runId, toRunId, orderIds: [b.id] });
    expect(await sheet(runId)).toMatchObject({
      run: { status: 'done' },
      containers: { loaded: gallons(3), passedOn: gallons(2), onBoard: gallons(0) },
    });
    expect(await sheet(toRunId)).toMatchObject({
      containers: { loaded: gallons(6) },
      toCollectCentavos: 15000,
    });
  });

  it('changes driver or is deleted only before it starts', async () => {
    const [a, b] = await orders(1, 2);
    const planned = await station.plan([a, b]);
    await station.call(editRun, { runId: planned, driverId: OTHER_DRIVER, spares: gallons(2) });
    expect(await sheet(planned)).toMatchObject({
      driverName: 'Driver B',
      containers: { loaded: gallons(5) },
    });
    await station.call(deleteRun, planned);
    expect(await unassigned()).toEqual([a.id, b.id]);

    const runId = await station.plan([a, b]);
    await station.call(deliverStop, { runId, orderId: a.id });
    await expect(station.call(deleteRun, runId)).rejects.toMatchObject(refusal('runStarted'));
    await expect(station.call(editRun, { runId, driverId: OTHER_DRIVER })).rejects.toMatchObject(
      refusal('runStarted'),
    );
  });

  it('counts the full ones that did not come back, and is locked once remitted', async () => {
    const [a, b] = await orders(3, 1);
    const { id: runId } = await confirm({ stops: [{ orderId: a.id }], spares: gallons(2) });
    await station.call(deliverRest, { runId });
    await station.call(confirmRemittance, {
      runId,
      cashCentavos: 7500,
      spentCentavos: 0,
      broughtBack: gallons(1),
    });
    expect((await sheet(runId)).containers).toMatchObject({
      loaded: gallons(5),
      delivered: gallons(3),
      missing: gallons(1),
    });
    const locked = refusal('runRemitted');
    await expect(station.call(addStops, { runId, orderIds: [b.id] })).rejects.toMatchObject(locked);
    await expect(station.call(editRun, { runId, spares: gallons(0) })).rejects.toMatchObject(locked);
    const pass = { runId: await station.plan([b]), toRunId: runId, orderIds: [b.id] };
    await expect(station.call(passStops, pass)).rejects.toMatchObject(locked);
  });
});
