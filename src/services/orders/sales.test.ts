import { beforeEach, describe, expect, it } from 'vitest';

import { GALLON, key, refusal, STAFF, testStation, type TestStation } from '../../../test/support/station';
import { setOwnPrices } from '../customers/customers';
import { saveProduct } from '../inventory/products';
import { waitingOrders } from '../runs/planning';
import { saveSale, undoSale } from './sales';

let station: TestStation;
beforeEach(async () => void (station = await testStation()));

const ticket = (qty: number, tenderedCentavos: number, productId: number = GALLON) =>
  ({
    key: key(),
    type: 'walkin',
    method: 'cash',
    tenderedCentavos,
    items: [{ productId, qty }],
  }) as Parameters<typeof saveSale.run>[1];
const addProduct = async (priceCentavos: number) =>
  (await station.call(saveProduct, { name: 'Other', containerType: 'gallon', kind: 'refill', priceCentavos }))
    .id;

describe('a sale at the counter', () => {
  it('completes when paid, and uses supplies once', async () => {
    expect(await station.sell(3)).toMatchObject({ number: 1, status: 'completed', totalCentavos: 7500 });
    expect(await station.figures()).toMatchObject({ salesToday: 7500, cashToday: 7500, netProfit: 7500 });
    expect(await station.caps()).toBe(997);
  });

  it('stores only what settles the debt, and returns the change', async () => {
    const sale = await station.call(saveSale, ticket(3, 10000));
    expect(sale.changeCentavos).toBe(2500);
    expect(await station.get('payments', 1)).toMatchObject({ amountCentavos: 7500 });
  });

  it('completes three at ₱19.99 with ₱59.97', async () => {
    const sale = await station.call(saveSale, ticket(3, 5997, await addProduct(1999)));
    expect(sale).toMatchObject({ changeCentavos: 0, order: { status: 'completed' } });
  });

  it('completes a free refill, with no payment', async () => {
    const { order } = await station.call(saveSale, ticket(1, 0, await addProduct(0)));
    expect(order.status).toBe('completed');
    expect(await station.get('payments', 1)).toBeUndefined();
  });

  it('needs a customer for a delivery or a balance, and saves nothing without one', async () => {
    await expect(station.sell(2, { tenderedCentavos: 4000 })).rejects.toMatchObject(
      refusal('customerRequired'),
    );
    await expect(station.sell(2, { type: 'delivery' })).rejects.toMatchObject(refusal('customerRequired'));
    expect(await station.figures()).toMatchObject({ salesToday: 0, cashToday: 0 });
  });

  it('keeps an unpaid walk-in open, out of Unassigned, with its supplies used', async () => {
    const order = await station.sell(2, { customerId: await station.addCustomer(), tenderedCentavos: 0 });
    expect(order.status).toBe('open');
    expect(await station.call(waitingOrders, undefined)).toEqual([]);
    expect(await station.caps()).toBe(998);
  });

  it('lets stock go below zero', async () => {
    await station.sell(1200);
    expect(await station.caps()).toBe(-200);
  });

  it("uses the customer's own price", async () => {
    const customerId = await station.addCustomer();
    await station.call(setOwnPrices, { customerId, prices: [{ productId: GALLON, priceCentavos: 2000 }] });
    expect((await station.order(customerId, 20)).totalCentavos).toBe(40000);
  });

  it('happens once when the same ticket is saved twice at once', async () => {
    const same = ticket(3, 10000);
    const [first, second] = await Promise.all([station.call(saveSale, same), station.call(saveSale, same)]);
    expect(second).toEqual(first);
    expect(await station.figures()).toMatchObject({ salesToday: 7500, cashToday: 7500 });
    expect(await station.caps()).toBe(997);
  });

  it.each([
    [ticket(0, 0), 'invalidQuantity'],
    [ticket(1.5, 0), 'invalidQuantity'],
    [ticket(1, NaN), 'invalidAmount'],
    [ticket(1, -500), 'invalidAmount'],
    [ticket(40001, 0), 'totalTooLarge'],
    [{ ...ticket(1, 2500), items: [] }, 'noLines'],
    [{ ...ticket(1, 2500), day: '2027-01-16' }, 'futureDay'],
    [{ ...ticket(1, 2500), day: '2026-02-30' }, 'invalidDay'],
  ])('refuses bad input by name (%#)', async (bad, reason) => {
    await expect(station.call(saveSale, bad)).rejects.toMatchObject(refusal(reason));
  });

  it('belongs to the local day, or to an earlier one that it is given', async () => {
    station.setClock('2027-02-01T06:30');
    expect((await station.sell(1)).day).toBe('2027-02-01');
    await station.sell(4, { day: '2027-01-31' });
    expect(await station.figures()).toMatchObject({ salesToday: 2500, netProfit: 2500 });
  });
});

describe('undoing a sale', () => {
  it('takes back the order, its payment and its supplies', async () => {
    const order = await station.sell(3);
    expect((await station.call(undoSale, order.id)).status).toBe('cancelled');
    expect(await station.figures()).toMatchObject({ salesToday: 0, cashToday: 0, receivables: 0 });
    expect(await station.caps()).toBe(1000);
  });

  it('is only for whoever saved it, and only right after', async () => {
    const order = await station.sell(1);
    await station.signIn(STAFF);
    await expect(station.call(undoSale, order.id)).rejects.toMatchObject(refusal('notAllowed'));
    const own = await station.sell(1);
    station.setClock('2027-01-15T09:30');
    await expect(station.call(undoSale, own.id)).rejects.toMatchObject(refusal('undoTooLate'));
  });
});
