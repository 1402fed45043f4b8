export { OwnerApproval } from './OwnerApproval';
export { PinDialog } from './PinDialog';
export { ProfilePill } from './ProfilePill';
export { RecoveryCodeDialog } from './RecoveryCodeDialog';
export { SignInContainer } from './SignInContainer';
export { roleIcon } from './roleIcon';
