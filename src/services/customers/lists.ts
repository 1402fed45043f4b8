import type { CustomerEntry } from '../../data/queries/customers';
import { byArea } from '../../domain/customers/byArea';
import type { CustomerForm } from '../../domain/customers/customers';
import { daysLate } from '../../domain/customers/habits';
import { localPhones } from '../../domain/customers/phones';
import { nameKey } from '../../domain/customers/search';
import type { Day } from '../../domain/days';
import { sumOf } from '../../domain/quantity';
import { searchTerms } from '../../domain/text';
import { PAGE_SIZE, pageOf } from '../paging';
import { read } from '../useCase';
import type { CustomerSearch } from './customers';

const RECENT_CUSTOMERS = 8;

/** The few who were served last, the latest first. */
export const recentCustomers = read('counter', ({ store, today }) =>
  store.customers.recent(today, RECENT_CUSTOMERS),
);

/** Those who already have this name or one of these numbers, archived or not. */
export const sameCustomers = read(
  'signedIn',
  ({ store }, { name, phone }: Pick<CustomerForm, 'name' | 'phone'>) =>
    // In the picker, a number is typed where the name goes.
    store.customers.sameAs(nameKey(name), localPhones(phone ?? name), PAGE_SIZE),
);

export interface ListedCustomer extends CustomerEntry {
  /** On a list of those who are expected. */
  expected?: { lastDay: Day; daysLate: number };
}

export interface ExpectedSearch extends Omit<CustomerSearch, 'archived'> {
  /** Left out, those who are due today. */
  late?: boolean;
}

/** Those whose own habit says that they order today, or should have by now. The newly late come first. */
export const expectedCustomers = read(
  'counter',
  async ({ store, today }, { text, areas, late, after = 0 }: ExpectedSearch) => {
    const paces = await store.customers.paces({ terms: searchTerms(text), archived: false, areas });
    const page = paces
      .map((pace) => ({ id: pace.id, lastDay: pace.lastDay, daysLate: daysLate(pace, today) ?? -1 }))
      .filter((each) => (late ? each.daysLate > 0 : each.daysLate === 0))
      .sort((a, b) => a.daysLate - b.daysLate)
      .slice(after, after + PAGE_SIZE);
    const entries = await store.customers.withIds(page.map(({ id }) => id));
    const listed = entries.map((entry, index): ListedCustomer => ({ ...entry, expected: page[index] }));
    return pageOf(listed, () => after + PAGE_SIZE);
  },
);

export interface Area {
  name: string;
  spellings: string[];
  customers: number;
}

/** From A to Z, each under its commonest spelling. */
export const customerAreas = read('counter', async ({ store }, { archived }: { archived: boolean }) =>
  byArea(await store.customers.areas(archived), (row) => row.area).map(({ area = '', members }): Area => ({
    name: area,
    spellings: members.map((row) => row.area),
    customers: sumOf(members, (row) => row.customers),
  })),
);
