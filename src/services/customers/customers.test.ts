import { beforeEach, describe, expect, it } from 'vitest';

import { GALLON, key, refusal, STAFF, testStation, type TestStation } from '../../../test/support/station';
import { extraEmpties, type CounterMove } from '../../domain/containers/containers';
import { sumOf } from '../../domain/quantity';
import { voidSum } from '../money/payments';
import { cancelOrder, listOrders } from '../orders/orders';
import { PAGE_SIZE } from '../paging';
import { deliverStop, undoStop } from '../runs/driving';
import {
  archiveCustomer,
  customerCard,
  customerDeleteBlock,
  customerMoves,
  deleteCustomer,
  listDebtors,
  recordContainers,
  saveCustomer,
  searchCustomers,
  setOwnPrices,
} from './customers';

let station: TestStation;
let id: number;
beforeEach(async () => {
  station = await testStation();
  id = await station.addCustomer('Ana Peña', {
    phone: '+63 917 000 0001',
    area: 'Purok 3',
    addressNote: 'Blue gate',
  });
});

const names = async (text: string, archived: boolean | 'too' = false) =>
  (await station.call(searchCustomers, { text, archived })).items.map(({ name }) => name);
const move = (reason: CounterMove['reason'], gallon: number, slim = 0, saveKey = key()) =>
  station.call(recordContainers, { key: saveKey, customerId: id, reason, counts: { gallon, slim } });
const moves = async () => (await station.call(customerMoves, { customerId: id })).items;
const held = async () => (await station.customer(id)).containersHeld;

describe('searching for a customer', () => {
  it.each(['pena', 'PEÑA', 'peña ana', 'purok 3', 'blue', '09170000001', '0917 000', '+63 917 000 0001'])(
    'finds them by "%s"',
    async (text) => {
      await station.addCustomer('Ben Cruz');
      expect(await names(text)).toEqual(['Ana Peña']);
    },
  );

  it.each([
    ["nena's", { name: 'Nena’s Store' }],
    ['nenas', { name: 'Nena’s Store' }],
    ['store nena’s', { name: 'Nenas Store' }],
    ['dela-cruz', { name: 'Jo Dela Cruz' }],
    ['sta cruz', { area: 'Sta.Cruz' }],
    ['09180000002', { phone: '0917 555 0001 / +63 918 000 0002' }],
    ['+63 918 000 0002', { phone: '0917 555 0001 0918 000 0002' }],
    ['639 1234', { phone: '+63 917 639 1234' }],
    ['+63927', { phone: '+63 927 639 1234' }],
    ['+63 927', { phone: '0927-639-1234' }],
    ['jo 0927 639', { phone: '927 639 1234' }],
    ['(02) 8123', { phone: '+63 2 8123 4567' }],
    ['12-345', { addressNote: 'Blk 12-345' }],
    ['345 blk 12', { addressNote: 'Blk 12, Lot 345' }],
    ['???', { name: '???' }],
  ])('takes "%s" to mean %o', async (text, contact) => {
    const { name } = await station.call(saveCustomer, { name: 'Jo', ...contact });
    expect(await names(text)).toEqual([name]);
  });

  it('does not piece a number together from parts of another', async () => {
    await station.addCustomer('Ben', { phone: '0917 123 0001' });
    expect(await names('0917 000 0001')).toEqual(['Ana Peña']);
  });

  it.each(['%', '_', "' OR 1=1 --"])('takes "%s" as plain text', async (text) => {
    expect(await names(text)).toEqual([]);
  });

  it('pages through namesakes without losing one', async () => {
    for (let added = 0; added < PAGE_SIZE + 1; added++) await station.addCustomer('Maria');
    const { next } = await station.call(searchCustomers, { text: 'maria' });
    expect((await station.call(searchCustomers, { text: 'maria', after: next })).items).toHaveLength(1);
  });

  it('finds the archived apart, until they are brought back', async () => {
    await station.call(archiveCustomer, { id, archived: true });
    expect([await names(''), await names('', true)]).toEqual([[], ['Ana Peña']]);
    expect(await names('ana', 'too')).toEqual(['Ana Peña']);
    await station.call(archiveCustomer, { id, archived: false });
    expect([await names(''), await names('', true)]).toEqual([['Ana Peña'], []]);
  });
});

