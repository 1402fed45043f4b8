export { PaymentDialog } from './PaymentDialog';
export { PaymentList } from './PaymentList';
export { VoidPaymentDialog } from './VoidPaymentDialog';
