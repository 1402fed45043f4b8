import { agesOf } from '../../domain/customers/account/ages';
import { END_OF_TIME, endOf, withBalances } from '../../domain/customers/account/lines';
import { checkStatementDays, statementOf } from '../../domain/customers/account/statement';
import type { Day, DayRange } from '../../domain/days';
import type { Station } from '../../domain/records';
import { demand } from '../../domain/refusal';
import { PAGE_SIZE, pageOf } from '../paging';
import { read } from '../useCase';

/** A customer's orders, sums, write-offs and containers, newest first, each with the balance after it. */
export const accountLines = read(
  'counter',
  async ({ store }, { customerId, after = END_OF_TIME }: { customerId: number; after?: string }) => {
    const { account } = store.customers;
    const movements = await account.movements(customerId, 'ordered', { before: after, limit: PAGE_SIZE });
    const lines = withBalances(movements, await account.balanceBefore(customerId, 'ordered', after));
    return pageOf(lines, (line) => line.place);
  },
);

export const customerStatement = read(
  'counter',
  async ({ store }, { customerId, ...days }: DayRange & { customerId: number }) => {
    checkStatementDays(days);
    const { account } = store.customers;
    const before = endOf(days.to);
    const movements = await account.movements(customerId, 'handedOver', { after: days.from, before });
    return statementOf(days, movements, await account.balanceBefore(customerId, 'handedOver', before));
  },
);

export const debtAges = read('counter', async ({ store }, today: Day) =>
  agesOf(await store.customers.account.datedDebts(), today),
);

export type Letterhead = Pick<Station, 'name' | 'gcash' | 'reminderWording'>;

/** What reminders and statements say of the station. */
export const letterhead = read('counter', async ({ store }): Promise<Letterhead> => {
  const station = await store.records.station();
  demand(station, 'notFound');
  return { name: station.name, gcash: station.gcash, reminderWording: station.reminderWording };
});
