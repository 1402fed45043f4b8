import * as rules from '../../domain/customers/import/importing';
import { command, read } from '../useCase';

export type { PastImport } from '../../data/queries/customers/imports';

const LISTED_IMPORTS = 5;

/** What a preview needs to tell who is there already. */
export const knownCustomers = read('manage', ({ store }) => store.customers.imports.known());

/** Answers with the number added. */
export const importCustomers = command(
  'manage',
  async ({ store, book, load }, list: rules.CustomerImport) => {
    await load();
    return rules.importCustomers(book, list, await store.customers.imports.known());
  },
  {
    keyIn: 'customers',
    repeat: async (_saved, { key }, store) => (await store.customers.imports.made(key)).customers.length,
  },
);

export const pastImports = read('manage', ({ store }) => store.customers.imports.latest(LISTED_IMPORTS));

/** Removes an import's customers, with their opening balances and containers. */
export const undoImport = command('manage', async ({ store, book }, key: string) =>
  rules.undoImport(book, await store.customers.imports.made(key)),
);
