import { lazyParts } from '../../components/lazyPart';

const part = lazyParts(() => import('./parts'));

export const PairDialog = part('PairDialog');
export const PairingCode = part('PairingCode');
export const PhoneHome = part('PhoneHome');
export const ReceiveDialog = part('ReceiveDialog');
export const RegularsCode = part('RegularsCode');
export const RunCode = part('RunCode');
export const UnpairDialog = part('UnpairDialog');
