import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Inline } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Empty, Loaded } from '../../components/States';
import { announce } from '../../components/Toasts';
import { useGo } from '../../context/navigation';
import { useMay, useProfile } from '../../context/session';
import { useLive } from '../../context/useLive';
import type { Settled } from '../../domain/money/payments';
import { balanceOf } from '../../domain/orders/orderState';
import type { Sum } from '../../domain/records';
import { t } from '../../i18n';
import { orderDetail, type OrderDetail } from '../../services/orders/orders';
import { undoSale } from '../../services/orders/sales';
import { ChangeNotice, PaymentDialog, PaymentList, VoidSumDialog } from '../money';
import { CancelOrderDialog } from './CancelOrderDialog';
import { DeliveryTermsRow } from './DeliveryTermsRow';
import { OrderChanges } from './OrderChanges';
import { OrderLinks, OrderSummary } from './OrderSummary';
import { useGuarded } from './useGuarded';
import { useUndoWindow } from './useUndoWindow';

type Question = 'payment' | 'cancel' | { sum: Sum; fromPart: boolean };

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
  const [settled, setSettled] = useState<Settled>();
  const undo = useGuarded(undoSale);
  const own = useProfile()?.id === order.createdBy;
  const mayUndo = useUndoWindow(order) && detail.undoable && (own || mayVoid);
  const undoIt = (): void => {
    onAct?.();
    undo.run(order.id, () => announce(t('orders.quickOrder.undone', { number: order.number })));
  };
  return (
    <>
      <OrderSummary detail={detail}>
        {order.status !== 'cancelled' && (
          <>
            <ChangeNotice settled={settled} onDone={() => setSettled(undefined)} />
            {balance + (order.writtenOffCentavos ?? 0) > 0 && (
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
            {mayUndo && (
              <Button
                label={t('orders.undo')}
                icon="rotate-ccw"
                kind="plain"
                busy={undo.busy}
                onPress={undoIt}
                testID="detail-undo"
              />
            )}
            <Notice text={undo.error} />
            <Notice tone="quiet" text={locked ? t('orders.locked') : undefined} />
          </>
        )}
      </OrderSummary>
      <DeliveryTermsRow order={order} customer={detail.customer} />
      <OrderLinks
        detail={detail}
        onCustomer={(id) => go.to('Customer', { id })}
        onRun={(id) => go.to('Run', { id })}
      />
      <PaymentList
        payments={payments}
        refunds={detail.refunds}
        onVoid={mayVoid ? (sum, fromPart) => ask({ sum, fromPart }) : undefined}
      />
      <OrderChanges changes={detail.changes} />

      {undo.approval}
      {asking === 'payment' && (
        <PaymentDialog
          title={t('money.payment.add')}
          towards={{ order, customerId: order.customerId }}
          onSaved={setSettled}
          onClose={close}
        />
      )}
      {asking === 'cancel' && <CancelOrderDialog detail={detail} onClose={close} />}
      {typeof asking === 'object' && <VoidSumDialog {...asking} onClose={close} />}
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
