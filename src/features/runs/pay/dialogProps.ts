import type { PayAccount } from '../../../domain/runs/pay/account';

export interface PayDialogProps {
  /** The driver's. */
  name: string;
  account: PayAccount;
  onClose: () => void;
}
