import type { Book } from '../book';
import { checkMeasure } from '../quantity';
import type { Supply } from '../records';
import { demand } from '../refusal';
import { requiredText, uniqueName } from '../text';
import { adjustStock } from './adjustments';

const MAX_UNIT_LENGTH = 20;

export function checkUnit(typed: string): string {
  return requiredText(typed, MAX_UNIT_LENGTH);
}

export interface SupplyForm extends Pick<Supply, 'name' | 'unit' | 'perUnitOfProduct' | 'archived'> {
  /** Left out for a new supply. */
  id?: number;
  reorderLevel: number;
  /** A new supply's first count. After that, stock changes by moves alone. */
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
  const quantity = checkMeasure(form.openingStock ?? 0);
  const { id } = book.add('supplies', { ...fields, onHand: 0 });
  if (quantity > 0) adjustStock(book, { supplyId: id, kind: 'counted', quantity });
  return book.get('supplies', id);
}

/** For one that was added by mistake. Its counts and losses, which the book must hold, go with it. */
export function deleteSupply(book: Book, id: number, boughtOrUsed: boolean): void {
  demand(!boughtOrUsed, 'supplyHasHistory');
  for (const move of book.where('stockMoves', ({ supplyId }) => supplyId === id))
    book.remove('stockMoves', move.id);
  book.remove('supplies', book.get('supplies', id).id);
}
