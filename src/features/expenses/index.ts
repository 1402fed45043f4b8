export { ReceiptField } from './receipt/ReceiptField';
export { useFormReceipt } from './receipt/useFormReceipt';
export { showMonthOf } from './shownMonth';
