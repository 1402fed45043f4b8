import { checkGcash, checkWording } from '../customers/account/reminder';
import { checkMeasure } from '../quantity';
import type { Station } from '../records';
import { demand } from '../refusal';
import { fold, requiredText } from '../text';

export type Settings = Pick<
  Station,
  'name' | 'expenseCategories' | 'defaultReorderLevel' | 'gcash' | 'reminderWording'
>;

/** An expense keeps its category as text, so taking one off the list changes no old expense. */
function checkCategories(typed: readonly string[]): string[] {
  const names = typed.map((name) => requiredText(name));
  const twice = names.find((name, index) => names.findIndex((other) => fold(other) === fold(name)) !== index);
  demand(twice === undefined, 'nameTaken', { name: twice ?? '' });
  demand(names.length > 0, 'textRequired');
  return names;
}

export function withSettings(station: Station, change: Partial<Settings>): Station {
  const { name, expenseCategories, defaultReorderLevel, gcash, reminderWording } = { ...station, ...change };
  return {
    ...station,
    name: requiredText(name),
    expenseCategories: checkCategories(expenseCategories),
    defaultReorderLevel: checkMeasure(defaultReorderLevel),
    gcash: checkGcash(gcash),
    reminderWording: checkWording(reminderWording),
  };
}
