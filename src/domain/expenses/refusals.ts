export type ExpensesRefusal = 'expenseOnRun' | 'expenseOfPay';
