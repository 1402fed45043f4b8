import * as rules from '../../domain/inventory/products';
import { command, read } from '../useCase';

export const listProducts = read('signedIn', ({ store }) => store.records.all('products'));

export const saveProduct = command('manage', async ({ book, load }, form: rules.ProductForm) => {
  await load();
  return rules.saveProduct(book, form);
});

export const removeProduct = command('manage', async ({ book, load, store }, id: number) => {
  await load();
  return rules.removeProduct(book, id, await store.inventory.isProductUsed(id));
});
