import { lazyParts } from '../../components/lazyPart';
import type { ScreenTable } from '../../context/navigation';

const lazy = lazyParts(() => import('./lazyScreens'));
const ExpenseFormContainer = lazy('ExpenseFormContainer');
const ExpensesContainer = lazy('ExpensesContainer');

// prettier-ignore
export const EXPENSES_SCREENS = {
  Expenses: { path: 'expenses', permission: 'manage', container: () => ExpensesContainer, under: 'More' },
  NewExpense: { path: 'expenses/new', permission: 'manage', container: () => ExpenseFormContainer, under: 'More' },
  EditExpense: { path: 'expenses/:id', permission: 'manage', container: () => ExpenseFormContainer, under: 'More' },
} as const satisfies ScreenTable;
