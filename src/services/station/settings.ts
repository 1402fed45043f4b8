import { demand } from '../../domain/refusal';
import { withSettings, type Settings } from '../../domain/station/settings';
import { command, read } from '../useCase';

export const readSettings = read('manage', async ({ store }): Promise<Settings> => {
  const station = await store.records.station();
  demand(station, 'notFound');
  const { name, expenseCategories, defaultReorderLevel, gcash, reminderWording } = station;
  return { name, expenseCategories, defaultReorderLevel, gcash, reminderWording };
});

export const saveSettings = command('manage', async ({ store, book }, change: Partial<Settings>) => {
  const station = await store.records.station();
  demand(station, 'notFound');
  book.put('stations', withSettings(station, change));
});
