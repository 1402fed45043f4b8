import type { Book } from '../../book';
import { demand, refuse } from '../../refusal';
import { saveCustomer } from '../customers';
import { planImport, type Known } from './plan';
import type { Person } from './rows';
import { checkRows } from './sheet';

export interface CustomerImport {
  /** Names the import. Every record that it makes carries it. */
  key: string;
  people: Person[];
}

/** Adds those who are not there already, each with what they owe and hold. Returns how many. */
export function importCustomers(
  book: Book,
  { key, people }: CustomerImport,
  known: readonly Known[],
): number {
  checkRows(people.length);
  const rows = people.map((person, number) => ({ number, person, problems: [] }));
  const added = planImport(rows, known).flatMap(({ fate, person }) => (fate === 'new' ? person : []));
  demand(added.length > 0, 'importNobodyNew');
  for (const person of added) {
    book.update('customers', saveCustomer(book, { ...person, key }).id, { importKey: key });
  }
  return added.length;
}

/** What is left of an import. */
export interface Imported {
  customers: number[];
  orders: number[];
  containerMoves: number[];
  /** One of its customers who is on a record that the import did not make. */
  usedName?: string;
}

export function undoImport(book: Book, { usedName, ...made }: Imported): void {
  demand(made.customers.length > 0, 'notFound');
  if (usedName !== undefined) refuse('importUsed', { name: usedName });
  for (const collection of ['customers', 'orders', 'containerMoves'] as const) {
    for (const id of made[collection]) book.remove(collection, id);
  }
}
