export type StockRefusal = 'zeroStock' | 'notAPurchase' | 'rangeBackwards' | 'reportTooLong';
