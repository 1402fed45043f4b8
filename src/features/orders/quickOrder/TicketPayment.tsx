import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { checks } from '../../../components/fields/checks';
import { PesoField } from '../../../components/fields/TextField';
import { Inline, Stack } from '../../../components/Layout';
import { Peso } from '../../../components/Peso';
import { Pills } from '../../../components/Pills';
import { Text } from '../../../components/Text';
import type { Extra } from '../../../domain/money/tender';
import { pesos } from '../../../domain/pesos';
import { withExtra, withMethod, withPaid } from '../../../forms/orders/ticketDraft';
import { t } from '../../../i18n';
import { OldDebtsChip, ReferenceField, RestChoice } from '../../money';
import type { TicketProps } from './ticketProps';

const BANKNOTES = ['50', '100', '500'];

export function TicketType({ draft, onChange }: TicketProps): ReactElement {
  const options = (['walkin', 'delivery'] as const).map((value) => ({
    value,
    label: t(`common.orderType.${value}`),
    testID: `type-${value}`,
  }));
  return (
    <Pills
      label={t('orders.quickOrder.type')}
      options={options}
      value={draft.type}
      onChange={(type) => onChange((open) => ({ ...open, type }))}
    />
  );
}

export function TicketMethod({ draft, onChange }: TicketProps): ReactElement {
  const options = (['cash', 'ewallet', 'credit'] as const).map((value) => ({
    value,
    label: t(`common.method.${value}`),
    testID: `method-${value}`,
  }));
  return (
    <Pills
      label={t('orders.quickOrder.method')}
      options={options}
      value={draft.method}
      onChange={(method) => onChange((open) => withMethod(open, method))}
    />
  );
}

/** What was handed over, and where it goes. A walk-in with no name sees none of the choices. */
export function TicketPayment({ draft, view, onChange }: TicketProps): ReactElement {
  const { owed, split } = view;
  const owing = view.balanceCentavos > 0;
  const fromAdvance = view.totalCentavos - owed.dueCentavos;
  const choose = (extra: Extra): void => onChange((open) => withExtra(open, extra, view));
  const pay = (paid: string): void => onChange((open) => withPaid(open, paid));
  return (
    <>
      {fromAdvance > 0 && (
        <Text look="label" tone="success" testID="order-from-advance">
          {t('orders.quickOrder.fromAdvance', { amount: pesos(fromAdvance) })}
        </Text>
      )}
      <Inline top gap="lg">
        <Stack fill>
          <PesoField
            label={t('orders.quickOrder.paid')}
            value={view.paidText}
            error={checks.amount(view.paidText)}
            onChange={pay}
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
      {view.lines.length > 0 && (
        <OldDebtsChip oldCentavos={owed.oldCentavos} splits={[split]} onChange={choose} testID="order-old" />
      )}
      {owed.named && (
        <RestChoice splits={[split]} oldCentavos={owed.oldCentavos} onChange={choose} form="order" />
      )}
      {draft.method === 'ewallet' ? (
        <ReferenceField
          value={draft.reference}
          onChange={(reference) => onChange((open) => ({ ...open, reference }))}
          testID="order-reference"
        />
      ) : (
        <Inline>
          {BANKNOTES.map((note) => (
            <Button
              key={note}
              label={`₱${note}`}
              spoken={t('orders.quickOrder.banknote', { amount: `₱${note}` })}
              tone="quiet"
              fill
              disabled={view.lines.length === 0}
              onPress={() => pay(note)}
              testID={`banknote-${note}`}
            />
          ))}
        </Inline>
      )}
    </>
  );
}
