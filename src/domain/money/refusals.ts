export type MoneyRefusal =
  | 'nothingOwed'
  | 'paidBeforeOrder'
  | 'paymentVoided'
  | 'refundFirst'
  | 'moreThanAdvance'
  | 'moreThanDeposit'
  | 'moreThanOwed'
  | 'moreThanWrittenOff'
  | 'heldTooLarge'
  | 'customerHasMoney';
