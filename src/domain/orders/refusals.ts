export type OrdersRefusal =
  | 'noLines'
  | 'productInactive'
  | 'totalTooLarge'
  | 'customerRequired'
  | 'orderCancelled'
  | 'orderHasPayments'
  | 'ownerNeeded'
  | 'undoTooLate'
  | 'openingHasNoLines'
  | 'customerFixed';
