import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { checks } from '../../../components/fields/checks';
import { DateField } from '../../../components/fields/DateField';
import { PesoField } from '../../../components/fields/TextField';
import { Inline, Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Pills } from '../../../components/Pills';
import { Text } from '../../../components/Text';
import { addDays } from '../../../domain/days';
import { withMethod, withPaid } from '../../../forms/orders/ticketDraft';
import { t } from '../../../i18n';
import type { TicketProps } from './ticketProps';

const TYPES = (['walkin', 'delivery'] as const).map((value) => ({
  value,
  label: t(`common.orderType.${value}`),
  testID: `type-${value}`,
}));

const METHODS = (['cash', 'ewallet', 'credit'] as const).map((value) => ({
  value,
  label: t(`common.method.${value}`),
  testID: `method-${value}`,
}));

export function TicketPayment({ draft, view, today, onChange, onClear }: TicketProps): ReactElement {
  const owing = view.balanceCentavos > 0;
  const setDay = (day: string | undefined): void => onChange((open) => ({ ...open, day }));
  return (
    <>
      <Pills
        label={t('orders.quickOrder.type')}
        options={TYPES}
        value={draft.type}
        onChange={(type) => onChange((open) => ({ ...open, type }))}
      />
      <Pills
        label={t('orders.quickOrder.method')}
        options={METHODS}
        value={draft.method}
        onChange={(method) => onChange((open) => withMethod(open, method))}
      />
      <Inline top gap="lg">
        <Stack fill>
          <PesoField
            label={t('orders.quickOrder.paid')}
            value={view.paidText}
            error={checks.amount(view.paidText)}
            onChange={(paid) => onChange((open) => withPaid(open, paid))}
            testID="order-paid"
          />
        </Stack>
        <Stack gap="md" style={{ alignItems: 'flex-end', minWidth: 110 }}>
          <Text look="label" tone="quiet">
            {t(owing ? 'orders.quickOrder.balance' : 'orders.quickOrder.change')}
          </Text>
          <Peso
            centavos={owing ? view.balanceCentavos : view.changeCentavos}
            look="title"
            tone={owing ? 'accent' : view.changeCentavos > 0 ? 'success' : 'quiet'}
            testID={owing ? 'order-balance' : 'order-change'}
          />
        </Stack>
      </Inline>
      {draft.day !== undefined && (
        <DateField
          label={t('common.date')}
          value={draft.day}
          latest={today}
          error={checks.pastDay(today)(draft.day)}
          onChange={setDay}
          testID="order-day"
        />
      )}
      <Inline spread wrap>
        <Button
          label={t(draft.day === undefined ? 'orders.quickOrder.earlier' : 'orders.quickOrder.backToToday')}
          icon="calendar"
          kind="plain"
          onPress={() => setDay(draft.day === undefined ? addDays(today, -1) : undefined)}
          testID="order-earlier"
        />
        {draft.key !== '' && (
          <Button label={t('orders.quickOrder.clear')} kind="plain" tone="danger" onPress={onClear} />
        )}
      </Inline>
    </>
  );
}
