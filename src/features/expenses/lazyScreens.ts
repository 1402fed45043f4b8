// Screens that are opened now and then. screens.ts loads them on first use.
export { ExpenseFormContainer } from './ExpenseFormContainer';
export { ExpensesContainer } from './ExpensesContainer';
