import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { announce } from '../../components/Toasts';
import { useCommand } from '../../context/useCommand';
import { isHandedOver } from '../../domain/orders/orderState';
import type { Order } from '../../domain/records';
import { refusalText, t } from '../../i18n';
import { cancelOrder } from '../../services/orders/orders';

function consequences(order: Order): string {
  return [
    t('orders.cancel.text'),
    order.status === 'assigned' && t('orders.cancel.onRun'),
    isHandedOver(order) && !order.opening && t('orders.cancel.handedOver'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function CancelOrderDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const command = useCommand(cancelOrder);
  const paid = order.paidCentavos > 0;
  const cancel = (): void =>
    command.run(order.id, () => {
      announce(t('orders.cancel.done'));
      onClose();
    });
  return (
    <ConfirmDialog
      title={t('orders.cancel.title', { number: order.number })}
      text={paid ? refusalText('orderHasPayments') : consequences(order)}
      action={t('orders.cancel.action')}
      closeLabel={t('orders.cancel.keep')}
      tone="danger"
      disabled={paid}
      command={command}
      onAction={cancel}
      onClose={onClose}
    />
  );
}
