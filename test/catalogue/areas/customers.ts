import * as customers from '../../../src/services/customers/customers';
import * as lists from '../../../src/services/customers/lists';
import { key } from '../../support/station';
import { COUNTER, example, noInput, OWNER_ONLY, SIGNED_IN } from '../example';

export const CUSTOMERS = [
  example(SIGNED_IN, customers.searchCustomers, () => ({ text: 'san' })),
  example(SIGNED_IN, customers.customerCard, () => 1),
  example(SIGNED_IN, lists.sameCustomers, () => ({ name: 'Ana Santos', phone: '0917 000 0001' })),
  example(COUNTER, lists.recentCustomers, noInput),
  example(COUNTER, lists.expectedCustomers, () => ({ text: '', late: true })),
  example(COUNTER, lists.customerAreas, () => ({ archived: false })),
  example(COUNTER, customers.listDebtors, noInput),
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
