import * as customers from '../../../src/services/customers/customers';
import { key } from '../../support/station';
import { COUNTER, example, noInput, OWNER_ONLY, SIGNED_IN } from '../example';

export const CUSTOMERS = [
  example(SIGNED_IN, customers.searchCustomers, () => ({ text: 'san' })),
  example(SIGNED_IN, customers.customerCard, () => 1),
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
