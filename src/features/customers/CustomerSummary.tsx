import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../components/Button';
import { Card, Divider, Section } from '../../components/Card';
import { Inline, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Habit } from '../../domain/customers/habits';
import { t } from '../../i18n';
import { dayText, joined, numberText } from '../../i18n/format';
import type { CustomerCard } from '../../services/customers/customers';
import { ContactButtons } from './ContactButtons';

interface CustomerSummaryProps {
  customer: CustomerCard;
  onEdit: () => void;
  onPay: () => void;
  onOrder: () => void;
}

/** Who they are and what they owe. */
export function CustomerSummary({ customer, onEdit, onPay, onOrder }: CustomerSummaryProps): ReactElement {
  const { name, phone, balanceCentavos } = customer;
  const [contactProblem, setContactProblem] = useState<string>();
  const place = joined(customer.area, customer.addressNote);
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
          onPress={onEdit}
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
      <Inline wrap>
        {owes && (
          <Button
            label={t('customers.takePayment')}
            kind="solid"
            fill
            onPress={onPay}
            testID="customer-pay"
          />
        )}
        <Button label={t('customers.newOrder')} fill onPress={onOrder} testID="customer-order" />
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
