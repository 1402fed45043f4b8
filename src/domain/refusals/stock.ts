export type StockRefusal = never;
