import { entries, type Goods, type Made, type Wanted } from '../books';
import { GOODS, OWNER, SUPPLIES, type Picker, type Work } from '../picker';

export function work({ maybe, one, key, amount, pastDay, items, on, dice }: Picker): Work {
  const purchases = "stockMoves WHERE reason = 'purchase'";
  return {
    saveProduct: [1, () => [OWNER, { ...GOODS[0], id: 1, priceCentavos: dice.between(20, 30) * 100 }]],
    saveSupply: [
      1,
      () => [OWNER, { ...SUPPLIES[0], id: 1, openingStock: undefined, perUnitOfProduct: items() }],
    ],
    adjustStock: [
      1,
      () => [
        OWNER,
        {
          key: key(),
          supplyId: dice.between(1, 2),
          kind: dice.pick(['counted', 'lost']),
          quantity: dice.between(0, 200),
        },
      ],
    ],
    savePurchase: [
      2,
      async () => {
        const { id, supplyId = dice.between(1, 2) } = maybe(0.4, await one(purchases)) ?? {};
        return [
          OWNER,
          {
            id,
            supplyId,
            key: key(),
            quantity: dice.between(1, 500),
            day: pastDay(),
            expenseCentavos: maybe(0.7, amount()),
          },
        ];
      },
    ],
    deletePurchase: [1, () => on(purchases, ({ id }) => [OWNER, id])],
  };
}

export const audit = entries({
  saveProduct(form: Goods, { id }: Made) {
    this.goods.set(id, form);
  },

  saveSupply(form: { perUnitOfProduct: Wanted[]; openingStock?: number }, { id }: Made) {
    const thousandths = this.supplies.get(id)?.thousandths ?? (form.openingStock ?? 0) * 1000;
    this.supplies.set(id, { thousandths, recipe: form.perUnitOfProduct });
  },

  adjustStock({ supplyId, kind, quantity }: { supplyId: number; kind: string; quantity: number }) {
    const supply = this.supplies.get(supplyId)!;
    supply.thousandths = kind === 'counted' ? quantity * 1000 : supply.thousandths - quantity * 1000;
  },

  savePurchase(
    form: { id?: number; supplyId: number; quantity: number; day: string; expenseCentavos?: number },
    { id }: Made,
  ) {
    if (form.id !== undefined) this.deletePurchase(id);
    this.purchases.set(id, form);
    this.supplies.get(form.supplyId)!.thousandths += form.quantity * 1000;
    this.spending.set(`purchase ${id}`, { day: form.day, amount: form.expenseCentavos ?? 0 });
  },

  deletePurchase(id: number) {
    const { supplyId, quantity } = this.purchases.get(id)!;
    this.supplies.get(supplyId)!.thousandths -= quantity * 1000;
    this.spending.delete(`purchase ${id}`);
  },
});
