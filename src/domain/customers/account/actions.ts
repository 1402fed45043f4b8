import type { Account } from '../../money/account';
import { MAX_CENTAVOS } from '../../pesos';

export const ACCOUNT_ACTIONS = [
  'deposit',
  'depositRefund',
  'depositUsed',
  'depositKept',
  'refund',
  'writeOff',
  'takeBack',
] as const;
export type AccountAction = (typeof ACCOUNT_ACTIONS)[number];

/** The most that an action can be for. Nothing means that it does not apply. */
export function limitOf(action: AccountAction, account: Account): number {
  return {
    deposit: MAX_CENTAVOS - account.depositCentavos,
    depositRefund: account.depositCentavos,
    depositUsed: Math.min(account.depositCentavos, account.balanceCentavos),
    depositKept: account.depositCentavos,
    refund: account.advanceCentavos,
    writeOff: account.oldCentavos,
    takeBack: account.writtenOffCentavos,
  }[action];
}

const FOR_STAFF: readonly AccountAction[] = ['deposit', 'depositRefund'];

export function offeredActions(account: Account, isOwner: boolean): AccountAction[] {
  return (isOwner ? ACCOUNT_ACTIONS : FOR_STAFF).filter((action) => limitOf(action, account) > 0);
}
