import { beforeEach, describe, expect, it } from 'vitest';

import {
  DRIVER,
  key,
  OTHER_DRIVER,
  refusal,
  SLIM,
  testStation,
  withStops,
  type TestStation,
} from '../../../../test/support/station';
import { PAY_CHECKS } from '../../../data/queries/runs/pay/checks';
import { advancesOpen, nextSlip, shortagesOpen } from '../../../domain/runs/pay/account';
import type { EntryForm } from '../../../domain/runs/pay/entries';
import { deleteExpense, saveExpense } from '../../expenses/expenses';
import { deliverStop } from '../driving';
import { confirmPlan } from '../planning';
import { confirmRemittance } from '../remitting';
import {
  addPayEntry,
  payAccount,
  payDriver,
  payHistory,
  removePayRates,
  savePayRates,
  takeBackPayEntry,
} from './pay';

const RATES = { gallonCentavos: 300, slimCentavos: 200, dayCentavos: 20000 };
const driverId = DRIVER;

let station: TestStation;
let customerId: number;

beforeEach(async () => {
  station = await testStation();
  customerId = await station.addCustomer();
});

/** A run that delivered this order, on a day of January 2027. */
async function drive(day: number, order: { id: number }, driver: number = DRIVER) {
  const date = `2027-01-${day}`;
  station.setClock(`${date}T10:00`);
  const run = await station.call(
    confirmPlan,
    withStops({ key: key(), driverId: driver, date, orderIds: [order.id] }),
  );
  await station.call(deliverStop, { runId: run.id, orderId: order.id });
  return run.id;
}
const remit = (runId: number, cashCentavos: number, spentCentavos = 0) =>
  station.call(confirmRemittance, { runId, cashCentavos, spentCentavos });
const work = async (day: number, gallons: number, short = 0, driver: number = DRIVER) =>
  remit(await drive(day, await station.order(customerId, gallons), driver), gallons * 2500 - short);

const setRates = (rates = RATES, startDay?: string) =>
  station.call(savePayRates, { driverId, rates, startDay });
const enter = (kind: EntryForm['kind'], amountCentavos: number, more: Partial<EntryForm> = {}) =>
  station.call(addPayEntry, { key: key(), driverId, kind, amountCentavos, viaDrawer: true, ...more });
const pay = (more = {}) =>
  station.call(payDriver, { key: key(), driverId, viaDrawer: true, deductShortages: false, ...more });
const takeBack = ({ id }: { id: number }) => station.call(takeBackPayEntry, id);

const total = async (sql: string) => (await station.connection.query<{ n: number }>(sql))[0]!.n;
const expensesOn = (day: string) =>
  total(`SELECT total(amountCentavos) AS n FROM expenses WHERE date = '${day}'`);

async function standing() {
  const account = await station.call(payAccount, driverId);
  return {
    earned: nextSlip(account, false)?.earnedCentavos,
    advances: advancesOpen(account),
    shortages: shortagesOpen(account),
    owed: account.spendingOwedCentavos,
    expenses: await total('SELECT total(amountCentavos) AS n FROM expenses'),
    drawer: await total(
      "SELECT total(centavos) AS n FROM drawerMoves WHERE kind IN ('toDriver', 'fromDriver')",
    ),
  };
}

async function failedChecks() {
  const failed = [];
  for (const [name, { sql }] of Object.entries(PAY_CHECKS))
    if ((await station.connection.query(sql)).length > 0) failed.push(name);
  return failed;
}

/** 120 gallons in six days, a ₱20 shortage, and a ₱300 advance on the 17th. */
async function week() {
  await setRates();
  for (const day of [15, 16, 17]) await work(day, 20);
  const advance = await enter('advance', 30000);
  for (const day of [18, 19, 20]) await work(day, 20, day === 19 ? 2000 : 0);
  return advance;
}

