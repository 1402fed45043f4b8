import type { StockRefusal } from '../../../domain/refusals/stock';

export const stock = {} as const satisfies Record<StockRefusal, string>;
