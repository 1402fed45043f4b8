import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '../../../components/Dialog';
import { byRule } from '../../../components/fields/checks';
import { FormDate, FormPeso, FormText, FormToggle } from '../../../components/fields/FormFields';
import { Pills } from '../../../components/Pills';
import { Text } from '../../../components/Text';
import { announce } from '../../../components/Toasts';
import { useSaveKey, useToday } from '../../../context/session';
import { useCommand } from '../../../context/useCommand';
import { readPesos, typedPesos } from '../../../domain/pesos';
import { shortagesOpen } from '../../../domain/runs/pay/account';
import { checkEntryAmount, type EntryForm } from '../../../domain/runs/pay/entries';
import { t } from '../../../i18n';
import { addPayEntry } from '../../../services/runs/pay/pay';
import type { PayDialogProps } from './dialogProps';

/** A cash advance, a settled shortage, or the driver's own money paid back. */
export function EntryDialog({
  name,
  account,
  onClose,
  opensOn,
}: PayDialogProps & { opensOn: EntryForm['kind'] }): ReactElement {
  const today = useToday();
  const [key] = useSaveKey();
  const command = useCommand(addPayEntry);
  const [kind, setKind] = useState(opensOn);
  const isShortage = kind === 'shortageRepaid' || kind === 'shortageForgiven';
  const owed = isShortage ? shortagesOpen(account) : account.spendingOwedCentavos;
  const { control, formState, handleSubmit } = useForm({
    mode: 'all',
    defaultValues: {
      amount: kind === 'advance' ? '' : typedPesos(owed),
      day: today,
      note: '',
      viaDrawer: true,
    },
  });
  const { isValid, dirtyFields } = formState;
  const save = handleSubmit(({ amount, day, ...rest }) => {
    const entry = {
      ...rest,
      kind,
      amountCentavos: readPesos(amount) ?? NaN,
      day: dirtyFields.day ? day : undefined,
    };
    command.run({ ...entry, key, driverId: account.driverId }, () => {
      announce(t('common.saved'));
      onClose();
    });
  });
  return (
    <ConfirmDialog
      title={t(`people.pay.entry.title.${kind}`, { name })}
      action={t('common.save')}
      disabled={!isValid}
      command={command}
      onAction={() => void save()}
      onClose={onClose}
    >
      {isShortage && (
        <Pills<EntryForm['kind']>
          label={t('people.pay.entry.how')}
          options={[
            { value: 'shortageRepaid', label: t('people.pay.entry.repaid') },
            { value: 'shortageForgiven', label: t('people.pay.entry.forgiven'), testID: 'pay-forgive' },
          ]}
          value={kind}
          onChange={setKind}
        />
      )}
      <Text tone="quiet">{t(`people.pay.entry.hint.${kind}`)}</Text>
      <FormPeso
        control={control}
        name="amount"
        label={t('common.amount')}
        check={byRule((typed) => checkEntryAmount(account, kind, readPesos(typed) ?? NaN))}
        autoFocus={kind === 'advance'}
        testID="pay-amount"
      />
      {kind !== 'shortageForgiven' && (
        <FormToggle
          control={control}
          name="viaDrawer"
          label={t(isShortage ? 'people.pay.intoDrawer' : 'people.pay.fromDrawer')}
          testID="pay-drawer"
        />
      )}
      {kind === 'advance' && (
        <FormDate control={control} name="day" label={t('common.date')} latest={today} />
      )}
      <FormText control={control} name="note" label={t('common.note')} optional />
    </ConfirmDialog>
  );
}