describe('a week of pay', () => {
  it('earns ₱1,560, hands over ₱1,240 and adds an expense of ₱1,260', async () => {
    await week();
    const { amountCentavos, slip } = await pay({ deductShortages: true });
    expect(slip).toMatchObject({ delivered: { gallon: 120, slim: 0 }, days: 6, earnedCentavos: 156000 });
    expect(amountCentavos).toBe(124000);
    expect([await expensesOn('2027-01-17'), await expensesOn('2027-01-20')]).toEqual([30000, 126000]);
    expect(await standing()).toEqual({
      advances: 0,
      shortages: 0,
      owed: 0,
      expenses: 156000,
      drawer: -154000,
    });
    expect(await failedChecks()).toEqual([]);
  });

  it('keeps a shortage that is not ticked for a later pay', async () => {
    await week();
    expect((await pay()).amountCentavos).toBe(126000);
    await work(21, 10);
    expect((await pay({ deductShortages: true })).amountCentavos).toBe(21000);
    expect(await failedChecks()).toEqual([]);
  });

  it('is saved once, however often it is tapped', async () => {
    await week();
    const form = { key: key() };
    expect((await pay(form)).id).toBe((await pay(form)).id);
    await expect(pay()).rejects.toMatchObject(refusal('nothingToPayDriver'));
    expect((await standing()).expenses).toBe(156000);
  });

  it('leaves the drawer alone when the cash came from elsewhere', async () => {
    await week();
    await pay({ viaDrawer: false });
    expect(await standing()).toMatchObject({ expenses: 156000, drawer: -30000 });
  });

  it('is taken back, newest first, with every figure as it was', async () => {
    const advance = await week();
    const before = await standing();
    const paid = await pay({ deductShortages: true });
    await expect(takeBack(advance)).rejects.toMatchObject(refusal('laterPaySlip'));
    await takeBack(paid);
    await takeBack(paid);
    expect(await standing()).toEqual(before);
    await takeBack(advance);
    expect(await standing()).toEqual({ ...before, advances: 0, expenses: 0, drawer: 0 });
    expect((await pay()).amountCentavos).toBe(156000);
    const { items } = await station.call(payHistory, { driverId });
    expect(items.map(({ takenBack }) => takenBack !== undefined)).toEqual([false, true, true]);
    expect(await failedChecks()).toEqual([]);
  });

  it('has expenses that cannot be changed by themselves', async () => {
    await week();
    await pay();
    for (const id of [1, 2]) {
      const expense = await station.get('expenses', id);
      for (const change of [{ amountCentavos: 100 }, { date: '2027-01-15' }])
        await expect(station.call(saveExpense, { ...expense, ...change })).rejects.toMatchObject(
          refusal('expenseOfPay'),
        );
      await expect(station.call(deleteExpense, id)).rejects.toMatchObject(refusal('expenseOfPay'));
    }
  });

  it.each([
    ["UPDATE runs SET stops = json_set(stops, '$[0].delivered.gallon', 1) WHERE id = 1", ['payEarned']],
    ["UPDATE payEntries SET slip = json_set(slip, '$.advanceLeftCentavos', 1) WHERE id = 2", ['payAdvances']],
    ['UPDATE remittances SET diffCentavos = 0', ['payShortages']],
    ['DELETE FROM expenses WHERE id = 2', ['payExpense']],
    ['UPDATE payTerms SET flagged = 1', ['flaggedPay']],
  ])('fails its check after %s', async (sql, names) => {
    await week();
    await pay();
    await station.connection.execute(sql);
    expect(await failedChecks()).toEqual(names);
  });
});

