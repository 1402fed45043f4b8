import { describe, expect, it } from 'vitest';

import { CAPS, GALLON, key, testStation, type TestStation } from '../../../test/support/station';
import { addDays } from '../../domain/days';
import { lastTwoWeeks, stockOutlook } from '../../domain/insights/forecast';
import { adjustStock, listSupplies, saveSupply } from '../inventory/supplies';
import { cancelOrder } from '../orders/orders';
import { salesOutlook, usageTrend } from './insights';

async function sellDaily({ sell }: TestStation, qty: number, days: number, lastDay = '2027-01-15') {
  for (let ago = 0; ago < days; ago++) await sell(qty, { day: addDays(lastDay, -ago) });
}

async function outlookAt({ call }: TestStation, quantity: number, supplyId: number = CAPS) {
  await call(adjustStock, { key: key(), supplyId, kind: 'counted', quantity });
  return (await call(listSupplies, undefined)).find(({ id }) => id === supplyId)!.outlook;
}

describe('projected revenue', () => {
  it('averages over the days so far: 10 days at ₱3,000 on 10 January gives ₱93,000', async () => {
    const app = await testStation();
    app.setClock('2027-01-10T18:00');
    await sellDaily(app, 120, 10, '2027-01-10');
    expect(await app.call(salesOutlook, undefined)).toMatchObject({
      monthToDate: { centavos: 3_000_000 },
      basisDays: 10,
      remainingDays: 21,
      projection: { total: { centavos: 9_300_000 }, dailyCentavos: 300_000 },
    });
  });

  it('needs 7 days since the first order', async () => {
    const app = await testStation();
    expect((await app.call(salesOutlook, undefined)).basisDays).toBe(0);
    await sellDaily(app, 1, 6);
    expect((await app.call(salesOutlook, undefined)).projection).toBeUndefined();
    app.setClock('2027-01-16T00:00');
    expect((await app.call(salesOutlook, undefined)).projection).toBeDefined();
  });

  it('looks at today and the 27 days before, without cancelled orders', async () => {
    const app = await testStation();
    await app.sell(100, { day: '2026-12-18' });
    await app.sell(28, { day: '2026-12-19' });
    await app.call(cancelOrder, (await app.order(await app.addCustomer(), 9)).id);
    const { projection, daily } = await app.call(salesOutlook, undefined);
    expect(projection?.total.centavos).toBe(16 * 2500);
    expect([daily.length, daily[0], daily[27]]).toEqual([
      28,
      { day: '2026-12-19', value: 70000 },
      { day: '2027-01-15', value: 0 },
    ]);
  });

  it('is the whole month on its last day', async () => {
    const app = await testStation();
    app.setClock('2027-01-31T20:00');
    await sellDaily(app, 1, 32, '2027-01-31');
    expect((await app.call(salesOutlook, undefined)).projection?.total.centavos).toBe(31 * 2500);
  });
});

describe('days to stockout', () => {
  it('is 5, with a warning, for 50 caps at 10 a day', async () => {
    const app = await testStation();
    await sellDaily(app, 10, 30);
    expect(await outlookAt(app, 50)).toMatchObject({ used: 280, daysLeft: 5, warning: true });
  });

  it('adds the pace so far: 700 caps in 7 days with 300 left is 12 days, and about 3', async () => {
    const app = await testStation();
    await sellDaily(app, 100, 7);
    expect(await outlookAt(app, 300)).toMatchObject({ daysLeft: 12, daysAtPace: 3, warning: true });
  });

  it('takes the pace of a supply that is newer than the station from its own first day', async () => {
    const app = await testStation();
    await sellDaily(app, 1, 1, '2026-11-01');
    const seals = {
      name: 'Seals',
      unit: 'pcs',
      reorderLevel: 0,
      perUnitOfProduct: [{ productId: GALLON, qty: 1 }],
    };
    const { id } = await app.call(saveSupply, seals);
    await sellDaily(app, 100, 7);
    expect(await outlookAt(app, 300, id)).toMatchObject({ daysLeft: 12, daysAtPace: 3 });
  });

  it('counts neither adjustments nor a use that was reversed', async () => {
    const app = await testStation();
    const order = await app.sell(5, { customerId: await app.addCustomer(), tenderedCentavos: 0 });
    await app.call(cancelOrder, order.id);
    expect(await outlookAt(app, 400)).toMatchObject({ used: 0, daysLeft: undefined, warning: false });
  });

  it.each([
    { onHand: 17, used: 68, daysLeft: 7, justOver: false, warning: true },
    { onHand: 0.7, used: 2.8, daysLeft: 7, justOver: false, warning: true },
    { onHand: 75, used: 280, daysLeft: 7, justOver: true, warning: false },
    { onHand: 89, used: 280, daysLeft: 8, justOver: false, warning: false },
    { onHand: -4, used: 280, daysLeft: 0, justOver: false, warning: true },
  ])('is $daysLeft for $onHand on hand and $used used', ({ onHand, ...expected }) => {
    expect(stockOutlook({ onHand, reorderLevel: 0 }, expected.used, 28)).toMatchObject(expected);
  });

  it('warns at the reorder level, unless the supply is archived', () => {
    const warns = (onHand: number, archived = false) =>
      stockOutlook({ onHand, reorderLevel: 20, archived }, 0, 28).warning;
    expect([warns(21), warns(20), warns(20, true)]).toEqual([false, true, false]);
  });
});

describe('the usage trend', () => {
  it('has each of the last 28 days, and compares the last two weeks', async () => {
    const app = await testStation();
    await sellDaily(app, 10, 9);
    const days = await app.call(usageTrend, CAPS);
    expect([days.length, lastTwoWeeks(days)]).toEqual([28, { latest: 70, before: 20 }]);
  });
});
