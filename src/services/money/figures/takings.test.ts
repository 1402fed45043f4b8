import { describe, expect, it } from 'vitest';

import { key, testStation } from '../../../../test/support/station';
import { sumOf } from '../../../domain/quantity';
import { saveExpense } from '../../expenses/expenses';
import { overview } from '../../insights/dashboard';
import { undoSale } from '../../orders/sales';
import { closeDay } from '../drawer/closing';
import { moveDeposit, refundAdvance, takePayment } from '../payments';
import { cashBackToCheck, dayFigures, listTakings, markSeen, monthProfit, type TakingsName } from './takings';

const TODAY = '2027-01-15';

async function busyDay() {
  const app = await testStation();
  const { call, sell, addCustomer } = app;
  const held = { customerId: await addCustomer('Rosa'), method: 'cash' } as const;
  for (const qty of [2, 4]) await sell(qty, { ...held, tenderedCentavos: 0, day: '2027-01-10' });
  await call(takePayment, { ...held, key: key(), amountCentavos: 20000, extra: 'keep' });
  await call(refundAdvance, { ...held, amountCentavos: 1000 });
  await call(moveDeposit, { ...held, kind: 'deposit', amountCentavos: 15000 });
  await call(moveDeposit, { ...held, kind: 'depositKept', amountCentavos: 15000 });
  await sell(3, { method: 'ewallet', tenderedCentavos: 10000 });
  await sell(1, { day: '2027-01-14' });
  await call(undoSale, (await sell(9)).id);
  return app;
}

describe('a figure', () => {
  it('opens the sums that add up to it, one line for each time that money changed hands', async () => {
    const { call, figures } = await busyDay();
    const listed = async (figure: TakingsName) =>
      (await call(listTakings, { day: TODAY, figure })).items.map(({ centavos }) => centavos);
    expect(await listed('cash')).toEqual([-2500, -1000, 20000]);
    expect(await listed('ewallet')).toEqual([10000]);
    expect(await listed('collected')).toEqual([7500, 15000, -1000, 20000]);
    expect(await figures()).toMatchObject({ cashToday: 16500, ewalletToday: 10000 });
    expect(await call(dayFigures, TODAY)).toMatchObject({
      cash: { centavos: 16500 },
      collected: { centavos: 41500 },
    });
  });

  it('lists a long day in pages, with no sum twice', async () => {
    const { call, sell, figures } = await testStation();
    for (let qty = 1; qty <= 45; qty++) await sell(qty);
    const first = await call(listTakings, { day: TODAY, figure: 'cash' });
    const rest = await call(listTakings, { day: TODAY, figure: 'cash', after: first.next });
    expect(sumOf([...first.items, ...rest.items], (sum) => sum.centavos)).toBe((await figures()).cashToday);
  });

  it('of net profit opens the days collected and the categories spent', async () => {
    const { call, figures } = await busyDay();
    await call(saveExpense, { date: TODAY, category: 'Fuel', amountCentavos: 4000 });
    const { days, categories, netProfit } = await call(monthProfit, undefined);
    expect([...days, ...categories].map(({ total }) => total.centavos)).toEqual([41500, 2500, 4000]);
    expect([netProfit.centavos, (await figures()).netProfit]).toEqual([40000, 40000]);
  });
});

describe('the Dashboard', () => {
  it('counts the containers sold today and the orders that wait for a run', async () => {
    const { call, order, plan, addCustomer } = await busyDay();
    const customerId = await addCustomer();
    await order(customerId, 2);
    await plan([await order(customerId, 5)]);
    expect((await call(overview, undefined)).counts).toMatchObject({ gallon: 10, slim: 0, ordersWaiting: 1 });
  });

  it('keeps an e-wallet sum with cash given back until it is ticked, also after a close', async () => {
    const { call, setClock } = await busyDay();
    const toCheck = async () => (await call(overview, undefined)).counts.cashBackToCheck;
    await call(closeDay, { floatCentavos: 0, countedCentavos: 0 });
    setClock('2027-01-20T09:00');
    const sumId = (await call(cashBackToCheck, []))[0]!.id;
    expect(await toCheck()).toBe(1);
    await call(markSeen, { sumId, seen: true });
    expect([await toCheck(), await call(cashBackToCheck, [])]).toEqual([0, []]);
    expect(await call(cashBackToCheck, [sumId])).toMatchObject([{ seen: { by: 1 } }]);
    await call(markSeen, { sumId, seen: false });
    expect(await toCheck()).toBe(1);
  });
});
