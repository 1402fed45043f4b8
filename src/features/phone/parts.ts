// All that needs the cipher, the QR library or the rules of a pass. lazyParts.ts loads it on first use.
export { PairDialog } from './onPhone/PairDialog';
export { PhoneHome } from './onPhone/PhoneHome';
export { PairingCode, RegularsCode, RunCode, UnpairDialog } from './onTablet/codes';
export { ReceiveDialog } from './onTablet/ReceiveDialog';
