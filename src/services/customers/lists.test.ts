import { beforeEach, describe, expect, it } from 'vitest';

import { testStation, type TestStation } from '../../../test/support/station';
import { cancelOrder } from '../orders/orders';
import { PAGE_SIZE } from '../paging';
import { archiveCustomer, deleteCustomer, searchCustomers } from './customers';
import {
  customerAreas,
  expectedCustomers,
  recentCustomers,
  sameCustomers,
  type ExpectedSearch,
} from './lists';

let station: TestStation;
beforeEach(async () => {
  station = await testStation();
});

const namesOf = (customers: { name: string }[]) => customers.map(({ name }) => name);

/** A customer who ordered on these days of February. */
async function regular(name: string, days: number[], area?: string) {
  const id = await station.addCustomer(name, { area });
  for (const day of days) {
    station.setClock(`2027-02-${day}T09:00`);
    await station.sell(1, { customerId: id });
  }
  return id;
}

describe('those who are there already', () => {
  const same = async (name: string, phone?: string) =>
    namesOf(await station.call(sameCustomers, { name, phone }));

  it('have the same name, however it is typed, or a number in common', async () => {
    const id = await station.addCustomer('Nena’s Store', { phone: '0917 000 0001 / +63 918 000 0002' });
    await station.call(archiveCustomer, { id, archived: true });
    for (const found of [same(" NENA'S  store"), same('Ben', '9180000002'), same('0917-000-0001')])
      expect(await found).toEqual(['Nena’s Store']);
    expect([await same('Nena'), await same('Ben', '0917 000'), await same('Ben', '')]).toEqual([[], [], []]);
  });

  it('leave out the deleted', async () => {
    await station.call(deleteCustomer, { id: await regular('Ana', [10]) });
    expect(await same('Ana')).toEqual([]);
  });
});

describe('those who are expected', () => {
  const expected = (search: Partial<ExpectedSearch>) => {
    station.setClock('2027-02-20T08:00');
    return station.call(expectedCustomers, { text: '', ...search });
  };

  it('are due on the day that their page gives, and late after it', async () => {
    const due = await regular('Due', [11, 14, 17]);
    await regular('Early', [12, 15, 18]);
    await regular('Gone', [10, 11, 12], 'Purok 1');
    await regular('Slipping', [10, 13, 16], 'Purok 2');
    await regular('New', [10, 11]);
    await station.call(archiveCustomer, { id: await regular('Archived', [10, 11, 12]), archived: true });

    expect(namesOf((await expected({})).items)).toEqual(['Due']);
    expect((await station.customer(due)).habit.nextDay).toBe('2027-02-20');
    expect((await expected({ late: true })).items).toMatchObject([
      { name: 'Slipping', expected: { daysLate: 1 } },
      { name: 'Gone', expected: { daysLate: 7 } },
    ]);
    expect(namesOf((await expected({ late: true, areas: ['Purok 1'] })).items)).toEqual(['Gone']);
    expect(namesOf((await expected({ late: true, text: 'slip' })).items)).toEqual(['Slipping']);

    await station.sell(1, { customerId: due });
    expect((await expected({})).items).toEqual([]);
  });

  it('come a page at a time', async () => {
    for (let count = 0; count <= PAGE_SIZE; count++) await regular(`Suki ${count + 10}`, [10, 11, 12]);
    const { next } = await expected({ late: true });
    expect(namesOf((await expected({ late: true, after: next })).items)).toEqual([`Suki ${PAGE_SIZE + 10}`]);
  });
});

it('lists an area once, however it is spelled, and finds everyone in it', async () => {
  for (const [name, area] of Object.entries({
    A: 'Población',
    B: 'poblacion',
    C: 'Población',
    D: 'Población 2',
    E: '',
  }))
    await station.addCustomer(name, { area });
  const areas = await station.call(customerAreas, { archived: false });
  expect(areas).toMatchObject([
    { name: 'Población', customers: 3 },
    { name: 'Población 2', customers: 1 },
  ]);
  const { items } = await station.call(searchCustomers, { text: '', areas: areas[0]?.spellings });
  expect(namesOf(items)).toEqual(['A', 'B', 'C']);
});

it('lists those who were served last, once each', async () => {
  await regular('Twice', [10, 14]);
  await regular('Earlier', [12]);
  await station.call(archiveCustomer, { id: await regular('Archived', [14]), archived: true });
  await regular('Latest', [14]);
  await station.sell(1);
  await station.call(cancelOrder, (await station.order(await station.addCustomer('Cancelled'), 1)).id);
  await station.addCustomer('Debtor', { openingCentavos: 100 });
  expect(namesOf(await station.call(recentCustomers))).toEqual(['Latest', 'Twice', 'Earlier']);
});
