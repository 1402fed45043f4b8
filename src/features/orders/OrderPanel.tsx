import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Inline } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Empty, Loaded } from '../../components/States';
import { useGo } from '../../context/navigation';
import { useMay } from '../../context/session';
import { useLive } from '../../context/useLive';
import { balanceOf } from '../../domain/orders/orderState';
import { t } from '../../i18n';
import { orderDetail, type OrderDetail, type PaymentEntry } from '../../services/orders/orders';
import { PaymentDialog, PaymentList, VoidPaymentDialog } from '../money';
import { CancelOrderDialog } from './CancelOrderDialog';
import { OrderLinks, OrderSummary } from './OrderSummary';

type Question = 'payment' | 'cancel' | PaymentEntry;

interface PanelProps {
  /** Called as the user starts to change the order. */
  onAct?: () => void;
}

function FoundOrder({ detail, onAct }: PanelProps & { detail: OrderDetail }): ReactElement {
  const { order, payments, locked } = detail;
  const go = useGo();
  const mayVoid = useMay('manage');
  const [asking, setAsking] = useState<Question>();
  const ask = (question: Question): void => {
    onAct?.();
    setAsking(question);
  };
  // Remitted money cannot be voided, so its order can never be cancelled.
  const final = payments.some((payment) => payment.remitted && !payment.voided);
  const close = (): void => setAsking(undefined);
  const balance = balanceOf(order);
  return (
    <>
      <OrderSummary detail={detail}>
        {order.status !== 'cancelled' && (
          <>
            {balance > 0 && (
              <Button
                label={t('money.payment.add')}
                kind="solid"
                icon="plus"
                onPress={() => ask('payment')}
                testID="order-pay"
              />
            )}
            {!(final && locked) && (
              <Inline wrap>
                {!order.opening && !locked && (
                  <Button
                    label={t('common.edit')}
                    icon="edit-2"
                    fill
                    onPress={() => go.to('EditOrder', { id: order.id })}
                    testID="order-edit"
                  />
                )}
                {!final && (
                  <Button
                    label={t('orders.cancel.action')}
                    tone="danger"
                    fill
                    onPress={() => ask('cancel')}
                    testID="order-cancel"
                  />
                )}
              </Inline>
            )}
            <Notice tone="quiet" text={locked ? t('orders.locked') : undefined} />
          </>
        )}
      </OrderSummary>
      <OrderLinks
        detail={detail}
        onCustomer={(id) => go.to('Customer', { id })}
        onRun={(id) => go.to('Run', { id })}
      />
      <PaymentList payments={payments} onVoid={mayVoid ? ask : undefined} />

      {asking === 'payment' && (
        <PaymentDialog
          title={t('money.payment.add')}
          towards={{ orderId: order.id }}
          owedCentavos={balance}
          onClose={close}
        />
      )}
      {asking === 'cancel' && <CancelOrderDialog order={order} onClose={close} />}
      {typeof asking === 'object' && <VoidPaymentDialog order={order} payment={asking} onClose={close} />}
    </>
  );
}

/** An order with all that can be done to it, beside the list or on a screen of its own. */
export function OrderPanel({ id, onAct }: PanelProps & { id: number }): ReactElement {
  return (
    <Loaded state={useLive(orderDetail, id)}>
      {(detail) =>
        detail ? (
          <FoundOrder detail={detail} onAct={onAct} />
        ) : (
          <Empty icon="file-text" title={t('orders.missing')} />
        )
      }
    </Loaded>
  );
}
