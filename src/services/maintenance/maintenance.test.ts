import { beforeEach, describe, expect, it } from 'vitest';

import { key, refusal, testStation, type TestStation } from '../../../test/support/station';
import type { ItemForm, ServiceForm } from '../../domain/maintenance/maintenance';
import { currentReading, lastServiceDay } from '../../domain/maintenance/maintenanceDue';
import { deleteExpense, listExpenses, saveExpense } from '../expenses/expenses';
import {
  deleteMaintenanceItem,
  deleteService,
  listMaintenance,
  listServices,
  saveMaintenanceItem,
  saveService,
  updateReadings,
} from './maintenance';

let station: TestStation;
beforeEach(async () => void (station = await testStation()));

const TODAY = '2027-01-15';
const addItem = (form: Partial<ItemForm>) =>
  station.call(saveMaintenanceItem, { name: 'Tricycle', kind: 'vehicle', start: { day: TODAY }, ...form });
const addVehicle = (odometer = 8000, day = '2026-10-01') =>
  addItem({ intervalKm: 1500, start: { day, odometer } });
const service = (form: Partial<ServiceForm> = {}) =>
  station.call(saveService, { itemId: 1, date: TODAY, costCentavos: 0, asExpense: true, ...form });
const standing = async () => (await station.call(listMaintenance, undefined))[0]!;
const expenses = async () => (await station.call(listExpenses, { month: TODAY })).items;
const urgencyAt = async (readings: { odometer?: number; litres?: number }) => {
  await station.call(updateReadings, { itemId: 1, ...readings });
  return (await standing()).urgency;
};

describe('when an item is due', () => {
  it('counts km from the last service, by a reading updated without one', async () => {
    await addVehicle();
    await service({ odometer: 12_000 });
    expect(await urgencyAt({ odometer: 13_349 })).toBe('fine');
    expect(await urgencyAt({ odometer: 13_350 })).toBe('soon');
    expect(await urgencyAt({ odometer: 13_499 })).toBe('soon');
    expect(await urgencyAt({ odometer: 13_500 })).toBe('due');
    expect((await station.call(listServices, { itemId: 1 })).items).toHaveLength(1);
    await service({ odometer: 13_510 });
    expect((await standing()).wear).toMatchObject([{ used: 0, urgency: 'fine' }]);
  });

  it.each([
    ['2027-02-10T23:59', 'fine'],
    ['2027-02-11T00:00', 'soon'],
    ['2027-02-14T00:00', 'due'],
  ])('counts days from the start date if it was never serviced: %s is %s', async (time, urgency) => {
    await addItem({ intervalDays: 30 });
    station.setClock(time);
    expect((await standing()).urgency).toBe(urgency);
  });

  it('goes by whichever interval comes first', async () => {
    await addItem({ intervalDays: 90, intervalLitres: 20_000, start: { day: TODAY, litres: 5000 } });
    expect(await urgencyAt({ litres: 25_000 })).toBe('due');
    expect((await standing()).wear.map(({ measure }) => measure)).toEqual(['litres', 'days']);
  });

  it('lists the most pressing first, and raises nothing for an archived item', async () => {
    await addItem({ intervalDays: 30 });
    const { id } = await addItem({ name: 'Filter', intervalDays: 7, start: { day: '2027-01-01' } });
    expect(await standing()).toMatchObject({ item: { id }, urgency: 'due' });
    await addItem({ id, name: 'Old filter', intervalDays: 7, start: { day: '2027-01-01' }, archived: true });
    expect(await station.call(listMaintenance, undefined)).toMatchObject([
      {},
      { item: { id, name: 'Old filter' }, urgency: 'fine' },
    ]);
  });
});

