import { describe, expect, it } from 'vitest';

import { exported, restore } from '../../test/support/bundles';
import { freshInstall, key, testStation } from '../../test/support/station';
import { Book } from '../domain/book';
import { exportBackup } from './backup/exporting';
import { previewRestore } from './backup/restoring';
import { deleteExpense, saveExpense } from './expenses/expenses';
import { removeProduct, saveProduct } from './inventory/products';

const product = (name: string) =>
  ({ name, containerType: 'other', kind: 'item', priceCentavos: 150000 }) as const;
const expense = () => ({ key: key(), date: '2027-01-15', category: 'Fuel', amountCentavos: 5000 });

describe('an id', () => {
  it('is not given again after its record is deleted, also on a tablet restored from that ledger', async () => {
    const { call, gate } = await testStation();
    const { id } = await call(saveProduct, product('Faucet'));
    await call(removeProduct, id);
    const other = await freshInstall();
    await restore(other.gate, await exported(gate));
    expect((await call(saveProduct, product('Dispenser'))).id).toBe(id + 1);
    expect((await other.call(saveProduct, product('Dispenser'))).id).toBe(id + 1);
  });

  it('and an order number only rise through a restore over the same station', async () => {
    const { gate, sell } = await testStation();
    const backup = await exported(gate);
    const lost = await sell(1);
    await restore(gate, backup);
    expect(await sell(1)).toMatchObject({ id: lost.id + 1, number: lost.number + 1 });
  });

  it("starts from the file's own records after a restore of another station", async () => {
    const [here, there] = [await testStation(), await testStation()];
    await here.sell(1);
    await restore(here.gate, await exported(there.gate));
    expect(await here.sell(1)).toMatchObject({ id: 1, number: 1 });
  });

  it('lets a restore preview see an expense added after the newest was deleted', async () => {
    const { call, devices } = await testStation();
    const { id } = await call(saveExpense, expense());
    const source = (await devices.files.open((await call(exportBackup, {})).path))!;
    await call(deleteExpense, id);
    await call(saveExpense, expense());
    expect((await call(previewRestore, { source })).current?.lost.expenses).toBe(1);
  });
});

it('a rule that looks in a collection that was never loaded fails, though it has added to it', () => {
  const book = new Book({ at: '', day: '', by: 1 }, { profiles: 0 } as never);
  book.add('profiles', { name: 'Ana', role: 'staff', active: true });
  expect(() => book.where('profiles')).toThrow('never loaded profiles');
  expect(() => book.find('orders', 1)).toThrow('never loaded orders');
  book.load('profiles', []);
  expect(book.where('profiles')).toHaveLength(1);
});
