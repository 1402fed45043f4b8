import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Inline, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Peso } from '../../../components/Peso';
import { Text } from '../../../components/Text';
import { isDay } from '../../../domain/days';
import type { Sale } from '../../../domain/orders/orders';
import { pesos } from '../../../domain/pesos';
import { refusalText, t } from '../../../i18n';
import { dayText, joined } from '../../../i18n/format';
import type { TicketProps } from './ticketProps';

function savedText({ order, changeCentavos }: Sale): string {
  return joined(
    t('orders.quickOrder.saved', { number: order.number, total: pesos(order.totalCentavos) }),
    changeCentavos > 0 && t('orders.quickOrder.savedChange', { change: pesos(changeCentavos) }),
    order.type === 'delivery' && t('orders.quickOrder.savedDelivery'),
  );
}

/** The total and Save. Undo appears above them, where a second tap on Save cannot land. */
export function TicketFoot({
  draft,
  view,
  today,
  lastSale,
  busy,
  error,
  onSave,
  onUndo,
  onPickCustomer,
}: TicketProps): ReactElement {
  const { day } = draft;
  return (
    <>
      {lastSale && (
        <Notice tone="success" text={savedText(lastSale)} testID="order-saved">
          <Button
            label={t('common.undo')}
            kind="plain"
            tone="success"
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
      <Inline gap="lg" wrap>
        <Stack gap="none" style={{ minWidth: 120 }}>
          <Text look="label" tone="quiet">
            {t('common.total')}
          </Text>
          <Peso centavos={view.totalCentavos} look="figure" testID="order-total" />
        </Stack>
        <Button
          label={
            day && isDay(day)
              ? t('orders.quickOrder.saveFor', { day: dayText(day, today) })
              : t('common.save')
          }
          icon="check"
          kind="solid"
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