describe('the last service', () => {
  const last = async () => {
    const { item } = await standing();
    return [lastServiceDay(item), item.lastOdometer, currentReading(item, 'odometer')];
  };

  it('is not replaced by a back-dated one, and falls back when deleted or moved', async () => {
    await addVehicle();
    const latest = await service({ date: '2027-01-10', odometer: 12_000 });
    const earlier = await service({ date: '2026-12-01', odometer: 10_500 });
    expect(await last()).toEqual(['2027-01-10', 12_000, 12_000]);
    await service({ id: latest.id, date: '2026-11-01', odometer: 9000 });
    expect(await last()).toEqual(['2026-12-01', 10_500, 10_500]);
    await station.call(deleteService, earlier.id);
    await station.call(deleteService, latest.id);
    expect(await last()).toEqual([undefined, undefined, 8000]);
  });

  it('stands when it came from a backup with no log', async () => {
    const item = {
      id: 1,
      name: 'Filter',
      kind: 'filter',
      lastServiceAt: '2027-01-10T02:00:00.000Z',
    } as const;
    await station.repository.write(({ records }) => records.save('maintenanceItems', [item]));
    const { id } = await service({ date: '2026-12-01' });
    expect((await last())[0]).toBe('2027-01-10');
    await station.call(deleteService, id);
    expect((await last())[0]).toBe('2027-01-10');
  });

  it('takes the current reading with it when a slip is corrected', async () => {
    await addVehicle();
    const { id } = await service({ odometer: 120_000 });
    await service({ id, odometer: 12_000 });
    expect(await last()).toEqual([TODAY, 12_000, 12_000]);
  });
});

describe("a meter's reading", () => {
  const reading = async () => currentReading((await standing()).item, 'odometer');

  it('goes back when a mistyped service is deleted', async () => {
    await addVehicle();
    await service({ date: '2026-12-01', odometer: 12_000 });
    await urgencyAt({ odometer: 13_500 });
    const { id } = await service({ odometer: 135_000 });
    expect(await reading()).toBe(135_000);
    await station.call(deleteService, id);
    expect([await reading(), (await standing()).wear[0]?.used]).toEqual([13_500, 1500]);
  });

  it('survives an edit of an old service, even one that read the same', async () => {
    await addVehicle();
    const old = await service({ date: '2026-12-01', odometer: 12_000 });
    await urgencyAt({ odometer: 12_000 });
    await service({ id: old.id, date: old.date, odometer: 11_000 });
    expect(await reading()).toBe(12_000);
  });

  it.each([
    [{ id: 1, date: '2026-11-01', odometer: 12_001 }, 'readingAboveLater', { most: 12_000 }],
    [{ id: 1, date: '2026-11-01', odometer: 7999 }, 'readingBelowEarlier', { least: 8000 }],
    [{ id: 1, date: '2026-12-02', odometer: 10_000 }, 'readingBelowEarlier', { least: 12_000 }],
    [{ id: 2, date: '2026-12-01', odometer: 13_001 }, 'readingAboveLater', { most: 13_000 }],
    [{ date: '2026-11-15', odometer: 9999 }, 'readingBelowEarlier', { least: 10_000 }],
    [{ date: '2027-01-16', odometer: 12_999 }, 'readingBelowEarlier', { least: 13_000 }],
  ])('cannot run backwards: %j', async (form, reason, details) => {
    await addVehicle();
    await service({ date: '2026-11-01', odometer: 10_000 });
    await service({ date: '2026-12-01', odometer: 12_000 });
    await urgencyAt({ odometer: 13_000 });
    station.setClock('2027-01-16T09:00');
    await expect(service(form)).rejects.toMatchObject({ reason, details });
  });

  it("cannot be made to run backwards by the date of a service's expense", async () => {
    await addVehicle();
    await service({ date: '2026-11-01', odometer: 10_000, costCentavos: 100 });
    await service({ date: '2026-12-01', odometer: 12_000 });
    const moved = station.call(saveExpense, { id: 1, date: TODAY, category: 'Other', amountCentavos: 100 });
    await expect(moved).rejects.toMatchObject(refusal('serviceOutOfOrder'));
  });

  it('starts at what a used van reads, and keeps that when its history is entered', async () => {
    await addVehicle(750_000, TODAY);
    await addItem({ id: 1, intervalKm: 1500, start: { day: TODAY, odometer: 75_000 } });
    expect([await reading(), (await standing()).urgency]).toEqual([75_000, 'fine']);
    await service({ date: '2026-12-01', odometer: 74_000 });
    expect([await reading(), (await standing()).wear[0]?.used]).toEqual([75_000, 1000]);
  });

  it('is not asked of a service from before the item had a meter', async () => {
    await addItem({ intervalDays: 30 });
    const old = await service();
    await addItem({ id: 1, intervalKm: 1500, start: { day: TODAY, odometer: 5000 } });
    await service({ id: old.id, costCentavos: 100 });
    await station.call(deleteService, (await service({ odometer: 50_000 })).id);
    expect([await reading(), (await standing()).wear[0]?.used]).toEqual([5000, 0]);
  });

  it.each([
    [135_000, 12_000],
    [135_500, 135_500],
  ])('of version 1, at %i, is %i once its last service is deleted', async (odometer, after) => {
    const log = { itemId: 1, costCentavos: 0 };
    const last = { lastServiceAt: '2027-01-10T04:00:00.000Z', lastOdometer: 135_000 };
    await station.repository.write(async ({ records }) => {
      await records.save('maintenanceItems', [
        { id: 1, name: 'Van', kind: 'vehicle', intervalKm: 1500, odometer, ...last },
      ]);
      await records.save('maintenanceLogs', [
        { ...log, id: 1, date: '2026-12-01', odometer: 12_000 },
        { ...log, id: 2, date: '2027-01-10', odometer: 135_000 },
        { ...log, id: 3, date: '2026-11-01', odometer: 99_000 },
      ]);
    });
    await service({ id: 3, date: '2026-11-01', odometer: 99_000, note: 'Out of order, and still editable' });
    expect(await reading()).toBe(odometer);
    await station.call(deleteService, 2);
    expect(await reading()).toBe(after);
  });
});

