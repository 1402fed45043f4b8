import { entries, type Made } from '../books';
import { OWNER, type Picker, type Work } from '../picker';
import { drawerOf } from './drawer';

export function work({ maybe, one, key, amount, pastDay, on }: Picker): Work {
  const ownExpenses =
    'expenses WHERE coalesce(maintenanceLogId, stockMoveId, remittanceId, payEntryId) IS NULL';

  return {
    saveExpense: [
      2,
      async () => [
        OWNER,
        {
          id: maybe(0.5, await one(ownExpenses))?.id,
          key: key(),
          date: pastDay(),
          category: 'Fuel',
          amountCentavos: amount(),
          fromDrawer: maybe(0.5, true) ?? false,
        },
      ],
    ],
    deleteExpense: [1, () => on(ownExpenses, ({ id }) => [OWNER, id])],
  };
}

export const audit = entries({
  saveExpense(
    form: { date: string; amountCentavos: number; fromDrawer: boolean },
    { id, drawerMoveId }: Made & { drawerMoveId?: number },
  ) {
    drawerOf(this).payOut(id, form.fromDrawer ? form.amountCentavos : 0, drawerMoveId);
    this.spending.set(`expense ${id}`, { day: form.date, amount: form.amountCentavos });
  },

  deleteExpense(id: number) {
    drawerOf(this).payOut(id, 0);
    this.spending.delete(`expense ${id}`);
  },
});
