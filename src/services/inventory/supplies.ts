import type { DatedCursor } from '../../data/sql';
import { windowEnding } from '../../domain/days';
import { historyDays, stockOutlook, type StockOutlook } from '../../domain/insights/forecast';
import * as adjustments from '../../domain/inventory/adjustments';
import * as purchases from '../../domain/inventory/purchases';
import * as rules from '../../domain/inventory/supplies';
import type { Supply } from '../../domain/records';
import { PAGE_SIZE, pageOf } from '../paging';
import { command, keyIn, read, type CommandContext } from '../useCase';

export type { LoggedMove } from '../../data/queries/inventory';

export interface SupplyCard extends Supply {
  outlook: StockOutlook;
}

/** Every supply with its forecast, the archived ones last. */
export const listSupplies = read('manage', async ({ store, today }): Promise<SupplyCard[]> => {
  const trading = historyDays(await store.figures.firstSaleDay(), today);
  const supplies = await store.inventory.supplies(windowEnding(today));
  return supplies.map(({ record, used, firstDay }) => {
    // A supply that was added last week has a week of history, however old the station is.
    const history = Math.min(trading, historyDays(firstDay ?? undefined, today));
    return { ...record, outlook: stockOutlook(record, used, history) };
  });
});

/** What the supply form starts from. */
export const supplyChoices = read('manage', async ({ store }, id: number | undefined) => ({
  deletable: id !== undefined && !(await store.inventory.isBoughtOrUsed(id)),
  supplies: await store.records.all('supplies'),
  products: await store.records.all('products'),
  defaultReorderLevel: (await store.records.station())?.defaultReorderLevel ?? 0,
}));

export const stockLog = read(
  'manage',
  async ({ store }, { supplyId, after }: { supplyId: number; after?: DatedCursor }) =>
    pageOf(await store.inventory.log(supplyId, PAGE_SIZE, after), ({ day, id }) => ({ date: day, id })),
);

export const saveSupply = command('manage', async ({ book, load }, form: rules.SupplyForm) => {
  await load();
  return rules.saveSupply(book, form);
});

export const deleteSupply = command('manage', async ({ book, load, store }, id: number) => {
  await load();
  book.load('stockMoves', await store.inventory.adjustments(id));
  rules.deleteSupply(book, id, await store.inventory.isBoughtOrUsed(id));
});

export const adjustStock = command(
  'manage',
  async ({ book, load, store }, form: adjustments.Adjustment) => {
    await load();
    if (form.kind === 'counted')
      adjustments.logUnexplainedStock(book, form.supplyId, await store.inventory.sumOfMoves(form.supplyId));
    return adjustments.adjustStock(book, form);
  },
  keyIn('stockMoves'),
);

export const deleteAdjustment = command('manage', async ({ book, load, store }, id: number) => {
  await load();
  book.load('stockMoves', await store.records.findMany('stockMoves', [id]));
  book.load('stockMoves', await store.inventory.sinceCountBefore(book.get('stockMoves', id)));
  adjustments.deleteAdjustment(book, id);
});

/** Puts the supplies in the book, with this purchase and its expense. */
export async function loadPurchase(
  { book, load, store }: CommandContext<'manage'>,
  id?: number,
): Promise<void> {
  await load();
  if (id === undefined) return book.load('expenses', []);
  book.load('stockMoves', await store.records.findMany('stockMoves', [id]));
  book.load('expenses', await store.expenses.linkedTo({ stockMoveId: id }));
}

export const savePurchase = command(
  'manage',
  async (context, form: purchases.PurchaseForm) => {
    await loadPurchase(context, form.id);
    return purchases.savePurchase(context.book, form);
  },
  keyIn('stockMoves'),
);

export const deletePurchase = command('manage', async (context, id: number) => {
  await loadPurchase(context, id);
  purchases.deletePurchase(context.book, id);
});
