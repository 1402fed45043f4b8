import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '../../components/Dialog';
import { checks } from '../../components/fields/checks';
import { FormDate, FormPeso, FormPills } from '../../components/fields/FormFields';
import { Peso } from '../../components/Peso';
import { Fact } from '../../components/Row';
import { announce } from '../../components/Toasts';
import { useSaveKey, useToday } from '../../context/session';
import { useCommand } from '../../context/useCommand';
import type { Day } from '../../domain/days';
import type { Settled } from '../../domain/money/payments';
import { MAX_CENTAVOS, pesos, readPesos, typedPesos } from '../../domain/pesos';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/records';
import { t } from '../../i18n';
import { takePayment } from '../../services/money/payments';

interface PaymentDialogProps {
  title: string;
  /** One order, or all that a customer owes. */
  towards: { orderId: number } | { customerId: number };
  owedCentavos: number;
  onClose: () => void;
}

function settledText({ paidCentavos, changeCentavos }: Settled): string {
  const amount = pesos(paidCentavos);
  return changeCentavos > 0
    ? t('money.payment.savedWithChange', { amount, change: pesos(changeCentavos) })
    : t('money.payment.saved', { amount });
}

/** Takes money at the counter, and shows the change before it is saved. */
export function PaymentDialog({ title, towards, owedCentavos, onClose }: PaymentDialogProps): ReactElement {
  const today = useToday();
  const [key] = useSaveKey();
  const command = useCommand(takePayment);
  const { control, formState, handleSubmit } = useForm<{ amount: string; method: PaymentMethod; day: Day }>({
    mode: 'all',
    defaultValues: { amount: typedPesos(Math.min(owedCentavos, MAX_CENTAVOS)), method: 'cash', day: today },
  });
  const amountCentavos = readPesos(useWatch({ control, name: 'amount' })) ?? 0;
  const change = amountCentavos - owedCentavos;
  const save = handleSubmit(({ method, day }) =>
    command.run({ ...towards, key, amountCentavos, method, day }, (settled) => {
      announce(settledText(settled));
      onClose();
    }),
  );
  return (
    <ConfirmDialog
      title={title}
      action={t('money.payment.save')}
      disabled={!formState.isValid}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
      testID="payment-save"
    >
      <Fact label={t('money.payment.owed')}>
        <Peso centavos={owedCentavos} />
      </Fact>
      <FormPeso
        control={control}
        name="amount"
        label={t('money.payment.amount')}
        hint={'customerId' in towards ? t('money.payment.oldestFirst') : undefined}
        check={checks.positiveAmount}
        testID="payment-amount"
      />
      <Fact label={t(change > 0 ? 'money.payment.change' : 'money.payment.left')}>
        <Peso
          centavos={Math.abs(change)}
          look="heading"
          tone={change < 0 ? 'accent' : 'success'}
          testID="payment-rest"
        />
      </Fact>
      <FormPills
        control={control}
        name="method"
        label={t('money.payment.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.method.${value}`) }))}
      />
      <FormDate
        control={control}
        name="day"
        label={t('money.payment.day')}
        latest={today}
        testID="payment-day"
      />
    </ConfirmDialog>
  );
}
