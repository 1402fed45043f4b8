import { entries, type Made } from '../books';
import { OWNER, type Picker, type Work } from '../picker';

export function work({ maybe, one, key, amount, pastDay, on }: Picker): Work {
  const ownExpenses = 'expenses WHERE coalesce(maintenanceLogId, stockMoveId, remittanceId) IS NULL';

  return {
    saveExpense: [
      2,
      async () => [
        OWNER,
        {
          id: maybe(0.3, await one(ownExpenses))?.id,
          key: key(),
          date: pastDay(),
          category: 'Fuel',
          amountCentavos: amount(),
        },
      ],
    ],
    deleteExpense: [1, () => on(ownExpenses, ({ id }) => [OWNER, id])],
  };
}

export const audit = entries({
  saveExpense(form: { date: string; amountCentavos: number }, { id }: Made) {
    this.spending.set(`expense ${id}`, { day: form.date, amount: form.amountCentavos });
  },

  deleteExpense(id: number) {
    this.spending.delete(`expense ${id}`);
  },
});
