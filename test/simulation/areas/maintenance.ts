import { entries, type Made } from '../books';
import { OWNER, type Picker, type Work } from '../picker';

export function work({ maybe, one, key, amount, pastDay, on, dice }: Picker): Work {
  return {
    saveService: [
      2,
      async () => {
        const service = {
          key: key(),
          itemId: 1,
          date: pastDay(),
          costCentavos: amount(),
          asExpense: dice.chance(0.7),
        };
        return [OWNER, { ...service, id: maybe(0.4, await one('maintenanceLogs'))?.id }];
      },
    ],
    deleteService: [1, () => on('maintenanceLogs', ({ id }) => [OWNER, id])],
  };
}

export const audit = entries({
  saveService(form: { date: string; costCentavos: number; asExpense: boolean }, { id }: Made) {
    this.spending.set(`service ${id}`, { day: form.date, amount: form.asExpense ? form.costCentavos : 0 });
  },

  deleteService(id: number) {
    this.spending.delete(`service ${id}`);
  },
});
