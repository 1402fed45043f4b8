export type InventoryRefusal = 'zeroStock' | 'notAPurchase';
