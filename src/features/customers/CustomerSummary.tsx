import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../components/Button';
import { Card, Divider, Section } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Habit } from '../../domain/customers/habits';
import type { Account } from '../../domain/money/account';
import { pesos } from '../../domain/pesos';
import { t } from '../../i18n';
import { dayText, joined, numberText } from '../../i18n/format';
import type { CustomerCard } from '../../services/customers/customers';
import { ContactButtons } from './ContactButtons';

interface CustomerSummaryProps {
  customer: CustomerCard;
  account: Account;
  onEdit: () => void;
  onRemind: () => void;
  onMore: () => void;
  onPay: () => void;
  onOrder: () => void;
}

/** Who they are and what they owe. */
export function CustomerSummary({ customer, account, ...on }: CustomerSummaryProps): ReactElement {
  const { name, phone, balanceCentavos } = customer;
  const [contactProblem, setContactProblem] = useState<string>();
  const place = joined(customer.area, customer.addressNote);
  const { oldCentavos, advanceCentavos, writtenOffCentavos } = account;
  const undeliveredCentavos = account.balanceCentavos - oldCentavos;
  const particulars = joined(
    undeliveredCentavos > 0 && t('customers.account.notDelivered', { amount: pesos(undeliveredCentavos) }),
    writtenOffCentavos > 0 && t('customers.account.writtenOff', { amount: pesos(writtenOffCentavos) }),
  );
  const owes = balanceCentavos > 0;
  return (
    <Card>
      <Inline top>
        <Stack gap="none" fill>
          <Text look="title" role="heading" aria-level={2}>
            {name}
          </Text>
          {place || !phone ? <Text tone="quiet">{place || t('customers.noContact')}</Text> : null}
        </Stack>
        <IconButton
          icon="edit-2"
          kind="tinted"
          label={t('customers.form.editTitle')}
          onPress={on.onEdit}
          testID="customer-edit"
        />
      </Inline>
      {phone ? (
        <Inline>
          <Text selectable fill>
            {phone}
          </Text>
          <ContactButtons customer={customer} onTried={setContactProblem} />
        </Inline>
      ) : null}
      <Notice tone="accent" text={contactProblem} />
      <Divider />
      <Fact label={t('customers.balance')}>
        <Peso
          centavos={balanceCentavos}
          flagged={customer.balanceFlagged}
          look="figure"
          tone={owes ? 'accent' : 'text'}
          testID="customer-balance"
        />
      </Fact>
      {particulars ? (
        <Text look="caption" tone="quiet" testID="customer-particulars">
          {particulars}
        </Text>
      ) : null}
      {advanceCentavos > 0 && (
        <Fact label={t('customers.account.advance')}>
          <Peso centavos={advanceCentavos} look="title" tone="success" testID="customer-advance" />
        </Fact>
      )}
      <Inline wrap>
        <Button
          label={t('customers.takePayment')}
          kind={owes ? 'solid' : 'tinted'}
          fill
          onPress={on.onPay}
          testID="customer-pay"
        />
        <Button label={t('customers.newOrder')} fill onPress={on.onOrder} testID="customer-order" />
        {oldCentavos > 0 && (
          <Button
            label={t('customers.account.reminder.action')}
            fill
            onPress={on.onRemind}
            testID="customer-remind"
          />
        )}
        <IconButton
          icon="more-horizontal"
          kind="tinted"
          label={t('customers.account.more')}
          onPress={on.onMore}
          testID="customer-more"
        />
      </Inline>
    </Card>
  );
}

export function HabitFacts({ habit }: { habit: Habit }): ReactElement {
  const { usualSize, gapDays, lastDay, nextDay } = habit;
  const tooLittle = t('customers.habit.tooLittle');
  return (
    <Section title={t('customers.habit.title')}>
      <Card testID="customer-habit">
        <Fact label={t('customers.habit.size')}>
          {usualSize === undefined ? tooLittle : numberText(usualSize)}
        </Fact>
        <Fact label={t('customers.habit.gap')}>
          {gapDays === undefined ? tooLittle : numberText(Number(gapDays.toFixed(1)))}
        </Fact>
        {lastDay && <Fact label={t('customers.habit.last')}>{dayText(lastDay)}</Fact>}
        {nextDay && <Fact label={t('customers.habit.next')}>{dayText(nextDay)}</Fact>}
      </Card>
    </Section>
  );
}
