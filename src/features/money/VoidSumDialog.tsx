import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { byRule } from '../../components/fields/checks';
import { FormText } from '../../components/fields/FormFields';
import { Notice } from '../../components/Notice';
import { announce } from '../../components/Toasts';
import { useCommand } from '../../context/useCommand';
import { pesos } from '../../domain/pesos';
import type { Customer, Sum } from '../../domain/records';
import { MAX_NOTE_LENGTH, requiredText } from '../../domain/text';
import { t } from '../../i18n';
import { voidSum } from '../../services/money/payments';
import { CustomerPicker } from '../customers';

const checkReason = byRule((typed) => requiredText(typed, MAX_NOTE_LENGTH));

interface VoidSumDialogProps {
  sum: Sum;
  /** It was opened from an order that only a part of it paid. */
  fromPart?: boolean;
  onClose: () => void;
}

export function VoidSumDialog({ sum, fromPart, onClose }: VoidSumDialogProps): ReactElement {
  const command = useCommand(voidSum);
  const { control, formState, handleSubmit } = useForm({ mode: 'all', defaultValues: { reason: '' } });
  const [debtor, setDebtor] = useState<Customer>();
  const [picking, setPicking] = useState(false);
  const nameless = sum.customerId === undefined;
  const save = handleSubmit(({ reason }) =>
    command.run({ sumId: sum.id, reason, customerId: debtor?.id }, () => {
      announce(t('orders.void.done'));
      onClose();
    }),
  );
  const pick = (customer: Customer): void => {
    setDebtor(customer);
    setPicking(false);
  };
  return (
    <ConfirmDialog
      title={t('orders.void.title', { amount: pesos(sum.amountCentavos) })}
      text={t('orders.void.text')}
      action={t(nameless && !debtor ? 'orders.void.confirmAndCancel' : 'orders.void.confirm')}
      closeLabel={t('common.back')}
      tone="danger"
      disabled={!formState.isValid}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
    >
      {fromPart && (
        <Notice tone="accent" text={t('orders.void.whole', { amount: pesos(sum.amountCentavos) })} />
      )}
      <FormText
        control={control}
        name="reason"
        label={t('orders.void.reason')}
        check={checkReason}
        testID="void-reason"
      />
      {nameless && (
        <>
          <Notice
            tone="accent"
            text={debtor ? t('orders.void.debtor', { name: debtor.name }) : t('orders.void.noCustomer')}
          />
          <Button label={t('orders.void.pickDebtor')} icon="user" onPress={() => setPicking(true)} />
        </>
      )}
      {picking && <CustomerPicker onPick={pick} onClose={() => setPicking(false)} />}
    </ConfirmDialog>
  );
}
