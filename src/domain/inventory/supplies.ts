import type { Book } from '../book';
import { checkPastDay, type Day } from '../days';
import { keepExpenseInStep } from '../expenses/linkedExpense';
import { checkMeasure, roundMeasure } from '../quantity';
import type { StockMove, Supply } from '../records';
import { demand } from '../refusal';
import { optionalText, requiredText, uniqueName } from '../text';
import { moveStock } from './stock';

const MAX_UNIT_LENGTH = 20;

export function checkUnit(typed: string): string {
  return requiredText(typed, MAX_UNIT_LENGTH);
}

export function checkPositiveMeasure(value: number): number {
  const measure = checkMeasure(value);
  demand(measure > 0, 'zeroStock');
  return measure;
}

export interface SupplyForm extends Pick<Supply, 'name' | 'unit' | 'perUnitOfProduct' | 'archived'> {
  /** Left out for a new supply. */
  id?: number;
  reorderLevel: number;
  /** Read for a new supply only. After that, stock changes by moves alone. */
  openingStock?: number;
}

export function saveSupply(book: Book, form: SupplyForm): Supply {
  const uses = new Map(
    form.perUnitOfProduct.map((use) => [book.get('products', use.productId).id, checkMeasure(use.qty)]),
  );
  const fields = {
    name: uniqueName(form.name, book.where('supplies'), form.id),
    unit: checkUnit(form.unit),
    reorderLevel: checkMeasure(form.reorderLevel),
    perUnitOfProduct: [...uses].filter(([, qty]) => qty > 0).map(([productId, qty]) => ({ productId, qty })),
    archived: form.archived || undefined,
  };
  if (form.id !== undefined) return book.update('supplies', form.id, fields);
  const delta = checkMeasure(form.openingStock ?? 0);
  const { id } = book.add('supplies', { ...fields, onHand: 0 });
  if (delta > 0) moveStock(book, { supplyId: id, delta, reason: 'adjust', day: book.stamp.day });
  return book.get('supplies', id);
}

/** "counted" sets the stock to a quantity, and "lost" takes a quantity off it. */
export const ADJUSTMENT_KINDS = ['counted', 'lost'] as const;

export interface Adjustment {
  key: string;
  supplyId: number;
  kind: (typeof ADJUSTMENT_KINDS)[number];
  quantity: number;
  note?: string;
}

export function checkAdjustment(kind: Adjustment['kind'], quantity: number): number {
  return kind === 'counted' ? checkMeasure(quantity) : checkPositiveMeasure(quantity);
}

export function adjustStock(book: Book, { key, supplyId, kind, quantity, note }: Adjustment): StockMove {
  const { onHand } = book.get('supplies', supplyId);
  const checked = checkAdjustment(kind, quantity);
  const delta = kind === 'counted' ? checked - onHand : -checked;
  const day = book.stamp.day;
  return moveStock(book, { key, supplyId, delta, reason: 'adjust', day, note: optionalText(note) });
}

export interface PurchaseForm {
  /** Left out for a new purchase. */
  id?: number;
  key?: string;
  supplyId: number;
  quantity: number;
  day: Day;
  note?: string;
  /** The amount of its one linked expense. Without it, the purchase has none. */
  expenseCentavos?: number;
}

/** Takes a purchase's quantity back out of stock, and puts `quantity` in its place. */
function rebuy(book: Book, id: number, quantity: number): StockMove {
  const move = book.get('stockMoves', id);
  demand(move.reason === 'purchase', 'notAPurchase');
  const { onHand } = book.get('supplies', move.supplyId);
  book.update('supplies', move.supplyId, { onHand: roundMeasure(onHand - move.delta + quantity) });
  return move;
}

export function savePurchase(book: Book, form: PurchaseForm): StockMove {
  const fields = {
    delta: checkPositiveMeasure(form.quantity),
    day: checkPastDay(form.day, book.stamp.day),
    note: optionalText(form.note),
  };
  const move =
    form.id === undefined
      ? moveStock(book, { ...fields, supplyId: form.supplyId, reason: 'purchase', key: form.key })
      : book.put('stockMoves', { ...rebuy(book, form.id, fields.delta), ...fields });
  const { name } = book.get('supplies', move.supplyId);
  const cost = {
    date: move.day,
    amountCentavos: form.expenseCentavos ?? 0,
    category: 'Supplies',
    note: name,
  };
  keepExpenseInStep(book, { stockMoveId: move.id }, cost);
  return move;
}

export function deletePurchase(book: Book, id: number): void {
  rebuy(book, id, 0);
  keepExpenseInStep(book, { stockMoveId: id });
  book.remove('stockMoves', id);
}
