import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { CAPS, GALLON, key, refusal, testStation, type TestStation } from '../../../test/support/station';
import { adjustSupplies, redateSupplies, returnSupplies } from '../../domain/inventory/stock';
import type { Book } from '../../domain/book';
import { saveExpense } from '../expenses/expenses';
import { checkMyData } from '../station/checkData';
import { command } from '../useCase';
import { adjustStock, deleteAdjustment, deletePurchase, savePurchase, stockLog } from './supplies';

const [EARLIER, YESTERDAY, TODAY] = ['2027-01-10', '2027-01-14', '2027-01-15'];

let station: TestStation;
beforeEach(async () => void (station = await testStation()));
afterEach(async () => expect(await findings()).toEqual([]));

const findings = async () => (await station.call(checkMyData, undefined)).failed;
const adjust = (kind: 'counted' | 'lost', quantity: number) =>
  station.call(adjustStock, { key: key(), supplyId: CAPS, kind, quantity });
const count = (quantity: number) => adjust('counted', quantity);
const buy = (quantity: number, day = TODAY, id?: number) =>
  station.call(savePurchase, { id, key: key(), supplyId: CAPS, quantity, day, expenseCentavos: 100 });
const log = async () => (await station.call(stockLog, { supplyId: CAPS })).items;
/** Each count as the log shows it, newest first: the number counted, and how far the ledger was from it. */
const counts = async () =>
  (await log()).filter(({ kind }) => kind === 'counted').map(({ counted, delta }) => [counted, delta]);
const onOrder = (id: number, rule: (book: Book) => void) =>
  station.call(
    command('manage', async ({ book, load }) => {
      await load({ orderIds: [id] });
      rule(book);
    }),
    undefined,
  );

describe('a count', () => {
  it('stands when a purchase before it is corrected, deleted or added', async () => {
    await count(50);
    const { id } = await buy(1000);
    await count(150);
    await buy(100, TODAY, id);
    expect([await station.caps(), (await counts())[0]]).toEqual([150, [150, 0]]);
    await station.call(deletePurchase, id);
    await buy(30, YESTERDAY);
    expect(await station.caps()).toBe(150);
    expect(await counts()).toEqual([
      [150, 100],
      [50, -980],
    ]);
    expect(await log()).toHaveLength(4);
  });

  it('takes in a purchase that is moved to before it, and gives it up again', async () => {
    await count(150);
    const { id } = await buy(100);
    await buy(100, YESTERDAY, id);
    expect(await station.caps()).toBe(150);
    await buy(120, TODAY, id);
    expect([await station.caps(), await counts()]).toEqual([270, [[150, -850]]]);
  });

  it('takes in a purchase whose expense is dated before it', async () => {
    await count(150);
    await buy(100);
    await station.call(saveExpense, { id: 1, date: YESTERDAY, category: 'Supplies', amountCentavos: 100 });
    expect([await station.caps(), await counts()]).toEqual([150, [[150, -950]]]);
  });

  it('stands when a paper sale is dated before it, and falls with the next sale', async () => {
    await count(990);
    await station.sell(10, { day: YESTERDAY });
    expect([await station.caps(), await counts()]).toEqual([990, [[990, 0]]]);
    await station.sell(3);
    expect(await station.caps()).toBe(987);
  });

  it('stands when an order from earlier that day is edited, and then cancelled', async () => {
    const order = await station.sell(10);
    await count(990);
    const lines = [{ productId: GALLON, qty: 4, unitPriceCentavos: 2500 }];
    await onOrder(order.id, (book) => adjustSupplies(book, order, lines));
    expect([await station.caps(), await counts()]).toEqual([990, [[990, -6]]]);
    await onOrder(order.id, (book) => returnSupplies(book, order.id));
    expect([await station.caps(), await counts()]).toEqual([990, [[990, -10]]]);
  });

  it('follows an order that is moved across it, either way', async () => {
    station.setClock(`${YESTERDAY}T09:00`);
    const { id } = await station.sell(10, { day: EARLIER });
    await count(500);
    station.setClock(`${TODAY}T09:00`);
    await onOrder(id, (book) => redateSupplies(book, id, TODAY));
    expect(await station.caps()).toBe(490);
    await onOrder(id, (book) => redateSupplies(book, id, EARLIER));
    expect(await station.caps()).toBe(500);
  });

  it('that is dated ahead by a wrong clock does not stop sales from lowering the stock', async () => {
    station.setClock('2027-01-20T09:00');
    await count(500);
    station.setClock(`${TODAY}T10:00`);
    await station.sell(3);
    expect(await station.caps()).toBe(497);
  });

  it('clears a finding of stock that its moves do not add up to', async () => {
    await station.connection.execute('UPDATE supplies SET onHand = 700');
    expect(await findings()).toHaveLength(1);
    await count(690);
    expect((await log()).map(({ kind, delta }) => [kind, delta])).toEqual([
      ['counted', -10],
      ['unexplained', -300],
      [undefined, 1000],
    ]);
  });
});

describe('deleting from the log', () => {
  it.each([
    ['the later count first', [1, 0], [290, 1110]],
    ['the earlier count first', [0, 1], [240, 1110]],
  ])('leaves what would have been without it: %s', async (_, order, stocks) => {
    const early = await buy(200, EARLIER);
    const first = await count(200);
    const between = await buy(1000);
    const ids = [first.id, (await count(250)).id];
    await buy(20, EARLIER, early.id);
    await buy(100, TODAY, between.id);
    await station.sell(10);
    for (const [step, index] of order.entries()) {
      await station.call(deleteAdjustment, ids[index]!);
      expect(await station.caps()).toBe(stocks[step]);
    }
  });

  it('gives a loss back, unless the stock was counted since', async () => {
    await station.call(deleteAdjustment, (await adjust('lost', 9999)).id);
    expect(await station.caps()).toBe(1000);
    const { id } = await adjust('lost', 100);
    await count(900);
    await station.call(deleteAdjustment, id);
    expect([await station.caps(), await counts()]).toEqual([900, [[900, -100]]]);
  });

  it('takes a version 1 adjustment as a plain change, and refuses a purchase', async () => {
    const { id } = await buy(5, '2026-11-01');
    await expect(station.call(deleteAdjustment, id)).rejects.toMatchObject(refusal('notAnAdjustment'));
    await station.call(deleteAdjustment, 1);
    expect(await station.caps()).toBe(5);
  });
});
