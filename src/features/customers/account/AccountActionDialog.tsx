import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { byRule, checks } from '../../../components/fields/checks';
import { FormPeso, FormPills, FormText } from '../../../components/fields/FormFields';
import { announce } from '../../../components/Toasts';
import { useSaveKey } from '../../../context/session';
import { useGateAction } from '../../../context/useCommand';
import { limitOf, type AccountAction } from '../../../domain/customers/account/actions';
import type { Account } from '../../../domain/money/account';
import type { HeldMoneyForm } from '../../../domain/money/payments';
import { MAX_CENTAVOS, pesos, readPesos, typedPesos } from '../../../domain/pesos';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../domain/records';
import { MAX_NOTE_LENGTH, requiredText } from '../../../domain/text';
import { t } from '../../../i18n';
import { joined } from '../../../i18n/format';
import type { Gate } from '../../../services/gate';
import { moveDeposit, refundAdvance, takeBackWriteOff, writeOffDebt } from '../../../services/money/payments';
import { ReferenceField } from '../../money';

type Form = HeldMoneyForm & { action: AccountAction; reason: string };

function record(gate: Gate, { action, ...form }: Form): Promise<unknown> {
  if (action === 'refund') return gate.call(refundAdvance, form);
  if (action === 'writeOff') return gate.call(writeOffDebt, form);
  if (action === 'takeBack') return gate.call(takeBackWriteOff, form);
  return gate.call(moveDeposit, { ...form, kind: action });
}

const MOVES_MONEY: readonly AccountAction[] = ['deposit', 'depositRefund', 'refund'];
const checkReason = byRule((typed) => requiredText(typed, MAX_NOTE_LENGTH));

interface AccountActionDialogProps {
  action: AccountAction;
  customerId: number;
  account: Account;
  onClose: () => void;
}

/** One amount for a deposit, a refund or a write-off. It starts as all that there is. */
export function AccountActionDialog({
  action,
  customerId,
  account,
  onClose,
}: AccountActionDialogProps): ReactElement {
  const [key] = useSaveKey();
  const command = useGateAction(record);
  const [limit] = useState(() => Math.min(limitOf(action, account), MAX_CENTAVOS));
  const [reference, setReference] = useState<string>();
  const { control, formState, handleSubmit } = useForm({
    mode: 'all',
    defaultValues: {
      amount: action === 'deposit' ? '' : typedPesos(limit),
      method: 'cash' as PaymentMethod,
      reason: '',
    },
  });
  const [amount, method] = useWatch({ control, name: ['amount', 'method'] });
  const amountCentavos = readPesos(amount) ?? 0;
  const checkAmount = (typed: string): string | undefined =>
    checks.positiveAmount(typed) ??
    ((readPesos(typed) ?? 0) > limit ? t('customers.account.atMost', { amount: pesos(limit) }) : undefined);
  const save = handleSubmit(({ reason }) =>
    command.run({ action, key, customerId, amountCentavos, method, reference, reason }, () => {
      announce(joined(t(`customers.account.line.${action}`), pesos(amountCentavos)));
      onClose();
    }),
  );
  return (
    <ConfirmDialog
      title={t(`customers.account.action.${action}.title`)}
      text={t(`customers.account.action.${action}.hint`)}
      action={
        amountCentavos > 0
          ? t(`customers.account.action.${action}.save`, { amount: pesos(amountCentavos) })
          : t('common.save')
      }
      disabled={!formState.isValid}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
      testID="account-save"
    >
      <FormPeso
        control={control}
        name="amount"
        label={t('customers.account.amount')}
        check={checkAmount}
        autoFocus={action === 'deposit'}
        testID="account-amount"
      />
      {MOVES_MONEY.includes(action) && (
        <FormPills
          control={control}
          name="method"
          label={t('money.payment.method')}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.method.${value}`) }))}
        />
      )}
      {method === 'ewallet' && (
        <ReferenceField value={reference} onChange={setReference} testID="account-reference" />
      )}
      {action === 'writeOff' && (
        <FormText
          control={control}
          name="reason"
          label={t('customers.account.reason')}
          check={checkReason}
          testID="account-reason"
        />
      )}
    </ConfirmDialog>
  );
}
