import { flagged, type Checks } from './check';

export const CUSTOMERS_CHECKS = {
  flaggedCustomer: { opens: 'Customer', sql: flagged('customers', 'name') },
} satisfies Checks;
