import type { ScreenTable } from '../../context/navigation';
import { ExpenseFormContainer } from './ExpenseFormContainer';
import { ExpensesContainer } from './ExpensesContainer';

// prettier-ignore
export const EXPENSES_SCREENS = {
  Expenses: { path: 'expenses', permission: 'manage', container: () => ExpensesContainer, under: 'More' },
  NewExpense: { path: 'expenses/new', permission: 'manage', container: () => ExpenseFormContainer, under: 'More' },
  EditExpense: { path: 'expenses/:id', permission: 'manage', container: () => ExpenseFormContainer, under: 'More' },
} as const satisfies ScreenTable;
