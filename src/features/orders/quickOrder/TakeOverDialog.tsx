import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { customerCard } from '../../../services/customers/customers';

interface TakeOverDialogProps {
  /** Who a new ticket was asked for. */
  customerId: number;
  /** What the open ticket has, and who it is for. */
  items: string;
  openFor: string;
  onReplace: () => void;
  onKeep: () => void;
}

export function TakeOverDialog({
  customerId,
  items,
  openFor,
  onReplace,
  onKeep,
}: TakeOverDialogProps): ReactElement {
  const name = useLive(customerCard, customerId).data?.name ?? '';
  return (
    <ConfirmDialog
      title={t('orders.quickOrder.takeOver.title')}
      text={t('orders.quickOrder.takeOver.text', { items, name: openFor })}
      action={t('orders.quickOrder.takeOver.replace', { name })}
      closeLabel={t('orders.quickOrder.takeOver.keep')}
      onAction={onReplace}
      onClose={onKeep}
    />
  );
}
