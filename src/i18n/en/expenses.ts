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
  builtIn: {
    Electricity: 'Electricity',
    Fuel: 'Fuel',
    Salaries: 'Salaries',
    Water: 'Water',
    Supplies: 'Supplies',
    Maintenance: 'Maintenance',
    Rent: 'Rent',
    Other: 'Other',
  },
  onRoad: 'Spent on the road',
  categoryHint: 'Choose one to save.',
  hasReceipt: 'Receipt',
  empty: 'No expenses in {{month}}',
  emptyHint: 'Add electricity, fuel and salaries to see your true net profit.',
  saved: 'Expense saved',
  savedIn: 'Expense saved in {{month}}',
  deleted: 'Expense deleted',
  deleteTitle: 'Delete this expense?',
  deleteHint: '{{amount}} goes back into net profit. This cannot be undone.',
  fromDrawer: 'Paid from the drawer',
  fromDrawerHint: 'The next close expects that much less cash.',
  paidOutHint: 'If its day is closed, a change shows beside that close and not in today’s drawer.',
  fromService: 'This is the cost of a service. Changing it here changes the service too.',
  fromPurchase: 'This is the cost of a stock purchase. A new date moves the purchase too.',
} as const;

export const expensesRefusals = {
  expenseOfPay: 'This is a driver’s pay or cash advance. To change it, take it back on the driver’s record.',
  expenseOnRun: 'This was spent on a run that is remitted, so its amount and date cannot change.',
} as const satisfies Record<ExpensesRefusal, string>;