describe("a customer's habit", () => {
  const buy = (qty: number, time: string) => {
    station.setClock(time);
    return station.sell(qty, { customerId: id, tenderedCentavos: 0 });
  };
  const habit = async () => (await station.customer(id)).habit;

  it('is the median size and the mean gap, without cancelled orders', async () => {
    await buy(2, '2027-02-01T09:00');
    await buy(3, '2027-02-04T09:00');
    await station.call(cancelOrder, (await buy(50, '2027-02-05T09:00')).id);
    expect((await habit()).gapDays).toBeUndefined();
    await buy(10, '2027-02-10T09:00');
    expect(await habit()).toMatchObject({ usualSize: 3, gapDays: 4.5, nextDay: '2027-02-15' });
  });

  it('counts calendar days, so Monday evening to Wednesday morning is two', async () => {
    for (const time of ['2027-02-01T17:00', '2027-02-03T08:00', '2027-02-05T06:00']) await buy(1, time);
    expect((await habit()).gapDays).toBe(2);
  });

  it('reads the last ten orders only', async () => {
    await buy(90, '2027-01-16T09:00');
    for (let day = 10; day < 20; day++) await buy(day < 15 ? 2 : 4, `2027-02-${day}T09:00`);
    expect(await habit()).toMatchObject({ usualSize: 3, gapDays: 1 });
  });
});

describe("a customer's containers", () => {
  it('always equal the sum of the changes applied', async () => {
    id = await station.addCustomer('Ben', { openingContainers: { gallon: 4, slim: 1 } });
    await move('loan', 2);
    await move('return', 1, 1);
    await move('loss', 1);
    await move('recount', 3, 2);
    const all = await moves();
    const sum = (type: string) => sumOf(all, (each) => (each.type === type ? each.change : 0));
    expect(await held()).toEqual({ gallon: 3, slim: 2 });
    expect([sum('gallon'), sum('slim')]).toEqual([3, 2]);
    expect([...new Set(all.map(({ reason }) => reason))]).toEqual([
      'recount',
      'loss',
      'return',
      'loan',
      'opening',
    ]);
  });

  it('stop at zero, and the extra empties are on record', async () => {
    await move('loan', 1);
    await move('return', 3);
    expect([(await held()).gallon, (await moves()).map(extraEmpties)]).toEqual([0, [2, 0]]);
  });

  it('stay at zero when a delivery is undone after a return at the counter', async () => {
    const order = await station.order(id, 3);
    const stop = { runId: await station.plan([order]), orderId: order.id };
    await station.call(deliverStop, stop);
    await move('return', 3);
    await station.call(undoStop, stop);
    expect(await held()).toEqual({ gallon: 0, slim: 0 });
    expect(await moves()).toMatchObject([
      { reason: 'reversal', change: 0 },
      { change: -3 },
      { change: 3, orderNumber: 1 },
    ]);
  });

  it('move once when saved twice, and refuse counts that are wrong or change nothing', async () => {
    const same = key();
    await Promise.all([move('loan', 2, 0, same), move('loan', 2, 0, same)]);
    await expect(move('recount', 2)).rejects.toMatchObject(refusal('nothingToRecord'));
    await expect(move('return', -1)).rejects.toMatchObject(refusal('invalidCount'));
    expect(await held()).toEqual({ gallon: 2, slim: 0 });
  });
});

