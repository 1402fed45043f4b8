import { beforeEach, describe, expect, it, vi } from 'vitest';

import { key, refusal, testStation, type TestStation } from '../../../test/support/station';
import { readWhole, RECEIPTS_FOLDER } from '../files';
import { deleteService, saveMaintenanceItem, saveService } from '../maintenance/maintenance';
import { deleteExpense, listExpenses, saveExpense } from './expenses';
import { receiptImage, releaseReceipt } from './receipts';

let station: TestStation;
beforeEach(async () => void (station = await testStation()));

const date = '2027-01-15';
const newReceipt = { bytes: Uint8Array.of(0xff, 0xd8, 1, 2), ocrText: 'TOTAL  300.00' };
const FUEL = { date, category: 'Fuel', amountCentavos: 30_000, newReceipt };
const images = () => station.devices.files.list(RECEIPTS_FOLDER);

describe('a receipt', () => {
  it('is stored once with its expense', async () => {
    const form = { ...FUEL, key: key() };
    await station.call(saveExpense, form);
    const { receiptId } = await station.call(saveExpense, form);
    const path = (await station.call(receiptImage, receiptId))!;
    expect([...(await readWhole(station.devices.files, path))!]).toEqual([...newReceipt.bytes]);
    expect(await station.get('receipts', receiptId!)).toMatchObject({ ocrText: 'TOTAL  300.00' });
    expect(await images()).toHaveLength(1);
  });

  it('is not stored when its expense is refused', async () => {
    await expect(station.call(saveExpense, { ...FUEL, amountCentavos: 0 })).rejects.toMatchObject(
      refusal('zeroAmount'),
    );
    expect(await images()).toEqual([]);
  });

  it('stops the save when its image cannot be written', async () => {
    vi.spyOn(station.devices.files, 'create').mockRejectedValue(new Error('No space'));
    await expect(station.call(saveExpense, FUEL)).rejects.toThrow('No space');
    expect((await station.call(listExpenses, { month: date })).items).toEqual([]);
    expect(await station.call(receiptImage, 1)).toBeNull();
  });

  it('is shared by a service and its expense, and goes only after both', async () => {
    await station.call(saveMaintenanceItem, {
      name: 'Pump',
      kind: 'equipment',
      intervalDays: 90,
      start: { day: date },
    });
    await station.call(saveService, { itemId: 1, date, costCentavos: 500, asExpense: true, newReceipt });
    expect(await station.get('expenses', 1)).toMatchObject({ receiptId: 1 });
    await station.call(deleteExpense, 1);
    await station.call(releaseReceipt, 1);
    expect(await images()).toHaveLength(1);
    await station.call(deleteService, 1);
    await station.call(releaseReceipt, 1);
    expect([await images(), await station.call(receiptImage, 1)]).toEqual([[], null]);
  });
});
