import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/Dialog';
import { announce } from '../../components/Toasts';
import { isHandedOver } from '../../domain/orders/orderState';
import type { Order } from '../../domain/records';
import { refusalText, t } from '../../i18n';
import { cancelOrder, type OrderDetail } from '../../services/orders/orders';
import { useGuarded } from './useGuarded';

function consequences(order: Order): string {
  return [
    t('orders.cancel.text'),
    order.paidCentavos > 0 && t('orders.cancel.advance'),
    order.status === 'assigned' && t('orders.cancel.onRun'),
    isHandedOver(order) && !order.opening && t('orders.cancel.handedOver'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function CancelOrderDialog({
  detail: { order, payments },
  onClose,
}: {
  detail: OrderDetail;
  onClose: () => void;
}): ReactElement {
  const command = useGuarded(cancelOrder);
  const paid = payments.some((part) => !part.voided && !part.fromAdvance && part.amountCentavos > 0);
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
    >
      {command.approval}
    </ConfirmDialog>
  );
}
