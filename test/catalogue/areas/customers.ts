import { lastMonth } from '../../../src/domain/customers/account/statement';
import * as account from '../../../src/services/customers/account';
import * as customers from '../../../src/services/customers/customers';
import * as importing from '../../../src/services/customers/importing';
import * as lists from '../../../src/services/customers/lists';
import { key } from '../../support/station';
import { COUNTER, example, noInput, OWNER_ONLY, SIGNED_IN } from '../example';

/** The size of a station's own list. */
const LIST_SIZE = 300;

function newList() {
  const listKey = key();
  const people = Array.from({ length: LIST_SIZE }, (_, index) => ({
    name: `Imported ${listKey} no${index}`,
    openingCentavos: (index % 3) * 5000,
    openingContainers: { gallon: index % 4, slim: index % 2 },
  }));
  return { key: listKey, people };
}

export const CUSTOMERS = [
  example(OWNER_ONLY, importing.knownCustomers, noInput),
  example(OWNER_ONLY, importing.pastImports, noInput),
  example(OWNER_ONLY, importing.importCustomers, async ({ call }) => {
    // Takes back the last round's, so that a benchmark's station does not grow.
    for (const past of await call(importing.pastImports, undefined))
      await call(importing.undoImport, past.key);
    return newList();
  }),
  example(OWNER_ONLY, importing.undoImport, async ({ call }) => {
    const list = newList();
    await call(importing.importCustomers, list);
    return list.key;
  }),
  example(SIGNED_IN, customers.searchCustomers, () => ({ text: 'san' })),
  example(SIGNED_IN, customers.customerCard, () => 1),
  example(SIGNED_IN, lists.sameCustomers, () => ({ name: 'Ana Santos', phone: '0917 000 0001' })),
  example(COUNTER, lists.recentCustomers, noInput),
  example(COUNTER, lists.expectedCustomers, () => ({ text: '', late: true })),
  example(COUNTER, lists.customerAreas, () => ({ archived: false })),
  example(COUNTER, customers.listDebtors, noInput),
  example(COUNTER, account.accountLines, () => ({ customerId: 1 })),
  example(COUNTER, account.customerStatement, ({ today }) => ({ customerId: 1, ...lastMonth(today()) })),
  example(COUNTER, account.debtAges, ({ today }) => today()),
  example(COUNTER, account.letterhead, noInput),
  example(COUNTER, customers.saveCustomer, () => ({
    key: key(),
    name: 'New customer',
    openingCentavos: 35000,
    openingContainers: { gallon: 2, slim: 1 },
  })),
  example(OWNER_ONLY, customers.setOwnPrices, () => ({
    customerId: 5,
    prices: [{ productId: 1, priceCentavos: 2100 }],
  })),
  example(COUNTER, customers.customerMoves, () => ({ customerId: 1 })),
  example(COUNTER, customers.customerDeleteBlock, () => 1),
  example(COUNTER, customers.archiveCustomer, async ({ customer }) => ({
    id: await customer(),
    archived: true,
  })),
  example(COUNTER, customers.deleteCustomer, async ({ customer }) => ({ id: await customer() })),
  example(
    COUNTER,
    customers.recordContainers,
    () => ({ key: key(), customerId: 1, reason: 'loan', counts: { gallon: 1, slim: 1 } }) as const,
  ),
];
