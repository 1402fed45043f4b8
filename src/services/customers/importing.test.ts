import { beforeEach, describe, expect, it } from 'vitest';

import { key, refusal, testStation, type TestStation } from '../../../test/support/station';
import { planImport } from '../../domain/customers/import/plan';
import type { Person } from '../../domain/customers/import/rows';
import { overview } from '../insights/dashboard';
import { takePayment } from '../money/payments';
import { checkMyData } from '../station/checkData';
import {
  archiveCustomer,
  deleteCustomer,
  listDebtors,
  recordContainers,
  saveCustomer,
  searchCustomers,
} from './customers';
import { importCustomers, pastImports, undoImport } from './importing';

const person = (name: string, phone?: string, openingCentavos = 0, gallon = 0): Person => ({
  name,
  phone,
  openingCentavos,
  openingContainers: { gallon, slim: 0 },
});
const PEOPLE = [person('Ana', '09000000001', 35000, 4), person('Ben', undefined, 12550), person('Cora')];
const [ANA, BEN, CORA] = [1, 2, 3];

let station: TestStation;
let listKey: string;
beforeEach(async () => {
  station = await testStation();
  listKey = key();
  await station.call(importCustomers, { key: listKey, people: PEOPLE });
});

const names = async () => (await station.call(searchCustomers, { text: '' })).items.map(({ name }) => name);
const figures = async () => {
  const { receivables, salesToday } = await station.call(overview);
  return [receivables.centavos, salesToday.centavos];
};

describe('an import', () => {
  it('opens balances and container counts, and sells nothing', async () => {
    expect(await station.customer(ANA)).toMatchObject({
      balanceCentavos: 35000,
      containersHeld: { gallon: 4 },
    });
    expect(await figures()).toEqual([47550, 0]);
    expect((await station.call(checkMyData)).failed).toEqual([]);
  });

  it('doubles no debt when it is confirmed twice, or the list comes again', async () => {
    expect(await station.call(importCustomers, { key: listKey, people: PEOPLE })).toBe(3);
    await station.call(archiveCustomer, { id: BEN, archived: true });
    await expect(station.call(importCustomers, { key: key(), people: PEOPLE })).rejects.toMatchObject(
      refusal('importNobodyNew'),
    );
    expect(
      await station.call(importCustomers, { key: key(), people: [...PEOPLE, person('Dan', '', 100)] }),
    ).toBe(1);
    expect(await figures()).toEqual([47650, 0]);
  });

  it('saves nobody if one of them is refused', async () => {
    const people = [person('Dan'), person('Eva', undefined, -1)];
    await expect(station.call(importCustomers, { key: key(), people })).rejects.toMatchObject(
      refusal('invalidAmount'),
    );
    expect(await names()).toEqual(['Ana', 'Ben', 'Cora']);
  });

  it('skips a namesake unless their phones differ', () => {
    const list = [
      person('ANA', '+63 900 000 0001'),
      person('Ána'),
      person('Ana', '09000000002'),
      person('Ana', '9000000002'),
      person('Ben', '09000000003'),
      person('Dan', '09000000001'),
    ];
    const rows = list.map((each, number) => ({ number, person: each, problems: [] }));
    expect(planImport(rows, PEOPLE).map(({ fate }) => fate)).toEqual([
      'known',
      'known',
      'new',
      'repeated',
      'known',
      'new',
    ]);
  });
});

describe('taking an import back', () => {
  it('removes what it made and nothing else, also after an edit or a deletion', async () => {
    await station.addCustomer('Dan', { openingCentavos: 500 });
    await station.call(importCustomers, { key: key(), people: [person('Eva', undefined, 700, 1)] });
    await station.call(saveCustomer, { id: ANA, key: key(), name: 'Anna' });
    await station.call(deleteCustomer, { id: CORA });
    expect(await station.call(pastImports)).toMatchObject([
      { customers: 1 },
      { key: listKey, customers: 2, usedName: null },
    ]);

    await station.call(undoImport, listKey);
    expect([await names(), await figures()]).toEqual([
      ['Dan', 'Eva'],
      [1200, 0],
    ]);
    expect((await station.call(checkMyData)).failed).toEqual([]);
    await expect(station.call(undoImport, listKey)).rejects.toMatchObject(refusal('notFound'));
    expect(await station.call(importCustomers, { key: key(), people: PEOPLE })).toBe(3);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['a sale', () => station.sell(1, { customerId: BEN })],
    [
      'a payment',
      () => station.call(takePayment, { key: key(), customerId: BEN, amountCentavos: 100, method: 'cash' }),
    ],
    [
      'a loan',
      () =>
        station.call(recordContainers, {
          key: key(),
          customerId: BEN,
          reason: 'loan',
          counts: { gallon: 1, slim: 0 },
        }),
    ],
    [
      'more owed',
      () => station.call(saveCustomer, { id: BEN, key: key(), name: 'Ben', openingCentavos: 100 }),
    ],
    [
      'a route',
      () =>
        station.repository.write(({ records }) =>
          records.save('routes', [{ id: 1, name: 'North', weekdays: [1], customerIds: [BEN] }]),
        ),
    ],
  ])('is refused after %s', async (_, use) => {
    await use();
    expect(await station.call(pastImports)).toMatchObject([{ usedName: 'Ben' }]);
    await expect(station.call(undoImport, listKey)).rejects.toMatchObject({
      ...refusal('importUsed'),
      details: { name: 'Ben' },
    });
    expect(await station.call(listDebtors)).toHaveLength(2);
  });
});
