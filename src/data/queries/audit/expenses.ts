import { flagged, type Checks } from './check';

export const EXPENSES_CHECKS = {
  flaggedExpense: { opens: 'EditExpense', sql: flagged('expenses', "category || ', ' || date") },
} satisfies Checks;
