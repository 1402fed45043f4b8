import type { CustomerEntry } from '../../data/queries/customers';
import { moveAtCounter, type CounterMove } from '../../domain/containers/containers';
import { deleteBlock, removeCustomer, type CustomerRemoval } from '../../domain/customers/customerRemoval';
import * as rules from '../../domain/customers/customers';
import { habitOf, type Habit } from '../../domain/customers/habits';
import { liveCustomer } from '../../domain/orders/orders';
import { may } from '../../domain/people/permissions';
import type { Customer } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { searchTerms } from '../../domain/text';
import { PAGE_SIZE, pageOf } from '../paging';
import { command, keyIn, read } from '../useCase';

export type { CustomerEntry, Debtor, MoveEntry } from '../../data/queries/customers';

export interface CustomerCard extends CustomerEntry {
  habit: Habit;
  /** An amount on one of their orders could not be read. */
  balanceFlagged: boolean;
}

export interface CustomerSearch {
  text: string;
  /** True finds only the archived, and "too" finds them among the others. */
  archived?: boolean | 'too';
  /** The spellings of one area. */
  areas?: readonly string[];
  after?: number;
}

/** Drivers search too, for a sale on the road. */
export const searchCustomers = read(
  'signedIn',
  async ({ store }, { text, archived = false, areas, after }: CustomerSearch) => {
    const filter = { terms: searchTerms(text), archived: archived === 'too' ? undefined : archived, areas };
    return pageOf(await store.customers.search(filter, PAGE_SIZE, after), (customer) => customer.id);
  },
);

/** Null for a customer who was deleted. */
export const customerCard = read('signedIn', async ({ store }, id: number): Promise<CustomerCard | null> => {
  const entry = await store.customers.entry(id);
  if (!entry || entry.deleted) return null;
  const sales = await store.customers.latestSales([id]);
  return {
    ...entry,
    habit: habitOf(sales.get(id) ?? []),
    balanceFlagged: await store.customers.hasFlaggedOrder(id),
  };
});

export const listDebtors = read('counter', ({ store }) => store.customers.debtors());

export const saveCustomer = command(
  'signedIn',
  async ({ actor, book, load }, form: rules.CustomerForm) => {
    const byNameOnly =
      form.id === undefined && !form.openingCentavos && !form.openingContainers && !form.paysLater;
    demand(byNameOnly || may(actor.role, 'counter'), 'notAllowed');
    await load({ customerIds: [form.id] });
    return rules.saveCustomer(book, form);
  },
  keyIn('customers'),
);

export const setOwnPrices = command(
  'manage',
  async ({ book, load }, form: { customerId: number; prices: NonNullable<Customer['prices']> }) => {
    await load({ customerIds: [form.customerId] });
    return rules.setOwnPrices(book, form.customerId, form.prices);
  },
);

export const archiveCustomer = command(
  'counter',
  async ({ book, load }, { id, archived }: { id: number; archived: boolean }) => {
    await load({ customerIds: [id] });
    return book.update('customers', liveCustomer(book, id).id, { archived });
  },
);

/** Why this customer cannot be deleted now, or null if they can. */
export const customerDeleteBlock = read('counter', async ({ store }, id: number) => {
  const entry = await store.customers.entry(id);
  return deleteBlock(entry?.balanceCentavos ?? 0, await store.customers.ties(id)) ?? null;
});

export const deleteCustomer = command('counter', async ({ store, book, load }, removal: CustomerRemoval) => {
  await load({ customerIds: [removal.id] });
  book.load('routes', await store.records.all('routes'));
  removeCustomer(book, removal, await store.customers.ties(removal.id));
});

export const customerMoves = read(
  'counter',
  async ({ store }, { customerId, after }: { customerId: number; after?: number }) =>
    pageOf(await store.customers.moves(customerId, PAGE_SIZE, after), (move) => move.id),
);

/** A return, loan, loss or recount at the counter. */
export const recordContainers = command(
  'counter',
  async ({ book, load }, move: CounterMove & { key: string }) => {
    await load({ customerIds: [move.customerId] });
    liveCustomer(book, move.customerId);
    moveAtCounter(book, move);
  },
  { keyIn: 'containerMoves', repeat: () => undefined },
);
