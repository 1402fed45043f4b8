import * as expenses from '../../../src/services/expenses/expenses';
import * as receipts from '../../../src/services/expenses/receipts';
import { key } from '../../support/station';
import { example, OWNER_ONLY } from '../example';
import type { Stage } from '../stage';

const expense = ({ today }: Stage) => ({
  key: key(),
  date: today(),
  category: 'Electricity',
  amountCentavos: 30000,
  newReceipt: { bytes: new Uint8Array(64) },
});
const savedExpense = (stage: Stage) => stage.call(expenses.saveExpense, expense(stage));

export const EXPENSES = [
  example(OWNER_ONLY, expenses.listExpenses, ({ today }) => ({ month: today() })),
  example(OWNER_ONLY, expenses.monthSpending, ({ today }) => today()),
  example(OWNER_ONLY, expenses.saveExpense, expense),
  example(OWNER_ONLY, expenses.deleteExpense, async (stage) => (await savedExpense(stage)).id),
  example(OWNER_ONLY, receipts.receiptImage, async (stage) => (await savedExpense(stage)).receiptId),
  example(OWNER_ONLY, receipts.releaseReceipt, async (stage) => {
    const { id, receiptId } = await savedExpense(stage);
    await stage.call(expenses.deleteExpense, id);
    return receiptId!;
  }),
  example(OWNER_ONLY, expenses.expenseToEdit, async (stage) => (await savedExpense(stage)).id),
];
