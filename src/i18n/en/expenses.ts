import type { ExpensesRefusal } from '../../domain/expenses/refusals';
import { receipts } from './expenses/receipts';

export const expenses = {
  receipts,
  add: 'Add expense',
  edit: 'Edit expense',
  earlier: 'Earlier month',
  later: 'Later month',
  chooseMonth: 'Choose a month',
  thisMonth: 'This month',
  earlierYear: 'Earlier year',
  laterYear: 'Later year',
  spent: 'Total spent',
  category: 'Category',
  categoryHint: 'Choose one to save.',
  hasReceipt: 'Receipt',
  empty: 'No expenses in {{month}}',
  emptyHint: 'Add electricity, fuel and salaries to see your true net profit.',
  saved: 'Expense saved',
  savedIn: 'Expense saved in {{month}}',
  deleted: 'Expense deleted',
  deleteTitle: 'Delete this expense?',
  deleteHint: '{{amount}} goes back into net profit. This cannot be undone.',
  fromService: 'This is the cost of a service. Changing it here changes the service too.',
  fromPurchase: 'This is the cost of a stock purchase. A new date moves the purchase too.',
} as const;

export const expensesRefusals = {
  expenseOnRun: 'This was spent on a run that is remitted, so its amount and date cannot change.',
} as const satisfies Record<ExpensesRefusal, string>;
