import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { checks } from '../../components/fields/checks';
import { FormDate, FormPeso, FormPills } from '../../components/fields/FormFields';
import { Notice } from '../../components/Notice';
import { Peso } from '../../components/Peso';
import { Chip } from '../../components/Pills';
import { Fact } from '../../components/Row';
import { Text } from '../../components/Text';
import { announce } from '../../components/Toasts';
import { useSaveKey, useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import { useEntryDay } from '../../context/useEntryDay';
import { useOnce } from '../../context/useLive';
import { isDay, type Day } from '../../domain/days';
import { quotePayment, type CounterPayment, type Settled } from '../../domain/money/payments';
import { MAX_CENTAVOS, pesos, readPesos, typedPesos } from '../../domain/pesos';
import { PAYMENT_METHODS, type Order, type PaymentMethod } from '../../domain/records';
import { t } from '../../i18n';
import { dayText } from '../../i18n/format';
import { splitText } from '../../i18n/moneyText';
import { openAccount, takePayment } from '../../services/money/payments';
import { OldDebtsChip, ReferenceField, RestChoice } from './TenderFields';

interface PaymentDialogProps {
  title: string;
  /** One order, or all that a customer owes. */
  towards: { customerId?: number; order?: Order };
  /** Told what was saved. Show its change with a ChangeNotice, which stays after the dialog has gone. */
  onSaved?: (settled: Settled) => void;
  onClose: () => void;
}

type Choices = Pick<CounterPayment, 'extra' | 'paysWrittenOff' | 'reference'>;

function PaymentForm({
  title,
  towards: { customerId, order },
  orders,
  onSaved,
  onClose,
}: PaymentDialogProps & { orders: Order[] }): ReactElement {
  const today = useToday();
  const towards = { customerId, orderId: order?.id };
  const [entryDay, setEntryDay] = useEntryDay('payment');
  const [key] = useSaveKey();
  const command = useCommand(takePayment);
  const owedAtFirst = quotePayment(orders, { ...towards, amountCentavos: 0, method: 'cash' }).dueCentavos;
  const [choices, setChoices] = useState<Choices>(owedAtFirst === 0 ? { extra: 'keep' } : {});
  const { control, formState, handleSubmit, setValue } = useForm<{
    amount: string;
    method: PaymentMethod;
    day: Day;
  }>({
    mode: 'all',
    defaultValues: {
      amount: owedAtFirst ? typedPesos(Math.min(owedAtFirst, MAX_CENTAVOS)) : '',
      method: 'cash',
      day: entryDay ?? today,
    },
  });
  const [amount, method, day] = useWatch({ control, name: ['amount', 'method', 'day'] });
  const payment = { ...towards, ...choices, key, amountCentavos: readPesos(amount) ?? 0, method, day };
  const { split, dueCentavos, oldCentavos, due, writtenOff, writtenOffCentavos } = quotePayment(
    orders,
    payment,
  );
  const leftCentavos = dueCentavos - split.toDueCentavos;
  const [restLabel, restCentavos] =
    split.changeCentavos > 0
      ? (['change', split.changeCentavos] as const)
      : split.advanceCentavos > 0
        ? (['advance', split.advanceCentavos] as const)
        : (['left', leftCentavos] as const);

  /** A choice that adds a debt asks for it too, unless more than was owed is already typed. */
  const choose = (chosen: Choices, addedCentavos = 0): void => {
    setChoices({ ...choices, ...chosen });
    if (addedCentavos === 0 || payment.amountCentavos > dueCentavos) return;
    setValue('amount', typedPesos(dueCentavos + addedCentavos), { shouldValidate: true });
  };
  const save = handleSubmit(() =>
    command.run(payment, (settled) => {
      announce(t('money.payment.saved', { amount: pesos(settled.paidCentavos) }));
      setEntryDay(day);
      onSaved?.(settled);
      onClose();
    }),
  );
  const backToToday = (): void => {
    setValue('day', today, { shouldValidate: true });
    setEntryDay(undefined);
  };

  return (
    <ConfirmDialog
      title={title}
      action={t('money.payment.save')}
      disabled={!formState.isValid || split.keptCentavos === 0}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
      testID="payment-save"
    >
      {entryDay !== undefined && isDay(day) && day < today && (
        <Notice tone="accent" text={t('money.payment.earlierDay', { day: dayText(day, today) })}>
          <Button
            label={t('orders.quickOrder.backToToday')}
            kind="plain"
            tone="accent"
            onPress={backToToday}
          />
        </Notice>
      )}
      <Fact label={t('money.payment.owed')}>
        <Peso centavos={dueCentavos} />
      </Fact>
      <FormPeso
        control={control}
        name="amount"
        label={t('money.payment.amount')}
        hint={due.length > 1 ? t('money.payment.oldestFirst') : undefined}
        check={checks.positiveAmount}
        testID="payment-amount"
      />
      <FormPills
        control={control}
        name="method"
        label={t('money.payment.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.method.${value}`) }))}
      />
      <OldDebtsChip
        oldCentavos={oldCentavos}
        splits={[split]}
        onChange={(extra) => choose({ extra }, extra === 'giveBack' ? 0 : oldCentavos)}
        testID="payment-old"
      />
      {writtenOffCentavos > 0 && (
        <Chip
          label={t('money.payment.paysWrittenOff', { amount: pesos(writtenOffCentavos) })}
          icon={writtenOff.length > 0 ? 'check-square' : 'square'}
          on={writtenOff.length > 0}
          onPress={() =>
            choose(
              { paysWrittenOff: writtenOff.length === 0 },
              writtenOff.length > 0 ? 0 : writtenOffCentavos,
            )
          }
        />
      )}
      <RestChoice
        splits={[split]}
        oldCentavos={oldCentavos}
        onChange={(extra) => choose({ extra })}
        form="payment"
      />
      <Fact label={t(`money.payment.${restLabel}`)}>
        <Peso
          centavos={restCentavos}
          look="heading"
          tone={leftCentavos > 0 ? 'accent' : 'success'}
          testID="payment-rest"
        />
      </Fact>
      {method === 'ewallet' && (
        <ReferenceField
          value={choices.reference}
          onChange={(reference) => choose({ reference })}
          testID="payment-reference"
        />
      )}
      <FormDate
        control={control}
        name="day"
        label={t('money.payment.day')}
        latest={today}
        testID="payment-day"
      />
      {split.keptCentavos > 0 && (
        <Text look="label" tone="quiet" testID="payment-records">
          {t('money.payment.records', { money: splitText(split) })}
        </Text>
      )}
    </ConfirmDialog>
  );
}

/** Takes money at the counter, and shows where it goes before it is saved. */
export function PaymentDialog(props: PaymentDialogProps): ReactElement | null {
  const { customerId, order } = props.towards;
  const { data, error, retry } = useOnce(openAccount, customerId ?? 0);
  // A restored walk-in can be unpaid and have no customer.
  const nameless = order && customerId === undefined ? [order] : undefined;
  if (data) return <PaymentForm {...props} orders={nameless ?? data.orders} />;
  if (!error) return null;
  return (
    <ConfirmDialog
      title={props.title}
      text={t('common.notRead')}
      action={t('common.retry')}
      onAction={retry}
      onClose={props.onClose}
    />
  );
}

/** The change from the last payment, until it is dismissed. */
export function ChangeNotice({
  settled,
  onDone,
}: {
  settled: Settled | undefined;
  onDone: () => void;
}): ReactElement | null {
  if (!settled?.changeCentavos) return null;
  return (
    <Notice
      tone="success"
      text={t('money.payment.giveChange', { amount: pesos(settled.changeCentavos) })}
      testID="payment-change"
    >
      <Button label={t('common.done')} kind="plain" tone="success" onPress={onDone} />
    </Notice>
  );
}
