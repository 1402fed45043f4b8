import { useState, type ReactElement } from 'react';

import { Rows } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { Toggle } from '../../components/fields/Toggle';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { isForLater, isOnCredit, isToDeliver, type DeliveryTerms } from '../../domain/orders/deliveryTerms';
import { balanceOf } from '../../domain/orders/orderState';
import type { Customer, Order } from '../../domain/records';
import { t } from '../../i18n';
import { dayText, joined } from '../../i18n/format';
import { changeTerms } from '../../services/runs/planning';
import { TermsFields } from './TermsFields';

interface TermsProps {
  order: Order;
  customer?: Customer;
}

function TermsDialog({ order, customer, onClose }: TermsProps & { onClose: () => void }): ReactElement {
  const today = useToday();
  const save = useCommand(changeTerms);
  const [terms, setTerms] = useState<DeliveryTerms>({
    deliverOn: isForLater(order, today) ? order.deliverOn : undefined,
    driverNote: order.driverNote,
    onCredit: order.onCredit,
  });
  const change = (fields: DeliveryTerms): void => setTerms({ ...terms, ...fields });
  return (
    <ConfirmDialog
      title={t('runs.terms.title')}
      action={t('common.save')}
      command={save}
      onAction={() => save.run({ ...terms, orderId: order.id }, onClose)}
      onClose={onClose}
    >
      <TermsFields terms={terms} today={today} onChange={change} />
      {order.status === 'assigned' && terms.deliverOn && (
        <Notice tone="accent" text={t('runs.terms.staysOnRun')} />
      )}
      {!customer?.paysLater && (
        <Toggle
          label={t('runs.terms.onCredit')}
          hint={t('runs.terms.onCreditHint')}
          value={terms.onCredit ?? false}
          onChange={(onCredit) => change({ onCredit })}
          testID="deliver-credit"
        />
      )}
    </ConfirmDialog>
  );
}

/** A delivery's day, note and credit, which can be changed until it is delivered. */
export function DeliveryTermsRow({ order, customer }: TermsProps): ReactElement | null {
  const today = useToday();
  const [editing, setEditing] = useState(false);
  if (!isToDeliver(order)) return null;
  const payment = t(isOnCredit(order, customer) ? 'runs.terms.onCredit' : 'runs.terms.cashOnDelivery');
  return (
    <>
      <Rows>
        <Row
          icon="calendar"
          title={t('runs.terms.savedFor', { day: dayText(order.deliverOn ?? today, today) })}
          detail={joined(balanceOf(order) > 0 && payment, order.driverNote ?? t('runs.terms.noNote'))}
          onPress={() => setEditing(true)}
          testID="order-terms"
        />
      </Rows>
      {editing && <TermsDialog order={order} customer={customer} onClose={() => setEditing(false)} />}
    </>
  );
}
