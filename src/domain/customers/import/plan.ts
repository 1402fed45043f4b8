import { sumContainers } from '../../containers/containers';
import { sumOf } from '../../quantity';
import type { Containers, Customer } from '../../records';
import { localPhones } from '../phones';
import { nameKey } from '../search';
import type { ImportRow, Person } from './rows';

export type Known = Pick<Customer, 'name' | 'phone'>;

interface Namesakes<Who> {
  first: Who;
  withoutPhone?: Who;
  byNumber: Map<string, Who>;
}

/** Tells who is there already: someone with the same name, and no differing phone. */
class Register<Who> {
  private readonly names = new Map<string, Namesakes<Who>>();

  add({ name, phone }: Known, who: Who): void {
    const key = nameKey(name);
    const namesakes = this.names.get(key) ?? { first: who, byNumber: new Map<string, Who>() };
    this.names.set(key, namesakes);
    const numbers = localPhones(phone);
    if (numbers.length === 0) namesakes.withoutPhone ??= who;
    for (const number of numbers) namesakes.byNumber.set(number, who);
  }

  find({ name, phone }: Known): Who | undefined {
    const namesakes = this.names.get(nameKey(name));
    if (!namesakes) return undefined;
    const numbers = localPhones(phone);
    if (numbers.length === 0) return namesakes.first;
    return numbers.map((number) => namesakes.byNumber.get(number)).find(Boolean) ?? namesakes.withoutPhone;
  }
}

export interface PlannedRow extends ImportRow {
  fate: 'new' | 'known' | 'repeated' | 'problem';
  /** For a repeated row, the number of the row that it repeats. */
  repeats?: number;
}

/** What an import does with each row. The preview and the save both ask here. */
export function planImport(rows: readonly ImportRow[], known: readonly Known[]): PlannedRow[] {
  const register = new Register<Pick<PlannedRow, 'fate' | 'repeats'>>();
  for (const customer of known) register.add(customer, { fate: 'known' });
  return rows.map((row) => {
    if (row.problems.length > 0) return { ...row, fate: 'problem' };
    const same = register.find(row.person);
    if (same) return { ...row, ...same };
    register.add(row.person, { fate: 'repeated', repeats: row.number });
    return { ...row, fate: 'new' };
  });
}

export interface ImportTotals {
  customers: number;
  owedCentavos: number;
  held: Containers;
}

export function totalsOf(people: readonly Person[]): ImportTotals {
  return {
    customers: people.length,
    owedCentavos: sumOf(people, (person) => person.openingCentavos),
    held: sumContainers(people.map((person) => person.openingContainers)),
  };
}
