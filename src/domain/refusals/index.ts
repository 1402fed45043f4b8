import type { LedgerRefusal } from './ledger';
import type { SpendingRefusal } from './spending';
import type { StockRefusal } from './stock';
import type { StorageRefusal } from './storage';

/** Every way that a rule can say no. Each has a sentence in src/i18n/en/refusals. */
export type RefusalName = LedgerRefusal | SpendingRefusal | StockRefusal | StorageRefusal;
