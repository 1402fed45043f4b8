export type InventoryRefusal = 'zeroStock' | 'notAPurchase' | 'notAnAdjustment' | 'supplyHasHistory';