describe('the cost of a service', () => {
  beforeEach(async () => void (await addItem({ intervalDays: 30 })));

  it('becomes one expense, however often the form is sent', async () => {
    const form = { key: key(), costCentavos: 45_000 };
    await Promise.all([service(form), service(form)]);
    expect(await expenses()).toMatchObject([
      { category: 'Maintenance', amountCentavos: 45_000, maintenanceLogId: 1 },
    ]);
  });

  it('makes no expense when it is zero or the switch is off', async () => {
    await service();
    await service({ costCentavos: 45_000, asExpense: false });
    expect(await expenses()).toEqual([]);
  });

  it('stays in step with its expense, whichever is edited', async () => {
    const { id } = await service({ costCentavos: 45_000 });
    await station.call(saveExpense, { id: 1, date: '2027-01-05', category: 'Other', amountCentavos: 50_000 });
    expect(await station.get('maintenanceLogs', id)).toMatchObject({
      date: '2027-01-05',
      costCentavos: 50_000,
    });
    expect(lastServiceDay((await standing()).item)).toBe('2027-01-05');
    await service({ id, date: '2027-01-06', costCentavos: 52_500 });
    expect(await expenses()).toMatchObject([
      { date: '2027-01-06', amountCentavos: 52_500, category: 'Other' },
    ]);
    await service({ id, costCentavos: 52_500, asExpense: false });
    expect(await expenses()).toEqual([]);
  });

  it('goes when the service is deleted, while deleting the expense keeps the service', async () => {
    const [first, second] = [await service({ costCentavos: 100 }), await service({ costCentavos: 200 })];
    await station.call(deleteService, first.id);
    await station.call(deleteExpense, 2);
    expect(await expenses()).toEqual([]);
    expect((await station.call(listServices, { itemId: 1 })).items).toMatchObject([{ id: second.id }]);
  });
});

describe('refusals', () => {
  it.each([
    [{}, 'intervalRequired'],
    [{ intervalDays: 0 }, 'invalidInterval'],
    [{ intervalDays: 3651 }, 'invalidInterval'],
    [{ intervalKm: 1500 }, 'invalidReading'],
    [{ intervalKm: 1.5 }, 'invalidInterval'],
    [{ intervalKm: 1500, start: { day: TODAY, odometer: -1 } }, 'invalidReading'],
    [{ intervalDays: 30, start: { day: '2027-01-16' } }, 'futureDay'],
  ])('an item with %o', async (form, reason) => {
    await expect(addItem(form)).rejects.toMatchObject(refusal(reason));
  });

  it('a reading that is missing or runs backwards', async () => {
    await addVehicle();
    await expect(service()).rejects.toMatchObject(refusal('invalidReading'));
    await service({ odometer: 12_000 });
    await expect(service({ odometer: 1200 })).rejects.toMatchObject(refusal('readingBelowEarlier'));
    await expect(urgencyAt({ odometer: 11_999 })).rejects.toMatchObject(refusal('readingBelowService'));
  });

  it('deleting an item that has services', async () => {
    await addItem({ intervalDays: 30 });
    const { id } = await service();
    await expect(station.call(deleteMaintenanceItem, 1)).rejects.toMatchObject(refusal('itemHasServices'));
    await station.call(deleteService, id);
    await station.call(deleteMaintenanceItem, 1);
    expect(await station.call(listMaintenance, undefined)).toEqual([]);
  });
});
