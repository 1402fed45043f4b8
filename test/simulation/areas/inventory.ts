import {
  countOf,
  entries,
  sum,
  type Bill,
  type Books,
  type Goods,
  type Line,
  type Made,
  type Wanted,
} from '../books';
import { GOODS, OWNER, SUPPLIES, type Picker, type Work } from '../picker';

export function work({ maybe, one, key, amount, pastDay, items, on, dice }: Picker): Work {
  const purchases = "stockMoves WHERE reason = 'purchase'";
  return {
    saveProduct: [1, () => [OWNER, { ...GOODS[0], id: 1, priceCentavos: dice.between(20, 30) * 100 }]],
    saveSupply: [
      1,
      () => [
        OWNER,
        dice.chance(0.5)
          ? { ...SUPPLIES[0], id: 1, openingStock: undefined, perUnitOfProduct: items() }
          : { ...SUPPLIES[0], name: key(), perUnitOfProduct: [] },
      ],
    ],
    deleteSupply: [1, () => on('supplies WHERE id > 2', ({ id }) => [OWNER, id])],
    deleteAdjustment: [
      1,
      () => on("stockMoves WHERE kind IN ('counted', 'lost') AND key NOT NULL", ({ id }) => [OWNER, id], 5),
    ],
    adjustStock: [
      2,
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

type Moment = { day: string; turn: number };
/** A line on a supply's stock card, in thousandths. `id` is that of a purchase, a loss or a count. */
type CardLine = { supplyId: number; when: Moment; id?: number; change?: number; counted?: number };

const cards = new WeakMap<Books, CardLine[]>();
const lastUse = new WeakMap<Bill, Moment>();
const billOf = new WeakMap<CardLine, Bill>();
let turns = 0;

const moment = (day: string): Moment => ({ day, turn: ++turns });
const cardOf = (books: Books) => cards.get(books) ?? [];

/** Reads each card from the top: a change adds to the stock, and a count replaces it. */
function rewrite(books: Books, lines: CardLine[]): void {
  cards.set(books, lines);
  lines.sort((a, b) => a.when.day.localeCompare(b.when.day) || a.when.turn - b.when.turn);
  for (const supply of books.supplies.values()) supply.thousandths = 0;
  for (const { supplyId, change = 0, counted } of lines) {
    const supply = books.supplies.get(supplyId)!;
    supply.thousandths = counted ?? supply.thousandths + change;
  }
}

const write = (books: Books, line: CardLine) => rewrite(books, [...cardOf(books), line]);
const strike = (books: Books, test: (line: CardLine) => boolean) =>
  rewrite(
    books,
    cardOf(books).filter((line) => !test(line)),
  );

export const audit = entries({
  saveProduct(form: Goods, { id }: Made) {
    this.goods.set(id, form);
  },

  saveSupply(form: { perUnitOfProduct: Wanted[]; openingStock?: number }, { id }: Made) {
    const isNew = !this.supplies.has(id);
    this.supplies.set(id, { thousandths: 0, recipe: form.perUnitOfProduct });
    const counted = isNew && form.openingStock ? form.openingStock * 1000 : undefined;
    write(this, { supplyId: id, when: moment(this.now.day), counted });
  },

  deleteSupply(id: number) {
    strike(this, (line) => line.supplyId === id);
    this.supplies.delete(id);
  },

  adjustStock(
    { supplyId, kind, quantity }: { supplyId: number; kind: string; quantity: number },
    { id }: Made,
  ) {
    const figure = kind === 'counted' ? { counted: quantity * 1000 } : { change: -quantity * 1000 };
    write(this, { supplyId, id, when: moment(this.now.day), ...figure });
  },

  deleteAdjustment(id: number) {
    strike(this, (line) => line.id === id);
  },

  /** Moves stock for a change from one set of lines to another, never giving back more than the bill took. */
  use(bill: Bill, from: Line[], to: Line[], day?: string) {
    const earlier = from.length > 0 ? lastUse.get(bill) : undefined;
    const when = earlier ?? moment(day ?? (bill.place === 'counter' ? bill.day : this.now.day));
    for (const [supplyId, { recipe }] of this.supplies) {
      const needs = (lines: Line[]) =>
        sum(recipe, (per) => Math.round(per.qty * 1000) * countOf(lines, per.productId));
      const had = bill.used.get(supplyId) ?? 0;
      const used = Math.max(0, had + needs(to) - needs(from));
      if (used === had) continue;
      const line = { supplyId, when, change: had - used };
      bill.used.set(supplyId, used);
      lastUse.set(bill, when);
      billOf.set(line, bill);
      write(this, line);
    }
  },

  restock(bill: Bill) {
    strike(this, (line) => billOf.get(line) === bill);
    bill.used.clear();
  },

  redateUse(bill: Bill, day: string) {
    Object.assign(lastUse.get(bill) ?? {}, { day });
    rewrite(this, cardOf(this));
  },

  savePurchase(
    form: { id?: number; supplyId: number; quantity: number; day: string; expenseCentavos?: number },
    { id }: Made,
  ) {
    const when = {
      ...(cardOf(this).find((line) => line.id === id)?.when ?? moment(form.day)),
      day: form.day,
    };
    this.deletePurchase(id);
    write(this, { supplyId: form.supplyId, id, when, change: form.quantity * 1000 });
    this.spending.set(`purchase ${id}`, { day: form.day, amount: form.expenseCentavos ?? 0 });
  },

  deletePurchase(id: number) {
    strike(this, (line) => line.id === id);
    this.spending.delete(`purchase ${id}`);
  },
});
