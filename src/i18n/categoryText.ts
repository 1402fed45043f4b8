import { t } from '.';
import { expenses } from './en/expenses';

const isBuiltIn = (name: string): name is keyof typeof expenses.builtIn =>
  Object.hasOwn(expenses.builtIn, name);

/** A built-in expense category is stored by its English name and shown in the reader's language. Others stay as typed. */
export function categoryText(name: string): string {
  return isBuiltIn(name) ? t(`expenses.builtIn.${name}`) : name;
}

export function categoryOptions(names: readonly string[]): { value: string; label: string }[] {
  return names.map((value) => ({ value, label: categoryText(value) }));
}