describe('the customer form', () => {
  it('adds an opening balance and containers once when saved twice', async () => {
    const form = {
      key: key(),
      name: 'Ben',
      openingCentavos: 35000,
      openingContainers: { gallon: 2, slim: 0 },
    };
    const [saved] = await Promise.all([station.call(saveCustomer, form), station.call(saveCustomer, form)]);
    expect(await names('ben')).toEqual(['Ben']);
    expect(await station.customer(saved.id)).toMatchObject({
      balanceCentavos: 35000,
      containersHeld: { gallon: 2 },
    });
  });

  it('dates an opening balance from an earlier day, and never a later one', async () => {
    const form = { name: 'Ben', openingCentavos: 35000 };
    await expect(station.call(saveCustomer, { ...form, openingDay: '2099-01-01' })).rejects.toMatchObject(
      refusal('futureDay'),
    );
    await station.call(saveCustomer, { ...form, openingDay: '2026-11-03' });
    expect(await station.call(listDebtors)).toMatchObject([{ name: 'Ben', oldestDay: '2026-11-03' }]);
  });

  it('keeps Pays later until it is switched off', async () => {
    const save = async (paysLater?: boolean) =>
      (await station.call(saveCustomer, { id, name: 'Ana', paysLater })).paysLater;
    expect([await save(true), await save(), await save(false)]).toEqual([true, true, undefined]);
  });

  it('drops what is not a character, and keeps an emoji', async () => {
    expect((await station.call(saveCustomer, { name: 'A\uffffn\ud83da\ufffe 💧\udca7' })).name).toBe(
      'Ana 💧',
    );
  });

  it('leaves own prices to the owner', async () => {
    await station.call(setOwnPrices, {
      customerId: id,
      prices: [{ productId: GALLON, priceCentavos: 2000 }],
    });
    await station.signIn(STAFF);
    await expect(station.call(setOwnPrices, { customerId: id, prices: [] })).rejects.toMatchObject(
      refusal('notAllowed'),
    );
    expect(await station.call(saveCustomer, { id, name: 'Ana' })).toMatchObject({
      prices: [{ priceCentavos: 2000 }],
    });
  });
});

describe('deleting a customer', () => {
  const remove = (writeOff?: boolean) => station.call(deleteCustomer, { id, writeOff });

  it('removes one with no records, and takes them off every route', async () => {
    const other = await station.addCustomer('Ben');
    const route = { id: 1, name: 'North', weekdays: [1], customerIds: [id, other] };
    await station.repository.write(({ records }) => records.save('routes', [route]));
    await remove();
    expect(await station.get('customers', id)).toBeUndefined();
    expect((await station.get('routes', 1)).customerIds).toEqual([other]);
  });

  it('keeps only the name of one with past orders, in no list', async () => {
    await station.call(setOwnPrices, {
      customerId: id,
      prices: [{ productId: GALLON, priceCentavos: 2000 }],
    });
    await station.sell(1, { customerId: id });
    await remove();
    expect(await station.get('customers', id)).toEqual({
      id,
      name: 'Ana Peña',
      deleted: true,
      archived: false,
      containersHeld: { gallon: 0, slim: 0 },
      createdAt: expect.any(String),
    });
    expect([await names(''), await names('', true), await station.call(customerCard, id)]).toEqual([
      [],
      [],
      null,
    ]);
    expect((await station.call(listOrders, {})).items).toMatchObject([{ customerName: 'Ana Peña' }]);
    await expect(move('loan', 1)).rejects.toMatchObject(refusal('notFound'));
  });

  it('is refused while they owe', async () => {
    await station.sell(2, { customerId: id, tenderedCentavos: 0 });
    expect(await station.call(customerDeleteBlock, id)).toBe('customerOwes');
    await expect(remove()).rejects.toMatchObject({
      ...refusal('customerOwes'),
      details: { balanceCentavos: 5000 },
    });
  });

  it('is refused while a paid order waits for a run or is on one', async () => {
    const order = await station.order(id, 2, 5000);
    expect(await station.call(customerDeleteBlock, id)).toBe('customerAwaitsDelivery');
    await station.plan([order]);
    await expect(remove()).rejects.toMatchObject(refusal('customerAwaitsDelivery'));
  });

  it('writes off the containers that they hold only when told to', async () => {
    await move('loan', 2);
    await expect(remove()).rejects.toMatchObject(refusal('customerHoldsContainers'));
    await remove(true);
    expect(await moves()).toMatchObject([{ reason: 'loss', change: -2 }, { change: 2 }]);
    expect(await station.get('customers', id)).toMatchObject({
      deleted: true,
      containersHeld: { gallon: 0 },
    });
  });

  it('is reversed into the archive when a void makes them owe again', async () => {
    await station.sell(1, { customerId: id });
    await remove();
    await station.call(voidSum, { sumId: 1, reason: 'Never paid' });
    expect(await station.customer(id)).toMatchObject({ archived: true, balanceCentavos: 2500 });
  });
});
