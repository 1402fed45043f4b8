import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Text } from '../../../components/Text';
import { isDay } from '../../../domain/days';
import { isHandedOver } from '../../../domain/orders/orderState';
import type { Sale } from '../../../domain/orders/selling';
import { pesos } from '../../../domain/pesos';
import { refusalText, t } from '../../../i18n';
import { dayText, joined } from '../../../i18n/format';
import { splitText } from '../../../i18n/moneyText';
import type { TicketProps } from './ticketProps';

function whereText(order: Sale['order']): string {
  if (isHandedOver(order)) return t('runs.terms.savedDelivered');
  if (order.deliverOn) return t('runs.terms.savedFor', { day: dayText(order.deliverOn) });
  return t('orders.quickOrder.savedDelivery');
}

function savedText({ order, changeCentavos }: Sale): string {
  return joined(
    t('orders.quickOrder.saved', { number: order.number, total: pesos(order.totalCentavos) }),
    changeCentavos > 0 && t('orders.quickOrder.savedChange', { change: pesos(changeCentavos) }),
    order.type === 'delivery' && whereText(order),
  );
}

/** The total and Save. Undo appears above them, where a second tap on Save cannot land. */
export function TicketFoot({
  view,
  today,
  day,
  lastSale,
  busy,
  error,
  onSave,
  onUndo,
  onPickCustomer,
}: TicketProps): ReactElement {
  const { split } = view;
  // Green beside a new ticket would say that this one is saved.
  const lastTone = view.lines.length === 0 ? 'success' : 'quiet';
  const beyondOrder =
    split.keptCentavos > split.toDueCentavos || (split.method === 'ewallet' && split.changeCentavos > 0);
  const earlier = day !== undefined && isDay(day) ? dayText(day, today) : undefined;
  return (
    <>
      {lastSale && (
        <Notice tone={lastTone} text={savedText(lastSale)} testID="order-saved">
          <Button
            label={t('common.undo')}
            kind="plain"
            tone={lastTone}
            busy={busy}
            onPress={() => onUndo(lastSale)}
            testID="order-undo"
          />
        </Notice>
      )}
      {view.problem === 'customerRequired' && (
        <Notice tone="accent" text={refusalText(view.problem)}>
          <Button label={t('orders.quickOrder.pick')} kind="plain" tone="accent" onPress={onPickCustomer} />
        </Notice>
      )}
      <Notice
        text={view.problem === 'totalTooLarge' ? refusalText(view.problem) : error}
        testID="order-error"
      />
      {beyondOrder && view.lines.length > 0 && (
        <Text look="label" tone="primary" testID="order-records">
          {t('money.payment.records', { money: splitText(split) })}
        </Text>
      )}
      <Inline gap="lg" wrap>
        <Stack gap="none" style={{ minWidth: 120 }}>
          <Text look="label" tone="quiet">
            {t('common.total')}
          </Text>
          <Peso centavos={view.totalCentavos} look="figure" testID="order-total" />
        </Stack>
        <Button
          label={earlier ? t('orders.quickOrder.saveFor', { day: earlier }) : t('common.save')}
          icon="check"
          kind="solid"
          tone={earlier ? 'accent' : undefined}
          large
          fill
          disabled={!onSave}
          busy={busy}
          onPress={() => onSave?.()}
          testID="order-save"
        />
      </Inline>
    </>
  );
}