describe('what is paid', () => {
  it('is a day once, also when its other run is remitted after the pay, and at the new rates', async () => {
    await setRates();
    const late = await drive(15, await station.order(customerId, 4));
    await work(15, 10);
    const first = await pay();
    expect(first.amountCentavos).toBe(23000);
    await setRates({ ...RATES, gallonCentavos: 500 });
    await work(16, 1);
    await remit(late, 10000);
    expect((await pay()).slip).toMatchObject({ runs: 2, days: 1, earnedCentavos: 22500 });
    expect((await station.get('payEntries', first.id)).slip?.rates).toEqual(RATES);
    expect(await failedChecks()).toEqual([]);
  });

  it('includes an earlier day whose only run is remitted after the pay', async () => {
    await setRates();
    const late = await drive(15, await station.order(customerId, 4));
    await work(16, 10);
    await pay();
    await remit(late, 10000);
    expect((await pay()).amountCentavos).toBe(21200);
  });

  it("counts slims at their own rate, and nobody else's runs", async () => {
    await setRates({ ...RATES, dayCentavos: 0 });
    const slims = {
      type: 'delivery' as const,
      customerId,
      items: [{ productId: SLIM, qty: 5 }],
      tenderedCentavos: 0,
    };
    await remit(await drive(15, await station.sell(0, slims)), 15000);
    await work(15, 10, 500, OTHER_DRIVER);
    expect(await standing()).toMatchObject({ earned: 1000, shortages: 0 });
  });

  it('leaves out the runs and shortages from before the rates, unless the owner goes back to them', async () => {
    for (const day of [15, 16]) await work(day, 10, 1000);
    station.setClock('2027-01-17T08:00');
    await setRates();
    expect(await standing()).toMatchObject({ earned: undefined, shortages: 0 });
    await setRates(RATES, '2027-01-16');
    expect(await standing()).toMatchObject({ earned: 23000, shortages: 1000 });
    await pay();
    await expect(setRates(RATES, '2027-01-15')).rejects.toMatchObject(refusal('payStartFixed'));
  });

  it('is refused beyond the largest amount', async () => {
    await setRates({ ...RATES, gallonCentavos: 100_000_000 });
    await work(15, 2);
    await expect(pay()).rejects.toMatchObject(refusal('payTooLarge'));
  });
});

describe('a cash advance', () => {
  it('carries forward when it is more than the pay', async () => {
    await setRates();
    await enter('advance', 30000);
    await work(15, 10, 2000);
    expect((await pay({ deductShortages: true })).amountCentavos).toBe(0);
    expect(await standing()).toMatchObject({
      advances: 7000,
      shortages: 2000,
      expenses: 30000,
      drawer: -30000,
    });
    await work(16, 10);
    expect((await pay()).amountCentavos).toBe(16000);
    expect(await standing()).toMatchObject({ advances: 0, expenses: 46000 });
    expect(await failedChecks()).toEqual([]);
  });

  it('is an expense of the day that it was given', async () => {
    await setRates();
    await enter('advance', 5000, { day: '2027-01-13' });
    expect(await expensesOn('2027-01-13')).toBe(5000);
    await expect(enter('advance', 5000, { day: '2027-01-16' })).rejects.toMatchObject(refusal('futureDay'));
  });

  it('needs rates, and keeps them from being removed', async () => {
    await expect(enter('advance', 5000)).rejects.toMatchObject(refusal('noPayRates'));
    await setRates();
    const advance = await enter('advance', 5000);
    await expect(station.call(removePayRates, driverId)).rejects.toMatchObject(refusal('payRatesInUse'));
    await takeBack(advance);
    await station.call(removePayRates, driverId);
    expect((await station.call(payAccount, driverId)).terms).toBeUndefined();
  });
});

describe('a shortage', () => {
  it('is ₱20 for ₱480 of ₱500, whatever is over on another run, and settling it changes no profit', async () => {
    await setRates();
    await work(15, 20, 2000);
    await work(15, 20, -2000);
    const profit = (await station.figures()).netProfit;
    expect(profit).toBe(100000);
    const repaid = await enter('shortageRepaid', 1500);
    await expect(enter('shortageForgiven', 501)).rejects.toMatchObject(refusal('moreThanShortages'));
    await enter('shortageForgiven', 500);
    expect(await standing()).toMatchObject({ shortages: 0, expenses: 0, drawer: 1500 });
    expect((await station.figures()).netProfit).toBe(profit);
    await takeBack(repaid);
    expect(await standing()).toMatchObject({ shortages: 1500, drawer: 0 });
  });
});

describe("a driver's own money", () => {
  it('is repaid from the drawer with no second expense, and needs no rates', async () => {
    await remit(await drive(15, await station.order(customerId, 4)), 0, 50000);
    expect(await standing()).toMatchObject({ owed: 40000, shortages: 0, expenses: 50000 });
    await expect(enter('spendingRepaid', 40001)).rejects.toMatchObject(refusal('moreThanOwedToDriver'));
    const repaid = await enter('spendingRepaid', 40000);
    expect(await standing()).toMatchObject({ owed: 0, expenses: 50000, drawer: -40000 });
    await setRates();
    await pay({ viaDrawer: false });
    await takeBack(repaid);
    expect(await standing()).toMatchObject({ owed: 40000, drawer: 0 });
  });
});
