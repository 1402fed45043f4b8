import type { DrawerRefusal } from './drawer/refusals';

export type MoneyRefusal =
  | DrawerRefusal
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
