import * as rules from '../domain/products';
import { command, read } from './useCase';

export const listProducts = read('signedIn', ({ store }) => store.records.all('products'));

export const saveProduct = command('manage', async ({ book, load }, form: rules.ProductForm) => {
  await load();
  return rules.saveProduct(book, form);
});
