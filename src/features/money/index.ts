export { ChangeNotice, PaymentDialog } from './PaymentDialog';
export { PaymentList } from './PaymentList';
export { OldDebtsChip, ReferenceField, RestChoice } from './TenderFields';
export { VoidSumDialog } from './VoidSumDialog';
export { CloseDayButton, StaffCloseDayButton } from './drawer/CloseDayButton';
