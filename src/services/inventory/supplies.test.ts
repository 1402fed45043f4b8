import { describe, expect, it } from 'vitest';

import { CAPS, GALLON, key, refusal, SLIM, testStation } from '../../../test/support/station';
import { addDays } from '../../domain/days';
import { setOwnPrices } from '../customers/customers';
import { listProducts, removeProduct } from './products';
import { adjustStock, deletePurchase, deleteSupply, savePurchase, saveSupply, stockLog } from './supplies';

const water = {
  name: 'Water',
  unit: 'L',
  reorderLevel: 100,
  perUnitOfProduct: [{ productId: GALLON, qty: 18.9 }],
};
const purchase = () => ({
  key: key(),
  supplyId: CAPS,
  quantity: 500,
  day: '2027-01-15',
  expenseCentavos: 40000,
});

describe('a supply', () => {
  it('starts from a logged count, and then follows the sales that use it', async () => {
    const { call, sell, get } = await testStation();
    const { id } = await call(saveSupply, { ...water, openingStock: 1000 });
    await sell(3);
    expect((await get('supplies', id)).onHand).toBe(943.3);
    expect((await call(stockLog, { supplyId: id })).items).toMatchObject([{ reason: 'adjust', delta: 1000 }]);
  });

  it('keeps its stock when it is edited, and is no longer used once archived', async () => {
    const { call, sell, get } = await testStation();
    const { id } = await call(saveSupply, { ...water, openingStock: 10 });
    await call(saveSupply, { ...water, id, openingStock: 99, archived: true });
    await sell(1);
    expect((await get('supplies', id)).onHand).toBe(10);
  });

  it.each([
    [{ name: ' caps ' }, 'nameTaken'],
    [{ unit: '' }, 'textRequired'],
    [{ reorderLevel: -1 }, 'invalidNumber'],
    [{ openingStock: NaN }, 'invalidNumber'],
    [{ perUnitOfProduct: [{ productId: 99, qty: 1 }] }, 'notFound'],
  ])('refuses %j', async (wrong, reason) => {
    const { call } = await testStation();
    await expect(call(saveSupply, { ...water, ...wrong })).rejects.toMatchObject(refusal(reason));
  });

  it('is set by a count and lowered by a loss, each of them once', async () => {
    const { call, caps } = await testStation();
    await call(adjustStock, { key: key(), supplyId: CAPS, kind: 'counted', quantity: 940 });
    const loss = { key: key(), supplyId: CAPS, kind: 'lost', quantity: 15 } as const;
    await Promise.all([call(adjustStock, loss), call(adjustStock, loss)]);
    expect(await caps()).toBe(925);
    expect((await call(stockLog, { supplyId: CAPS })).items.map((move) => move.delta)).toEqual([
      -15, -60, 1000,
    ]);
  });

  it('can be deleted with its counts, until it is bought or used', async () => {
    const { call, sell, connection } = await testStation();
    const { id } = await call(saveSupply, { ...water, openingStock: 10 });
    await call(deleteSupply, id);
    await sell(1);
    await expect(call(deleteSupply, CAPS)).rejects.toMatchObject(refusal('supplyHasHistory'));
    expect(await connection.query('SELECT id FROM supplies UNION SELECT supplyId FROM stockMoves')).toEqual([
      { id: CAPS },
    ]);
  });

  it('pages its log by day, with nothing missed or repeated', async () => {
    const { call } = await testStation();
    for (let index = 0; index < 45; index++)
      await call(savePurchase, { ...purchase(), day: addDays('2027-01-15', -(index % 3)) });
    const first = await call(stockLog, { supplyId: CAPS });
    const second = await call(stockLog, { supplyId: CAPS, after: first.next });
    const moves = [...first.items, ...second.items];
    expect([moves.length, new Set(moves.map((move) => move.id)).size, second.next]).toEqual([
      46,
      46,
      undefined,
    ]);
    expect(moves.map((move) => move.day)).toEqual(
      moves
        .map((move) => move.day)
        .sort()
        .reverse(),
    );
  });
});

describe('a purchase', () => {
  it('adds its stock and one expense, however often it is saved', async () => {
    const { call, caps, figures } = await testStation();
    const form = purchase();
    await Promise.all([call(savePurchase, form), call(savePurchase, form)]);
    expect([await caps(), (await figures()).monthExpenses]).toEqual([1500, 40000]);
  });

  it('keeps stock and its expense in step when it is edited or deleted', async () => {
    const { call, caps, figures, get, sell } = await testStation();
    const { id } = await call(savePurchase, purchase());
    await sell(4);
    await call(savePurchase, { ...purchase(), id, quantity: 50, day: '2027-01-10', expenseCentavos: 4500 });
    expect(await caps()).toBe(1046);
    expect(await get('expenses', 1)).toMatchObject({
      date: '2027-01-10',
      amountCentavos: 4500,
      stockMoveId: id,
    });
    await call(deletePurchase, id);
    expect([await caps(), (await figures()).monthExpenses]).toEqual([996, 0]);
  });

  it('loses its expense when the switch is turned off', async () => {
    const { call, caps, figures } = await testStation();
    const { id } = await call(savePurchase, purchase());
    await call(savePurchase, { ...purchase(), id, expenseCentavos: undefined });
    expect([await caps(), (await figures()).monthExpenses]).toEqual([1500, 0]);
  });

  it.each([
    [{ quantity: 0 }, 'zeroStock'],
    [{ day: '2027-01-16' }, 'futureDay'],
    [{ expenseCentavos: -5 }, 'invalidAmount'],
    [{ id: 1 }, 'notAPurchase'],
  ])('refuses %j and moves nothing', async (wrong, reason) => {
    const { call, caps } = await testStation();
    await expect(call(savePurchase, { ...purchase(), ...wrong })).rejects.toMatchObject(refusal(reason));
    expect(await caps()).toBe(1000);
  });
});

describe('removing a product', () => {
  it('deletes one that was never used, with its place in each supply', async () => {
    const { call, get } = await testStation();
    expect(await call(removeProduct, GALLON)).toBe('deleted');
    expect(await call(listProducts, undefined)).toMatchObject([{ id: SLIM }]);
    expect((await get('supplies', CAPS)).perUnitOfProduct).toEqual([]);
  });

  it("takes one off sale that is on an order or has a customer's own price", async () => {
    const { call, sell, addCustomer } = await testStation();
    await sell(1);
    const prices = [{ productId: SLIM, priceCentavos: 2000 }];
    await call(setOwnPrices, { customerId: await addCustomer(), prices });
    for (const id of [GALLON, SLIM]) expect(await call(removeProduct, id)).toBe('deactivated');
    expect(await call(listProducts, undefined)).toMatchObject([{ active: false }, { active: false }]);
  });
});
