export type OrdersRefusal =
  | 'noLines'
  | 'productInactive'
  | 'totalTooLarge'
  | 'customerRequired'
  | 'orderCancelled'
  | 'orderHasPayments'
  | 'totalBelowPaid'
  | 'undoTooLate'
  | 'openingHasNoLines'
  | 'customerFixed';
