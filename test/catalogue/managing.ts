import * as expenses from '../../src/services/expenses/expenses';
import * as receipts from '../../src/services/expenses/receipts';
import * as dashboard from '../../src/services/insights/dashboard';
import * as maintenance from '../../src/services/maintenance/maintenance';
import { key } from '../support/station';
import { example, noInput } from './example';
import type { Stage } from './stage';

const expense = ({ today }: Stage) => ({
  key: key(),
  date: today(),
  category: 'Electricity',
  amountCentavos: 30000,
  newReceipt: { bytes: new Uint8Array(64) },
});
const savedExpense = (stage: Stage) => stage.call(expenses.saveExpense, expense(stage));
const item = ({ today }: Stage) =>
  ({ name: key(), kind: 'filter', intervalDays: 30, start: { day: today() } }) as const;
const savedItem = async (stage: Stage) => (await stage.call(maintenance.saveMaintenanceItem, item(stage))).id;
const service = ({ today }: Stage) => ({
  key: key(),
  itemId: 1,
  date: today(),
  costCentavos: 35000,
  asExpense: true,
});

export const MANAGING = [
  example(dashboard.overview, noInput),
  example(expenses.listExpenses, ({ today }) => ({ month: today() })),
  example(expenses.monthSpending, ({ today }) => today()),
  example(expenses.saveExpense, expense),
  example(expenses.deleteExpense, async (stage) => (await savedExpense(stage)).id),
  example(receipts.receiptImage, async (stage) => (await savedExpense(stage)).receiptId),
  example(receipts.releaseReceipt, async (stage) => {
    const { id, receiptId } = await savedExpense(stage);
    await stage.call(expenses.deleteExpense, id);
    return receiptId!;
  }),
  example(maintenance.listMaintenance, noInput),
  example(maintenance.listServices, () => ({ itemId: 1 })),
  example(maintenance.saveMaintenanceItem, item),
  example(maintenance.archiveMaintenanceItem, async (stage) => ({
    id: await savedItem(stage),
    archived: true,
  })),
  example(maintenance.deleteMaintenanceItem, savedItem),
  example(maintenance.updateReadings, () => ({ itemId: 4, odometer: 500_000 })),
  example(maintenance.saveService, service),
  example(
    maintenance.deleteService,
    async (stage) => (await stage.call(maintenance.saveService, service(stage))).id,
  ),
  example(expenses.expenseToEdit, async (stage) => (await savedExpense(stage)).id),
  example(maintenance.itemToEdit, () => 1),
  example(maintenance.serviceToEdit, async (stage) => ({
    id: (await stage.call(maintenance.saveService, service(stage))).id,
  })),
];
