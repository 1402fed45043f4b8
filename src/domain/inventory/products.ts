import type { Book } from '../book';
import { checkAmount } from '../pesos';
import type { Product } from '../records';
import { uniqueName } from '../text';

export type ProductForm = Pick<Product, 'name' | 'containerType' | 'priceCentavos' | 'kind' | 'soldNotLent'> &
  Partial<Pick<Product, 'id' | 'active'>>;

export function saveProduct(book: Book, form: ProductForm): Product {
  const fields = {
    name: uniqueName(form.name, book.where('products'), form.id),
    containerType: form.containerType,
    priceCentavos: checkAmount(form.priceCentavos),
    kind: form.kind,
    soldNotLent: (form.kind === 'new' && form.soldNotLent) || undefined,
    active: form.active ?? true,
    flagged: undefined,
  };
  return form.id === undefined ? book.add('products', fields) : book.update('products', form.id, fields);
}

/** A product that any record refers to is taken off sale instead. Says which of the two happened. */
export function removeProduct(book: Book, id: number, used: boolean): 'deleted' | 'deactivated' {
  book.update('products', id, { active: false });
  if (used) return 'deactivated';
  for (const supply of book.where('supplies')) {
    const perUnitOfProduct = supply.perUnitOfProduct.filter((use) => use.productId !== id);
    book.put('supplies', { ...supply, perUnitOfProduct });
  }
  book.remove('products', id);
  return 'deleted';
}
