export type ExpensesRefusal = 'expenseOnRun';
